import { makeEntry, makeNote } from "@/model/new-records";
import type { Note, SpeedDial, Stamps } from "@/model/records";
import type { Change } from "@/storage/storage";
import type { Plan } from "@/store/directory-store";
import { compareWith } from "./conflicts";
import type { BackupEntry } from "./format";

export type ConflictChoice = "keepExisting" | "useImported";
export type ImportMode = ConflictChoice | "replaceAll";

export interface ImportTally {
  added: number;
  replaced: number;
  kept: number;
  deleted: number;
}

interface ImportChange extends Change {
  tally: ImportTally;
}

const UUID_LENGTH = 36;
const SERIAL_LENGTH = 8;

/**
 * UUIDs that count up from one random start. A random one for each row would be a native call
 * each, and would scatter the writes over every page of the database's indexes.
 */
function countIdsFrom(uuid: string): () => string {
  const start = uuid.slice(0, UUID_LENGTH - SERIAL_LENGTH);
  let serial = 0;
  return () => start + (serial++).toString(16).padStart(SERIAL_LENGTH, "0");
}

function recordsFor(entries: BackupEntry[], stamps: Stamps): Change {
  const nextId = countIdsFrom(stamps.newId());
  const now = stamps.now();
  const putEntries: SpeedDial[] = [];
  const putNotes: Note[] = [];
  for (const entry of entries) {
    const id = nextId();
    putEntries.push(makeEntry(entry, { id, sourceContactId: null, createdAt: now }, now));
    // The note that is stored last is the newest.
    for (const { text, createdAt, pinned } of [...entry.notes].reverse()) {
      putNotes.push(makeNote({ id: nextId(), speedDialId: id, text, isPinned: pinned, createdAt }));
    }
  }
  return { putEntries, putNotes };
}

export function importEntries(entries: BackupEntry[], mode: ImportMode): Plan<ImportChange> {
  return (directory, stamps) => {
    if (mode === "replaceAll") {
      const deleted = directory.entries.size;
      const tally = { added: entries.length, replaced: 0, kept: 0, deleted };
      return { deleteAllEntries: true, ...recordsFor(entries, stamps), tally };
    }

    const { fresh, differing } = compareWith(directory, entries);
    const replaced = mode === "useImported" ? differing : [];
    const taken = fresh.concat(replaced.map(({ imported }) => imported));
    const kept = entries.length - taken.length;
    const tally = { added: fresh.length, replaced: replaced.length, kept, deleted: 0 };
    const deleteEntries = replaced.map(({ stored }) => stored);
    return { deleteEntries, ...recordsFor(taken, stamps), tally };
  };
}
