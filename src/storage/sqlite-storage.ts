import { isForNewNote, type DraftPlace } from "@/model/records";
import { ENTRY_COLUMNS, NOTE_COLUMNS } from "./columns";
import { inTransaction, type Connection } from "./connection";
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

const PUT_ENTRIES = putSql("SpeedDial", ENTRY_COLUMNS);
const PUT_NOTES = putSql("Note", NOTE_COLUMNS);
const PUT_SETTINGS =
  "INSERT OR REPLACE INTO Setting SELECT value ->> 0, value ->> 1 FROM json_each(?)";

interface Step {
  sql: string;
  rows: readonly unknown[];
}

function stepsFor(sql: string, rows: readonly unknown[] = []): Step[] {
  return Array.from({ length: Math.ceil(rows.length / ROWS_A_CALL) }, (_, at) => ({
    sql,
    rows: rows.slice(at * ROWS_A_CALL, (at + 1) * ROWS_A_CALL),
  }));
}

/** A draft is a column of its entry or note, so it cannot outlive either. */
function draftSteps(text: string, places: readonly DraftPlace[] = []): Step[] {
  return places.map((place) => {
    const table = isForNewNote(place) ? "SpeedDial" : "Note";
    const sql = `UPDATE ${table} SET draft = ${text} FROM json_each(?) WHERE ${table}.id = value ->> 'id'`;
    return { sql, rows: [place] };
  });
}

function stepsOf(change: Change): Step[] {
  return [
    ...stepsFor(deleteSql("SpeedDial"), change.deleteEntries),
    ...stepsFor(PUT_ENTRIES, change.putEntries),
    ...stepsFor(deleteSql("Note"), change.deleteNotes),
    ...stepsFor(PUT_NOTES, change.putNotes),
    ...draftSteps("NULL", change.deleteDrafts),
    ...draftSteps("value ->> 'text'", change.putDrafts),
    ...stepsFor(PUT_SETTINGS, Object.entries(change.putSettings ?? {})),
  ];
}

export async function openSqliteStorage(connection: Connection): Promise<Storage> {
  await prepareDatabase(connection);

  function commit(change: Change, onProgress?: OnProgress): Promise<void> {
    const steps = stepsOf(change);

    async function write(): Promise<void> {
      if (change.deleteAllEntries) await connection.execAsync("DELETE FROM SpeedDial");
      for (const [at, { sql, rows }] of steps.entries()) {
        await connection.runAsync(sql, JSON.stringify(rows));
        onProgress?.((at + 1) / steps.length);
      }
    }

    // A keystroke races the app being closed. Its one statement is a transaction by itself.
    const isKeystroke = change.putDrafts && steps.length === 1 && !change.deleteAllEntries;
    return isKeystroke ? write() : inTransaction(connection, write);
  }

  return { load: () => loadContents(connection), commit };
}
