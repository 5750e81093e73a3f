import { AccessibilityInfo } from "react-native";

/** Unqueued, VoiceOver would cut one message off with the next. */
export function announceInTurn(text: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
}
