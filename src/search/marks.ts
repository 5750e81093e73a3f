import type { SpeedDial } from "@/model/records";
import type { Span } from "@/ui/marked-text";
import { fold, foldTogether, spellingsOfName } from "./fold";
import { spellingsOf } from "./hangul";
import { otherFormIn } from "./number-forms";
import { parseQuery, type Term } from "./query";

/** Where a folded word first stands in a folded text: as it was typed, or else as it may go on. */
export function findWord(folded: string, word: string): Span | null {
  for (const spelling of spellingsOf(word)) {
    const start = folded.indexOf(spelling);
    if (start >= 0) return { start, end: start + spelling.length };
  }
  return null;
}

function endOfCharacter(text: string, start: number): number {
  return start + ((text.codePointAt(start) ?? 0) > 0xffff ? 2 : 1);
}

/** The end of the longest start of `text` that folds to at most `length`, found by halving. */
function unfoldPlace(text: string, length: number, folding: typeof fold): number {
  let low = 0;
  let left = length;
  for (let stride = text.length; stride > 0 && low < text.length;) {
    const next = endOfCharacter(text, Math.min(low + stride, text.length) - 1);
    const width = folding(text.slice(low, next)).length;
    if (width > left) stride >>= 1;
    else [low, left] = [next, left - width];
  }
  return low;
}

/** Where a folded word first stands in a text, in whole characters with their accents. */
export function locate(text: string, word: string, folding = fold): Span | null {
  const folded = folding(text);
  const found = findWord(folded, word);
  if (!found || folded === text.toLowerCase()) return found;
  const lastLetter = unfoldPlace(text, found.end - 1, folding);
  const end = endOfCharacter(text, lastLetter);
  return {
    start: unfoldPlace(text, found.start, folding),
    end: end + unfoldPlace(text.slice(end), 0, fold),
  };
}

export function locateInName(name: string, word: string): Span | null {
  if (!findWord(spellingsOfName(fold(name)).join("\n"), word)) return null;
  return locate(name, word) ?? locate(name, foldTogether(word), foldTogether);
}

export function locateInPhone(entry: SpeedDial, term: Term): Span | null {
  const literal = findWord(entry.phone, term.typed);
  if (literal || term.kind === "word") return literal;
  const digits = entry.phoneDigits.includes(term.digits) ? term.digits : otherFormIn(entry, term);
  const found =
    digits === null ? null : new RegExp(digits.split("").join("\\D*")).exec(entry.phone);
  return found && { start: found.index, end: found.index + found[0].length };
}

export function locateAll(text: string, words: string[]): Span[] {
  return words.flatMap((word) => locate(text, word) ?? []);
}

/** Where the words of a query stand in a text. Empty when it holds none of them. */
export function marksIn(text: string, query: string): Span[] {
  return parseQuery(query).flatMap((term) => locateAll(text, term.words));
}
