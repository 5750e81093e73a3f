/** Positions in list order. */
export type Places = readonly number[];

/** Adds places, which may come in any order and more than once, to ordered ones. */
export function merge(ordered: Places, others: Places): Places {
  if (others.length === 0) return ordered;
  const merged: number[] = [];
  let next = 0;
  for (const other of [...new Set(others)].sort((a, b) => a - b)) {
    for (
      let place = ordered[next];
      place !== undefined && place <= other;
      place = ordered[++next]
    ) {
      if (place !== other) merged.push(place);
    }
    merged.push(other);
  }
  return merged.concat(ordered.slice(next));
}
