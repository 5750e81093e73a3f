import { randomUUID } from "expo-crypto";
import { useStore } from "zustand";
import type { Note, SpeedDial } from "@/model/records";
import { openDeviceStorage } from "@/storage/device-storage";
import { notesOf, type Directory } from "./directory";
import { createDirectoryStore } from "./directory-store";

export const appStore = createDirectoryStore(openDeviceStorage, {
  newId: randomUUID,
  now: () => new Date().toISOString(),
});

export function useDirectory<Part>(select: (directory: Directory) => Part): Part {
  return useStore(appStore.state, select);
}

export function useEntry(id: string | null): SpeedDial | undefined {
  return useDirectory((directory) => (id === null ? undefined : directory.entries.get(id)));
}

export function useNotes(entryId: string): readonly Note[] {
  return useDirectory((directory) => notesOf(directory, entryId));
}
