import { EMPTY_INDEX, updateIndex, type CodeIndex } from "@/model/code-index";
import type { Note, Settings, SpeedDial } from "@/model/records";
import type { Change, Contents } from "@/storage/storage";

/** Everything the user stored, in memory. Each change gives a new object. */
export interface Directory {
  entries: ReadonlyMap<string, SpeedDial>;
  index: CodeIndex;
  /**
   * By entry id, newest first. The arrays never change, but the map is handed on and updated in
   * place, so that a note costs the same at any list size.
   */
  notes: Map<string, readonly Note[]>;
  settings: Settings;
}

const NO_NOTES: readonly Note[] = [];

export function emptyDirectory(settings: Settings = {}): Directory {
  return { entries: new Map(), index: EMPTY_INDEX, notes: new Map(), settings };
}

export function notesOf(directory: Directory, entryId: string): readonly Note[] {
  return directory.notes.get(entryId) ?? NO_NOTES;
}

export function directoryFrom({ entries, notes, settings }: Contents): Directory {
  return applyChange(emptyDirectory(settings), { putEntries: entries, putNotes: notes });
}

/** Mirrors in memory a change that storage has committed. `before` must not be used afterwards. */
export function applyChange(before: Directory, change: Change): Directory {
  const base = change.deleteAllEntries ? emptyDirectory(before.settings) : before;
  const after = {
    ...changeEntries(base, change),
    settings: { ...base.settings, ...change.putSettings },
  };
  for (const entry of change.deleteEntries ?? []) after.notes.delete(entry.id);
  for (const { id, speedDialId } of change.deleteNotes ?? []) {
    const remaining = notesOf(after, speedDialId).filter((note) => note.id !== id);
    after.notes.set(speedDialId, remaining);
  }
  for (const [entryId, notes] of groupByEntry(change.putNotes ?? [])) {
    after.notes.set(entryId, mergeNotes(notesOf(after, entryId), notes));
  }
  return after;
}

function changeEntries(
  base: Directory,
  { deleteEntries = [], putEntries = [] }: Change,
): Directory {
  if (deleteEntries.length === 0 && putEntries.length === 0) return base;
  const removed: SpeedDial[] = [];
  for (const { id } of deleteEntries.concat(putEntries)) {
    const old = base.entries.get(id);
    if (old) removed.push(old);
  }
  const entries = new Map(base.entries);
  for (const entry of deleteEntries) entries.delete(entry.id);
  for (const entry of putEntries) entries.set(entry.id, entry);
  return { ...base, entries, index: updateIndex(base.index, { removed, added: putEntries }) };
}

function groupByEntry(notes: readonly Note[]): Map<string, Note[]> {
  const groups = new Map<string, Note[]>();
  for (const note of notes) {
    const group = groups.get(note.speedDialId);
    if (group) group.push(note);
    else groups.set(note.speedDialId, [note]);
  }
  return groups;
}

function newestFirst(a: Note, b: Note): number {
  return Number(a.createdAt < b.createdAt) - Number(a.createdAt > b.createdAt);
}

/** The sort is stable, so of two notes with one time the later stored stays first. */
function mergeNotes(shown: readonly Note[], put: Note[]): Note[] {
  if (shown.length === 0) return put.reverse().sort(newestFirst);
  const byId = new Map(shown.map((note) => [note.id, note]));
  const added = put.filter((note) => !byId.has(note.id));
  for (const note of put) if (byId.has(note.id)) byId.set(note.id, note);
  return [...added.reverse(), ...byId.values()].sort(newestFirst);
}
