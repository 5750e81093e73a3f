import { commonStarts, startsOf } from "./common-starts";
import { keepHaving } from "./entry-text";
import type { Places } from "./places";
import { covers, narrows, parseQuery, type Term } from "./query";

interface Step {
  terms: Term[];
  hits: Places;
  /** A whole word that every hit has, so that typing the rest of it needs no look at them. */
  shared?: string;
}

interface PreparedStep extends Step {
  /** By place, 1 for a hit. A query's later word is looked up here. */
  isHit: Uint8Array;
}

export interface Sieve {
  /** Takes in places whose texts have been read. */
  add(places: Places): void;
  /** Answers one more common start ahead of time, once every text is in. False when none is left. */
  prepareStart(): boolean;
  having(terms: Term[]): Places;
}

function isAhead(step: Step, other: Step): boolean {
  const fewer = other.hits.length - step.hits.length;
  return fewer > 0 || (fewer === 0 && narrows(step.terms, other.terms));
}

/**
 * Finds the texts that have every term. It remembers the queries that led to the last one, so a
 * new letter looks only at the previous hits, and a backspace or a prepared start at none.
 */
export function createSieve(texts: readonly string[]): Sieve {
  const everything: Step = { terms: [], hits: [] };
  const prepared = new Map<string, PreparedStep>();
  let unprepared: string[] | undefined;
  let trail = [everything];

  function sift(places: Places, terms: Term[]): Places {
    return terms.reduce((kept, term) => {
      const isHit = prepared.get(term.typed)?.isHit;
      return isHit ? kept.filter((place) => isHit[place]) : keepHaving(texts, kept, term);
    }, places);
  }

  function add(places: Places): void {
    let passed = places;
    for (const step of trail) {
      passed = sift(passed, step.terms);
      step.hits = step.hits.concat(passed);
    }
  }

  /** The step with the fewest hits that these terms narrow. */
  function closest(terms: Term[], last: Step): Step {
    const word = terms[0]?.words[0] ?? "";
    let from = last;
    for (let at = 0; at < word.length; at++) {
      for (const start of startsOf(word.slice(at))) {
        const step = prepared.get(start);
        if (step && isAhead(step, from) && narrows(terms, step.terms)) from = step;
      }
    }
    return from;
  }

  function prepareStart(): boolean {
    unprepared ??= commonStarts(texts);
    const start = unprepared.shift();
    if (start === undefined) return false;
    const terms = parseQuery(start);
    const hits = sift(closest(terms, everything).hits, terms);
    const isHit = new Uint8Array(texts.length);
    for (const place of hits) isHit[place] = 1;
    prepared.set(terms.map(({ typed }) => typed).join(" "), { terms, hits, isHit });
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
    const from = closest(terms, trail[trail.length - 1] ?? everything);
    const untested = terms.filter((term) => !covers(from.terms, term));
    const [next, ...others] = untested;
    if (!next) return from.hits;
    const isOneWord = next.kind === "word" && others.length === 0;
    const shared = isOneWord ? sharedWord(from, next.words[0]) : undefined;
    const hits = shared ? from.hits : sift(from.hits, untested);
    trail.push({ terms, hits, shared });
    return hits;
  }

  return { add, prepareStart, having };
}
