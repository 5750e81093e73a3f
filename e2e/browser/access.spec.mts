import AxeBuilder from "@axe-core/playwright";
import { backupOf, NEIGHBOURS, person } from "../support/samples.mts";
import { expect, test } from "./fixtures.mts";

/** Each step leads on from the one before. */
const TOUR = {
  "empty Dial": (app) => app.open(),
  "the contacts explanation": (app) => app.button("Pick from contacts").click(),
  "Dial at rest": (app) => app.startWith(NEIGHBOURS),
  "a closest match": (app) => app.type("2"),
  "an exact match": (app) => app.type("2"),
  "the last call": (app) => app.id("call-button").click(),
  "a slip": (app) => app.type("13"),
  "an emergency number": async (app) => {
    await app.id("key-clear").click();
    await app.type("911");
  },
  "no match": (app) => app.type("7777"),
  "Edit with errors": async (app) => {
    await app.id("create-offer").click();
    await app.fillForm({ phone: "*" });
    await app.id("save-entry").click();
  },
  "the discard question": (app) => app.id("back").click(),
  List: async (app) => {
    await app.id("confirm").click();
    await app.tab("list");
  },
  "a swiped row": (app) => app.swipeLeft("entry-21"),
  "a search": (app) => app.id("search-field").fill("blue"),
  Detail: (app) => app.id("entry-22").click(),
  "a note being edited": (app) => app.button("Edit note").first().click(),
  "the delete question": (app) => app.id("delete-entry").click(),
  "the add options": async (app) => {
    await app.visit("/list");
    await app.id("add-entry").click();
  },
  Settings: (app) => app.visit("/settings"),
  "a refused file": (app) => app.chooseFile({}),
  "the import preview": (app) => app.chooseFile(backupOf([person("22", "Bob"), {}])),
  "a failed load": async (app) => {
    await app.failSql("SELECT");
    await app.visit("/");
    await app.button("Retry").waitFor();
  },
};

for (const [colorScheme, width, height, scale] of [
  ["light", 412, 843, 1],
  ["dark", 412, 843, 1],
  ["dark", 320, 496, 2],
]) {
  test(`every screen is clean for axe and stays on its origin: ${colorScheme}, ${width} wide`, async ({
    app,
    page,
  }) => {
    test.slow();
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width, height });
    await app.setTextScale(scale);
    const found = [];
    for (const [screen, reach] of Object.entries(TOUR)) {
      await reach(app);
      // Contrast is judged once fades have ended.
      await page.waitForTimeout(450);
      const { violations } = await new AxeBuilder({ page }).analyze();
      found.push(
        ...violations.map(({ id, nodes }) => `${screen}: ${id} at ${nodes[0].html.slice(0, 160)}`),
      );
    }
    expect(found).toEqual([]);
  });
}
