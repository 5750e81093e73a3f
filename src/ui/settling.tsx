import { useEffect, useState } from "react";
import { View, type ViewProps } from "react-native";

const DOUBLE_TAP_MS = 350;

/** Takes no touch at first, so the second half of a double tap cannot hit what the first opened. */
export function Settling({ style, ...props }: ViewProps) {
  const [isSettled, setSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return <View pointerEvents={isSettled ? "auto" : "none"} style={style} {...props} />;
}
