import { emitAppState } from "../../../test/app-state";
import { ALEX, createFakeSharingServer, MAYA } from "../../../test/fake-sharing-server";
import { createFakeAccount, createFakeSyncStore } from "../../../test/fake-sync-store";
import {
  delegateNewTask,
  deliverUpdates,
  getOnlyShare,
  listInboxTitles,
  listRequestBodies,
  signInDevice,
} from "../../../test/sharing-device";
import { refreshDevices } from "../../../test/sync-device";
import { listActiveTitles } from "../../../test/test-core";
import { setTimeZone } from "../../../test/time-zone";
import { getReceivedTaskId } from "./merge-share";
import { getNotificationId } from "./updates/share-notifications";

const DAILY = { freq: "daily", interval: 1, weekdays: null, endsAt: null } as const;

beforeEach(() => jest.useFakeTimers({ now: new Date("2027-01-08T08:00") }));

/** Signs `user` in on a phone and a tablet that share an iCloud account. */
async function signInPair(user: { email: string }) {
  const server = createFakeSharingServer();
  const account = createFakeAccount();
  async function launchDevice() {
    const syncStore = createFakeSyncStore(account);
    return { ...(await signInDevice(server, user, { syncStore })), syncStore };
  }
  return { server, phone: await launchDevice(), tablet: await launchDevice() };
}

async function receiveShareOnPair() {
  const { server, phone, tablet } = await signInPair(MAYA);
  const sender = await signInDevice(server, ALEX);
  const sentTaskId = delegateNewTask(sender, MAYA);
  await deliverUpdates(phone, tablet);
  const shareId = getOnlyShare(server).id;
  return { server, sender, sentTaskId, phone, tablet, shareId, taskId: getReceivedTaskId(shareId) };
}

async function sendShareFromPair() {
  const { server, phone, tablet } = await signInPair(ALEX);
  const taskId = delegateNewTask(phone, MAYA, { dueAt: "2027-01-15T18:00", hasTime: true });
  await refreshDevices(phone, phone, tablet);
  return { server, phone, tablet, taskId };
}

test("a share accepted on two devices gives one task", async () => {
  const { phone, tablet, shareId } = await receiveShareOnPair();

  phone.sharing.inbox.acceptShare(shareId);
  tablet.sharing.inbox.acceptShare(shareId);
  await refreshDevices(phone, tablet, phone);

  expect(listActiveTitles(phone)).toEqual(["Book the venue"]);
  expect(listActiveTitles(tablet)).toEqual(["Book the venue"]);
});

test("fetching a share that another device accepted keeps that device's edit", async () => {
  const { phone, tablet, shareId, taskId } = await receiveShareOnPair();
  phone.sharing.inbox.acceptShare(shareId);
  phone.taskActions.renameTask(taskId, "Book the hall");
  await phone.flushPendingWrites();

  await tablet.sharing.refreshShares();

  expect(listActiveTitles(tablet)).toEqual(["Book the hall"]);
});

test("sync runs before a fetched change is applied to a task", async () => {
  const { sender, sentTaskId, phone, tablet, shareId, taskId } = await receiveShareOnPair();
  phone.sharing.inbox.acceptShare(shareId);
  await refreshDevices(phone, tablet);
  phone.taskActions.updateTask(taskId, { note: "For 40 people" });
  sender.taskActions.renameTask(sentTaskId, "Book the hall");
  await Promise.all([phone.flushPendingWrites(), sender.flushPendingWrites()]);

  await tablet.sharing.refreshShares();

  expect(tablet.tasks.getTask(taskId)).toMatchObject({
    title: "Book the hall",
    note: "For 40 people",
  });
});

test("a fetched change is applied after 5 seconds if iCloud does not answer", async () => {
  const { sender, sentTaskId, phone, shareId } = await receiveShareOnPair();
  phone.sharing.inbox.acceptShare(shareId);
  await refreshDevices(phone);
  sender.taskActions.renameTask(sentTaskId, "Book the hall");
  await refreshDevices(sender);
  phone.syncStore.onRequest = () => new Promise(() => undefined);

  void phone.sharing.refreshShares();
  await jest.advanceTimersByTimeAsync(5000);

  expect(listActiveTitles(phone)).toEqual(["Book the hall"]);
});

test("an Inbox arrival does not wait for iCloud", async () => {
  const { server, phone } = await signInPair(MAYA);
  phone.syncStore.onRequest = () => new Promise(() => undefined);

  delegateNewTask(await signInDevice(server, ALEX), MAYA);
  await deliverUpdates(phone);

  expect(listInboxTitles(phone)).toEqual(["Book the venue"]);
});

