import { beforeEach, describe, expect, test } from "vitest";
import { entryWith, noteOn } from "@/model/records.testkit";
import { createMemoryStorage } from "./memory-storage";
import { openNodeSqlite } from "./node-sqlite.testkit";
import { listNamed, replaceAllWith } from "./replace-all.testkit";
import { openSqliteStorage } from "./sqlite-storage";

const ana = entryWith("22", { name: "Ana", company: "Bakery" });
const bob = entryWith("022");
const gate = noteOn(ana, "gate");
const dog = noteOn(ana, "dog");
const desk = noteOn(bob, "desk");
const START = {
  entries: [ana, bob],
  notes: [gate, dog, desk],
  drafts: [],
  settings: { language: "fr" },
};

describe.each([
  ["in memory", async () => createMemoryStorage()],
  ["on SQLite", () => openSqliteStorage(openNodeSqlite())],
])("storage %s", (_, open) => {
  let storage;

  beforeEach(async () => {
    storage = await open();
    await storage.commit({
      putEntries: START.entries,
      putNotes: START.notes,
      putSettings: START.settings,
    });
  });

  test("starts empty", async () => {
    expect(await (await open()).load()).toEqual({
      entries: [],
      notes: [],
      drafts: [],
      settings: {},
    });
  });

  test("gives back what was put", async () => {
    expect(await storage.load()).toEqual(START);
  });

  test.each([
    "'); DROP TABLE Note; --",
    '{"a":[1]}',
    "null",
    "007",
    "1e3",
    "\\u0041 \\",
    "שלום 👩‍👩‍👧\r\n\t\u2028\u0001",
  ])("keeps the text %j as text", async (text) => {
    const entry = entryWith("5", { name: text, company: text });
    const note = noteOn(entry, text);
    await storage.commit({ putEntries: [entry], putNotes: [note] });
    const { entries, notes } = await storage.load();
    expect([entries.at(-1), notes.at(-1)]).toEqual([entry, note]);
  });

  test("keeps an updated entry's notes", async () => {
    const renamed = { ...ana, code: "7", company: null };
    await storage.commit({ putEntries: [renamed] });
    expect(await storage.load()).toEqual({ ...START, entries: [renamed, bob] });
  });

  test("keeps an edited note in its place", async () => {
    const edited = { ...gate, text: "new gate" };
    await storage.commit({ putNotes: [edited] });
    expect((await storage.load()).notes).toEqual([edited, dog, desk]);
  });

  test("keeps a pin", async () => {
    const pinned = { ...dog, isPinned: true };
    await storage.commit({ putNotes: [pinned] });
    expect((await storage.load()).notes).toEqual([gate, pinned, desk]);
  });

  describe("with a draft of a new note and one of an edit", () => {
    const fresh = { id: ana.id, speedDialId: ana.id, text: "007" };
    const edit = { id: gate.id, speedDialId: ana.id, text: "" };

    beforeEach(() => storage.commit({ putDrafts: [fresh, edit] }));

    test.each([
      ["saving their entry and note", { putEntries: [ana], putNotes: [gate] }, [fresh, edit]],
      ["ending one", { deleteDrafts: [fresh] }, [edit]],
      ["deleting the note", { deleteNotes: [gate] }, [fresh]],
      ["deleting the entry", { deleteEntries: [ana] }, []],
      ["replacing the entry", { deleteEntries: [ana], putEntries: [ana] }, []],
      ["storing them too late", { deleteAllEntries: true, putDrafts: [fresh, edit] }, []],
    ])("%s leaves the right ones", async (_what, change, left) => {
      await storage.commit(change);
      expect((await storage.load()).drafts).toEqual(left);
    });
  });

  test("deletes one note", async () => {
    await storage.commit({ deleteNotes: [dog] });
    expect(await storage.load()).toEqual({ ...START, notes: [gate, desk] });
  });

  test("deletes an entry with its notes, and frees its code in the same change", async () => {
    const successor = entryWith("22", { id: "successor" });
    await storage.commit({ deleteEntries: [ana], putEntries: [successor] });
    expect(await storage.load()).toEqual({ ...START, entries: [bob, successor], notes: [desk] });
  });

  test("deletes all entries and keeps the language", async () => {
    await storage.commit({ deleteAllEntries: true });
    expect(await storage.load()).toEqual({ ...START, entries: [], notes: [] });
  });

  test("replaces a setting", async () => {
    await storage.commit({ putSettings: { language: "es" } });
    expect((await storage.load()).settings).toEqual({ language: "es" });
  });

  test.each([
    [
      "a taken code",
      { deleteEntries: [bob], putEntries: [entryWith("1"), entryWith("22", { id: "other" })] },
    ],
    ["a note with no entry", { deleteAllEntries: true, putEntries: [bob], putNotes: [gate] }],
  ])("refuses all of a change with %s", async (_what, change) => {
    await expect(storage.commit(change)).rejects.toThrow();
    expect(await storage.load()).toEqual(START);
  });
});

test("SQLite reports a large write's progress, and keeps its rows in order", async () => {
  const storage = await openSqliteStorage(openNodeSqlite());
  const list = listNamed("large", 2000);
  const shares = [];
  await storage.commit(replaceAllWith(list), (share) => shares.push(share));
  expect(shares).toEqual([0.25, 0.5, 0.75, 1]);
  expect(await storage.load()).toEqual(list);
});
