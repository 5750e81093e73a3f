import { readFileSync, writeFileSync } from "node:fs";
import fc from "fast-check";
import { expect, test } from "vitest";
import { isDamage } from "./damage";
import { openNodeSqlite, scratchDatabasePath } from "./node-sqlite.testkit";
import { openSqliteStorage } from "./sqlite-storage";
import { NewerDatabaseError } from "./storage";

const RELEASED = readFileSync(new URL("fixtures/version-1.db", import.meta.url));

async function errorOfLoading(path, bytes, prepare = "") {
  writeFileSync(path, bytes);
  const connection = openNodeSqlite(path);
  try {
    connection.database.exec(prepare);
    await (await openSqliteStorage(connection)).load();
    return null;
  } catch (error) {
    return error;
  } finally {
    connection.database.close();
  }
}

test("whichever bytes of a database are overwritten, it loads or is known as damaged", async () => {
  const path = scratchDatabasePath();
  await errorOfLoading(path, RELEASED);
  const file = fc.constantFrom(RELEASED, readFileSync(path));
  // The header and the schema are small, and fail in the most ways.
  const place = fc.oneof(
    fc.nat(120),
    fc.integer({ min: 2500, max: 4095 }),
    fc.nat(RELEASED.length - 9),
  );
  const causes = new Set();
  await fc.assert(
    fc.asyncProperty(
      file,
      place,
      fc.uint8Array({ minLength: 1, maxLength: 8 }),
      async (whole, at, junk) => {
        const bytes = Buffer.from(whole);
        bytes.set(junk, at);
        const error = await errorOfLoading(path, bytes);
        if (error === null || error instanceof NewerDatabaseError) return;
        causes.add(error.code);
        expect(isDamage(error), String(error)).toBe(true);
      },
    ),
    { numRuns: 600 },
  );
  expect([...causes]).toEqual(expect.arrayContaining(["SQLITE_NOTADB", "SQLITE_CORRUPT"]));
});

test("a full disk is not taken for damage", async () => {
  const error = await errorOfLoading(scratchDatabasePath(), "", "PRAGMA max_page_count = 2");
  expect([error.code, isDamage(error)]).toEqual(["SQLITE_FULL", false]);
});
