import { readFileSync, rmSync, writeFileSync } from "node:fs";
import { dirname } from "node:path";
import { expect, test } from "vitest";
import { entryWith, noteOn } from "@/model/records.testkit";
import version1 from "./fixtures/version-1.contents.json";
import version2 from "./fixtures/version-2.contents.json";
import { copyOfFixture, openNodeSqlite, scratchDatabasePath } from "./node-sqlite.testkit";
import { openSqliteStorage } from "./sqlite-storage";
import { NewerDatabaseError } from "./storage";

async function load(path, beforeCall) {
  const connection = openNodeSqlite(path, beforeCall);
  try {
    return await (await openSqliteStorage(connection)).load();
  } finally {
    connection.database.close();
  }
}

test("a version 1 database opens whole", async () => {
  const notes = version1.notes.map((note) => ({ ...note, isPinned: false }));
  expect(await load(copyOfFixture(1))).toEqual({ ...version1, notes, drafts: [] });
});

test("a version 2 database opens whole", async () => {
  expect(await load(copyOfFixture(2))).toEqual(version2);
});

test("the upgrade keeps version 1's order of notes: by date, then as stored", async () => {
  const rows = [
    ["c", "2036-01-01"],
    ["a", "2020-01-01"],
    ["d", "2036-01-01"],
    ["b", "2025-01-01"],
  ].map(([text, day]) => `('${text}', '${version1.entries[0].id}', '${text}', '${day}', '')`);
  const path = copyOfFixture(1, `DELETE FROM Note; INSERT INTO Note VALUES ${rows.join()}`);
  expect((await load(path)).notes.map(({ text }) => text)).toEqual(["a", "b", "c", "d"]);
});

async function loadFixture(version, sql) {
  const path = copyOfFixture(version, sql);
  return load(path).finally(() => rmSync(dirname(path), { recursive: true }));
}

/** A statement for each column and each wrong value that its first row could hold. */
function waysToSpoil(version) {
  const { database } = openNodeSqlite(copyOfFixture(version));
  const columns = database
    .prepare(
      `SELECT t.name AS owner, c.name FROM sqlite_schema t, pragma_table_info(t.name) c WHERE c.name != 'position'`,
    )
    .all();
  database.close();
  // The second blob is also valid binary JSON, which SQLite would hand on as `true`.
  return ["x'ff00fe'", "x'01'", "1.5"].flatMap((value) =>
    columns.map(({ owner, name }) => `UPDATE ${owner} SET ${name} = ${value} WHERE rowid = 1`),
  );
}

function isMistyped([key, value]) {
  return value !== null && typeof value !== (key === "isPinned" ? "boolean" : "string");
}

test.each([1, 2])(
  "no single odd value stops a version %i database from opening",
  async (version) => {
    const whole = await loadFixture(version);
    const ways = waysToSpoil(version);
    expect(ways.length).toBeGreaterThan(50);
    for (const sql of ways) {
      const { entries, notes, drafts, settings } = await loadFixture(version, sql);
      expect(entries.slice(1)).toEqual(whole.entries.slice(1));
      expect(notes).toHaveLength(whole.notes.length);
      const values = [...entries, ...notes, ...drafts, settings].flatMap(Object.entries);
      expect(values.filter(isMistyped), sql).toEqual([]);
    }
  },
);

test("a full disk is reported as that, and the same write works once there is room", async () => {
  const connection = openNodeSqlite(scratchDatabasePath());
  const storage = await openSqliteStorage(connection);
  const entry = entryWith("1");
  await storage.commit({ putEntries: [entry] });
  const change = { putNotes: [noteOn(entry, "long ".repeat(40_000), { id: "long" })] };
  connection.database.pragma("max_page_count = 20");
  await expect(storage.commit(change)).rejects.toThrow("database or disk is full");
  connection.database.pragma("max_page_count = 1000");
  await storage.commit(change);
  expect((await storage.load()).notes).toEqual(change.putNotes);
});

test("a write reports its own failure when SQLite has already rolled it back", async () => {
  const connection = openNodeSqlite(":memory:", (sql) => {
    if (!sql.startsWith("INSERT")) return;
    connection.database.exec("ROLLBACK");
    throw new Error("database or disk is full");
  });
  const storage = await openSqliteStorage(connection);
  await expect(storage.commit({ putEntries: [entryWith("1")] })).rejects.toThrow("disk is full");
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
  const path = copyOfFixture(1);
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
