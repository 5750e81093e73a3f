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
  ["Thai marks in any order", "ก|ุ|ู|่|้|ี|ํ|ำ|า|-|\u200b|\u0301"],
  ["voiced kana", "か|が|き|\u3099|゛|ﾞ|㌎|㌊|ン|・|\u{1d165}"],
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

test.each([
  ["another vowel sign", "फोटक", "फाटक"],
  ["a vowel sign too many", "कम", "काम"],
  ["another last vowel", "ประตุ", "ประตู"],
  ["no tone mark", "ที่", "ทีม"],
  ["a voiceless kana", "げ", "ケ"],
  ["a voiced kana", "かき", "がき"],
])("text with %s is ruled out without being folded", (_, word, nearMiss) => {
  const glance = glanceFor(fold(word));
  expect([nearMiss, nearMiss + word].map(glance)).toEqual([false, true]);
});

test.each([
  ["a doubled mark", "घंंटी", "घंटी"],
  ["one of two marks", "ทีจอด", "ที่จอด"],
  ["no first letter", "ีจอด", "จอด"],
  ["no letter at all", "-", "gate"],
])("a word with %s gets a sure answer", (_, word, nearMiss) => {
  const texts = [`${nearMiss} ${nearMiss}`, `${nearMiss} ${word}`, nearMiss + word];
  expect(texts.map(glanceFor(fold(word)))).toEqual([false, true, true]);
});

test.each(["Donaudampfschifffahrt", "한국전력공사입니다"])(
  "the long word %s is found without its text being folded",
  (word) => expect(glanceFor(fold(word))(word + word)).toBe(true),
);

test("an emoji does not make its text be folded, unless it stands for letters", () => {
  expect(["a🥰 🎉🇫🇷", "🥰🈁"].map(glanceFor(fold("ココ")))).toEqual([false, null]);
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
