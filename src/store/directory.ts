import { EMPTY_INDEX, updateIndex, type CodeIndex } from "@/model/code-index";
import {
  isForNewNote,
  type Draft,
  type DraftPlace,
  type Note,
  type Settings,
  type SpeedDial,
} from "@/model/records";
import type { Change, Contents } from "@/storage/storage";
import { changeItems, itemsOf, type ByEntry } from "./by-entry";

/**
 * Everything the user stored, in memory. A change gives a new directory and leaves this one as it
 * is. A part that the change did not touch is the same object in both.
 */
export interface Directory {
  readonly entries: ReadonlyMap<string, SpeedDial>;
  readonly index: CodeIndex;
  readonly notes: ByEntry<Note>;
  readonly drafts: ByEntry<Draft>;
  readonly settings: Settings;
}

export function emptyDirectory(settings: Settings = {}): Directory {
  return { entries: new Map(), index: EMPTY_INDEX, notes: [], drafts: [], settings };
}

export function isListEmpty({ entries }: Directory): boolean {
  return entries.size === 0;
}

/** Newest first, pinned or not. The newest is the one stored last, whatever its date. */
export function notesOf(directory: Pick<Directory, "notes">, entryId: string): readonly Note[] {
  return itemsOf(directory.notes, entryId);
}

export function pinnedFirst(notes: readonly Note[]): readonly Note[] {
  const pinned = notes.filter((note) => note.isPinned);
  return pinned.length === 0 ? notes : pinned.concat(notes.filter((note) => !note.isPinned));
}

export function noteAt(directory: Pick<Directory, "notes">, place: DraftPlace): Note | undefined {
  return notesOf(directory, place.speedDialId).find((note) => note.id === place.id);
}

export function draftsOf(directory: Directory, entryId: string): readonly Draft[] {
  return itemsOf(directory.drafts, entryId);
}

/** A stray space in the field for a new note is stored like any text, but is nothing to lose. */
export function draftCountOf(directory: Directory, entryId: string): number {
  const drafts = draftsOf(directory, entryId);
  return drafts.filter((draft) => !isForNewNote(draft) || draft.text.trim() !== "").length;
}

export function directoryFrom({ entries, notes, drafts, settings }: Contents): Directory {
  const change = { putEntries: entries, putNotes: notes, putDrafts: drafts };
  return applyChange(emptyDirectory(settings), change);
}

/** Mirrors in memory a change that storage has committed. */
export function applyChange(before: Directory, change: Change): Directory {
  const { deleteEntries = [], deleteNotes = [], deleteDrafts = [] } = change;
  const { putNotes = [], putDrafts = [], putSettings } = change;
  const base = change.deleteAllEntries ? emptyDirectory(before.settings) : before;
  const { entries, index } = changeEntries(base, change);
  const notes = changeItems(base.notes, {
    deletedEntries: deleteEntries,
    deleted: deleteNotes,
    put: putNotes,
  });
  const drafts = changeItems(base.drafts, {
    deletedEntries: deleteEntries,
    deleted: [...deleteNotes, ...deleteDrafts],
    put: putDrafts.filter((draft) => entries.has(draft.id) || noteAt({ notes }, draft)),
  });
  const settings = putSettings ? { ...base.settings, ...putSettings } : base.settings;
  return { entries, index, notes, drafts, settings };
}

function changeEntries(
  base: Directory,
  { deleteEntries = [], putEntries = [] }: Change,
): Pick<Directory, "entries" | "index"> {
  if (deleteEntries.length === 0 && putEntries.length === 0) return base;
  const removed: SpeedDial[] = [];
  for (const { id } of deleteEntries.concat(putEntries)) {
    const old = base.entries.get(id);
    if (old) removed.push(old);
  }
  const entries = new Map(base.entries);
  for (const entry of deleteEntries) entries.delete(entry.id);
  for (const entry of putEntries) entries.set(entry.id, entry);
  return { entries, index: updateIndex(base.index, { removed, added: putEntries }) };
}
