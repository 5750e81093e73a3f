import { Text as NativeText, type TextProps as NativeProps, type TextStyle } from "react-native";
import { useColors, useTextScale } from "./appearance";
import { leftToRight } from "./direction";
import { fonts, typeSize, type Tone } from "./theme";

export interface Typography {
  size?: keyof typeof typeSize;
  tone?: Tone;
  weight?: keyof typeof fonts;
  /** For codes and phone numbers: tabular, and always left to right. */
  digits?: boolean;
}

export type TextProps = NativeProps & Typography;

const DIGITS: TextStyle = { ...leftToRight, fontVariant: ["tabular-nums"] };

/** Scaling is done here and not by the platform, so that the browser shows what a phone would. */
export function useTypography({
  size = "body",
  tone = "text",
  weight = "regular",
  digits,
}: Typography) {
  const fontSize = Math.round(typeSize[size] * useTextScale());
  return {
    color: useColors()[tone],
    fontFamily: fonts[weight],
    fontSize,
    lineHeight: Math.round(fontSize * 1.3),
    ...(digits && DIGITS),
  };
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
