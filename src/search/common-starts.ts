const SAMPLE = { texts: 100, characters: 200 };
const MOST_STARTS = 128;

export function startsOf(word: string): string[] {
  return word.length > 1 ? [word.slice(0, 1), word.slice(0, 2)] : [word];
}

/** The letters and pairs that words of these texts most often start with. Each letter precedes its pairs. */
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
