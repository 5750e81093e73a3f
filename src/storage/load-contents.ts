import { ENTRY_COLUMNS, NOTE_COLUMNS, type ColumnKind } from "./columns";
import { readRow, type Connection } from "./connection";
import type { Contents } from "./storage";

function isText(column: string): string {
  return `typeof(${column}) = 'text'`;
}

// SQLite lets any column hold any type, and one blob would fail the whole query.
const READERS = {
  text: (column) => `iif(${isText(column)}, ${column}, '\ufffd')`,
  optionalText: (column) => `iif(${isText(column)}, ${column}, NULL)`,
  flag: (column) => `json(iif(${column} = 1, 'true', 'false'))`,
} satisfies Record<ColumnKind, (column: string) => string>;

function selectSql(table: string, columns: Record<string, ColumnKind>): string {
  const pairs = Object.entries(columns).map(([name, kind]) => `'${name}', ${READERS[kind](name)}`);
  return `SELECT json_group_array(json_object(${pairs.join()}))
          FROM (SELECT * FROM ${table} ORDER BY rowid)`;
}

const DRAFTS = `SELECT json_group_array(json_object('id', id, 'speedDialId', owner, 'text', draft))
  FROM (SELECT id, id AS owner, draft FROM SpeedDial WHERE draft IS NOT NULL
        UNION ALL SELECT id, speedDialId, draft FROM Note WHERE draft IS NOT NULL)
  WHERE ${["id", "owner", "draft"].map(isText).join(" AND ")}`;

const SETTINGS = `SELECT json_group_object(key, value) FROM Setting
  WHERE ${isText("key")} AND ${isText("value")}`;

const LOAD = `SELECT
  (${selectSql("SpeedDial", ENTRY_COLUMNS)}) AS entries,
  (${selectSql("Note", NOTE_COLUMNS)}) AS notes,
  (${DRAFTS}) AS drafts,
  (${SETTINGS}) AS settings`;

/** Reads everything in one call. Each value comes back with the type that its record declares. */
export async function loadContents(connection: Connection): Promise<Contents> {
  const row = await readRow<Record<keyof Contents, string>>(connection, LOAD);
  return {
    entries: JSON.parse(row.entries),
    notes: JSON.parse(row.notes),
    drafts: JSON.parse(row.drafts),
    settings: JSON.parse(row.settings),
  };
}
