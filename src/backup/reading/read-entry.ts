import { backupNote, type BackupNote } from "@/backup/format";
import { checkEntry, FIELD_NAMES, type FieldName } from "@/model/entry";
import { accept, refuse, type Checked, type Fault } from "@/model/fault";
import type { EntryFields } from "@/model/records";
import { checkNote } from "@/model/text";
import { readDate } from "./read-date";

// Checked by hand: without a JIT, a schema for each entry and note costs more than all their rules.

export type SkipReason =
  | { kind: "notAnEntry" | "notANote" | "phoneAsNumber" | "repeatedCode" }
  | { kind: "notText"; field: FieldName }
  | { kind: "invalid"; field: FieldName | "note"; fault: Fault };

export function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === "object" && value !== null && !Array.isArray(value);
}

export function readFields(entry: unknown): Checked<EntryFields, SkipReason> {
  if (!isRecord(entry)) return refuse({ kind: "notAnEntry" });
  if (typeof entry.phone === "number") return refuse({ kind: "phoneAsNumber" });

  const input = { code: "", name: "", phone: "", jobTitle: "", company: "" };
  for (const field of FIELD_NAMES) {
    const value = entry[field] ?? "";
    if (typeof value === "string") input[field] = value;
    else if (typeof value === "number" && field === "code") input.code = String(value);
    else return refuse({ kind: "notText", field });
  }

  const checked = checkEntry(input);
  if (checked.ok) return checked;
  for (const field of FIELD_NAMES) {
    const fault = checked.fault[field];
    if (fault) return refuse({ kind: "invalid", field, fault });
  }
  return refuse({ kind: "notAnEntry" });
}

/** A lone note may stand without its list. */
export function unreadNotesOf(entry: unknown): unknown[] {
  const notes = isRecord(entry) ? (entry.notes ?? []) : [];
  return Array.isArray(notes) ? notes : [notes];
}

export function readNote(value: unknown, exportedAt: string): Checked<BackupNote, SkipReason> {
  const note: Record<string, unknown> = isRecord(value) ? value : { text: value };
  if (typeof note.text !== "string") return refuse({ kind: "notANote" });
  const text = checkNote(note.text);
  if (!text.ok) return refuse({ kind: "invalid", field: "note", fault: text.fault });
  const createdAt = readDate(note.createdAt) ?? exportedAt;
  return accept(backupNote(text.value, createdAt, note.pinned === true));
}

function newestFirst(a: BackupNote, b: BackupNote): number {
  if (a.createdAt === b.createdAt) return 0;
  return a.createdAt < b.createdAt ? 1 : -1;
}

/** A date after the export shows that the clock was wrong, and then the file's order knows better. */
export function sortNotes(notes: BackupNote[], exportedAt: string): void {
  if (notes.every((note) => note.createdAt <= exportedAt)) notes.sort(newestFirst);
}
