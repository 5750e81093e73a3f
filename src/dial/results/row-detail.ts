import type { SpeedDial } from "@/model/records";

// A row may show no more of a name than this.
const SEEN_LENGTH = 14;

function seenName({ name }: SpeedDial): string {
  return name.slice(0, SEEN_LENGTH).toLowerCase();
}

/** What stands beside a name: its workplace, or else its number. Namesakes lead with the number. */
export function detailOf(entry: SpeedDial, shown: readonly SpeedDial[]): string {
  const workplace = entry.company ?? entry.jobTitle;
  if (workplace === null) return entry.phone;
  const hasNamesake = shown.some((other) => other !== entry && seenName(other) === seenName(entry));
  return hasNamesake ? `${entry.phone} · ${workplace}` : workplace;
}
