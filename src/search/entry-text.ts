import type { Note, SpeedDial } from "@/model/records";

import { fold, spellingsOfName } from "./fold";
import { glanceFor } from "./glance";
import type { Places } from "./places";
import type { Term } from "./query";

const AFTER_PHONE = "\t";

// Records never change, so a save folds one entry again and not the list.
const folded = new WeakMap<SpeedDial, { notes: readonly Note[]; text: string }>();

function phoneOf(entry: SpeedDial): string {
  return `${entry.phoneDigits}\n${entry.phone}${AFTER_PHONE}`;
}

function restOf(entry: SpeedDial, notes: readonly Note[]): string {
  let rest = `${entry.jobTitle ?? ""}\n${entry.company ?? ""}`;
  for (const note of notes) rest += `\n${note.text}`;
  return rest;
}

export function knownTextOf(entry: SpeedDial, notes: readonly Note[]): string | undefined {
  const known = folded.get(entry);
  return known?.notes === notes ? known.text : undefined;
}

/** The phone's digits, the phone, and then every other searched field, folded, a line each. */
export function textOf(entry: SpeedDial, notes: readonly Note[]): string {
  const known = knownTextOf(entry, notes);
  if (known) return known;
  const names = spellingsOfName(fold(entry.name));
  const text = [phoneOf(entry)].concat(names, fold(restOf(entry, notes))).join("\n");
  folded.set(entry, { notes, text });
  return text;
}

/** Stands in for `textOf` in one query: the phone, and those of the query's terms that the rest has. */
export function abridgedFor(terms: Term[]): typeof textOf {
  const sought = terms.map(({ typed, words }) => ({ typed, glances: words.map(glanceFor) }));
  return (entry, notes) => {
    const written = `${entry.name.replaceAll(" ", "")}\n${restOf(entry, notes)}`;
    let text = phoneOf(entry);
    for (const { typed, glances } of sought) {
      let hasAll: boolean | null = true;
      for (const glance of glances) hasAll &&= glance(written);
      if (hasAll === null) return textOf(entry, notes);
      if (hasAll) text += `\n${typed}`;
    }
    return text;
  };
}

export function hasBesidePhone(text: string, words: string[]): boolean {
  const start = text.indexOf(AFTER_PHONE);
  return words.every((word) => text.includes(word, start));
}

/** The places whose text has the term as it was typed. */
export function keepHaving(texts: readonly string[], places: Places, term: Term): Places {
  const { typed } = term;
  if (term.kind === "number" && typed !== term.digits) {
    const { digits, words } = term;
    const firstWord = words[0] ?? "";
    return places.filter((place) => {
      const text = texts[place] ?? "";
      const at = text.indexOf(digits);
      if (at >= 0 && at < text.indexOf(AFTER_PHONE)) return true;
      // Most texts fail on the first word, which is cheaper to ask about.
      return text.includes(firstWord) && hasBesidePhone(text, words);
    });
  }
  const isIn = term.kind === "word" && term.isIn;
  if (isIn) return places.filter((place) => isIn(texts[place] ?? ""));
  return places.filter((place) => texts[place]?.includes(typed));
}
