import NetInfo, { type NetInfoState } from "@react-native-community/netinfo";

import { emitAppState } from "../../../test/app-state";
import {
  createFakeAccount,
  createFakeSyncStore,
  createSyncError,
  writeRemoteRecord,
} from "../../../test/fake-sync-store";
import { openDevice, syncDevices } from "../../../test/sync-device";
import { listActiveTitles, openTestCore } from "../../../test/test-core";
import { openSync } from "./sync";

let stopSync = () => {};

beforeEach(() => jest.useFakeTimers({ now: new Date("2027-01-08T09:00") }));
afterEach(() => {
  stopSync();
  jest.spyOn(console, "warn").mockRestore();
});

/** Launches a phone whose iCloud account already holds the tablet's task "Original". */
async function launchPhone() {
  const account = createFakeAccount();
  const tablet = await openDevice(account, [{ id: "task", title: "Original" }]);
  await syncDevices(tablet);
  const phone = await openTestCore();
  const syncStore = createFakeSyncStore(account);
  const sync = await openSync(phone, syncStore);
  stopSync = sync.start();
  await jest.advanceTimersByTimeAsync(0);

  async function renameOnTablet(title: string) {
    tablet.taskActions.renameTask("task", title);
    await syncDevices(tablet);
  }
  const getPhase = () => sync.status.getState().phase;
  return { account, phone, syncStore, sync, renameOnTablet, getPhase };
}

function emitConnectivity(isConnected: boolean) {
  jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0]({ isConnected } as NetInfoState);
}

test("sync runs on launch", async () => {
  const { phone } = await launchPhone();

  expect(listActiveTitles(phone)).toEqual(["Original"]);
});

test("sync runs on foreground", async () => {
  const { phone, renameOnTablet } = await launchPhone();
  await renameOnTablet("Edited");

  emitAppState("active");
  await jest.advanceTimersByTimeAsync(0);

  expect(listActiveTitles(phone)).toEqual(["Edited"]);
});

