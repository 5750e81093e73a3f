import type { GestureTouchEvent, TouchData } from "react-native-gesture-handler";
import { touchTime } from "./pointer";
import { isSwipe, tapGuard, type Control, type Touch } from "./tap-guard";

/**
 * A key acts as its finger lands. On a button the finger may drift, and leaving it cancels. A row
 * stands in a list, so a finger that swipes cancels.
 */
export type TargetKind = "key" | "button" | "row";

/** One object from its landing to its end. */
export type Finger = Pick<Touch, "at">;
export type FingerEnd = "lift" | "cancel";

export interface FingerListener {
  onLand?: (finger: Finger) => void;
  onEnd: (finger: Finger, end: FingerEnd) => void;
}

function touchAt({ absoluteX, absoluteY }: TouchData): Touch {
  return { x: absoluteX, y: absoluteY, at: touchTime() };
}

/** Turns one control's touch events into fingers that each land once and end once. */
export function trackFingers(kind: TargetKind, control: Control, listener: FingerListener) {
  const held = new Map<number, Touch>();

  function end(id: number, how: FingerEnd): void {
    const finger = held.get(id);
    held.delete(id);
    if (finger) listener.onEnd(finger, how);
  }

  function land({ changedTouches, allTouches }: GestureTouchEvent): void {
    // A touch can end with no callback, so each landing checks who is still down.
    for (const id of held.keys()) {
      if (!allTouches.some((touch) => touch.id === id)) end(id, "cancel");
    }
    for (const data of changedTouches) {
      end(data.id, "cancel");
      const touch = touchAt(data);
      if (!tapGuard.admits(control, touch)) continue;
      if (kind === "key") tapGuard.noteTap(control, touch);
      held.set(data.id, touch);
      listener.onLand?.(touch);
    }
  }

  function move({ changedTouches }: GestureTouchEvent): void {
    for (const data of changedTouches) {
      const landing = held.get(data.id);
      if (kind === "row" && landing && isSwipe(landing, touchAt(data))) end(data.id, "cancel");
    }
  }

  function lift(event: GestureTouchEvent): void {
    move(event);
    for (const data of event.changedTouches) {
      if (kind !== "key" && held.has(data.id)) tapGuard.noteTap(control, touchAt(data));
      end(data.id, "lift");
    }
  }

  function cancel(): void {
    for (const id of held.keys()) end(id, "cancel");
  }

  return { land, move, lift, cancel };
}
