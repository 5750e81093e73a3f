import { execFileSync } from "node:child_process";
import { resolve } from "node:path";
import AxeBuilder from "@axe-core/playwright";
import { serveBuild } from "../../scripts/static-server.mjs";
import { test as base, expect } from "./fixtures.mts";

const test = base.extend({
  site: [
    async ({ browserName: _browserName }, provide, { project, workerIndex }) => {
      const folder = resolve(project.outputDir, `with-contacts-${workerIndex}`);
      const config = resolve("e2e/browser/with-contacts/metro.config.js");
      execFileSync(
        process.execPath,
        ["scripts/expo.mjs", "export", "--platform", "web", "--output-dir", folder],
        { env: { ...process.env, EXPO_OVERRIDE_METRO_CONFIG: config } },
      );
      const site = await serveBuild(folder, 0);
      await provide(site.url);
      site.close();
    },
    { scope: "worker", timeout: 600_000 },
  ],
});

// In one worker, so that it is built once.
test.describe.configure({ mode: "default" });

const CONTACT = {
  id: "c1",
  name: "Dr. Ana Ruiz",
  company: "Ruiz Clinic",
  phoneNumbers: [
    { number: "(202) 555-0143", label: "mobile" },
    { number: "+12025550143", label: "unknown" },
    { number: "+1 202-555-0199", label: "workMobile" },
    { number: "202 555 0100,204", label: "companyMain" },
    { number: "202 555 0111", label: "unknown" },
  ],
};

async function pick(app, contact, label = "Pick from contacts") {
  await app.visit("/list");
  await app.page.evaluate((picked) => (window.pickedContact = picked), contact);
  await app.id("add-entry").click();
  await app.sheet().getByRole("button", { name: label }).click();
  await expect(app.sheet().getByRole("button", { name: label })).toHaveCount(0);
  await app.sheet().waitFor();
}

/** Words, or runs of digits, that a line ends in the middle of. */
function brokenWords(sheet) {
  const texts = document.createTreeWalker(sheet, NodeFilter.SHOW_TEXT);
  const broken = [];
  while (texts.nextNode()) {
    for (const { 0: word, index } of texts.currentNode.data.matchAll(/[\p{L}\d]+/gu)) {
      const range = new Range();
      range.setStart(texts.currentNode, index);
      range.setEnd(texts.currentNode, index + word.length);
      if (range.getClientRects().length > 1) broken.push(word);
    }
  }
  return broken;
}

test("each of a contact's numbers is offered once, and the chosen one fills Edit", async ({
  app,
}) => {
  await pick(app, CONTACT);
  await expect(app.sheet().getByRole("button")).toHaveText([
    "+12025550143Mobile",
    "+1 202-555-0199Work mobile",
    "202 555 0100Company main line, ext. 204",
    "202 555 0111",
    "Cancel",
  ]);
  await app.text("Work mobile").click();
  await expect(app.id("field-name")).toHaveValue("Dr. Ana Ruiz");
  await expect(app.id("field-phone")).toHaveValue("+1 202-555-0199");
});

test("a denied permission is explained, with both ways on", async ({ app }) => {
  await pick(app, "denied");
  await expect(app.sheet()).toContainText("used only to copy the one contact you pick");
  await expect(app.button("Open settings")).toBeVisible();
  await app.button("Add number manually").click();
  await expect(app.id("field-name")).toHaveValue("");
});

for (const [width, height, scale, colorScheme, locale, label] of [
  [412, 843, 1, "light", "en-US", "Pick from contacts"],
  [320, 496, 2, "dark", "es-ES", "Elegir de contactos"],
  [360, 330, 3.5, "light", "fr-FR", "Choisir un contact"],
  [640, 336, 2, "dark", "pt-BR", "Escolher dos contatos"],
]) {
  test.describe(`at ${width}×${height}, ${scale * 100}% text, ${locale}`, () => {
    test.use({ viewport: { width, height }, colorScheme, locale });

    test("the contact sheets fit", async ({ app, page }, { outputDir }) => {
      await app.setTextScale(scale);
      for (const [name, contact] of Object.entries({
        numbers: CONTACT,
        denied: "denied",
        failed: "failed",
      })) {
        await pick(app, contact, label);
        await page.screenshot({ path: `${outputDir}/${name}.png` });
        const buttons = await app.sheet().getByRole("button").all();
        // Numbers may scroll. Every other button is in view at once.
        for (const button of contact === CONTACT ? buttons.slice(-1) : buttons) {
          await expect(button).toBeInViewport({ ratio: 1 });
        }
        expect(await app.sheet().evaluate(brokenWords)).toEqual([]);
        const { violations } = await new AxeBuilder({ page }).include("[role=dialog]").analyze();
        expect(violations.map(({ id }) => id)).toEqual([]);
      }
    });
  });
}
