/** What keeps a file from using up the phone's memory. Export and import both go by these. */
export const LIMITS = { megabytes: 64, parts: 3_000_000, entries: 500_000, notes: 1_000_000 };

export type Limit = keyof typeof LIMITS;

export function isOverSizeLimit(byteCount: number): boolean {
  return byteCount > LIMITS.megabytes * 1024 * 1024;
}

/** Parsing makes an object or an array of each opening bracket, many times its size in the file. */
export function isOverPartLimit(json: string): boolean {
  let count = 0;
  for (const bracket of "{[") {
    for (let at = json.indexOf(bracket); at !== -1; at = json.indexOf(bracket, at + 1)) {
      if (++count > LIMITS.parts) return true;
    }
  }
  return false;
}
