import { readRow, type Connection } from "./connection";
import { NewerDatabaseError } from "./storage";

/** Step N takes the schema from version N to N + 1. A released step never changes. */
const MIGRATIONS = [
  `CREATE TABLE SpeedDial (
     id TEXT PRIMARY KEY NOT NULL,
     code TEXT NOT NULL,
     name TEXT NOT NULL,
     phone TEXT NOT NULL,
     phoneDigits TEXT NOT NULL,
     jobTitle TEXT,
     company TEXT,
     sourceContactId TEXT,
     createdAt TEXT NOT NULL,
     updatedAt TEXT NOT NULL
   );
   CREATE UNIQUE INDEX SpeedDial_code ON SpeedDial (code);
   CREATE TABLE Note (
     id TEXT PRIMARY KEY NOT NULL,
     speedDialId TEXT NOT NULL REFERENCES SpeedDial (id) ON DELETE CASCADE,
     text TEXT NOT NULL,
     createdAt TEXT NOT NULL,
     updatedAt TEXT NOT NULL
   );
   CREATE INDEX Note_speedDialId ON Note (speedDialId);
   CREATE TABLE Setting (key TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL);`,
];

interface VersionRow {
  user_version: number;
}

export async function prepareDatabase(connection: Connection): Promise<void> {
  // Read before anything is set: changing the journal mode would write to a newer database.
  const { user_version: version } = await readRow<VersionRow>(connection, "PRAGMA user_version");
  if (version > MIGRATIONS.length) throw new NewerDatabaseError(version);

  await connection.execAsync("PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON;");
  if (version === MIGRATIONS.length) return;

  const steps = MIGRATIONS.slice(version).join("\n");
  await connection.withTransactionAsync(() =>
    connection.execAsync(`${steps} PRAGMA user_version = ${MIGRATIONS.length};`),
  );
}
