import { useFocusEffect } from "expo-router";
import type { MouseEvent, SyntheticEvent } from "react";
import { toLatinDigits } from "@/model/digits";
import { pressKey } from "./dial-store";
import { DIGITS, type KeyName } from "./typed-code";

const NAMED_KEYS: Record<string, KeyName> = { Backspace: "backspace", Escape: "clear" };

/** Browsers have no key haptics. */
export function tick(): void {}

/** A click with no pointer behind it comes from a screen reader, Enter or Space. */
export function touchlessActivation(activate: () => void) {
  return {
    // Gesture handler would count Enter as a finger too, and the digit would enter twice.
    onKeyDownCapture: (event: SyntheticEvent) => event.stopPropagation(),
    onClick(event: MouseEvent) {
      if (event.detail === 0) activate();
    },
  };
}

function onKeyDown(event: KeyboardEvent): void {
  const isShortcut = event.ctrlKey || event.metaKey || event.altKey;
  if (isShortcut || document.querySelector("[aria-modal]")) return;
  const digit = DIGITS.find((candidate) => candidate === toLatinDigits(event.key));
  const key = digit ?? NAMED_KEYS[event.key];
  if (!key || (digit && event.repeat)) return;
  event.preventDefault();
  pressKey(key);
}

function listen(): () => void {
  // Capturing, because a focused button keeps its key events to itself.
  window.addEventListener("keydown", onKeyDown, true);
  return () => window.removeEventListener("keydown", onKeyDown, true);
}

export function useHardwareKeys(): void {
  useFocusEffect(listen);
}
