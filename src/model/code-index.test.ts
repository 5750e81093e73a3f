import { expect, test } from "vitest";
import { codeConflict, inListOrder, lowestFreeCode } from "./code-index";
import { indexOfCodes } from "./code-index.testkit";

test("the list goes by value, then by length", () => {
  const ordered = inListOrder(indexOfCodes(["10", "005", "6", "05", "5", "000", "9"]));
  expect(ordered.map(({ code }) => code)).toEqual(["000", "5", "05", "005", "6", "9", "10"]);
});

test("the lowest free code fills the first gap, and 03 does not take 3", () => {
  expect(lowestFreeCode(indexOfCodes([]), () => false)).toBe("1");
  expect(lowestFreeCode(indexOfCodes(["1", "2", "03", "4"]), () => false)).toBe("3");
});

test("a code conflicts with another entry, never with its own", () => {
  const index = indexOfCodes(["22"]);
  expect(codeConflict(index, "22", null)).toEqual({
    kind: "codeTaken",
    code: "22",
    name: "Person 22",
  });
  expect(codeConflict(index, "22", "entry-22")).toBeNull();
  expect(codeConflict(index, "022", null)).toBeNull();
});
