import { CODE_LIMIT } from "@/model/code";

export const DIGITS = ["1", "2", "3", "4", "5", "6", "7", "8", "9", "0"] as const;

export type KeyName = (typeof DIGITS)[number] | "clear" | "backspace";

export interface TypedCode {
  code: string;
  /** The last key was a digit too many. */
  isOverfull: boolean;
}

export const NO_CODE: TypedCode = { code: "", isOverfull: false };

export function afterKey({ code }: TypedCode, key: KeyName): TypedCode {
  if (key === "clear") return NO_CODE;
  if (key === "backspace") return { code: code.slice(0, -1), isOverfull: false };
  if (code.length === CODE_LIMIT) return { code, isOverfull: true };
  return { code: code + key, isOverfull: false };
}
