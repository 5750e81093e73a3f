import { StyleSheet, View } from "react-native";
import type { SpeedDial } from "@/model/records";
import { CapTextScale } from "@/ui/appearance";
import { Icon } from "@/ui/icon";
import { Text } from "@/ui/text";
import { emWidth } from "@/ui/text-width";
import { space } from "@/ui/theme";
import { codeWidth, ROW_ICON, type RowMetrics } from "./metrics";

export interface RowFaceProps {
  entry: SpeedDial | undefined;
  detail: string;
  typed: string;
  longestCode: number;
  /** The head of a card, whose number stands under its name. */
  isHead: boolean;
  metrics: RowMetrics;
}

/** Numbers differ at their end, so that is the part to keep of one that does not fit. */
function shorten(detail: string, entry: SpeedDial | undefined, ems: number): string {
  const isCut = entry && detail.startsWith(entry.phone) && emWidth(entry.phone) > ems;
  return isCut ? `…${entry.phoneDigits.slice(-4)}` : detail;
}

/** A match's code, with the typed digits in a heavier weight, its name and what tells it apart. */
export function RowFace({ entry, detail, typed, longestCode, isHead, metrics }: RowFaceProps) {
  const { isStacked, isNarrow, textSize, smallSize } = metrics;
  const code = entry?.code ?? "";
  const codeSize = isStacked ? smallSize : textSize;
  const mark = code.includes(typed) ? typed : "";
  const start = code.indexOf(mark);
  const minWidth = codeWidth(isStacked ? code.length : longestCode, codeSize);
  const beside = minWidth + space.sm + (isNarrow ? 0 : ROW_ICON + space.sm);
  const detailEms = (metrics.width - 2 * metrics.padding - beside) / smallSize;

  const codeText = (
    <Text digits size={codeSize} tone="muted" style={[styles.code, { minWidth }]}>
      {code.slice(0, start)}
      <Text digits testID={mark ? "mark" : undefined} size={codeSize} weight="medium">
        {mark}
      </Text>
      {code.slice(start + mark.length)}
    </Text>
  );
  const nameText = (
    <Text size={textSize} numberOfLines={metrics.nameLines} style={styles.words}>
      {entry?.name}
    </Text>
  );
  const detailText = (
    <Text
      size={smallSize}
      tone="muted"
      numberOfLines={1}
      style={[styles.words, isStacked && styles.wide]}
    >
      {shorten(detail, entry, detailEms)}
    </Text>
  );
  const icon = !isNarrow && (
    <CapTextScale at={1}>
      <Icon name="call" size={isStacked ? Math.min(smallSize, ROW_ICON) : ROW_ICON} />
    </CapTextScale>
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
      <View style={[styles.wide, !isHead && styles.line]}>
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
