import { inListOrder } from "@/model/code-index";
import { notesOf, type Directory } from "@/store/directory";
import {
  backupName,
  backupNote,
  FORMAT_NAME,
  FORMAT_VERSION,
  type BackupEntry,
  type BackupFile,
} from "./format";
import { isOverPartLimit, isOverSizeLimit, type Limit } from "./limits";

interface WrittenBackup extends BackupFile {
  /** Why import would refuse this file, or null. */
  brokenLimit: Limit | null;
}

// Written out, a list reaches the size limit before the limits on entries and notes.
function limitBrokenBy(json: string, bytes: Uint8Array): Limit | null {
  if (isOverSizeLimit(bytes.length)) return "megabytes";
  return isOverPartLimit(json) ? "parts" : null;
}

export function writeBackup(directory: Directory, now: Date): WrittenBackup {
  const entries = inListOrder(directory.index).map(
    ({ id, code, name, phone, jobTitle, company }): BackupEntry => {
      const notes = notesOf(directory, id).map((note) =>
        backupNote(note.text, note.createdAt, note.isPinned),
      );
      return { code, name, phone, jobTitle, company, notes };
    },
  );
  const file = {
    format: FORMAT_NAME,
    version: FORMAT_VERSION,
    exportedAt: now.toISOString(),
    entries,
  };
  const json = `${JSON.stringify(file, null, 2)}\n`;
  const bytes = new TextEncoder().encode(json);
  return { name: backupName(now), bytes, brokenLimit: limitBrokenBy(json, bytes) };
}
