import { readFileSync } from "node:fs";
import fc from "fast-check";
import { expect, test } from "vitest";
import { createMemoryStorage } from "@/storage/memory-storage";
import { listed, openStore } from "@/store/store.testkit";
import { fields, NOW, readText } from "./backup.testkit";
import cases from "./cases/backups.json";
import { chooseBackup } from "./choose-backup";
import { importEntries } from "./import-plan";
import { readBackup } from "./read-backup";

const VERSION_1 = readFileSync(new URL("fixtures/version-1.json", import.meta.url));
const EXPORTED = "2027-01-06T09:00:00.000Z";

function readEntries(entries, exportedAt = EXPORTED) {
  return readText(JSON.stringify({ format: "speeddial-export", version: 1, exportedAt, entries }))
    .value;
}

test.each(cases.filter((c) => !c.refused))(
  "reads a file with: $why",
  ({ text, codes, skipped, skippedNotes = 0 }) => {
    const backup = readText(text).value;
    expect(backup.entries.map(({ code }) => code)).toEqual(codes);
    expect([backup.skippedEntries.length, backup.skippedNotes.length]).toEqual([
      skipped,
      skippedNotes,
    ]);
  },
);

test.each(cases.filter((c) => c.refused))("refuses a file that is: $why", ({ why, text }) => {
  const causes = {
    "newer version": "version",
    "cut short": "notJson",
    empty: "notJson",
    unrelated: "format",
  };
  expect(readText(text)).toEqual({ ok: false, fault: causes[why] });
});

test.each([
  ["encoding", Buffer.from(`\ufeff${VERSION_1}`, "utf16le")],
  ["encoding", Buffer.from('{"name":"José"}', "latin1")],
  ["format", Buffer.from("[]")],
  ["format", Buffer.from("null")],
  ["noList", Buffer.from('{"format":"speeddial-export","version":1,"entries":{}}')],
])("names the cause: %s", (fault, bytes) => {
  expect(readBackup(bytes, NOW)).toEqual({ ok: false, fault });
});

test("a version 1 backup imports whole", async () => {
  const store = await openStore(createMemoryStorage());
  await store.write(importEntries(readBackup(VERSION_1, NOW).value.entries, "replaceAll"));
  expect(listed(store.state.getState())).toEqual(JSON.parse(VERSION_1).entries);
});

test("says where and why each entry was skipped", () => {
  const entries = [
    fields("1"),
    7,
    { ...fields("2"), phone: 5550100 },
    { ...fields("3"), company: {} },
    fields(1.5),
    fields("1"),
    { ...fields("4"), phone: "*1" },
  ];
  expect(readEntries(entries).skippedEntries).toEqual([
    { position: 2, reason: { kind: "notAnEntry" } },
    { position: 3, reason: { kind: "phoneAsNumber" } },
    { position: 4, reason: { kind: "notText", field: "company" } },
    { position: 5, reason: { kind: "invalid", field: "code", fault: { kind: "codeNotDigits" } } },
    { position: 6, reason: { kind: "repeatedCode" } },
    {
      position: 7,
      reason: {
        kind: "invalid",
        field: "phone",
        fault: { kind: "phoneCharacter", character: "*" },
      },
    },
  ]);
});

test.each([
  ["2026-05-04T10:00:00+02:00", "2026-05-04T08:00:00.000Z"],
  [" 2026-05-04 10:00:00Z", "2026-05-04T10:00:00.000Z"],
  ["2026-05-04T10:00:00.000-0130", "2026-05-04T11:30:00.000Z"],
  ["2026-05-04", "2026-05-04T00:00:00.000Z"],
  ["2026-02-30T10:00:00Z", EXPORTED],
  ["01/02/2026", EXPORTED],
  [1700000000, EXPORTED],
  [undefined, EXPORTED],
])("a note dated %j is stored as %s", (createdAt, stored) => {
  const { entries } = readEntries([{ ...fields("1"), notes: [{ text: "gate", createdAt }] }]);
  expect(entries[0].notes).toEqual([{ text: "gate", createdAt: stored }]);
});

test("a note with no date in a file with no date is dated now", () => {
  const { entries } = readEntries([{ ...fields("1"), notes: [{ text: "gate" }] }], null);
  expect(entries[0].notes[0].createdAt).toBe(NOW.toISOString());
});

test.each([
  [64 * 2 ** 20, ["read", "discard"], undefined],
  [64 * 2 ** 20 + 1, ["discard"], "tooLarge"],
])("a file of %i bytes gets %j", async (size, expected, fault) => {
  const log = [];
  const file = {
    size,
    read: async () => log.push("read") && VERSION_1,
    discard: () => log.push("discard"),
  };
  const result = await chooseBackup({ choose: async () => file });
  expect([log, result.fault]).toEqual([expected, fault]);
});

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
        const read = readBackup(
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
  expect([...seen].sort()).toEqual([
    "encoding",
    "format",
    "noList",
    "notJson",
    "preview",
    "version",
  ]);
});
