import { StyleSheet, View } from "react-native";
import { Icon } from "@/ui/icon";
import { LiveText } from "@/ui/live/live";
import type { Live, Look } from "@/ui/live/look";
import { codeWidth, emWidth } from "@/ui/text-width";
import { space } from "@/ui/theme";
import type { Answer, Row } from "./answer";
import { ROW_ICON, type RowMetrics } from "./metrics";

interface RowFaceProps {
  ofRow: (select: (row: Row, answer: Answer) => Look) => Live;
  metrics: RowMetrics;
}

/** The code before the typed digits, those digits, and the rest. */
function splitCode({ entry: { code } }: Row, answer: Answer): string[] {
  const start = code.indexOf(answer.code);
  if (start < 0) return [code];
  return [code.slice(0, start), answer.code, code.slice(start + answer.code.length)];
}

/** A match's code, with the typed digits in a heavier weight, its name and what tells it apart. */
export function RowFace({ ofRow, metrics }: RowFaceProps) {
  const { isStacked, isNarrow, textSize, smallSize } = metrics;
  const code = { digits: true, size: isStacked ? smallSize : textSize };
  const lineWidth = metrics.width - 2 * metrics.padding - (isNarrow ? 0 : ROW_ICON + space.sm);

  function widthOfCode({ entry }: Row, { longestCode }: Answer): number {
    return codeWidth(isStacked ? entry.code.length : longestCode, code.size);
  }

  function detailLook(row: Row, answer: Answer): Look {
    const { detail, entry } = row;
    const room = lineWidth - widthOfCode(row, answer) - space.sm;
    // Numbers differ at their end, so that is the part to keep of one that does not fit.
    const isCut =
      isStacked && detail.startsWith(entry.phone) && emWidth(entry.phone) * smallSize > room;
    return {
      text: isCut ? `…${entry.phoneDigits.slice(-4)}` : detail,
      width: row.isHead && !isStacked ? "100%" : undefined,
    };
  }

  const codeText = (
    <LiveText
      {...code}
      live={ofRow((row, answer) => ({
        text: splitCode(row, answer)[0],
        minWidth: widthOfCode(row, answer),
      }))}
      tone="muted"
      style={styles.code}
    >
      <LiveText
        {...code}
        testID="typed"
        weight="medium"
        live={ofRow((row, answer) => ({ text: splitCode(row, answer)[1] }))}
      />
      <LiveText
        {...code}
        tone="muted"
        live={ofRow((row, answer) => ({ text: splitCode(row, answer)[2] }))}
      />
    </LiveText>
  );
  const nameText = (
    <LiveText
      live={ofRow(({ entry }) => ({ text: entry.name }))}
      size={textSize}
      numberOfLines={metrics.nameLines}
      style={styles.words}
    />
  );
  const detailText = (
    <LiveText
      live={ofRow(detailLook)}
      size={smallSize}
      tone="muted"
      numberOfLines={1}
      style={[styles.words, isStacked && styles.wide]}
    />
  );
  const icon = !isNarrow && (
    <Icon isFixed name="call" size={isStacked ? Math.min(smallSize, ROW_ICON) : ROW_ICON} />
  );

  if (isStacked) {
    return (
      <View style={styles.wide}>
        <View style={styles.smallLine}>
          {codeText}
          {detailText}
          {icon}
        </View>
        {nameText}
      </View>
    );
  }
  return (
    <>
      {codeText}
      <View style={[styles.wide, styles.line]}>
        {nameText}
        {detailText}
      </View>
      {icon}
    </>
  );
}

const styles = StyleSheet.create({
  code: { flexShrink: 0, textAlign: "left" },
  words: { textAlign: "left" },
  wide: { flex: 1 },
  // The detail drops under a name that leaves it no room.
  line: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: space.sm },
  smallLine: { flexDirection: "row", alignItems: "center", gap: space.sm },
});
