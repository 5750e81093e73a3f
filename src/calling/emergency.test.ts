import { expect, test, vi } from "vitest";
import { isEmergencyCode, needsSystemDialer } from "./emergency";

vi.mock("./device-regions", () => ({ deviceRegions: () => ["US"] }));

test.each(["110", "118", "119"])(
  "%s goes to the system dialer, even where it is no emergency number",
  (number) => {
    expect([needsSystemDialer(number), isEmergencyCode(number)]).toEqual([true, false]);
    expect(needsSystemDialer(`${number}0`)).toBe(false);
  },
);
