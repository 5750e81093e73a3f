import type { Draft, Note, SpeedDial } from "@/model/records";
import { notesHitBy } from "@/search/reasons";

type Heading = "found" | "leftOff" | "pinned" | "title";
export type Line = Note | Heading;

interface Visit {
  notes: readonly Note[];
  drafts: readonly Draft[];
  query: string;
}

/** What the user came for: the notes that a search hit, or else those with a half-made edit. */
interface Arrival {
  notes: readonly Note[];
  /** Empty unless it hit a note. */
  query: string;
  firstHit: Note | undefined;
  /** The ids of those that lie too far down to be shown in their place. */
  lifted: readonly string[];
}

/** How many notes are drawn at once, and so can be scrolled to. */
export const NEAR = 6;

export function arrive(entry: SpeedDial, { notes, drafts, query }: Visit): Arrival {
  const hits = notesHitBy(entry, notes, query);
  const [firstHit] = hits;
  const near = new Set([entry, ...notes.slice(0, NEAR)].map(({ id }) => id));
  const lifted = (firstHit ? hits : drafts).map(({ id }) => id).filter((id) => !near.has(id));
  return { notes, query: firstHit ? query : "", firstHit, lifted };
}

/** Each note once, under its heading. The lifted ones go first, and the others keep their order. */
export function linesOf(notes: readonly Note[], { firstHit, lifted }: Arrival): Line[] {
  const first = firstHit ? "found" : "leftOff";
  function headingOf(note: Note): Heading {
    if (lifted.includes(note.id)) return first;
    return note.isPinned ? "pinned" : "title";
  }
  const headings: Heading[] = [first, "pinned", "title"];
  return headings.flatMap((heading) => {
    const section = notes.filter((note) => headingOf(note) === heading);
    return section.length === 0 ? [] : [heading, ...section];
  });
}
