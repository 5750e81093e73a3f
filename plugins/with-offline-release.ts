import { join } from "node:path";
import type { ExpoConfig } from "expo/config";
import { withDangerousMod, XML } from "expo/config-plugins";

const RELEASE_MANIFEST = {
  manifest: {
    $: {
      "xmlns:android": "http://schemas.android.com/apk/res/android",
      "xmlns:tools": "http://schemas.android.com/tools",
    },
    "uses-permission": {
      $: { "android:name": "android.permission.INTERNET", "tools:node": "remove" },
    },
  },
};

/** Removes INTERNET from release builds only: development builds need it to reach Metro. */
export default function withOfflineRelease(config: ExpoConfig): ExpoConfig {
  return withDangerousMod(config, [
    "android",
    async (mod) => {
      const path = join(mod.modRequest.platformProjectRoot, "app/src/release/AndroidManifest.xml");
      await XML.writeXMLAsync({ path, xml: RELEASE_MANIFEST });
      return mod;
    },
  ]);
}
