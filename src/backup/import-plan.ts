import { findByCode } from "@/model/code-index";
import { makeEntry, makeNote } from "@/model/new-records";
import type { Note, SpeedDial } from "@/model/records";
import type { Change } from "@/storage/storage";
import { notesOf, type Directory } from "@/store/directory";
import type { Plan } from "@/store/directory-store";
import type { BackupEntry } from "./format";

export type ConflictChoice = "keepExisting" | "useImported";
export type ImportMode = ConflictChoice | "replaceAll";

export interface Loss {
  entries: number;
  notes: number;
}

export interface ImportTally {
  added: number;
  replaced: number;
  kept: number;
  deleted: number;
}

interface ImportChange extends Change {
  tally: ImportTally;
}

/** The stored entries whose codes the file also uses. */
export function findConflicts(directory: Directory, entries: BackupEntry[]): SpeedDial[] {
  return entries.flatMap((entry) => findByCode(directory.index, entry.code) ?? []);
}

export function lossOf(directory: Directory, entries: SpeedDial[]): Loss {
  const notes = entries.reduce((sum, entry) => sum + notesOf(directory, entry.id).length, 0);
  return { entries: entries.length, notes };
}

export function importEntries(entries: BackupEntry[], mode: ImportMode): Plan<ImportChange> {
  return (directory, { newId, now }) => {
    const conflicts = mode === "replaceAll" ? [] : findConflicts(directory, entries);
    const deleteEntries = mode === "useImported" ? conflicts : [];
    const keptCodes = new Set(mode === "keepExisting" ? conflicts.map(({ code }) => code) : []);

    const importedAt = now();
    const putEntries: SpeedDial[] = [];
    const putNotes: Note[] = [];
    for (const entry of entries) {
      if (keptCodes.has(entry.code)) continue;
      const id = newId();
      putEntries.push(
        makeEntry(entry, { id, sourceContactId: null, createdAt: importedAt }, importedAt),
      );
      // Stored oldest first, so that notes with one time come back in the file's order.
      for (const { text, createdAt } of [...entry.notes].reverse()) {
        putNotes.push(makeNote({ id: newId(), speedDialId: id, text, createdAt }));
      }
    }

    const deleteAllEntries = mode === "replaceAll";
    const tally = {
      added: entries.length - conflicts.length,
      replaced: deleteEntries.length,
      kept: keptCodes.size,
      deleted: deleteAllEntries ? directory.entries.size : 0,
    };
    return { deleteAllEntries, deleteEntries, putEntries, putNotes, tally };
  };
}
