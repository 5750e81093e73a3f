import type { TFunction } from "i18next";

// Only an error's text crosses from native code or a worker. These are the words of SQLite,
// Android and browsers.
const STORAGE_FULL = /disk is full|ENOSPC|QuotaExceededError/;

export function isStorageFull(error: unknown): boolean {
  return STORAGE_FULL.test(String(error));
}

/** What failed, then the cause where it is known, and what to do next. */
export function describeFailure(t: TFunction, whatFailed: string, error: Error): string {
  return `${whatFailed} ${t(isStorageFull(error) ? "common.storageFull" : "common.tryAgain")}`;
}
