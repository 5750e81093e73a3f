import { lowerBound, type CodeIndex, type CodeShelf } from "@/model/code-index";
import type { SpeedDial } from "@/model/records";

export interface MatchResult {
  entry: SpeedDial;
  kind: "exact" | "closest";
  /** 0 is the top match. */
  rank: number;
}

const MATCH_LIMIT = 5;

/** Exact, then starts with, then contains, then nearest of the same length. */
export function findMatches(index: CodeIndex, typed: string): MatchResult[] {
  const ownShelf = index[typed.length - 1];
  if (!ownShelf) return [];

  const found: SpeedDial[] = [];
  const longEnough = index.slice(typed.length - 1);
  for (const shelf of longEnough) takeStartingWith(shelf, typed, found);
  for (const shelf of longEnough) takeContaining(shelf, typed, found);
  takeNearest(ownShelf, typed, found);

  return found.map((entry, rank) => ({
    entry,
    kind: entry.code === typed ? "exact" : "closest",
    rank,
  }));
}

function takeStartingWith({ entries }: CodeShelf, typed: string, found: SpeedDial[]): void {
  if (found.length === MATCH_LIMIT) return;
  for (let at = lowerBound(entries, typed); found.length < MATCH_LIMIT; at++) {
    const entry = entries[at];
    if (!entry?.code.startsWith(typed)) return;
    found.push(entry);
  }
}

function takeContaining(shelf: CodeShelf, typed: string, found: SpeedDial[]): void {
  if (shelf.length === typed.length) return;
  const stride = shelf.length + 1;
  let from = 0;
  while (found.length < MATCH_LIMIT) {
    const offset = shelf.codes.indexOf(typed, from);
    const at = Math.floor(offset / stride);
    const entry = shelf.entries[at];
    if (!entry) return;
    const startsWithTyped = offset === at * stride;
    if (!startsWithTyped) found.push(entry);
    from = (at + 1) * stride;
  }
}

function takeNearest({ entries }: CodeShelf, typed: string, found: SpeedDial[]): void {
  if (found.length === MATCH_LIMIT) return;
  const value = Number(typed);
  let above = lowerBound(entries, typed);
  let below = above - 1;
  if (entries[above]?.code === typed) above++;

  while (found.length < MATCH_LIMIT) {
    const lower = entries[below];
    const higher = entries[above];
    const lowerWins =
      lower && (!higher || value - Number(lower.code) <= Number(higher.code) - value);
    const nearest = lowerWins ? lower : higher;
    if (!nearest) return;
    found.push(nearest);
    if (lowerWins) below--;
    else above++;
  }
}
