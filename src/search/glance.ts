import { remembered } from "@/model/remembered";
import { currentAlphabet, learnBlockOf, type Alphabet } from "./alphabet";
import { fold, JOINERS } from "./fold";
import { choicesOf, syllablesWith, type Sources } from "./kana-and-hangul";
import { findWord } from "./marks";

/** Whether a text would hold the word once folded. Null when only folding it can tell. */
type Glance = (text: string) => boolean | null;

// Decomposing can reorder marks, and a name is found without its joiners, so patterns skip both.
const SKIPPED = new RegExp(`[\\p{M} ${escaped(JOINERS)}]`, "gu");
// Each letter can double the ways in which "ssss" is tried against "ßßßß".
const MOST_LETTERS = 12;

/** For a pattern's character class. */
function escaped(characters: string): string {
  return characters.replace(/[\\\]^-]/g, "\\$&");
}

function noSources(): Sources {
  return { leading: "", inner: "" };
}

function invert({ foldings }: Alphabet): { sources: Map<string, Sources>; gap: string } {
  const sources = new Map<string, Sources>();
  let skipped = "";
  for (const [character, folded] of foldings) {
    const letters = folded.replace(SKIPPED, "").split("");
    if (letters.length === 0 && character !== " ") skipped += escaped(character);
    for (const [at, letter] of letters.entries()) {
      remembered(sources, letter, noSources)[at === 0 ? "leading" : "inner"] += escaped(character);
    }
  }
  return { sources, gap: `[${skipped}]*` };
}

const inverses = new WeakMap<Alphabet, ReturnType<typeof invert>>();

/** Matches wherever text in this alphabet folds to the word, and in a few other places. */
function unfold(word: string, alphabet: Alphabet): RegExp {
  const { sources, gap } = remembered(inverses, alphabet, invert);
  const letters = word.replace(SKIPPED, "");
  const parts = choicesOf(letters)
    .slice(0, MOST_LETTERS)
    .map((choices, at) => {
      const all = choices.flatMap(([letter = ""]) => [
        sources.get(letter) ?? noSources(),
        // The word's last letter may still become another, so it says nothing of its neighbours.
        syllablesWith(letters.slice(0, at), letter, letters.slice(at + 1, -1)),
      ]);
      const leading = choices.map(escaped).join("") + all.map((each) => each.leading).join("");
      const inner = all.map((each) => each.inner).join("");
      if (at === 0) return `[${leading}${inner}]`;
      return inner === "" ? `${gap}[${leading}]` : `(?:${gap}[${leading}]|(?<=[${inner}]))`;
    });
  return new RegExp(parts.join("") + gap);
}

/** Looks for a folded word in texts as they were written. Unlike folding, it costs alike in all scripts. */
export function glanceFor(word: string): Glance {
  let alphabet = currentAlphabet();
  let pattern = unfold(word, alphabet);
  const verdicts = new Map<string, true | null>();
  function confirm(match: string): true | null {
    return findWord(fold(match), word) && true;
  }
  return (text) => {
    const match = pattern.exec(text);
    if (match) return remembered(verdicts, match[0], confirm);
    const unknown = text[alphabet.skipKnown(text, 0)];
    if (unknown === undefined) return false;
    // Half of a pair of surrogates has no folding of its own.
    if (!unknown.isWellFormed()) return null;
    learnBlockOf(unknown);
    alphabet = currentAlphabet();
    pattern = unfold(word, alphabet);
    return null;
  };
}
