import { inListOrder } from "@/model/code-index";
import type { EntryFields, Note } from "@/model/records";
import { notesOf, type Directory } from "@/store/directory";

export const FORMAT_NAME = "speeddial-export";
export const FORMAT_VERSION = 1;
export const SIZE_LIMIT_MB = 64;

export type BackupNote = Pick<Note, "text" | "createdAt">;

export interface BackupEntry extends EntryFields {
  /** Newest first. */
  notes: BackupNote[];
}

export interface BackupFile {
  name: string;
  bytes: Uint8Array<ArrayBuffer>;
}

export function isOverSizeLimit(byteCount: number): boolean {
  return byteCount > SIZE_LIMIT_MB * 1024 * 1024;
}

export function writeBackup(directory: Directory, now: Date): BackupFile {
  const entries = inListOrder(directory.index).map(
    ({ id, code, name, phone, jobTitle, company }): BackupEntry => {
      const notes = notesOf(directory, id).map(({ text, createdAt }) => ({ text, createdAt }));
      return { code, name, phone, jobTitle, company, notes };
    },
  );
  const file = {
    format: FORMAT_NAME,
    version: FORMAT_VERSION,
    exportedAt: now.toISOString(),
    entries,
  };
  const localDay = now.getFullYear() * 10_000 + (now.getMonth() + 1) * 100 + now.getDate();
  return {
    name: `speeddial-${localDay}.json`,
    bytes: new TextEncoder().encode(`${JSON.stringify(file, null, 2)}\n`),
  };
}
