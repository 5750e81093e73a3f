import { useMemo, useState } from "react";
import { StyleSheet, View, type StyleProp, type ViewProps, type ViewStyle } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { UNCHANGING, type Live } from "@/ui/live/look";
import { useLive } from "@/ui/live/use-live";
import { opacity } from "@/ui/theme";
import { useControl } from "./controls";
import { trackFingers, type Finger, type FingerListener, type TargetKind } from "./fingers";
import { touchlessProps } from "./pointer";
import type { Control } from "./tap-guard";
import { useLatest } from "./use-latest";

interface FingerTargetProps extends ViewProps, FingerListener {
  kind: TargetKind;
  /** What it stands for, when that can change while it stays in place. A change cancels its fingers. */
  subject?: unknown;
  /** Places the whole target in its parent; `style` and `live` are for its face. */
  frameStyle?: StyleProp<ViewStyle>;
  live?: Live;
}

/** A pan that never activates cancels no other gesture, and still reports each finger. */
function gestureFor(kind: TargetKind, control: Control, listener: FingerListener) {
  const fingers = trackFingers(kind, control, listener);
  return Gesture.Pan()
    .manualActivation(true)
    .runOnJS(true)
    .shouldCancelWhenOutside(kind === "button")
    .onTouchesDown(fingers.land)
    .onTouchesMove(fingers.move)
    .onTouchesUp(fingers.lift)
    .onTouchesCancelled(fingers.cancel)
    .onFinalize(fingers.cancel);
}

function tapAtOnce(listener: FingerListener): void {
  const finger = { at: performance.now() };
  listener.onLand?.(finger);
  listener.onEnd(finger, "lift");
}

/**
 * A control that hears every finger, where a `Touchable` drops one that overlaps another. A screen
 * reader or a hardware key counts as a finger that lands and lifts at once.
 */
export function FingerTarget(props: FingerTargetProps) {
  const { kind, subject, frameStyle, live = UNCHANGING, onLand, onEnd, style, ...face } = props;
  const { view, control } = useControl(() => subject ?? live.get().testID);
  const now = useLive(live, view);
  const [isHeld, setHeld] = useState(false);
  const latest = useLatest({ subject, onLand, onEnd });

  const listener = useMemo<FingerListener>(() => {
    const subjects = new WeakMap<Finger, unknown>();
    return {
      onLand(finger) {
        // A key animates itself, and must not render.
        if (kind !== "key") setHeld(true);
        subjects.set(finger, latest.current.subject);
        latest.current.onLand?.(finger);
      },
      onEnd(finger, end) {
        if (kind !== "key") setHeld(false);
        latest.current.onEnd(
          finger,
          subjects.get(finger) === latest.current.subject ? end : "cancel",
        );
      },
    };
  }, [kind, latest]);
  const gesture = useMemo(() => gestureFor(kind, control, listener), [kind, control, listener]);

  // Two views, because Android gives no gesture to one that is marked disabled.
  return (
    <GestureDetector gesture={gesture} touchAction={kind === "row" ? "pan-y" : "none"}>
      <View collapsable={false} style={frameStyle}>
        <View
          ref={view}
          accessible
          role="button"
          {...now}
          {...face}
          {...touchlessProps(() => tapAtOnce(listener))}
          style={[styles.face, style, now.style, isHeld && styles.held]}
        />
      </View>
    </GestureDetector>
  );
}

/** The listener of a control that only needs to know that it was tapped. */
export function whenTapped(act: () => void): FingerListener {
  return { onEnd: (_, end) => end === "lift" && act() };
}

const styles = StyleSheet.create({
  // What is inside can change under a finger, so it must not be what the finger holds.
  face: { flexGrow: 1, pointerEvents: "box-only", cursor: "pointer" },
  held: { opacity: opacity.pressed },
});
