import { readFileSync } from "node:fs";
import { afterEach, expect, test, vi } from "vitest";
import { fields, fileText, NOW, readEntries, readText } from "@/backup/backup.testkit";
import cases from "@/backup/cases/backups.json";
import { importEntries } from "@/backup/import-plan";
import { createMemoryStorage } from "@/storage/memory-storage";
import { listed, openStore } from "@/store/store.testkit";
import { readBackup } from "./read-backup";

const VERSION_1 = readFileSync("src/backup/fixtures/version-1.json", "utf8");

afterEach(() => vi.restoreAllMocks());

test.each(cases.filter((c) => !c.refused))(
  "reads a file with: $why",
  async ({ text, codes, skipped, skippedNotes = 0 }) => {
    const backup = (await readText(text)).value;
    expect(backup.entries.map(({ code }) => code)).toEqual(codes);
    expect([backup.skippedEntries.count, backup.skippedNotes.count]).toEqual([
      skipped,
      skippedNotes,
    ]);
  },
);

test.each(cases.filter((c) => c.refused))("refuses a file that is: $why", async ({ why, text }) => {
  const causes = {
    "newer version": "version",
    "cut short": "broken",
    empty: "empty",
    unrelated: "otherApp",
  };
  expect(await readText(text)).toEqual({ ok: false, fault: causes[why] });
});

test.each([
  ["a photo", "otherKind", readFileSync("assets/icon.png")],
  ["a contact card", "otherKind", Buffer.from("BEGIN:VCARD\r\nFN:Ana\r\nEND:VCARD\r\n")],
  ["a table", "otherKind", Buffer.from("code,name,phone\n22,Ana,555-0143\n")],
  ["a table from Excel", "otherKind", Buffer.from("22;José;555-0143\r\n", "latin1")],
  ["a backup saved as UTF-16", "encoding", Buffer.from(`\ufeff${VERSION_1}`, "utf16le")],
  ["a backup saved as Latin-1", "encoding", Buffer.from(fileText([fields("1", "José")]), "latin1")],
  ["a version in quotes", "broken", Buffer.from(fileText([]).replace(":1,", ':"1",'))],
  ["a bare list", "otherApp", Buffer.from("[]")],
  ["null", "otherApp", Buffer.from("null")],
  ["a backup whose entries are no list", "noList", Buffer.from(fileText({}))],
  ["a backup without entries", "noList", Buffer.from(fileText())],
])("refuses %s as %s", async (_, fault, bytes) => {
  expect(await readBackup(bytes, NOW)).toEqual({ ok: false, fault });
});

test("a version 1 backup imports whole", async () => {
  const store = await openStore(createMemoryStorage());
  await store.write(importEntries((await readText(VERSION_1)).value.entries, "replaceAll"));
  expect(listed(store.state.getState())).toEqual(JSON.parse(VERSION_1).entries);
});

test("names each skipped entry by its code and name, and says why", async () => {
  const { skippedEntries } = await readEntries([
    fields("1", "Ana"),
    7,
    { ...fields("2", "Bob"), phone: 5550100 },
    { ...fields("3", "Cy\n\u202eLee"), company: {} },
    fields(1.5, "Di"),
    fields("1", "Ed"),
  ]);
  expect(skippedEntries.described.map(Object.values)).toEqual([
    [2, "", "", { kind: "notAnEntry" }],
    [3, "2", "Bob", { kind: "phoneAsNumber" }],
    [4, "3", "Cy Lee", { kind: "notText", field: "company" }],
    [5, "1.5", "Di", { kind: "invalid", field: "code", fault: { kind: "codeNotDigits" } }],
    [6, "1", "Ed", { kind: "repeatedCode" }],
  ]);
});

test("an imported name loses its line breaks and direction overrides", async () => {
  const { entries } = await readEntries([
    { ...fields("1", "Ana\r\nRuiz"), company: "\u202eDepot" },
  ]);
  expect(entries).toMatchObject([{ name: "Ana Ruiz", company: "Depot" }]);
});

test("on a slow phone, reading reports its progress and lets other work run between slices", async () => {
  let clock = 0;
  vi.spyOn(Date, "now").mockImplementation(() => (clock += 30));
  const log = [];
  const text = fileText(["1", "2", "3", "4"].map((code) => fields(code)));
  await readBackup(Buffer.from(text), NOW, (fraction) => {
    log.push(fraction);
    setTimeout(() => log.push("drawn"));
  });
  expect(log).toEqual([0.5, "drawn", 1, "drawn"]);
});
