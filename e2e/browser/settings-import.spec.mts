import { ANA, backupOf, person } from "../support/samples.mts";
import { expect, test } from "./fixtures.mts";

const MUM = person("1", "Mum");
const [BOB, CY] = [person("22", "Bob", { notes: ["new"] }), person("30", "Cy")];
const FILE = backupOf([BOB, CY, { ...CY, code: "x" }]);

test.describe("importing into a list", () => {
  test.beforeEach(({ app }) => app.startWith([MUM, ANA]));

  test("the preview says what is skipped and what would be deleted, and changes nothing", async ({
    app,
    page,
  }) => {
    await app.chooseFile(FILE);
    await expect(app.text("2 entries, 1 code conflict")).toBeVisible();
    await expect(app.sheet()).toContainText(/Code x, Cy.*A code can have digits only/);
    await expect(page.getByRole("radio", { name: "Keep existing" })).toBeChecked();
    await expect(app.sheet()).toContainText(/deletes 2 entries and 2 notes.*deletes nothing/s);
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
      "2 added, 0 replaced, 0 kept, 1 skipped. 2 earlier entries were deleted.",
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
      await app.failSql("COMMIT");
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

test("a colleague's file names the few entries that differ, and says how", async ({
  app,
  page,
}) => {
  const same = Array.from({ length: 146 }, (_, at) => person(String(100 + at), "Depot"));
  await app.startWith([MUM, ANA, CY, ...same]);
  const changed = [
    { ...MUM, phone: "202 555 0199" },
    { ...ANA, notes: [ANA.notes[0], "Moved upstairs"] },
    { ...CY, name: "{{field}} $t(common.call)", company: "Depot" },
  ];
  await app.chooseFile(backupOf([...changed, ...same]));
  for (const line of [
    "149 entries, 149 code conflicts",
    "146 entries are identical to yours.",
    "3 entries differ",
    "Code 1, Mum",
    "Phone in your list: 202 555 0001 Phone in the file: 202 555 0199",
    "Code 22, Ana Ruiz",
    "1 note only in your list: “Ring twice, dog is friendly”",
    "1 note only in the file: “Moved upstairs”",
    "Name in your list: Cy Name in the file: {{field}} $t(common.call)",
    "Company in your list: (blank) Company in the file: Depot",
  ]) {
    await expect(app.text(line)).toBeVisible();
  }
  await page.getByRole("radio", { name: "Replace with imported" }).click();
  await expect(app.sheet()).toContainText("Merge deletes 3 entries and 2 notes.");
  await app.id("import-merge").click();
  await expect(app.id("import-result")).toContainText("0 added, 3 replaced, 146 kept");
});

test("the preview counts the drafts that would be deleted", async ({ app }) => {
  await app.startWith([MUM, ANA]);
  await app.openEntry("22");
  await app.id("note-field").fill("Order 77");
  await app.id("back").click();
  await app.chooseFile(FILE);
  await expect(app.sheet()).toContainText("Replace all deletes 2 entries, 2 notes and 1 draft.");
});

test("a long list of skipped entries is shown a few at a time", async ({ app }) => {
  await app.open();
  await app.chooseFile(backupOf([CY, ...Array(7).fill(null)]));
  await expect(app.text("This is not a speed dial")).toHaveCount(5);
  await app.button("Show more").click();
  await expect(app.text("No code or name (position 8 in the file)")).toBeVisible();
});

for (const [width, height, scale] of [
  [320, 496, 2],
  [360, 330, 2],
  [360, 640, 3.5],
]) {
  test(`at ${width}x${height} and ${scale * 100}% text, the preview's buttons are in view`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize({ width, height });
    await app.setTextScale(scale);
    await app.startWith([MUM, ANA]);
    await app.chooseFile(FILE);
    const loss = app.sheet().getByText("Replace all deletes 2 entries");
    for (const part of [app.id("import-merge"), app.id("import-replace"), app.button("Cancel")]) {
      await expect(part).toBeInViewport({ ratio: 1 });
    }
    await expect(loss).toBeInViewport();
  });
}
