import { tidyLabel } from "@/model/text";
import { isRecord, type SkipReason } from "./read-entry";

export interface Skip {
  /** The entry's place in the file, from 1. */
  position: number;
  /** The entry's code and name as far as they can be shown, or empty. */
  code: string;
  name: string;
  reason: SkipReason;
}

export interface Skips {
  count: number;
  /** A file can have millions, so only the first are described. */
  described: Skip[];
}

const MOST_DESCRIBED = 1000;
const SHOWN_LENGTH = 80;

function showable(value: unknown): string {
  if (typeof value === "number") return String(value);
  if (typeof value !== "string") return "";
  return tidyLabel(value.length > SHOWN_LENGTH ? `${value.slice(0, SHOWN_LENGTH)}…` : value);
}

export function addSkip(skips: Skips, entry: unknown, at: number, reason: SkipReason): void {
  if (++skips.count > MOST_DESCRIBED) return;
  const { code, name }: Record<string, unknown> = isRecord(entry) ? entry : {};
  skips.described.push({ position: at + 1, code: showable(code), name: showable(name), reason });
}
