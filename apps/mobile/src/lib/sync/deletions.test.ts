import type { TaskSeed } from "../../../test/factories";
import {
  createSyncError,
  expireChangeTokens,
  getZone,
  writeRemoteRecord,
} from "../../../test/fake-sync-store";
import { openSyncedPair, relaunchDevice, syncDevices } from "../../../test/sync-device";
import { listActiveTitles, seedTasks } from "../../../test/test-core";

const CHILDREN = {
  subtasks: [{ id: "subtask", title: "Find the envelope" }],
  repeatRule: { freq: "daily" },
} satisfies TaskSeed;
const TASK: TaskSeed = { id: "task", title: "Post the letter", ...CHILDREN };

const ONE_MINUTE_LATER = new Date("2027-01-08T09:01");
const THIRTY_FIVE_DAYS_LATER = new Date("2027-02-12T09:00");

beforeEach(() => jest.useFakeTimers({ now: new Date("2027-01-08T09:00") }));

test("a deletion replaces the task with a tombstone on the other device", async () => {
  const { phone, tablet } = await openSyncedPair([TASK]);

  phone.taskActions.deleteTask("task");
  await syncDevices(phone, tablet);

  expect(listActiveTitles(tablet)).toEqual([]);
  expect(tablet.tasks.store.getState().tombstones).toEqual(phone.tasks.store.getState().tombstones);
});

test("a deleted task leaves no text in iCloud", async () => {
  const { account, phone } = await openSyncedPair([TASK]);

  phone.taskActions.deleteTask("task");
  await syncDevices(phone);

  expect(JSON.stringify([...getZone(account).records])).not.toMatch(/letter|envelope/);
});

test("a deletion beats an earlier edit", async () => {
  const { phone, tablet } = await openSyncedPair([TASK]);
  tablet.taskActions.renameTask("task", "Edited");
  jest.setSystemTime(ONE_MINUTE_LATER);
  phone.taskActions.deleteTask("task");

  await syncDevices(phone, tablet, phone);

  expect([phone, tablet].flatMap(listActiveTitles)).toEqual([]);
});

test.each([
  ["the deletion", ["phone", "tablet", "phone"]],
  ["the edit", ["tablet", "phone", "tablet", "phone"]],
] as const)(
  "a later edit restores a task with its children if %s uploads first",
  async (_, syncOrder) => {
    const pair = await openSyncedPair([TASK]);
    pair.phone.taskActions.deleteTask("task");
    jest.setSystemTime(ONE_MINUTE_LATER);
    pair.tablet.taskActions.renameTask("task", "Edited");

    await syncDevices(...syncOrder.map((name) => pair[name]));

    expect(pair.phone.tasks.getTask("task")).toMatchObject({ title: "Edited", ...CHILDREN });
    expect(pair.tablet.tasks.getTask("task")).toEqual(pair.phone.tasks.getTask("task"));
  },
);

test("a later edit of the task does not restore a subtask that was deleted alone", async () => {
  const { phone, tablet } = await openSyncedPair([TASK]);
  phone.taskActions.deleteSubtask("task", "subtask");
  jest.setSystemTime(ONE_MINUTE_LATER);
  tablet.taskActions.renameTask("task", "Edited");

  await syncDevices(phone, tablet);

  expect(tablet.tasks.getTask("task")).toMatchObject({ title: "Edited", subtasks: [] });
});

test("a subtask that arrives before its task is kept across a relaunch", async () => {
  const { phone, tablet } = await openSyncedPair();
  seedTasks(phone, [TASK]);
  phone.syncStore.shouldRejectRecord = (id) => id === "task";
  await expect(syncDevices(phone)).rejects.toMatchObject({ code: "unknown" });
  await syncDevices(tablet);
  const relaunchedTablet = await relaunchDevice(tablet);

  phone.syncStore.shouldRejectRecord = undefined;
  await syncDevices(phone, relaunchedTablet);

  expect(relaunchedTablet.tasks.getTask("task")).toMatchObject(CHILDREN);
});

test("undoing a deletion attaches the subtask that another device added meanwhile", async () => {
  const { phone, tablet } = await openSyncedPair([{ id: "task" }]);
  phone.undo.offerUndo("delete", phone.taskActions.deleteTask("task"));
  tablet.taskActions.addSubtask("task", "Added");
  await syncDevices(phone, tablet, phone);

  phone.undo.applyUndo();
  await syncDevices(phone, tablet);

  expect(phone.tasks.getTask("task")?.subtasks).toMatchObject([{ title: "Added" }]);
  expect(tablet.tasks.getTask("task")).toEqual(phone.tasks.getTask("task"));
});

test("undoing a deletion on a slow clock keeps another device's later subtask edit", async () => {
  const { phone, tablet } = await openSyncedPair([TASK]);
  phone.undo.offerUndo("delete", phone.taskActions.deleteTask("task"));
  jest.setSystemTime(new Date("2027-01-08T10:00"));
  tablet.taskActions.updateSubtask("task", "subtask", { done: true });
  await syncDevices(tablet, phone);

  jest.setSystemTime(ONE_MINUTE_LATER);
  phone.undo.applyUndo();
  await syncDevices(phone, tablet);

  expect(phone.tasks.getTask("task")?.subtasks).toMatchObject([{ done: true }]);
  expect(tablet.tasks.getTask("task")).toEqual(phone.tasks.getTask("task"));
});

