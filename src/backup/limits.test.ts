import { afterEach, expect, test, vi } from "vitest";
import { directoryOf } from "@/store/store.testkit";
import { fields, fileText, NOW, readText } from "./backup.testkit";
import { LIMITS, isOverSizeLimit } from "./limits";
import { chooseBackup } from "./reading/choose-backup";
import { writeBackup } from "./write-backup";

afterEach(() => vi.restoreAllMocks());

function choose(bytes, size = bytes.length, log = []) {
  const file = {
    size,
    read: async () => log.push("read") && bytes,
    discard: () => log.push("discard"),
  };
  return chooseBackup({ choose: async () => file });
}

test.each([
  [64 * 2 ** 20, ["read", "discard"], undefined],
  [64 * 2 ** 20 + 1, ["discard"], "megabytes"],
])("a file of %i bytes gets %j", async (size, expected, fault) => {
  const log = [];
  const result = await choose(Buffer.from(fileText([])), size, log);
  expect([log, result.fault]).toEqual([expected, fault]);
});

test.each([
  [3_000_000, 1, undefined],
  [3_000_001, 0, "parts"],
])("a file with %i opening brackets is parsed %i times", async (brackets, times, fault) => {
  const text = fileText(["{[".repeat(brackets).slice(0, brackets - 2)]);
  const parse = vi.spyOn(JSON, "parse");
  expect((await readText(text)).fault).toBe(fault);
  expect(parse.mock.calls.length).toBe(times);
});

test("a file may have 500,000 entries, and only the first skipped ones are described", async () => {
  const { skippedEntries } = (await readText(fileText(Array(500_000).fill(0)))).value;
  expect([skippedEntries.count, skippedEntries.described.length]).toEqual([500_000, 1000]);
  expect((await readText(fileText(Array(500_001).fill(0)))).fault).toBe("entries");
});

test("a file may not have over 1,000,000 notes, however short", async () => {
  const notes = Array(1_000_001).fill("a");
  expect((await readText(fileText([{ ...fields("1"), notes }]))).fault).toBe("notes");
});

test.each([
  [null, "{", 1400],
  ["parts", "{", 1500],
  ["megabytes", "語", 11_200],
])("export and import agree that the broken limit is %s", async (limit, letter, noteCount) => {
  const notes = Array(noteCount).fill(letter.repeat(2000));
  const { bytes, brokenLimit } = writeBackup(directoryOf([{ notes }]), NOW);
  expect([brokenLimit, (await choose(bytes)).fault ?? null]).toEqual([limit, limit]);
});

const SMALLEST = { name: "A", phone: "123", jobTitle: "A", company: "A" };

test.each([
  ["entries", (count) => Array.from({ length: count }, () => SMALLEST)],
  ["notes", (count) => [{ notes: Array(count).fill("a") }]],
])("a list with too many %s is over the size limit too, which export warns of", (limit, listOf) => {
  const [one, two] = [1, 2].map(
    (count) => writeBackup(directoryOf(listOf(count)), NOW).bytes.length,
  );
  expect(isOverSizeLimit((two - one) * LIMITS[limit])).toBe(true);
});
