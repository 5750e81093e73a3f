import type { Note, SpeedDial } from "@/model/records";
import { fold, spellingsOfName } from "./fold";
import type { Term } from "./query";

/** Positions in list order. */
export type Places = readonly number[];

const AFTER_PHONE = "\t";

/** The phone's digits, the phone, and then every other searched field, folded, a line each. */
export function textOf(entry: SpeedDial, notes: readonly Note[]): string {
  const phone = `${entry.phoneDigits}\n${entry.phone}${AFTER_PHONE}`;
  let rest = `${entry.jobTitle ?? ""}\n${entry.company ?? ""}`;
  for (const note of notes) rest += `\n${note.text}`;
  return [phone].concat(spellingsOfName(fold(entry.name)), fold(rest)).join("\n");
}

export function hasBesidePhone(text: string, words: string[]): boolean {
  const start = text.indexOf(AFTER_PHONE);
  return words.every((word) => text.includes(word, start));
}

/** The places whose text has the term as it was typed. */
export function keepHaving(texts: readonly string[], places: Places, term: Term): Places {
  const typed = term.words.join(" ");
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
  const pattern = term.kind === "word" && term.pattern;
  if (pattern) return places.filter((place) => pattern.test(texts[place] ?? ""));
  return places.filter((place) => texts[place]?.includes(typed));
}
