import { readFileSync } from "node:fs";
import Database from "better-sqlite3";
import { act, renderRouter, screen } from "expo-router/testing-library";
import { loadDirectory } from "@/shell/startup";
import released from "@/storage/fixtures/version-1.contents.json";
import { appStore } from "@/store/app-store";
import { File, filesIn, pathOf, putFile } from "./files";
import { phone } from "./phone";
import { collectOldHandles } from "./sqlite";
import { ANA, tapId, tapText, wait } from "./user";

const DATABASE = "documents/SQLite/speeddial.db";
const RELEASED = readFileSync("src/storage/fixtures/version-1.db");
const DAMAGED = Buffer.from(RELEASED).fill(7, 4096);

async function start() {
  await loadDirectory();
  renderRouter("src/app");
  await wait();
}

async function namesAfterRestart() {
  await act(async () => loadDirectory());
  return [...appStore.state.getState().entries.values()].map(({ name }) => name);
}

test("the list that the first release stored is found under its file name", async () => {
  putFile(DATABASE, RELEASED);
  expect(await namesAfterRestart()).toEqual(released.entries.map(({ name }) => name));
});

test("a backup replaces a damaged database, which is kept", async () => {
  const damaged = pathOf(putFile(DATABASE, DAMAGED));
  await start();
  const contents = JSON.stringify({ format: "speeddial-export", version: 1, entries: [ANA] });
  phone.chosenFile = { name: "backup.json", contents };
  await tapId("restore");
  await tapId("import-replace");
  expect(screen.getByTestId("key-1")).toBeOnTheScreen();
  expect(await namesAfterRestart()).toEqual(["Ana Ruiz"]);
  expect(readFileSync(damaged).equals(DAMAGED)).toBe(true);
});

test("starting empty is confirmed, and keeps the damaged database", async () => {
  const damaged = pathOf(putFile(DATABASE, DAMAGED));
  await start();
  await tapId("start-empty");
  expect(screen.queryByText("No speed dials yet")).toBeNull();
  await tapId("confirm");
  expect(screen.getByText("No speed dials yet")).toBeOnTheScreen();
  expect(readFileSync(damaged).equals(DAMAGED)).toBe(true);
});

test("a database that will not open is put down to a full disk only while a write fails too", async () => {
  const obstacle = new File(putFile("documents/SQLite", ""));
  const write = jest.spyOn(File.prototype, "write").mockImplementation(() => {
    throw new Error("Espace insuffisant");
  });
  await start();
  write.mockRestore();
  expect(screen.getByText(/storage is full/)).toBeOnTheScreen();

  await tapText("Retry");
  expect(screen.getByText(/could not be read/)).toBeOnTheScreen();
  expect(screen.queryByTestId("restore")).toBeNull();
  expect(filesIn("cache")).toEqual([]);

  obstacle.delete();
  await tapText("Retry");
  expect(screen.getByText("No speed dials yet")).toBeOnTheScreen();
});

test("after Retry, the database stays open when the first try's handle is collected", async () => {
  const database = new Database(pathOf(putFile(DATABASE, RELEASED)));
  database.pragma("user_version = 99");
  await start();
  database.exec("PRAGMA user_version = 1").close();
  await tapText("Retry");

  collectOldHandles();
  await tapId("tab-settings");
  await tapText("Español");
  expect(screen.getByText("Idioma")).toBeOnTheScreen();
});
