import { fileURLToPath } from "node:url";
import { defineConfig } from "vitest/config";

export default defineConfig({
  resolve: { alias: { "@": fileURLToPath(new URL("src", import.meta.url)) } },
  test: {
    include: ["src/**/*.test.ts", "e2e/release/*.test.ts"],
    setupFiles: ["e2e/support/seed-properties.ts"],
    testTimeout: 120_000,
    hookTimeout: 600_000,
  },
});
