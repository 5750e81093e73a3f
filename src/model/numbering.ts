import type * as Library from "libphonenumber-js/min";

/** What the countries that share a calling code have in common. */
export interface NumberingPlan {
  callingCode: string;
  /** What is dialed before a number at home and left out from abroad. Many plans have none. */
  trunkPrefixes: string[];
  lengths: number[];
  usualLength: number;
}

export interface InternationalNumber {
  plan: NumberingPlan;
  /** The digits after the calling code. */
  national: string;
}

export type LengthDoubt = "tooLong" | "tooShort";

/** Every trunk prefix in use. The library says which of them a plan has. */
const TRUNK_PREFIXES = ["0", "1", "8", "06", "80"];

/** The most digits that a number has, with its calling code (ITU-T E.164). */
export const MOST_DIGITS = 15;

// Required on first use, so that starting the app and dialing never wait for it.
function library(): typeof Library {
  return require("libphonenumber-js/min");
}

function examples(): Library.Examples {
  return require("libphonenumber-js/mobile/examples");
}

function parse(text: string, region?: string | null): Library.PhoneNumber | undefined {
  const { isSupportedCountry, parsePhoneNumberFromString } = library();
  const defaultCountry = region && isSupportedCountry(region) ? region : undefined;
  return parsePhoneNumberFromString(text, { defaultCountry, extract: false });
}

function describePlan(country: Library.CountryCode): Library.NumberingPlan | undefined {
  const metadata = new (library().Metadata)();
  metadata.selectNumberingPlan(country);
  return metadata.numberingPlan;
}

function readPlan(callingCode: string, countries: Library.CountryCode[]): NumberingPlan {
  const [example = ""] = countries.map((country) => examples()[country]);
  // The library does not publish trunk prefixes, but its parser drops them. No carrier code is 2.
  const probe = "2".repeat(example.length);
  return {
    callingCode,
    trunkPrefixes: TRUNK_PREFIXES.filter(
      (prefix) => parse(`+${callingCode}${prefix}${probe}`)?.nationalNumber === probe,
    ),
    lengths: countries.flatMap((country) => describePlan(country)?.possibleLengths() ?? []),
    usualLength: example.length,
  };
}

const callingCodes = new Map<string, { countries: Library.CountryCode[]; plan?: NumberingPlan }>();

function listCallingCodes(): void {
  for (const country of library().getCountries()) {
    const code = library().getCountryCallingCode(country);
    callingCodes.set(code, { countries: [...(callingCodes.get(code)?.countries ?? []), country] });
  }
}

/** Parts digits at the end of their calling code. It looks the code up, and parses nothing. */
export function splitCallingCode(digits: string): InternationalNumber | null {
  if (callingCodes.size === 0) listCallingCodes();
  for (let length = 1; length <= 3; length++) {
    const code = digits.slice(0, length);
    const known = callingCodes.get(code);
    if (!known) continue;
    known.plan ??= readPlan(code, known.countries);
    return { plan: known.plan, national: digits.slice(length) };
  }
  return null;
}

/** Valid with every digit, where the parser alone would forgive a trunk prefix. */
export function isValid({ callingCode, lengths }: NumberingPlan, national: string): boolean {
  if (!lengths.includes(national.length)) return false;
  const number = parse(`+${callingCode}${national}`);
  return number?.nationalNumber === national && number.isValid();
}

let exitPrefixes: RegExp[] | undefined;

function listExitPrefixes(): RegExp[] {
  const plans = library().getCountries().map(describePlan);
  const patterns = new Set(plans.flatMap((plan) => plan?.IDDPrefix() ?? []));
  return [...patterns].map((pattern) => new RegExp(`^(?:${pattern})`));
}

/** Whether the digits are some country's prefix for calling abroad, and then a valid number. */
export function isCallAbroad(digits: string): boolean {
  exitPrefixes ??= listExitPrefixes();
  return exitPrefixes.some((prefix) => {
    const number = prefix.test(digits) && splitCallingCode(digits.replace(prefix, ""));
    return number && isValid(number.plan, number.national);
  });
}

/** What follows the calling code, for a whole number as dialed at home, perhaps through a carrier. */
export function dialedFromAbroad({ callingCode }: NumberingPlan, digits: string): string | null {
  const number = library().parsePhoneNumberFromString(digits, { defaultCallingCode: callingCode });
  return number?.isValid() && number.countryCallingCode === callingCode
    ? number.nationalNumber
    : null;
}

function withoutPunctuation(phone: string): string {
  return phone.replace(/[ ()-]/g, "");
}

function doubtDigits(digits: string): LengthDoubt | null {
  const number = splitCallingCode(digits);
  if (!number || isValid(number.plan, number.national)) return null;
  const { plan, national } = number;
  // A number of the usual length, or just a possible one, may only be newer than the library.
  if (national.length === plan.usualLength) return null;
  const hasOneTooMany = isValid(plan, national.slice(0, -1));
  const lacksOne = isValid(plan, `${national}0`);
  if (hasOneTooMany !== lacksOne) return lacksOne ? "tooShort" : "tooLong";
  const isPossible = plan.lengths.includes(national.length) && parse(`+${digits}`)?.isPossible();
  if (isPossible && !lacksOne) return null;
  return national.length > plan.usualLength ? "tooLong" : "tooShort";
}

/** Without a +, a short number may be a local or a service number, so only a long one is doubted. */
export function doubtLength(phone: string, region: string | null | undefined): LengthDoubt | null {
  const dialed = withoutPunctuation(phone);
  if (dialed.startsWith("+")) return doubtDigits(dialed.slice(1));
  const number = parse(dialed, region);
  const isLong = number
    ? doubtDigits(number.number.slice(1)) === "tooLong"
    : dialed.length > MOST_DIGITS && !isCallAbroad(dialed);
  return isLong ? "tooLong" : null;
}

/** Whether two spellings reach one line: at home in `region`, or in the country that one names. */
export function isSameNumber(a: string, b: string, region: string | null | undefined): boolean {
  function isSpellingOf(full: string, other: string): boolean {
    const number = parse(full, region);
    if (!number) return false;
    const regions = [region, ...number.getPossibleCountries()];
    return regions.some((home) => parse(other, home)?.isEqual(number));
  }
  const first = withoutPunctuation(a);
  const second = withoutPunctuation(b);
  return first === second || isSpellingOf(first, second) || isSpellingOf(second, first);
}
