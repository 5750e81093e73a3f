import { isUpToDate, type Callee } from "@/calling/call-flow";
import { findMatches } from "@/dial/matching/find-matches";
import type { Directory } from "@/store/directory";
import type { Finger, FingerEnd } from "@/ui/touch/fingers";
import { afterKey, NO_CODE, pickedCode, type KeyName, type TypedCode } from "./typed-code";

/** What a finger does if it lifts. */
type Aim = { kind: "call"; callee: Callee } | { kind: "pick"; code: string };

/** What a finger landed on. The call button stands for the top match, drawn yet or not. */
export type Target = Aim | { kind: "topMatch" };

export type DialEvent =
  | { kind: "key"; key: KeyName; at: number }
  | { kind: "land"; finger: Finger; target: Target }
  | { kind: FingerEnd; finger: Finger }
  | { kind: "scroll" | "leave" };

interface Hold {
  finger: Finger;
  aim: Aim;
  isInList: boolean;
  /** The code on the display is still the one that it landed on. */
  hasCode: boolean;
}

export interface DialInput {
  typed: TypedCode;
  /** The fingers that are down and will act when they lift, in the order they landed. */
  holds: Hold[];
}

interface Step {
  input: DialInput;
  call?: Callee;
}

export const NO_INPUT: DialInput = { typed: NO_CODE, holds: [] };

const TOO_EARLY_MS = 80;
const RESTING_MS = 500;

function isResting({ finger }: Hold, now: number): boolean {
  return now - finger.at > RESTING_MS;
}

/** A finger on a code has tapped it once the next finger lands, unless it was only resting there. */
function settlePick({ typed, holds }: DialInput, now: number): DialInput {
  const aim = holds.find((hold) => hold.aim.kind === "pick" && !isResting(hold, now))?.aim;
  if (aim?.kind === "pick") return replaceCode(holds, pickedCode(aim.code));
  return { typed, holds: holds.filter((hold) => hold.aim.kind === "call") };
}

/** One code gives one action, so the other fingers that landed on it are spent. */
function replaceCode(holds: Hold[], typed: TypedCode): DialInput {
  return { typed, holds: holds.filter((hold) => !hold.hasCode) };
}

function pressKey(input: DialInput, key: KeyName, now: number): DialInput {
  const { typed, holds } = settlePick(input, now);
  const calling = holds.filter(
    (hold) => now - hold.finger.at >= TOO_EARLY_MS && !isResting(hold, now),
  );
  const startsNextCode = calling.some((hold) => hold.hasCode);
  return {
    typed: afterKey(startsNextCode ? NO_CODE : typed, key),
    holds: calling.map((hold) => ({ ...hold, hasCode: false })),
  };
}

function aimOf(target: Target, code: string, directory: Directory): Aim | null {
  if (target.kind === "pick") return target;
  // A row can still be on a slow screen after a call has taken its code.
  if (code === "") return null;
  if (target.kind === "call") return target;
  const top = findMatches(directory.index, code)[0];
  return top ? { kind: "call", callee: top.entry } : null;
}

function land(before: DialInput, finger: Finger, target: Target, directory: Directory): DialInput {
  const input = settlePick(before, finger.at);
  const isCodeTaken = input.holds.some((hold) => hold.hasCode && !isResting(hold, finger.at));
  const aim = isCodeTaken ? null : aimOf(target, input.typed.code, directory);
  if (!aim) return input;
  const hold = { finger, aim, isInList: target.kind !== "topMatch", hasCode: true };
  return { ...input, holds: [...input.holds, hold] };
}

function without(input: DialInput, isSpent: (hold: Hold) => boolean): DialInput {
  return { ...input, holds: input.holds.filter((hold) => !isSpent(hold)) };
}

function lift(before: DialInput, finger: Finger, directory: Directory): Step {
  const lifted = before.holds.find((hold) => hold.finger === finger);
  const input = without(before, (hold) => hold === lifted);
  if (!lifted) return { input };
  const { aim, hasCode } = lifted;
  if (aim.kind === "pick") return { input: replaceCode(input.holds, pickedCode(aim.code)) };
  if (!isUpToDate(aim.callee, directory)) return { input };
  return { input: hasCode ? replaceCode(input.holds, NO_CODE) : input, call: aim.callee };
}

/** From fingers to the code and the calls. The rules are in docs/touch.md. */
export function stepDial(input: DialInput, event: DialEvent, directory: Directory): Step {
  switch (event.kind) {
    case "key":
      return { input: pressKey(input, event.key, event.at) };
    case "land":
      return { input: land(input, event.finger, event.target, directory) };
    case "lift":
      return lift(input, event.finger, directory);
    case "cancel":
      return { input: without(input, (hold) => hold.finger === event.finger) };
    case "scroll":
      return { input: without(input, (hold) => hold.isInList && hold.hasCode) };
    default:
      return { input: NO_INPUT };
  }
}
