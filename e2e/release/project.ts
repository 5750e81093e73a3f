import { execFileSync } from "node:child_process";
import { resolve } from "node:path";

export function expo(args, cwd = ".") {
  return execFileSync(process.execPath, [resolve("scripts/expo.mjs"), ...args], {
    cwd,
    encoding: "utf8",
  });
}

/** `command` is "resolve" for Expo modules, or "react-native-config" for other native libraries. */
export function autolinking(command, platform) {
  const cli = "node_modules/expo/bin/autolinking";
  return JSON.parse(
    execFileSync(process.execPath, [cli, command, "--platform", platform, "--json"], {
      encoding: "utf8",
    }),
  );
}
