import { toLatinDigits } from "./digits";
import { accept, refuse, type Checked } from "./fault";
import { dropInvisible } from "./text";

export const CODE_LIMIT = 6;

export function checkCode(input: string): Checked<string> {
  const code = toLatinDigits(dropInvisible(input)).trim();
  if (code === "") return refuse({ kind: "codeRequired" });
  if (/\D/.test(code)) return refuse({ kind: "codeNotDigits" });
  if (code.length > CODE_LIMIT) return refuse({ kind: "codeTooLong", limit: CODE_LIMIT });
  return accept(code);
}
