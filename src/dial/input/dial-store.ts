import { useStore } from "zustand";
import { calls } from "@/calling/calls";
import { appStore } from "@/store/app-store";
import type { Finger, FingerListener } from "@/ui/touch/fingers";
import { playHaptic } from "@/ui/touch/haptics";
import { createDialer, type DialState } from "./dialer";
import type { Target } from "./machine";
import type { KeyName } from "./typed-code";

export const dialer = createDialer(appStore.state, calls);

export function useDial<Part>(select: (dial: DialState) => Part): Part {
  return useStore(dialer.state, select);
}

export function pressKey(key: KeyName, at: number): void {
  dialer.send({ kind: "key", key, at });
  playHaptic("key");
}

/** The listener of a control whose fingers go to the machine. With no target, a finger does nothing. */
export function aimingAt(targetFor: (finger: Finger) => Target | null): FingerListener {
  return {
    onLand(finger) {
      const target = targetFor(finger);
      if (target) dialer.send({ kind: "land", finger, target });
    },
    onEnd: (finger, kind) => dialer.send({ kind, finger }),
  };
}
