import fc from "fast-check";
import { expect, test, vi } from "vitest";
import { checkCode } from "./code";
import { toLatinDigits } from "./digits";
import { checkEntry } from "./entry";
import { checkPhone, splitExtension } from "./phone";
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

function inEveryField(text) {
  return { code: text, name: text, phone: text, jobTitle: text, company: text };
}

test("a name, job title or company loses line breaks and direction overrides", () => {
  const input = {
    ...inEveryField("\u202eAna\r\nRuiz\u2028\u2067Ltd\u2069\u202c"),
    code: "1",
    phone: "555",
  };
  const clean = "Ana Ruiz Ltd";
  expect(checkEntry(input).value).toMatchObject({ name: clean, jobTitle: clean, company: clean });
  expect(checkName("Ana\tRuiz").value).toBe("Ana Ruiz");
  expect(checkName("علی\u200cرضا").value).toBe("علی\u200cرضا");
});

test("the short way for a clean name gives what the long way does, for every character", () => {
  const differing = Array.from({ length: 0x10000 }, (_, unit) => String.fromCharCode(unit))
    .flatMap((character) => [character, `a${character}b`])
    .filter((name) => checkName(name).value !== checkName(`${name}\0`).value);
  expect(differing).toEqual([]);
});

test.each([
  ["200,000 digits", "1".repeat(200_000)],
  ["10,000 trunk zeros", `+44 ${"(0) ".repeat(10_000)}20`],
])("%s are refused in every field before a pattern reads them", (_, text) => {
  const exec = vi.spyOn(RegExp.prototype, "exec");
  const results = [checkEntry(inEveryField(text)), checkNote(text), splitExtension(text)];
  const read = exec.mock.calls.length;
  exec.mockRestore();
  expect(read).toBe(0);
  expect(Object.keys(results[0].fault)).toHaveLength(5);
  expect(results[0].fault.phone).toEqual({ kind: "phoneTooLong", limit: 20 });
  expect(results[1].fault.kind).toBe("textTooLong");
});

test("no input makes a reader throw, and what one accepts it accepts again unchanged", () => {
  const awkward = fc.constantFrom(
    ..."0189 +()-./,;#x\0\n\u202e\u200b٣（",
    ..."\ud83d|\ude00|(0)|+44|+7|011|tel:| ext ".split("|"),
  );
  const unit = fc.oneof(
    { arbitrary: awkward, weight: 9 },
    fc.string({ unit: "binary", maxLength: 1 }),
  );
  fc.assert(
    fc.property(fc.string({ unit }), fc.constantFrom(1, 1, 1, 8, 400), (piece, times) => {
      const text = piece.repeat(times);
      splitExtension(text);
      for (const check of [checkCode, checkName, checkPhone, checkNote]) {
        const checked = check(text);
        if (checked.ok) expect(check(checked.value)).toEqual(checked);
      }
    }),
    { numRuns: 10_000 },
  );
});
