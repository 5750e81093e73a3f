import { expect, test, vi } from "vitest";
import { fold } from "./fold";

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
