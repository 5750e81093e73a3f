import fc from "fast-check";
import { describe, expect, test } from "vitest";
import cases from "./cases/phones.json";
import { digitsOf } from "./digits";
import { checkPhone, dialString, splitExtension } from "./phone";

function faultFor(error) {
  if (error === "too few digits") return { kind: "phoneTooShort", limit: 3 };
  if (error === "too long") return { kind: "phoneTooLong", limit: 20 };
  if (error === "names +") return { kind: "phonePlus" };
  return { kind: "phoneCharacter", character: error.replace("names ", "") };
}

const MORE = [
  { input: "+39 (0)6 5550 143", stored: "+39 (0)6 5550 143", dialed: "+39(0)65550143" },
  { input: "0044 (0) 20 7946 0958", stored: "0044 20 7946 0958", dialed: "00442079460958" },
  { input: "(+44)(0)2079460958", stored: "(+44) 2079460958", dialed: "(+44)2079460958" },
  { input: "+49 (0)40 / 555014", stored: "+49 40 - 555014", dialed: "+4940555014" },
  { input: "＋８１（３）５５５０ー０１４３", stored: "+81(3)5550-0143", dialed: "+81(3)55500143" },
  { input: "202\t555 0143\r\n", stored: "202 555 0143", dialed: "2025550143" },
  { input: "040/555014/15", error: "names /" },
  { input: "0405550/14", error: "names /" },
  { input: "++44 20 7946", error: "names +" },
  { input: "555 0143 📞", error: "names 📞" },
  { input: "555 0143²", error: "names ²" },
  { picked: "(202) 555-0143 ext. 12", stored: "(202) 555-0143", noteHolds: "12" },
  { picked: "2025550143,,44,9#", stored: "2025550143", noteHolds: "44,9#" },
  { picked: "+1-202-555-0143;ext=7", stored: "+1-202-555-0143", noteHolds: "7" },
  { picked: "2025550143p12", stored: "2025550143", noteHolds: "12" },
  { picked: "2025550143,", stored: "2025550143", noteHolds: null },
  { picked: "1-800-XEROX", stored: "1-800-XEROX", noteHolds: null },
];
const ALL = [...cases, ...MORE];

describe("a typed number", () => {
  test.each(ALL.filter((c) => c.dialed))(
    "$input is stored as $stored",
    ({ input, stored, dialed }) => {
      expect(checkPhone(input)).toEqual({ ok: true, value: stored });
      expect(dialString(stored)).toBe(dialed);
    },
  );

  test.each(ALL.filter((c) => c.error))("$input is refused: $error", ({ input, error }) => {
    expect(checkPhone(input)).toEqual({ ok: false, fault: faultFor(error) });
  });

  const pieces = fc.constantFrom(
    ..."0123456789 -./+()",
    "(0)",
    "+44",
    "00",
    "\u200e",
    "\u00a0",
    "555",
  );
  const typed = fc.string({ unit: pieces, minLength: 3, maxLength: 14 });

  test("is the same when tidied twice, so a backup restores it unchanged", () => {
    fc.assert(
      fc.property(typed, (input) => {
        const first = checkPhone(input);
        fc.pre(first.ok);
        expect(checkPhone(first.value)).toEqual(first);
      }),
      { numRuns: 5000 },
    );
  });

  test("keeps every digit but a trunk zero", () => {
    fc.assert(
      fc.property(typed, (input) => {
        const checked = checkPhone(input);
        fc.pre(checked.ok && !input.replaceAll("\u200e", "").includes("(0)"));
        expect(digitsOf(checked.value)).toBe(digitsOf(input));
      }),
    );
  });
});

test.each(ALL.filter((c) => c.picked))(
  "a picked $picked gives $stored",
  ({ picked, stored, noteHolds }) => {
    expect(splitExtension(picked)).toEqual({ phone: stored, extension: noteHolds });
  },
);
