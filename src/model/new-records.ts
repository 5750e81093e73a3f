import { digitsOf } from "./digits";
import type { EntryFields, Note, SpeedDial } from "./records";

type EntryOrigin = Pick<SpeedDial, "id" | "sourceContactId" | "createdAt">;

export function makeEntry(fields: EntryFields, origin: EntryOrigin, updatedAt: string): SpeedDial {
  return {
    id: origin.id,
    code: fields.code,
    name: fields.name,
    phone: fields.phone,
    phoneDigits: digitsOf(fields.phone),
    jobTitle: fields.jobTitle,
    company: fields.company,
    sourceContactId: origin.sourceContactId,
    createdAt: origin.createdAt,
    updatedAt,
  };
}

interface NewNote extends Omit<Note, "isPinned" | "updatedAt"> {
  isPinned?: boolean;
}

export function makeNote({ id, speedDialId, text, isPinned = false, createdAt }: NewNote): Note {
  return { id, speedDialId, text, isPinned, createdAt, updatedAt: createdAt };
}
