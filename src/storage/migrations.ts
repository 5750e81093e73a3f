import { inTransaction, readRow, type Connection } from "./connection";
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

  // Version 1 ordered notes by date. From here on `position` orders them, so they are copied by date.
  `ALTER TABLE SpeedDial ADD COLUMN draft TEXT;
   CREATE TABLE OrderedNote (
     position INTEGER PRIMARY KEY,
     id TEXT NOT NULL UNIQUE,
     speedDialId TEXT NOT NULL REFERENCES SpeedDial (id) ON DELETE CASCADE,
     text TEXT NOT NULL,
     isPinned INTEGER NOT NULL DEFAULT 0,
     createdAt TEXT NOT NULL,
     updatedAt TEXT NOT NULL,
     draft TEXT
   );
   INSERT INTO OrderedNote (id, speedDialId, text, createdAt, updatedAt)
     SELECT id, speedDialId, text, createdAt, updatedAt FROM Note ORDER BY createdAt, rowid;
   DROP TABLE Note;
   ALTER TABLE OrderedNote RENAME TO Note;
   CREATE INDEX Note_speedDialId ON Note (speedDialId);
   CREATE INDEX Note_drafted ON Note (id) WHERE draft IS NOT NULL;
   CREATE INDEX SpeedDial_drafted ON SpeedDial (id) WHERE draft IS NOT NULL;`,
];

const TUNING = [
  "PRAGMA journal_mode = WAL",
  // At most 64 MB. An import that outgrows the cache writes its pages many times over.
  "PRAGMA cache_size = -65536",
  // Android has no folder for temporary files, and a browser has only a few files to give.
  "PRAGMA temp_store = MEMORY",
].join("; ");

interface VersionRow {
  user_version: number;
}

export async function prepareDatabase(connection: Connection): Promise<void> {
  // Read before anything is set: changing the journal mode would write to a newer database.
  const { user_version: version } = await readRow<VersionRow>(connection, "PRAGMA user_version");
  if (version > MIGRATIONS.length) throw new NewerDatabaseError(version);

  await connection.execAsync(TUNING);
  if (version < MIGRATIONS.length) {
    const steps = MIGRATIONS.slice(version).join("\n");
    await inTransaction(connection, () =>
      connection.execAsync(`${steps} PRAGMA user_version = ${MIGRATIONS.length};`),
    );
  }
  // Only now, so that one note with an unreadable owner cannot stop a step that copies notes.
  await connection.execAsync("PRAGMA foreign_keys = ON");
}
