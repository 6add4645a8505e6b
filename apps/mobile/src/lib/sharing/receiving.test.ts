import { MAYA } from "../../../test/fake-sharing-server";
import {
  delegateNewTask,
  deliverUpdates,
  getOnlyShare,
  listInboxTitles,
  listNotificationTitles,
  listRequestBodies,
  loseRequest,
  relaunchDevice,
  setUpAcceptedShare,
  setUpParticipants,
  setUpPendingShare,
  signInDevice,
  waitForConnection,
} from "../../../test/sharing-device";
import { listActiveTitles } from "../../../test/test-core";
import { MINUTE_MS } from "../dates/local-date";
import { getNotificationId } from "./updates/share-notifications";

const REMINDER_AT_TEN = { dueAt: "2027-01-08T10:00", hasTime: true, reminderOn: true };

test("a received task stays in the Inbox after a relaunch", async () => {
  const { recipient } = await setUpPendingShare();

  const relaunched = await relaunchDevice(recipient);
  await deliverUpdates(relaunched);

  expect(listInboxTitles(relaunched)).toEqual(["Book the venue"]);
});

test("a received task is announced once across fetches and a relaunch", async () => {
  const { recipient } = await setUpPendingShare();

  const relaunched = await relaunchDevice(recipient);
  await deliverUpdates(relaunched);

  expect(listNotificationTitles(relaunched)).toEqual(["Alex sent you a task"]);
});

test("a fetch reads every page", async () => {
  const { sender, recipient } = await setUpParticipants();
  for (const title of ["A", "B", "C", "D", "E"]) delegateNewTask(sender, MAYA, { title });

  await deliverUpdates(recipient);

  expect(listInboxTitles(recipient)).toHaveLength(5);
});

test("the Inbox lists the newest share first", async () => {
  const { sender, recipient } = await setUpPendingShare({ title: "Earlier" });

  delegateNewTask(sender, MAYA, { title: "Later" });
  await deliverUpdates(recipient);

  expect(listInboxTitles(recipient)).toEqual(["Later", "Earlier"]);
});

test.each([
  ["accept", "accepted"],
  ["decline", "declined"],
])("the notification's %s button reports %s", async (actionId, expectedStatus) => {
  const { server, recipient, shareId } = await setUpPendingShare();

  recipient.notifications.pressAction(getNotificationId(shareId), actionId);
  await recipient.flushPendingWrites();

  expect(getOnlyShare(server).status).toBe(expectedStatus);
});

test("Accept pressed while the app is not running is reported by the headless launch", async () => {
  const { server, recipient, shareId } = await setUpPendingShare();
  recipient.stop();
  recipient.notifications.pressAction(getNotificationId(shareId), "accept");

  const relaunched = await relaunchDevice(recipient);
  await relaunched.flushPendingWrites();

  expect(getOnlyShare(server).status).toBe("accepted");
});

test("a second answer to the same share changes nothing", async () => {
  const { server, recipient, shareId } = await setUpPendingShare();

  recipient.sharing.inbox.acceptShare(shareId);
  recipient.sharing.inbox.declineShare(shareId);
  await deliverUpdates();

  expect(getOnlyShare(server).status).toBe("accepted");
});

test("a share declined offline stays out of the Inbox after a relaunch", async () => {
  const { recipient, shareId } = await setUpPendingShare();
  recipient.network.fault = loseRequest;

  recipient.sharing.inbox.declineShare(shareId);

  expect(listInboxTitles(await relaunchDevice(recipient))).toEqual([]);
});

test("deleting an open received task reports declined", async () => {
  const { server, recipient, receivedTaskId } = await setUpAcceptedShare();

  recipient.taskActions.deleteTask(receivedTaskId);
  await deliverUpdates();

  expect(getOnlyShare(server).status).toBe("declined");
});

test("deleting a completed received task leaves the share done", async () => {
  const { server, recipient, receivedTaskId } = await setUpAcceptedShare();

  recipient.taskActions.completeTask(receivedTaskId);
  recipient.taskActions.deleteTask(receivedTaskId);
  await deliverUpdates();

  expect(getOnlyShare(server).status).toBe("done");
});

