import { expect, test } from "vitest";
import { checkCode } from "./code";
import { toLatinDigits } from "./digits";
import { checkEntry } from "./entry";
import { checkName, checkNote } from "./text";

test.each([
  ["5", "5"],
  ["000", "000"],
  [" 05 ", "05"],
  ["\u200f٢٢", "22"],
  ["１２３４５６", "123456"],
])("the code %j is %j", (input, value) => {
  expect(checkCode(input)).toEqual({ ok: true, value });
});

test.each([
  [" ", "codeRequired"],
  ["2 2", "codeNotDigits"],
  ["-1", "codeNotDigits"],
  ["1234567", "codeTooLong"],
])("the code %j is refused as %s", (input, kind) => {
  expect(checkCode(input)).toMatchObject({ ok: false, fault: { kind } });
});

test("the ten digits of every script in the basic plane become 0 to 9", () => {
  const plane = Array.from({ length: 0x10000 }, (_, unit) => String.fromCharCode(unit));
  const digits = plane.filter((character) => /\p{Nd}/u.test(character)).join("");
  expect(toLatinDigits(digits)).toBe("0123456789".repeat(digits.length / 10));
});

test("lengths count code points, and too long is refused, never cut", () => {
  expect(checkName("😀".repeat(80)).ok).toBe(true);
  expect(checkName("😀".repeat(81)).fault).toEqual({ kind: "textTooLong", limit: 80, length: 81 });
  expect(checkNote("é".repeat(2000)).ok).toBe(true);
  expect(checkNote("é".repeat(2001)).fault).toEqual({
    kind: "textTooLong",
    limit: 2000,
    length: 2001,
  });
});

test("text is trimmed, loses NUL and keeps joined emoji and line breaks", () => {
  expect(checkNote("\0 a\0b\r\n👩‍👩‍👧 \ud83d \n").value).toBe("ab\r\n👩‍👩‍👧 \ufffd");
});

test("text with nothing to see is blank", () => {
  expect(checkName("\u200b \u200e").fault).toEqual({ kind: "nameRequired" });
  expect(checkNote("\n").fault).toEqual({ kind: "noteRequired" });
});

test("a blank job title or company is null", () => {
  const input = { code: "1", name: " Ana ", phone: "555", jobTitle: " ", company: "" };
  expect(checkEntry(input).value).toEqual({
    code: "1",
    name: "Ana",
    phone: "555",
    jobTitle: null,
    company: null,
  });
});

test("every wrong field is reported at once", () => {
  const long = "x".repeat(81);
  const { fault } = checkEntry({ code: "", name: "", phone: "", jobTitle: long, company: long });
  expect(Object.values(fault).map(({ kind }) => kind)).toEqual([
    "codeRequired",
    "nameRequired",
    "phoneRequired",
    "textTooLong",
    "textTooLong",
  ]);
});
