import type { Note } from "@/model/records";

export type Heading = "found" | "leftOff" | "pinned" | "title";
export type Line = Note | Heading;

/** The notes that the user came for: those a search hit, or those with a half-made edit. */
export interface Sought {
  heading: Heading;
  ids: readonly string[];
}

/** How many notes are drawn at once, and so can be scrolled to. */
export const NEAR = 6;

/** Those of `sought` that lie too far down to be shown in their place. */
export function outOfReach(notes: readonly Note[], sought: Sought): Sought {
  const near = new Set(notes.slice(0, NEAR).map((note) => note.id));
  return { ...sought, ids: sought.ids.filter((id) => !near.has(id)) };
}

/** Each note once, under its heading. The lifted ones go first, and the others keep their order. */
export function linesOf(notes: readonly Note[], lifted: Sought): Line[] {
  function headingOf(note: Note): Heading {
    if (lifted.ids.includes(note.id)) return lifted.heading;
    return note.isPinned ? "pinned" : "title";
  }
  const headings: Heading[] = [lifted.heading, "pinned", "title"];
  return headings.flatMap((heading) => {
    const section = notes.filter((note) => headingOf(note) === heading);
    return section.length === 0 ? [] : [heading, ...section];
  });
}
