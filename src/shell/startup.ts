import { create } from "zustand";
import { isStorageFull } from "@/i18n/describe-failure";
import { isDamage } from "@/storage/damage";
import { deviceFolder } from "@/storage/device-folder";
import { replaceDamagedStorage } from "@/storage/device-storage";
import { NewerDatabaseError, type Change } from "@/storage/storage";
import { appStore, stamps } from "@/store/app-store";
import { emptyDirectory } from "@/store/directory";
import type { Plan } from "@/store/directory-store";

export type LoadFailure = "damaged" | "full" | "newer" | "otherTab" | "unreadable";
type Startup = "loading" | "ready" | LoadFailure;

export const useStartup = create<Startup>(() => "loading");

async function causeOf(error: unknown): Promise<LoadFailure> {
  if (error instanceof NewerDatabaseError) return "newer";
  // A browser lets one tab at a time hold the database's file. Only the text crosses from the worker.
  if (String(error).includes("NoModificationAllowedError")) return "otherTab";
  if (isDamage(error)) return "damaged";
  return isStorageFull(error) || (await deviceFolder.lacksRoom(error)) ? "full" : "unreadable";
}

/** No screen is shown until this has loaded everything. */
export async function loadDirectory(): Promise<void> {
  useStartup.setState("loading", true);
  useStartup.setState(await appStore.open().then((): Startup => "ready", causeOf), true);
}

/** Leaves a damaged database behind, and opens the app on a new one that holds what `plan` puts. */
export async function startOver<Planned extends Change>(
  plan: Plan<Planned>,
  onProgress?: (fraction: number) => void,
): Promise<Planned> {
  const contents = plan(emptyDirectory(), stamps);
  await replaceDamagedStorage(contents, onProgress);
  await loadDirectory();
  return contents;
}
