import { currentAlphabet, learnBlockOf } from "./alphabet";
import { decompose, toHiragana } from "./plain-letters";

/** Besides spaces, these may be left out of a name. */
export const JOINERS = "'-・";

/**
 * Lower case without accents. A character is replaced throughout the text at once, since a loop over
 * characters is Hermes's slow path. The parts of a text fold to the same lengths apart as together.
 */
export function fold(original: string): string {
  let text = decompose(original);
  for (let at = currentAlphabet().skipUnchanged(text, 0); at < text.length;) {
    const character = text.charAt(at);
    learnBlockOf(character);
    const folded = currentAlphabet().foldings.get(character) ?? character;
    // A text has too many different katakana to replace them one after another.
    const isKatakana = toHiragana(character) !== character;
    text = isKatakana ? toHiragana(text) : text.split(character).join(folded);
    at = currentAlphabet().skipUnchanged(text, at + folded.length);
  }
  return text;
}

/** A folded name with and without each mix of its joiners. No word has a space, so those always go. */
export function spellingsOfName(name: string): string[] {
  let spellings = [name.replaceAll(" ", "")];
  for (const joiner of JOINERS) {
    if (!name.includes(joiner)) continue;
    spellings = spellings.concat(spellings.map((spelling) => spelling.replaceAll(joiner, "")));
  }
  return spellings;
}

export function foldTogether(name: string): string {
  return spellingsOfName(fold(name)).pop() ?? "";
}
