import { randomUUID } from "expo-crypto";
import { useMemo } from "react";
import { useStore } from "zustand";
import type { Note, SpeedDial, Stamps } from "@/model/records";
import { openDeviceStorage } from "@/storage/device-storage";
import { notesOf, pinnedFirst, type Directory } from "./directory";
import { createDirectoryStore } from "./directory-store";

export const stamps: Stamps = { newId: randomUUID, now: () => new Date().toISOString() };

export const appStore = createDirectoryStore(openDeviceStorage, stamps);

export function useDirectory<Part>(select: (directory: Directory) => Part): Part {
  return useStore(appStore.state, select);
}

export function useEntry(id: string | null): SpeedDial | undefined {
  return useDirectory((directory) => (id === null ? undefined : directory.entries.get(id)));
}

/** As screens show them: the pinned ones and then the rest, each newest first. */
export function useNotes(entryId: string): readonly Note[] {
  const notes = useDirectory((directory) => notesOf(directory, entryId));
  return useMemo(() => pinnedFirst(notes), [notes]);
}
