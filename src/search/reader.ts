import { inListOrder } from "@/model/code-index";
import { notesOf, type Directory } from "@/store/directory";
import { knownTextOf, type textOf } from "./entry-text";
import type { Places } from "./places";

export type Searched = Pick<Directory, "index" | "notes">;

export interface Reader {
  /** By place, for the places read so far. */
  texts: readonly string[];
  /** Reads the next few places, and gives them. */
  readPiece(): Places;
  unread(): Places;
  isDone(): boolean;
}

// A piece is about this many characters, which a slow phone gets through within a frame.
const PIECE = 25_000;
const BESIDES_NOTES = 100;

/** Entries that were folded before cost nothing, so they take no room in a piece. */
export function createReader(directory: Searched, places: Places, read: typeof textOf): Reader {
  const entries = inListOrder(directory.index);
  const texts: string[] = [];
  let next = 0;

  function readPiece(): Places {
    const first = next;
    for (let room = PIECE; room > 0; next++) {
      const place = places[next] ?? -1;
      const entry = entries[place];
      if (!entry) break;
      const notes = notesOf(directory, entry.id);
      const known = knownTextOf(entry, notes);
      texts[place] = known ?? read(entry, notes);
      if (!known) room -= notes.reduce((sum, note) => sum + note.text.length, BESIDES_NOTES);
    }
    return places.slice(first, next);
  }

  return {
    texts,
    readPiece,
    unread: () => places.slice(next),
    isDone: () => next === places.length,
  };
}
