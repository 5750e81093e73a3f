import { ANA, backupOf, person } from "../support/samples.mts";
import { expect, test as inPrivateWindow } from "./fixtures.mts";
import { restore, startDamaged } from "./recovery-files.mts";

const MUM = person("1", "Mum");
const FULL = "This device's storage is full.";

// A private window keeps its files in memory, and runs out of room in another way than a disk.
const onDisk = inPrivateWindow.extend({
  async context({ playwright, launchOptions }, provide) {
    const context = await playwright.chromium.launchPersistentContext("", launchOptions);
    await provide(context);
    await context.close();
  },
  // expo-sqlite's worker meets a full disk again while it cleans up, and leaves that uncaught.
  async app({ app, page }, provide) {
    page.removeAllListeners("pageerror");
    page.on("pageerror", (error) => expect.soft(error.message).toContain("No space available"));
    await provide(app);
  },
});

function setQuota(app, origin, quotaSize) {
  return app.devtools.send("Storage.overrideQuotaForOrigin", { origin, quotaSize });
}

function tooMuchToStore() {
  const notes = ["x".repeat(2000), "y".repeat(2000)];
  return Array.from({ length: 3000 }, (_, at) => person(String(1000 + at), "Depot", { notes }));
}

for (const [place, test] of Object.entries({
  "on a disk": onDisk,
  "in a private window": inPrivateWindow,
})) {
  test.describe(place, () => {
    test("a restore that runs out of room says so, never opens an empty list, and works later", async ({
      app,
      site,
    }) => {
      await setQuota(app, site, 9_000_000);
      await app.startWith([MUM]);
      await startDamaged(app);
      await restore(app, backupOf(tooMuchToStore()));
      await app.id("import-merge").click();
      await expect(app.sheet().getByRole("alert")).toContainText(FULL);

      await setQuota(app, site);
      await app.visit("/");
      await restore(app, backupOf([ANA]));
      await app.id("import-merge").click();
      expect(await app.storedEntries()).toEqual([ANA]);
    });

    for (const quota of [1, 3000]) {
      test(`a first start with ${quota} bytes free says so, and Retry works with room`, async ({
        app,
        page,
        site,
      }) => {
        await setQuota(app, site, quota);
        await app.visit("/");
        await expect(page.getByRole("alert")).toContainText(FULL);
        await expect(page.getByRole("button")).toHaveText(["Retry"]);

        await setQuota(app, site);
        await app.button("Retry").click();
        await expect(app.text("No speed dials yet")).toBeVisible();
        await app.startWith([ANA]);
      });
    }

    test("an import that runs out of room loses nothing, and later writes are stored", async ({
      app,
      site,
    }) => {
      await setQuota(app, site, 9_000_000);
      await app.startWith([MUM]);
      await app.chooseFile(backupOf(tooMuchToStore()));
      await app.id("import-replace").click();
      await expect(app.sheet().getByRole("alert")).toContainText(`Nothing was changed. ${FULL}`);
      await app.button("Cancel").click();

      await setQuota(app, site);
      await app.chooseFile(backupOf([ANA]));
      await app.id("import-merge").click();
      await app.id("import-result").waitFor();
      await app.open();
      expect(await app.storedEntries()).toEqual([MUM, ANA]);
    });
  });
}
