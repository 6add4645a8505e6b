import { createFakeAccount, getZone } from "../../../test/fake-sync-store";
import { openDevice, openSyncedPair, relaunchDevice, syncDevices } from "../../../test/sync-device";
import { listActiveTitles, seedTasks } from "../../../test/test-core";
import { AccountChangedError } from "./zone";

beforeEach(() => jest.useFakeTimers({ now: new Date("2027-01-08T09:00") }));

test("a deleted zone is filled again with active and archived tasks", async () => {
  const { account, phone } = await openSyncedPair([
    { id: "active" },
    { id: "archived", state: "archived" },
  ]);

  account.zone = null;
  await syncDevices(await relaunchDevice(phone));

  expect([...getZone(account).records.keys()].sort()).toEqual(["active", "archived"]);
});

test("a task that a new zone generation lacks is uploaded instead of deleted", async () => {
  const { account, phone } = await openSyncedPair([{ title: "Kept" }]);
  const newDevice = await openDevice(account);

  account.zone = null;
  await syncDevices(newDevice, phone, newDevice);

  expect([phone, newDevice].flatMap(listActiveTitles)).toEqual(["Kept", "Kept"]);
});

test("a zone that is replaced in the middle of a cycle deletes nothing", async () => {
  const { account, phone } = await openSyncedPair([{ title: "Kept" }]);
  phone.syncStore.onRequest = async (method) => {
    if (method !== "fetchChanges") return;
    phone.syncStore.onRequest = undefined;
    account.zone = null;
    await syncDevices(await openDevice(account));
  };

  await syncDevices(phone);

  expect(listActiveTitles(phone)).toEqual(["Kept"]);
});

test("a change tag from a replaced zone never overwrites a later edit in the new one", async () => {
  const { account, phone, tablet } = await openSyncedPair([{ id: "task" }]);
  tablet.taskActions.renameTask("task", "Earlier");
  jest.setSystemTime(new Date("2027-01-08T09:01"));
  phone.taskActions.renameTask("task", "Later");
  tablet.syncStore.onResponse = async (method) => {
    if (method !== "fetchChanges") return;
    tablet.syncStore.onResponse = undefined;
    account.zone = null;
    await syncDevices(phone);
  };

  await syncDevices(tablet, phone);

  expect([phone, tablet].flatMap(listActiveTitles)).toEqual(["Later", "Later"]);
});

test("a deletion reaches the other device although the zone was deleted in between", async () => {
  const { account, phone, tablet } = await openSyncedPair([{ id: "task" }]);
  phone.taskActions.deleteTask("task");
  await syncDevices(phone);

  account.zone = null;
  await syncDevices(tablet, phone, tablet);

  expect([phone, tablet].flatMap(listActiveTitles)).toEqual([]);
});

test("an account that changes in the middle of a cycle receives no task", async () => {
  const { phone } = await openSyncedPair();
  const otherAccount = createFakeAccount({ id: "second-account" });
  await syncDevices(await openDevice(otherAccount));
  seedTasks(phone, [{ id: "task" }]);
  phone.syncStore.onResponse = (method) => {
    if (method === "fetchChanges") phone.syncStore.account = otherAccount;
  };

  await expect(syncDevices(phone)).rejects.toThrow(AccountChangedError);

  expect(getZone(otherAccount).records.size).toBe(0);
});

test("turning sync off stops an upload after the current batch", async () => {
  const { phone } = await openSyncedPair();
  seedTasks(phone, Array(230).fill({}));
  phone.syncStore.onResponse = (method) => {
    if (method === "saveRecords") phone.settings.setState({ iCloudOn: false });
  };

  await expect(syncDevices(phone)).rejects.toThrow("iCloudOn");

  expect(phone.syncStore.savedIds).toHaveLength(200);
});
