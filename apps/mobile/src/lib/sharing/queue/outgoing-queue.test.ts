import { REQUEST_TIMEOUT_MS } from "@/api/request";

import { emitAppState } from "../../../../test/app-state";
import { ALEX, createErrorResponse, MAYA } from "../../../../test/fake-sharing-server";
import {
  countQueueEntries,
  delegateNewTask,
  deliverUpdates,
  getOnlyShare,
  limitToShareWrites,
  listInboxTitles,
  listRequestBodies,
  loseRequest,
  loseResponse,
  relaunchDevice,
  setUpAcceptedShare,
  setUpParticipants,
  setUpPendingShare,
  type Fault,
} from "../../../../test/sharing-device";
import { MINUTE_MS } from "../../dates/local-date";
import { POLL_INTERVAL_MS } from "../connection";
import { LAUNCH_CONNECTION_DELAY_MS } from "../sharing";

const TEMPORARY_FAULTS: Record<string, Fault> = {
  "a lost request": loseRequest,
  "a lost response": loseResponse,
  "a 503": async () => createErrorResponse(503, "service_unavailable"),
  "a 429": async () => createErrorResponse(429, "rate_limited"),
  "a 408": async () => createErrorResponse(408, "malformed_request"),
  "a captive portal's 200": async () => new Response("<html>Log in</html>"),
  "a captive portal's 401": async () => new Response("<html>Log in</html>", { status: 401 }),
  "a proxy's JSON 403": async () => Response.json({ message: "Forbidden" }, { status: 403 }),
  "a request that hangs": (_forwardRequest, { signal }) =>
    new Promise((_resolve, reject) => signal.addEventListener("abort", reject)),
};

test.each(Object.entries(TEMPORARY_FAULTS))(
  "a share is created once after %s",
  async (_name, fault) => {
    const { server, sender } = await setUpParticipants();
    sender.network.fault = limitToShareWrites(fault);
    const taskId = delegateNewTask(sender, MAYA);
    await deliverUpdates();

    sender.network.fault = null;
    await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS + 2000);

    expect(sender.tasks.getTask(taskId)?.share).toMatchObject({
      id: getOnlyShare(server).id,
      status: "pending",
    });
  },
);

test("retries back off from 2 s to 5 min", async () => {
  const { sender } = await setUpParticipants();
  const attemptTimes: number[] = [];
  sender.network.fault = limitToShareWrites(async () => {
    attemptTimes.push(Date.now());
    return createErrorResponse(503, "service_unavailable");
  });

  delegateNewTask(sender, MAYA);
  await jest.advanceTimersByTimeAsync(19 * MINUTE_MS);

  const delaysInSeconds = attemptTimes
    .slice(1)
    .map((time, index) => (time - attemptTimes[index]!) / 1000);
  expect(delaysInSeconds).toEqual([2, 4, 8, 16, 32, 64, 128, 256, 300, 300]);
});

test("a launch makes no request before the connection delay", async () => {
  const { server, sender } = await setUpParticipants();
  await deliverUpdates();
  server.requests = [];

  await relaunchDevice(sender);
  await jest.advanceTimersByTimeAsync(LAUNCH_CONNECTION_DELAY_MS - 1);

  expect(server.requests).toEqual([]);
});

test("a launch sends the queue after the connection delay", async () => {
  const { server, sender } = await setUpParticipants();
  delegateNewTask(sender, MAYA);

  await relaunchDevice(sender);
  await jest.advanceTimersByTimeAsync(LAUNCH_CONNECTION_DELAY_MS);

  expect(server.shares.size).toBe(1);
});

test("a headless launch sends the queue without the connection delay", async () => {
  const { server, sender } = await setUpParticipants();
  delegateNewTask(sender, MAYA);

  const relaunched = await relaunchDevice(sender);
  await relaunched.flushPendingWrites();

  expect(server.shares.size).toBe(1);
});

test("the queue is sent at once on foreground, whatever its backoff", async () => {
  const { server, sender } = await setUpParticipants();
  sender.network.fault = limitToShareWrites(loseRequest);
  delegateNewTask(sender, MAYA);
  await jest.advanceTimersByTimeAsync(3 * MINUTE_MS);
  sender.network.fault = null;

  emitAppState("active");
  await jest.advanceTimersByTimeAsync(0);

  expect(server.shares.size).toBe(1);
});

test("the first successful poll after an outage sends the queue", async () => {
  const { server, sender } = await setUpParticipants();
  sender.network.fault = loseRequest;
  delegateNewTask(sender, MAYA);
  await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);

  sender.network.fault = null;
  await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);

  expect(server.shares.size).toBe(1);
});

