import { findByCode, inListOrder } from "@/model/code-index";
import { notesOf } from "@/store/directory";
import { hasBesidePhone, keepHaving, textOf } from "./entry-text";
import { findOtherForms } from "./phone-index";
import { merge, type Places } from "./places";
import type { NumberTerm, Term } from "./query";
import type { Searched } from "./reader";

/** What a query's numbers find as codes and in other forms. A longer number can find more of these. */
export interface Reach {
  places: Places;
  /** The places that have every term, as it was typed or by its reach. */
  keepFound(texts: readonly string[], places: Places): Places;
}

function findCodes(directory: Searched, { words }: NumberTerm): Places {
  return words.flatMap((code) => {
    const holder = findByCode(directory.index, code);
    const rest = words.filter((word) => word !== code);
    const isFound = holder && hasBesidePhone(textOf(holder, notesOf(directory, holder.id)), rest);
    return isFound ? inListOrder(directory.index).indexOf(holder) : [];
  });
}

export function reachOf(directory: Searched, terms: Term[]): Reach {
  const reaches = terms.map((term) => {
    const places =
      term.kind === "number"
        ? findOtherForms(inListOrder(directory.index), term).concat(findCodes(directory, term))
        : [];
    return { term, reached: new Set(places) };
  });
  function keepFound(texts: readonly string[], places: Places): Places {
    return reaches.reduce((kept, { term, reached }) => {
      const asTyped = keepHaving(texts, kept, term);
      return reached.size === 0
        ? asTyped
        : merge(
            asTyped,
            kept.filter((place) => reached.has(place)),
          );
    }, places);
  }
  return { places: reaches.flatMap(({ reached }) => [...reached]), keepFound };
}
