import * as z from "zod/mini";

const LONGEST_DATE = 100;

// As export writes them, on a day that every year has. Nearly all dates end here.
const AS_EXPORTED =
  /^\d{4}-(?!02-29|02-3|0[469]-31|11-31)(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])T(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d{3}Z$/;

const dateSchema = z.union([z.iso.datetime({ offset: true, local: true }), z.iso.date()]);

/** ISO dates only: 01/02/2027 could be either of two days. */
export function readDate(value: unknown): string | null {
  if (typeof value !== "string" || value.length > LONGEST_DATE) return null;
  if (AS_EXPORTED.test(value)) return value;
  const spelled = value
    .trim()
    .replace(" ", "T")
    .replace(/([+-]\d\d)(\d\d)$/, "$1:$2");
  const parsed = dateSchema.safeParse(spelled);
  return parsed.success ? new Date(parsed.data).toJSON() : null;
}
