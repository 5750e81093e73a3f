import type { Note } from "@/model/records";
import { clamp, fitText, SMALLEST_TEXT, snugLine, wrapText, type Box } from "@/ui/fit";
import { emWidth } from "@/ui/text-width";
import { space, TARGET, typeSize } from "@/ui/theme";
import type { RowMetrics } from "./metrics";

export interface FittedNote {
  note: Note;
  /** On one line, and no longer than could ever be seen. */
  text: string;
  size: number;
  lines: number;
  width: number;
}

export interface FittedNotes {
  shown: FittedNote[];
  hiddenCount: number;
  height: number;
}

export const NOTE_GAP = space.xs;

const LONGEST_SEEN = 600;
const SHORT_LINE_EMS = 8;
// Anything longer is a link, or a script without spaces.
const LONGEST_WORD = 20;
// While other notes wait, a long one gets no more than this.
const FAIR_LINES = 4;

export function moreWidth({ isStacked, smallSize }: RowMetrics): number {
  return isStacked ? 0 : 5.5 * smallSize;
}

/** A note shrinks before an ordinary word breaks and, where lines are short, before it is cut. */
export function fitNote(note: Note, room: Box, wanted: number): FittedNote {
  const line = note.text.slice(0, LONGEST_SEEN).replace(/\s+/g, " ");
  const text = note.text.length > LONGEST_SEEN ? `${line}…` : line;
  const width = room.width - (note.isPinned ? wanted + space.xs : 0);
  const words = text.split(" ").filter((word) => word.length <= LONGEST_WORD);
  const unbroken = Math.floor(width / Math.max(1, ...words.map(emWidth)));
  const least = Math.min(typeSize.body, Math.floor(width / SHORT_LINE_EMS));
  const whole = Math.max(fitText(text, { ...room, width }, wanted).size, least);
  const size = clamp(Math.min(unbroken, whole), SMALLEST_TEXT, wanted);
  const lines = clamp(
    wrapText(text, width / size).lines,
    1,
    Math.floor(room.height / snugLine(size)),
  );
  return { note, text, size, lines, width };
}

interface NoteRoom {
  /** What the notes can have without pushing anything out of view. */
  spare: number;
  /** What the first note may take, so as to be read whole. */
  most: number;
}

function fill(notes: readonly Note[], room: NoteRoom, width: number, size: number): FittedNotes {
  const shown: FittedNote[] = [];
  const fairShare = FAIR_LINES * snugLine(size);
  let used = 2 * space.sm;
  for (const note of notes) {
    const spare = room.spare - used;
    if (shown.length > 0 && spare < snugLine(size)) break;
    const share = shown.length === notes.length - 1 ? spare : Math.min(spare, fairShare);
    const least = shown.length === 0 ? clamp(room.most - used, TARGET - space.xs, fairShare) : 0;
    const fitted = fitNote(note, { width, height: Math.max(share, least) }, size);
    shown.push(fitted);
    used += fitted.lines * snugLine(fitted.size) + NOTE_GAP;
  }
  const height =
    shown.length > 0 ? clamp(used - NOTE_GAP, TARGET, Math.max(room.most, room.spare)) : 0;
  return { shown, hiddenCount: notes.length - shown.length, height };
}

/** The first notes, as many as fit, and always at least one. */
export function fitNotes(notes: readonly Note[], room: NoteRoom, metrics: RowMetrics): FittedNotes {
  const width = metrics.width - 2 * metrics.padding;
  const fitted = fill(notes, room, width, metrics.textSize);
  if (fitted.hiddenCount === 0 || moreWidth(metrics) === 0) return fitted;
  return fill(notes, room, width - moreWidth(metrics), metrics.textSize);
}
