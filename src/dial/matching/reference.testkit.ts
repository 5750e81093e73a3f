function shorterThenLower(a, b) {
  return a.code.length - b.code.length || Number(a.code) - Number(b.code);
}

/** The matching rule as plainly as it can be written. */
export function referenceMatches(entries, typed) {
  function distance(entry) {
    return Math.abs(Number(entry.code) - Number(typed));
  }
  const starting = entries.filter(({ code }) => code.startsWith(typed));
  const containing = entries.filter(({ code }) => code.indexOf(typed) > 0);
  const found = [...starting.sort(shorterThenLower), ...containing.sort(shorterThenLower)];
  if (found.length < 5) {
    const sameLength = entries.filter(({ code }) => code.length === typed.length && code !== typed);
    found.push(
      ...sameLength.sort((a, b) => distance(a) - distance(b) || shorterThenLower(a, b)).slice(0, 5),
    );
  }
  return found
    .slice(0, 5)
    .map((entry, rank) => ({ entry, kind: entry.code === typed ? "exact" : "closest", rank }));
}