test("completing a received task that was made repeating reports done", async () => {
  const { server, recipient, receivedTaskId } = await setUpAcceptedShare();
  recipient.taskActions.setRepeatPattern(receivedTaskId, {
    freq: "daily",
    interval: 1,
    weekdays: null,
    endsAt: null,
  });

  recipient.taskActions.completeTask(receivedTaskId);
  await deliverUpdates();

  expect(getOnlyShare(server).status).toBe("done");
});

/** The recipient accepts, completes and clears a task offline, and then relaunches online. */
async function relaunchAfterOfflineCompletion() {
  const { server, recipient, shareId, receivedTaskId } = await setUpPendingShare();
  recipient.network.fault = loseRequest;
  recipient.sharing.inbox.acceptShare(shareId);
  recipient.taskActions.completeTask(receivedTaskId);
  recipient.taskActions.archiveDoneTasks();

  const relaunched = await relaunchDevice(recipient);
  relaunched.network.fault = null;
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  return { server, relaunched };
}

test("a task accepted, completed and cleared offline reports both statuses in order", async () => {
  const { server } = await relaunchAfterOfflineCompletion();

  expect(listRequestBodies(server, "PATCH /shares/:id")).toEqual([
    { status: "accepted" },
    { status: "done" },
  ]);
});

test("reporting a cleared task does not recreate it", async () => {
  const { relaunched } = await relaunchAfterOfflineCompletion();

  expect(listActiveTitles(relaunched)).toEqual([]);
});

test("reporting a cleared task does not load the archive", async () => {
  const { relaunched } = await relaunchAfterOfflineCompletion();

  expect(relaunched.tasks.store.getState().isArchiveLoaded).toBe(false);
});

test("a task that was reported done from the archive reopens when it is restored", async () => {
  const { server, recipient, receivedTaskId } = await setUpAcceptedShare();
  recipient.taskActions.completeTask(receivedTaskId);
  recipient.taskActions.archiveDoneTasks();
  const relaunched = await relaunchDevice(recipient);
  await waitForConnection();
  await relaunched.tasks.loadArchive();

  relaunched.taskActions.restoreTask(receivedTaskId);
  await deliverUpdates();

  expect(relaunched.tasks.getTask(receivedTaskId)?.state).toBe("collected");
  expect(getOnlyShare(server).status).toBe("accepted");
});

test("a cancelled share leaves the Inbox", async () => {
  const { sender, recipient, sentTaskId } = await setUpPendingShare();

  sender.sharing.revokeDelegation(sentTaskId);
  await deliverUpdates(recipient);

  expect(listInboxTitles(recipient)).toEqual([]);
});

test("a cancelled share's notification is dismissed", async () => {
  const { sender, recipient, sentTaskId } = await setUpPendingShare();

  sender.sharing.revokeDelegation(sentTaskId);
  await deliverUpdates(recipient);

  expect(recipient.notifications.getDisplayedNotifications()).toEqual([]);
});

test("a task accepted after its cancellation stays, marked as cancelled", async () => {
  const { sender, recipient, shareId, sentTaskId, receivedTaskId } = await setUpPendingShare();
  sender.sharing.revokeDelegation(sentTaskId);
  await deliverUpdates();

  recipient.sharing.inbox.acceptShare(shareId);
  await deliverUpdates(recipient);

  expect(recipient.tasks.getTask(receivedTaskId)).toMatchObject({
    state: "collected",
    share: { status: "cancelled", error: null },
  });
});

test.each([
  ["delete", "deleteTask"],
  ["complete", "completeTask"],
] as const)("Undo of %s applies the changes that arrived meanwhile", async (kind, action) => {
  const { sender, recipient, sentTaskId, receivedTaskId } = await setUpAcceptedShare();
  recipient.undo.offerUndo(kind, recipient.taskActions[action](receivedTaskId));
  sender.taskActions.renameTask(sentTaskId, "Book the hall");
  await deliverUpdates(recipient);

  recipient.undo.applyUndo();

  expect(listActiveTitles(recipient)).toEqual(["Book the hall"]);
});

test("a pending share's reminder fires once for the recipient", async () => {
  const { recipient } = await setUpPendingShare(REMINDER_AT_TEN);
  await recipient.flushPendingWrites();

  jest.setSystemTime(new Date("2027-01-08T10:31"));

  expect(listNotificationTitles(recipient)).toEqual(["Alex sent you a task", "Book the venue"]);
});

