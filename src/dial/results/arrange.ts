import type { Note } from "@/model/records";
import { fitText, SMALLEST_TEXT, snugLine, wrapText, type Box } from "@/ui/fit";
import { space, TARGET } from "@/ui/theme";
import { fitNotes, type FittedNotes } from "./fit-notes";
import type { RowMetrics } from "./metrics";

export interface Contents {
  hasEmergency: boolean;
  noticeLabels: string[];
  rowCount: number;
  /** The exact match's notes, or null when there is no exact match. */
  exactNotes: readonly Note[] | null;
}

export interface Arrangement {
  emergencyHeight: number;
  notice: Box;
  noticeSize: number;
  /** Notices scroll with the rows and stand above them, instead of staying below. */
  noticesLead: boolean;
  /** A glance is the tight form of a card: one target, with the name and the first note. */
  topMatch: "row" | "card" | "glance";
  headHeight: number;
  notes: FittedNotes;
  /** Where each row begins in the scrolling part. */
  rowTops: number[];
  /** How much of the scrolling part is in view. */
  viewHeight: number;
}

/** A card's margin and border, above and below. */
export const CARD_EDGE = space.xs + 1;

/** A row with less of itself in view counts as hidden. */
export const READABLE_SHARE = 0.8;

const TALLEST_EMERGENCY = 104;
const SIDE_BY_SIDE_BELOW = 300;

/** Two notices share a line where height is short. */
function sizeNotices(labels: string[], height: number, metrics: RowMetrics) {
  const isSideBySide = !metrics.isNarrow && height < SIDE_BY_SIDE_BELOW;
  const across = isSideBySide ? Math.max(1, labels.length) : 1;
  const width = metrics.width / across;
  const lineEms = (width - space.sm) / SMALLEST_TEXT;
  const lines = Math.max(1, ...labels.map((label) => wrapText(label, lineEms).lines));
  // A sliver of a row beside a notice would turn a near miss into a call.
  const least = metrics.isTight && height < 2 * TARGET ? height : TARGET;
  const notice = { width, height: Math.max(least, lines * snugLine(SMALLEST_TEXT)) };
  const textBox = { ...notice, width: width - space.sm };
  const sizes = labels.map((label) => fitText(label, textBox, metrics.noticeSize).size);
  const noticeSize = Math.min(metrics.noticeSize, ...sizes);
  return { notice, noticeSize, total: (notice.height * labels.length) / across };
}

/** Whether a card with its first note fits in `height`. */
export function fitsCard(height: number, { rowHeight }: RowMetrics): boolean {
  return height >= rowHeight + TARGET + 2 * CARD_EDGE;
}

function formOfTopMatch(notes: Contents["exactNotes"], height: number, metrics: RowMetrics) {
  if (notes === null) return "row";
  if (notes.length > 0) return fitsCard(height, metrics) && !metrics.isTight ? "card" : "glance";
  return metrics.isTight ? "row" : "card";
}

/** Works out every height ahead, so that a keystroke is drawn once and measures nothing. */
export function arrange(contents: Contents, height: number, metrics: RowMetrics): Arrangement {
  const { hasEmergency, noticeLabels, rowCount, exactNotes } = contents;
  const { rowHeight, counterHeight: counter } = metrics;
  const { notice, noticeSize, total } = sizeNotices(noticeLabels, height, metrics);

  const noticesLead = metrics.isTight || height - total < rowHeight + CARD_EDGE + counter;
  const room = noticesLead ? height : height - total;
  const emergencyHeight = hasEmergency ? Math.min(TALLEST_EMERGENCY, room - counter) : 0;

  const topMatch = formOfTopMatch(exactNotes, room - counter, metrics);
  const edge = topMatch === "card" ? CARD_EDGE : 0;
  const first = emergencyHeight + (noticesLead ? total : 0) + edge;
  const afterHead = room - first - rowHeight - edge;
  const notes = fitNotes(
    topMatch === "card" && exactNotes ? exactNotes : [],
    {
      spare: afterHead - (rowCount - 1) * rowHeight,
      most: afterHead - (rowCount > 1 ? counter : 0),
    },
    metrics,
  );

  const headHeight = topMatch === "glance" ? Math.max(TARGET, room - counter) : rowHeight;
  const second = first + headHeight + notes.height + edge;
  const rowTops = Array.from({ length: rowCount }, (_, rank) =>
    rank === 0 ? first : second + (rank - 1) * rowHeight,
  );
  const hasHidden = countHidden(rowTops, room, rowHeight) > 0;
  const viewHeight = hasHidden ? room - counter : room;
  return {
    emergencyHeight,
    notice,
    noticeSize,
    noticesLead,
    topMatch,
    headHeight,
    notes,
    rowTops,
    viewHeight,
  };
}

/** The rows that cannot be read above `edge`. */
export function countHidden(rowTops: number[], edge: number, rowHeight: number): number {
  return rowTops.filter((top) => top + READABLE_SHARE * rowHeight > edge).length;
}
