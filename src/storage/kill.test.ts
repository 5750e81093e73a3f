import { spawn } from "node:child_process";
import { once } from "node:events";
import { copyFileSync, rmSync } from "node:fs";
import { dirname } from "node:path";
import { createInterface } from "node:readline";
import { setTimeout as sleep } from "node:timers/promises";
import { buildSync } from "esbuild";
import fc from "fast-check";
import { beforeAll, expect, test } from "vitest";
import { copyOfFixture, openNodeSqlite, scratchDatabasePath } from "./node-sqlite.testkit";
import { listNamed, replaceAllWith } from "./replace-all.testkit";
import { openSqliteStorage } from "./sqlite-storage";

const WRITER = "node_modules/.cache/killed-writer.cjs";
const OLD = listNamed("old", 1500);
const NEW = listNamed("new", 2000);

beforeAll(() => {
  buildSync({
    entryPoints: ["src/storage/killed-writer.testkit.ts"],
    outfile: WRITER,
    bundle: true,
    platform: "node",
    external: ["better-sqlite3"],
  });
});

/** Runs the writer on a copy of `template`, kills it when `moment` resolves, and reopens the copy. */
async function killWriter(template, args, moment) {
  const path = scratchDatabasePath();
  copyFileSync(template, path);
  const writer = spawn(process.execPath, [WRITER, path, ...args]);
  const lines = createInterface(writer.stdout)[Symbol.asyncIterator]();
  expect((await lines.next()).value).toBe("begun");
  const begun = performance.now();
  await moment(lines);
  const elapsed = performance.now() - begun;
  writer.kill("SIGKILL");
  await once(writer, "exit");

  const connection = openNodeSqlite(path);
  const version = connection.database.pragma("user_version", { simple: true });
  const contents = JSON.stringify(await (await openSqliteStorage(connection)).load());
  expect(connection.database.pragma("integrity_check", { simple: true })).toBe("ok");
  connection.database.close();
  rmSync(dirname(path), { recursive: true });
  const list = [OLD, NEW].find((whole) => JSON.stringify(whole) === contents);
  return { elapsed, version, list: list?.entries[0].name ?? "a mixture" };
}

/** One run to its end, then `count` that are killed along the way. */
async function killAtMoments(count, template, ...args) {
  const finished = await killWriter(template, args, (lines) => lines.next());
  const killed = [];
  for (const percent of [0, ...fc.sample(fc.noBias(fc.integer({ min: 0, max: 110 })), count - 1)]) {
    killed.push(await killWriter(template, args, () => sleep((finished.elapsed * percent) / 100)));
  }
  return { finished, killed };
}

test("a process killed at 20 moments of Replace all leaves all of the old list or all of the new", async () => {
  const template = scratchDatabasePath();
  const connection = openNodeSqlite(template);
  await (await openSqliteStorage(connection)).commit(replaceAllWith(OLD));
  connection.database.close();

  const { finished, killed } = await killAtMoments(20, template, String(NEW.entries.length));
  expect(finished.list).toBe("new");
  const lists = killed.map(({ list }) => list);
  expect(lists).not.toContain("a mixture");
  expect(lists).toContain("old");
});

test("a process killed at 10 moments of the upgrade from version 1 loses nothing", async () => {
  const template = copyOfFixture(1, "DELETE FROM Note; DELETE FROM SpeedDial; DELETE FROM Setting");
  const { database } = openNodeSqlite(template);
  for (const [table, rows] of Object.entries({ SpeedDial: OLD.entries, Note: OLD.notes })) {
    const values = database.pragma(`table_info(${table})`).map(({ name }) => `value ->> '${name}'`);
    const insert = `INSERT INTO ${table} SELECT ${values.join()} FROM json_each(?)`;
    database.prepare(insert).run(JSON.stringify(rows));
  }
  database.close();

  const { finished, killed } = await killAtMoments(10, template);
  expect(finished).toMatchObject({ version: 2, list: "old" });
  expect(killed.filter(({ list }) => list !== "old")).toEqual([]);
  expect(killed.map(({ version }) => version)).toContain(1);
});
