import { View } from "react-native";
import type { SpeedDial } from "@/model/records";
import { themedStyles } from "@/ui/appearance";
import { snugLine } from "@/ui/fit";
import { Text } from "@/ui/text";
import { codeWidth } from "@/ui/text-width";
import { radius, space } from "@/ui/theme";
import type { RowMetrics } from "./metrics";

interface CodeLabelProps {
  entry: SpeedDial;
  caption?: string;
  longestCode: number;
  metrics: RowMetrics;
}

export function chipWidth(longestCode: number, { textSize }: RowMetrics): number {
  return codeWidth(Math.max(2, longestCode), textSize) + space.lg;
}

/** A code with its name. It has no phone icon, because a tap on it never calls. */
export function CodeLabel({ entry, caption, longestCode, metrics }: CodeLabelProps) {
  const styles = useStyles();
  const { textSize, smallSize } = metrics;
  const captionText = caption !== undefined && (
    <Text size={smallSize} tone="muted" numberOfLines={1} style={styles.words}>
      {caption}
    </Text>
  );

  if (metrics.isStacked) {
    return (
      <View style={styles.wide}>
        <View style={styles.smallLine}>
          <Text digits size={smallSize} weight="medium" style={styles.code}>
            {entry.code}
          </Text>
          {captionText}
        </View>
        <Text size={textSize} numberOfLines={metrics.nameLines} style={styles.words}>
          {entry.name}
        </Text>
      </View>
    );
  }

  const nameLines = captionText ? 1 : Math.floor(metrics.rowHeight / snugLine(textSize));
  return (
    <>
      <View style={[styles.chip, { width: chipWidth(longestCode, metrics) }]}>
        <Text digits size={textSize} weight="medium">
          {entry.code}
        </Text>
      </View>
      <View style={styles.wide}>
        <Text size={textSize} numberOfLines={nameLines} style={styles.words}>
          {entry.name}
        </Text>
        {captionText}
      </View>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  wide: { flex: 1 },
  words: { flexShrink: 1, textAlign: "left" },
  code: { flexShrink: 0 },
  smallLine: { flexDirection: "row", gap: space.sm },
  chip: {
    alignItems: "center",
    paddingVertical: space.xs,
    backgroundColor: colors.well,
    borderRadius: radius.sm,
  },
}));
