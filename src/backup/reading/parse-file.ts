import * as z from "zod/mini";
import { FORMAT_NAME, FORMAT_VERSION } from "@/backup/format";
import { isOverPartLimit, type Limit } from "@/backup/limits";
import { accept, refuse, type Checked } from "@/model/fault";

export type Refusal =
  | Limit
  | "empty"
  | "otherKind"
  | "otherApp"
  | "encoding"
  | "broken"
  | "version"
  | "noList";

// Keys stand in the order in which a wrong one explains most.
const fileSchema = z.object({
  format: z.literal(FORMAT_NAME),
  version: z.pipe(z.number(), z.literal(FORMAT_VERSION)),
  // z.array would copy a list that has not been counted yet.
  entries: z.custom<unknown[]>(Array.isArray),
  exportedAt: z.optional(z.unknown()),
});

const OPENING_BRACE = 0x7b;

function attempt<Value>(read: () => Value, blame: () => Refusal): Checked<Value, Refusal> {
  try {
    return accept(read());
  } catch {
    return refuse(blame());
  }
}

/** A photo is no more UTF-8 than a backup that an editor saved wrongly, but the advice differs. */
function blameBytes(bytes: Uint8Array): Refusal {
  return bytes.subarray(0, 4).includes(OPENING_BRACE) ? "encoding" : "otherKind";
}

function blameText(text: string): Refusal {
  if (text.trim() === "") return "empty";
  return text.includes(FORMAT_NAME) ? "broken" : "otherKind";
}

function blameShape(issue: z.core.$ZodIssue | undefined): Refusal {
  if (issue?.path[0] === "version") return issue.code === "invalid_type" ? "broken" : "version";
  return issue?.path[0] === "entries" ? "noList" : "otherApp";
}

/** The file's outer shape. Its entries are not checked yet. */
export function parseFile(bytes: Uint8Array): Checked<z.infer<typeof fileSchema>, Refusal> {
  const text = attempt(
    () => new TextDecoder("utf-8", { fatal: true }).decode(bytes),
    () => blameBytes(bytes),
  );
  if (!text.ok) return text;
  if (isOverPartLimit(text.value)) return refuse("parts");

  const json = attempt(
    (): unknown => JSON.parse(text.value),
    () => blameText(text.value),
  );
  if (!json.ok) return json;

  const file = fileSchema.safeParse(json.value);
  return file.success ? accept(file.data) : refuse(blameShape(file.error.issues[0]));
}
