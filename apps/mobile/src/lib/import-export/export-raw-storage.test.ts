import { exportRecoveryFile, readTestFile } from "../../../test/import-files";
import { openTestCore, relaunchTestCore } from "../../../test/test-core";
import { MANIFEST_KEY } from "../storage/manifest";

test("the export of unreadable storage imports as a backup", async () => {
  const { storage } = await relaunchTestCore(await openTestCore([{ title: "Buy stamps" }]));
  storage.values.set(MANIFEST_KEY, "{");
  const { name, text } = await exportRecoveryFile(storage);
  expect((await readTestFile(name, text)).tasks).toMatchObject([{ title: "Buy stamps" }]);
});

test("a task that is saved during the export is in the file", async () => {
  const { storage, taskActions, database } = await openTestCore([{ id: "a" }]);
  await database.flushWrites();
  jest.spyOn(storage, "getAllKeys").mockImplementationOnce(async () => {
    const keys = [...storage.values.keys()];
    taskActions.renameTask("a", "Renamed");
    await database.flushWrites();
    return keys;
  });

  const { name, text } = await exportRecoveryFile(storage);
  expect((await readTestFile(name, text)).tasks).toMatchObject([{ title: "Renamed" }]);
});
