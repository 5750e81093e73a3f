import { createStore } from "zustand/vanilla";
import { digitsOf } from "@/model/digits";
import { dialString } from "@/model/phone";
import type { CallService } from "./call-service";
import { isEmergencyNumber } from "./emergency";

export type CallProblem = "denied" | "unsupported" | "failed";

export interface CallTarget {
  /** The entry, or null for a typed emergency number. */
  id: string | null;
  phone: string;
}

/** The latest call, in memory only. */
interface CallState {
  isPending: boolean;
  entryId: string | null;
  problem: CallProblem | null;
  handedOverAt: number | null;
}

const NO_CALL: CallState = { isPending: false, entryId: null, problem: null, handedOverAt: null };
const REPEAT_TAP_MS = 1000;

async function dial(service: CallService, number: string): Promise<CallProblem | null> {
  const isEmergency = isEmergencyNumber(digitsOf(number));
  const result = await (isEmergency ? service.openDialer(number) : service.placeCall(number));
  if (result !== "denied") return result === "placed" ? null : result;
  return (await service.openDialer(number)) === "placed" ? "denied" : "unsupported";
}

export function createCallFlow(service: CallService, clock: () => number) {
  const state = createStore(() => NO_CALL);

  /** Resolves to whether the number reached the phone or its dialer. */
  async function call({ id, phone }: CallTarget): Promise<boolean> {
    const { isPending, entryId, handedOverAt } = state.getState();
    const isRepeat =
      entryId === id && handedOverAt !== null && clock() - handedOverAt < REPEAT_TAP_MS;
    if (isPending || isRepeat) return false;

    state.setState({ ...NO_CALL, isPending: true });
    const problem = await dial(service, dialString(phone)).catch(() => "failed" as const);
    const isHandedOver = problem === null || problem === "denied";
    state.setState({
      isPending: false,
      entryId: id,
      problem,
      handedOverAt: isHandedOver ? clock() : null,
    });
    return isHandedOver;
  }

  /** Drops the last call and its message. */
  function forget(): void {
    if (!state.getState().isPending) state.setState(NO_CALL, true);
  }

  return { state, call, forget };
}
