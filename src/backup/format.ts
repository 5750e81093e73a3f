import type { EntryFields } from "@/model/records";

export const FORMAT_NAME = "speeddial-export";
export const FORMAT_VERSION = 1;

export interface BackupNote {
  text: string;
  createdAt: string;
  pinned?: true;
}

export interface BackupEntry extends EntryFields {
  /** Newest first. */
  notes: BackupNote[];
}

export interface BackupFile {
  name: string;
  bytes: Uint8Array<ArrayBuffer>;
}

/** Only a pinned note has the key, so a list without pins gives the first release's file. */
export function backupNote(text: string, createdAt: string, isPinned: boolean): BackupNote {
  return isPinned ? { text, createdAt, pinned: true } : { text, createdAt };
}

export function backupName(day: Date): string {
  const localDay = day.getFullYear() * 10_000 + (day.getMonth() + 1) * 100 + day.getDate();
  return `speeddial-${localDay}.json`;
}
