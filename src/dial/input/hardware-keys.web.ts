import { useFocusEffect } from "expo-router";
import { toLatinDigits } from "@/model/digits";
import { pressKey } from "./dial-store";
import { DIGITS, type KeyName } from "./typed-code";

const NAMED_KEYS: Record<string, KeyName> = { Backspace: "backspace", Escape: "clear" };

function onKeyDown(event: KeyboardEvent): void {
  const isShortcut = event.ctrlKey || event.metaKey || event.altKey;
  if (isShortcut || document.querySelector("[aria-modal]")) return;
  const digit = DIGITS.find((candidate) => candidate === toLatinDigits(event.key));
  const key = digit ?? NAMED_KEYS[event.key];
  if (!key || (digit && event.repeat)) return;
  event.preventDefault();
  pressKey(key, event.timeStamp);
}

function listen(): () => void {
  // Capturing, because a focused button keeps its key events to itself.
  window.addEventListener("keydown", onKeyDown, true);
  return () => window.removeEventListener("keydown", onKeyDown, true);
}

export function useHardwareKeys(): void {
  useFocusEffect(listen);
}
