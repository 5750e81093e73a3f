// From abroad, such a number has a 9 before its area code. At home it has a 15 after it, which is
// often left out. The library converts only whole numbers, so it is asked only for the area codes.
import { dialedFromAbroad, type InternationalNumber, type NumberingPlan } from "./numbering";
import { remembered } from "./remembered";

const CALLING_CODE = "54";
const FROM_ABROAD = "9";
const AT_HOME = "15";
const AREA_LENGTHS = [2, 3, 4];

const areaCodes = new Map<string, boolean>();

function isAreaCode(plan: NumberingPlan, area: string): boolean {
  return remembered(areaCodes, area, () => {
    const line = "2".repeat(plan.usualLength - FROM_ABROAD.length - area.length);
    return dialedFromAbroad(plan, area + AT_HOME + line) === FROM_ABROAD + area + line;
  });
}

/** Each way to part the digits after an area code. One code can begin another. */
function partings(plan: NumberingPlan, digits: string): { area: string; rest: string }[] {
  return AREA_LENGTHS.map((end) => ({
    area: digits.slice(0, end),
    rest: digits.slice(end),
  })).filter(({ area, rest }) => rest !== "" && isAreaCode(plan, area));
}

/** How a mobile that starts like this from abroad can start at home, after the trunk prefix. */
export function mobileStartsAtHome({ plan, national }: InternationalNumber): string[] {
  const digits = national.slice(FROM_ABROAD.length);
  if (plan.callingCode !== CALLING_CODE || !national.startsWith(FROM_ABROAD) || !digits) return [];
  return [digits, ...partings(plan, digits).map(({ area, rest }) => area + AT_HOME + rest)];
}

/** The reverse, for the digits after the trunk prefix. */
export function mobileStartsFromAbroad(plan: NumberingPlan, digits: string): string[] {
  if (plan.callingCode !== CALLING_CODE) return [];
  const shortened = partings(plan, digits)
    .filter(({ rest }) => AT_HOME.startsWith(rest.slice(0, AT_HOME.length)))
    .map(({ area, rest }) => area + rest.slice(AT_HOME.length));
  return [digits, ...shortened].map((start) => FROM_ABROAD + start);
}
