// expo-sqlite over real database files, after its SQLiteModule.kt and NativeDatabase.kt.
import { mkdirSync } from "node:fs";
import { join } from "node:path";
import { Platform } from "react-native";
import { openNodeSqlite } from "@/storage/node-sqlite.testkit";
import { DISK } from "./files";

export const defaultDatabaseDirectory = join(DISK, "documents/SQLite");

let connections = [];
let handles = [];

export function resetSqlite() {
  connections = [];
  handles = [];
}

function connect(path, { useNewConnection = false }) {
  const shared = connections.find((open) => open.path === path && open.isShared && open.users > 0);
  if (shared && !useNewConnection) return shared;
  mkdirSync(defaultDatabaseDirectory, { recursive: true });
  connections.push({ path, isShared: !useNewConnection, users: 0, native: openNodeSqlite(path) });
  return connections.at(-1);
}

export async function openDatabaseAsync(name, options = {}) {
  const connection = connect(join(defaultDatabaseDirectory, name), options);
  const { database, ...calls } = connection.native;
  connection.users++;
  handles.push(database);
  return {
    ...calls,
    databasePath: connection.path,
    async closeAsync() {
      if (!database.open) throw new Error("Access to closed resource");
      if (--connection.users === 0) database.close();
    },
  };
}

/** Collects every handle but the newest. Android then closes its connection, whoever shares it. */
export function collectOldHandles() {
  const collected = handles.splice(0, handles.length - 1);
  if (Platform.OS === "android") for (const database of collected) database.close();
}
