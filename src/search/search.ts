import { inListOrder } from "@/model/code-index";
import { abridgedFor, textOf } from "./entry-text";
import { merge, type Places } from "./places";
import { narrows, type Term } from "./query";
import { reachOf, type Reach } from "./reach";
import { createReader, type Searched } from "./reader";
import { createSieve } from "./sieve";

export interface Found {
  places: Places;
  /** False while there are entries that the search has not looked at. */
  isComplete: boolean;
}

export interface Hunt {
  /** Looks at one more piece of a long list. False when none is left. */
  lookFurther(): boolean;
  found(): Found;
}

export interface Search {
  /** Does one short piece of the work that makes searches faster. False when none is left. */
  prepareMore(): boolean;
  start(terms: Term[]): Hunt;
}

/**
 * Folds the list into an index a piece at a time. A search does not wait for that: it skims the
 * entries that the index still lacks.
 */
export function createSearch(directory: Searched): Search {
  const everyPlace = inListOrder(directory.index).map((_, place) => place);
  const index = createReader(directory, everyPlace, textOf);
  const sieve = createSieve(index.texts);
  let lastSkim: { terms: Term[]; notRuledOut(): Places } | undefined;

  function prepareMore(): boolean {
    if (index.isDone()) return sieve.prepareStart();
    sieve.add(index.readPiece());
    return true;
  }

  function isIndexed(place: number): boolean {
    return place < index.texts.length;
  }

  function placesToSkim(terms: Term[], reach: Reach): Places {
    if (!lastSkim || !narrows(terms, lastSkim.terms)) return index.unread();
    return merge(lastSkim.notRuledOut(), reach.places).filter((place) => !isIndexed(place));
  }

  function skim(terms: Term[], reach: Reach, fromIndex: Places): Hunt {
    const reader = createReader(directory, placesToSkim(terms, reach), abridgedFor(terms));
    const hits = [...fromIndex];
    let places = fromIndex;
    function found(): Found {
      if (places.length < hits.length) places = [...hits];
      return { places, isComplete: reader.isDone() };
    }
    function lookFurther(): boolean {
      for (const place of reach.keepFound(reader.texts, reader.readPiece())) hits.push(place);
      return !reader.isDone();
    }
    lastSkim = { terms, notRuledOut: () => hits.concat(reader.unread()) };
    lookFurther();
    return { lookFurther, found };
  }

  function start(terms: Term[]): Hunt {
    if (index.texts.length === 0) sieve.add(index.readPiece());
    const reach = reachOf(directory, terms);
    const reached = reach.keepFound(index.texts, reach.places.filter(isIndexed));
    const places = merge(sieve.having(terms), reached);
    if (!index.isDone()) return skim(terms, reach, places);
    return { lookFurther: () => false, found: () => ({ places, isComplete: true }) };
  }

  return { prepareMore, start };
}
