import { inListOrder } from "@/model/code-index";
import type { Note, SpeedDial } from "@/model/records";
import { notesOf, type Directory } from "@/store/directory";
import { fold } from "./fold";
import { implies, type Word } from "./query";

export interface Searchable {
  entry: SpeedDial;
  notes: readonly Note[];
  /** Every searched field and the phone's digits, folded, a line each. */
  text: string;
}

export type Search = (words: Word[]) => readonly Searchable[];

interface Step {
  words: Word[];
  hits: readonly Searchable[];
}

// Records never change, so a save folds one entry again and not the list.
const prepared = new WeakMap<SpeedDial, Searchable>();

function prepare(entry: SpeedDial, notes: readonly Note[]): Searchable {
  const known = prepared.get(entry);
  if (known?.notes === notes) return known;
  let text = `${entry.name}\n${entry.phoneDigits}\n${entry.phone}\n${entry.jobTitle ?? ""}\n${entry.company ?? ""}`;
  for (const note of notes) text += `\n${note.text}`;
  const searchable = { entry, notes, text: fold(text) };
  prepared.set(entry, searchable);
  return searchable;
}

function keepHaving(hits: readonly Searchable[], { text, digits }: Word): readonly Searchable[] {
  if (digits === null || digits === text) return hits.filter((hit) => hit.text.includes(text));
  return hits.filter((hit) => hit.entry.phoneDigits.includes(digits) || hit.text.includes(text));
}

function covers(words: Word[], other: Word): boolean {
  return words.some((word) => implies(word, other));
}

/**
 * Finds the entries that have every word, in list order. It remembers the queries that led to the
 * last one, so a new letter looks only at the previous hits and a backspace at none.
 */
export function createSearch(directory: Directory): Search {
  const everything: Step = {
    words: [],
    hits: inListOrder(directory.index).map((entry) => prepare(entry, notesOf(directory, entry.id))),
  };
  let trail: Step[] = [];

  return function search(words) {
    trail = trail.filter((step) => step.words.every((earlier) => covers(words, earlier)));
    const from = trail[trail.length - 1] ?? everything;
    const untested = words.filter((word) => !covers(from.words, word));
    if (untested.length === 0) return from.hits;
    const hits = untested.reduce(keepHaving, from.hits);
    trail.push({ words, hits });
    return hits;
  };
}
