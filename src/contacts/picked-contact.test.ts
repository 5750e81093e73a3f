import { readFileSync } from "node:fs";
import { expect, test } from "vitest";
import { translator } from "@/i18n/translator";
import { describeLabel } from "./number-label";
import { copyContact } from "./picked-contact";

function offered(region, ...numbers) {
  const phoneNumbers = numbers.map((number) => ({ number }));
  return copyContact({ id: "c", phoneNumbers }, region).numbers.map(({ phone }) => phone);
}

test("a repeated number keeps the label that it has, and an extension makes another number", () => {
  const phoneNumbers = [
    { number: "\u202d(202) 555-0143\u202c", label: "unknown" },
    { number: "202.555.0143", label: "mobile" },
    { number: "2025550143", label: "WhatsApp" },
    { number: "202 555 0143,12", label: "work" },
    { digits: "5550100", label: "unknown" },
    { number: " ", label: "home" },
  ];
  expect(copyContact({ id: "c", phoneNumbers }, "US").numbers).toEqual([
    { phone: "(202) 555-0143", extension: null, label: "mobile" },
    { phone: "202 555 0143", extension: "12", label: "work" },
    { phone: "5550100", extension: null, label: "" },
  ]);
});

test.each([
  ["US", "+12025550143", ["(202) 555-0143", "1-202-555-0143"]],
  ["GB", "+44 20 7946 0958", ["020 7946 0958", "0044 20 7946 0958"]],
  ["US", "+44 20 7946 0958", ["020 7946 0958"]],
  [null, "+33 1 99 00 12 34", ["01.99.00.12.34"]],
  ["US", "+49 30 23125000", ["030 23125000", "011 49 30 23125000"]],
])("in %s, %s is offered once for %j, wherever it stands", (region, full, others) => {
  expect(offered(region, full, ...others)).toEqual([full]);
  expect(offered(region, ...others, full)).toEqual([full]);
});

test.each([
  ["+1 202 555 0143", "+44 202 555 0143"],
  ["202 555 0143", "303 555 0143"],
  ["202 555 0143", "555 0143"],
  ["*123#", "123"],
])("%s and %s are both offered", (...numbers) => {
  expect(offered("US", ...numbers)).toHaveLength(2);
});

test.each([
  [{ name: " Ruiz Ana ", firstName: "Ana", lastName: "Ruiz" }, "Ruiz Ana"],
  [{ namePrefix: "Dr.", firstName: "Al", lastName: "Ruiz", nameSuffix: "Jr." }, "Dr. Al Ruiz Jr."],
  [{ firstName: "太郎", lastName: "佐々木" }, "佐々木太郎"],
  [{ firstName: "さくら", lastName: "𠮷田" }, "𠮷田さくら"],
  [{ firstName: "민수", lastName: "김" }, "김민수"],
  [{ firstName: "Amy", lastName: "王" }, "Amy 王"],
  [{ firstName: "Ana", nickname: "Nana" }, "Ana"],
  [{ namePrefix: "Mrs.", nickname: "Nana", company: "Depot" }, "Nana"],
  [{ name: " ", nickname: " ", company: "North\nDepot" }, "North Depot"],
  [{ name: "null null" }, ""],
  [{}, ""],
])("%j is named %j", (contact, name) => {
  expect(copyContact({ id: "c", ...contact }, "US").name).toBe(name);
});

test("every label that Android's source can send has words, and the user's own stay", () => {
  const source = readFileSync(
    "node_modules/expo-contacts/android/src/main/java/expo/modules/contacts/models/PhoneNumberModel.kt",
    "utf8",
  );
  const keys = [...source.matchAll(/TYPE_\w+ -> "(\w+)"/g)].map(([, key]) => key);
  expect(keys).toContain("workMobile");
  expect(keys.filter((key) => describeLabel(translator.t, key) === key)).toEqual([]);
  for (const own of ["Boat", "constructor", "add.title"]) {
    expect(describeLabel(translator.t, own)).toBe(own);
  }
});
