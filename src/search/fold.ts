import { toLatinDigits } from "@/model/digits";
import { dropInvisible } from "@/model/text";

const NOT_PLAIN = /[^ -~\n]+/g;
// Latin, Greek and Cyrillic accents, then Hebrew points and Arabic vowel marks.
const MARKS =
  /[\u0300-\u036f]|[\u1ab0-\u1aff]|[\u1dc0-\u1dff]|[\ufe20-\ufe2f]|[\u0591-\u05bd]|[\u05c1-\u05c2]|[\u064b-\u065f]|\u0670/g;

// Letters that decomposition leaves whole, and the quotes that phone keyboards substitute.
const SPELLINGS: Record<string, string> = {
  ł: "l",
  ø: "o",
  đ: "d",
  ð: "d",
  ħ: "h",
  þ: "th",
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ı: "i",
  ς: "σ",
  "‘": "'",
  "’": "'",
  "“": '"',
  "”": '"',
};
const RESPELLED = new RegExp(`[${Object.keys(SPELLINGS).join("")}]`, "g");

const foldedCharacters = new Map<string, string>();

function foldCharacter(character: string): string {
  let folded = foldedCharacters.get(character);
  if (folded === undefined) {
    folded = toLatinDigits(dropInvisible(character).normalize("NFKD").toLowerCase())
      .replace(MARKS, "")
      .replace(RESPELLED, (letter) => SPELLINGS[letter] ?? letter);
    foldedCharacters.set(character, folded);
  }
  return folded;
}

function foldRun(run: string): string {
  let folded = "";
  for (const character of run) folded += foldCharacter(character);
  return folded;
}

/**
 * Lower case without accents. Each character folds by itself, so a place in the folded text can
 * be traced back to the original.
 */
export function fold(text: string): string {
  return text.replace(NOT_PLAIN, foldRun).toLowerCase();
}
