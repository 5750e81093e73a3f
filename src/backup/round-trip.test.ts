import fc from "fast-check";
import { expect, test, vi } from "vitest";
import { checkEntry } from "@/model/entry";
import { checkNote } from "@/model/text";
import { openNodeSqlite } from "@/storage/node-sqlite.testkit";
import { openSqliteStorage } from "@/storage/sqlite-storage";
import { addNote, saveEntry } from "@/store/plans";
import { directoryOf, listed, openStore } from "@/store/store.testkit";
import { NOW } from "./backup.testkit";
import { importEntries } from "./import-plan";
import { readBackup } from "./reading/read-backup";
import { writeBackup } from "./write-backup";

function accepted(input, check) {
  return input
    .map(check)
    .filter(({ ok }) => ok)
    .map(({ value }) => value);
}

const awkward = fc.constantFrom("\0", "\ud83d", "\udc00", '"', "\\", "\n", " ", "\ufeff", "😀");
const text = fc.string({
  unit: fc.oneof(fc.string({ unit: "binary", minLength: 1, maxLength: 1 }), awkward),
});
const entry = accepted(
  fc.record({
    code: fc.stringMatching(/^\d{1,6}$/),
    name: text,
    phone: fc.stringMatching(/^\+?[\d ().-]{3,22}$/),
    jobTitle: text,
    company: text,
  }),
  checkEntry,
);
// Three times only, so that ties are common.
const note = fc.record({
  text: accepted(text, checkNote),
  year: fc.constantFrom(2025, 2026, 2099),
  isPinned: fc.boolean(),
});
// Times run in order, unless the clock was ahead and has been set back.
const history = fc
  .array(note)
  .map((notes) =>
    notes.some(({ year }) => year === 2099) ? notes : [...notes].sort((a, b) => a.year - b.year),
  );
const list = fc.uniqueArray(fc.record({ fields: entry, notes: history }), {
  selector: ({ fields }) => fields.code,
});

test("export then import gives back every field of any list, and its notes' order and pins", async () => {
  await fc.assert(
    fc.asyncProperty(list, async (people) => {
      let year = 2025;
      const oldPhone = await openStore(
        await openSqliteStorage(openNodeSqlite()),
        () => `${year}-01-01T00:00:00.000Z`,
      );
      for (const { fields, notes } of people) {
        const { putEntries } = await oldPhone.write(
          saveEntry({ id: null, fields, sourceContactId: null, note: null }),
        );
        for (const written of notes) {
          year = written.year;
          const { putNotes } = await oldPhone.write(addNote(putEntries[0].id, written.text));
          await oldPhone.write(() => ({
            putNotes: [{ ...putNotes[0], isPinned: written.isPinned }],
          }));
        }
      }

      const { bytes } = writeBackup(oldPhone.state.getState(), NOW);
      const { entries } = (await readBackup(bytes, NOW)).value;
      const newPhone = await openStore(await openSqliteStorage(openNodeSqlite()));
      await newPhone.write(importEntries(entries, "replaceAll"));
      await newPhone.open();
      expect(listed(newPhone.state.getState())).toEqual(listed(oldPhone.state.getState()));
    }),
  );
});

test("the file has the documented shape, a local date in its name and UTC inside", () => {
  vi.stubEnv("TZ", "Pacific/Auckland");
  const file = writeBackup(
    directoryOf([{ code: "05", name: "Ana", notes: ["gate"] }]),
    new Date("2027-01-05T20:00:00Z"),
  );
  vi.unstubAllEnvs();
  expect(file.name).toBe("speeddial-20270106.json");
  expect(JSON.parse(Buffer.from(file.bytes))).toEqual({
    format: "speeddial-export",
    version: 1,
    exportedAt: "2027-01-05T20:00:00.000Z",
    entries: [
      {
        code: "05",
        name: "Ana",
        phone: "555-0100",
        jobTitle: null,
        company: null,
        notes: [{ text: "gate", createdAt: "2027-01-06T09:00:00.000Z" }],
      },
    ],
  });
});
