import { StyleSheet } from "react-native";
import { radius, space } from "@/ui/theme";
import { CARD_EDGE } from "./arrange";
import type { RowMetrics } from "./metrics";

function build({ rowHeight, padding }: RowMetrics) {
  return StyleSheet.create({
    row: {
      height: rowHeight,
      flexDirection: "row",
      alignItems: "center",
      gap: space.md,
      paddingHorizontal: padding,
    },
    // A card takes its margin out of the padding, so its text lines up with the rows below.
    card: {
      marginHorizontal: padding / 2,
      marginVertical: CARD_EDGE - 1,
      borderWidth: 1,
      borderRadius: radius.md,
    },
    inCard: { paddingHorizontal: padding / 2 - 1 },
  });
}

const sheets = new WeakMap<RowMetrics, ReturnType<typeof build>>();

/** Made once for a window and a text size, so that no keystroke resolves them again. */
export function rowStyles(metrics: RowMetrics) {
  const sheet = sheets.get(metrics) ?? build(metrics);
  sheets.set(metrics, sheet);
  return sheet;
}
