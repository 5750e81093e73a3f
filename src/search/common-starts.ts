const SAMPLE = { texts: 100, characters: 200 };
const MOST_STARTS = 160;
// A Hangul syllable, such as a family name, folds to as many as three letters.
const LENGTHS = [1, 2, 3];

export function startsOf(word: string): string[] {
  return LENGTHS.slice(0, word.length).map((length) => word.slice(0, length));
}

/** What words of these texts most often start with. Each start precedes those that continue it. */
export function commonStarts(texts: readonly string[]): string[] {
  const counts = new Map<string, number>();
  const stride = Math.ceil(texts.length / SAMPLE.texts);
  for (let place = 0; place < texts.length; place += stride) {
    const words = texts[place]?.slice(0, SAMPLE.characters).match(/\S+/g) ?? [];
    for (const start of words.flatMap(startsOf)) counts.set(start, (counts.get(start) ?? 0) + 1);
  }
  return [...counts]
    .sort(([, a], [, b]) => b - a)
    .slice(0, MOST_STARTS)
    .map(([start]) => start);
}
