import type { Note, SpeedDial } from "@/model/records";
import type { Span } from "@/ui/marked-text";
import { fold } from "./fold";
import type { Word } from "./query";

interface Passage {
  text: string;
  marks: Span[];
}

export interface RowPassages {
  name: Passage;
  phone: Passage;
  /** The job title, company and notes that hold the words which name and phone do not. */
  others: Passage[];
}

const LEAD = 16;
const EXCERPT_LENGTH = 120;

/** Where `needle` first stands in `text` once folded, in the original's offsets. */
function locate(text: string, needle: string): Span | null {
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

function mark(text: string, words: Word[]): Passage {
  return { text, marks: words.flatMap((word) => locate(text, word.text) ?? []) };
}

function locateInPhone(phone: string, { text, digits }: Word): Span | null {
  const literal = locate(phone, text);
  if (literal || digits === null) return literal;
  const found = new RegExp([...digits].join("\\D*")).exec(phone);
  return found && { start: found.index, end: found.index + found[0].length };
}

/** One line that starts shortly before the first place of `word`. */
function excerpt(source: string, word: Word): string {
  const line = source.replace(/\s+/g, " ");
  const start = locate(line, word.text)?.start ?? 0;
  const before = Array.from(line.slice(0, start));
  const after = Array.from(line.slice(start));
  const lead =
    before.length > LEAD
      ? `…${before.slice(-LEAD).join("").replace(/^\S* /, "")}`
      : before.join("");
  const tail = after.length > EXCERPT_LENGTH ? "…" : "";
  return lead + after.slice(0, EXCERPT_LENGTH).join("") + tail;
}

/** What a found row shows, so that the user sees why it was found. */
export function passagesFor(entry: SpeedDial, notes: readonly Note[], words: Word[]): RowPassages {
  const others: Passage[] = [];
  const shown = [entry.name];
  for (const word of words) {
    function holdsWord(text: string | null): boolean {
      return text !== null && fold(text).includes(word.text);
    }
    if (shown.some(holdsWord) || locateInPhone(entry.phone, word)) continue;
    const source =
      [entry.jobTitle, entry.company].find(holdsWord) ??
      notes.find((note) => holdsWord(note.text))?.text;
    if (!source) continue;
    const text = excerpt(source, word);
    shown.push(text);
    others.push(mark(text, words));
  }
  const phoneMarks = words.flatMap((word) => locateInPhone(entry.phone, word) ?? []);
  return { name: mark(entry.name, words), phone: { text: entry.phone, marks: phoneMarks }, others };
}
