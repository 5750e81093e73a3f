import fc from "fast-check";
import { expect, test } from "vitest";
import { keepDigitOrder } from "./digit-order";

test.each([
  "Gate 555 0143",
  "שער [555 0143] אחורי",
  "اتصل [+1 (202) 555-0143].",
  "رقم [٥٥٥ ٠١٤٣]",
  "[555 0143] שער",
  "קוד [*4821#]",
  "דירה [12 34B]",
  "שער ([555 0143])",
  "קומות [1], [2]\n[3 4]",
  "שער A12 34",
])("isolates what is bracketed in %j", (marked) => {
  const isolated = marked.replaceAll("[", "\u2066").replaceAll("]", "\u2069");
  expect(keepDigitOrder(marked.replace(/[[\]]/g, ""))).toBe(isolated);
});

test("adds nothing but isolates", () => {
  const unit = fc.constantFrom(...Array.from("אمa5٥ -+()#.\n😀"));
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 40 }), (text) => {
      expect(keepDigitOrder(text).replace(/[\u2066\u2069]/g, "")).toBe(text);
    }),
  );
});
