import { expect, test } from "vitest";
import * as z from "zod/mini";
import { MORNING } from "@/model/records.testkit";
import { applyChange, emptyDirectory } from "@/store/directory";
import { listed } from "@/store/store.testkit";
import { backupEntry } from "./backup.testkit";
import { compareWith } from "./conflicts";
import { importEntries } from "./import-plan";

const STAMPS = { newId: () => crypto.randomUUID(), now: () => MORNING };

function importInto(directory, entries, mode = "replaceAll") {
  const change = importEntries(entries, mode)(directory, STAMPS);
  return { change, after: applyChange(directory, change) };
}

const ANA = backupEntry("22", "Ana", ["gate", "dog", "dog"]);

test.each([
  ["the same entry", true, ANA],
  ["its notes in another order", true, backupEntry("22", "Ana", ["dog", "gate", "dog"])],
  ["another phone", false, { ...ANA, phone: "555-0199" }],
  ["a company", false, { ...ANA, company: "Depot" }],
  ["a note less", false, backupEntry("22", "Ana", ["gate", "dog"])],
  ["a note more", false, backupEntry("22", "Ana", ["gate", "dog", "dog", "key"])],
  ["another note twice", false, backupEntry("22", "Ana", ["gate", "gate", "dog"])],
])("a file with %s is identical: %s", (_, isIdentical, imported) => {
  const { after } = importInto(emptyDirectory(), [ANA]);
  const { identicalCount, differing } = compareWith(after, [imported]);
  expect([identicalCount, differing.length]).toEqual(isIdentical ? [1, 0] : [0, 1]);
});

test("replacing with imported leaves an identical entry alone, with its pins and dates", () => {
  const pinned = {
    ...ANA,
    notes: [{ text: "gate", createdAt: "2020-01-01T00:00:00.000Z", pinned: true }],
  };
  const before = importInto(emptyDirectory(), [pinned, backupEntry("30", "Bob", ["old"])]).after;
  const file = [backupEntry("22", "Ana", ["gate"]), backupEntry("30", "Cy", ["new"])];
  const { change, after } = importInto(before, file, "useImported");
  expect(listed(after)).toEqual([pinned, file[1]]);
  expect(change.tally).toEqual({ added: 0, replaced: 1, kept: 1, deleted: 0 });
});

test("imported records have UUIDs that ascend, and that no other import repeats", () => {
  const file = Array.from({ length: 300 }, (_, code) => backupEntry(String(code), "A", ["note"]));
  const changes = [1, 2].map(() => importInto(emptyDirectory(), file).change);
  const tables = changes
    .flatMap(({ putEntries, putNotes }) => [putEntries, putNotes])
    .map((rows) => rows.map(({ id }) => z.uuidv4().parse(id)));
  for (const ids of tables) expect(ids).toEqual([...ids].sort());
  expect(new Set(tables.flat()).size).toBe(1200);
});
