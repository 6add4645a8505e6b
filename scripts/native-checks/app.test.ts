import assert from "node:assert/strict";
import { test } from "node:test";

import { AndroidConfig, IOSConfig, type InfoPlist } from "expo/config-plugins";

import { readAndroidManifest, readInfoPlist, readProjectFile } from "./prebuild-output";

test("iOS opens offhand:// links", () => {
  assert.ok(IOSConfig.Scheme.hasScheme("offhand", readInfoPlist() as InfoPlist));
});

test("Android opens offhand:// links", async () => {
  assert.ok(AndroidConfig.Scheme.hasScheme("offhand", await readAndroidManifest()));
});

test("an iPad supports all four orientations", () => {
  assert.deepEqual(readInfoPlist()["UISupportedInterfaceOrientations~ipad"], [
    "UIInterfaceOrientationPortrait",
    "UIInterfaceOrientationPortraitUpsideDown",
    "UIInterfaceOrientationLandscapeLeft",
    "UIInterfaceOrientationLandscapeRight",
  ]);
});

test("Android does not lock the orientation", async () => {
  const activity = AndroidConfig.Manifest.getMainActivityOrThrow(await readAndroidManifest());

  assert.equal(activity.$["android:screenOrientation"], undefined);
});

test("the Android launcher icon has a monochrome layer", () => {
  const icon = readProjectFile("android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml");

  assert.match(icon, /<monochrome /);
});
