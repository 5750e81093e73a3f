import { CODE_LIMIT } from "@/model/code";

export const DIGITS = ["1", "2", "3", "4", "5", "6", "7", "8", "9", "0"] as const;

export type KeyName = (typeof DIGITS)[number] | "clear" | "backspace";

export interface TypedCode {
  code: string;
  /** The last key was a digit too many. */
  isOverfull: boolean;
  /** It was tapped as a whole, and no key has followed. */
  isPicked: boolean;
}

export const NO_CODE: TypedCode = { code: "", isOverfull: false, isPicked: false };

export function pickedCode(code: string): TypedCode {
  return { ...NO_CODE, code, isPicked: true };
}

export function afterKey({ code }: TypedCode, key: KeyName): TypedCode {
  if (key === "clear") return NO_CODE;
  if (key === "backspace") return { ...NO_CODE, code: code.slice(0, -1) };
  if (code.length === CODE_LIMIT) return { ...NO_CODE, code, isOverfull: true };
  return { ...NO_CODE, code: code + key };
}