test("polling fills the Inbox without a WebSocket", async () => {
  const { sender, recipient } = await setUpParticipants();

  delegateNewTask(sender, MAYA);
  await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);

  expect(listInboxTitles(recipient)).toEqual(["Book the venue"]);
});

test("a rate limit on one share does not block another", async () => {
  const { server, sender, sentTaskId } = await setUpPendingShare();
  sender.network.fault = async (forwardRequest, { method }) =>
    method === "POST" ? createErrorResponse(429, "rate_limited") : forwardRequest();

  delegateNewTask(sender, MAYA);
  sender.sharing.revokeDelegation(sentTaskId);
  await deliverUpdates();

  expect(getOnlyShare(server).status).toBe("cancelled");
});

test("an edit made after a creation's response was lost reaches the share", async () => {
  const { server, sender } = await setUpParticipants();
  sender.network.fault = limitToShareWrites(loseResponse);
  const taskId = delegateNewTask(sender, MAYA);
  await deliverUpdates();
  sender.network.fault = null;

  sender.taskActions.renameTask(taskId, "Book the hall");
  await deliverUpdates();

  expect(getOnlyShare(server).title).toBe("Book the hall");
});

test("an edit reverted while its request is in flight is reverted on the server", async () => {
  const { server, sender, sentTaskId } = await setUpPendingShare();
  sender.network.fault = (forwardRequest) => {
    sender.taskActions.renameTask(sentTaskId, "Book the venue");
    return forwardRequest();
  };

  sender.taskActions.renameTask(sentTaskId, "Book the hall");
  await deliverUpdates();

  expect(getOnlyShare(server)).toMatchObject({ title: "Book the venue", revision: 3 });
});

test("a task reopened after its completion's response was lost stays open", async () => {
  const { server, recipient, receivedTaskId } = await setUpAcceptedShare();
  recipient.network.fault = loseResponse;
  recipient.taskActions.completeTask(receivedTaskId);
  await deliverUpdates();
  recipient.taskActions.restoreTask(receivedTaskId);

  recipient.network.fault = null;
  await recipient.sharing.refreshShares();
  await deliverUpdates();

  expect(recipient.tasks.getTask(receivedTaskId)?.state).toBe("collected");
  expect(getOnlyShare(server).status).toBe("accepted");
});

test("a write waits for as long as its Undo is offered", async () => {
  const { server, sender, sentTaskId } = await setUpPendingShare();

  sender.undo.offerUndo("delete", sender.taskActions.deleteTask(sentTaskId));
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(getOnlyShare(server).status).toBe("pending");
});

test("a write that waits for its Undo is not listed for the offline chip", async () => {
  const { sender, sentTaskId } = await setUpPendingShare();

  sender.undo.offerUndo("delete", sender.taskActions.deleteTask(sentTaskId));
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(sender.sharing.queue.listEntries(ALEX.id, sender.undo.store.getState().offer)).toEqual([]);
});

test("a waiting write is sent when its Undo expires", async () => {
  const { server, sender, sentTaskId } = await setUpPendingShare();
  sender.undo.offerUndo("delete", sender.taskActions.deleteTask(sentTaskId));
  await deliverUpdates();

  sender.undo.dismissUndo();
  await deliverUpdates();

  expect(getOnlyShare(server).status).toBe("cancelled");
});

test("an undone action sends nothing", async () => {
  const { server, sender, sentTaskId } = await setUpPendingShare();
  sender.undo.offerUndo("defer", sender.taskActions.deferTask(sentTaskId, "week"));
  await deliverUpdates();

  sender.undo.applyUndo();
  await deliverUpdates();

  expect(listRequestBodies(server, "PATCH /shares/:id")).toEqual([]);
});

test("a refused transition's reason is saved on the task", async () => {
  const { recipient, shareId, receivedTaskId } = await setUpPendingShare();
  recipient.network.fault = limitToShareWrites(async () =>
    createErrorResponse(404, "not_found", "It is gone."),
  );

  recipient.sharing.inbox.acceptShare(shareId);
  await deliverUpdates();

  expect(recipient.tasks.getTask(receivedTaskId)?.share?.error).toBe("It is gone.");
});

test("a refused transition leaves the queue", async () => {
  const { recipient, shareId } = await setUpPendingShare();
  recipient.network.fault = limitToShareWrites(async () =>
    createErrorResponse(404, "not_found", "It is gone."),
  );

  recipient.sharing.inbox.acceptShare(shareId);
  await deliverUpdates();

  expect(countQueueEntries(recipient)).toBe(0);
});
