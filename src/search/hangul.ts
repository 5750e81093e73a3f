// The last letter of a Hangul word may still change as it is typed, so the word has several spellings.

/** The characters whose folding starts with a letter, and those that have it further on. */
export interface Sources {
  leading: string;
  inner: string;
}

/** Whether a folded text has a word. */
export type TextTest = (text: string) => boolean;

const LETTER = /[\u1100-\u11ff]/;

// A keyboard shows a consonant as the end of a syllable until a vowel moves it on to the next.
const FINALS = "ᆨᆩᆫᆮᆯᆷᆸᆺᆻᆼᆽᆾᆿᇀᇁᇂ";
const INITIALS = "ᄀᄁᄂᄃᄅᄆᄇᄉᄊᄋᄌᄎᄏᄐᄑᄒ";
const UNFINISHED = /[\u1161-\u11c2]$/;
const VOWEL = /^[\u1161-\u1175]/;
const LAST_SYLLABLE = /[\u1100-\u1112](?:[\u1161-\u1175][\u11a8-\u11c2]?)?$/;
// Letters that take two keys, each followed by those keys.
const COMPOUNDS = "ᅪᅩᅡ ᅫᅩᅢ ᅬᅩᅵ ᅯᅮᅥ ᅰᅮᅦ ᅱᅮᅵ ᅴᅳᅵ ᆪᆨᆺ ᆬᆫᆽ ᆭᆫᇂ ᆰᆯᆨ ᆱᆯᆷ ᆲᆯᆸ ᆳᆯᆺ ᆴᆯᇀ ᆵᆯᇁ ᆶᆯᇂ ᆹᆸᆺ".split(" ");

function asInitial(letter: string): string {
  return INITIALS[FINALS.indexOf(letter)] ?? letter;
}

/** What the last letter of a Hangul word may still become. */
function outcomesOf(letter: string): string[] {
  if (!UNFINISHED.test(letter)) return [letter];
  const outcomes = new Set([letter, asInitial(letter)]);
  for (const [compound = "", first = "", second = ""] of COMPOUNDS) {
    if (letter === first) outcomes.add(compound);
    if (letter === compound) outcomes.add(first + asInitial(second));
  }
  return [...outcomes];
}

/** The syllables whose letters start with these, as a range for a pattern. */
function startingWith(letters: string): string {
  const [lowest, highest] = ["ᅡ", "ᅵᇂ"].map((rest) => rest.slice(letters.length - 1));
  return `${letters}${lowest}-${letters}${highest}`.normalize("NFC");
}

/** The Hangul syllables that a letter can come from, between the letters around it. */
export function syllablesWith(before: string, letter: string, after: string): Sources {
  const [letters] = LAST_SYLLABLE.exec(before + letter) ?? [];
  if (!letters) return { leading: "", inner: UNFINISHED.test(letter) ? "가-힣" : "" };
  if (letters !== letter) return { leading: "", inner: startingWith(letters) };
  return { leading: startingWith(letter + (VOWEL.exec(after)?.[0] ?? "")), inner: "" };
}

/** For each UTF-16 unit of a folded word, everything that may stand for it in a folded text. */
export function choicesOf(word: string): string[][] {
  return word.split("").map((letter, at) => (at < word.length - 1 ? [letter] : outcomesOf(letter)));
}

/** Everything that a folded word may stand for, itself first. */
export function spellingsOf(word: string): string[] {
  return outcomesOf(word.slice(-1)).map((end) => word.slice(0, -1) + end);
}

// V8 is slow to find text that starts with an initial consonant, so the rest is sought first.
function testFor(spelling: string): TextTest {
  const rest = spelling.slice(1);
  return (text) => {
    const at = text.indexOf(rest);
    return at >= 0 && text.includes(spelling, at - 1);
  };
}

/** Null for a folded word without Hangul. */
export function hangulTestFor(word: string): TextTest | null {
  if (!LETTER.test(word)) return null;
  return spellingsOf(word)
    .map(testFor)
    .reduce((earlier, next) => (text) => earlier(text) || next(text));
}
