import { expect, test } from "vitest";
import { entryWith, noteOn } from "@/model/records.testkit";
import { arrive, linesOf } from "./lines";

const ana = entryWith("22", { name: "Ana" });
const notes = "gate dog key box van lift banana zebra"
  .split(" ")
  .map((text) => noteOn(ana, text, { isPinned: text === "gate" }));
const USUAL = "pinned gate title dog key box van lift banana zebra";

test.each([
  ["with no search", "", [], USUAL],
  ["from a search that the name explains", "ana", [], USUAL],
  ["from a search that hit a near note", "lift", [], USUAL],
  ["with a near note half edited", "", [notes[5]], USUAL],
  [
    "from a search that hit a far note",
    "zebra",
    [],
    "found zebra pinned gate title dog key box van lift banana",
  ],
  [
    "with a far note half edited",
    "",
    [notes[6]],
    "leftOff banana pinned gate title dog key box van lift zebra",
  ],
])("arriving %s", (_, query, drafts, expected) => {
  const lines = linesOf(notes, arrive(ana, { notes, drafts, query }));
  expect(lines.map((line) => line.text ?? line).join(" ")).toBe(expected);
});
