import { createStore, type StoreApi } from "zustand/vanilla";
import type { CallFlow } from "@/calling/call-flow";
import { findMatches, type MatchResult } from "@/dial/matching/find-matches";
import { findSlip } from "@/dial/matching/slip";
import type { SpeedDial } from "@/model/records";
import type { Directory } from "@/store/directory";
import { NO_INPUT, stepDial, type DialEvent } from "./machine";
import type { TypedCode } from "./typed-code";

export interface DialState extends TypedCode {
  matches: MatchResult[];
  slip: SpeedDial | null;
}

// Longer than the platforms' 500 ms, which an unhurried press can reach.
const CLEAR_AFTER_MS = 800;

function answer(typed: TypedCode, { index }: Directory): DialState {
  const matches = findMatches(index, typed.code);
  // Another entry's calling row would appear under the finger that picked the code.
  if (typed.isPicked) return { ...typed, matches: matches.slice(0, 1), slip: null };
  return { ...typed, matches, slip: findSlip(index, typed.code, matches[0]?.entry) };
}

/** Runs the machine: shows what it types, and places what it calls. */
export function createDialer(directory: StoreApi<Directory>, calls: CallFlow) {
  let input = NO_INPUT;
  let clearTimer: ReturnType<typeof setTimeout> | undefined;
  const state = createStore(() => answer(input.typed, directory.getState()));

  function show(): void {
    state.setState(answer(input.typed, directory.getState()), true);
  }

  function send(event: DialEvent): void {
    const before = input;
    const step = stepDial(before, event, directory.getState());
    input = step.input;
    // A backspace that is still held must not wipe what the other thumb does.
    if (event.kind === "key" || event.kind === "land") releaseBackspace();
    // Every call from Dial has had keys of its own, so none is a repeated tap.
    if (event.kind === "key" || input.typed !== before.typed || step.call) calls.noteKey();
    if (input.typed !== before.typed) show();
    if (step.call) void calls.call(step.call);
  }

  function holdBackspace(onClear: () => void): void {
    clearTimer = setTimeout(onClear, CLEAR_AFTER_MS);
  }

  function releaseBackspace(): void {
    clearTimeout(clearTimer);
  }

  /** Shows a closest and an exact match, and then what was there before. */
  function rehearse(whileShown: () => void): void {
    const stored = directory.getState().entries.values().next().value;
    for (const code of ["0", stored?.code ?? ""]) {
      state.setState(answer({ ...input.typed, code }, directory.getState()), true);
      whileShown();
    }
    show();
  }

  directory.subscribe((now, before) => {
    if (now.index !== before.index) show();
  });

  return { state, send, holdBackspace, releaseBackspace, rehearse };
}
