import { digitsOf, toLatinDigits } from "./digits";
import { accept, refuse, type Checked } from "./fault";
import { dropInvisible } from "./text";

const PHONE_LIMIT = 20;
const FEWEST_DIGITS = 3;
const AREA_CODE_LIMIT = 6;

const FULL_WIDTH = /[\uff01-\uff5e]/g;
const DOTS_AND_DASHES = /[.\u00b7\u058a\u05be\u2010-\u2015\u2212\u2e3a\u2e3b\u30fc\ufe58\ufe63]/g;
// Italy (+39) dials the zero from abroad too.
const TRUNK_ZERO = /^(\(?(?:\+|00) ?(?!39)[1-9]\d{0,2}\)?)[ -]*\(0\)[ -]*/;
const AREA_CODE_SLASH = /^(\(?[0+][^/]*)\/([^/]*)$/;
const EXTENSION =
  /^(.*?\d\)?)[ -]*(?:[,;]|(?:extension|ext|[xpw])[-: ]*(?=\d[\d,;#* pw-]*$))(.*)$/i;

/** Spells digits, spaces and punctuation as ASCII. It removes nothing that could be dialed. */
export function toPlainDialText(input: string): string {
  return toLatinDigits(dropInvisible(input))
    .replace(FULL_WIDTH, (character) => character.normalize("NFKC"))
    .replace(/\s/g, " ")
    .replace(DOTS_AND_DASHES, "-")
    .trim();
}

function tidyPhone(input: string): string {
  const phone = toPlainDialText(input)
    .replace(TRUNK_ZERO, "$1 ")
    .replace(AREA_CODE_SLASH, (whole, area: string, rest: string) =>
      digitsOf(area).length <= AREA_CODE_LIMIT ? `${area}-${rest}` : whole,
    )
    .trim();
  const tidied = phone.length > PHONE_LIMIT ? dialString(phone) : phone;
  // One step can uncover work for another, and a stored number must survive being tidied again.
  return tidied === input ? tidied : tidyPhone(tidied);
}

export function checkPhone(input: string): Checked<string> {
  const phone = tidyPhone(input);
  if (phone === "") return refuse({ kind: "phoneRequired" });
  const stray = /[^\d+() -]/u.exec(phone);
  if (stray) return refuse({ kind: "phoneCharacter", character: stray[0] });
  if (/[\d+].*\+/.test(phone)) return refuse({ kind: "phonePlus" });
  if (digitsOf(phone).length < FEWEST_DIGITS) {
    return refuse({ kind: "phoneTooShort", limit: FEWEST_DIGITS });
  }
  if (phone.length > PHONE_LIMIT) return refuse({ kind: "phoneTooLong", limit: PHONE_LIMIT });
  return accept(phone);
}

export function dialString(phone: string): string {
  return phone.replace(/[ -]/g, "");
}

export interface SplitNumber {
  phone: string;
  extension: string | null;
}

/** Parts a contact's number from what is dialed after a pause or given as an extension. */
export function splitExtension(input: string): SplitNumber {
  const [, phone = input, rest = ""] = EXTENSION.exec(toPlainDialText(input)) ?? [];
  const extension = rest.replace(/^[,; ]*(?:ext[=-]? ?)?/i, "");
  return { phone: tidyPhone(phone), extension: extension || null };
}
