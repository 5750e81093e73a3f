import type { Note, SpeedDial } from "@/model/records";
import type { Span } from "@/ui/marked-text";
import { fold } from "@/search/fold";
import { locate } from "@/search/marks";
import type { Word } from "@/search/query";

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
