import { describe, expect, test } from "vitest";
import { digitsOf } from "./digits";
import { EXAMPLES } from "./examples.testkit";
import { doubtLength, isSameNumber } from "./numbering";
import { checkPhone } from "./phone";

function spellingsOf({ code, trunk, digits, international }) {
  const plain = [
    international,
    `+${code} (${digits.slice(0, 1)})${digits.slice(1)}`,
    `+${code} (${digits.slice(0, 3)}) ${digits.slice(3)}`,
  ];
  if (trunk === "") return plain;
  return [
    ...plain,
    `+${code} (${trunk})${digits}`,
    `(+${code}) (${trunk}) ${digits}`,
    `+${code} (${trunk}${digits.slice(0, 2)}) ${digits.slice(2)}`,
    `+${code} ${trunk} ${digits}`,
    `+${code}${trunk}${digits}`,
    `00${code} (${trunk})${digits}`,
    `011 ${code} (${trunk}) ${digits}`,
  ];
}

function dialed(input) {
  return digitsOf(checkPhone(input).value ?? "");
}

describe("every region's example numbers", () => {
  test("cover the world", () => {
    expect(new Set(EXAMPLES.map(({ region }) => region)).size).toBeGreaterThan(240);
  });

  test("dial right from abroad, with or without a trunk prefix written in", () => {
    const wrong = EXAMPLES.flatMap((example) =>
      spellingsOf(example).filter(
        (input) => dialed(input).replace(/^(00|011)/, "") !== example.code + example.digits,
      ),
    );
    expect(wrong).toEqual([]);
  });

  test("keep every digit in their national form", () => {
    expect(EXAMPLES.filter(({ national }) => dialed(national) !== digitsOf(national))).toEqual([]);
  });

  test("raise no doubt in either form", () => {
    const doubted = EXAMPLES.filter(
      (e) => doubtLength(e.international, "US") ?? doubtLength(e.national, e.region),
    );
    expect(doubted).toEqual([]);
  });

  test("look too long at 18 digits, and too short at three", () => {
    const missed = EXAMPLES.filter(
      ({ code, digits, region }) =>
        doubtLength(`+${code} ${digits.padEnd(18, "5")}`, null) !== "tooLong" ||
        doubtLength(`2${digits}`.padEnd(18, "5"), region) !== "tooLong" ||
        doubtLength(`+${code} ${digits.slice(0, 3)}`, null) !== "tooShort",
    );
    expect(missed).toEqual([]);
  });

  test("are the same number in both forms, and another with one digit changed", () => {
    const wrong = EXAMPLES.filter(({ national, international, region }) => {
      const other = national.replace(/\d$/, (digit) => String((Number(digit) + 1) % 10));
      return [region, "US", null].some(
        (home) =>
          !isSameNumber(national, international, home) || isSameNumber(international, other, home),
      );
    });
    expect(wrong).toEqual([]);
  });
});

test.each([
  ["+44 20 7946 095", null, "tooShort"],
  ["+44 20 7946 09581", null, "tooLong"],
  ["+55 11 2345 678", null, "tooShort"],
  ["+420 800 123 4567", null, "tooLong"],
  ["+57 1800 123456789", null, "tooLong"],
  ["+1 555 0143", null, "tooShort"],
  ["555-0143", "US", null],
  ["121", "GB", null],
  ["1 202 555 0143", "US", null],
  ["011 44 20 7946 0958", "US", null],
  ["020 7946 09581", "GB", "tooLong"],
  ["020 7946 09581", null, null],
  ["020 7946 09581", "419", null],
  ["+800 1234 5678", "US", null],
])("%s in the region %s looks %s", (phone, region, doubt) => {
  expect(doubtLength(phone, region)).toBe(doubt);
});

test.each([
  ["011 44 20 7946 0958", "+442079460958", true],
  ["1 (202) 555-0143", "202-555-0143", true],
  ["*100#", "*100#", true],
  ["*100#", "100", false],
  ["+44 20 7946 0958", "+33 20 7946 0958", false],
  ["555-0143", "202-555-0143", false],
])("%s and %s are one number in the US: %s", (a, b, isSame) => {
  expect(isSameNumber(a, b, "US")).toBe(isSame);
});
