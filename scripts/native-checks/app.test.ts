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

test("Android's theme takes its accent from a color resource", () => {
  const styles = readProjectFile("android/app/src/main/res/values/styles.xml");

  assert.match(styles, /<item name="colorAccent">@color\/colorAccent</);
});

for (const [directoryName, expectedColor] of [
  ["values", "#1F5C45"],
  ["values-night", "#7FD1A8"],
]) {
  test(`Android's accent color in ${directoryName} is ${expectedColor}`, () => {
    const colors = readProjectFile(`android/app/src/main/res/${directoryName}/colors.xml`);

    assert.ok(colors.includes(`<color name="colorAccent">${expectedColor}<`));
  });
}
