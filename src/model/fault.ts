/** Why a value was refused. `kind` names its message. */
export type Fault =
  | { kind: "codeRequired" | "codeNotDigits" | "nameRequired" | "noteRequired" | "phoneRequired" }
  | { kind: "codeTooLong" | "phoneTooLong" | "phoneTooShort"; limit: number }
  | { kind: "textTooLong"; limit: number; length: number }
  | { kind: "phoneCharacter"; character: string }
  | { kind: "phonePlus" | "phoneSeveral" }
  | { kind: "codeTaken"; code: string; name: string };

export type Checked<Value, Reason = Fault> =
  | { ok: true; value: Value }
  | { ok: false; fault: Reason };

export function accept<Value>(value: Value): Checked<Value, never> {
  return { ok: true, value };
}

export function refuse<const Reason>(fault: Reason): Checked<never, Reason> {
  return { ok: false, fault };
}
