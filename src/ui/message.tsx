import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import { announceInTurn } from "./announce";
import { Text, type TextProps } from "./text";

interface MessageProps extends TextProps {
  children: string;
}

/** Cuts in on what is being read. In a browser it does nothing, and a live region speaks. */
export function useAnnounce(text: string): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}

/** An error, or with another tone an outcome, shown in place and read out. */
export function Message({ tone = "danger", ...props }: MessageProps) {
  useEffect(() => announceInTurn(props.children), [props.children]);
  return <Text role={tone === "danger" ? "alert" : "status"} size="label" tone={tone} {...props} />;
}
