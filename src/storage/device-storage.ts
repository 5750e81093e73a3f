import { openDatabaseAsync } from "expo-sqlite";
import { openSqliteStorage } from "./sqlite-storage";
import type { Storage } from "./storage";

export async function openDeviceStorage(): Promise<Storage> {
  return openSqliteStorage(await openDatabaseAsync("speeddial.db"));
}
