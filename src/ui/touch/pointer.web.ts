import type { GestureResponderEvent, PressableProps } from "react-native";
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
