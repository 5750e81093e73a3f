import { entryWith, noteOn } from "@/model/records.testkit";

export function listNamed(name, size) {
  const entries = Array.from({ length: size }, (_, at) =>
    entryWith(String(at), { id: `${name}-${at}`, name }),
  );
  const notes = entries.flatMap((entry) =>
    ["a", "b", "c"].map((text) => noteOn(entry, text.repeat(60))),
  );
  return { entries, notes, drafts: [], settings: {} };
}

export function replaceAllWith({ entries, notes }) {
  return { deleteAllEntries: true, putEntries: entries, putNotes: notes };
}
