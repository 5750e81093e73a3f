import fc from "fast-check";
import { expect, test } from "vitest";
import { indexOfCodes } from "@/model/code-index.testkit";
import { entryWith } from "@/model/records.testkit";
import { applyChange, emptyDirectory } from "@/store/directory";
import cases from "./cases/matching.json";
import { findMatches } from "./find-matches";
import { referenceMatches } from "./reference.testkit";

test.each(cases)("$why", ({ codes, typed, matches }) => {
  expect(findMatches(indexOfCodes(codes), typed).map(({ entry }) => entry.code)).toEqual(matches);
});

test("an empty code matches nothing", () => {
  expect(findMatches(indexOfCodes(["1"]), "")).toEqual([]);
});

test("matches equal the reference's through saves, edits and deletes", () => {
  // Few digits, so that codes often start with and contain each other.
  const code = fc.string({ unit: fc.constantFrom(..."0129"), minLength: 1, maxLength: 6 });
  const step = fc.record({
    id: fc.nat(40).map(String),
    code,
    deletes: fc.nat(4).map((n) => n === 0),
    typed: code,
  });
  fc.assert(
    fc.property(fc.array(step, { maxLength: 120, size: "max" }), (steps) => {
      let directory = emptyDirectory();
      let plain = [];
      for (const { id, deletes, typed, ...saved } of steps) {
        const entry = entryWith(saved.code, { id });
        const others = plain.filter((other) => other.id !== id);
        if (others.some((other) => other.code === entry.code)) continue;
        plain = deletes ? others : [...others, entry];
        directory = applyChange(
          directory,
          deletes ? { deleteEntries: [entry] } : { putEntries: [entry] },
        );
        for (const query of [typed, typed.slice(0, 2), entry.code]) {
          expect(findMatches(directory.index, query)).toEqual(referenceMatches(plain, query));
        }
      }
    }),
  );
});
