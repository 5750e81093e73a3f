import { useFocusEffect } from "expo-router";
import { AppState } from "react-native";
import { dialer } from "./dial-store";

function clearWhenLeft(): () => void {
  const subscription = AppState.addEventListener("change", (status) => {
    // Not on "inactive", which on iOS is a banner or a glance at Control Centre.
    if (status === "background") dialer.send({ kind: "leave" });
  });
  return () => {
    subscription.remove();
    dialer.send({ kind: "leave" });
  };
}

/** Clears the code when Dial or the app is left: a forgotten 2 would turn the next 22 into 222. */
export function useFreshCode(): void {
  useFocusEffect(clearWhenLeft);
}
