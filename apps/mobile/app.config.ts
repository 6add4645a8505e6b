import type { ExpoConfig } from "expo/config";

const APPLICATION_ID = process.env.APPLICATION_ID ?? "app.offhand";

const config: ExpoConfig = {
  name: "Offhand",
  slug: "offhand",
  version: "1.0.0",
  scheme: "offhand",
  platforms: ["ios", "android"],
  orientation: "default",
  userInterfaceStyle: "automatic",
  ios: {
    bundleIdentifier: APPLICATION_ID,
    appleTeamId: process.env.APPLE_TEAM_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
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
    "./plugins/with-task-storage",
    "./plugins/with-reminders",
    "./plugins/with-sharing",
    "./plugins/with-icloud",
  ],
  experiments: { reactCompiler: true, typedRoutes: true },
};

export default config;
