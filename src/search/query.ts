import { digitsOf } from "@/model/digits";
import { fold } from "./fold";
import { hangulTestFor, type TextTest } from "./hangul";

export const QUERY_LIMIT = 500;

interface WordTerm {
  kind: "word";
  words: [string];
  typed: string;
  /** Set for a Hangul word, which may have other spellings than its own. */
  isIn: TextTest | null;
}

/** Neighbouring words of digits and phone punctuation. */
export interface NumberTerm {
  kind: "number";
  words: string[];
  /** The words, a space apart. */
  typed: string;
  digits: string;
}

export type Term = WordTerm | NumberTerm;

const NUMBER_OR_WORD = /((?:[\d+()./-]+(?:\s+|$))+)|\S+/g;

function wordTerm(word: string): WordTerm {
  return { kind: "word", words: [word], typed: word, isIn: hangulTestFor(word) };
}

export function parseQuery(query: string): Term[] {
  const terms: Term[] = [];
  for (const [text, number] of fold(query.slice(0, QUERY_LIMIT)).matchAll(NUMBER_OR_WORD)) {
    const words = text.trim().split(/\s+/);
    const digits = digitsOf(number ?? "");
    if (digits === "") terms.push(...words.map(wordTerm));
    else terms.push({ kind: "number", words, typed: words.join(" "), digits });
  }
  return terms;
}

/** Whether every text that has `term` also has `other`. "(2" does not imply "(". */
function implies(term: Term, other: Term): boolean {
  if (term.kind === "number" && !(other.kind === "number" && term.digits.includes(other.digits))) {
    return false;
  }
  return other.words.every((part) => term.words.some((word) => word.includes(part)));
}

export function covers(terms: Term[], other: Term): boolean {
  return terms.some((term) => implies(term, other));
}

/** Whether every text that has `terms` as they were typed also has `earlier`. */
export function narrows(terms: Term[], earlier: Term[]): boolean {
  return earlier.every((term) => covers(terms, term));
}
