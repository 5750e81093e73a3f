import { expect, test } from "vitest";
import { fitText } from "./fit";

test.each([
  ["keeps its size when it fits", "Ana", { fontSize: 32, lines: 1 }],
  ["shrinks first", "Tariq Haddad", { fontSize: 23 }],
  ["then wraps", "Corner Pharmacy Elm", { fontSize: 20, lines: 2 }],
  ["is cut only at the smallest size", "W".repeat(80), { fontSize: 14, lines: 3 }],
])("a name %s", (_, name, fit) => {
  expect(fitText(name, { width: 160, height: 56 }, 32)).toMatchObject(fit);
});
