import { create } from "zustand";
import { NewerDatabaseError } from "@/storage/storage";
import { appStore } from "@/store/app-store";

type LoadFailure = "unreadable" | "newer" | "otherTab";
type Startup = "loading" | "ready" | LoadFailure;

export const useStartup = create<Startup>(() => "loading");

function causeOf(error: unknown): LoadFailure {
  if (error instanceof NewerDatabaseError) return "newer";
  // A browser lets one tab at a time hold the database's file. Only the text crosses from the worker.
  return String(error).includes("NoModificationAllowedError") ? "otherTab" : "unreadable";
}

/** No screen is shown until this has loaded everything. */
export async function loadDirectory(): Promise<void> {
  useStartup.setState("loading", true);
  useStartup.setState(await appStore.open().then(() => "ready" as const, causeOf), true);
}
