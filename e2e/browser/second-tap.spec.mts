import { ANA, backupOf, NEIGHBOURS, person } from "../support/samples.mts";
import { expect, test } from "./fixtures.mts";

const LIST = [
  person("22", "Ana Ruiz", { ...ANA, notes: ["one", "two", "three", "four", "five", "six"] }),
  ...NEIGHBOURS.slice(1),
  ...["3", "4", "5", "6", "7", "8"].map((code) => person(code, `Shop ${code}`)),
];

test.use({ hasTouch: true });

/** Every control that opens or closes something. Each step taps one, and names what must then show. */
const TOURS = {
  async Dial(app, tap) {
    await tap(app.id("code-22"), app.id("match-22"));
    await tap(app.id("dial-notes"), app.id("note-field"));
    await tap(app.id("back"), app.id("code-3"));
    await tap(app.id("code-3"), app.id("match-3"));
    await tap(app.id("match-3"), app.id("last-call"));
    await tap(app.id("call-again"), app.id("match-3"));
    await tap(app.id("call-button"), app.id("last-call"));
    await tap(app.button("Add note"), app.id("note-field"));
    await tap(app.id("back"), app.id("last-call"));
    await app.type("2");
    await tap(app.id("match-221"), app.id("last-call"));
    await app.type("33");
    await tap(app.id("slip-offer"), app.id("match-3"));
    await app.type("9");
    await tap(app.id("create-offer"), app.id("field-name"));
    await tap(app.button("Cancel"), app.id("last-call"));
    await app.type("911");
    await tap(app.id("open-dialer"), app.id("last-call"));
  },
  async "List and Edit"(app, tap) {
    await tap(app.id("tab-list"), app.id("search-field"));
    await tap(app.id("entry-3"), app.id("note-field"));
    await tap(app.id("call-entry"), app.id("note-field"));
    await tap(app.id("edit-entry"), app.id("field-name"));
    await app.fillForm({ name: "Leila" });
    await tap(app.button("Cancel"), app.sheet());
    await tap(app.button("Keep editing"), app.id("field-name"));
    await tap(app.id("save-entry"), app.id("note-field"));
    await tap(app.id("delete-entry"), app.sheet());
    await tap(app.button("Cancel"), app.id("note-field"));
    await tap(app.id("delete-entry"), app.sheet());
    await tap(app.id("confirm"), app.id("search-field"));
    await tap(app.id("add-entry"), app.sheet());
    await tap(app.button("Pick from contacts"), app.button("Add number manually"));
    await tap(app.button("Add number manually"), app.id("field-name"));
    await app.fillForm({ name: "Leila" });
    await tap(app.id("back"), app.sheet());
    await tap(app.id("confirm"), app.id("search-field"));
    await app.swipeLeft("entry-4");
    await tap(app.button("Delete"), app.sheet());
    await tap(app.id("confirm"), app.id("search-field"));
    await tap(app.id("add-entry"), app.sheet());
    await tap(app.button("Add number"), app.id("field-name"));
    await app.fillForm({ name: "Leila", phone: "5550100" });
    await tap(app.id("save-entry"), app.id("add-another"));
    await tap(app.id("add-another"), app.id("field-name"));
  },
  async notes(app, tap) {
    await app.openEntry("22");
    await tap(app.button("Edit note").nth(1), app.id("note-edit-field"));
    await app.id("note-edit-field").fill("changed");
    await tap(app.button("Cancel"), app.sheet());
    await tap(app.button("Keep editing"), app.id("note-edit-field"));
    await tap(app.id("save-note"), app.id("note-text").getByText("changed"));
    await tap(app.id("pin-note").nth(2), app.text("Pinned"));
    await tap(app.button("Edit note").nth(1), app.id("note-edit-field"));
    await tap(app.button("Cancel"), app.text("Pinned"));
    await tap(app.button("Delete note").nth(1), app.sheet());
    await tap(app.id("confirm"), app.text("Pinned"));
    await app.id("note-field").fill("seven");
    await tap(app.id("add-note"), app.id("note-text").getByText("seven"));
  },
  async import(app, tap) {
    for (const button of [app.button("Cancel"), app.id("import-merge"), app.id("import-replace")]) {
      await app.chooseFile(backupOf([person("22", "Bob"), person("9", "Cy")]));
      await tap(button, app.id("export"));
    }
  },
};

/** Walks a tour, and gives what the screen said and who had been called after each step. */
async function walk(app, tour, tapOn) {
  const seen = [];
  await app.startWith(LIST);
  await tour(app, async (target, outcome) => {
    await tapOn(target);
    await outcome.waitFor();
    if (!/dialog|manually/.test(String(outcome))) await expect(app.sheet()).toHaveCount(0);
    await app.page.waitForTimeout(400);
    const text = await app.page.locator("body").innerText();
    seen.push([String(target), text.replaceAll(/\d+:\d\d/g, ""), await app.dialed()]);
  });
  return seen;
}

for (const [name, tour] of Object.entries(TOURS)) {
  test(`in ${name}, two taps 150 or 600 ms apart do what one does`, async ({ app }) => {
    test.setTimeout(400_000);
    const once = await walk(app, tour, (target) => target.tap());
    for (const gap of [150, 600]) {
      expect(await walk(app, tour, (target) => app.tapTwice(target, gap))).toEqual(once);
    }
  });
}
