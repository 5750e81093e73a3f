import { accept, refuse, type Checked } from "./fault";

const LABEL_LIMIT = 80;
export const NOTE_LIMIT = 2000;
// Pasted text brings invisible marks, so input may be longer than its limit and still fit.
const ROOM_FOR_MARKS = 16;

const UNSEEN =
  "\\0\\u00ad\\u061c\\u180e\\u200b-\\u200f\\u202a-\\u202e\\u2060-\\u206f\\ufe0e\\ufe0f\\ufeff";
const INVISIBLE = new RegExp(`[${UNSEEN}]`, "g");
const VISIBLE = new RegExp(`[^\\s${UNSEEN}]`);
const SURROGATES = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;
const DIRECTION_OVERRIDES = /[\u202a-\u202e\u2066-\u2069]/g;
export const LINE_BREAKS = /[\n\v\f\r\u0085\u2028\u2029]+/g;
// Letters of any script, digits and common punctuation: nothing that tidying would change.
const CLEAN_LABEL = /^[ -~\u00c0-\u061b\u0620-\u167f\u1e00-\u1fff\u2010-\u2027\u3001-\ud7ff]+$/;

/** Input that no tidying could fit. It is refused before any pattern runs on it. */
export function isFarTooLong(input: string, limit: number): boolean {
  return input.length > limit * ROOM_FOR_MARKS;
}

/** Drops direction marks, zero-width characters and NUL, which come along with pasted text. */
export function dropInvisible(text: string): string {
  return text.replace(INVISIBLE, "");
}

/** iOS cuts text at NUL, and SQLite stores half a surrogate pair as invalid UTF-8. */
export function storableText(input: string): string {
  const text = input.includes("\0") ? input.replaceAll("\0", "") : input;
  if (text.isWellFormed()) return text;
  return text.replace(SURROGATES, (found) => (found.length === 2 ? found : "\ufffd"));
}

export function tidyText(input: string): string {
  return storableText(input).trim();
}

/** One line, which cannot turn the text around it backwards. */
export function tidyLabel(input: string): string {
  return tidyText(
    input.replace(DIRECTION_OVERRIDES, "").replace(LINE_BREAKS, " ").replaceAll("\t", " "),
  );
}

export function countCharacters(text: string): number {
  return text.replace(SURROGATES, "_").length;
}

function checkText(input: string, limit: number, tidy: typeof tidyText): Checked<string | null> {
  if (isFarTooLong(input, limit)) {
    return refuse({ kind: "textTooLong", limit, length: input.length });
  }
  const text = tidy(input);
  if (!VISIBLE.test(text)) return accept(null);
  const length = text.length > limit ? countCharacters(text) : text.length;
  return length > limit ? refuse({ kind: "textTooLong", limit, length }) : accept(text);
}

function required(
  checked: Checked<string | null>,
  kind: "nameRequired" | "noteRequired",
): Checked<string> {
  if (!checked.ok) return checked;
  return checked.value === null ? refuse({ kind }) : accept(checked.value);
}

export function checkOptionalLabel(input: string): Checked<string | null> {
  const text = input.trim();
  if (text === "") return accept(null);
  if (text.length <= LABEL_LIMIT && CLEAN_LABEL.test(text)) return accept(text);
  return checkText(text, LABEL_LIMIT, tidyLabel);
}

export function checkName(input: string): Checked<string> {
  return required(checkOptionalLabel(input), "nameRequired");
}

export function checkNote(input: string): Checked<string> {
  return required(checkText(input.trim(), NOTE_LIMIT, tidyText), "noteRequired");
}
