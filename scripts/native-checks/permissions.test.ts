import assert from "node:assert/strict";
import { test } from "node:test";

import { listAndroidPermissions } from "./android-permissions";
import { readEntitlements, readInfoPlist, readPlist } from "./prebuild-output";

test("Android declares exactly the permissions that the app uses", async () => {
  assert.deepEqual(await listAndroidPermissions(), [
    "android.permission.ACCESS_NETWORK_STATE",
    "android.permission.ACCESS_WIFI_STATE",
    "android.permission.INTERNET",
    "android.permission.MODIFY_AUDIO_SETTINGS",
    "android.permission.POST_NOTIFICATIONS",
    "android.permission.READ_CONTACTS",
    "android.permission.RECEIVE_BOOT_COMPLETED",
    "android.permission.SCHEDULE_EXACT_ALARM",
    "android.permission.VIBRATE",
  ]);
});

test("iOS declares exactly the usage descriptions that the app needs", () => {
  const keys = Object.keys(readInfoPlist()).filter((key) => key.endsWith("UsageDescription"));

  // expo-dev-client adds the second key, and its build phase removes it from a release.
  assert.deepEqual(keys, ["NSContactsUsageDescription", "NSLocalNetworkUsageDescription"]);
});

test("iOS declares exactly the background modes that the app uses", () => {
  const modes = readInfoPlist().UIBackgroundModes as string[];

  assert.deepEqual(modes.toSorted(), ["fetch", "processing", "remote-notification"]);
});

test("iOS declares exactly the entitlements that the app uses", () => {
  assert.deepEqual(Object.keys(readEntitlements()).sort(), [
    "aps-environment",
    "com.apple.developer.icloud-container-identifiers",
    "com.apple.developer.icloud-services",
    "com.apple.developer.usernotifications.time-sensitive",
    "com.apple.security.application-groups",
  ]);
});

for (const [directory, expectedReasons] of Object.entries({
  "ios/Offhand": ["CA92.1", "1C8F.1"],
  "targets/widget": ["1C8F.1"],
})) {
  test(`the privacy manifest in ${directory} gives its reasons for using UserDefaults`, () => {
    assert.deepEqual(readPlist(`${directory}/PrivacyInfo.xcprivacy`).NSPrivacyAccessedAPITypes, [
      {
        NSPrivacyAccessedAPIType: "NSPrivacyAccessedAPICategoryUserDefaults",
        NSPrivacyAccessedAPITypeReasons: expectedReasons,
      },
    ]);
  });
}
