import * as z from "zod/mini";
import { checkEntry, FIELD_NAMES, type FieldName } from "@/model/entry";
import { accept, refuse, type Checked, type Fault } from "@/model/fault";
import { checkNote } from "@/model/text";
import { FORMAT_NAME, FORMAT_VERSION, type BackupEntry, type BackupNote } from "./format";

export type Refusal = "tooLarge" | "encoding" | "notJson" | "format" | "version" | "noList";

export type SkipReason =
  | { kind: "notAnEntry" | "notANote" | "phoneAsNumber" | "repeatedCode" }
  | { kind: "notText"; field: FieldName }
  | { kind: "invalid"; field: FieldName | "note"; fault: Fault };

export interface Skip {
  /** The entry's place in the file, from 1. */
  position: number;
  reason: SkipReason;
}

export interface Backup {
  entries: BackupEntry[];
  skippedEntries: Skip[];
  skippedNotes: Skip[];
}

const anything = z.optional(z.unknown());
const optionalText = z.nullish(z.string());

// Keys stand in the order in which a wrong one explains most.
const fileSchema = z.object({
  format: z.literal(FORMAT_NAME),
  version: z.literal(FORMAT_VERSION),
  entries: z.array(z.unknown()),
  exportedAt: anything,
});
const entrySchema = z.object({
  code: z.nullish(z.union([z.string(), z.number()])),
  name: optionalText,
  phone: z.nullish(z.union([z.string(), z.number()])),
  jobTitle: optionalText,
  company: optionalText,
  notes: anything,
});
const noteSchema = z.object({ text: z.string(), createdAt: anything });
const dateSchema = z.union([z.iso.datetime({ offset: true, local: true }), z.iso.date()]);

/** ISO dates only: 01/02/2027 could be either of two days. */
function readDate(value: unknown): string | null {
  if (typeof value !== "string") return null;
  const spelled = value
    .trim()
    .replace(" ", "T")
    .replace(/([+-]\d\d)(\d\d)$/, "$1:$2");
  const parsed = dateSchema.safeParse(spelled);
  return parsed.success ? new Date(parsed.data).toJSON() : null;
}

function readNote(value: unknown, fallbackDate: string): Checked<BackupNote, SkipReason> {
  const parsed = noteSchema.safeParse(value);
  if (!parsed.success) return refuse({ kind: "notANote" });
  const text = checkNote(parsed.data.text);
  if (!text.ok) return refuse({ kind: "invalid", field: "note", fault: text.fault });
  return accept({ text: text.value, createdAt: readDate(parsed.data.createdAt) ?? fallbackDate });
}

interface UnreadNotes extends Omit<BackupEntry, "notes"> {
  notes: unknown[];
}

function readEntry(value: unknown): Checked<UnreadNotes, SkipReason> {
  const parsed = entrySchema.safeParse(value);
  if (!parsed.success) {
    const field = FIELD_NAMES.find((name) => name === parsed.error.issues[0]?.path[0]);
    return refuse(field ? { kind: "notText", field } : { kind: "notAnEntry" });
  }
  const { code, name, phone, jobTitle, company, notes } = parsed.data;
  if (typeof phone === "number") return refuse({ kind: "phoneAsNumber" });

  const checked = checkEntry({
    code: String(code ?? ""),
    name: name ?? "",
    phone: phone ?? "",
    jobTitle: jobTitle ?? "",
    company: company ?? "",
  });
  if (checked.ok) return accept({ ...checked.value, notes: [notes ?? []].flat() });
  for (const field of FIELD_NAMES) {
    const fault = checked.fault[field];
    if (fault) return refuse({ kind: "invalid", field, fault });
  }
  return refuse({ kind: "notAnEntry" });
}

function readEntries(values: unknown[], fallbackDate: string): Backup {
  const backup: Backup = { entries: [], skippedEntries: [], skippedNotes: [] };
  const codes = new Set<string>();
  values.forEach((value, at) => {
    const position = at + 1;
    const entry = readEntry(value);
    if (!entry.ok || codes.has(entry.value.code)) {
      const reason: SkipReason = entry.ok ? { kind: "repeatedCode" } : entry.fault;
      backup.skippedEntries.push({ position, reason });
      return;
    }
    const notes: BackupNote[] = [];
    for (const unread of entry.value.notes) {
      const note = readNote(unread, fallbackDate);
      if (note.ok) notes.push(note.value);
      else backup.skippedNotes.push({ position, reason: note.fault });
    }
    codes.add(entry.value.code);
    backup.entries.push({ ...entry.value, notes });
  });
  return backup;
}

function attempt<Value>(read: () => Value, refusal: Refusal): Checked<Value, Refusal> {
  try {
    return accept(read());
  } catch {
    return refuse(refusal);
  }
}

export function readBackup(bytes: Uint8Array, now: Date): Checked<Backup, Refusal> {
  const text = attempt(() => new TextDecoder("utf-8", { fatal: true }).decode(bytes), "encoding");
  if (!text.ok) return text;
  const json = attempt((): unknown => JSON.parse(text.value), "notJson");
  if (!json.ok) return json;

  const file = fileSchema.safeParse(json.value);
  if (!file.success) {
    const key = file.error.issues[0]?.path[0];
    if (key === "version") return refuse("version");
    return refuse(key === "entries" ? "noList" : "format");
  }
  return accept(
    readEntries(file.data.entries, readDate(file.data.exportedAt) ?? now.toISOString()),
  );
}
