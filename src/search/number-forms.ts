import { mobileStartsAtHome, mobileStartsFromAbroad } from "@/model/argentine-mobiles";
import {
  dialedFromAbroad,
  splitCallingCode,
  type InternationalNumber,
  type NumberingPlan,
} from "@/model/numbering";
import type { SpeedDial } from "@/model/records";
import { remembered } from "@/model/remembered";
import { readInternational } from "@/model/trunk-prefix";
import type { NumberTerm } from "./query";

/** A stored number without its calling code. The plan is null for one written as at home. */
export interface Reading {
  plan: NumberingPlan | null;
  national: string;
}

/** What a stored number of a plan starts with, if it is the typed number in another form. */
type OtherForms = (plan: NumberingPlan | null) => string[];

// Without a +, this many digits must follow a calling code, or any two digits would be one.
const AFTER_A_JOINED_CODE = 5;
const AFTER_A_SEPARATE_CODE = 3;
// From here on a number may be whole, and the library is asked for its other form.
const LONG_NUMBER = 11;

const readings = new WeakMap<SpeedDial, Reading[]>();

/** Only the calling code is looked up. "011 44…" has two readings: a call to Britain, or an area. */
export function readingsOf(entry: SpeedDial): Reading[] {
  return remembered(readings, entry, ({ phone, phoneDigits }) => {
    const atHome = phone.includes("+") ? null : { plan: null, national: phoneDigits };
    return [readInternational(phone), atHome].filter((reading) => reading !== null);
  });
}

function withoutPrefixes(digits: string, prefixes: string[]): string[] {
  return prefixes
    .filter((prefix) => digits.startsWith(prefix) && digits !== prefix)
    .map((prefix) => digits.slice(prefix.length));
}

function readCallingCode({ typed, digits }: NumberTerm): InternationalNumber | null {
  const explicit = readInternational(typed);
  if (explicit || digits.length <= AFTER_A_SEPARATE_CODE) return explicit;
  const number = splitCallingCode(digits);
  if (!number) return null;
  const { plan, national } = number;
  // "54 06 39" is more likely part of a number than Argentina with a wrong zero.
  if (national.startsWith("0") && plan.trunkPrefixes.includes("0")) return null;
  const isSeparate = /\d+/.exec(typed)?.[0] === plan.callingCode;
  return national.length >= (isSeparate ? AFTER_A_SEPARATE_CODE : AFTER_A_JOINED_CODE)
    ? number
    : null;
}

function startsOfInternational(number: InternationalNumber): string[] {
  const { plan, national } = number;
  if (["", ...plan.trunkPrefixes].includes(national)) return [];
  const bare = [
    national,
    ...withoutPrefixes(national, plan.trunkPrefixes),
    ...mobileStartsAtHome(number),
  ];
  const leads = ["", plan.callingCode, ...plan.trunkPrefixes];
  return leads.flatMap((lead) => bare.map((digits) => lead + digits));
}

function startsOfNational({ words, digits }: NumberTerm, plan: NumberingPlan): string[] {
  const bare = withoutPrefixes(digits, plan.trunkPrefixes);
  if (bare.length === 0 || words.some((word) => word.includes("+"))) return [];
  const whole = digits.length >= LONG_NUMBER ? dialedFromAbroad(plan, digits) : null;
  const mobile = bare.flatMap((start) => mobileStartsFromAbroad(plan, start));
  return bare.concat(mobile, whole ?? []);
}

function expand(term: NumberTerm): OtherForms {
  const typed = readCallingCode(term);
  const international = typed ? startsOfInternational(typed) : [];
  const known = new Map<NumberingPlan, string[]>();
  function startsIn(plan: NumberingPlan): string[] {
    return startsOfNational(term, plan).concat(plan === typed?.plan ? international : []);
  }
  return (plan) => (plan ? remembered(known, plan, startsIn) : international);
}

const expansions = new WeakMap<NumberTerm, OtherForms>();

export function otherFormsOf(term: NumberTerm): OtherForms {
  return remembered(expansions, term, expand);
}

/** The first digits of the phone, as far as they are the typed number in another form. */
export function otherFormIn(entry: SpeedDial, term: NumberTerm): string | null {
  for (const { plan, national } of readingsOf(entry)) {
    const start = otherFormsOf(term)(plan).find((digits) => national.startsWith(digits));
    if (start) return entry.phoneDigits.slice(0, -national.length) + start;
  }
  return null;
}
