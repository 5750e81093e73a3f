import { inTransaction, type Connection } from "./connection";
import { ENTRY_COLUMNS, NOTE_COLUMNS } from "./columns";
import { loadContents } from "./load-contents";
import { prepareDatabase } from "./migrations";
import type { Change, OnProgress, Storage } from "./storage";

// Every call crosses to another thread, so rows travel in bulk, as JSON. The screen gets its turn
// between calls.
const ROWS_A_CALL = 2000;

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
  ["putEntries", putSql("SpeedDial", ENTRY_COLUMNS)],
  ["deleteNotes", deleteSql("Note")],
  ["putNotes", putSql("Note", NOTE_COLUMNS)],
  ["deleteDrafts", ...setDraftSql("NULL")],
  ["putDrafts", ...setDraftSql("value ->> 'text'")],
] satisfies [keyof Change, ...string[]][];

const PUT_SETTINGS = "INSERT OR REPLACE INTO Setting SELECT key, value FROM json_each(?)";

export async function openSqliteStorage(connection: Connection): Promise<Storage> {
  await prepareDatabase(connection);

  async function write(change: Change, onProgress?: OnProgress): Promise<void> {
    const total = WRITES.reduce((sum, [part]) => sum + (change[part]?.length ?? 0), 0);
    let sent = 0;
    if (change.deleteAllEntries) await connection.execAsync("DELETE FROM SpeedDial");
    for (const [part, ...statements] of WRITES) {
      const rows = change[part] ?? [];
      for (let from = 0; from < rows.length; from += ROWS_A_CALL) {
        const slice = rows.slice(from, from + ROWS_A_CALL);
        const json = JSON.stringify(slice);
        for (const sql of statements) await connection.runAsync(sql, json);
        sent += slice.length;
        onProgress?.(sent / total);
      }
    }
    if (change.putSettings)
      await connection.runAsync(PUT_SETTINGS, JSON.stringify(change.putSettings));
  }

  return {
    load: () => loadContents(connection),
    commit: (change, onProgress) => inTransaction(connection, () => write(change, onProgress)),
  };
}
