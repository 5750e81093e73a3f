import { remembered } from "@/model/remembered";
import { decompose, simplify } from "./plain-letters";

/** Gives the place of the next other character, or the text's length. */
export type Skip = (text: string, from: number) => number;

export interface Alphabet {
  /** Each character of the learned blocks, and what it folds to. */
  foldings: ReadonlyMap<string, string>;
  /** Skips the characters that folding is known to leave alone. */
  skipUnchanged: Skip;
  /** Those blocks, Han, Hangul's syllables and the commonest emoji, for a character class. */
  known: string;
}

const BLOCK = 128;
const END_OF_ALPHABETS = 0x1100;
// Nothing folds to this, so a block folds in one call.
const SEPARATOR = "<>";
const HAN = rangeOf(0x3400, 0x9fff);
const HANGUL = rangeOf(0xac00, 0xd7a3);
const EMOJI = rangeOf(0xd83d, 0xd83d) + rangeOf(0xdc00, 0xdfff);
const SURROGATES = rangeOf(0xd800, 0xdfff);

const foldings = new Map<string, string>();
const foldedBlocks = new Map<number, string>();
let known = HAN + HANGUL + EMOJI;
let unchanged = HAN + SURROGATES;
let alphabet = compile();

/** For a pattern's character class. */
function rangeOf(first: number, last: number): string {
  return [first, last].map((unit) => `\\u${unit.toString(16).padStart(4, "0")}`).join("-");
}

// Hermes matches a run twice as fast as it searches for what ends the run.
export function skipping(ranges: string): Skip {
  const run = new RegExp(`[${ranges}]*`, "y");
  return (text, from) => {
    run.lastIndex = from;
    run.test(text);
    return run.lastIndex;
  };
}

function compile(): Alphabet {
  return { foldings, skipUnchanged: skipping(unchanged), known };
}

function blockFrom(first: number): string[] {
  return Array.from({ length: BLOCK }, (_, at) => String.fromCharCode(first + at));
}

function foldBlock(first: number): string {
  return remembered(foldedBlocks, first, () =>
    simplify(decompose(blockFrom(first).join(SEPARATOR))),
  );
}

/**
 * What folding does to the characters in use. Hermes tries a pattern's ranges one by one, so
 * patterns name only the blocks of Unicode that some text has brought up.
 */
export function currentAlphabet(): Alphabet {
  return alphabet;
}

export function learnBlockOf(character: string): void {
  if (foldings.has(character)) return;
  const first = character.charCodeAt(0) & -BLOCK;
  const block = blockFrom(first);
  const folded = foldBlock(first).split(SEPARATOR);
  let runStart = first;
  for (const [at, member] of block.entries()) {
    foldings.set(member, folded[at] ?? member);
    if (folded[at] !== member) runStart = first + at + 1;
    else if (at === BLOCK - 1 || folded[at + 1] !== block[at + 1]) {
      unchanged += rangeOf(runStart, first + at);
    }
  }
  known += rangeOf(first, first + BLOCK - 1);
  alphabet = compile();
}

/**
 * The blocks between learned alphabets whose folding lacks this unit, for a character class. They
 * join a text's letters and its spaces into one range, which is scanned faster than two.
 */
export function bridgesWithout(unit: string): string {
  let bridges = "";
  let isBetween = false;
  for (let first = END_OF_ALPHABETS - BLOCK; first >= 0; first -= BLOCK) {
    const isLearned = foldings.has(String.fromCharCode(first));
    isBetween ||= isLearned;
    if (isLearned || !isBetween) continue;
    if (!foldBlock(first).includes(unit)) bridges += rangeOf(first, first + BLOCK - 1);
  }
  return bridges;
}
