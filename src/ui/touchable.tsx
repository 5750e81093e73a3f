import { useRef } from "react";
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { opacity, TARGET } from "./theme";
import { useControl } from "./touch/controls";
import { LANDING_PROPS, touchOf } from "./touch/pointer";
import { isSwipe, tapGuard, type Touch } from "./touch/tap-guard";

export interface TouchableProps extends Omit<PressableProps, "onPressIn"> {
  style?: StyleProp<ViewStyle>;
  /** What it stands for, when that can change while it stays in place: a row's entry. */
  subject?: unknown;
  /** For a row that slides, where a mouse's swipe would end in a press. */
  ignoresSwipes?: boolean;
}

interface Landing extends Touch {
  subject: unknown;
}

/**
 * Anything that can be tapped: large enough for a thumb, dimmed while pressed or disabled, and deaf
 * to a touch that was meant for what stood there before.
 */
export function Touchable({ style, subject, ignoresSwipes, onPress, ...props }: TouchableProps) {
  const { view, control } = useControl(() => subject);
  const landing = useRef<Landing | null>(null);

  function land(event: GestureResponderEvent): void {
    const touch = touchOf(event);
    landing.current = touch && tapGuard.admits(control, touch) ? { ...touch, subject } : null;
  }

  function press(event: GestureResponderEvent): void {
    const touch = touchOf(event);
    const landed = landing.current;
    landing.current = null;
    if (touch) {
      if (!landed || landed.subject !== subject) return;
      if (ignoresSwipes && isSwipe(landed, touch)) return;
      tapGuard.noteTap(control, touch);
    }
    onPress?.(event);
  }

  return (
    <Pressable
      ref={view}
      role="button"
      {...props}
      {...{ [LANDING_PROPS.press]: land }}
      onPress={press}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET, minWidth: TARGET },
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
});
