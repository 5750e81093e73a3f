import { useRef } from "react";
import { Text, View, type ViewProps } from "react-native";
import { useTypography, type TextProps } from "@/ui/text";
import type { Live } from "./look";
import { useLive } from "./use-live";

interface Living {
  live: Live;
}

/** A view that changes without anything around or inside it rendering. */
export function LiveView({
  live,
  style,
  children,
}: Pick<ViewProps, "style" | "children"> & Living) {
  const view = useRef<View>(null);
  const now = useLive(live, view);
  return (
    <View ref={view} collapsable={false} {...now} style={[style, now.style]}>
      {children}
    </View>
  );
}

/** Its live text stands before its children. One with live `lines` needs a `numberOfLines` over 1. */
export function LiveText({ live, style, numberOfLines, children, ...type }: TextProps & Living) {
  const text = useRef<Text>(null);
  const now = useLive(live, text);
  return (
    <Text
      ref={text}
      allowFontScaling={false}
      testID={type.testID ?? now.testID}
      numberOfLines={now.numberOfLines ?? numberOfLines}
      style={[useTypography(type), style, now.style]}
    >
      {now.children}
      {children}
    </Text>
  );
}
