import { expect, test } from "vitest";
import { EXPORTED, fields, NOW, readEntries } from "@/backup/backup.testkit";

async function readNotes(notes, exportedAt) {
  return (await readEntries([{ ...fields("1"), notes }], exportedAt)).entries[0].notes;
}

test.each([
  ["2026-05-04T10:00:00+02:00", "2026-05-04T08:00:00.000Z"],
  [" 2026-05-04 10:00:00Z", "2026-05-04T10:00:00.000Z"],
  ["2026-05-04T10:00:00.000-0130", "2026-05-04T11:30:00.000Z"],
  ["2026-05-04", "2026-05-04T00:00:00.000Z"],
  ["2024-02-29T10:00:00.000Z", "2024-02-29T10:00:00.000Z"],
  ["2026-02-29T10:00:00.000Z", EXPORTED],
  ["2026-04-31T10:00:00.000Z", EXPORTED],
  ["2026-05-04T24:30:00.000Z", EXPORTED],
  ["01/02/2026", EXPORTED],
  [1700000000, EXPORTED],
  [undefined, EXPORTED],
])("a note dated %j is stored as %s", async (createdAt, stored) => {
  expect(await readNotes([{ text: "gate", createdAt }])).toEqual([
    { text: "gate", createdAt: stored },
  ]);
});

test("a note with no date in a file with no date is dated now", async () => {
  expect(await readNotes([{ text: "gate" }], null)).toEqual([
    { text: "gate", createdAt: NOW.toISOString() },
  ]);
});

test.each([[["gate"]], ["gate"], [{ text: "gate" }]])(
  "takes notes written as %j",
  async (notes) => {
    expect(await readNotes(notes)).toEqual([{ text: "gate", createdAt: EXPORTED }]);
  },
);

// The file was exported on the 6th.
test.each([
  ["by date", [1, 3, 2], "bca"],
  ["with ties as the file has them", [1, 2, 1, 2], "bdac"],
  ["as the file has them when one is dated after the export", [1, 7, 2], "abc"],
])("orders notes %s", async (_, days, order) => {
  const notes = days.map((day, at) => ({ text: "abcd"[at], createdAt: `2027-01-0${day}` }));
  expect((await readNotes(notes)).map(({ text }) => text).join("")).toBe(order);
});
