import type { GestureResponderEvent, PressableProps } from "react-native";
import type { TouchlessProps } from "./pointer";
import type { Touch } from "./tap-guard";

let latestTime = 0;

// An event's own time stays right when a busy page gets to it late.
for (const type of ["pointerdown", "pointerup"]) {
  window.addEventListener(type, (event) => (latestTime = event.timeStamp), true);
}

export function touchTime(): number {
  return latestTime;
}

export function touchOf({ nativeEvent }: GestureResponderEvent): Touch | null {
  const hasPointer =
    nativeEvent instanceof MouseEvent &&
    (nativeEvent.type === "pointerdown" || nativeEvent.detail > 0);
  return hasPointer ? { x: nativeEvent.pageX, y: nativeEvent.pageY, at: touchTime() } : null;
}

// Not `onPressIn`, which also follows the mouse events that a browser makes up after a tap.
export const LANDING_PROPS: Record<"view" | "press", keyof PressableProps> = {
  view: "onPointerDown",
  press: "onPointerDown",
};

/** A click with no pointer behind it comes from a screen reader, Enter or Space. */
export function touchlessProps(activate: () => void): TouchlessProps {
  return {
    // Gesture handler would count Enter as a finger too, and a digit would enter twice.
    onKeyDownCapture: (event) => event.stopPropagation(),
    // The mouse events that a browser makes up after a tap would land on what the tap opened.
    onTouchEnd: (event) => event.cancelable && event.preventDefault(),
    onClick(event) {
      if (!touchOf(event)) activate();
    },
  };
}
