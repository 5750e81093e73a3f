import fc from "fast-check";
import { expect, test } from "vitest";
import { fitText } from "./fit";

test.each([
  ["keeps its size when it fits", "Ana", { size: 32 }],
  ["wraps before it shrinks", "Tariq Haddad", { size: 32, lines: 2 }],
  ["then shrinks", "Corner Pharmacy Elm St", { size: 22, lines: 3 }],
  ["shrinks sooner than break a word", "Featherstone", { size: 24 }],
  ["is cut only at the smallest size", "W".repeat(80), { size: 14, lines: 4 }],
])("a name %s", (_, name, fit) => {
  expect(fitText(name, { width: 160, height: 78 }, 32)).toMatchObject(fit);
});

test("text is never smaller when more is wanted", () => {
  const box = fc.record({
    width: fc.integer({ min: 80, max: 600 }),
    height: fc.integer({ min: 20, max: 100 }),
  });
  fc.assert(
    fc.property(fc.lorem(), box, fc.integer({ min: 14, max: 60 }), (text, room, wanted) => {
      const [smaller, larger] = [wanted, wanted + 3].map((size) => fitText(text, room, size).size);
      expect(larger).toBeGreaterThanOrEqual(smaller);
    }),
  );
});
