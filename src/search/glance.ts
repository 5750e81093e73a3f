import { remembered } from "@/model/remembered";
import { currentAlphabet, learnBlockOf, type Alphabet } from "./alphabet";
import { fold } from "./fold";
import { findWord } from "./marks";
import { unfold } from "./unfold";

/** Whether a text would hold the word once folded. Null when only folding it can tell. */
type Glance = (text: string) => boolean | null;

const inertPairs = new Map<string, boolean>();

/** Whether two units are one character that a pattern needs to know nothing about, as most emoji are. */
function isInert(pair: string): boolean {
  return /^[^\p{M}\0-\uffff]$/u.test(pair) && fold(pair) === pair;
}

function findUnknown(text: string, { skipKnown }: Alphabet): string | undefined {
  let at = skipKnown(text, 0);
  while (at < text.length && remembered(inertPairs, text.slice(at, at + 2), isInert)) {
    at = skipKnown(text, at + 2);
  }
  return text[at];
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
    const unknown = findUnknown(text, alphabet);
    if (unknown === undefined) return false;
    // Half of a pair of surrogates has no folding of its own.
    if (!unknown.isWellFormed()) return null;
    learnBlockOf(unknown);
    alphabet = currentAlphabet();
    pattern = unfold(word, alphabet);
    return null;
  };
}
