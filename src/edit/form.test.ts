import { expect, test } from "vitest";
import { indexOfCodes } from "@/model/code-index.testkit";
import { entryWith } from "@/model/records.testkit";
import {
  checkForm,
  extensionToSave,
  firstEmptyField,
  hasChanges,
  lengthDoubt,
  openForm,
  shownFaults,
  typedExtension,
  withContact,
  withExtensionAsNote,
  withValue,
} from "./form";

const index = indexOfCodes(["1", "22"]);

function open(source = {}) {
  return openForm({ prefill: null, ...source }, index, () => false);
}

function picked(contact, number) {
  return { contact: { id: "c", name: "Ana", jobTitle: "", company: "", ...contact }, number };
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

test("the suggested code is never an emergency number", () => {
  const form = openForm({ prefill: null }, index, (code) => code === "2");
  expect(form.values.code).toBe("3");
});

test("a picked contact is a change, and the form starts where it has nothing", () => {
  const form = open({ prefill: picked() });
  expect([hasChanges(form), firstEmptyField(form), firstEmptyField(open())]).toEqual([
    true,
    "phone",
    "name",
  ]);
});

test("a pick keeps the code and what was typed, and nothing of an earlier contact", () => {
  const typed = withValue(open({ code: "07" }), "jobTitle", "Driver");
  const first = withContact(typed, picked({ company: "Depot" }, { phone: "555", extension: "1" }));
  const second = withContact(first, picked({ name: "Bob" }));
  expect(second.values).toEqual({
    code: "07",
    name: "Bob",
    phone: "",
    jobTitle: "Driver",
    company: "",
  });
  expect(extensionToSave(second)).toBeNull();
});

test.each([
  ["202-555-0143", "12"],
  ["+1 (202) 555 0143", "12"],
  ["202-555-0144", null],
  ["", null],
])("a picked extension is saved with %j as %j", (phone, extension) => {
  const form = open({ prefill: picked({}, { phone: "202-555-0143", extension: "12" }) });
  expect(extensionToSave(withValue(form, "phone", phone))).toBe(extension);
});

test("a typed extension blocks saving until it is kept as a note, which is a change", () => {
  const typed = withValue(open({ entry: entryWith("22") }), "phone", "555-0100 ext 12");
  expect([checkForm(typed, index).ok, typedExtension(typed)]).toEqual([false, "12"]);
  const kept = withExtensionAsNote(withExtensionAsNote(typed));
  expect([kept.values.phone, extensionToSave(kept), hasChanges(kept)]).toEqual([
    "555-0100",
    "12",
    true,
  ]);
});

test("a number looks too long only when it fits none of the phone's regions", () => {
  const form = withValue(open(), "phone", "020 7946 0958");
  expect([lengthDoubt(form, ["US"]), lengthDoubt(form, ["US", "GB"])]).toEqual(["tooLong", null]);
});
