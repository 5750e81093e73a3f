import { readFileSync } from "node:fs";
import { ANA, backupOf, person } from "../support/samples.mts";
import { expect, test } from "./fixtures.mts";

const MUM = person("1", "Mum");
const [BOB, CY] = [person("22", "Bob", { notes: ["new"] }), person("30", "Cy")];
const FILE = backupOf([BOB, CY, { ...CY, code: "x" }]);

test("an empty list has nothing to export, and Dial points to Import", async ({ app }) => {
  await app.open();
  await app.button("New phone? Import a backup").click();
  await app.id("export").click();
  await expect(app.text("Nothing to export")).toBeVisible();
  await expect(app.text(JSON.parse(readFileSync("package.json")).version)).toBeVisible();
});

test("a language applies at once, and is kept", async ({ app, page }) => {
  await app.startWith([ANA]);
  await app.tab("settings");
  await app.failSql("Setting");
  await page.getByRole("radio", { name: "Français" }).click();
  await expect(page.getByRole("alert")).toContainText("Couldn't save the language");
  await app.healSql();
  await page.getByRole("radio", { name: "Français" }).click();
  await expect(app.id("tab-settings")).toHaveText("Réglages");
  await app.open();
  await app.openEntry("22");
  await expect(app.id("note").first()).toContainText("5 janv. 2027");
  await expect(page.locator("html")).toHaveAttribute("lang", "fr");
});

test.describe("on a system in Spanish", () => {
  test.use({ locale: "es-MX" });
  test("the app starts in Spanish", async ({ app }) => {
    await app.open();
    await expect(app.id("tab-dial")).toHaveText("Marcar");
  });
});

test.describe("importing into a list", () => {
  test.beforeEach(({ app }) => app.startWith([MUM, ANA]));

  test("the preview says what is skipped and what would be deleted, and changes nothing", async ({
    app,
    page,
  }) => {
    await app.chooseFile(FILE);
    await expect(app.text("2 entries, 1 code conflict")).toBeVisible();
    await expect(app.text("Entry 3: Code – A code can have digits only")).toBeVisible();
    await expect(page.getByRole("radio", { name: "Keep existing" })).toBeChecked();
    await expect(app.sheet()).toContainText(/deletes nothing.*deletes 2 entries and 2 notes/);
    await page.getByRole("radio", { name: "Replace with imported" }).click();
    await expect(app.sheet()).toContainText("deletes 1 entry and 2 notes");
    await app.button("Cancel").click();
    expect(await app.storedEntries()).toEqual([MUM, ANA]);
  });

  for (const [choice, button, result, list] of [
    ["Keep existing", "import-merge", "1 added, 0 replaced, 1 kept, 1 skipped", [MUM, ANA, CY]],
    [
      "Replace with imported",
      "import-merge",
      "1 added, 1 replaced, 0 kept, 1 skipped",
      [MUM, BOB, CY],
    ],
    [
      "Keep existing",
      "import-replace",
      "2 added, 0 replaced, 0 kept, 1 skipped. Earlier entries deleted: 2",
      [BOB, CY],
    ],
  ]) {
    test(`${button} with ${choice} rolls back on failure, and then gives ${result}`, async ({
      app,
      page,
    }) => {
      async function tryImport() {
        await app.chooseFile(FILE);
        await page.getByRole("radio", { name: choice }).click();
        await app.id(button).click();
      }
      await app.failSql("INSERT INTO Note");
      await tryImport();
      await expect(app.sheet().getByRole("alert")).toContainText("Nothing was changed");
      await app.healSql();
      await app.open();
      expect(await app.storedEntries()).toEqual([MUM, ANA]);

      await tryImport();
      await expect(app.id("import-result")).toContainText(result);
      await app.open();
      expect(await app.storedEntries()).toEqual(list);
    });
  }

  test("a file with a byte order mark, tabs and CRLF imports, with no question about conflicts", async ({
    app,
  }) => {
    await app.chooseFile(
      Buffer.from(`\ufeff${JSON.stringify(backupOf([CY]), null, "\t").replaceAll("\n", "\r\n")}`),
    );
    await expect(app.text("1 entry, 0 code conflicts")).toBeVisible();
    await expect(app.sheet().getByRole("radio")).toHaveCount(0);
    await app.id("import-merge").click();
    expect(await app.storedEntries()).toEqual([MUM, ANA, CY]);
  });

  test("a file with no valid entry offers neither mode", async ({ app }) => {
    await app.chooseFile(backupOf([{ code: "x" }]));
    await expect(app.text("The file has no valid entry to import.")).toBeVisible();
    await expect(app.sheet().getByRole("button")).toHaveText(["Cancel"]);
  });
});