test("a share's reminder does not fire for the sender", async () => {
  const { sender } = await setUpPendingShare(REMINDER_AT_TEN);
  await sender.flushPendingWrites();

  jest.setSystemTime(new Date("2027-01-08T10:31"));

  expect(listNotificationTitles(sender)).toEqual([]);
});

test("an accepted share's reminder repeats", async () => {
  const { recipient } = await setUpAcceptedShare(REMINDER_AT_TEN);
  await recipient.flushPendingWrites();

  jest.setSystemTime(new Date("2027-01-08T10:16"));

  expect(listNotificationTitles(recipient)).toEqual([
    "Alex sent you a task",
    "Book the venue",
    "Book the venue",
  ]);
});

test("a fetched edit is stamped 1 ms after the task's previous version", async () => {
  const { sender, recipient, sentTaskId, receivedTaskId } = await setUpAcceptedShare();
  const getUpdatedAtMs = () => Date.parse(recipient.tasks.getTask(receivedTaskId)!.updatedAt);
  const previousMs = getUpdatedAtMs();

  sender.taskActions.renameTask(sentTaskId, "Book the hall");
  await deliverUpdates(recipient);

  expect(getUpdatedAtMs()).toBe(previousMs + 1);
});

test("a remote push fetches the shares", async () => {
  const { sender, recipient } = await setUpParticipants();
  delegateNewTask(sender, MAYA);
  await deliverUpdates();

  await recipient.reminders.handleRemotePush();

  expect(listInboxTitles(recipient)).toEqual(["Book the venue"]);
});

test("the headless task of a remote push ends only after its notification is displayed", async () => {
  const { sender, recipient } = await setUpParticipants();
  delegateNewTask(sender, MAYA);
  await deliverUpdates();
  const { presentNotification } = recipient.notifications;
  recipient.notifications.presentNotification = async (request) => {
    await new Promise((resolve) => setTimeout(resolve, 100));
    await presentNotification(request);
  };

  await recipient.reminders.handleRemotePush();
  const titlesAtEnd = recipient.flushPendingWrites().then(() => listNotificationTitles(recipient));
  await jest.advanceTimersByTimeAsync(100);

  expect(await titlesAtEnd).toEqual(["Alex sent you a task"]);
});

test("a reinstalled app recreates accepted tasks", async () => {
  const { server } = await setUpAcceptedShare();

  const reinstalled = await signInDevice(server, MAYA);

  expect(listActiveTitles(reinstalled)).toEqual(["Book the venue"]);
});

test("a reinstalled app announces no earlier share", async () => {
  const { server } = await setUpPendingShare();

  const reinstalled = await signInDevice(server, MAYA);

  expect(listNotificationTitles(reinstalled)).toEqual([]);
});

test("a recreated task is older than any version from another device", async () => {
  const { server, receivedTaskId } = await setUpAcceptedShare();

  const reinstalled = await signInDevice(server, MAYA);

  expect(reinstalled.tasks.getTask(receivedTaskId)?.updatedAt).toBe(getOnlyShare(server).createdAt);
});

test("a second device completes the task instead of reopening the share", async () => {
  const { server, recipient, receivedTaskId } = await setUpAcceptedShare();
  const secondDevice = await signInDevice(server, MAYA);

  recipient.taskActions.completeTask(receivedTaskId);
  await deliverUpdates(secondDevice);

  expect(secondDevice.tasks.getTask(receivedTaskId)?.state).toBe("done");
  expect(getOnlyShare(server).status).toBe("done");
});

test("a completion that arrives by sync is reported", async () => {
  const { server, recipient, receivedTaskId } = await setUpAcceptedShare();

  recipient.taskActions.transformTask(
    receivedTaskId,
    (task) => ({ ...task, state: "done" }),
    "sync",
  );
  await deliverUpdates();

  expect(getOnlyShare(server).status).toBe("done");
});

test("a share reopened after its sender archived the task is cancelled", async () => {
  const { server, sender, recipient, sentTaskId, receivedTaskId } = await setUpAcceptedShare();
  recipient.taskActions.completeTask(receivedTaskId);
  await deliverUpdates(sender);
  sender.taskActions.completeTask(sentTaskId);
  sender.taskActions.archiveDoneTasks();
  const relaunchedSender = await relaunchDevice(sender);

  recipient.taskActions.restoreTask(receivedTaskId);
  await deliverUpdates(relaunchedSender);

  expect(getOnlyShare(server).status).toBe("cancelled");
});
