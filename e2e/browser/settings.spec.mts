import { readFileSync } from "node:fs";
import { ANA, backupOf } from "../support/samples.mts";
import { expect, test } from "./fixtures.mts";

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
  await expect(app.id("note").first()).toContainText("5 janv.");
  await expect(page.locator("html")).toHaveAttribute("lang", "fr");
});

test.describe("on a system in Spanish", () => {
  test.use({ locale: "es-MX" });
  test("the app starts in Spanish", async ({ app }) => {
    await app.open();
    await expect(app.id("tab-dial")).toHaveText("Marcar");
  });
});

test("a message goes when it stops being true", async ({ app }) => {
  async function importAna() {
    await app.chooseFile(backupOf([ANA]));
    await app.id("import-replace").click();
    await app.id("import-result").waitFor();
  }
  await app.open();
  await app.tab("settings");
  await app.id("export").click();
  await expect(app.id("export-result")).toHaveText("Nothing to export");
  await importAna();
  await expect(app.id("export-result")).toHaveCount(0);

  const { name } = await app.exportFile();
  await expect(app.id("export-result")).toContainText(name);
  await app.tab("list");
  await app.tab("settings");
  await expect(app.id("export-result").or(app.id("import-result"))).toHaveCount(0);
});

test("a photo is refused in everyday words, with the file to look for", async ({ app, page }) => {
  await app.open();
  await app.chooseFile(readFileSync("assets/icon.png"));
  await expect(page.getByRole("alert")).toHaveText("Not a valid speed dial backup");
  await expect(
    page.getByText(/^This is another kind of file, perhaps a photo.* speeddial-\d{8}\.json\.$/),
  ).toBeVisible();
});

test("a file with too much in it is refused, naming the limit", async ({ app, page }) => {
  await app.open();
  await app.chooseFile(backupOf(Array.from({ length: 3_000_000 }, () => ({}))));
  await expect(page.getByText("over the limit of 3,000,000 items")).toBeVisible();
  await app.chooseFile(backupOf(Array(500_001).fill(null)));
  await expect(page.getByText("over the limit of 500,000 entries")).toBeVisible();
});

test("export says when import would refuse its file", async ({ app, page }) => {
  const notes = Array(800).fill("{".repeat(2000));
  await app.startWith([{ ...ANA, notes }]);
  await app.chooseFile(backupOf([{ ...ANA, code: "23", notes }]));
  await app.id("import-merge").click();
  await app.exportFile();
  await expect(page.getByRole("alert")).toContainText(/3,000,000 items.*will not import it/);
});
