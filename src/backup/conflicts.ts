import { findByCode } from "@/model/code-index";
import { FIELD_NAMES, type FieldName } from "@/model/entry";
import type { Note, SpeedDial } from "@/model/records";
import { notesOf, type Directory } from "@/store/directory";
import type { BackupEntry } from "./format";

/** A stored entry, and the file's entry with the same code. */
export interface Conflict {
  stored: SpeedDial;
  storedNotes: readonly Note[];
  imported: BackupEntry;
}

export interface Comparison {
  /** The file's entries whose codes are free. */
  fresh: BackupEntry[];
  identicalCount: number;
  differing: Conflict[];
}

type Notes = readonly Pick<Note, "text">[];

export function differingFields({ stored, imported }: Conflict): FieldName[] {
  return FIELD_NAMES.filter((field) => stored[field] !== imported[field]);
}

/** The texts of `notes` that `others` lacks. A text that is there twice must be matched twice. */
export function textsMissingFrom(others: Notes, notes: Notes): string[] {
  const unmatched = new Map<string, number>();
  for (const { text } of others) unmatched.set(text, (unmatched.get(text) ?? 0) + 1);
  const missing: string[] = [];
  for (const { text } of notes) {
    const left = unmatched.get(text);
    if (left) unmatched.set(text, left - 1);
    else missing.push(text);
  }
  return missing;
}

/** Dates, pins and the order of notes do not count: each phone has its own. */
function isIdentical(conflict: Conflict): boolean {
  const { storedNotes, imported } = conflict;
  return (
    differingFields(conflict).length === 0 &&
    storedNotes.length === imported.notes.length &&
    textsMissingFrom(imported.notes, storedNotes).length === 0
  );
}

export function compareWith(directory: Directory, entries: BackupEntry[]): Comparison {
  const comparison: Comparison = { fresh: [], identicalCount: 0, differing: [] };
  for (const imported of entries) {
    const stored = findByCode(directory.index, imported.code);
    const conflict = stored && { stored, storedNotes: notesOf(directory, stored.id), imported };
    if (!conflict) comparison.fresh.push(imported);
    else if (isIdentical(conflict)) comparison.identicalCount++;
    else comparison.differing.push(conflict);
  }
  return comparison;
}
