import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";
import { afterAll, beforeAll, expect, test } from "vitest";
import { LANGUAGES } from "@/i18n/languages";
import { autolinking, expo } from "./project";

const copy = mkdtempSync(join(tmpdir(), "speed-dial-prebuild-"));

function generated(path) {
  return readFileSync(join(copy, path), "utf8");
}

/** What is asked for once the manifests are merged, as short names. */
function permissionsOf(manifests) {
  const tags = manifests.flatMap((xml) => xml.match(/<uses-permission[^>]*>/g) ?? []);
  const names = tags.map((tag) => /android:name="(?:android\.permission\.)?([^"]+)"/.exec(tag)[1]);
  const removed = names.filter((_, at) => tags[at].includes('tools:node="remove"'));
  return [...new Set(names)].filter((name) => !removed.includes(name)).sort();
}

function linkedManifests(buildType) {
  const folders = [
    ...autolinking("resolve", "android").modules.flatMap(({ projects }) =>
      projects.map(({ sourceDir }) => sourceDir),
    ),
    ...Object.values(autolinking("react-native-config", "android").dependencies).map(
      ({ platforms }) => platforms.android.sourceDir,
    ),
    "node_modules/react-native/ReactAndroid",
    join(copy, "android/app"),
  ];
  const paths = folders.flatMap((folder) =>
    ["main", buildType].map((set) => join(folder, "src", set, "AndroidManifest.xml")),
  );
  return paths.filter(existsSync).map((path) => readFileSync(path, "utf8"));
}

beforeAll(() => {
  for (const path of ["package.json", "app.config.ts", "assets", "plugins", "modules"]) {
    cpSync(path, join(copy, path), { recursive: true });
  }
  symlinkSync(resolve("node_modules"), join(copy, "node_modules"));
  expo(["prebuild", "--no-install"], copy);
});
afterAll(() => rmSync(copy, { recursive: true }));

test("the Android release asks for CALL_PHONE and READ_CONTACTS, and nothing else", () => {
  const manifests = linkedManifests("release");
  expect(manifests.length).toBeGreaterThan(15);
  expect(permissionsOf(manifests)).toEqual(["CALL_PHONE", "READ_CONTACTS"]);
});

test("a development build can still reach Metro", () => {
  expect(permissionsOf(linkedManifests("debug"))).toContain("INTERNET");
});

test("Android keeps the data out of backups, and does not require telephony", () => {
  const manifest = generated("android/app/src/main/AndroidManifest.xml");
  expect(manifest).toContain('android:allowBackup="false"');
  expect(manifest).toContain('android:dataExtractionRules="@xml/no_backup"');
  expect(manifest).toContain('android:name="android.hardware.telephony" android:required="false"');
  expect(generated("android/app/src/main/res/xml/no_backup.xml")).toMatch(
    /<cloud-backup>\s*<exclude domain="root"/,
  );
});

test("iOS may check for tel:, and explains the Contacts permission", () => {
  const plist = generated("ios/SpeedDial/Info.plist");
  expect(plist).toMatch(/LSApplicationQueriesSchemes<\/key>\s*<array>\s*<string>tel</);
  expect(plist).toContain("Used only to copy the one contact you pick");
});

test("iOS starts from a scene, as Xcode 27 requires", () => {
  expect(generated("ios/SpeedDial/Info.plist")).toMatch(
    /UIApplicationSceneManifest<\/key>.*UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate</s,
  );
  expect(generated("ios/SpeedDial/AppDelegate.swift")).toContain("ExpoReactNativeFactoryProvider");
});

test("iOS declares each language, and explains the Contacts permission in each", () => {
  const tags = LANGUAGES.map(({ tag }) => tag);
  const [, declared] = /CFBundleLocalizations<\/key>\s*<array>(.*?)<\/array>/s.exec(
    generated("ios/SpeedDial/Info.plist"),
  );
  expect(declared.match(/(?<=<string>)[^<]+/g)).toEqual(tags);
  const texts = tags.map((tag) =>
    generated(`ios/SpeedDial/Supporting/${tag}.lproj/InfoPlist.strings`),
  );
  for (const text of texts) expect(text).toMatch(/^NSContactsUsageDescription = "[^"\\]+";$/);
  expect(new Set(texts).size).toBe(tags.length);
});

test("both platforms follow the rotation setting, and iPads are supported", () => {
  expect(generated("android/app/src/main/AndroidManifest.xml")).toContain(
    'android:screenOrientation="unspecified"',
  );
  expect(generated("ios/SpeedDial/Info.plist")).toMatch(
    /UISupportedInterfaceOrientations<\/key>\s*<array>(\s*<string>\w+<\/string>){4}/,
  );
  expect(generated("ios/SpeedDial.xcodeproj/project.pbxproj")).toContain(
    'TARGETED_DEVICE_FAMILY = "1,2"',
  );
});

test.each([
  ["android", "app.speeddialmanager.directcall.DirectCallModule"],
  ["apple", "BackupExclusionSubscriber"],
])("%s links %s", (platform, name) => {
  expect(JSON.stringify(autolinking("resolve", platform).modules)).toContain(name);
});
