import { existsSync } from "node:fs";
import path from "node:path";

import { type AndroidManifest, XML } from "expo/config-plugins";

import { runAutolinking } from "./autolinking";
import { readAndroidManifest } from "./prebuild-output";

type GradleProject = { sourceDir: string };
type ExpoModules = { modules: { projects: GradleProject[] }[] };
type ReactNativeModules = {
  dependencies: Record<string, { platforms: { android: GradleProject | null } }>;
};

function listLibraryManifestPaths(): string[] {
  const { modules } = runAutolinking<ExpoModules>("resolve", "android");
  const { dependencies } = runAutolinking<ReactNativeModules>("react-native-config", "android");
  return [
    ...modules.flatMap(({ projects }) => projects),
    ...Object.values(dependencies).flatMap(({ platforms }) => platforms.android ?? []),
  ]
    .map(({ sourceDir }) => path.join(sourceDir, "src/main/AndroidManifest.xml"))
    .filter(existsSync);
}

/**
 * Lists the permissions of the app and its autolinked libraries, less those that the app removes.
 * Only a Gradle build can add the permissions of Maven dependencies.
 */
export async function listAndroidPermissions(): Promise<string[]> {
  const manifests = await Promise.all([
    readAndroidManifest(),
    ...listLibraryManifestPaths().map(readLibraryManifest),
  ]);
  const declarations = manifests.flatMap(({ manifest }) => manifest["uses-permission"] ?? []);
  const names = new Set(declarations.map(({ $ }) => $["android:name"]));
  for (const { $ } of declarations) {
    if ($["tools:node"] === "remove") names.delete($["android:name"]);
  }
  return [...names].sort();
}

// readAndroidManifestAsync rejects the empty <manifest> element that many libraries have.
async function readLibraryManifest(filePath: string): Promise<AndroidManifest> {
  return (await XML.readXMLAsync({ path: filePath })) as AndroidManifest;
}
