import type { TaskSeed } from "../../../test/factories";
import { createFakeAccount } from "../../../test/fake-sync-store";
import { openDevice, openSyncedPair, relaunchDevice, syncDevices } from "../../../test/sync-device";
import { listActiveTitles } from "../../../test/test-core";

test("one edit among 60,000 tasks uploads one record and writes under 256 KB", async () => {
  const seeds = Array.from({ length: 60_000 }, (_, index): TaskSeed => ({
    id: `task-${index}`,
    state: index < 10_000 ? "collected" : "archived",
  }));
  const phone = await openDevice(createFakeAccount({ pageSize: 60_000 }), seeds);
  await syncDevices(phone, phone);
  await phone.database.flushWrites();
  phone.syncStore.savedIds = [];
  phone.storage.writtenBytes = 0;

  phone.taskActions.renameTask("task-7", "Edited");
  await syncDevices(phone);
  await phone.database.flushWrites();

  expect(phone.syncStore.savedIds).toEqual(["task-7"]);
  expect(phone.storage.writtenBytes).toBeLessThan(256 * 1024);
});

test("a launch and a sync with nothing to merge read neither archive nor metadata", async () => {
  const { tablet } = await openSyncedPair([{ state: "collected" }, { state: "archived" }]);

  const relaunchedTablet = await relaunchDevice(tablet);
  await syncDevices(relaunchedTablet);

  expect(relaunchedTablet.storage.readKeys.join()).not.toMatch(/archive|metadata/);
});

test("uploading a task archived before the launch does not load the archive", async () => {
  const { phone } = await openSyncedPair([{ id: "task", state: "done" }]);
  phone.taskActions.archiveDoneTasks();

  const relaunchedPhone = await relaunchDevice(phone);
  await syncDevices(relaunchedPhone, relaunchedPhone);

  expect(relaunchedPhone.syncStore.savedIds).toEqual(["task"]);
  expect(relaunchedPhone.tasks.store.getState().isArchiveLoaded).toBe(false);
});

test("merging new and edited active tasks does not load the archive", async () => {
  const { phone, tablet } = await openSyncedPair([{ id: "task" }, { state: "archived" }]);
  phone.taskActions.renameTask("task", "Edited");
  phone.taskActions.addTasks(["New"]);

  const relaunchedTablet = await relaunchDevice(tablet);
  await syncDevices(phone, relaunchedTablet);

  expect(listActiveTitles(relaunchedTablet)).toEqual(["New", "Edited"]);
  expect(relaunchedTablet.tasks.store.getState().isArchiveLoaded).toBe(false);
});

test("a device that has never synced stores nothing for sync", async () => {
  const phone = await openDevice(createFakeAccount());

  phone.taskActions.addTasks(["New"]);
  await phone.database.flushWrites();

  expect([...phone.storage.values.keys()].join()).not.toContain("sync");
});
