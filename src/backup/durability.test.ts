import fc from "fast-check";
import { expect, test } from "vitest";
import { findByCode } from "@/model/code-index";
import { MORNING } from "@/model/records.testkit";
import { openNodeSqlite } from "@/storage/node-sqlite.testkit";
import { openSqliteStorage } from "@/storage/sqlite-storage";
import { notesOf } from "@/store/directory";
import { addNote, deleteEntry, deleteNote, editNote, saveEntry, setLanguage } from "@/store/plans";
import { listed, openStore } from "@/store/store.testkit";
import { backupEntry, fields } from "./backup.testkit";
import { importEntries } from "./import-plan";

const STORED = [backupEntry("1", "Ana", ["dog", "gate"]), backupEntry("2", "Bob")];
const FILE = [backupEntry("1", "Cy", ["desk"]), backupEntry("3", "Di", ["door"])];

function save(id, entryFields, note = null) {
  return saveEntry({ id, fields: entryFields, sourceContactId: null, note });
}

async function storeWithFaults() {
  const fault = { callsLeft: Infinity };
  const connection = openNodeSqlite(":memory:", () => {
    if (fault.callsLeft-- === 0) throw new Error("disk full");
  });
  const storage = await openSqliteStorage(connection);
  const store = await openStore(storage);
  await store.write(importEntries(STORED, "replaceAll"));
  await store.write(setLanguage("fr"));
  return { store, storage, fault };
}

test.each([
  ["keepExisting", { added: 1, replaced: 0, kept: 1, deleted: 0 }, [...STORED, FILE[1]]],
  ["useImported", { added: 1, replaced: 1, kept: 0, deleted: 0 }, [FILE[0], STORED[1], FILE[1]]],
  ["replaceAll", { added: 2, replaced: 0, kept: 0, deleted: 2 }, FILE],
])("importing with %s counts %j and keeps the language", async (mode, tally, list) => {
  const { store } = await storeWithFaults();
  expect((await store.write(importEntries(FILE, mode))).tally).toEqual(tally);
  expect(listed(store.state.getState())).toEqual(list);
  expect(store.state.getState().settings).toEqual({ language: "fr" });
});

test.each([
  ["a new entry with its note", 4, () => save(null, fields("9"), "extension")],
  ["an edit", 3, (ana) => save(ana.id, fields("9"))],
  ["a delete", 3, deleteEntry],
  ["a note", 3, (ana) => addNote(ana.id, "new")],
  ["Merge, keeping", 4, () => importEntries(FILE, "keepExisting")],
  ["Merge, replacing", 5, () => importEntries(FILE, "useImported")],
  ["Replace all", 5, () => importEntries(FILE, "replaceAll")],
])(
  "%s leaves the old state whichever of its %i storage calls fails",
  async (_, callCount, planFor) => {
    const { store, storage, fault } = await storeWithFaults();
    const before = await storage.load();
    const plan = planFor(findByCode(store.state.getState().index, "1"));
    for (let failing = 0; failing < callCount; failing++) {
      fault.callsLeft = failing;
      await expect(store.write(plan)).rejects.toThrow();
      expect(listed(store.state.getState())).toEqual(STORED);
      expect(await storage.load()).toEqual(before);
    }
    fault.callsLeft = callCount;
    await store.write(plan);
    expect(fault.callsLeft).toBe(0);
    expect(listed(store.state.getState())).not.toEqual(STORED);
  },
);

/** Each action changes the plain reference, a map from code to entry, and returns the store's plan. */
const ACTIONS = {
  save({ plain, code, entry, text, other }) {
    const target = plain.has(other) ? code : other;
    const notes = plain.get(code)?.notes ?? [];
    plain.delete(code);
    plain.set(target, { ...fields(target, text), notes });
    return save(entry?.id ?? null, fields(target, text));
  },
  delete: ({ plain, code, entry }) => plain.delete(code) && deleteEntry(entry),
  addNote: ({ plain, code, entry, text }) =>
    plain.get(code)?.notes.unshift({ text, createdAt: MORNING }) && addNote(entry.id, text),
  editNote: ({ plain, code, note, at, text }) =>
    note && Object.assign(plain.get(code).notes[at], { text }) && editNote(note, text),
  deleteNote: ({ plain, code, note, at }) =>
    note && plain.get(code).notes.splice(at, 1) && deleteNote(note),
  import({ plain, file, mode }) {
    if (mode === "replaceAll") plain.clear();
    for (const entry of structuredClone(file)) {
      if (mode !== "keepExisting" || !plain.has(entry.code)) plain.set(entry.code, entry);
    }
    return importEntries(file, mode);
  },
};

test("random saves, edits, notes, deletes, imports and restarts agree with a plain reference", async () => {
  const code = fc.constantFrom("1", "01", "2", "10", "100");
  const text = fc.stringMatching(/^[a-z]{1,4}$/);
  const step = fc.record({
    action: fc.constantFrom(...Object.keys(ACTIONS), "save", "addNote", "restart"),
    code,
    other: code,
    text,
    at: fc.nat(2),
    mode: fc.constantFrom("keepExisting", "useImported", "replaceAll"),
    file: fc.uniqueArray(
      fc.tuple(code, text, fc.array(text)).map((parts) => backupEntry(...parts)),
      { selector: (entry) => entry.code, maxLength: 4 },
    ),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 50, size: "max" }), async (steps) => {
      const connection = openNodeSqlite();
      let store = await openStore(await openSqliteStorage(connection));
      const plain = new Map();
      for (const next of [...steps, { action: "restart", code: "1" }]) {
        const directory = store.state.getState();
        const entry = findByCode(directory.index, next.code);
        const note = entry && notesOf(directory, entry.id)[next.at];
        const plan = ACTIONS[next.action]?.({ ...next, plain, entry, note });
        if (plan) await store.write(plan);
        if (next.action === "restart") store = await openStore(await openSqliteStorage(connection));
        const expected = [...plain.values()].sort(
          (a, b) => a.code - b.code || a.code.length - b.code.length,
        );
        expect(listed(store.state.getState())).toEqual(expected);
      }
    }),
  );
});
