import { findByCode, type CodeIndex } from "@/model/code-index";
import type { SpeedDial } from "@/model/records";

/** The entry that was meant if a digit was doubled, or else two were swapped. The leftmost slip wins. */
export function findSlip(index: CodeIndex, typed: string, top: SpeedDial | undefined) {
  if (top?.code.startsWith(typed)) return null;
  const undoubled: string[] = [];
  const unswapped: string[] = [];
  for (let at = 1; at < typed.length; at++) {
    const [first, second] = [typed.charAt(at - 1), typed.charAt(at)];
    const [before, after] = [typed.slice(0, at - 1), typed.slice(at + 1)];
    if (first === second) undoubled.push(before + first + after);
    else unswapped.push(before + second + first + after);
  }
  const meant = [...undoubled, ...unswapped].map((code) => findByCode(index, code));
  return meant.find((entry) => entry !== null && entry !== top) ?? null;
}
