import { readRow, type Connection } from "./connection";

// Only an error's text crosses from SQLite's thread.
const SIGNS = [
  // Pages that make no sense.
  /not a database|malformed/,
  // A header that promises what the app never writes.
  /unsupported file format|readonly database|text encoding/,
  // Tables that are not those of the file's version.
  /no such (table|column)|error in (table|index)/,
  /(table|index) \S+ already exists|duplicate column|constraint failed/,
];

/** Whether a database failed to open or load because of what is in its file, which no retry mends. */
export function isDamage(error: unknown): boolean {
  return SIGNS.some((sign) => sign.test(String(error)));
}

/** Reads the whole file, so it is only for after a failure. */
export function failsIntegrityCheck(connection: Connection): Promise<boolean> {
  return readRow<Record<"integrity_check", string>>(connection, "PRAGMA integrity_check(1)").then(
    (row) => row.integrity_check !== "ok",
    isDamage,
  );
}
