import type { ExpoConfig } from "expo/config";

const APPLICATION_ID = process.env.APPLICATION_ID || "app.offhand";
const PRIMARY_COLOR = "#1F5C45";

export const SPLASH_SCREEN = {
  image: "./assets/icons/splash.png",
  imageWidth: 160,
  backgroundColor: "#FDFDFA",
  dark: { image: "./assets/icons/splash-dark.png", backgroundColor: "#121915" },
};

const config: ExpoConfig = {
  name: "Offhand",
  slug: "offhand",
  version: "1.0.0",
  scheme: "offhand",
  platforms: ["ios", "android"],
  icon: "./assets/icons/icon.png",
  primaryColor: PRIMARY_COLOR,
  userInterfaceStyle: "automatic",
  ios: {
    bundleIdentifier: APPLICATION_ID,
    appleTeamId: process.env.APPLE_TEAM_ID,
    icon: { light: "./assets/icons/icon.png", dark: "./assets/icons/icon-dark.png" },
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    // The App Store requires a reason for each use of UserDefaults: CA92.1 for the notification
    // action queue, 1C8F.1 for the App Group. targets/widget has its own manifest.
    privacyManifests: {
      NSPrivacyAccessedAPITypes: [
        {
          NSPrivacyAccessedAPIType: "NSPrivacyAccessedAPICategoryUserDefaults",
          NSPrivacyAccessedAPITypeReasons: ["CA92.1", "1C8F.1"],
        },
      ],
    },
    // iPhones stay in portrait. iPads have their own key, which allows every orientation.
    infoPlist: { UISupportedInterfaceOrientations: ["UIInterfaceOrientationPortrait"] },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: "./assets/icons/adaptive-foreground.png",
      monochromeImage: "./assets/icons/monochrome.png",
      backgroundColor: PRIMARY_COLOR,
    },
    allowBackup: true,
    // Added by the project template or by a library's manifest, and never requested.
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.RECORD_AUDIO",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.WRITE_CONTACTS",
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ],
  },
  plugins: [
    "expo-router",
    "expo-background-task",
    "expo-quick-actions",
    ["expo-splash-screen", SPLASH_SCREEN],
    ["./plugins/with-accent-color", { light: PRIMARY_COLOR, dark: "#7FD1A8" }],
    "./plugins/with-task-storage",
    "./plugins/with-reminders",
    "./plugins/with-sharing",
    "./plugins/with-icloud",
    "./plugins/with-widgets",
  ],
  experiments: { reactCompiler: true, typedRoutes: true },
};

export default config;
