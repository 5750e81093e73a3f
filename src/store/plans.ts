import { makeEntry, makeNote } from "@/model/new-records";
import type { EntryFields, Note, SpeedDial } from "@/model/records";
import type { Change } from "@/storage/storage";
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

export function editNote(note: Note, text: string): Plan {
  return (_, { now }) =>
    text === note.text ? {} : { putNotes: [{ ...note, text, updatedAt: now() }] };
}

export function deleteNote(note: Note): Plan {
  return () => ({ deleteNotes: [note] });
}

export function setLanguage(language: string): Plan {
  return () => ({ putSettings: { language } });
}
