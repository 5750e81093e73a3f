import type { DialLayout } from "@/dial/layout";
import { CODE_LIMIT } from "@/model/code";
import { clamp, SMALLEST_TEXT, snugLine, type Box } from "@/ui/fit";
import { codeWidth } from "@/ui/text-width";
import { PINNED_SCALE, space, TARGET, typeSize } from "@/ui/theme";

/** The results area, and how large everything in it is drawn. */
export interface RowMetrics extends Box {
  isTight: boolean;
  /** The slim pane of a split screen. */
  isNarrow: boolean;
  /** A row has its code on a small line above the name. */
  isStacked: boolean;
  padding: number;
  /** Of names and notes. */
  textSize: number;
  smallSize: number;
  noticeSize: number;
  nameLines: number;
  rowHeight: number;
  counterSize: number;
  /** None where the count of hidden rows stands in the code display. */
  counterHeight: number;
}

export const ROW_ICON = 22;

// Fourteen ordinary characters and an ellipsis.
export const NAME_EMS = 9.4;
// A long first name. Where a name has two lines, each must hold one.
const WORD_EMS = 7;
const SMALL_SHARE = 0.7;
const NARROW_BELOW = 240;
// What a row leaves for a notice and the count of hidden rows, where all three can be had.
const BESIDE_A_ROW = 82;

export function smallSizeFor(textSize: number): number {
  return Math.max(SMALLEST_TEXT, Math.floor(textSize * SMALL_SHARE));
}

/** Text grows with the system's size until fourteen characters fill a row, or a row fills the room. */
export function measureRows(layout: DialLayout): RowMetrics {
  const { width, resultsHeight: height, isTight, textScale } = layout;
  const isNarrow = width < NARROW_BELOW;
  const padding = isNarrow ? space.sm : space.lg;
  const inner = width - 2 * padding;

  const nameLines = isNarrow ? 2 : 1;
  const tallestRow = isTight ? height : Math.max(56, height - BESIDE_A_ROW);
  const highest = (tallestRow - space.xs) / (1.2 * (nameLines + SMALL_SHARE));
  const wanted = Math.min(typeSize.body * textScale, highest);
  const inlineWidth = codeWidth(CODE_LIMIT, wanted) + NAME_EMS * wanted + ROW_ICON + 2 * space.md;
  const isStacked = inlineWidth > inner;

  const lineEms = isNarrow ? WORD_EMS : NAME_EMS;
  const textSize = Math.floor(clamp(inner / lineEms, SMALLEST_TEXT, wanted));
  const smallSize = smallSizeFor(textSize);

  const textHeight = nameLines * snugLine(textSize) + snugLine(smallSize);
  const rowHeight = Math.max(
    TARGET,
    Math.min(textHeight + Math.floor(textSize / 2), Math.max(textHeight, tallestRow)),
  );
  const noticeSize = Math.round(typeSize.label * Math.min(textScale, PINNED_SCALE));
  const counterSize = isTight ? SMALLEST_TEXT : Math.min(smallSize, typeSize.body);
  return {
    width,
    height,
    isTight,
    isNarrow,
    isStacked,
    padding,
    textSize,
    smallSize,
    noticeSize,
    nameLines,
    rowHeight,
    counterSize,
    counterHeight: isTight ? 0 : snugLine(counterSize) + 2,
  };
}
