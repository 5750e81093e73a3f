import { accept, refuse, type Checked } from "./fault";

const LABEL_LIMIT = 80;
export const NOTE_LIMIT = 2000;

const INVISIBLE =
  /[\u00ad\u061c\u180e\u200b-\u200f\u202a-\u202e\u2060-\u206f\ufeff]|\ufe0e|\ufe0f/g;
const SURROGATES = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;

/** Drops direction marks, zero-width characters and NUL, which come along with pasted text. */
export function dropInvisible(text: string): string {
  return text.replaceAll("\0", "").replace(INVISIBLE, "");
}

/** iOS cuts text at NUL, and SQLite stores half a surrogate pair as invalid UTF-8. */
export function tidyText(text: string): string {
  return text
    .replaceAll("\0", "")
    .replace(SURROGATES, (found) => (found.length === 2 ? found : "\ufffd"))
    .trim();
}

export function countCharacters(text: string): number {
  return text.replace(SURROGATES, "_").length;
}

function checkText(input: string, limit: number): Checked<string | null> {
  const text = tidyText(input);
  if (dropInvisible(text).trim() === "") return accept(null);
  const length = countCharacters(text);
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
  return checkText(input, LABEL_LIMIT);
}

export function checkName(input: string): Checked<string> {
  return required(checkText(input, LABEL_LIMIT), "nameRequired");
}

export function checkNote(input: string): Checked<string> {
  return required(checkText(input, NOTE_LIMIT), "noteRequired");
}
