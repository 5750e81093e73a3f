import { AndroidConfig, withAndroidManifest, withInfoPlist } from "expo/config-plugins";
import type { ExpoConfig } from "expo/config";

const TELEPHONY = "android.hardware.telephony";

/** Declares what modules/direct-call needs on Android, and what checking for tel: needs on iOS. */
export default function withCalling(config: ExpoConfig): ExpoConfig {
  const android = withAndroidManifest(config, (mod) => {
    AndroidConfig.Permissions.ensurePermissions(mod.modResults, ["android.permission.CALL_PHONE"]);
    // CALL_PHONE would otherwise make telephony a requirement, and hide the app from tablets.
    const { manifest } = mod.modResults;
    manifest["uses-feature"] = [
      ...(manifest["uses-feature"] ?? []).filter(({ $ }) => $["android:name"] !== TELEPHONY),
      { $: { "android:name": TELEPHONY, "android:required": "false" } },
    ];
    return mod;
  });
  return withInfoPlist(android, (mod) => {
    mod.modResults.LSApplicationQueriesSchemes = ["tel"];
    return mod;
  });
}
