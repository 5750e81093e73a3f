import { createStore } from "zustand/vanilla";
import { digitsOf } from "@/model/digits";
import { dialString } from "@/model/phone";
import type { SpeedDial } from "@/model/records";
import type { Directory } from "@/store/directory";
import type { CallResult, CallService } from "./call-service";

/** An emergency number that was typed, and is no entry. */
interface BareNumber {
  id: null;
  name: string;
  phone: string;
}

export type Callee = SpeedDial | BareNumber;

export interface CallProblem {
  kind: Exclude<CallResult, "placed">;
  callee: Callee;
}

/** In memory only. */
interface CallState {
  /** A new object for each call, also for another to the same entry. */
  lastCall: Pick<SpeedDial, "id"> | null;
  problem: CallProblem | null;
}

interface Attempt {
  callee: Callee;
  at: number;
}

interface Question {
  answer: Promise<boolean>;
  at: number;
}

interface Surroundings {
  service: CallService;
  clock: () => number;
  needsSystemDialer: (digits: string) => boolean;
  onCall: () => void;
}

export type CallFlow = ReturnType<typeof createCallFlow>;

const REPEAT_TAP_MS = 1000;
// The permission prompt covers the app by then, so a later call means that its answer was lost.
const PROMPT_OPENING_MS = 3000;

export function bareNumber(digits: string): Callee {
  return { id: null, name: digits, phone: digits };
}

/** False once an entry has been edited or deleted. */
export function isUpToDate(callee: Callee, { entries }: Directory): boolean {
  return callee.id === null || entries.get(callee.id) === callee;
}

/** Hands calls to the phone. None waits for another, and only the latest is followed up. */
export function createCallFlow({ service, clock, needsSystemDialer, onCall }: Surroundings) {
  const state = createStore<CallState>(() => ({ lastCall: null, problem: null }));
  let latest: Attempt | null = null;
  let repeatable: Attempt | null = null;
  let question: Question | null = null;

  /** Android refuses a second request while one is open, so calls share it. */
  function askPermission(): Promise<boolean> {
    if (!question || clock() - question.at > PROMPT_OPENING_MS) {
      question = { answer: service.askPermission().finally(() => (question = null)), at: clock() };
    }
    return question.answer;
  }

  async function placeDirectly(attempt: Attempt, number: string): Promise<CallResult> {
    const result = await service.placeCall(number);
    if (result !== "denied" || attempt !== latest) return result;
    return (await askPermission()) && attempt === latest ? service.placeCall(number) : "denied";
  }

  async function place(attempt: Attempt): Promise<CallResult> {
    const number = dialString(attempt.callee.phone);
    if (needsSystemDialer(digitsOf(number))) return service.openDialer(number);
    const result = await placeDirectly(attempt, number).catch(() => "threw" as const);
    if (result === "placed" || result === "unsupported") return result;
    if (attempt !== latest || (await service.openDialer(number)) !== "placed") return "unsupported";
    return result === "denied" ? "denied" : "placed";
  }

  async function call(callee: Callee): Promise<void> {
    const attempt = { callee, at: clock() };
    if (repeatable?.callee === callee && attempt.at - repeatable.at < REPEAT_TAP_MS) return;
    latest = repeatable = attempt;
    const before = state.getState().lastCall;
    state.setState({ lastCall: callee.id === null ? before : { id: callee.id }, problem: null });
    onCall();

    const kind = await place(attempt).catch(() => "unsupported" as const);
    if (attempt !== latest || kind === "placed") return;
    state.setState({ problem: { kind, callee } });
    if (kind === "unsupported") {
      repeatable = null;
      state.setState({ lastCall: before });
    }
  }

  /** A key ends the latest call's message, and makes the next call a new one. */
  function noteKey(): void {
    repeatable = null;
    if (state.getState().problem) state.setState({ problem: null });
  }

  /** The permission can be given in the phone's settings, which ends the plea for it. */
  async function reviewPermission(): Promise<void> {
    const { problem } = state.getState();
    if (problem?.kind !== "denied" || !(await service.hasPermission())) return;
    if (state.getState().problem === problem) state.setState({ problem: null });
  }

  return { state, call, noteKey, reviewPermission };
}
