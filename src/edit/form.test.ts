import { expect, test } from "vitest";
import { indexOfCodes } from "@/model/code-index.testkit";
import { entryWith } from "@/model/records.testkit";
import { checkForm, hasChanges, openForm, shownFaults, withValue } from "./form";

const index = indexOfCodes(["1", "22"]);

function open(source = {}) {
  return openForm({ prefill: null, ...source }, index);
}

test("a new form has the code it was given, or else the lowest free one", () => {
  expect([open({ code: "07" }).values.code, open().values.code]).toEqual(["07", "2"]);
});

test("an entry can keep its own code, but not take another's", () => {
  const form = open({ entry: entryWith("22") });
  expect(checkForm(form, index).ok).toBe(true);
  expect(checkForm(withValue(form, "code", " ١"), index).fault).toEqual({
    code: { kind: "codeTaken", code: "1", name: "Person 1" },
  });
});

test("wrong input shows at once, and unfinished input after Save", () => {
  const form = withValue(withValue(open(), "code", "x"), "phone", "5");
  expect(Object.keys(shownFaults(form, index))).toEqual(["code"]);
  expect(Object.keys(shownFaults({ ...form, wasSubmitted: true }, index))).toEqual([
    "code",
    "name",
    "phone",
  ]);
});

test("a change that was typed back is no change", () => {
  const changed = withValue(open(), "name", "A");
  expect([hasChanges(changed), hasChanges(withValue(changed, "name", ""))]).toEqual([true, false]);
});
