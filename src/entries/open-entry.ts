import { router } from "expo-router";

export function openEntry(id: string): void {
  router.navigate({ pathname: "/entry/[id]", params: { id } });
}

export function openEntryToAddNote(id: string): void {
  router.navigate({ pathname: "/entry/[id]", params: { id, focus: "note" } });
}
