import { useFocusEffect } from "expo-router";
import { AppState } from "react-native";
import { calls } from "@/calling/calls";
import { clearCode } from "./dial-store";

function clearWhenLeft(): () => void {
  const subscription = AppState.addEventListener("change", (status) => {
    // Android's permission prompt counts as background too; the call's outcome decides then.
    if (status === "background" && !calls.state.getState().isPending) clearCode();
  });
  return () => {
    subscription.remove();
    clearCode();
  };
}

/** Clears the code when Dial or the app is left: a forgotten 2 would turn the next 22 into 222. */
export function useFreshCode(): void {
  useFocusEffect(clearWhenLeft);
}
