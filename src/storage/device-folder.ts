import { File, Paths } from "expo-file-system";
import { defaultDatabaseDirectory } from "expo-sqlite";
import type { DatabaseFolder } from "./database-folder";

const TRIAL_BYTES = 1024 * 1024;

function markerOf(name: string): File {
  return new File(`file://${defaultDatabaseDirectory}`, `${name}.damaged`);
}

export const deviceFolder: DatabaseFolder = {
  mostSetAside: Infinity,
  isSetAside: (name) => markerOf(name).exists,
  setAside: (name) => markerOf(name).create(),
  isSafeToOpen: async () => true,

  async lacksRoom() {
    const trial = new File(Paths.cache, "room-trial");
    try {
      trial.create({ overwrite: true });
      trial.write(new Uint8Array(TRIAL_BYTES));
      return false;
    } catch {
      return true;
    } finally {
      if (trial.exists) trial.delete();
    }
  },
};
