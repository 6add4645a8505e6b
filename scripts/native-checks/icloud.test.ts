import assert from "node:assert/strict";
import { test } from "node:test";

import appConfig from "../../apps/mobile/app.config";
import { runAutolinking } from "./autolinking";
import { listCaptures } from "./list-captures";
import { readEntitlements, readProjectFile } from "./prebuild-output";

const SWIFT_DIRECTORY = "modules/offhand-cloudkit/ios";

const EXPECTED_FAILURE_CODES = {
  changeTokenExpired: "token-expired",
  limitExceeded: "batch-too-large",
  networkFailure: "offline",
  networkUnavailable: "offline",
  notAuthenticated: "signed-out",
  quotaExceeded: "quota-exceeded",
  serverRecordChanged: "conflict",
  unknownItem: "record-not-found",
  userDeletedZone: "zone-not-found",
  zoneNotFound: "zone-not-found",
};

test("iOS is entitled to use CloudKit", () => {
  assert.deepEqual(readEntitlements()["com.apple.developer.icloud-services"], ["CloudKit"]);
});

test("the only iCloud container is named after the bundle identifier", () => {
  assert.deepEqual(readEntitlements()["com.apple.developer.icloud-container-identifiers"], [
    `iCloud.${appConfig.ios?.bundleIdentifier}`,
  ]);
});

test("the CloudKit module is autolinked on iOS", () => {
  const output = JSON.stringify(runAutolinking("resolve", "apple"));

  assert.match(output, /"podName":"OffhandCloudKit"/);
  assert.match(output, /"OffhandCloudKitModule"/);
});

test("the Swift module implements every SyncStore method", () => {
  const interfaceSource = readProjectFile("src/lib/sync/sync-store.ts");
  const moduleSource = readProjectFile(`${SWIFT_DIRECTORY}/OffhandCloudKitModule.swift`);
  const methodNames = listCaptures(interfaceSource, /^ {2}(\w+)\(.*\): Promise</gm);

  assert.ok(methodNames.includes("fetchChanges"));
  assert.deepEqual(listCaptures(moduleSource, /AsyncFunction\("(\w+)"\)/g), methodNames);
});

for (const [cloudKitCode, failureCode] of Object.entries(EXPECTED_FAILURE_CODES)) {
  test(`the Swift module reports ${cloudKitCode} as ${failureCode}`, () => {
    assert.match(
      readProjectFile(`${SWIFT_DIRECTORY}/SyncFailure.swift`),
      new RegExp(`case .*\\.${cloudKitCode}\\b.*:\\s+return "${failureCode}"`),
    );
  });
}

test("the Swift module reports CloudKit's retry-after delay in milliseconds", () => {
  assert.match(
    readProjectFile(`${SWIFT_DIRECTORY}/SyncFailure.swift`),
    /retryAfterSeconds \{\s+failure\["retryAfterMs"\] = seconds \* 1000/,
  );
});
