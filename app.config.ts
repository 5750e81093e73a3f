import type { ExpoConfig } from "expo/config";
import { version } from "./package.json";

const APP_ID = "app.speeddialmanager";

const config: ExpoConfig = {
  name: "Speed Dial",
  slug: "speed-dial-manager",
  scheme: "speeddial",
  version,
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: APP_ID,
    icon: { light: "./assets/icon.png", dark: "./assets/icon-dark.png" },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: "./assets/icon-foreground.png",
      monochromeImage: "./assets/icon-foreground.png",
      backgroundColor: "#20744a",
    },
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.VIBRATE",
      "android.permission.WRITE_CONTACTS",
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ],
  },
  experiments: { typedRoutes: true },
  web: { output: "single", favicon: "./assets/icon.png" },
  plugins: [
    ["expo-router", { sitemap: false }],
    ["expo-localization", { supportsRTL: false }],
    [
      "expo-contacts",
      {
        contactsPermission:
          "Used only to copy the one contact you pick. Your contacts are never changed.",
      },
    ],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash.png",
        imageWidth: 200,
        backgroundColor: "#fffefc",
        dark: { image: "./assets/splash-dark.png", backgroundColor: "#1e1e23" },
      },
    ],
    "./plugins/with-calling",
    "./plugins/with-no-backup",
    "./plugins/with-offline-release",
  ],
};

export default config;
