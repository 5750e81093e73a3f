import fc from "fast-check";
import { expect, test } from "vitest";
import { entryWith, noteOn } from "@/model/records.testkit";
import { fold } from "./fold";
import { locate, marksIn } from "./marks";
import { notesHitBy } from "./reasons";

test("a mark holds its word, and no whole character more", () => {
  const unit = fc.constantFrom(..."a|B|é|ß|ﬁ|İ|Σ|й|😀|𝐀|\u0301|\u2066| ".split("|"));
  const text = fc.string({ unit, maxLength: 12 });
  fc.assert(
    fc.property(text, text, text, (before, middle, after) => {
      const word = fold(middle);
      fc.pre(word !== "");
      const whole = before + middle + after;
      const { start, end } = locate(whole, word);
      const marked = whole.slice(start, end);
      const letters = Array.from(marked, fold).filter(Boolean);
      expect(marked.isWellFormed()).toBe(true);
      expect(letters.join("")).toContain(word);
      expect(letters.slice(0, -1).join("")).not.toContain(word);
      expect(letters.join("").indexOf(word)).toBeLessThan(letters[0].length);
    }),
    { numRuns: 2000 },
  );
});

test("marks see through the isolates around a number", () => {
  expect(marksIn("קוד \u2066555 0143\u2069", "0143")).toEqual([{ start: 9, end: 14 }]);
});

test("a search hits only the notes that the other fields leave to explain it", () => {
  const entry = entryWith("1", { name: "Ana", company: "Depot" });
  const notes = ["Ana at the depot", "blue gate"].map((text) => noteOn(entry, text));
  expect(notesHitBy(entry, notes, "ana depot")).toEqual([]);
  expect(notesHitBy(entry, notes, "ana blue")).toEqual([notes[1]]);
});
