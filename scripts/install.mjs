// Installs what the next command needs: "app" for building, "all" for the test tools too.
import { execSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";

/** @param {string} folder */
function readManifest(folder) {
  return JSON.parse(readFileSync(`${folder}/package.json`, "utf8"));
}

/** @param {[string, unknown]} dependency */
function isInstalled([name, version]) {
  const folder = `node_modules/${name}`;
  return existsSync(`${folder}/package.json`) && readManifest(folder).version === version;
}

const withTools = process.argv[2] === "all";
const { dependencies, devDependencies } = readManifest(".");
const wanted = Object.entries({ ...dependencies, ...(withTools ? devDependencies : {}) });

if (!wanted.every(isInstalled)) {
  // A tarball from `npm pack` has no lockfile.
  const command = existsSync("package-lock.json") ? "ci" : "install";
  execSync(`npm ${command} ${withTools ? "--include=dev" : "--omit=dev"}`, { stdio: "inherit" });
}
