import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeProps,
  type TextStyle,
} from "react-native";
import { useColors, useTextScale } from "./appearance";
import { leftToRight } from "./direction";
import { snugLine } from "./fit";
import { fonts, typeSize, type Tone } from "./theme";

export interface Typography {
  /** A named size follows the system's text size. A number is final, and gets snug lines. */
  size?: keyof typeof typeSize | number;
  tone?: Tone;
  weight?: keyof typeof fonts;
  /** For codes and phone numbers: tabular, and always left to right. */
  digits?: boolean;
}

export type TextProps = NativeProps & Typography;

const DIGITS: TextStyle = { ...leftToRight, fontVariant: ["tabular-nums"] };

interface TypeStyle extends TextStyle {
  fontSize: number;
  lineHeight: number;
}

// A style that keeps its identity is resolved once, and not again on every render.
const typeStyles = new Map<string, TypeStyle>();

/** Scaling is done here and not by the platform, so that the browser shows what a phone would. */
export function useTypography({
  size = "body",
  tone = "text",
  weight = "regular",
  digits = false,
}: Typography): TypeStyle {
  const scale = useTextScale();
  const color = useColors()[tone];
  const isFinal = typeof size === "number";
  const fontSize = isFinal ? size : Math.round(typeSize[size] * scale);
  const lineHeight = isFinal ? snugLine(size) : Math.round(fontSize * 1.3);

  const key = `${color} ${weight} ${fontSize} ${lineHeight} ${digits}`;
  const known = typeStyles.get(key);
  if (known) return known;
  const { style } = StyleSheet.create({
    style: { color, fontFamily: fonts[weight], fontSize, lineHeight, ...(digits && DIGITS) },
  });
  typeStyles.set(key, style);
  return style;
}

export function Text({ size, tone, weight, digits, style, ...props }: TextProps) {
  const typography = useTypography({ size, tone, weight, digits });
  return <NativeText allowFontScaling={false} style={[typography, style]} {...props} />;
}

export function SectionTitle({ children }: Pick<TextProps, "children">) {
  return (
    <Text role="heading" aria-level={2} size="label" weight="medium" tone="muted">
      {children}
    </Text>
  );
}
