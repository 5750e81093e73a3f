import { afterAll, beforeAll, expect, test, vi } from "vitest";
import { formatDay, formatMoment } from "./dates";

beforeAll(() => void vi.setSystemTime(new Date(2027, 5, 1)));
afterAll(() => void vi.useRealTimers());

const THIS_YEAR = new Date(2027, 0, 6, 9, 30).toISOString();
const LAST_YEAR = new Date(2026, 11, 31, 23, 59).toISOString();

test("a day names its year only when that is not this one", () => {
  expect(formatDay(THIS_YEAR, "en")).toBe("Jan 6");
  expect(formatDay(LAST_YEAR, "fr")).toBe("31 déc. 2026");
});

test("a moment has its time this year, and its year otherwise", () => {
  expect(formatMoment(THIS_YEAR, "en")).toMatch(/^Jan 6, 9:30\sAM$/);
  expect(formatMoment(LAST_YEAR, "en")).toBe("Dec 31, 2026");
});

test.each(["", "12", "gate 4", "2027-13-45T00:00:00.000Z", "\ufffd"])("%j is no date", (stored) => {
  expect(formatMoment(stored, "en")).toBeNull();
});
