import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import { Text, type TextProps } from "./text";

interface MessageProps extends TextProps {
  children: string;
}

/** Phones need the announcement. In a browser it does nothing, and a live region speaks. */
export function useAnnounce(text: string): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}

/** An error, or with another tone an outcome, shown in place and read out. */
export function Message({ tone = "danger", ...props }: MessageProps) {
  useAnnounce(props.children);
  return <Text role={tone === "danger" ? "alert" : "status"} size="label" tone={tone} {...props} />;
}
