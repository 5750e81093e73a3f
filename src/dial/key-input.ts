import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  performAndroidHapticsAsync,
} from "expo-haptics";
import { Platform, type ViewProps } from "react-native";

/** Android's keyboard tap needs no VIBRATE permission. A phone without haptics still dials. */
export function tick(): void {
  const feedback =
    Platform.OS === "android"
      ? performAndroidHapticsAsync(AndroidHaptics.Keyboard_Tap)
      : impactAsync(ImpactFeedbackStyle.Light);
  feedback.catch(() => {});
}

/** A screen reader activates a key with no touch: TalkBack by an action, VoiceOver by a tap event. */
export function touchlessActivation(activate: () => void): ViewProps {
  if (Platform.OS === "ios") return { onAccessibilityTap: activate };
  return { accessibilityActions: [{ name: "activate" }], onAccessibilityAction: activate };
}

/** Only the browser build takes a hardware keyboard. */
export function useHardwareKeys(): void {}
