import { toLatinDigits } from "@/model/digits";
import { remembered } from "@/model/remembered";
import { dropInvisible } from "@/model/text";

// All but the letters that need no more work once decomposed: ASCII, Greek, Cyrillic, Hebrew,
// Arabic, Hangul, kana and Han. Few ranges, because Hermes tries them in turn.
const UNSETTLED =
  /[^\n-_a-~\u03b1-\u03c1\u03c3-\u0482\u05d0-\u05ea\u0621-\u063a\u0641-\u0648\u064a\u1100-\u11ff\u3001-\u9fff]/g;
// Latin, Greek and Cyrillic accents, then Hebrew points, and Arabic vowel marks and stretching.
const MARKS =
  /[\u0300-\u036f]|[\u1ab0-\u1aff]|[\u1dc0-\u1dff]|[\ufe20-\ufe2f]|[\u0591-\u05bd]|\u05bf|[\u05c1-\u05c2]|\u05c7|[\u064b-\u065f]|\u0670|\u0640/;

// Letters that decomposition leaves whole, and those that differ from one keyboard to the next.
const SPELLED_AS = {
  l: "ł",
  o: "ø",
  d: "đð",
  h: "ħ",
  th: "þ",
  ss: "ß",
  ae: "æ",
  oe: "œ",
  i: "ı",
  e: "əǝ",
  σ: "ς",
  ك: "ک",
  ي: "یى",
  ه: "ەہ",
  "'": "`‘’‚‛′ʹʻʼʽʾʿ՚׳ꞌ",
  '"': "“”„״",
  "-": "\u058a\u05be\u2010\u2012\u2013\u2014\u2015\u2212\u30a0",
};

const JOINERS = ["'", "-", " ", "・"];

const settled = new Map(
  Object.entries(SPELLED_AS).flatMap(([spelling, letters]) =>
    Array.from(letters, (letter): [string, string] => [letter, spelling]),
  ),
);

function strip(character: string): string {
  return toLatinDigits(dropInvisible(character)).replace(MARKS, "");
}

function settle(character: string): string {
  return remembered(settled, character, strip);
}

/**
 * Lower case without accents. Each step takes the whole text, since a loop over characters is
 * Hermes's slow path. The parts of a text fold to the same lengths apart as together.
 */
export function fold(text: string): string {
  return text
    // Typed for an apostrophe on Spanish and Portuguese keyboards. It would decompose to a space.
    .replaceAll("´", "'")
    .normalize("NFKD")
    .toLowerCase()
    // Every Greek word has this accent, which is too many to settle one by one.
    .replaceAll("\u0301", "")
    .replace(UNSETTLED, settle);
}

/** A folded name as it stands, then without each mix of its apostrophes, hyphens and spaces. */
export function spellingsOfName(name: string): string[] {
  let spellings = [name];
  for (const joiner of JOINERS) {
    if (!name.includes(joiner)) continue;
    spellings = spellings.concat(spellings.map((spelling) => spelling.replaceAll(joiner, "")));
  }
  return spellings;
}

export function foldTogether(name: string): string {
  return spellingsOfName(fold(name)).pop() ?? "";
}
