import { expect, test } from "vitest";
import { copyContact } from "./picked-contact";

test("equal numbers are offered once, and labels are readable", () => {
  const phoneNumbers = [
    { number: "\u202d(202) 555-0143\u202c", label: "_$!<Mobile>!$_" },
    { number: "202.555.0143", label: "whatsapp" },
    { number: "202 555 0143,12", label: "work" },
    { digits: "5550100" },
    { number: " ", label: "home" },
  ];
  expect(copyContact({ id: "c", phoneNumbers }).numbers).toEqual([
    { phone: "(202) 555-0143", extension: null, label: "Mobile" },
    { phone: "202 555 0143", extension: "12", label: "work" },
    { phone: "5550100", extension: null, label: "" },
  ]);
});

test.each([
  [{ name: " Ana Ruiz ", company: "Depot" }, "Ana Ruiz"],
  [{ firstName: "Ana", lastName: "Ruiz" }, "Ana Ruiz"],
  [{ name: "", company: "Depot" }, "Depot"],
  [{}, ""],
])("%j is named %j", (contact, name) => {
  expect(copyContact({ id: "c", ...contact }).name).toBe(name);
});
