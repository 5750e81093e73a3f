import type { ExpoConfig } from "expo/config";
import { version } from "./package.json";

const APP_ID = "app.speeddialmanager";

// One for each of the app's languages. Expo writes them unescaped, so none may hold a straight quote.
const CONTACTS_REASONS = {
  en: "Used only to copy the one contact you pick. Your contacts are never changed.",
  es: "Solo se usa para copiar el contacto que elijas. Tus contactos nunca se modifican.",
  fr: "Sert uniquement à copier le contact choisi. Vos contacts ne sont jamais modifiés.",
  "pt-BR":
    "Serve apenas para copiar o contato que você escolher. Seus contatos nunca são alterados.",
};

const config: ExpoConfig = {
  name: "Speed Dial",
  slug: "speed-dial-manager",
  scheme: "speeddial",
  version,
  orientation: "default",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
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
  locales: Object.fromEntries(
    Object.entries(CONTACTS_REASONS).map(([tag, reason]) => [
      tag,
      { ios: { NSContactsUsageDescription: reason } },
    ]),
  ),
  experiments: { typedRoutes: true },
  web: { output: "single", favicon: "./assets/icon.png" },
  plugins: [
    ["expo-router", { sitemap: false }],
    // Built with Xcode 27, an app with no scene manifest does not launch.
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    [
      "expo-localization",
      { supportsRTL: false, supportedLocales: { ios: Object.keys(CONTACTS_REASONS) } },
    ],
    ["expo-contacts", { contactsPermission: CONTACTS_REASONS.en }],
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
