import type { BackupEntry, BackupNote } from "@/backup/format";
import { LIMITS } from "@/backup/limits";
import { accept, refuse, type Checked } from "@/model/fault";
import { visitInSlices } from "./in-slices";
import { parseFile, type Refusal } from "./parse-file";
import { readDate } from "./read-date";
import { readFields, readNote, sortNotes, unreadNotesOf } from "./read-entry";
import { addSkip, type Skips } from "./skips";

export interface Backup {
  entries: BackupEntry[];
  skippedEntries: Skips;
  skippedNotes: Skips;
}

export async function readBackup(
  bytes: Uint8Array,
  now: Date,
  onProgress?: (fraction: number) => void,
): Promise<Checked<Backup, Refusal>> {
  const file = parseFile(bytes);
  if (!file.ok) return file;
  const unread = file.value.entries;
  if (unread.length > LIMITS.entries) return refuse("entries");
  // A few bytes can make a note, and millions of them would be stored but never load again.
  const noteCount = unread.reduce<number>((sum, entry) => sum + unreadNotesOf(entry).length, 0);
  if (noteCount > LIMITS.notes) return refuse("notes");

  const exportedAt = readDate(file.value.exportedAt) ?? now.toISOString();
  const entries: BackupEntry[] = [];
  const skippedEntries: Skips = { count: 0, described: [] };
  const skippedNotes: Skips = { count: 0, described: [] };
  const codes = new Set<string>();

  function take(entry: unknown, at: number): void {
    const fields = readFields(entry);
    if (!fields.ok || codes.has(fields.value.code)) {
      addSkip(skippedEntries, entry, at, fields.ok ? { kind: "repeatedCode" } : fields.fault);
      return;
    }
    const notes: BackupNote[] = [];
    for (const value of unreadNotesOf(entry)) {
      const note = readNote(value, exportedAt);
      if (note.ok) notes.push(note.value);
      else addSkip(skippedNotes, entry, at, note.fault);
    }
    sortNotes(notes, exportedAt);
    const { code, name, phone, jobTitle, company } = fields.value;
    codes.add(code);
    entries.push({ code, name, phone, jobTitle, company, notes });
  }

  await visitInSlices(unread, take, onProgress);
  return accept({ entries, skippedEntries, skippedNotes });
}
