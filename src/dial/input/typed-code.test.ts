import { expect, test } from "vitest";
import { afterKey, NO_CODE } from "./typed-code";

test.each([
  [[..."005"], { code: "005", isOverfull: false }],
  [[..."1234567"], { code: "123456", isOverfull: true }],
  [[..."1234567", "backspace"], { code: "12345", isOverfull: false }],
  [[..."1234567", "clear"], NO_CODE],
  [["backspace"], NO_CODE],
])("the keys %j give %j", (keys, typed) => {
  expect(keys.reduce(afterKey, NO_CODE)).toEqual({ ...typed, isPicked: false });
});
