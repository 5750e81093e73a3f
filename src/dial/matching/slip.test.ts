import { expect, test } from "vitest";
import { indexOfCodes } from "@/model/code-index.testkit";
import { findMatches } from "./find-matches";
import { findSlip } from "./slip";

test.each([
  ["a doubled digit", ["3", "31"], "33", "3"],
  ["a doubled digit, with no match at all", ["3"], "33", "3"],
  ["a swapped pair", ["31", "14"], "13", "31"],
  ["a doubled digit before a swap", ["12", "212", "123"], "122", "12"],
  ["the leftmost doubled digit", ["122", "112"], "1122", "122"],
  ["the leftmost swap", ["213", "132", "124"], "123", "213"],
  ["leading zeros", ["05"], "005", "05"],
  ["nothing when it is the top match anyway", ["31"], "13", undefined],
  ["nothing while a code starts with the digits", ["3", "331"], "33", undefined],
  ["nothing for an exact match", ["3", "33"], "33", undefined],
  ["nothing for two slips", ["12"], "1122", undefined],
])("offers %s", (_, codes, typed, offered) => {
  const index = indexOfCodes(codes);
  expect(findSlip(index, typed, findMatches(index, typed)[0]?.entry)?.code).toBe(offered);
});
