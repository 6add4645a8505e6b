import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";

import { getBundlePath } from "./prebuild-output";

const HERMES_MAGIC_NUMBER = "c61fbc03c103191f";
const DEVELOPMENT_MODULE =
  /apps\/mobile\/(dev|test)\/|\.test\.tsx?$|node_modules\/(idb-keyval|react-native-web)\//;

function listBundledModules(platform: string): string[] {
  return JSON.parse(readFileSync(`${getBundlePath(platform)}.map`, "utf8")).sources;
}

for (const platform of ["ios", "android"]) {
  test(`the ${platform} bundle is Hermes bytecode`, () => {
    assert.equal(readFileSync(getBundlePath(platform)).toString("hex", 0, 8), HERMES_MAGIC_NUMBER);
  });

  test(`the ${platform} bundle contains the production entry`, () => {
    assert.ok(listBundledModules(platform).includes("/apps/mobile/index.tsx"));
  });

  test(`the ${platform} bundle contains no development or test module`, () => {
    const modulePaths = listBundledModules(platform);

    assert.deepEqual(
      modulePaths.filter((modulePath) => DEVELOPMENT_MODULE.test(modulePath)),
      [],
    );
  });
}
