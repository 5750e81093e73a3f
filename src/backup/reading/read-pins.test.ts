import { expect, test } from "vitest";
import { fields, readEntries } from "@/backup/backup.testkit";

test("only true pins a note", async () => {
  const notes = [true, false, "false", 1, null].map((pinned) => ({ text: String(pinned), pinned }));
  const [entry] = (await readEntries([{ ...fields("1"), notes }])).entries;
  expect(entry.notes.map((note) => "pinned" in note)).toEqual([true, false, false, false, false]);
});
