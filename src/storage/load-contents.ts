import type { Note, SpeedDial } from "@/model/records";
import { ENTRY_COLUMNS, NOTE_COLUMNS } from "./columns";
import { readRow, type Connection } from "./connection";
import type { Contents } from "./storage";

/** A table as one array a column, which SQLite writes and JavaScript parses faster than objects. */
type Columns<Row> = { [Name in keyof Row]: (Row[Name] | null)[] };

const UNREADABLE = "\ufffd";

// A text column can also hold a blob, which would fail the whole query. Text sorts before any blob.
function isText(column: string): string {
  return `${column} < x''`;
}

function readSql(column: string): string {
  if (column === "isPinned") return "iif(isPinned = 1, json('true'), NULL)";
  return `iif(${isText(column)}, ${column}, NULL)`;
}

// With no index the rows come in the order they were stored. A sorting subquery would cost a seventh more.
function selectSql(table: string, columns: string[]): string {
  const arrays = columns.map((column) => `'${column}', json_group_array(${readSql(column)})`);
  return `SELECT json_object(${arrays.join()}) FROM ${table} NOT INDEXED`;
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

function entriesFrom(columns: Columns<SpeedDial>): SpeedDial[] {
  return columns.id.map((id, at) => ({
    id: id ?? UNREADABLE,
    code: columns.code[at] ?? UNREADABLE,
    name: columns.name[at] ?? UNREADABLE,
    phone: columns.phone[at] ?? UNREADABLE,
    phoneDigits: columns.phoneDigits[at] ?? UNREADABLE,
    jobTitle: columns.jobTitle[at] ?? null,
    company: columns.company[at] ?? null,
    sourceContactId: columns.sourceContactId[at] ?? null,
    createdAt: columns.createdAt[at] ?? UNREADABLE,
    updatedAt: columns.updatedAt[at] ?? UNREADABLE,
  }));
}

function notesFrom(columns: Columns<Note>): Note[] {
  return columns.id.map((id, at) => ({
    id: id ?? UNREADABLE,
    speedDialId: columns.speedDialId[at] ?? UNREADABLE,
    text: columns.text[at] ?? UNREADABLE,
    isPinned: columns.isPinned[at] ?? false,
    createdAt: columns.createdAt[at] ?? UNREADABLE,
    updatedAt: columns.updatedAt[at] ?? UNREADABLE,
  }));
}

/** Reads everything in one call. Each value comes back with the type that its record declares. */
export async function loadContents(connection: Connection): Promise<Contents> {
  const row = await readRow<Record<keyof Contents, string>>(connection, LOAD);
  return {
    entries: entriesFrom(JSON.parse(row.entries)),
    notes: notesFrom(JSON.parse(row.notes)),
    drafts: JSON.parse(row.drafts),
    settings: JSON.parse(row.settings),
  };
}
