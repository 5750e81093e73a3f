import { defineConfig } from "@playwright/test";
import { launchOptions } from "./scripts/chromium.mjs";

export default defineConfig({
  testDir: "e2e/browser",
  fullyParallel: true,
  forbidOnly: true,
  workers: "100%",
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    actionTimeout: 30_000,
    launchOptions,
    viewport: { width: 412, height: 843 },
    locale: "en-US",
    timezoneId: "UTC",
  },
});
