import { toLatinDigits } from "./digits";
import { accept, refuse, type Checked } from "./fault";
import { dropInvisible, isFarTooLong } from "./text";

export const CODE_LIMIT = 6;

const DIGITS = /^\d+$/;
const TOO_LONG = refuse({ kind: "codeTooLong", limit: CODE_LIMIT });

export function checkCode(input: string): Checked<string> {
  const typed = input.trim();
  if (typed.length <= CODE_LIMIT && DIGITS.test(typed)) return accept(typed);
  if (isFarTooLong(typed, CODE_LIMIT)) return TOO_LONG;
  const code = toLatinDigits(dropInvisible(typed)).trim();
  if (code === "") return refuse({ kind: "codeRequired" });
  if (!DIGITS.test(code)) return refuse({ kind: "codeNotDigits" });
  return code.length > CODE_LIMIT ? TOO_LONG : accept(code);
}