test("sync runs on reconnect", async () => {
  const { phone, renameOnTablet } = await launchPhone();
  await renameOnTablet("Edited");

  emitConnectivity(false);
  emitConnectivity(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(listActiveTitles(phone)).toEqual(["Edited"]);
});

test("sync runs every minute", async () => {
  const { syncStore } = await launchPhone();
  const fetchChanges = jest.spyOn(syncStore, "fetchChanges");

  await jest.advanceTimersByTimeAsync(180_000);

  expect(fetchChanges).toHaveBeenCalledTimes(3);
});

test("consecutive edits upload once, 2 seconds after the last", async () => {
  const { phone, syncStore } = await launchPhone();

  phone.taskActions.renameTask("task", "First");
  await jest.advanceTimersByTimeAsync(1500);
  phone.taskActions.renameTask("task", "Second");
  await jest.advanceTimersByTimeAsync(1999);
  expect(syncStore.savedIds).toEqual([]);

  await jest.advanceTimersByTimeAsync(1);
  expect(syncStore.savedIds).toEqual(["task"]);
});

test("the phase is syncing from an edit until its upload", async () => {
  const { phone, getPhase } = await launchPhone();

  phone.taskActions.renameTask("task", "Edited");
  expect(getPhase()).toBe("syncing");

  await jest.advanceTimersByTimeAsync(2000);
  expect(getPhase()).toBe("up-to-date");
});

test("an edit made during an upload schedules the next one", async () => {
  const { phone, syncStore } = await launchPhone();
  syncStore.onResponse = (method) => {
    if (method === "saveRecords") phone.taskActions.renameTask("task", "Second");
  };

  phone.taskActions.renameTask("task", "First");
  await jest.advanceTimersByTimeAsync(4000);

  expect(syncStore.savedIds).toEqual(["task", "task"]);
});

test("leaving the app uploads a pending edit at once", async () => {
  const { phone, syncStore } = await launchPhone();

  phone.taskActions.renameTask("task", "Edited");
  emitAppState("background");
  await jest.advanceTimersByTimeAsync(0);

  expect(syncStore.savedIds).toEqual(["task"]);
});

test("flushPendingWork resolves after 10 seconds if iCloud does not answer", async () => {
  const { phone, syncStore, sync } = await launchPhone();
  syncStore.onRequest = () => new Promise(() => undefined);
  phone.taskActions.renameTask("task", "Edited");

  const flush = sync.flushPendingWork();
  await jest.advanceTimersByTimeAsync(10_000);

  await expect(flush).resolves.toBeUndefined();
});

test("concurrent requests share one cycle", async () => {
  const { syncStore, sync } = await launchPhone();
  const fetchChanges = jest.spyOn(syncStore, "fetchChanges");

  await Promise.all([sync.runSync(), sync.runSync(), sync.runSync()]);

  expect(fetchChanges).toHaveBeenCalledTimes(1);
});

test("failed cycles retry after 2, 4 and 8 seconds", async () => {
  const { syncStore, sync } = await launchPhone();
  const attemptSeconds: number[] = [];
  syncStore.isOnline = false;
  syncStore.onRequest = () => void attemptSeconds.push(new Date().getSeconds());

  await sync.runSync();
  await jest.advanceTimersByTimeAsync(20_000);

  expect(attemptSeconds).toEqual([0, 2, 6, 14]);
});

test("no request is sent before the server's retry-after delay has elapsed", async () => {
  const { syncStore, sync } = await launchPhone();
  const getAccountId = jest
    .spyOn(syncStore, "getAccountId")
    .mockRejectedValueOnce(createSyncError("quota-exceeded", 30_000));
  await sync.runSync();

  await jest.advanceTimersByTimeAsync(29_000);
  await sync.runSync();
  expect(getAccountId).toHaveBeenCalledTimes(1);

  await jest.advanceTimersByTimeAsync(1000);
  expect(getAccountId).toHaveBeenCalledTimes(2);
});

test("an unexpected error is logged", async () => {
  const { syncStore, sync } = await launchPhone();
  const error = new Error("Unexpected.");
  const warn = jest.spyOn(console, "warn").mockImplementation();
  jest.spyOn(syncStore, "fetchChanges").mockRejectedValueOnce(error);

  await sync.runSync();

  expect(warn).toHaveBeenCalledWith(expect.any(String), error);
});

test.each([
  ["offline", "offline"],
  ["signed-out", "signed-out"],
  ["quota-exceeded", "storage-full"],
  ["unknown", "failed"],
] as const)("the error code %s sets the phase to %s", async (code, expectedPhase) => {
  const { syncStore, sync, getPhase } = await launchPhone();
  jest.spyOn(console, "warn").mockImplementation();
  jest.spyOn(syncStore, "fetchChanges").mockRejectedValueOnce(createSyncError(code));

  await sync.runSync();

  expect(getPhase()).toBe(expectedPhase);
});

test("downloads continue while iCloud storage is full", async () => {
  const { account, phone, sync, renameOnTablet } = await launchPhone();
  await renameOnTablet("Edited");
  account.maxRecordCount = 1;

  phone.taskActions.addTasks(["New"]);
  await sync.runSync();

  expect(listActiveTitles(phone)).toEqual(["New", "Edited"]);
});

test("an edit made while signed out uploads after signing in to the same account", async () => {
  const { account, phone, syncStore, sync } = await launchPhone();
  syncStore.account = null;
  phone.taskActions.renameTask("task", "Edited");
  await sync.runSync();

  syncStore.account = account;
  await sync.runSync();

  expect(syncStore.savedIds).toEqual(["task"]);
});

async function switchAccount() {
  const launch = await launchPhone();
  const otherAccount = createFakeAccount({ id: "second-account" });
  await syncDevices(await openDevice(otherAccount, [{ title: "Other", sortIndex: 1 }]));
  launch.syncStore.account = otherAccount;
  await launch.sync.runSync();
  return launch;
}

test("a changed account sets the phase to account-changed", async () => {
  const { getPhase } = await switchAccount();

  expect(getPhase()).toBe("account-changed");
});

test("nothing is downloaded from a changed account", async () => {
  const { phone } = await switchAccount();

  expect(listActiveTitles(phone)).toEqual(["Original"]);
});

test("nothing is uploaded to a changed account", async () => {
  const { syncStore } = await switchAccount();

  expect(syncStore.savedIds).toEqual([]);
});

test("accepting a changed account merges both lists", async () => {
  const { phone, syncStore, sync } = await switchAccount();

  await sync.acceptAccountChange();

  expect(listActiveTitles(phone)).toEqual(["Original", "Other"]);
  expect(syncStore.savedIds).toEqual(["task"]);
});

test("turning sync off keeps the tasks", async () => {
  const { phone } = await launchPhone();

  phone.settings.setState({ iCloudOn: false });
  await jest.advanceTimersByTimeAsync(0);

  expect(listActiveTitles(phone)).toEqual(["Original"]);
});

test("turning sync off stops all requests", async () => {
  const { phone, syncStore, sync } = await launchPhone();
  syncStore.onRequest = jest.fn();

  phone.settings.setState({ iCloudOn: false });
  phone.taskActions.addTasks(["New"]);
  await sync.runSync();
  await jest.advanceTimersByTimeAsync(120_000);

  expect(syncStore.onRequest).not.toHaveBeenCalled();
});

test("turning sync on merges what both devices changed while it was off", async () => {
  const { phone, syncStore, renameOnTablet } = await launchPhone();
  phone.settings.setState({ iCloudOn: false });
  const newIds = phone.taskActions.addTasks(["New"]);
  await renameOnTablet("Edited");

  phone.settings.setState({ iCloudOn: true });
  await jest.advanceTimersByTimeAsync(0);

  expect(listActiveTitles(phone)).toEqual(["New", "Edited"]);
  expect(syncStore.savedIds).toEqual(newIds);
});

test("the status reports a skipped record", async () => {
  const { account, sync } = await launchPhone();

  writeRemoteRecord(account, "newer", '{"version":2}');
  await sync.runSync();

  expect(sync.status.getState().skippedRecords).toEqual([{ id: "newer", reason: "newer-format" }]);
});
