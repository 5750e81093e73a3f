import type { Note, SpeedDial } from "@/model/records";
import { readRow, type Connection } from "./connection";
import { prepareDatabase } from "./migrations";
import type { Change, Contents, Storage } from "./storage";

// Every call crosses to another thread, so rows travel in bulk, as one JSON text.

const ENTRY_COLUMNS = [
  "id",
  "code",
  "name",
  "phone",
  "phoneDigits",
  "jobTitle",
  "company",
  "sourceContactId",
  "createdAt",
  "updatedAt",
] satisfies (keyof SpeedDial)[];
const NOTE_COLUMNS = [
  "id",
  "speedDialId",
  "text",
  "createdAt",
  "updatedAt",
] satisfies (keyof Note)[];

function selectSql(table: string, columns: string[]): string {
  const pairs = columns.map((column) => `'${column}', ${column}`);
  return `SELECT json_group_array(json_object(${pairs})) FROM (SELECT * FROM ${table} ORDER BY rowid)`;
}

// INSERT OR REPLACE would cascade an entry's notes away, and move an edited note to the end.
function putSql(table: string, columns: string[]): string {
  const values = columns.map((column) => `value ->> '${column}'`);
  const updates = columns.slice(1).map((column) => `${column} = excluded.${column}`);
  return `INSERT INTO ${table} (${columns}) SELECT ${values} FROM json_each(?) WHERE true
          ON CONFLICT (id) DO UPDATE SET ${updates}`;
}

function deleteSql(table: string): string {
  return `DELETE FROM ${table} WHERE id IN (SELECT value ->> 'id' FROM json_each(?))`;
}

const LOAD = `SELECT
  (${selectSql("SpeedDial", ENTRY_COLUMNS)}) AS entries,
  (${selectSql("Note", NOTE_COLUMNS)}) AS notes,
  (SELECT json_group_object(key, value) FROM Setting) AS settings`;

const WRITES = [
  ["deleteEntries", deleteSql("SpeedDial")],
  ["putEntries", putSql("SpeedDial", ENTRY_COLUMNS)],
  ["deleteNotes", deleteSql("Note")],
  ["putNotes", putSql("Note", NOTE_COLUMNS)],
  ["putSettings", "INSERT OR REPLACE INTO Setting SELECT key, value FROM json_each(?)"],
] satisfies [keyof Change, string][];

export async function openSqliteStorage(connection: Connection): Promise<Storage> {
  await prepareDatabase(connection);

  async function load(): Promise<Contents> {
    const row = await readRow<Record<keyof Contents, string>>(connection, LOAD);
    return {
      entries: JSON.parse(row.entries),
      notes: JSON.parse(row.notes),
      settings: JSON.parse(row.settings),
    };
  }

  function commit(change: Change): Promise<void> {
    return connection.withTransactionAsync(async () => {
      if (change.deleteAllEntries) await connection.execAsync("DELETE FROM SpeedDial");
      for (const [part, sql] of WRITES) {
        if (change[part]) await connection.runAsync(sql, JSON.stringify(change[part]));
      }
    });
  }

  return { load, commit };
}
