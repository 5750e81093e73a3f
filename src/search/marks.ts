import type { Span } from "@/ui/marked-text";
import { fold } from "./fold";
import { parseQuery } from "./query";

/** Where `needle` first stands in `text` once folded, in the original's offsets. */
export function locate(text: string, needle: string): Span | null {
  const from = fold(text).indexOf(needle);
  if (from < 0) return null;
  const span = { start: 0, end: 0 };
  let spelled = 0;
  for (const character of text) {
    const width = fold(character).length;
    // A loose accent has no width, and stays with the letter before it.
    if (spelled >= from + needle.length && width > 0) break;
    if (spelled <= from && width > 0) span.start = span.end;
    spelled += width;
    span.end += character.length;
  }
  return span;
}

/** Where the words of a query stand in a text. Empty when it holds none of them. */
export function marksIn(text: string, query: string): Span[] {
  return parseQuery(query).flatMap((word) => locate(text, word.text) ?? []);
}
