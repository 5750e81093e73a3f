import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from "expo-sqlite";
import type { Connection } from "./connection";
import { failsIntegrityCheck } from "./damage";
import { deviceFolder } from "./device-folder";
import { blameFullStorage, fullStorageError } from "./full-storage";
import { openSqliteStorage } from "./sqlite-storage";
import type { Change, Contents, Storage } from "./storage";

// A damaged database stays where it is, and the list moves on to the next generation's file.
// Users' lists are in files with these names: under another, the app would start empty.
function nameOf(generation: number): string {
  return generation === 1 ? "speeddial.db" : `speeddial-${generation}.db`;
}

function generationInUse(): number {
  let generation = 1;
  while (deviceFolder.isSetAside(nameOf(generation))) generation++;
  return generation;
}

function connectionTo(database: SQLiteDatabase): Connection {
  return {
    execAsync: (sql) => database.execAsync(sql),
    runAsync: (sql, parameter) => database.runAsync(sql, parameter),
    async getFirstAsync<Row>(sql: string) {
      try {
        return await database.getFirstAsync<Row>(sql);
      } catch (error) {
        // In a browser a failed query says only "Error finalizing statement". This way names the cause.
        await database.execAsync(sql);
        throw error;
      }
    },
  };
}

let opened: SQLiteDatabase | undefined;

async function openGeneration(generation: number) {
  // A connection that has failed may fail to close too.
  await Promise.allSettled([opened?.closeAsync()]);
  // Android would share an earlier try's connection, and close it when that handle is collected.
  opened = await openDatabaseAsync(nameOf(generation), { useNewConnection: true });
  const connection = connectionTo(opened);
  return { ...(await openSqliteStorage(connection)), connection };
}

/** The new database is used only once it holds all of `contents`, so a failure changes nothing. */
export async function replaceDamagedStorage(
  contents: Change,
  onProgress?: (fraction: number) => void,
): Promise<void> {
  const damaged = generationInUse();
  const crowdedOut = damaged - deviceFolder.mostSetAside;
  if (crowdedOut >= 1) await deleteDatabaseAsync(nameOf(crowdedOut));

  const storage = await openGeneration(damaged + 1);
  // An earlier try may have been killed between its commit and the mark.
  await storage.commit({ ...contents, deleteAllEntries: true }, onProgress).catch(blameFullStorage);
  deviceFolder.setAside(nameOf(damaged));
}

function copyOf({ entries, notes, drafts, settings }: Contents): Change {
  const owners = new Set(entries.map((entry) => entry.id));
  const putNotes = notes.filter((note) => owners.has(note.speedDialId));
  return { putEntries: entries, putNotes, putDrafts: drafts, putSettings: settings };
}

export async function openDeviceStorage(): Promise<Storage> {
  if (!(await deviceFolder.isSafeToOpen())) throw fullStorageError();
  let storage = await openGeneration(generationInUse());

  // With a damaged index, a list still loads whole but can never be saved to again.
  async function moveToSoundFile(): Promise<void> {
    try {
      await replaceDamagedStorage(copyOf(await storage.load()));
    } finally {
      storage = await openGeneration(generationInUse());
    }
  }

  return {
    load: () => storage.load(),
    async commit(change, onProgress) {
      try {
        await storage.commit(change, onProgress);
      } catch (error) {
        if (await deviceFolder.lacksRoom(error)) throw fullStorageError(error);
        if (!(await failsIntegrityCheck(storage.connection))) throw error;
        await moveToSoundFile();
        await storage.commit(change, onProgress);
      }
    },
  };
}
