const { readdirSync } = require("node:fs");
const path = require("node:path");

const {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
  withPlugins,
} = require("expo/config-plugins");

const EXPO_RECEIVER_NAME = "expo.modules.notifications.service.NotificationsService";

function listSoundPaths() {
  return readdirSync(path.join(__dirname, "../assets/sounds"))
    .filter((fileName) => fileName.endsWith(".wav"))
    .map((fileName) => `./assets/sounds/${fileName}`);
}

/** @type {import("expo/config-plugins").ConfigPlugin} */
function withTimeSensitiveNotifications(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    modConfig.modResults["com.apple.developer.usernotifications.time-sensitive"] = true;
    return modConfig;
  });
}

/**
 * modules/offhand-reminders declares a subclass of this receiver. With both declared, the original
 * would also handle a reboot, and discard the reminders that came due while the device was off.
 *
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
function withoutExpoReceiver(config) {
  return withAndroidManifest(config, (modConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    application.receiver = [
      ...(application.receiver ?? []).filter(({ $ }) => $["android:name"] !== EXPO_RECEIVER_NAME),
      { $: { "android:name": EXPO_RECEIVER_NAME, "tools:node": "remove" } },
    ];
    return modConfig;
  });
}

/** @type {import("expo/config-plugins").ConfigPlugin} */
module.exports = function withReminders(config) {
  return withPlugins(config, [
    [
      "expo-notifications",
      {
        icon: "./assets/icons/notification.png",
        color: "#1F5C45",
        defaultChannel: "sharing",
        sounds: listSoundPaths(),
        enableBackgroundRemoteNotifications: true,
      },
    ],
    [
      "expo-audio",
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    [AndroidConfig.Permissions.withPermissions, ["android.permission.SCHEDULE_EXACT_ALARM"]],
    withTimeSensitiveNotifications,
    withoutExpoReceiver,
  ]);
};
