import type { Note, SpeedDial } from "@/model/records";
import type { Span } from "@/ui/marked-text";
import { fold } from "./fold";
import { findWord, locateInName, locateInPhone } from "./marks";
import { parseQuery, type Term } from "./query";

interface Source {
  text: string;
  /** Null for the job title and the company. */
  note: Note | null;
  words: string[];
}

/** Why a search found an entry. */
interface Reasons {
  isCode: boolean;
  name: Span[];
  phone: Span[];
  /** A few other fields that between them hold the words which those three do not. */
  sources: Source[];
}

/** The first of the fields that holds the most words. */
function bestSource(entry: SpeedDial, notes: readonly Note[], words: string[]): Source | null {
  let best: Source | null = null;
  for (const field of [entry.jobTitle ?? "", entry.company ?? "", ...notes]) {
    const [text, note] = typeof field === "string" ? [field, null] : [field.text, field];
    const folded = fold(text);
    const held = words.filter((word) => findWord(folded, word));
    if (held.length > (best?.words.length ?? 0)) best = { text, note, words: held };
    if (held.length === words.length) break;
  }
  return best;
}

function sourcesOf(entry: SpeedDial, notes: readonly Note[], words: string[]): Source[] {
  const source = words.length > 0 ? bestSource(entry, notes, words) : null;
  if (!source) return [];
  const rest = words.filter((word) => !source.words.includes(word));
  const others = sourcesOf(entry, notes, rest);
  return [source, ...others].sort((a, b) => Number(a.note !== null) - Number(b.note !== null));
}

export function reasonsFor(entry: SpeedDial, notes: readonly Note[], terms: Term[]): Reasons {
  const phone: Span[] = [];
  const name: Span[] = [];
  const unexplained: string[] = [];
  for (const term of terms) {
    const inPhone = locateInPhone(entry, term);
    if (inPhone) phone.push(inPhone);
    for (const word of term.words) {
      const inName = locateInName(entry.name, word);
      if (inName) name.push(inName);
      else if (!inPhone && word !== entry.code) unexplained.push(word);
    }
  }
  const isCode = terms.some((term) => term.words.includes(entry.code));
  return { isCode, name, phone, sources: sourcesOf(entry, notes, unexplained) };
}

/** The notes that List quotes under an entry that this query found. */
export function notesHitBy(entry: SpeedDial, notes: readonly Note[], query: string): Note[] {
  return reasonsFor(entry, notes, parseQuery(query)).sources.flatMap(({ note }) => note ?? []);
}
