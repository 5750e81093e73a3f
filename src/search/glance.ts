import { remembered } from "@/model/remembered";
import { learnBlockOf } from "./alphabet";
import { fold, spellingsOfName } from "./fold";
import { findWord } from "./marks";
import { unfold, type Unfolded } from "./unfold";

/** Whether a text would hold the word once folded. Null when only folding it can tell. */
type Glance = (text: string) => boolean | null;

const inertPairs = new Map<string, boolean>();

/** Whether two units are one character that a pattern needs to know nothing about, as most emoji are. */
function isInert(pair: string): boolean {
  return /^[^\p{M}\0-\uffff]$/u.test(pair) && fold(pair) === pair;
}

function findUnknown(text: string, { skipForeseen }: Unfolded): string | undefined {
  let at = skipForeseen(text, 0);
  while (at < text.length && remembered(inertPairs, text.slice(at, at + 2), isInert)) {
    at = skipForeseen(text, at + 2);
  }
  return text[at];
}

/** Looks for a folded word in texts as they were written. Unlike folding, it costs alike in all scripts. */
export function glanceFor(word: string): Glance {
  let unfolded = unfold(word);
  const verdicts = new Map<string, boolean | null>();

  function confirm(part: string): boolean | null {
    const folded = fold(part);
    if (findWord(folded, word)) return true;
    return spellingsOfName(folded).some((spelling) => findWord(spelling, word)) ? null : false;
  }

  /** No word has a space, so a doubtful match is settled by what stands between the spaces around it. */
  function lookIn(text: string, { pattern }: Unfolded): boolean | null {
    pattern.lastIndex = 0;
    for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
      if (remembered(verdicts, match[0], confirm)) return true;
      const space = text.indexOf(" ", match.index);
      const end = space < 0 ? text.length : space;
      const around = text.slice(text.lastIndexOf(" ", match.index) + 1, end);
      const verdict = remembered(verdicts, around, confirm);
      if (verdict !== false) return verdict;
      pattern.lastIndex = end + 1;
    }
    return false;
  }

  return (text) => {
    const verdict = lookIn(text, unfolded);
    if (verdict !== false) return verdict;
    const unknown = findUnknown(text, unfolded);
    if (unknown === undefined) return false;
    // Half of a pair of surrogates has no folding of its own.
    if (!unknown.isWellFormed()) return null;
    learnBlockOf(unknown);
    unfolded = unfold(word);
    return null;
  };
}
