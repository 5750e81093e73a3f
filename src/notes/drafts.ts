import { create } from "zustand";

/**
 * Unsaved text, under the entry's id for a new note and under the note's id for an edit. It lives
 * outside the screens, so that it outlasts them.
 */
const useDrafts = create<Record<string, string | undefined>>(() => ({}));

export function useDraft(id: string): string | undefined {
  return useDrafts((drafts) => drafts[id]);
}

export function setDraft(id: string, text: string | undefined): void {
  useDrafts.setState({ [id]: text });
}

/** Ends a draft that was saved as `saved`, unless the user typed on while it was being stored. */
export function finishDraft(id: string, saved: string): void {
  if (useDrafts.getState()[id] === saved) setDraft(id, undefined);
}