test("a deletion uploads even after its local tombstone has expired", async () => {
  const { phone, tablet } = await openSyncedPair([TASK]);
  phone.taskActions.deleteTask("task");

  jest.setSystemTime(THIRTY_FIVE_DAYS_LATER);
  const relaunchedPhone = await relaunchDevice(phone);
  await syncDevices(relaunchedPhone, tablet);

  expect(relaunchedPhone.tasks.store.getState().tombstones.size).toBe(0);
  expect(listActiveTitles(tablet)).toEqual([]);
});

test.each([
  ["2027-02-07T08:59", 1],
  ["2027-02-07T09:01", 0],
])("at %s, iCloud holds %i of the tombstones from 30 days earlier", async (now, recordCount) => {
  const { account, phone } = await openSyncedPair([{ id: "task" }]);
  phone.taskActions.deleteTask("task");
  await syncDevices(phone);

  jest.setSystemTime(new Date(now));
  await syncDevices(phone);

  expect(getZone(account).records.size).toBe(recordCount);
});

test("an orphan outlives its task's tombstone and is attached when the task returns", async () => {
  const { phone, tablet } = await openSyncedPair([{ id: "task" }]);
  phone.taskActions.deleteTask("task");
  tablet.taskActions.addSubtask("task", "Added");
  await syncDevices(phone, tablet);
  jest.setSystemTime(THIRTY_FIVE_DAYS_LATER);
  await syncDevices(phone, tablet);

  seedTasks(phone, [{ id: "task" }]);
  await syncDevices(phone, tablet);

  expect(tablet.tasks.getTask("task")?.subtasks).toMatchObject([{ title: "Added" }]);
});

/** The phone deletes `TASK` and purges its tombstones, and the tablet has seen none of it. */
async function openPairAfterPurge(otherTasks: TaskSeed[] = []) {
  const pair = await openSyncedPair([TASK, ...otherTasks]);
  pair.phone.taskActions.deleteTask("task");
  await syncDevices(pair.phone);
  jest.setSystemTime(THIRTY_FIVE_DAYS_LATER);
  await syncDevices(pair.phone);
  return pair;
}

test("a device that reconnects 35 days after a deletion drops its unchanged copy", async () => {
  const { phone, tablet } = await openPairAfterPurge();

  await syncDevices(tablet, phone);

  expect([phone, tablet].flatMap(listActiveTitles)).toEqual([]);
});

test("an offline edit restores a task whose tombstone was purged", async () => {
  const { phone, tablet } = await openPairAfterPurge();

  tablet.taskActions.renameTask("task", "Edited");
  await syncDevices(tablet, phone);

  expect(phone.tasks.getTask("task")).toMatchObject({ title: "Edited", ...CHILDREN });
});

test("after a token expires, an unchanged task that the refetch omits is deleted", async () => {
  const { account, phone, tablet } = await openPairAfterPurge([{ title: "Kept" }]);
  expireChangeTokens(account);

  await syncDevices(tablet, phone);

  expect([phone, tablet].flatMap(listActiveTitles)).toEqual(["Kept", "Kept"]);
});

test("an edited task that the refetch omits is uploaded with its children", async () => {
  const { account, phone, tablet } = await openPairAfterPurge();
  expireChangeTokens(account);

  tablet.taskActions.renameTask("task", "Edited");
  await syncDevices(tablet, phone);

  expect(phone.tasks.getTask("task")).toMatchObject({ title: "Edited", ...CHILDREN });
});

test("an interrupted refetch deletes nothing until a later launch completes it", async () => {
  const { account, tablet } = await openPairAfterPurge(Array(30).fill({ title: "Kept" }));
  expireChangeTokens(account);
  account.pageSize = 1;
  let fetchCount = 0;
  tablet.syncStore.onRequest = (method) => {
    if (method === "fetchChanges" && ++fetchCount === 25) throw createSyncError("offline");
  };

  await expect(syncDevices(tablet)).rejects.toMatchObject({ code: "offline" });
  const relaunchedTablet = await relaunchDevice(tablet);
  expect(listActiveTitles(relaunchedTablet)).toHaveLength(31);

  await syncDevices(relaunchedTablet);
  expect(listActiveTitles(relaunchedTablet)).toEqual(Array(30).fill("Kept"));
});

test("a restored task that a concurrent purge removes is uploaded again", async () => {
  const { account, phone, tablet } = await openPairAfterPurge();
  tablet.taskActions.renameTask("task", "Edited");
  await syncDevices(tablet);

  writeRemoteRecord(account, "task", null);
  await syncDevices(tablet, phone);

  expect([phone, tablet].flatMap(listActiveTitles)).toEqual(["Edited", "Edited"]);
});
