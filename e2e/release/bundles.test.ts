import { mkdtempSync, readFileSync, rmSync, statSync } from "node:fs";
import { basename, join } from "node:path";
import { afterAll, beforeAll, expect, test } from "vitest";
import { expo } from "./project";

// Expo exports only to a folder inside the project.
const output = mkdtempSync("node_modules/.speed-dial-export-");

function readJson(name) {
  return JSON.parse(readFileSync(join(output, name), "utf8"));
}

beforeAll(() => {
  expo([
    "export",
    "--platform",
    "android",
    "--platform",
    "ios",
    "--dump-assetmap",
    "--output-dir",
    output,
  ]);
});
afterAll(() => rmSync(output, { recursive: true }));

test.each(["android", "ios"])("the %s bytecode is under 5.8 MB", (platform) => {
  const { bundle } = readJson("metadata.json").fileMetadata[platform];
  const { size } = statSync(join(output, bundle));
  console.info(`${platform} bytecode: ${(size / 1e6).toFixed(2)} MB`);
  expect(bundle).toMatch(/\.hbc$/);
  expect(size).toBeLessThan(5_800_000);
});

test.each(["android", "ios"])(
  "%s has the numbering plans, and none of zod's locales",
  (platform) => {
    const { bundle } = readJson("metadata.json").fileMetadata[platform];
    const bytecode = readFileSync(join(output, bundle), "latin1");
    const dutch = "Ongeldige invoer";
    expect(readFileSync("node_modules/zod/v4/locales/nl.js", "utf8")).toContain(dutch);
    expect([bytecode.includes("country_calling_codes"), bytecode.includes(dutch)]).toEqual([
      true,
      false,
    ]);
  },
);

test("only the two fonts in use are bundled", () => {
  const files = Object.values(readJson("assetmap.json")).flatMap((asset) =>
    asset.files.map((file) => basename(file)),
  );
  expect(files.filter((file) => /\.[ot]tf$/.test(file)).sort()).toEqual([
    "Inter_400Regular.ttf",
    "Inter_500Medium.ttf",
  ]);
});