test("a later Accept in a stale Inbox keeps the other device's edit", async () => {
  const { phone, tablet, shareId, taskId } = await receiveShareOnPair();
  phone.sharing.inbox.acceptShare(shareId);
  phone.taskActions.renameTask(taskId, "Book the hall");
  await refreshDevices(phone);
  jest.setSystemTime(new Date("2027-01-08T20:00"));

  tablet.sharing.inbox.acceptShare(shareId);
  await refreshDevices(tablet, phone);

  expect(listActiveTitles(phone)).toEqual(["Book the hall"]);
});

test("a later Accept in a stale Inbox does not restore a deleted task", async () => {
  const { phone, tablet, shareId, taskId } = await receiveShareOnPair();
  phone.sharing.inbox.acceptShare(shareId);
  phone.taskActions.deleteTask(taskId);
  await refreshDevices(phone);
  jest.setSystemTime(new Date("2027-01-08T20:00"));

  tablet.sharing.inbox.acceptShare(shareId);
  await refreshDevices(tablet, phone);

  expect([...listActiveTitles(phone), ...listActiveTitles(tablet)]).toEqual([]);
});

test("Accept on a stale notification does not reopen a completed task", async () => {
  const { server, phone, tablet, shareId, taskId } = await receiveShareOnPair();
  phone.sharing.inbox.acceptShare(shareId);
  phone.taskActions.completeTask(taskId);
  await refreshDevices(phone);
  emitAppState("background");

  tablet.notifications.pressAction(getNotificationId(shareId), "accept");
  await tablet.flushPendingWrites();

  expect(listRequestBodies(server, "PATCH /shares/:id")).toEqual([
    { status: "accepted" },
    { status: "done" },
  ]);
});

test("a deletion that is undone does not make the other device decline the share", async () => {
  const { server, phone, tablet, shareId, taskId } = await receiveShareOnPair();
  phone.sharing.inbox.acceptShare(shareId);
  await refreshDevices(phone, tablet);

  phone.undo.offerUndo("delete", phone.taskActions.deleteTask(taskId));
  await phone.sync.runSync();
  await refreshDevices(tablet);
  phone.undo.applyUndo();
  await refreshDevices(phone, tablet);

  expect(getOnlyShare(server).status).toBe("accepted");
});

test("fetching a completion does not restore a done copy that the other device deleted", async () => {
  const { phone, tablet, shareId, taskId } = await receiveShareOnPair();
  phone.sharing.inbox.acceptShare(shareId);
  phone.taskActions.setRepeatPattern(taskId, DAILY);
  await refreshDevices(phone, tablet);
  const [, doneCopy] = phone.taskActions.completeTask(taskId);
  phone.taskActions.deleteTask(doneCopy!.id);
  await refreshDevices(phone);
  jest.setSystemTime(new Date("2027-01-08T20:00"));

  await tablet.sharing.refreshShares();
  await refreshDevices(tablet, phone);

  expect(phone.tasks.getTask(doneCopy!.id)).toBeUndefined();
});

test("an edit made on a signed-out device is sent by the signed-in one", async () => {
  const { server, phone, tablet, taskId } = await sendShareFromPair();
  await tablet.sharing.account.signOut();

  tablet.taskActions.renameTask(taskId, "Book the hall");
  await refreshDevices(tablet, phone);

  expect(getOnlyShare(server).title).toBe("Book the hall");
});

test("a synced edit is not sent if the share already has a later one", async () => {
  const { server, phone, tablet, taskId } = await sendShareFromPair();
  phone.taskActions.renameTask(taskId, "Book the hall");
  await phone.sync.runSync();
  phone.taskActions.renameTask(taskId, "Book the garden");
  await deliverUpdates(tablet);

  await refreshDevices(tablet);

  expect(getOnlyShare(server).title).toBe("Book the garden");
});

test("a time that was sent from another time zone is not sent again", async () => {
  const { server, phone, tablet, taskId } = await sendShareFromPair();
  phone.taskActions.moveTasksToDay([taskId], "2027-01-16");
  await refreshDevices(phone, phone);

  setTimeZone("Europe/Berlin");
  await refreshDevices(tablet);

  expect(listRequestBodies(server, "PATCH /shares/:id")).toEqual([
    { dueAt: "2027-01-16T23:00:00.000Z", hasTime: true },
  ]);
});

test("a completion fetched before its restoration has synced does not duplicate the task", async () => {
  const { phone, tablet, shareId, taskId } = await receiveShareOnPair();
  phone.sharing.inbox.acceptShare(shareId);
  phone.taskActions.setRepeatPattern(taskId, DAILY);
  await refreshDevices(phone, tablet);
  const [, doneCopy] = phone.taskActions.completeTask(taskId);
  await phone.sharing.flushPendingWork();
  jest.setSystemTime(new Date("2027-01-08T09:00"));
  phone.taskActions.restoreTask(doneCopy!.id);
  jest.setSystemTime(new Date("2027-01-08T10:00"));

  await tablet.sharing.refreshShares();
  await refreshDevices(phone, tablet, phone);

  expect(phone.tasks.getTask(doneCopy!.id)).toBeUndefined();
});
