import { expect, test } from "vitest";
import { entryWith } from "@/model/records.testkit";
import { createMemoryStorage } from "@/storage/memory-storage";
import { notesOf } from "./directory";
import { createDirectoryStore } from "./directory-store";
import { addNote, deleteEntry, deleteNote, editNote, pinNote, saveEntry } from "./plans";
import { listed, openStore } from "./store.testkit";

function newEntry(code, more = {}) {
  return saveEntry({
    id: null,
    fields: entryWith(code),
    sourceContactId: null,
    note: null,
    ...more,
  });
}

test("writes run in turn, and one that fails does not stop the next", async () => {
  const store = await openStore(createMemoryStorage());
  const results = await Promise.allSettled(
    ["1", "1", "2"].map((code) => store.write(newEntry(code))),
  );
  expect(results.map(({ status }) => status)).toEqual(["fulfilled", "rejected", "fulfilled"]);
  expect(listed(store.state.getState()).map(({ code }) => code)).toEqual(["1", "2"]);
});

test("nothing can be written over a list that failed to load", async () => {
  const storage = { ...createMemoryStorage(), load: () => Promise.reject(new Error("unreadable")) };
  const store = createDirectoryStore(async () => storage, {});
  await expect(store.open()).rejects.toThrow("unreadable");
  await expect(store.write(newEntry("1"))).rejects.toThrow("not open");
});

test("an edit keeps the entry's id, source and creation time", async () => {
  let now = "2027-01-01T00:00:00.000Z";
  const store = await openStore(createMemoryStorage(), () => now);
  const [first] = (await store.write(newEntry("1", { sourceContactId: "c7" }))).putEntries;
  now = "2027-02-02T00:00:00.000Z";
  await store.write(
    newEntry("1", { id: first.id, fields: entryWith("9", { phone: "+1 (555) 01" }) }),
  );
  expect([...store.state.getState().entries.values()]).toEqual([
    {
      ...first,
      code: "9",
      name: "Person 9",
      phone: "+1 (555) 01",
      phoneDigits: "155501",
      updatedAt: now,
    },
  ]);
});

test("a note counts as edited only when its text changed", async () => {
  let now = "2027-01-01T00:00:00.000Z";
  const store = await openStore(createMemoryStorage(), () => now);
  const [{ id }] = (await store.write(newEntry("1"))).putEntries;
  const [note] = (await store.write(addNote(id, "gate"))).putNotes;
  now = "2027-02-02T00:00:00.000Z";
  await store.write(editNote(note, "gate"));
  expect(notesOf(store.state.getState(), id)).toEqual([note]);
  await store.write(editNote(note, "door"));
  expect(notesOf(store.state.getState(), id)).toEqual([{ ...note, text: "door", updatedAt: now }]);
});

async function storeWithNote(now?) {
  const store = await openStore(createMemoryStorage(), now);
  const [entry] = (await store.write(newEntry("1"))).putEntries;
  const [note] = (await store.write(addNote(entry.id, "gate"))).putNotes;
  return { store, entry, note, notes: () => notesOf(store.state.getState(), entry.id) };
}

test("a new note goes first when the clock was set back, after a restart too", async () => {
  let now = "2036-01-01T00:00:00.000Z";
  const { store, entry, notes } = await storeWithNote(() => now);
  now = "2027-01-01T00:00:00.000Z";
  await store.write(addNote(entry.id, "parcel"));
  expect(notes()).toMatchObject([{ text: "parcel" }, { text: "gate" }]);
  await store.open();
  expect(notes()).toMatchObject([{ text: "parcel" }, { text: "gate" }]);
});

test("a pin and an edit made from one view of a note both hold", async () => {
  const { store, note, notes } = await storeWithNote();
  await Promise.all([store.write(pinNote(note, true)), store.write(editNote(note, "door"))]);
  expect(notes()).toMatchObject([{ text: "door", isPinned: true }]);
  await store.write(pinNote(note, false));
  expect(notes()).toMatchObject([{ text: "door", isPinned: false }]);
});

test("a late pin or edit does not bring a deleted note back", async () => {
  const { store, note, notes } = await storeWithNote();
  const plans = [deleteNote(note), pinNote(note, true), editNote(note, "door")];
  await Promise.all(plans.map((plan) => store.write(plan)));
  expect(notes()).toEqual([]);
});

test("a directory stays as it was through later changes", async () => {
  const { store, entry, note } = await storeWithNote();
  const before = store.state.getState();
  const plans = [
    addNote(entry.id, "dog"),
    editNote(note, "x"),
    deleteNote(note),
    deleteEntry(entry),
  ];
  for (const plan of plans) {
    await store.write(plan);
    expect(notesOf(before, entry.id)).toEqual([note]);
  }
});
