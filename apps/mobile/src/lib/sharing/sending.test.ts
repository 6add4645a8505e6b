import { ALEX, createErrorResponse, JONAS, MAYA } from "../../../test/fake-sharing-server";
import {
  countQueueEntries,
  delegateNewTask,
  deliverUpdates,
  getOnlyShare,
  limitToShareWrites,
  listInboxTitles,
  listNotificationTitles,
  listRequestBodies,
  loseResponse,
  setUpAcceptedShare,
  setUpParticipants,
  setUpPendingShare,
  toTestRecipient,
} from "../../../test/sharing-device";
import { createTestRuntime } from "../../../test/test-runtime";

const BEN = { displayName: "Ben Rossi", email: "ben@example.com" };

test("delegating saves the task as queued before any request is answered", async () => {
  const { sender } = await setUpParticipants();

  const taskId = delegateNewTask(sender, MAYA);

  expect(sender.tasks.getTask(taskId)).toMatchObject({
    state: "delegated",
    share: { status: "queued" },
  });
});

test("only the chosen person's identifiers are sent for matching", async () => {
  const { server } = await setUpPendingShare();

  expect(listRequestBodies(server, "POST /users/match")).toEqual([{ identifiers: [MAYA.email] }]);
});

test("an unmatched person leaves the task delegated without a remote share", async () => {
  const { sender } = await setUpParticipants();

  const taskId = delegateNewTask(sender, BEN);
  await deliverUpdates();

  expect(sender.tasks.getTask(taskId)).toMatchObject({
    state: "delegated",
    remoteShareId: null,
    share: { status: "unmatched" },
  });
});

test("a signed-out user delegates on the device only", async () => {
  const runtime = await createTestRuntime();

  const taskId = delegateNewTask(runtime, MAYA);

  expect(runtime.tasks.getTask(taskId)).toMatchObject({ state: "delegated", share: null });
});

test("a person entered without a name takes the name of the matched account", async () => {
  const { sender } = await setUpParticipants();

  delegateNewTask(sender, { displayName: "", email: MAYA.email });
  await deliverUpdates();

  expect([...sender.tasks.store.getState().people.values()]).toMatchObject([
    { displayName: "Maya Klein", remoteUserId: MAYA.id },
  ]);
});

test("a refused share keeps the task, with the reason", async () => {
  const { sender } = await setUpParticipants();

  const taskId = delegateNewTask(sender, ALEX);
  await deliverUpdates();

  expect(sender.tasks.getTask(taskId)).toMatchObject({
    state: "delegated",
    share: { status: "failed", error: "You can't send a task to yourself." },
  });
});

test("a refused share leaves the queue", async () => {
  const { sender } = await setUpParticipants();

  delegateNewTask(sender, ALEX);
  await deliverUpdates();

  expect(countQueueEntries(sender)).toBe(0);
});

test("a refused share can be sent again", async () => {
  const { sender, recipient } = await setUpParticipants();
  sender.network.fault = limitToShareWrites(async () =>
    createErrorResponse(409, "too_many_pending_shares"),
  );
  const taskId = delegateNewTask(sender, MAYA);
  await deliverUpdates();
  sender.network.fault = null;

  sender.sharing.resendTask(taskId);
  await deliverUpdates(recipient);

  expect(listInboxTitles(recipient)).toEqual(["Book the venue"]);
});

test("an edit sends only the edited field", async () => {
  const { server, sender, sentTaskId } = await setUpPendingShare({ note: "For 40 people" });

  sender.taskActions.renameTask(sentTaskId, "Book the hall");
  await deliverUpdates();

  expect(listRequestBodies(server, "PATCH /shares/:id")).toEqual([{ title: "Book the hall" }]);
});

test("an edit to a done share is sent when the recipient reopens it", async () => {
  const { server, sender, recipient, sentTaskId, receivedTaskId } = await setUpAcceptedShare();
  recipient.taskActions.completeTask(receivedTaskId);
  await deliverUpdates(sender);
  sender.taskActions.renameTask(sentTaskId, "Book the hall");

  recipient.taskActions.restoreTask(receivedTaskId);
  await deliverUpdates(sender);

  expect(getOnlyShare(server).title).toBe("Book the hall");
});

test("a declined task returns to the top of Collected", async () => {
  const { sender, recipient, shareId, sentTaskId } = await setUpPendingShare();
  sender.taskActions.addTasks(["Buy stamps"]);

  recipient.sharing.inbox.declineShare(shareId);
  await deliverUpdates(sender);

  expect(sender.tasks.store.getState().orderedTasks[0]).toMatchObject({
    id: sentTaskId,
    state: "collected",
    delegateId: null,
    share: { status: "declined", personName: "Maya Klein" },
  });
});

test("a share reported done stays in Delegated", async () => {
  const { sender, recipient, sentTaskId, receivedTaskId } = await setUpAcceptedShare();

  recipient.taskActions.completeTask(receivedTaskId);
  await deliverUpdates(sender);

  expect(sender.tasks.getTask(sentTaskId)).toMatchObject({
    state: "delegated",
    share: { status: "done" },
  });
});

