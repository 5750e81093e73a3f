import type { MatchResult } from "./matching";

export type RowRoom = "none" | "top" | "all";

interface RowFacts {
  match: MatchResult;
  matches: MatchResult[];
  newestNote: string | undefined;
  /** Which rows have room for a second line. */
  room: RowRoom;
}

/** The lines under a match's name. Namesakes always show what tells them apart. */
export function linesUnderName({ match, matches, newestNote, room }: RowFacts): string[] {
  const { entry, rank } = match;
  const name = entry.name.toLowerCase();
  const workplace = entry.company ?? entry.jobTitle;
  const note = newestNote?.replace(/\s+/g, " ");
  const showsNote = note !== undefined && rank === 0 && room !== "none";

  if (matches.some((other) => other !== match && other.entry.name.toLowerCase() === name)) {
    const identity = workplace ? `${entry.phone} · ${workplace}` : entry.phone;
    return showsNote ? [identity, note] : [identity];
  }
  return showsNote || room === "all" ? [note ?? workplace ?? entry.phone] : [];
}
