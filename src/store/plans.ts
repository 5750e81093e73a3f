import { makeEntry, makeNote } from "@/model/new-records";
import type { DraftPlace, EntryFields, Note, SpeedDial } from "@/model/records";
import type { Change } from "@/storage/storage";
import { noteAt } from "./directory";
import type { Plan } from "./directory-store";

export interface EntrySave {
  /** Null for a new entry. */
  id: string | null;
  fields: EntryFields;
  sourceContactId: string | null;
  /** A note stored in the same transaction. */
  note: string | null;
}

interface EntryChange extends Change {
  putEntries: [SpeedDial];
}

export function saveEntry({ id, fields, sourceContactId, note }: EntrySave): Plan<EntryChange> {
  return (directory, { newId, now }) => {
    const createdAt = now();
    const existing = id === null ? undefined : directory.entries.get(id);
    const origin = existing ?? { id: newId(), sourceContactId, createdAt };
    const putEntries: [SpeedDial] = [makeEntry(fields, origin, createdAt)];
    if (note === null) return { putEntries };
    const putNotes = [makeNote({ id: newId(), speedDialId: origin.id, text: note, createdAt })];
    return { putEntries, putNotes };
  };
}

export function deleteEntry(entry: SpeedDial): Plan {
  return () => ({ deleteEntries: [entry] });
}

export function addNote(speedDialId: string, text: string): Plan {
  return (_, { newId, now }) => ({
    putNotes: [makeNote({ id: newId(), speedDialId, text, createdAt: now() })],
  });
}

// These start from the note as it is at their turn: an older copy would undo a pin, or a delete.

export function editNote(place: DraftPlace, text: string): Plan {
  return (directory, { now }) => {
    const note = noteAt(directory, place);
    if (!note || note.text === text) return {};
    return { putNotes: [{ ...note, text, updatedAt: now() }] };
  };
}

export function pinNote(shown: Note, isPinned: boolean): Plan {
  return (directory) => {
    const note = noteAt(directory, shown);
    return note ? { putNotes: [{ ...note, isPinned }] } : {};
  };
}

export function deleteNote(note: Note): Plan {
  return () => ({ deleteNotes: [note] });
}

export function setLanguage(language: string): Plan {
  return () => ({ putSettings: { language } });
}
