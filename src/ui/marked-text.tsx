import type { ReactNode } from "react";
import { Text as NativeText } from "react-native";
import { themedStyles } from "./appearance";
import { Text, type TextProps } from "./text";
import { fonts } from "./theme";

export interface Span {
  start: number;
  end: number;
}

interface MarkedTextProps extends Omit<TextProps, "children"> {
  text: string;
  marks: Span[];
}

/** Marks by weight and underline as well as colour. Spans may overlap. */
export function MarkedText({ text, marks, ...props }: MarkedTextProps) {
  const styles = useStyles();
  const parts: ReactNode[] = [];
  let done = 0;
  for (const span of [...marks].sort((a, b) => a.start - b.start)) {
    if (span.end <= done) continue;
    const start = Math.max(span.start, done);
    parts.push(
      text.slice(done, start),
      <NativeText key={parts.length} testID="mark" style={styles.mark}>
        {text.slice(start, span.end)}
      </NativeText>,
    );
    done = span.end;
  }
  return (
    <Text {...props}>
      {parts}
      {text.slice(done)}
    </Text>
  );
}

const useStyles = themedStyles((colors) => ({
  mark: {
    color: colors.text,
    backgroundColor: colors.well,
    fontFamily: fonts.medium,
    textDecorationLine: "underline",
  },
}));
