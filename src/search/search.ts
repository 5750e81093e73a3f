import { findByCode, inListOrder } from "@/model/code-index";
import type { Note, SpeedDial } from "@/model/records";
import { notesOf, type Directory } from "@/store/directory";
import { hasBesidePhone, keepHaving, textOf, type Places } from "./entry-text";
import { findOtherForms, indexPhones, type PhoneIndex } from "./phone-index";
import type { NumberTerm, Term } from "./query";
import { createSieve } from "./sieve";

interface Found {
  places: Places;
  /** False while there are entries that the search has not read. */
  isComplete: boolean;
}

export interface Search {
  /** Does one short piece of work: it reads entries, or once they are read, a first letter. */
  prepareMore: () => "read" | "letter" | null;
  find: (terms: Term[]) => Found;
}

// A piece folds about this many characters, which leaves a slow phone time for touches between two.
const PIECE = 100_000;

// Records never change, so a save folds one entry again and not the list.
const folded = new WeakMap<SpeedDial, { notes: readonly Note[]; text: string }>();

/** Costs nothing to create: it reads the list a piece at a time. */
export function createSearch(directory: Pick<Directory, "index" | "notes">): Search {
  const entries = inListOrder(directory.index);
  const sieve = createSieve();
  const { texts } = sieve;
  let phones: PhoneIndex | undefined;

  function readPiece(): void {
    const piece: string[] = [];
    let room = PIECE;
    for (const entry of entries.slice(texts.length)) {
      const notes = notesOf(directory, entry.id);
      const known = folded.get(entry);
      const text = known?.notes === notes ? known.text : textOf(entry, notes);
      piece.push(text);
      if (known?.notes === notes) continue;
      folded.set(entry, { notes, text });
      room -= text.length;
      if (room <= 0) break;
    }
    sieve.add(piece);
  }

  function prepareMore(): ReturnType<Search["prepareMore"]> {
    if (texts.length === entries.length) return sieve.prepareLetter() ? "letter" : null;
    readPiece();
    return "read";
  }

  /** Codes and other forms. A longer number can find more of these, so they are never narrowed. */
  function reachedBy(term: NumberTerm): number[] {
    phones ??= indexPhones(entries);
    const byCode = term.words.flatMap((code) => {
      const holder = findByCode(directory.index, code);
      if (!holder) return [];
      const place = entries.indexOf(holder);
      const rest = term.words.filter((word) => word !== code);
      return hasBesidePhone(texts[place] ?? "", rest) ? place : [];
    });
    return findOtherForms(phones, term).concat(byCode);
  }

  /** The places that have every term, but not every one as it was typed. */
  function findOtherwise(terms: Term[]): Places {
    const reached = terms.map((term) => (term.kind === "number" ? reachedBy(term) : []));
    let places = [...new Set(reached.flat())];
    if (places.length === 0) return places;
    const asTyped = terms.map((term) => new Set(keepHaving(texts, places, term)));
    for (const [at, typed] of asTyped.entries()) {
      const otherwise = new Set(reached[at]);
      places = places.filter((place) => otherwise.has(place) || typed.has(place));
    }
    return places.filter((place) => asTyped.some((typed) => !typed.has(place)));
  }

  function find(terms: Term[]): Found {
    if (texts.length === 0) readPiece();
    const hits = sieve.having(terms);
    const more = findOtherwise(terms);
    const places = more.length === 0 ? hits : hits.concat(more).sort((a, b) => a - b);
    return { places, isComplete: texts.length === entries.length };
  }

  return { prepareMore, find };
}
