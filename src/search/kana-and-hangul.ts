// Folding kana and Hangul in the stored text would touch nearly every character of it. So the
// text stays as it is, and the query's word becomes a pattern of its spellings.

const KANA = /[ぁ-ゖァ-ヶ]/g;
const KANA_DISTANCE = "ア".charCodeAt(0) - "あ".charCodeAt(0);

// A keyboard shows a consonant as the end of a syllable until a vowel moves it on to the next.
const FINALS = "ᆨᆩᆫᆮᆯᆷᆸᆺᆻᆼᆽᆾᆿᇀᇁᇂ";
const INITIALS = "ᄀᄁᄂᄃᄅᄆᄇᄉᄊᄋᄌᄎᄏᄐᄑᄒ";
// Letters that take two keys, each followed by those keys.
const COMPOUNDS = "ᅪᅩᅡ ᅫᅩᅢ ᅬᅩᅵ ᅯᅮᅥ ᅰᅮᅦ ᅱᅮᅵ ᅴᅳᅵ ᆪᆨᆺ ᆬᆫᆽ ᆭᆫᇂ ᆰᆯᆨ ᆱᆯᆷ ᆲᆯᆸ ᆳᆯᆺ ᆴᆯᇀ ᆵᆯᇁ ᆶᆯᇂ ᆹᆸᆺ".split(" ");

function inBothKana(letter: string): string {
  const step = letter < "ァ" ? KANA_DISTANCE : -KANA_DISTANCE;
  return `[${letter}${String.fromCharCode(letter.charCodeAt(0) + step)}]`;
}

function asInitial(letter: string): string {
  return INITIALS[FINALS.indexOf(letter)] ?? letter;
}

/** What the last letter of a Hangul word may still become. */
function outcomesOf(letter: string): Set<string> {
  const outcomes = new Set([letter, asInitial(letter)]);
  for (const [compound = "", first = "", second = ""] of COMPOUNDS) {
    if (letter === first) outcomes.add(compound);
    if (letter === compound) outcomes.add(first + asInitial(second));
  }
  return outcomes;
}

/** Null for a folded word that has only one spelling. */
export function patternFor(word: string): RegExp | null {
  const literal = word.replace(/[\\^$.*+?()[\]{}|]/g, "\\$&");
  const pattern = literal
    .replace(KANA, inBothKana)
    .replace(/[\u1161-\u11c2]$/, (letter) => `(?:${[...outcomesOf(letter)].join("|")})`);
  return pattern === literal ? null : new RegExp(pattern);
}
