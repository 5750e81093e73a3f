import { remembered } from "@/model/remembered";
import { currentAlphabet, learnBlockOf } from "./alphabet";
import { fold } from "./fold";
import { findWord } from "./marks";
import { unfold } from "./unfold";

/** Whether a text would hold the word once folded. Null when only folding it can tell. */
type Glance = (text: string) => boolean | null;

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
