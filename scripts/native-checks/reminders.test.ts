import assert from "node:assert/strict";
import { existsSync, readFileSync } from "node:fs";
import { test } from "node:test";

import { getSoundFileName, REMINDER_SOUNDS } from "@/lib/reminders/sounds";

import { listCaptures } from "./list-captures";
import {
  getProjectPath,
  readAndroidApplication,
  readEntitlements,
  readProjectFile,
} from "./prebuild-output";

const MODULE_DIRECTORY = "modules/offhand-reminders";
const SOUND_FILE_NAMES = REMINDER_SOUNDS.map(({ id }) => getSoundFileName(id));

function listNativeFunctions(relativePath: string): (string | undefined)[] {
  return listCaptures(
    readProjectFile(`${MODULE_DIRECTORY}/${relativePath}`),
    /AsyncFunction.*\("(\w+)"\)/g,
  );
}

test("the iOS app bundles every reminder sound", () => {
  const project = readProjectFile("ios/Offhand.xcodeproj/project.pbxproj");

  for (const fileName of SOUND_FILE_NAMES) {
    assert.ok(project.includes(`${fileName} in Resources`), fileName);
  }
});

test("the Android app has every reminder sound as a raw resource", () => {
  for (const fileName of SOUND_FILE_NAMES) {
    assert.ok(existsSync(getProjectPath(`android/app/src/main/res/raw/${fileName}`)), fileName);
  }
});

test("every reminder sound is 16-bit PCM and shorter than 30 seconds", () => {
  for (const fileName of SOUND_FILE_NAMES) {
    const wav = readFileSync(getProjectPath(`assets/sounds/${fileName}`));
    const durationSeconds = wav.readUInt32LE(40) / wav.readUInt32LE(28);

    assert.deepEqual(
      { format: wav.readUInt16LE(20), bitDepth: wav.readUInt16LE(34) },
      { format: 1, bitDepth: 16 },
      fileName,
    );
    assert.ok(durationSeconds < 30, fileName);
  }
});

test("iOS may deliver time-sensitive notifications", () => {
  assert.equal(readEntitlements()["com.apple.developer.usernotifications.time-sensitive"], true);
});

test("Android removes the receiver of expo-notifications", async () => {
  const receivers = (await readAndroidApplication()).receiver ?? [];
  const receiver = receivers.find(({ $ }) => $["android:name"].endsWith(".NotificationsService"));

  assert.deepEqual(
    { ...receiver?.$ },
    {
      "android:name": "expo.modules.notifications.service.NotificationsService",
      "tools:node": "remove",
    },
  );
});

test("the replacement receiver handles every intent that the removed one declares", () => {
  const expoManifest = readFileSync(
    require.resolve("expo-notifications/android/src/main/AndroidManifest.xml"),
    "utf8",
  );
  const moduleManifest = readProjectFile(
    `${MODULE_DIRECTORY}/android/src/main/AndroidManifest.xml`,
  );
  const listReceiverActions = (manifest: string) =>
    listCaptures(manifest.slice(manifest.indexOf("<receiver")), /<action android:name="(.+?)"/g);

  assert.deepEqual(listReceiverActions(moduleManifest), listReceiverActions(expoManifest));
});

test("the Swift module implements the action queue", () => {
  assert.deepEqual(listNativeFunctions("ios/OffhandRemindersModule.swift"), [
    "getQueuedActions",
    "removeQueuedAction",
  ]);
});

test("the Kotlin module implements every method that TypeScript declares", () => {
  assert.deepEqual(
    listNativeFunctions("android/src/main/java/app/offhand/reminders/OffhandRemindersModule.kt"),
    listCaptures(readProjectFile(`${MODULE_DIRECTORY}/index.ts`), /(\w+)\(.*\): Promise/g),
  );
});
