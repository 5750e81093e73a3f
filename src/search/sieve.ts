import { keepHaving } from "./entry-text";
import type { Places } from "./places";
import { covers, narrows, parseQuery, type Term } from "./query";

interface Step {
  terms: Term[];
  hits: Places;
  /** A whole word that every hit has, so that typing the rest of it needs no look at them. */
  shared?: string;
}

export interface Sieve {
  /** Takes in places whose texts have been read. */
  add(places: Places): void;
  /** Answers one more single letter ahead of time, once every text is in. False when none is left. */
  prepareLetter(): boolean;
  having(terms: Term[]): Places;
}

// The list's alphabet is taken from the ends of its first texts, where the notes are.
const SAMPLE = { texts: 20, characters: 100, letters: 64 };

function alphabetOf(texts: readonly string[]): string[] {
  const sample = texts.slice(0, SAMPLE.texts).map((text) => text.slice(-SAMPLE.characters));
  return [...new Set(sample.join("").replace(/\s/g, ""))].slice(0, SAMPLE.letters);
}

/**
 * Finds the texts that have every term. It remembers the queries that led to the last one, so a
 * new letter looks only at the previous hits, and a backspace or a prepared first letter at none.
 */
export function createSieve(texts: readonly string[]): Sieve {
  const everything: Step = { terms: [], hits: [] };
  const byLetter = new Map<string, Step>();
  let unprepared: string[] | undefined;
  let trail = [everything];

  function sift(places: Places, terms: Term[]): Places {
    return terms.reduce((kept, term) => keepHaving(texts, kept, term), places);
  }

  function add(places: Places): void {
    let passed = places;
    for (const step of trail) {
      passed = sift(passed, step.terms);
      step.hits = step.hits.concat(passed);
    }
  }

  function prepareLetter(): boolean {
    unprepared ??= alphabetOf(texts);
    const letter = unprepared.pop();
    if (letter === undefined) return false;
    const terms = parseQuery(letter);
    byLetter.set(letter, { terms, hits: sift(everything.hits, terms) });
    return true;
  }

  function sharedWord({ hits, shared }: Step, start: string): string | undefined {
    if (shared?.includes(start)) return shared;
    const first = texts[hits[0] ?? 0] ?? "";
    const [word = ""] = first.slice(first.indexOf(start)).split(/\s/, 1);
    const isShared = word.startsWith(start) && hits.every((place) => texts[place]?.includes(word));
    return isShared ? word : undefined;
  }

  function having(terms: Term[]): Places {
    trail = trail.filter((step) => narrows(terms, step.terms));
    let from = trail[trail.length - 1] ?? everything;
    for (const letter of terms[0]?.words[0] ?? "") {
      const step = byLetter.get(letter);
      if (step && step.hits.length <= from.hits.length && narrows(terms, step.terms)) from = step;
    }
    const untested = terms.filter((term) => !covers(from.terms, term));
    const [next, ...others] = untested;
    if (!next) return from.hits;
    const isOneWord = next.kind === "word" && others.length === 0;
    const shared = isOneWord ? sharedWord(from, next.words[0]) : undefined;
    const hits = shared ? from.hits : sift(from.hits, untested);
    trail.push({ terms, hits, shared });
    return hits;
  }

  return { add, prepareLetter, having };
}
