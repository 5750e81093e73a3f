import { isForNewNote, type Draft } from "@/model/records";

/**
 * What stays in a field that holds `typed` by the time `saved` is stored. Words typed on after Add
 * begin the next note, as they would on a phone fast enough to have emptied the field first.
 */
export function leftAfterSave(saved: Draft, typed: string | null): string | null {
  if (typed === null || typed === saved.text) return null;
  if (!isForNewNote(saved) || !typed.startsWith(saved.text)) return typed;
  return typed.slice(saved.text.length).trimStart() || null;
}
