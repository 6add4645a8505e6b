import { createSyncError, getZone } from "../../../test/fake-sync-store";
import { openSyncedPair, relaunchDevice, syncDevices } from "../../../test/sync-device";
import { listActiveTitles, seedTasks } from "../../../test/test-core";

beforeEach(() => jest.useFakeTimers({ now: new Date("2027-01-08T09:00") }));

test("checking a subtask uploads only that subtask", async () => {
  const { phone } = await openSyncedPair([
    { id: "task", subtasks: [{ id: "subtask", title: "A" }, { title: "B" }] },
  ]);

  phone.taskActions.updateSubtask("task", "subtask", { done: true });
  await syncDevices(phone);

  expect(phone.syncStore.savedIds).toEqual(["subtask"]);
});

test("a downloaded record is not uploaded again", async () => {
  const { tablet } = await openSyncedPair([{ id: "task" }]);

  await syncDevices(tablet);

  expect(tablet.syncStore.savedIds).toEqual([]);
});

test("an edit made during an upload is uploaded next", async () => {
  const { phone, tablet } = await openSyncedPair([{ id: "task" }]);
  phone.taskActions.renameTask("task", "First");
  phone.syncStore.onResponse = (method) => {
    if (method === "saveRecords") phone.taskActions.renameTask("task", "Second");
  };

  await syncDevices(phone, phone, tablet);

  expect([phone, tablet].flatMap(listActiveTitles)).toEqual(["Second", "Second"]);
});

test("an edit made before the stored outbox is loaded replaces the stored entry", async () => {
  const { phone, tablet } = await openSyncedPair([{ id: "task" }]);
  phone.taskActions.renameTask("task", "First");
  const relaunchedPhone = await relaunchDevice(phone);

  relaunchedPhone.taskActions.renameTask("task", "Second");
  await syncDevices(relaunchedPhone, tablet);

  expect(listActiveTitles(tablet)).toEqual(["Second"]);
});

test("a record whose response was lost is not uploaded twice", async () => {
  const { phone } = await openSyncedPair([{ id: "task" }]);
  phone.taskActions.renameTask("task", "Edited");
  phone.syncStore.onResponse = (method) => {
    if (method === "saveRecords") throw createSyncError("offline");
  };
  await expect(syncDevices(phone)).rejects.toMatchObject({ code: "offline" });

  await syncDevices(phone);

  expect(phone.syncStore.savedIds).toEqual(["task"]);
});

test.each([
  [400, [200, 30]],
  [60, [200, 100, 50, 50, 50, 50, 30]],
])("with a server limit of %i, 230 records are sent as %j", async (maxBatchSize, batchSizes) => {
  const { account, phone } = await openSyncedPair();
  account.maxBatchSize = maxBatchSize;
  const saveRecords = jest.spyOn(phone.syncStore, "saveRecords");

  seedTasks(phone, Array(230).fill({}));
  await syncDevices(phone);

  expect(saveRecords.mock.calls.map(([batch]) => batch.length)).toEqual(batchSizes);
  expect(getZone(account).records.size).toBe(230);
});

test("a record that the server rejects does not block the others", async () => {
  const { account, phone } = await openSyncedPair();
  account.maxBatchSize = 1;
  phone.syncStore.shouldRejectRecord = (id) => id === "b";

  seedTasks(phone, [{ id: "a" }, { id: "b" }, { id: "c" }]);
  await expect(syncDevices(phone)).rejects.toMatchObject({ code: "unknown" });

  expect(phone.syncStore.savedIds).toEqual(["a", "c"]);
});

test("a record that the server rejects stays in the outbox", async () => {
  const { account, phone } = await openSyncedPair();
  account.maxBatchSize = 1;
  phone.syncStore.shouldRejectRecord = (id) => id === "b";

  seedTasks(phone, [{ id: "a" }, { id: "b" }, { id: "c" }]);
  await expect(syncDevices(phone)).rejects.toMatchObject({ code: "unknown" });

  expect([...phone.context.outbox.records.keys()]).toEqual(["b"]);
});

test("an exceeded quota stops the upload after one batch", async () => {
  const { account, phone } = await openSyncedPair();
  account.maxRecordCount = 10;
  const saveRecords = jest.spyOn(phone.syncStore, "saveRecords");

  seedTasks(phone, Array(230).fill({}));
  await expect(syncDevices(phone)).rejects.toMatchObject({ code: "quota-exceeded" });

  expect(saveRecords).toHaveBeenCalledTimes(1);
});

test("the deletion of a shared task uploads only after its Undo has expired", async () => {
  const { phone } = await openSyncedPair([{ id: "task", remoteShareId: "share" }]);

  phone.undo.offerUndo("delete", phone.taskActions.deleteTask("task"));
  await syncDevices(phone);
  expect(phone.syncStore.savedIds).toEqual([]);

  phone.undo.dismissUndo();
  await syncDevices(phone);
  expect(phone.syncStore.savedIds).toEqual(["task"]);
});
