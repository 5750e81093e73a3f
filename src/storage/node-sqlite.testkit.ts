import { copyFileSync, mkdtempSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import Database from "better-sqlite3";

export function scratchDatabasePath() {
  return join(mkdtempSync(join(tmpdir(), "speed-dial-")), "speeddial.db");
}

/** expo-sqlite's calls on a real SQLite. `beforeCall` sees each statement, and may throw. */
export function openNodeSqlite(path = ":memory:", beforeCall = () => {}) {
  const database = new Database(path);
  // better-sqlite3 turns these on by itself, which would hide a missing pragma.
  database.pragma("foreign_keys = OFF");

  function call(run) {
    return async (sql, parameter) => {
      beforeCall(sql);
      return run(sql, parameter);
    };
  }

  return {
    database,
    execAsync: call((sql) => void database.exec(sql)),
    runAsync: call((sql, parameter) => database.prepare(sql).run(parameter)),
    getFirstAsync: call((sql) => database.prepare(sql).get() ?? null),
  };
}

/** The path of a copy of a released database, after `sql` has run on it. */
export function copyOfFixture(version, sql = "") {
  const path = scratchDatabasePath();
  copyFileSync(`src/storage/fixtures/version-${version}.db`, path);
  openNodeSqlite(path).database.exec(sql).close();
  return path;
}
