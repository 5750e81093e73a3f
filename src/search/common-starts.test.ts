import { expect, test } from "vitest";
import { commonStarts } from "./common-starts";

test("the commonest starts come first, each before those that continue it", () => {
  expect(commonStarts(["blue go", "gate\ngate"]).join(" ")).toBe("g ga gat b bl blu go");
});
