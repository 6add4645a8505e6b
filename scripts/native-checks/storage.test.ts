import assert from "node:assert/strict";
import { test } from "node:test";

import { XML } from "expo/config-plugins";

import { readAndroidApplication, readInfoPlist, readProjectFile } from "./prebuild-output";

const DATABASES_ONLY = { include: [{ $: { domain: "database", path: "." } }] };

async function readBackupRules(attributeName: string): Promise<unknown> {
  const resourceReference = (await readAndroidApplication()).$[attributeName];
  const xml = readProjectFile(`android/app/src/main/res/${resourceReference?.slice(1)}.xml`);
  return structuredClone(await XML.parseXMLAsync(xml));
}

test("Android raises AsyncStorage's capacity to 256 MB", () => {
  assert.match(readProjectFile("android/gradle.properties"), /^AsyncStorage_db_size_in_MB=256$/m);
});

test("iOS includes AsyncStorage in device backups", () => {
  assert.equal(readInfoPlist().RCTAsyncStorageExcludeFromBackup, false);
});

test("Android allows device backups", async () => {
  assert.equal((await readAndroidApplication()).$["android:allowBackup"], "true");
});

test("Android 11 backs up databases and nothing else", async () => {
  assert.deepEqual(await readBackupRules("android:fullBackupContent"), {
    "full-backup-content": DATABASES_ONLY,
  });
});

test("Android 12 backs up and transfers databases and nothing else", async () => {
  assert.deepEqual(await readBackupRules("android:dataExtractionRules"), {
    "data-extraction-rules": {
      "cloud-backup": [DATABASES_ONLY],
      "device-transfer": [DATABASES_ONLY],
    },
  });
});
