import type { Change, Contents, Storage } from "./storage";

interface Row {
  id: string;
}

interface RowChange<Kind> {
  deleted: readonly Row[] | undefined;
  put: readonly Kind[] | undefined;
}

function changeRows<Kind extends Row>(rows: Kind[], { deleted = [], put = [] }: RowChange<Kind>) {
  const byId = new Map(rows.map((row) => [row.id, row]));
  for (const row of deleted) byId.delete(row.id);
  for (const row of put) byId.set(row.id, { ...row });
  return [...byId.values()];
}

/** Storage over arrays, with the database's constraints, for tests. */
export function createMemoryStorage(): Storage {
  let contents: Contents = { entries: [], notes: [], drafts: [], settings: {} };

  async function commit(change: Change): Promise<void> {
    const deleted = change.deleteAllEntries ? contents.entries : change.deleteEntries;
    const entries = changeRows(contents.entries, { deleted, put: change.putEntries });
    if (new Set(entries.map((entry) => entry.code)).size < entries.length) {
      throw new Error("Two entries have one code");
    }

    const deletedIds = new Set(deleted?.map((entry) => entry.id));
    const surviving = contents.notes.filter((note) => !deletedIds.has(note.speedDialId));
    const notes = changeRows(surviving, { deleted: change.deleteNotes, put: change.putNotes });
    const entryIds = new Set(entries.map((entry) => entry.id));
    if (!notes.every((note) => entryIds.has(note.speedDialId))) {
      throw new Error("A note has no entry");
    }

    const places = new Set([...entryIds, ...notes.map((note) => note.id)]);
    const drafts = changeRows(
      contents.drafts.filter((draft) => !deletedIds.has(draft.speedDialId)),
      { deleted: change.deleteDrafts, put: change.putDrafts },
    ).filter((draft) => places.has(draft.id));

    contents = {
      entries,
      notes,
      drafts,
      settings: { ...contents.settings, ...change.putSettings },
    };
  }

  return { load: async () => structuredClone(contents), commit };
}
