import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from "expo-sqlite";
import type { Connection } from "./connection";
import { deviceFolder } from "./device-folder";
import { blameFullStorage, fullStorageError } from "./full-storage";
import { openSqliteStorage } from "./sqlite-storage";
import type { Change, Storage } from "./storage";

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

async function openGeneration(generation: number): Promise<Storage> {
  // A connection that has failed may fail to close too.
  await Promise.allSettled([opened?.closeAsync()]);
  // Android would share an earlier try's connection, and close it when that handle is collected.
  opened = await openDatabaseAsync(nameOf(generation), { useNewConnection: true });
  const storage = await openSqliteStorage(connectionTo(opened));
  return { ...storage, commit: (...args) => storage.commit(...args).catch(blameFullStorage) };
}

export async function openDeviceStorage(): Promise<Storage> {
  if (!(await deviceFolder.isSafeToOpen())) throw fullStorageError();
  return openGeneration(generationInUse());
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
  await storage.commit({ ...contents, deleteAllEntries: true }, onProgress);
  deviceFolder.setAside(nameOf(damaged));
}
