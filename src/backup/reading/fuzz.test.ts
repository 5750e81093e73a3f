import { readFileSync } from "node:fs";
import fc from "fast-check";
import { expect, test } from "vitest";
import { fields, NOW, readEntries } from "@/backup/backup.testkit";
import { importEntries } from "@/backup/import-plan";
import { createMemoryStorage } from "@/storage/memory-storage";
import { listed, openStore } from "@/store/store.testkit";
import { readBackup } from "./read-backup";

const VERSION_1 = readFileSync("src/backup/fixtures/version-1.json");

test("a mutated backup is refused, or imports exactly what its preview held", async () => {
  const value = fc.oneof(
    fc.jsonValue({ maxDepth: 2 }).map((json) => JSON.stringify(json)),
    fc.constant("1e999"),
  );
  const swapValue = fc.tuple(fc.nat(60), value).map(([place, json]) => (bytes) => {
    let seen = 0;
    return Buffer.from(
      String(bytes).replace(/(?<=": )(".*"|null|\d+|\[])/g, (old) =>
        seen++ === place ? json : old,
      ),
    );
  });
  const spliceBytes = fc
    .tuple(fc.nat(VERSION_1.length), fc.nat(3), fc.uint8Array({ maxLength: 2 }))
    .map(
      ([at, cut, put]) =>
        (bytes) =>
          Buffer.concat([bytes.subarray(0, at), put, bytes.subarray(at + cut)]),
    );
  const seen = new Set();
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.oneof(swapValue, swapValue, spliceBytes), { minLength: 1, maxLength: 3 }),
      async (mutations) => {
        const read = await readBackup(
          mutations.reduce((bytes, mutate) => mutate(bytes), VERSION_1),
          NOW,
        );
        seen.add(read.fault ?? "preview");
        if (!read.ok) return;
        const store = await openStore(createMemoryStorage());
        await store.write(importEntries(read.value.entries, "replaceAll"));
        const [stored, previewed] = [listed(store.state.getState()), read.value.entries].map(
          (entries) => new Set(entries.map((entry) => ({ ...entry, notes: new Set(entry.notes) }))),
        );
        expect(stored).toEqual(previewed);
      },
    ),
    { numRuns: 1000 },
  );
  expect([...seen]).toEqual(
    expect.arrayContaining(["broken", "encoding", "noList", "otherApp", "preview", "version"]),
  );
});

test("whatever an entry holds, it is either taken or skipped with a short description", async () => {
  const piece = fc.constantFrom(
    "1",
    "(0)",
    "+44 ",
    " ",
    "\n",
    "\u202e",
    "\ud83d",
    "٣",
    "/",
    "T",
    "-",
  );
  const long = fc
    .tuple(fc.string(), piece, fc.constantFrom(1, 30, 10_000, 200_000))
    .map(([start, repeated, times]) => start + repeated.repeat(times));
  const value = fc.oneof(fc.jsonValue({ maxDepth: 2 }), fc.string({ unit: "binary" }), long);
  const note = fc.oneof(value, fc.record({ text: value, createdAt: value, pinned: value }));
  const key = fc.constantFrom(...Object.keys(fields("1")), "notes", "__proto__", "toString");
  await fc.assert(
    fc.asyncProperty(key, value, fc.array(note, { maxLength: 3 }), async (field, held, notes) => {
      const backup = await readEntries([{ ...fields("1"), notes, [field]: held }], held);
      expect(backup.entries.length + backup.skippedEntries.count).toBe(1);
      expect(JSON.stringify(backup.skippedEntries).length).toBeLessThan(1000);
    }),
    { numRuns: 500 },
  );
});
