import { readFileSync } from "node:fs";
import path from "node:path";

import plist from "@expo/plist";
import { AndroidConfig } from "expo/config-plugins";

import { MOBILE_DIRECTORY } from "../workspace";

/** `relativePath` starts at apps/mobile, as in `ios/Offhand/Info.plist`. */
export function getProjectPath(relativePath: string): string {
  return path.join(MOBILE_DIRECTORY, relativePath);
}

export function readProjectFile(relativePath: string): string {
  return readFileSync(getProjectPath(relativePath), "utf8");
}

export function readPlist(relativePath: string): Record<string, unknown> {
  // The parser returns objects without a prototype, which never equal an object literal.
  return structuredClone(plist.parse(readProjectFile(relativePath)));
}

export function readInfoPlist(): Record<string, unknown> {
  return readPlist("ios/Offhand/Info.plist");
}

export function readEntitlements(): Record<string, unknown> {
  return readPlist("ios/Offhand/Offhand.entitlements");
}

export function readAndroidManifest(): Promise<AndroidConfig.Manifest.AndroidManifest> {
  return AndroidConfig.Manifest.readAndroidManifestAsync(
    getProjectPath("android/app/src/main/AndroidManifest.xml"),
  );
}

export async function readAndroidApplication(): Promise<AndroidConfig.Manifest.ManifestApplication> {
  return AndroidConfig.Manifest.getMainApplicationOrThrow(await readAndroidManifest());
}

/** Returns the absolute path of the bundle that `expo export` wrote for `platform`. */
export function getBundlePath(platform: string): string {
  const { fileMetadata } = JSON.parse(readProjectFile("dist/metadata.json"));
  return getProjectPath(`dist/${fileMetadata[platform].bundle}`);
}
