import { NEIGHBOURS, person } from "../support/samples.mts";
import { expect, test } from "./fixtures.mts";

test.use({ hasTouch: true });

for (const [locale, number, foreign] of [
  ["en-US", "911", "190"],
  ["pt-BR", "190", "15"],
  ["fr-FR", "15", "111"],
  ["en-NZ", "111", "190"],
]) {
  test.describe(`in ${locale}`, () => {
    test.use({ locale });

    test(`${number} has a button that is whole on the smallest screen, and ${foreign} has none`, async ({
      app,
      page,
    }) => {
      await app.startWith(NEIGHBOURS);
      await page.setViewportSize({ width: 320, height: 461 });
      await app.setTextScale(2);
      await app.type(foreign);
      await expect(app.id("open-dialer")).toHaveCount(0);
      await app.id("key-clear").tap();
      await app.type(number);
      await expect(app.id("open-dialer")).toContainText(number);
      await expect(app.id("open-dialer")).toBeInViewport({ ratio: 1 });
      await app.id("open-dialer").tap();
      await expect.poll(app.dialed).toEqual([`tel:${number}`]);
      await expect(app.id("code-display")).toHaveText("");
    });
  });
}

test("an emergency number works before any entry is saved", async ({ app }) => {
  await app.open();
  await app.roll("1", "1", "2", "open-dialer");
  await expect.poll(app.dialed).toEqual(["tel:112"]);
});

test("when it is somebody's code, they are the match and the dialer is a notice", async ({
  app,
}) => {
  await app.startWith([person("911", "Garage", { phone: "5550100" })]);
  await app.roll("9", "1", "1", "call-button", "9", "1", "1");
  await expect(app.id("open-dialer")).toHaveText("Emergency 911: open the phone's dialer");
  await app.id("open-dialer").tap();
  await expect.poll(app.dialed).toEqual(["tel:5550100", "tel:911"]);
});
