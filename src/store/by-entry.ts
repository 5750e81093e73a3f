interface Owned {
  id: string;
  speedDialId: string;
}

type Shelf<Item> = ReadonlyMap<string, readonly Item[]>;

/**
 * Each entry's items, the last added first. It never changes. Entries are spread over shelves, and
 * a change copies only the shelves that it touches, so one note costs little at any list size.
 */
export type ByEntry<Item> = readonly (Shelf<Item> | undefined)[];

interface ItemChange<Item> {
  deletedEntries: readonly Pick<Owned, "id">[];
  deleted: readonly Owned[];
  put: readonly Item[];
}

const SHELF_COUNT = 256;
const NONE: readonly never[] = [];

/** Ids are random, so their last two characters spread them well enough. */
function shelfFor(entryId: string): number {
  const end = entryId.length;
  return (entryId.charCodeAt(end - 2) * 23 + entryId.charCodeAt(end - 1)) & (SHELF_COUNT - 1);
}

export function itemsOf<Item>(all: ByEntry<Item>, entryId: string): readonly Item[] {
  return all[shelfFor(entryId)]?.get(entryId) ?? NONE;
}

/** Gives `before` itself for an empty change, and keeps the array of every untouched entry. */
export function changeItems<Item extends Owned>(
  before: ByEntry<Item>,
  { deletedEntries, deleted, put }: ItemChange<Item>,
): ByEntry<Item> {
  if (deletedEntries.length + deleted.length + put.length === 0) return before;
  const after = before.slice();
  const copies: Map<string, readonly Item[]>[] = [];

  function copyOfShelf(entryId: string): Map<string, readonly Item[]> {
    const at = shelfFor(entryId);
    const copy = (copies[at] ??= new Map(before[at]));
    after[at] = copy;
    return copy;
  }

  for (const { id } of deletedEntries) copyOfShelf(id).delete(id);
  for (const { id, speedDialId } of deleted) {
    const remaining = itemsOf(after, speedDialId).filter((item) => item.id !== id);
    copyOfShelf(speedDialId).set(speedDialId, remaining);
  }
  for (const [entryId, items] of groupByEntry(put)) {
    const shelf = copyOfShelf(entryId);
    shelf.set(entryId, merge(shelf.get(entryId), items));
  }
  return after;
}

function groupByEntry<Item extends Owned>(items: readonly Item[]): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const group = groups.get(item.speedDialId);
    if (group) group.push(item);
    else groups.set(item.speedDialId, [item]);
  }
  return groups;
}

/** A known item is replaced where it stands, and the others go first. */
function merge<Item extends Owned>(known: readonly Item[] | undefined, put: Item[]): Item[] {
  if (!known) return put.reverse();
  const unplaced = new Map(put.map((item) => [item.id, item]));
  const kept = known.map((item) => {
    const replacement = unplaced.get(item.id);
    unplaced.delete(item.id);
    return replacement ?? item;
  });
  return [...unplaced.values()].reverse().concat(kept);
}
