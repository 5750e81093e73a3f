import { createContext, memo, use, useMemo, useState, type Ref } from "react";
import { StyleSheet, View, type StyleProp, type ViewProps, type ViewStyle } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { opacity } from "@/ui/theme";
import { useControl } from "./controls";
import { trackFingers, type FingerListener, type TargetKind } from "./fingers";
import { touchlessProps } from "./pointer";
import type { Control } from "./tap-guard";
import { useLatest } from "./use-latest";

export interface FingerTargetProps extends ViewProps, FingerListener {
  kind: TargetKind;
  /** What it stands for, when that can change while it stays in place: a row's entry. */
  subject?: unknown;
  /** Places the whole target in its parent; `style` is for its face. */
  frameStyle?: StyleProp<ViewStyle>;
  /** Stays mounted, so that showing it again is cheap. */
  isHidden?: boolean;
}

interface SurfaceProps extends ViewProps, Pick<FingerTargetProps, "frameStyle"> {
  view?: Ref<View>;
}

// The surface gets its props past the detector, which updates its native handler on every render.
const SurfaceContext = createContext<SurfaceProps>({});

// Two views, because Android gives no gesture to one that is marked disabled.
function Surface() {
  const { view, frameStyle, ...face } = use(SurfaceContext);
  return (
    <View ref={view} collapsable={false} style={frameStyle}>
      <View accessible role="button" {...face} />
    </View>
  );
}

interface SensorProps {
  kind: TargetKind;
  control: Control;
  listener: FingerListener;
}

const Sensor = memo(function Sensor({ kind, control, listener }: SensorProps) {
  const fingers = trackFingers(kind, control, listener);
  // A pan that never activates cancels no other gesture, and still reports each finger.
  const gesture = Gesture.Pan()
    .manualActivation(true)
    .runOnJS(true)
    .shouldCancelWhenOutside(kind === "button")
    .onTouchesDown(fingers.land)
    .onTouchesMove(fingers.move)
    .onTouchesUp(fingers.lift)
    .onTouchesCancelled(fingers.cancel)
    .onFinalize(fingers.cancel);
  return (
    <GestureDetector gesture={gesture} touchAction={kind === "row" ? "pan-y" : "none"}>
      <Surface />
    </GestureDetector>
  );
});

function tapAtOnce(listener: Required<FingerListener>): void {
  const finger = { at: performance.now() };
  listener.onLand(finger);
  listener.onEnd(finger, "lift");
}

/**
 * A control that hears every finger, where a `Touchable` drops one that overlaps another. A screen
 * reader or a hardware key counts as a finger that lands and lifts at once.
 */
export function FingerTarget(props: FingerTargetProps) {
  const { kind, subject, frameStyle, isHidden, onLand, onEnd, style, testID, ...face } = props;
  const { view, control } = useControl(subject);
  const [isHeld, setHeld] = useState(false);
  const latest = useLatest<FingerListener>({ onLand, onEnd });

  const listener = useMemo<Required<FingerListener>>(
    () => ({
      onLand(finger) {
        // A key animates itself, and must not render.
        if (kind !== "key") setHeld(true);
        latest.current.onLand?.(finger);
      },
      onEnd(finger, end) {
        if (kind !== "key") setHeld(false);
        latest.current.onEnd(finger, end);
      },
    }),
    [kind, latest],
  );
  const touchless = useMemo(() => touchlessProps(() => tapAtOnce(listener)), [listener]);

  const surface = {
    ...face,
    ...touchless,
    view,
    testID: isHidden ? undefined : testID,
    frameStyle: isHidden ? styles.hidden : frameStyle,
    style: [styles.face, style, isHeld && styles.held],
  };
  return (
    <SurfaceContext value={surface}>
      <Sensor kind={kind} control={control} listener={listener} />
    </SurfaceContext>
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
  hidden: { display: "none" },
});
