import { decompose, simplify } from "./plain-letters";

/** Gives the place of the next other character, or the text's length. */
type Skip = (text: string, from: number) => number;

export interface Alphabet {
  /** Each character of the learned blocks, and what it folds to. */
  foldings: ReadonlyMap<string, string>;
  /** Skips the characters that folding is known to leave alone. */
  skipUnchanged: Skip;
  /** Skips those blocks, Han, Hangul's syllables and the commonest emoji. */
  skipKnown: Skip;
}

const BLOCK = 128;
// Nothing folds to this, so a block folds in one call.
const SEPARATOR = "<>";
const HAN = rangeOf(0x3400, 0x9fff);
const HANGUL = rangeOf(0xac00, 0xd7a3);
const EMOJI = rangeOf(0xd83d, 0xd83d) + rangeOf(0xdc00, 0xdfff);
const SURROGATES = rangeOf(0xd800, 0xdfff);

const foldings = new Map<string, string>();
let known = HAN + HANGUL + EMOJI;
let unchanged = HAN + SURROGATES;
let alphabet = compile();

/** For a pattern's character class. */
function rangeOf(first: number, last: number): string {
  return [first, last].map((unit) => `\\u${unit.toString(16).padStart(4, "0")}`).join("-");
}

// Hermes matches a run twice as fast as it searches for what ends the run.
function skipping(ranges: string): Skip {
  const run = new RegExp(`[${ranges}]*`, "y");
  return (text, from) => {
    run.lastIndex = from;
    run.test(text);
    return run.lastIndex;
  };
}

function compile(): Alphabet {
  return { foldings, skipUnchanged: skipping(unchanged), skipKnown: skipping(known) };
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
  const block = Array.from({ length: BLOCK }, (_, at) => String.fromCharCode(first + at));
  const folded = simplify(decompose(block.join(SEPARATOR))).split(SEPARATOR);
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
