import { useStore } from "zustand";
import { createCallFlow, type CallProblem } from "./call-flow";
import { deviceCalls } from "./device-calls";

/** The one way to a call, shared by the call button, result rows and Detail. */
export const calls = createCallFlow(deviceCalls, () => performance.now());

export function useLastCalledId(): string | null {
  return useStore(calls.state, (call) => (call.handedOverAt === null ? null : call.entryId));
}

/** The latest call's problem; with an id, only if it was a call to that entry. */
export function useCallProblem(entryId?: string): CallProblem | null {
  return useStore(calls.state, (call) =>
    !entryId || call.entryId === entryId ? call.problem : null,
  );
}
