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

export function makeNote({ id, speedDialId, text, createdAt }: Omit<Note, "updatedAt">): Note {
  return { id, speedDialId, text, createdAt, updatedAt: createdAt };
}
