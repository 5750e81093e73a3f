import { spawn } from "node:child_process";
import { once } from "node:events";
import { copyFileSync, rmSync } from "node:fs";
import { dirname } from "node:path";
import { createInterface } from "node:readline";
import { setTimeout as sleep } from "node:timers/promises";
import { buildSync } from "esbuild";
import fc from "fast-check";
import { expect, test } from "vitest";
import { openNodeSqlite, scratchDatabasePath } from "./node-sqlite.testkit";
import { listNamed, replaceAllWith } from "./replace-all.testkit";
import { openSqliteStorage } from "./sqlite-storage";

const WRITER = "node_modules/.cache/killed-writer.cjs";
const OLD = listNamed("old", 1500);
const NEW = listNamed("new", 2000);

/** Runs Replace all on a copy of `template`, kills it when `moment` resolves, and reopens the copy. */
async function killDuringReplaceAll(template, moment) {
  const path = scratchDatabasePath();
  copyFileSync(template, path);
  const writer = spawn(process.execPath, [WRITER, path, String(NEW.entries.length)]);
  const lines = createInterface(writer.stdout)[Symbol.asyncIterator]();
  expect((await lines.next()).value).toBe("begun");
  const begun = performance.now();
  await moment(lines);
  const elapsed = performance.now() - begun;
  writer.kill("SIGKILL");
  await once(writer, "exit");

  const connection = openNodeSqlite(path);
  const contents = JSON.stringify(await (await openSqliteStorage(connection)).load());
  expect(connection.database.pragma("integrity_check", { simple: true })).toBe("ok");
  connection.database.close();
  rmSync(dirname(path), { recursive: true });
  const list = [OLD, NEW].find((whole) => JSON.stringify(whole) === contents);
  return { elapsed, list: list?.entries[0].name ?? "a mixture" };
}

test("a process killed at 20 moments of Replace all leaves all of the old list or all of the new", async () => {
  buildSync({
    entryPoints: ["src/storage/killed-writer.testkit.ts"],
    outfile: WRITER,
    bundle: true,
    platform: "node",
    external: ["better-sqlite3"],
  });
  const template = scratchDatabasePath();
  const connection = openNodeSqlite(template);
  await (await openSqliteStorage(connection)).commit(replaceAllWith(OLD));
  connection.database.close();

  const finished = await killDuringReplaceAll(template, (lines) => lines.next());
  expect(finished.list).toBe("new");

  const lists = [];
  for (const percent of fc.sample(fc.noBias(fc.integer({ min: 0, max: 110 })), 20)) {
    const { list } = await killDuringReplaceAll(template, () =>
      sleep((finished.elapsed * percent) / 100),
    );
    lists.push(list);
  }
  expect(lists).not.toContain("a mixture");
  expect(lists).toContain("old");
});
