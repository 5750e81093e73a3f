import fc from "fast-check";
import { expect, test, vi } from "vitest";
import { fold } from "./fold";
import { findWord } from "./marks";

/** A glance in an app that has so far folded only Thai, a space and the word. */
async function earlyGlanceFor(word) {
  vi.resetModules();
  (await import("./fold")).fold(`ก ${word}`);
  return (await import("./glance")).glanceFor(word);
}

test.each([
  ["as its first letter", "Łodz"],
  ["as its second", "vělka"],
  ["as its last", "Fiedorś"],
  ["for two letters", "fĳi"],
  ["for two letters at its end", "vrĳ"],
  ["that folds to nothing", "за\u0301мок"],
  ["that folds to a digit", "ж٢"],
  ["before a mark", "ก\u0301ุ"],
  ["before a letter with a mark", "ก\u0301กุ"],
  ["between two marks", "ุ\u0301่"],
  ["as a first letter of another script", "µα"],
])("a word is not ruled out when a character of an unmet block stands %s", async (_, written) => {
  const glance = await earlyGlanceFor(fold(written));
  expect(glance(`ก ${written} ก`)).not.toBe(false);
});

test("a script that the word cannot start in does not make a text be folded", async () => {
  const glance = await earlyGlanceFor("ปิด");
  expect(["ворота πύλη Łódź", "ปж"].map(glance)).toEqual([false, false]);
});

test.each(["\u093c", "\u302a\u20d2", "\u{110ba}"])(
  "a word is not found where an unmet mark folds into its middle (%#)",
  async (marks) => {
    expect(fold(`กุ${marks}`)).not.toContain("กุ");
    expect((await earlyGlanceFor("กุ"))(`กุ${marks}`)).not.toBe(true);
  },
);

test("among unmet blocks, a glance says what folding says, or that it cannot tell", async () => {
  const unit = fc.constantFrom(..."ก|ุ|่|f|i|ĳ|ǆ|ж|ё|և|ه|ە|٢|\u0301|\u05b0|़".split("|"));
  const text = fc.string({ unit, minLength: 1, maxLength: 4 });
  await fc.assert(
    fc.asyncProperty(text, text, fc.array(text), async (written, beside, others) => {
      const word = fold(written);
      fc.pre(word !== "");
      const glance = await earlyGlanceFor(word);
      for (const each of [written + beside, beside + written, ...others]) {
        expect([findWord(fold(each), word) !== null, null]).toContain(glance(each));
      }
    }),
    { numRuns: 300 },
  );
});
