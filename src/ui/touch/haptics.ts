import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  performAndroidHapticsAsync,
} from "expo-haptics";
import { Platform } from "react-native";

// Android has these two in every version, and they need no VIBRATE permission.
const HAPTICS = {
  key: { android: AndroidHaptics.Keyboard_Tap, ios: ImpactFeedbackStyle.Light },
  call: { android: AndroidHaptics.Long_Press, ios: ImpactFeedbackStyle.Heavy },
};

/** A phone without haptics still dials. */
export function playHaptic(name: "key" | "call"): void {
  const { android, ios } = HAPTICS[name];
  const played = Platform.OS === "android" ? performAndroidHapticsAsync(android) : impactAsync(ios);
  played.catch(() => {});
}
