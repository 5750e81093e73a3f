// A process that opens a database, and replaces its list if given a size. It says when its
// transaction begins, and waits to be killed.
import { writeSync } from "node:fs";
import { openNodeSqlite } from "./node-sqlite.testkit";
import { listNamed, replaceAllWith } from "./replace-all.testkit";
import { openSqliteStorage } from "./sqlite-storage";

const [path, size] = process.argv.slice(2);
const connection = openNodeSqlite(path, (sql) => {
  if (sql !== "BEGIN") return;
  // A small cache makes uncommitted pages reach the disk.
  connection.database.pragma("cache_size = 50");
  writeSync(1, "begun\n");
});

void openSqliteStorage(connection).then(async (storage) => {
  if (size) await storage.commit(replaceAllWith(listNamed("new", Number(size))));
  writeSync(1, "committed\n");
  process.stdin.resume();
});
