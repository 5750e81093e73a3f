import fc from "fast-check";
import { describe, expect, test } from "vitest";
import cases from "./cases/phones.json";
import { digitsOf } from "./digits";
import { doubtLength } from "./numbering";
import { checkPhone, dialString, splitExtension } from "./phone";

function faultFor(error) {
  if (error === "too few digits") return { kind: "phoneTooShort", limit: 3 };
  if (error === "too long") return { kind: "phoneTooLong", limit: 20 };
  if (error === "more than one number") return { kind: "phoneSeveral" };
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
  { input: "+44 (020) 7946 0958", stored: "+44 (20) 7946 0958", dialed: "+44(20)79460958" },
  { input: "+33 0 1 99 00 12 34", stored: "+33 1 99 00 12 34", dialed: "+33199001234" },
  { input: "Tel.: 040/555014.", stored: "040-555014", dialed: "040555014" },
  { input: "TEL://2025550143", stored: "2025550143", dialed: "2025550143" },
  { input: "+36 (06) 1 234 5678", digits: "3612345678" },
  { input: "+7 8 (812) 555-01-43", digits: "78125550143" },
  { input: "+1 1 202 555 0143", digits: "12025550143" },
  { input: "+48 (012) 345 67 89", digits: "48123456789" },
  { input: "+46 (8) 123", digits: "468123" },
  { input: "+378 0549 88637", digits: "378054988637" },
  { input: "0044 020 7946 0958", digits: "004402079460958" },
  { input: "8 10 86 138 0013 8000", digits: "8108613800138000" },
  { input: "0011 49 30 23125 01400", digits: "001149302312501400" },
  { input: "020 7946 0958 020 7946 0959", error: "more than one number" },
  { input: "+1 202 555 0143 +1 202 555 0144", error: "more than one number" },
  { input: "32 12 34 56 32 12 34 57", error: "more than one number" },
  { input: "۵۵۵\u2028۵۵۶", error: "more than one number" },
  { picked: "01 99 00 12 34 poste 12", stored: "01 99 00 12 34", noteHolds: "12" },
  { picked: "(11) 5550-0143 (Ramal 7)", stored: "(11) 5550-0143", noteHolds: "7" },
  { picked: "555-0100, Extensión: 12.", stored: "555-0100", noteHolds: "12" },
  { picked: "555-0100 #12", stored: "555-0100", noteHolds: "12" },
  { picked: "*123#45", stored: "*123#45", noteHolds: null },
  { picked: "555-0143\n555-0144", stored: "555-0143\n555-0144", noteHolds: null },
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

  test.each(ALL.filter((c) => c.digits))("$input dials $digits", ({ input, digits }) => {
    expect(digitsOf(checkPhone(input).value)).toBe(digits);
  });

  test.each(ALL.filter((c) => c.looks))("$input is kept, and looks $looks", (c) => {
    expect(checkPhone(c.input)).toEqual({ ok: true, value: c.stored });
    expect(doubtLength(c.stored, c.region)).toBe(c.looks === "too long" ? "tooLong" : "tooShort");
  });

  test.each(ALL.filter((c) => c.error))("$input is refused: $error", ({ input, error }) => {
    expect(checkPhone(input)).toEqual({ ok: false, fault: faultFor(error) });
  });

  const pieces = fc.constantFrom(
    ..."0123456789 -./+()",
    "(0)",
    "(8)",
    "+44",
    "+7",
    "011",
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

  test("keeps every digit unless it is written for calling from abroad", () => {
    fc.assert(
      fc.property(typed, (input) => {
        const checked = checkPhone(input);
        fc.pre(checked.ok && !input.includes("+") && !/^(00|011)/.test(digitsOf(input)));
        expect(digitsOf(checked.value)).toBe(digitsOf(input));
      }),
    );
  });

  test("is never refused when version 1.0 could have stored it", () => {
    const start = fc.constantFrom("", "+", "+1", "+7 ", "(+39)", "00", "011 44");
    fc.assert(
      fc.property(start, typed, (lead, rest) => {
        const stored = (lead + rest.replace(/[^\d() -]/g, "")).slice(0, 20).trim();
        fc.pre(digitsOf(stored).length >= 3);
        expect(digitsOf(checkPhone(stored).value).length).toBeGreaterThanOrEqual(3);
      }),
      {
        numRuns: 5000,
        examples: [
          ["+7 ", "(8) 1"],
          ["", "20255501432025550144"],
        ],
      },
    );
  });
});

test.each(ALL.filter((c) => c.picked))(
  "a picked $picked gives $stored",
  ({ picked, stored, noteHolds }) => {
    expect(splitExtension(picked)).toEqual({ phone: stored, extension: noteHolds });
  },
);
