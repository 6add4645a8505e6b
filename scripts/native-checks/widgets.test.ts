import assert from "node:assert/strict";
import { test } from "node:test";

import { type ColorName, darkColors, lightColors } from "@/theme/colors";

import {
  readAndroidApplication,
  readEntitlements,
  readPlist,
  readProjectFile,
} from "./prebuild-output";

const APP_GROUPS_KEY = "com.apple.security.application-groups";
const XCODE_PROJECT_PATH = "ios/Offhand.xcodeproj/project.pbxproj";
const PROVIDER_INFO_PATH = "android/app/src/main/res/xml/widgetprovider_today.xml";

function readWidgetBuildSetting(name: string): string | undefined {
  return readProjectFile(XCODE_PROJECT_PATH)
    .split("buildSettings = {")
    .find((settings) => settings.includes("INFOPLIST_FILE = ../targets/widget/Info.plist"))
    ?.match(new RegExp(`${name} = "?([^";]+)`))?.[1];
}

test("the iOS app embeds the widget extension", () => {
  assert.match(
    readProjectFile(XCODE_PROJECT_PATH),
    /OffhandWidget\.appex in Embed Foundation Extensions/,
  );
});

test("the iOS widget is a WidgetKit extension", () => {
  assert.deepEqual(readPlist("targets/widget/Info.plist").NSExtension, {
    NSExtensionPointIdentifier: "com.apple.widgetkit-extension",
  });
});

test("the iOS widget runs on iOS 17", () => {
  assert.equal(readWidgetBuildSetting("IPHONEOS_DEPLOYMENT_TARGET"), "17.0");
});

test("the iOS app has the App Group that the widget derives from its bundle identifier", () => {
  const appId = readWidgetBuildSetting("PRODUCT_BUNDLE_IDENTIFIER")?.replace(/\.widget$/, "");

  assert.deepEqual(readEntitlements()[APP_GROUPS_KEY], [`group.${appId}`]);
});

test("the iOS widget's only entitlement is the app's App Group", () => {
  assert.deepEqual(readPlist("ios/.targets/OffhandWidget/generated.entitlements"), {
    [APP_GROUPS_KEY]: readEntitlements()[APP_GROUPS_KEY],
  });
});

test("the iOS widget's palette has the theme's colors", () => {
  const names: ColorName[] = ["surfaceRaised", "textPrimary", "textSecondary", "primary", "error"];
  const expectedDeclarations = names
    .map((name) => `${name} = makeColor(light: ${lightColors[name]}, dark: ${darkColors[name]})`)
    .map((declaration) => declaration.replaceAll("#", "0x"));

  const declarations = readProjectFile("targets/widget/Palette.swift").match(/\w+ = makeColor.*/g);

  assert.deepEqual(declarations, expectedDeclarations);
});

test("Android registers the widget's receiver without exporting it", async () => {
  const { receiver: receivers = [] } = await readAndroidApplication();

  const receiver = receivers.find(({ $ }) => $["android:name"] === ".widget.Today");

  assert.equal(receiver?.$["android:exported"], "false");
});

test("the Android widget resizes in both directions", () => {
  assert.match(readProjectFile(PROVIDER_INFO_PATH), /resizeMode="horizontal\|vertical"/);
});

test("the Android widget updates every 30 minutes", () => {
  assert.match(readProjectFile(PROVIDER_INFO_PATH), /updatePeriodMillis="1800000"/);
});
