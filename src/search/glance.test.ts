import fc from "fast-check";
import { expect, test } from "vitest";
import { fold } from "./fold";
import { glanceFor } from "./glance";
import { findWord } from "./marks";

test("a character that was never seen is not ruled out, and is known from then on", () => {
  const [early, late] = [glanceFor("q"), glanceFor("q")];
  expect(["ⓐ", "ⓐ", "ⓠ"].map(early)).toEqual([null, false, true]);
  expect(late("ⓠ")).not.toBe(false);
});

test.each([
  ["Latin", "a|s|S|ß|é|e|æ|ﬁ|f|İ|\u0301|\u00ad|’|´|-|…|.|½|2|٢|]|\\|^| |𝐀|😀|🥖"],
  ["Hangul", "가|각|갉|고|과|곽|기|ㄱ|ㅏ|ㄳ|ᄀ|ᅡ|ᆨ|ᆯ|㉮|\u200b"],
  ["kana, Thai and Hindi", "か|カ|が|ｶ|ﾞ|・|ก|ุ|่|ำ|า|क|़|्|\u0958|ि"],
])("in %s, a glance says what folding says, or that it cannot tell", (_, characters) => {
  const text = fc.string({ unit: fc.constantFrom(...characters.split("|")), maxLength: 4 });
  fc.assert(
    fc.property(
      text,
      text,
      fc.option(text, { freq: 2 }),
      fc.nat(2),
      fc.nat(2),
      (a, b, other, from, fromEnd) => {
        const folded = fold(other ?? b).replaceAll(" ", "");
        const word = folded.slice(from, folded.length - fromEnd);
        fc.pre(word !== "" && word.isWellFormed());
        const isThere = findWord(fold(a + b + a), word) !== null;
        expect([isThere, null]).toContain(glanceFor(word)(a + b + a));
      },
    ),
    { numRuns: 3000 },
  );
});

test("a long run of a letter that ß doubles still gets an answer", () => {
  expect(glanceFor(`${"s".repeat(400)}x`)("ß".repeat(2000))).not.toBe(true);
});

test("Han and the emoji that are never learned fold to themselves", () => {
  for (const [first, length] of [
    [0x3400, 0x6c00],
    [0x1f400, 0x400],
  ]) {
    const text = String.fromCodePoint(...Array.from({ length }, (_, at) => first + at));
    expect(glanceFor("a")(text)).toBe(false);
    expect(fold(text)).toBe(text);
  }
});
