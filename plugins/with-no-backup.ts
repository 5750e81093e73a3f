import { join } from "node:path";
import type { ExpoConfig } from "expo/config";
import { AndroidConfig, withAndroidManifest, XML } from "expo/config-plugins";

const EVERYTHING = {
  exclude: ["root", "file", "database", "sharedpref"].map((domain) => ({
    $: { domain, path: "." },
  })),
};
const RULES = {
  "data-extraction-rules": { "cloud-backup": EVERYTHING, "device-transfer": EVERYTHING },
};

/** Keeps the database on the device. From Android 12, allowBackup alone leaves transfers on. */
export default function withNoBackup(config: ExpoConfig): ExpoConfig {
  const android = { ...config.android, allowBackup: false };
  return withAndroidManifest({ ...config, android }, async (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$["android:dataExtractionRules"] = "@xml/no_backup";
    if (!mod.modRequest.introspect) {
      const path = join(mod.modRequest.platformProjectRoot, "app/src/main/res/xml/no_backup.xml");
      await XML.writeXMLAsync({ path, xml: RULES });
    }
    return mod;
  });
}
