import { readFileSync } from "node:fs";
import Database from "better-sqlite3";
import { loadDirectory, startOver, useStartup } from "@/shell/startup";
import { appStore } from "@/store/app-store";
import { putFile } from "./files";
import { defaultDatabaseDirectory } from "./sqlite";

test("a database just one version ahead counts as newer", async () => {
  await loadDirectory();
  const database = new Database(`${defaultDatabaseDirectory}/speeddial.db`);
  database.pragma(`user_version = ${database.pragma("user_version", { simple: true }) + 1}`);
  database.close();
  await loadDirectory();
  expect(useStartup.getState()).toBe("newer");
});

test("starting empty shows nothing of a restore that was killed before it took effect", async () => {
  putFile("documents/SQLite/speeddial.db", Buffer.alloc(4096, 7));
  putFile("documents/SQLite/speeddial-2.db", readFileSync("src/storage/fixtures/version-1.db"));
  await loadDirectory();
  expect(useStartup.getState()).toBe("damaged");
  await startOver(() => ({}));
  expect([useStartup.getState(), appStore.state.getState().entries.size]).toEqual(["ready", 0]);
});
