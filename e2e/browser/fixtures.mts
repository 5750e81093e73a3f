import { test as base, expect } from "@playwright/test";
import { serveBuild } from "../../scripts/static-server.mjs";
import { driveApp } from "../support/app-driver.mts";

/** Lets a test fail the SQL that the page sends to SQLite's worker. */
function allowSqlFaults() {
  const post = Worker.prototype.postMessage;
  Worker.prototype.postMessage = function postMessage(message) {
    const failing = sessionStorage.getItem("failing-sql");
    const fails = failing && new RegExp(failing).test(message.data?.source ?? "");
    post.call(
      this,
      fails ? { ...message, data: { ...message.data, source: "no such statement" } } : message,
    );
  };
}

export const test = base.extend({
  site: [
    async ({ browserName: _browserName }, provide) => {
      const site = await serveBuild("dist", 0);
      await provide(site.url);
      site.close();
    },
    { scope: "worker" },
  ],

  // Every test also fails on an uncaught error, or a request that leaves the app's origin.
  async app({ page, context, site }, provide) {
    const surprises = [];
    page.on("pageerror", (error) => surprises.push(error.message));
    context.on("request", (request) => {
      if (new URL(request.url()).origin !== site) surprises.push(request.url());
    });
    await page.addInitScript(allowSqlFaults);
    const app = await driveApp(page, site);
    await provide({
      ...app,
      failSql: (pattern) =>
        page.evaluate((source) => sessionStorage.setItem("failing-sql", source), pattern),
      healSql: () => page.evaluate(() => sessionStorage.removeItem("failing-sql")),
    });
    expect(surprises).toEqual([]);
  },
});

export { expect };
