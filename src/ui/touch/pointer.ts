import type { SyntheticEvent } from "react";
import type { GestureResponderEvent, PressableProps, ViewProps } from "react-native";
import type { Touch } from "./tap-guard";

// Gesture handler's events carry no time, and reach JavaScript about two frames after the glass.
const DELIVERY_MS = 32;

/** When the touch that is being handled happened, on the clock of `performance.now`. */
export function touchTime(): number {
  return performance.now() - DELIVERY_MS;
}

/** Null for a press with no finger behind it: a screen reader's, or a key's. */
export function touchOf({ nativeEvent }: GestureResponderEvent): Touch | null {
  const { pageX: x, pageY: y } = nativeEvent;
  return Number.isFinite(x) ? { x, y, at: touchTime() } : null;
}

/** The props that report a landing finger: any in a view, and the one that starts a press. */
export const LANDING_PROPS: Record<"view" | "press", keyof PressableProps> = {
  view: "onTouchStart",
  press: "onPressIn",
};

export interface TouchlessProps extends ViewProps {
  onClick(event: GestureResponderEvent): void;
  onKeyDownCapture?(event: SyntheticEvent): void;
}

/** VoiceOver sends a tap event. TalkBack, a D-pad and Enter click a view that is focusable. */
export function touchlessProps(activate: () => void): TouchlessProps {
  return {
    focusable: true,
    onAccessibilityTap: activate,
    onClick({ nativeEvent }) {
      if (!("pointerType" in nativeEvent)) activate();
    },
  };
}
