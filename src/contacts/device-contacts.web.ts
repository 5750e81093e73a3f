import type { PickResult } from "./picked-contact";

export async function pickContact(): Promise<PickResult> {
  return { kind: "unavailable" };
}
