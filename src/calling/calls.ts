import { AppState } from "react-native";
import { useStore } from "zustand";
import { useDirectory } from "@/store/app-store";
import { playHaptic } from "@/ui/touch/haptics";
import { createCallFlow, isUpToDate, type CallProblem } from "./call-flow";
import { deviceCalls } from "./device-calls";
import { needsSystemDialer } from "./emergency";

/** The one way to a call, shared by Dial and Detail. */
export const calls = createCallFlow({
  service: deviceCalls,
  clock: () => performance.now(),
  needsSystemDialer,
  onCall: () => playHaptic("call"),
});

AppState.addEventListener("change", (status) => {
  if (status === "active") void calls.reviewPermission();
});

/** What went wrong with the latest call, while its entry is unchanged. With an id, only for that entry. */
export function useCallProblem(entryId?: string): CallProblem | null {
  const problem = useStore(calls.state, (state) =>
    entryId === undefined || state.problem?.callee.id === entryId ? state.problem : null,
  );
  return useDirectory((directory) =>
    problem && isUpToDate(problem.callee, directory) ? problem : null,
  );
}
