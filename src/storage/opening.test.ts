import { copyFileSync, readFileSync, writeFileSync } from "node:fs";
import { expect, test } from "vitest";
import expected from "./fixtures/version-1.contents.json";
import { openNodeSqlite, scratchDatabasePath } from "./node-sqlite.testkit";
import { openSqliteStorage } from "./sqlite-storage";
import { NewerDatabaseError } from "./storage";

function copyOfVersion1() {
  const path = scratchDatabasePath();
  copyFileSync(new URL("fixtures/version-1.db", import.meta.url), path);
  return path;
}

async function load(path, beforeCall) {
  const connection = openNodeSqlite(path, beforeCall);
  try {
    return await (await openSqliteStorage(connection)).load();
  } finally {
    connection.database.close();
  }
}

test("a version 1 database opens whole", async () => {
  const notes = expected.notes.map((note) => ({ ...note, isPinned: false }));
  expect(await load(copyOfVersion1())).toEqual({ ...expected, notes, drafts: [] });
});

test("a newer database is refused and left untouched", async () => {
  const path = scratchDatabasePath();
  const { database } = openNodeSqlite(path);
  database.exec("CREATE TABLE Future (x); PRAGMA user_version = 99").close();
  const before = readFileSync(path);
  await expect(load(path)).rejects.toThrow(NewerDatabaseError);
  expect(readFileSync(path).equals(before)).toBe(true);
});

test.each([
  ["its header", (bytes) => bytes.fill(7, 0, 100)],
  ["its tables", (bytes) => bytes.fill(7, 4096)],
  ["its end", (bytes) => bytes.subarray(0, 6000)],
])("a database that lost %s is refused and left untouched", async (_, damage) => {
  const path = copyOfVersion1();
  const damaged = damage(readFileSync(path));
  writeFileSync(path, damaged);
  await expect(load(path)).rejects.toThrow(/not a database|malformed/);
  expect(readFileSync(path).equals(damaged)).toBe(true);
});

test("a migration that fails leaves nothing behind, and runs on the next start", async () => {
  const path = scratchDatabasePath();
  const failing = load(path, (sql) => {
    if (sql === "COMMIT") throw new Error("disk full");
  });
  await expect(failing).rejects.toThrow("disk full");
  expect(await load(path)).toEqual({ entries: [], notes: [], drafts: [], settings: {} });
});
