import { pressKey } from "./dial-store";
import { tick } from "./key-input";
import type { KeyName } from "./typed-code";

// Longer than the platforms' 500 ms, which an unhurried press can reach.
const CLEAR_AFTER_MS = 800;

let clearTimer: ReturnType<typeof setTimeout> | undefined;

export function activateKey(key: KeyName): void {
  // A backspace that is still held must not wipe what the other thumb types.
  clearTimeout(clearTimer);
  pressKey(key);
  tick();
}

export function fingerDown(key: KeyName): void {
  activateKey(key);
  if (key === "backspace") clearTimer = setTimeout(() => activateKey("clear"), CLEAR_AFTER_MS);
}

export function fingerUp(key: KeyName): void {
  if (key === "backspace") clearTimeout(clearTimer);
}
