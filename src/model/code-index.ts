import { CODE_LIMIT } from "./code";
import type { Fault } from "./fault";
import type { SpeedDial } from "./records";

/** The entries whose codes have one length. At equal length, text order is numeric order. */
export interface CodeShelf {
  length: number;
  entries: readonly SpeedDial[];
  /** The codes joined by spaces, so that one native `indexOf` scans them all in order. */
  codes: string;
}

/** One shelf for each code length, shortest first. */
export type CodeIndex = readonly CodeShelf[];

export const EMPTY_INDEX: CodeIndex = Array.from({ length: CODE_LIMIT }, (_, position) => ({
  length: position + 1,
  entries: [],
  codes: "",
}));

/** The position of the first entry whose code is not below `code`. */
export function lowerBound(entries: readonly SpeedDial[], code: string): number {
  let low = 0;
  let high = entries.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    const entry = entries[middle];
    if (entry !== undefined && entry.code < code) low = middle + 1;
    else high = middle;
  }
  return low;
}

interface IndexUpdate {
  removed: readonly SpeedDial[];
  added: readonly SpeedDial[];
}

export function updateIndex(index: CodeIndex, { removed, added }: IndexUpdate): CodeIndex {
  return index.map((shelf) => {
    const { length } = shelf;
    const leaving = new Set(removed.filter((entry) => entry.code.length === length));
    const arriving = added.filter((entry) => entry.code.length === length);
    if (leaving.size === 0 && arriving.length === 0) return shelf;
    const entries = shelf.entries
      .filter((entry) => !leaving.has(entry))
      .concat(arriving)
      .sort((a, b) => (a.code < b.code ? -1 : 1));
    return { length, entries, codes: entries.map((entry) => entry.code).join(" ") };
  });
}

export function longestCodeLength(index: CodeIndex): number {
  return index.findLast((shelf) => shelf.entries.length > 0)?.length ?? 0;
}

export function findByCode(index: CodeIndex, code: string): SpeedDial | null {
  const entries = index[code.length - 1]?.entries ?? [];
  const entry = entries[lowerBound(entries, code)];
  return entry?.code === code ? entry : null;
}

/** The fault if an entry other than `ownId` holds `code`. */
export function codeConflict(index: CodeIndex, code: string, ownId: string | null): Fault | null {
  const holder = findByCode(index, code);
  return holder && holder.id !== ownId ? { kind: "codeTaken", code, name: holder.name } : null;
}

/** Counts from 1, past any code that is reserved; empty when none is left. */
export function lowestFreeCode(index: CodeIndex, isReserved: (code: string) => boolean): string {
  for (let value = 1; value < 10 ** CODE_LIMIT; value++) {
    const code = String(value);
    if (!findByCode(index, code) && !isReserved(code)) return code;
  }
  return "";
}

const listOrders = new WeakMap<CodeIndex, readonly SpeedDial[]>();

/** By value, then by length: 5, 05, 005, 6. */
export function inListOrder(index: CodeIndex): readonly SpeedDial[] {
  const ordered =
    listOrders.get(index) ??
    index
      .flatMap((shelf) => shelf.entries)
      .sort((a, b) => Number(a.code) - Number(b.code) || a.code.length - b.code.length);
  listOrders.set(index, ordered);
  return ordered;
}
