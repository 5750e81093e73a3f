import { person } from "../support/samples.mts";
import { expect, test } from "./fixtures.mts";

test("in the browser, Pick from contacts explains and offers manual entry", async ({ app }) => {
  await app.open();
  await app.button("Pick from contacts").click();
  await expect(app.sheet()).toContainText("needs a phone");
  await app.button("Add number manually").click();
  await expect(app.id("field-code")).toHaveValue("1");
});

test("Edit names each fault, and keeps what was typed", async ({ app, page }) => {
  await app.visit("/edit");
  await app.fillForm({ code: "1234567", phone: "*100#", company: "x".repeat(81) });
  await app.id("save-entry").click();
  await expect(page.getByRole("alert")).toHaveText([
    "A code can have at most 6 digits",
    "Enter a name",
    "A phone number can't contain “*”",
    "Too long: 81 characters, and the limit is 80",
  ]);
  await expect(app.id("field-code")).toHaveValue("1234567");
});

test("two pasted numbers are refused, on one line or two", async ({ app, page }) => {
  await app.visit("/edit");
  for (const phone of ["202-555-0143 202-555-0144", "555-0143\n555-0144"]) {
    await app.fillForm({ phone });
    await expect(page.getByRole("alert")).toHaveText("This is more than one number. Keep only one");
    await app.fillForm({ phone: "tel:+1-202-555-0143" });
    await expect(page.getByRole("alert")).toHaveCount(0);
  }
});

test("a number of a doubtful length is questioned, and still saved", async ({ app, page }) => {
  await app.visit("/edit");
  await app.fillForm({ name: "Mum", phone: "202 555 0168 (2)" });
  await expect(page.getByText("looks too long")).toBeVisible();
  await app.fillForm({ phone: "+1 202 555 014" });
  await expect(page.getByText("looks too short")).toBeVisible();
  await app.id("save-entry").click();
  await expect(app.id("note-field")).toBeVisible();
});

test("a typed extension becomes a note in one tap, but not another number's", async ({
  app,
  page,
}) => {
  await app.visit("/edit");
  await app.fillForm({ name: "Depot", phone: "555-0100 ext 12" });
  await app.button("Keep 12 as a note").click();
  await expect(app.id("field-phone")).toHaveValue("555-0100");
  await expect(page.getByText("will be saved as a note")).toBeVisible();
  await app.fillForm({ phone: "555-0199" });
  await expect(page.getByText("will be saved as a note")).toHaveCount(0);
  await app.fillForm({ phone: "555 0100" });
  await app.id("save-entry").click();
  await expect(app.id("note")).toContainText("Extension: 12");
});

test("entries are set up one after another, with no tap on a field", async ({ app, page }) => {
  await app.open();
  await app.button("Add number").click();
  for (const [name, phone] of [
    ["Mum", "+44 (020) 7946 0958"],
    ["Dad", "+378 (0)549 555014"],
  ]) {
    await expect(app.id("field-name")).toBeFocused();
    await page.keyboard.type(`${name}\n${phone}\n\n\n`, { delay: 20 });
    await app.button("Add another").click();
  }
  await expect(app.id("field-code")).toHaveValue("3");
  await app.button("Cancel").click();
  expect(await app.storedEntries()).toEqual([
    person("1", "Mum", { phone: "+44 (20) 7946 0958" }),
    person("2", "Dad", { phone: "+378 (0)549 555014" }),
  ]);
});

test("the form keeps its code through Pick from contacts, and its text through a turn", async ({
  app,
  page,
}) => {
  await app.visit("/edit?code=07");
  await app.fillForm({ name: "Mum" });
  await app.button("Pick from contacts").click();
  await app.button("Add number manually").click();
  await page.setViewportSize({ width: 843, height: 388 });
  await expect(app.id("field-code")).toHaveValue("07");
  await expect(app.id("field-name")).toHaveValue("Mum");
  await expect(app.id("save-entry")).toBeInViewport({ ratio: 1 });
});

test("Cancel and Back do nothing while a save runs", async ({ app, page }) => {
  await app.open();
  await app.button("Add number").click();
  await app.fillForm({ name: "Mum", phone: "202 555 0001" });
  await page.evaluate(() => {
    const post = Worker.prototype.postMessage;
    const resumed = new Promise((resolve) => (window.resumeStorage = resolve));
    Worker.prototype.postMessage = function postLater(message) {
      void resumed.then(() => post.call(this, message));
    };
  });
  await app.id("save-entry").click();
  await app.button("Cancel").click();
  await app.id("back").click();
  await page.evaluate(() => history.back());
  await expect(app.sheet()).toHaveCount(0);
  await expect(app.id("field-name")).toHaveValue("Mum");
  await page.evaluate(() => window.resumeStorage());
  await expect(app.id("note-field")).toBeVisible();
});

test("a failed save keeps the form, and a double tap then saves once", async ({ app, page }) => {
  await app.open();
  await app.button("Add number").dblclick();
  await app.fillForm({ name: "Mum", phone: "202 555 0001" });
  await app.failSql("COMMIT");
  await app.id("save-entry").click();
  await expect(page.getByRole("alert")).toContainText("Couldn't save");
  await app.healSql();
  await app.id("save-entry").dblclick();
  await expect(page.getByText(/Typed/)).toBeVisible();
  await page.goBack();
  await expect(app.id("key-1")).toBeVisible();
  await expect(app.id("field-name")).toHaveCount(0);
  expect(await app.storedEntries()).toEqual([person("1", "Mum")]);
});

for (const [way, leave] of Object.entries({
  Cancel: (app) => app.button("Cancel").click(),
  "the browser's Back": (app) => app.page.evaluate(() => history.back()),
})) {
  test(`leaving a changed form by ${way} asks first`, async ({ app }) => {
    await app.open();
    await app.button("Add number").click();
    await app.fillForm({ name: "Mum" });
    await leave(app);
    await app.button("Keep editing").click();
    await expect(app.id("field-name")).toHaveValue("Mum");
    await leave(app);
    await app.button("Discard").click();
    await expect(app.text("No speed dials yet")).toBeVisible();
  });
}
