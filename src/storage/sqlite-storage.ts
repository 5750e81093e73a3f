import { inTransaction, type Connection } from "./connection";
import { ENTRY_COLUMNS, NOTE_COLUMNS } from "./columns";
import { loadContents } from "./load-contents";
import { prepareDatabase } from "./migrations";
import type { Change, Storage } from "./storage";

// Every call crosses to another thread, so rows travel in bulk, as one JSON text.

// INSERT OR REPLACE would cascade an entry's notes away, and move an edited note to the end.
function putSql(table: string, columns: string[]): string {
  const values = columns.map((column) => `value ->> '${column}'`);
  const updates = columns.slice(1).map((column) => `${column} = excluded.${column}`);
  return `INSERT INTO ${table} (${columns.join()}) SELECT ${values.join()} FROM json_each(?) WHERE true
          ON CONFLICT (id) DO UPDATE SET ${updates.join()}`;
}

function deleteSql(table: string): string {
  return `DELETE FROM ${table} WHERE id IN (SELECT value ->> 'id' FROM json_each(?))`;
}

/** A draft is a column of its entry or note, so it cannot outlive either. */
function setDraftSql(text: string): string[] {
  return ["SpeedDial", "Note"].map(
    (table) =>
      `UPDATE ${table} SET draft = ${text} FROM json_each(?) WHERE ${table}.id = value ->> 'id'`,
  );
}

const WRITES = [
  ["deleteEntries", deleteSql("SpeedDial")],
  ["putEntries", putSql("SpeedDial", Object.keys(ENTRY_COLUMNS))],
  ["deleteNotes", deleteSql("Note")],
  ["putNotes", putSql("Note", Object.keys(NOTE_COLUMNS))],
  ["deleteDrafts", ...setDraftSql("NULL")],
  ["putDrafts", ...setDraftSql("value ->> 'text'")],
  ["putSettings", "INSERT OR REPLACE INTO Setting SELECT key, value FROM json_each(?)"],
] satisfies [keyof Change, ...string[]][];

export async function openSqliteStorage(connection: Connection): Promise<Storage> {
  await prepareDatabase(connection);

  function commit(change: Change): Promise<void> {
    return inTransaction(connection, async () => {
      if (change.deleteAllEntries) await connection.execAsync("DELETE FROM SpeedDial");
      for (const [part, ...statements] of WRITES) {
        if (!change[part]) continue;
        const rows = JSON.stringify(change[part]);
        for (const sql of statements) await connection.runAsync(sql, rows);
      }
    });
  }

  return { load: () => loadContents(connection), commit };
}
