import type { DatabaseFolder } from "./database-folder";

// On its first start, expo-sqlite makes the six files that it will ever have, and Chromium reserves
// 1 MB for each. If room runs out partway, it is left with too few for good.
const TRIAL_BYTES = 8 * 1024 * 1024;
const TRIAL_FILE = "room-trial";
const HAD_ROOM = "had-room";

async function writeTrialFile(): Promise<void> {
  const folder = await navigator.storage.getDirectory();
  const file = await folder.getFileHandle(TRIAL_FILE, { create: true });
  try {
    const stream = await file.createWritable();
    await stream.truncate(TRIAL_BYTES);
    await stream.abort();
  } finally {
    await folder.removeEntry(TRIAL_FILE);
  }
}

function hasRoom(): Promise<boolean> {
  return writeTrialFile().then(
    () => true,
    (error) => !(error instanceof DOMException && error.name === "QuotaExceededError"),
  );
}

export const deviceFolder: DatabaseFolder = {
  // The database in use and its journal take two of the six files, and one is spare.
  mostSetAside: 3,
  isSetAside: (name) => localStorage.getItem(name) === "damaged",
  setAside: (name) => localStorage.setItem(name, "damaged"),
  // A private window takes part of a write that does not fit, which SQLite calls an I/O error.
  lacksRoom: async (failure) => String(failure).includes("disk I/O error") || !(await hasRoom()),

  async isSafeToOpen() {
    if (localStorage.getItem(HAD_ROOM)) return true;
    if (!(await hasRoom())) return false;
    localStorage.setItem(HAD_ROOM, "yes");
    return true;
  },
};
