import { radius, space } from "@/ui/theme";
import { CARD_EDGE } from "./arrange";
import type { RowMetrics } from "./metrics";

export function rowStyle({ rowHeight }: RowMetrics) {
  return { height: rowHeight, flexDirection: "row", alignItems: "center", gap: space.md } as const;
}

export const CARD_CORNERS = { borderRadius: radius.md };

export function cardEdges({ padding }: RowMetrics) {
  return { marginInline: padding / 2, marginBlock: CARD_EDGE - 1, borderWidth: 1 };
}

/** A card takes its margin out of the padding, so its text lines up with the rows below. */
export function cardPadding({ padding }: RowMetrics): number {
  return padding / 2 - 1;
}
