import { expect, test } from "vitest";
import { commonStarts } from "./common-starts";

test("the commonest starts come first, and a letter before its pairs", () => {
  expect(commonStarts(["blue go", "gate\ngate"])).toEqual(["g", "ga", "b", "bl", "go"]);
});
