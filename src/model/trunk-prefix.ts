import { digitsOf } from "./digits";
import { isValid, splitCallingCode, type InternationalNumber } from "./numbering";

const DIGITS = "0123456789";
const EXIT = /^[( ]*(?:\+|00|011)/;
const OPENING = /[ -]*\([ -]*$/;
const CLOSING = /^[ -]*\)[ -]*/;

export function withoutExitPrefix(phone: string): string {
  return phone.replace(EXIT, "");
}

/** Reads a number written for calling from abroad: after +, 00 or 011. */
export function readInternational(phone: string): InternationalNumber | null {
  const rest = withoutExitPrefix(phone);
  return rest === phone ? null : splitCallingCode(digitsOf(rest));
}

/** The place of the digit that has `count - 1` digits after it. */
function placeFromEnd(phone: string, count: number): number {
  let place = phone.length;
  for (let left = count; left > 0;) if (DIGITS.includes(phone.charAt(--place))) left--;
  return place;
}

/** Takes out a prefix that is dialed only at home, such as the zero of +44 (0)20. */
export function dropTrunkPrefix(phone: string): string {
  const number = readInternational(phone);
  if (!number) return phone;
  const { plan, national } = number;

  // People write a zero in brackets by habit, also where none is dialed.
  for (const prefix of [...plan.trunkPrefixes, "0"]) {
    const rest = national.slice(prefix.length);
    if (!national.startsWith(prefix) || rest.length < 2) continue;
    const before = phone.slice(0, placeFromEnd(phone, national.length));
    const after = phone.slice(placeFromEnd(phone, rest.length + 1) + 1);
    const opensBrackets = OPENING.test(before);
    const isAlone = opensBrackets && CLOSING.test(after);
    const isTrunk = plan.trunkPrefixes.includes(prefix);
    const isSuspect = isAlone || (before.includes("+") && (isTrunk || opensBrackets));
    const goes = (isTrunk && isAlone) || (isSuspect && isValid(plan, rest));
    if (!goes || isValid(plan, national)) continue;
    if (isAlone) return `${before.replace(OPENING, "")} ${after.replace(CLOSING, "")}`;
    return before + (/\d$/.test(before) ? after : after.replace(/^[ -]+/, ""));
  }
  return phone;
}
