import { makeEntry, makeNote } from "./new-records";

export const MORNING = "2027-01-06T09:00:00.000Z";

export function entryWith(code, fields = {}) {
  const { id = `entry-${code}`, ...rest } = fields;
  const plain = { code, name: `Person ${code}`, phone: "555-0100", jobTitle: null, company: null };
  return makeEntry(
    { ...plain, ...rest },
    { id, sourceContactId: null, createdAt: MORNING },
    MORNING,
  );
}

export function noteOn(entry, text, fields = {}) {
  return makeNote({
    id: `note-${entry.id}-${text}`,
    speedDialId: entry.id,
    text,
    createdAt: MORNING,
    ...fields,
  });
}
