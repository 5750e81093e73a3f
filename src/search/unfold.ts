import { remembered } from "@/model/remembered";
import { bridgesWithout, currentAlphabet, skipping, type Alphabet, type Skip } from "./alphabet";
import { JOINERS } from "./fold";
import { choicesOf, syllablesWith, type Sources } from "./hangul";

export interface Unfolded {
  /** Matches wherever text folds to the word, and in a few other places. */
  pattern: RegExp;
  /** Skips the characters that the pattern allows for. */
  skipForeseen: Skip;
}

interface Inverse {
  /** Of letters and marks. Either leads in a folding when no letter comes before it. */
  sources: Map<string, Sources>;
  /** The characters whose folding ends in a mark. */
  marked: string;
  /** A pattern for what can stand between two letters. */
  gap: string;
}

// Decomposing can reorder marks, and a name is found without its joiners, so neither is a letter.
const NOT_LETTER = new RegExp(`[\\p{M} ${escaped(JOINERS)}]`, "gu");
const NOT_MARK = /\P{M}/gu;
// Each letter can double the ways in which "ssss" is tried against "ßßßß".
const MOST_LETTERS = 12;

/** For a pattern's character class. */
function escaped(characters: string): string {
  return characters.replace(/[\\\]^-]/g, "\\$&");
}

function lettersOf(folded: string): string {
  return folded.replace(NOT_LETTER, "");
}

/** The marks before each letter, and then those after the last. */
function marksAround(folded: string): string[] {
  return folded.replace(NOT_MARK, (other) => " ".repeat(lettersOf(other).length)).split(" ");
}

function noSources(): Sources {
  return { leading: "", inner: "" };
}

function invert({ foldings }: Alphabet): Inverse {
  const sources = new Map<string, Sources>();
  let marked = "";
  let skipped = "";
  for (const [character, folded] of foldings) {
    const member = escaped(character);
    const letters = lettersOf(folded);
    if (letters.length === 0 && character !== " ") skipped += member;
    const marks = marksAround(folded);
    if (marks[letters.length]) marked += member;
    for (const [at, before] of marks.entries()) {
      for (const part of before + (letters[at] ?? "")) {
        remembered(sources, part, noSources)[at === 0 ? "leading" : "inner"] += member;
      }
    }
  }
  return { sources, marked, gap: `[${skipped}]*` };
}

/** The characters whose folding has this unit, for a pattern's character class. */
function holdersOf(unit: string, { foldings }: Alphabet): string {
  let holders = unit;
  for (const [character, folded] of foldings) if (folded.includes(unit)) holders += character;
  return escaped(holders);
}

const inverses = new WeakMap<Alphabet, Inverse>();

/** The word cannot start in a `wild` character, which stands for all that is left of it. */
function patternOf(word: string, alphabet: Alphabet, wild: string): string {
  const { sources, marked, gap } = remembered(inverses, alphabet, invert);
  const letters = lettersOf(word);
  // The match is empty, since a part of a run of marks can fold to another order than the whole.
  if (letters === "") return `(?=[${holdersOf(word.charAt(0), alphabet)}])`;
  const marks = marksAround(word);

  function forLetter(choices: string[], at: number): string {
    const all = choices.flatMap(([letter = ""]) => [
      sources.get(letter) ?? noSources(),
      // The word's last letter may still become another, so it says nothing of its neighbours.
      syllablesWith(letters.slice(0, at), letter, letters.slice(at + 1, -1)),
    ]);
    const leading = choices.map(escaped).join("") + all.map((each) => each.leading).join("");
    const inner = all.map((each) => each.inner).join("");
    if (at === 0) return `[${leading}${inner}]`;
    const next = `${gap}[${leading}${wild}]${marks[at] ? "" : `(?<![${marked}].)`}`;
    const within = at > 1 ? inner + wild : inner;
    return within === "" ? next : `(?:${next}|(?<=[${within}]))`;
  }

  /** Takes nothing up, so that a letter's marks can be written in any order. */
  function forMark(mark: string): string {
    const { leading, inner } = sources.get(mark) ?? noSources();
    return `(?=${gap}[${leading}${wild}]|(?<=[${inner}${wild}]))`;
  }

  const parts = choicesOf(letters)
    .slice(0, MOST_LETTERS)
    .map(
      (choices, at) => forLetter(choices, at) + Array.from(marks[at + 1] ?? "", forMark).join(""),
    );
  // The match takes in every mark after it, and any unknown character may be one.
  return `${parts.join("")}${gap}(?:[^${alphabet.known}][\\udc00-\\udfff]?${gap})*`;
}

/** How a folded word can be written, as far as the current alphabet tells. */
export function unfold(word: string): Unfolded {
  const alphabet = currentAlphabet();
  const bridges = bridgesWithout((lettersOf(word) || word).charAt(0));
  return {
    pattern: new RegExp(patternOf(word, alphabet, bridges), "g"),
    skipForeseen: skipping(alphabet.known + bridges),
  };
}
