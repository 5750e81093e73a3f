import { digitsOf, toLatinDigits } from "./digits";
import { accept, refuse, type Checked } from "./fault";
import { isCallAbroad, MOST_DIGITS } from "./numbering";
import { dropInvisible, isFarTooLong, LINE_BREAKS } from "./text";
import { dropTrunkPrefix, withoutExitPrefix } from "./trunk-prefix";

const PHONE_LIMIT = 20;
const FEWEST_DIGITS = 3;
const AREA_CODE_LIMIT = 6;

const TOO_LONG = refuse({ kind: "phoneTooLong", limit: PHONE_LIMIT });

const CLEAN = /^\+?\(?\d[ ()-]*\d[\d ()-]*\d$/;
const FULL_WIDTH = /[\uff01-\uff5e]/g;
const DOTS_AND_DASHES = /[.\u00b7\u058a\u05be\u2010-\u2015\u2212\u2e3a\u2e3b\u30fc\ufe58\ufe63]/g;
const LINK_OR_FULL_STOP = /^ *tel\.? ?:(?:\/\/)?|[.\u3002] *$/gi;
const AREA_CODE_SLASH = /^(\(?[0+][^/]*)\/([^/]*)$/;

const EXTENSION_WORDS =
  "extensi[oó]n|extensão|extn?|local|loc|poste|ramal|anexo|interno|int|durchwahl|dw|доб|内線|分机|[xpw#]";
const EXTENSION = new RegExp(
  `^(.*?\\d\\)?)[ -]*(?:[,;][,; ]*(?:(?:${EXTENSION_WORDS})[-:= ]*(?=\\d))?(.*)` +
    `|\\(?(?:${EXTENSION_WORDS})[-:# ]*(\\d[\\d,;#* pw-]*)\\)?)$`,
  "i",
);

/** Spells digits, spaces and punctuation as ASCII. It removes nothing that could be dialed. */
function toPlainDialText(input: string): string {
  return toLatinDigits(dropInvisible(input))
    .replace(FULL_WIDTH, (character) => character.normalize("NFKC"))
    .replace(/\s/g, " ")
    .replace(LINK_OR_FULL_STOP, "")
    .replace(DOTS_AND_DASHES, "-")
    .trim();
}

function tidyPhone(plain: string): string {
  const phone = dropTrunkPrefix(plain).replace(
    AREA_CODE_SLASH,
    (whole, area: string, rest: string) =>
      digitsOf(area).length <= AREA_CODE_LIMIT ? `${area}-${rest}` : whole,
  );
  // One step can uncover work for another, and a stored number must survive being tidied again.
  return phone === plain ? phone : tidyPhone(phone);
}

function hasDigitsOnTwoLines(input: string): boolean {
  return input.split(LINE_BREAKS).filter((line) => /\d/.test(toLatinDigits(line))).length > 1;
}

function hasDigitsForTwo(phone: string): boolean {
  if (phone.length <= PHONE_LIMIT) return false;
  return digitsOf(withoutExitPrefix(phone)).length > MOST_DIGITS && !isCallAbroad(digitsOf(phone));
}

export function checkPhone(input: string): Checked<string> {
  const typed = input.trim();
  if (typed.length <= PHONE_LIMIT && CLEAN.test(typed)) return accept(tidyPhone(typed));
  if (isFarTooLong(typed, PHONE_LIMIT)) return TOO_LONG;

  const phone = tidyPhone(toPlainDialText(typed));
  if (phone === "") return refuse({ kind: "phoneRequired" });
  if (phone.length > PHONE_LIMIT && phone === digitsOf(phone)) return TOO_LONG;
  if (hasDigitsOnTwoLines(typed) || hasDigitsForTwo(phone)) return refuse({ kind: "phoneSeveral" });
  const stray = /[^\d+() -]/u.exec(phone);
  if (stray) return refuse({ kind: "phoneCharacter", character: stray[0] });
  if (/[\d+].*\+/.test(phone)) return refuse({ kind: "phonePlus" });
  if (digitsOf(phone).length < FEWEST_DIGITS) {
    return refuse({ kind: "phoneTooShort", limit: FEWEST_DIGITS });
  }
  const stored = phone.length > PHONE_LIMIT ? tidyPhone(dialString(phone)) : phone;
  return stored.length > PHONE_LIMIT ? TOO_LONG : accept(stored);
}

export function dialString(phone: string): string {
  return phone.replace(/[ -]/g, "");
}

export interface SplitNumber {
  phone: string;
  extension: string | null;
}

/**
 * Parts a number from what is dialed after a pause or given as an extension. What is no number
 * even so comes back whole, for Edit to say what is wrong with it.
 */
export function splitExtension(input: string): SplitNumber {
  const typed = input.trim();
  if (isFarTooLong(typed, PHONE_LIMIT)) return { phone: typed, extension: null };
  const parts = hasDigitsOnTwoLines(typed) ? null : EXTENSION.exec(toPlainDialText(typed));
  const [, number = typed, afterPause, afterWord] = parts ?? [];
  const checked = checkPhone(number);
  if (!checked.ok) return { phone: dropInvisible(typed).trim(), extension: null };
  return { phone: checked.value, extension: afterPause || afterWord || null };
}
