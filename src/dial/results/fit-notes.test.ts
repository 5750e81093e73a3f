import { expect, test } from "vitest";
import { layOutDial } from "@/dial/layout";
import { entryWith, noteOn } from "@/model/records.testkit";
import { fitNote, fitNotes } from "./fit-notes";
import { measureRows } from "./metrics";

const PHONE = measureRows(layOutDial({ width: 412, height: 843 }, 1));
const LONG = "word ".repeat(400);

function note(text) {
  return noteOn(entryWith("1"), text);
}

test.each([
  ["as many as fit", ["a", "b", "c", "d"], 100, [1, 1, 1]],
  ["one where none would", ["a", "b"], 0, [1]],
  ["a long one's start, so that the next is seen too", [LONG, "b"], 300, [4, 1]],
  ["all the room to the last one", ["a", LONG], 200, [1, 7]],
])("a card gives %s", (_, texts, spare, lines) => {
  const { shown, hiddenCount } = fitNotes(texts.map(note), { spare, most: 300 }, PHONE);
  expect(shown.map((fitted) => fitted.lines)).toEqual(lines);
  expect(hiddenCount).toBe(texts.length - lines.length);
});

test.each([
  ["keeps its size when it can", "Gate code 4821, side door", 200, { size: 36, lines: 2 }],
  ["shrinks before it is cut", "Gate code 4821, side door", 44, { size: 21, lines: 1 }],
  ["shrinks before a word breaks", "Wohnungsschlüssel", 200, { size: 28, lines: 1 }],
])("a note in large text %s", (_, text, height, fit) => {
  expect(fitNote(note(text), { width: 288, height }, 36)).toMatchObject(fit);
});