test("the sender is notified once of each status change", async () => {
  const { sender, recipient, receivedTaskId } = await setUpAcceptedShare();

  recipient.taskActions.completeTask(receivedTaskId);
  await deliverUpdates(sender, sender);
  recipient.taskActions.restoreTask(receivedTaskId);
  await deliverUpdates(sender, sender);

  expect(listNotificationTitles(sender)).toEqual([
    "Maya accepted your task",
    "Maya finished your task",
    "Maya reopened your task",
  ]);
});

test.each(["completeTask", "deleteTask"] as const)("%s cancels an open share", async (action) => {
  const { server, sender, sentTaskId } = await setUpAcceptedShare();

  sender.taskActions[action](sentTaskId);
  await deliverUpdates();

  expect(getOnlyShare(server).status).toBe("cancelled");
});

test("taking back a task cancels its share", async () => {
  const { server, sender, sentTaskId } = await setUpPendingShare();

  sender.sharing.revokeDelegation(sentTaskId);
  await deliverUpdates();

  expect(getOnlyShare(server).status).toBe("cancelled");
});

test("taking back a dated task schedules it", async () => {
  const { sender, sentTaskId } = await setUpPendingShare({ dueAt: "2027-01-15T00:00" });

  sender.sharing.revokeDelegation(sentTaskId);
  await deliverUpdates();

  expect(sender.tasks.getTask(sentTaskId)).toMatchObject({ state: "scheduled", share: null });
});

test("a share reopened after its task was taken back is cancelled", async () => {
  const { server, sender, recipient, sentTaskId, receivedTaskId } = await setUpAcceptedShare();
  recipient.taskActions.completeTask(receivedTaskId);
  await deliverUpdates(sender);
  sender.sharing.revokeDelegation(sentTaskId);

  recipient.taskActions.restoreTask(receivedTaskId);
  await deliverUpdates(sender);

  expect(getOnlyShare(server).status).toBe("cancelled");
});

test("reassigning cancels the first share and creates a second", async () => {
  const { server, sender, sentTaskId } = await setUpPendingShare();

  sender.sharing.delegateTask(sentTaskId, toTestRecipient(JONAS));
  await deliverUpdates();

  expect([...server.shares.values()]).toMatchObject([
    { toUserId: MAYA.id, status: "cancelled" },
    { toUserId: JONAS.id, status: "pending" },
  ]);
});

test("choosing the current recipient again keeps the share", async () => {
  const { server, sender, sentTaskId } = await setUpAcceptedShare();

  sender.sharing.delegateTask(sentTaskId, toTestRecipient(MAYA));
  await deliverUpdates();

  expect(getOnlyShare(server).status).toBe("accepted");
});

test("restoring a task whose completion cancelled its share gives Collected", async () => {
  const { sender, sentTaskId } = await setUpPendingShare();
  sender.taskActions.completeTask(sentTaskId);
  await deliverUpdates();

  sender.taskActions.restoreTask(sentTaskId);

  expect(sender.tasks.getTask(sentTaskId)).toMatchObject({ state: "collected", share: null });
});

test("restoring a task that was completed before it was sent gives Collected", async () => {
  const { sender } = await setUpParticipants();
  const taskId = delegateNewTask(sender, MAYA);
  sender.taskActions.completeTask(taskId);
  await deliverUpdates();

  sender.taskActions.restoreTask(taskId);

  expect(sender.tasks.getTask(taskId)).toMatchObject({ state: "collected", share: null });
});

test("completing a repeating task cancels the share of this occurrence", async () => {
  const { server, sender, sentTaskId } = await setUpPendingShare({
    dueAt: "2027-01-08T00:00",
    repeatRule: { freq: "daily" },
  });

  sender.taskActions.completeTask(sentTaskId);
  await deliverUpdates();

  expect(getOnlyShare(server)).toMatchObject({
    status: "cancelled",
    dueAt: "2027-01-08T00:00:00.000Z",
  });
});

test("the next occurrence of a completed repeating task is not shared", async () => {
  const { sender, sentTaskId } = await setUpPendingShare({
    dueAt: "2027-01-08T00:00",
    repeatRule: { freq: "daily" },
  });

  sender.taskActions.completeTask(sentTaskId);
  await deliverUpdates();

  expect(sender.tasks.getTask(sentTaskId)).toMatchObject({ state: "scheduled", share: null });
});

test("Remind notifies the recipient", async () => {
  const { sender, recipient, shareId } = await setUpAcceptedShare();

  sender.sharing.remindRecipient({ id: shareId, accountId: ALEX.id });
  await deliverUpdates(recipient);

  expect(listNotificationTitles(recipient)).toEqual([
    "Alex sent you a task",
    "Alex sent you a reminder",
  ]);
});

test("a Remind whose response was lost ends without an error", async () => {
  const { sender, shareId, sentTaskId } = await setUpAcceptedShare();
  sender.network.fault = loseResponse;
  sender.sharing.remindRecipient({ id: shareId, accountId: ALEX.id });
  await deliverUpdates();

  sender.network.fault = null;
  await jest.advanceTimersByTimeAsync(2000);

  expect(countQueueEntries(sender)).toBe(0);
  expect(sender.tasks.getTask(sentTaskId)?.share?.error).toBeNull();
});
