import { useEffect, useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { useStore } from "zustand";
import type { DraftPlace } from "@/model/records";
import { appStore } from "@/store/app-store";
import { draftsOf } from "@/store/directory";
import { createDraftKeeper } from "./keeper";

export const drafts = createDraftKeeper(appStore);

// Freeing space means leaving the app, so coming back is a good moment, and leaving is the last.
AppState.addEventListener("change", drafts.retry);

function subscribe(onChange: () => void): () => void {
  const stops = [drafts.unstored.subscribe(onChange), appStore.state.subscribe(onChange)];
  return () => stops.forEach((stop) => stop());
}

function textAt({ id, speedDialId }: DraftPlace): string | null {
  const typed = drafts.unstored.getState().get(id);
  if (typed) return typed.text;
  const stored = draftsOf(appStore.state.getState(), speedDialId);
  return stored.find((draft) => draft.id === id)?.text ?? null;
}

/** Read as one value, so that nothing is drawn again when typed text becomes stored text. */
export function useDraftText(place: DraftPlace): string | null {
  return useSyncExternalStore(subscribe, () => textAt(place));
}

/** Why this draft is not stored, or null. Storing is tried once more when its field goes away. */
export function useDraftError({ id }: DraftPlace): Error | null {
  useEffect(() => drafts.retry, []);
  return useStore(drafts.unstored, (unstored) => unstored.get(id)?.error ?? null);
}
