import { router } from "expo-router";

/** With the search that found the entry, Detail leads with the notes that it hit. */
export function openEntry(id: string, query?: string): void {
  router.navigate({ pathname: "/entry/[id]", params: query ? { id, query } : { id } });
}

export function openEntryToAddNote(id: string): void {
  router.navigate({ pathname: "/entry/[id]", params: { id, focus: "note" } });
}
