import { toLatinDigits } from "@/model/digits";
import { dropInvisible } from "@/model/text";

// Latin, Greek and Cyrillic accents, then Hebrew points, and Arabic vowel marks and stretching.
const MARKS =
  /[\u0300-\u036f]|[\u1ab0-\u1aff]|[\u1dc0-\u1dff]|[\ufe20-\ufe2f]|[\u0591-\u05bd]|\u05bf|[\u05c1-\u05c2]|\u05c7|[\u064b-\u065f]|\u0670|\u0640/g;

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

const SPELLINGS = new Map(
  Object.entries(SPELLED_AS).flatMap(([spelling, letters]) =>
    Array.from(letters, (letter): [string, string] => [letter, spelling]),
  ),
);
const RESPELLED = new RegExp(`[${[...SPELLINGS.keys()].join("")}]`, "g");

const KATAKANA = /[ァ-ヶ]/g;
const KANA_DISTANCE = "ア".charCodeAt(0) - "あ".charCodeAt(0);

export function toHiragana(text: string): string {
  return text.replace(KATAKANA, (kana) => String.fromCharCode(kana.charCodeAt(0) - KANA_DISTANCE));
}

/** Lower case, with accents apart from their letters. */
export function decompose(text: string): string {
  // ´ is typed for an apostrophe on Spanish and Portuguese keyboards. It would become a space.
  return text.replaceAll("´", "'").normalize("NFKD").toLowerCase();
}

/** Decomposed text without what a search ignores. Each character changes by itself. */
export function simplify(text: string): string {
  return toHiragana(toLatinDigits(dropInvisible(text)))
    .replace(MARKS, "")
    .replace(RESPELLED, (letter) => SPELLINGS.get(letter) ?? letter);
}
