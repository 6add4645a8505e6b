import assert from "node:assert/strict";
import { test } from "node:test";

import { readAndroidApplication, readInfoPlist } from "./prebuild-output";

test("the iOS contacts prompt says that only the chosen person is looked up", () => {
  assert.match(String(readInfoPlist().NSContactsUsageDescription), /Only the person you pick/);
});

test("an Android release does not allow cleartext traffic", async () => {
  assert.notEqual((await readAndroidApplication()).$["android:usesCleartextTraffic"], "true");
});
