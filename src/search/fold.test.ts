import { expect, test, vi } from "vitest";
import { fold } from "./fold";
import { decompose, simplify } from "./plain-letters";

test.each([
  ["Hindi", "फाटक का कोड नीला है"],
  ["Thai", "รหัสประตูสีน้ำเงิน"],
  ["Georgian", "ჭიშკრის კოდი ლურჯია"],
  ["Greek", "Ο κωδικός της πύλης"],
  ["Vietnamese", "Mã cổng màu xanh đậm"],
  ["emoji", "🚚📦🔑"],
])("a long text in %s takes no more steps to fold than a short one", (_, sentence) => {
  function stepsFor(text) {
    const lookups = vi.spyOn(Map.prototype, "get");
    fold(text);
    const steps = lookups.mock.calls.length;
    lookups.mockRestore();
    return steps;
  }
  fold(sentence);
  expect(stepsFor(sentence.repeat(100))).toBe(stepsFor(sentence));
});

test("every character folds by the rules, in whatever order the blocks are learned", () => {
  for (let step = 0; step < 1031; step++) {
    const first = ((step * 389) % 1031) * 127;
    const text = String.fromCodePoint(...Array.from({ length: 127 }, (_, at) => first + at));
    expect(fold(text + text), first.toString(16)).toBe(simplify(decompose(text + text)));
  }
});
