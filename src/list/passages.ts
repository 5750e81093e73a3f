import type { Note, SpeedDial } from "@/model/records";
import { keepDigitOrder } from "@/notes/digit-order";
import { locateAll } from "@/search/marks";
import type { Term } from "@/search/query";
import { reasonsFor } from "@/search/reasons";
import type { Span } from "@/ui/marked-text";

interface Passage {
  text: string;
  marks: Span[];
}

interface RowPassages {
  code: Passage;
  name: Passage;
  phone: Passage;
  /** From the job title, company and notes that hold the words which the rest do not. */
  others: Passage[];
}

const LEAD = 16;
const EXCERPT_LENGTH = 120;
// Words further apart than this may not share a row's two lines, so each gets its own excerpt.
const NEAR = 30;

/** Starts shortly before `start`. */
function excerpt(line: string, start: number): string {
  const before = Array.from(line.slice(Math.max(0, start - LEAD * 3), start));
  const after = Array.from(line.slice(start, start + EXCERPT_LENGTH * 3));
  const lead =
    before.length > LEAD
      ? `…${before.slice(-LEAD).join("").replace(/^\S* /, "")}`
      : before.join("");
  const tail = after.length > EXCERPT_LENGTH ? "…" : "";
  return keepDigitOrder(lead + after.slice(0, EXCERPT_LENGTH).join("") + tail);
}

function excerptsOf(source: string, words: string[]): string[] {
  const line = source.replace(/\s+/g, " ");
  const starts: number[] = [];
  for (const { start } of locateAll(line, words).sort((a, b) => a.start - b.start)) {
    if (starts.every((earlier) => start > earlier + NEAR)) starts.push(start);
  }
  return starts.map((start) => excerpt(line, start));
}

/** What a found row shows, so that the user sees why it was found. */
export function passagesFor(entry: SpeedDial, notes: readonly Note[], terms: Term[]): RowPassages {
  const { isCode, name, phone, sources } = reasonsFor(entry, notes, terms);
  const everyWord = terms.flatMap((term) => term.words);
  return {
    code: { text: entry.code, marks: isCode ? [{ start: 0, end: entry.code.length }] : [] },
    name: { text: entry.name, marks: name },
    phone: { text: entry.phone, marks: phone },
    others: sources
      .flatMap(({ text, words }) => excerptsOf(text, words))
      .map((text) => ({ text, marks: locateAll(text, everyWord) })),
  };
}
