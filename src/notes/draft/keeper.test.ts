import fc from "fast-check";
import { expect, test } from "vitest";
import { entryWith, noteOn } from "@/model/records.testkit";
import { openNodeSqlite } from "@/storage/node-sqlite.testkit";
import { openSqliteStorage } from "@/storage/sqlite-storage";
import { draftCountOf, draftsOf, notesOf } from "@/store/directory";
import { deleteEntry, deleteNote } from "@/store/plans";
import { openStore } from "@/store/store.testkit";
import { createDraftKeeper } from "./keeper";

const ana = entryWith("22");
const gate = noteOn(ana, "gate");
const NEW = { id: ana.id, speedDialId: ana.id };
const EDIT = { id: gate.id, speedDialId: ana.id };

async function start() {
  const sqlite = await openSqliteStorage(openNodeSqlite());
  await sqlite.commit({ putEntries: [ana], putNotes: [gate] });
  const disk = { isFull: false, commits: [] };
  async function commit(change) {
    disk.commits.push(change);
    if (disk.isFull) throw new Error("disk full");
    await sqlite.commit(change);
  }
  const store = await openStore({ ...sqlite, commit });
  const keeper = createDraftKeeper(store);

  /** What a restart would find, once every waiting write has had its turn. */
  async function stored() {
    await new Promise(setImmediate);
    const { notes, drafts } = await sqlite.load();
    expect(new Set(draftsOf(store.state.getState(), ana.id))).toEqual(new Set(drafts));
    return { notes: notes.map(({ text }) => text), drafts: drafts.map(({ text }) => text) };
  }
  return { store, keeper, disk, stored };
}

test("a burst of typing is one write, of the latest text", async () => {
  const { keeper, disk, stored } = await start();
  for (const text of ["a", "al", "ala", "alarm "]) keeper.type(NEW, text);
  expect(await stored()).toEqual({ notes: ["gate"], drafts: ["alarm "] });
  expect(disk.commits).toHaveLength(1);
  expect(keeper.unstored.getState().size).toBe(0);
});

test("storing a draft leaves the entries, their index and the notes as the same objects", async () => {
  const { store, keeper, stored } = await start();
  const before = store.state.getState();
  keeper.type(EDIT, "gate 4");
  await stored();
  const after = store.state.getState();
  expect(Object.keys(after).filter((part) => after[part] !== before[part])).toEqual(["drafts"]);
});

test("a stray space is not counted as a draft, and an emptied note is", async () => {
  const { store, keeper, stored } = await start();
  keeper.type(NEW, " \n");
  keeper.type(EDIT, "");
  await stored();
  expect(draftCountOf(store.state.getState(), ana.id)).toBe(1);
});

test.each([
  [NEW, ["gate", "door"]],
  [EDIT, ["door"]],
])("a save ends its draft in the same transaction", async (place, notes) => {
  const { keeper, disk, stored } = await start();
  keeper.type(place, "door ");
  await stored();
  await keeper.save({ ...place, text: "door " }, "door");
  expect(await stored()).toEqual({ notes, drafts: [] });
  expect(disk.commits).toHaveLength(2);
});

test.each([
  ["door then", NEW, { notes: ["gate", "door"], drafts: ["then"] }],
  ["door ", NEW, { notes: ["gate", "door"], drafts: [] }],
  ["the door", NEW, { notes: ["gate", "door"], drafts: ["the door"] }],
  ["door 4", EDIT, { notes: ["door"], drafts: ["door 4"] }],
])("typing on to %j while 'door' is saved loses nothing", async (typed, place, expected) => {
  const { keeper, stored } = await start();
  keeper.type(place, "door");
  const saving = keeper.save({ ...place, text: "door" }, "door");
  keeper.type(place, typed);
  await saving;
  expect(await stored()).toEqual(expected);
});

test("a save or a discard that fails keeps the draft", async () => {
  const { keeper, disk, stored } = await start();
  keeper.type(EDIT, "door");
  await stored();
  disk.isFull = true;
  await expect(keeper.save({ ...EDIT, text: "door" }, "door")).rejects.toThrow("disk full");
  await expect(keeper.discard(EDIT)).rejects.toThrow("disk full");
  expect(await stored()).toEqual({ notes: ["gate"], drafts: ["door"] });
});

test("a draft that cannot be stored keeps its text and its error until a retry works", async () => {
  const { keeper, disk, stored } = await start();
  disk.isFull = true;
  keeper.type(NEW, "al");
  await stored();
  keeper.type(NEW, "alarm");
  expect(keeper.unstored.getState().get(NEW.id)).toMatchObject({
    text: "alarm",
    error: new Error("disk full"),
  });
  expect((await stored()).drafts).toEqual([]);
  disk.isFull = false;
  keeper.retry();
  expect((await stored()).drafts).toEqual(["alarm"]);
  expect(keeper.unstored.getState().size).toBe(0);
});

test.each([
  ["its note", deleteNote(gate), ["new"]],
  ["its entry", deleteEntry(ana), []],
  ["the whole list", () => ({ deleteAllEntries: true }), []],
])("deleting %s ends a draft whose write is still waiting", async (_, plan, drafts) => {
  const { store, keeper, stored } = await start();
  keeper.type(EDIT, "ed");
  await stored();
  const deleting = store.write(plan);
  keeper.type(EDIT, "edit");
  keeper.type(NEW, "new");
  await deleting;
  expect(await stored()).toEqual({ notes: [], drafts });
  expect(keeper.unstored.getState().size).toBe(0);
});

test("however typing, saves and failures interleave, each letter is kept exactly once", async () => {
  const step = fc.tuple(fc.constantFrom("key", "key", "add", "disk"), fc.nat(40));
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 40, size: "max" }), async (steps) => {
      const { store, keeper, disk, stored } = await start();
      function field() {
        const typed = keeper.unstored.getState().get(NEW.id);
        return (typed ?? draftsOf(store.state.getState(), ana.id)[0])?.text ?? "";
      }
      let letters = "";
      let isSaving = false;
      for (const [action, pause] of steps) {
        if (action === "disk") disk.isFull = !disk.isFull;
        if (action === "key") {
          letters += String.fromCharCode(48 + letters.length);
          keeper.type(NEW, field() + letters.at(-1));
        }
        if (action === "add" && !isSaving && field()) {
          isSaving = true;
          const saving = keeper.save({ ...NEW, text: field() }, field());
          void Promise.allSettled([saving]).then(() => (isSaving = false));
        }
        for (let turn = 0; turn < pause; turn++) await Promise.resolve();
      }
      await stored();
      disk.isFull = false;
      keeper.retry();
      const { notes, drafts } = await stored();
      expect([...notes, ...drafts].join("")).toBe(`gate${letters}`);
      expect(notesOf(store.state.getState(), ana.id)).toHaveLength(notes.length);
    }),
  );
});
