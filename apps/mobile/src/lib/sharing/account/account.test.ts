import { emitAppState } from "../../../../test/app-state";
import {
  ALEX,
  createFakeSharingServer,
  JONAS,
  MAYA,
  VALID_CODE,
} from "../../../../test/fake-sharing-server";
import {
  countQueueEntries,
  delegateNewTask,
  deliverUpdates,
  getOnlyShare,
  limitToShareWrites,
  listInboxTitles,
  listRequestBodies,
  loseResponse,
  relaunchDevice,
  setUpAcceptedShare,
  setUpParticipants,
  setUpPendingShare,
  waitForConnection,
} from "../../../../test/sharing-device";
import { listActiveTitles } from "../../../../test/test-core";

const PUSH_TOKEN = { platform: "ios", token: "device-token" } as const;

test("the token is kept in secure storage", async () => {
  const { server, sender } = await setUpParticipants();
  const [token] = server.sessions.keys();

  expect(await sender.adapters.sharing.secureStorage.getItem("session-token.alex")).toBe(token);
});

test("the token is kept out of the task database", async () => {
  const { server, sender } = await setUpParticipants();
  await sender.database.flushWrites();
  const [token] = server.sessions.keys();

  const { storage } = sender.adapters;

  expect(JSON.stringify(await storage.multiGet(await storage.getAllKeys()))).not.toContain(token);
});

test("a 401 expires the session", async () => {
  const { server, sender } = await setUpParticipants();
  server.sessions.clear();

  delegateNewTask(sender, MAYA);
  await deliverUpdates();

  expect(sender.sharing.account.store.getState()).toMatchObject({ user: ALEX, isExpired: true });
});

test("a 401 keeps the queue", async () => {
  const { server, sender } = await setUpParticipants();
  server.sessions.clear();

  delegateNewTask(sender, MAYA);
  await deliverUpdates();

  expect(countQueueEntries(sender)).toBe(1);
});

test.each([
  { account: "the same account", user: ALEX, expectedShareCount: 1 },
  { account: "another account", user: JONAS, expectedShareCount: 0 },
])(
  "signing in as $account after a 401 sends $expectedShareCount queued shares",
  async ({ user, expectedShareCount }) => {
    const { server, sender } = await setUpParticipants();
    server.sessions.clear();
    delegateNewTask(sender, MAYA);
    await deliverUpdates();

    await sender.sharing.account.signIn(user.email, VALID_CODE);
    await deliverUpdates();

    expect(server.shares.size).toBe(expectedShareCount);
  },
);

test.each([
  ["fails", () => Promise.reject(new Error("The keychain is locked."))],
  ["hangs", () => new Promise<never>(() => undefined)],
])("the queue is sent after a secure-storage read that %s", async (_name, getItem) => {
  const { server, sender } = await setUpParticipants();
  delegateNewTask(sender, MAYA);
  const spy = jest
    .spyOn(sender.adapters.sharing.secureStorage, "getItem")
    .mockImplementation(getItem);
  await relaunchDevice(sender);
  await waitForConnection();

  spy.mockRestore();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(server.shares.size).toBe(1);
});

test("a backup restored without its token asks for sign-in", async () => {
  const { sender } = await setUpParticipants();
  await sender.adapters.sharing.secureStorage.deleteItem("session-token.alex");

  const restored = await relaunchDevice(sender);
  await waitForConnection();

  expect(restored.sharing.account.store.getState().isExpired).toBe(true);
});

test("a token is refreshed once it is a day old", async () => {
  const { sender } = await setUpParticipants();

  jest.setSystemTime(new Date("2027-01-09T15:00:00Z"));
  emitAppState("active");
  await deliverUpdates();

  expect(sender.sharing.account.store.getState().tokenIssuedAt).toBe("2027-01-09T15:00:00.000Z");
});

test("the push token is registered once per launch", async () => {
  const { server, sender } = await setUpParticipants();
  jest.spyOn(sender.notifications, "getDevicePushToken").mockResolvedValue(PUSH_TOKEN);

  await relaunchDevice(sender);
  await waitForConnection();
  emitAppState("active");
  await deliverUpdates();

  expect(listRequestBodies(server, "PUT /users/me/push-token")).toEqual([PUSH_TOKEN]);
});

test("a push token that was unavailable at launch is registered on foreground", async () => {
  const { server, sender } = await setUpParticipants();
  await deliverUpdates();
  jest.spyOn(sender.notifications, "getDevicePushToken").mockResolvedValue(PUSH_TOKEN);

  emitAppState("active");
  await deliverUpdates();

  expect(listRequestBodies(server, "PUT /users/me/push-token")).toEqual([PUSH_TOKEN]);
});

test("sign-out revokes the session", async () => {
  const { server, sender } = await setUpParticipants();

  await sender.sharing.account.signOut();
  await deliverUpdates();

  expect([...server.sessions.values()]).toEqual([MAYA]);
});

test("sign-out empties the queue", async () => {
  const { sender } = await setUpParticipants();
  delegateNewTask(sender, MAYA);

  await sender.sharing.account.signOut();

  expect(countQueueEntries(sender)).toBe(0);
});

test("sign-out marks a queued task as not sent", async () => {
  const { sender } = await setUpParticipants();
  const taskId = delegateNewTask(sender, MAYA);

  await sender.sharing.account.signOut();

  expect(sender.tasks.getTask(taskId)).toMatchObject({
    state: "delegated",
    share: { status: "failed" },
  });
});

test("sign-out clears the Inbox", async () => {
  const { recipient } = await setUpPendingShare();

  await recipient.sharing.account.signOut();

  expect(listInboxTitles(recipient)).toEqual([]);
});

test("signing in again fetches the Inbox", async () => {
  const { recipient } = await setUpPendingShare();
  await recipient.sharing.account.signOut();

  await recipient.sharing.account.signIn(MAYA.email, VALID_CODE);
  await deliverUpdates();

  expect(listInboxTitles(recipient)).toEqual(["Book the venue"]);
});

test("signing in after the server's database was restored fetches the newer shares", async () => {
  const { server, sender, recipient } = await setUpAcceptedShare();
  Object.assign(server, createFakeSharingServer());
  await deliverUpdates(sender, recipient);
  await sender.sharing.account.signIn(ALEX.email, VALID_CODE);
  delegateNewTask(sender, MAYA, { title: "Buy stamps" });

  await recipient.sharing.account.signIn(MAYA.email, VALID_CODE);
  await deliverUpdates(recipient);

  expect(listInboxTitles(recipient)).toEqual(["Buy stamps"]);
});

test("a fetch that is answered after sign-out is ignored", async () => {
  const { sender, recipient } = await setUpParticipants();
  delegateNewTask(sender, MAYA);
  recipient.network.fault = async (forwardRequest) => {
    recipient.network.fault = null;
    const response = await forwardRequest();
    await recipient.sharing.account.signOut();
    return response;
  };

  await deliverUpdates(recipient);

  expect(recipient.sharing.shareCache.store.getState().records.size).toBe(0);
});

test.each([
  ["completeTask", "done"],
  ["deleteTask", "declined"],
] as const)(
  "a %s whose write a sign-out discarded is reported as %s after sign-in",
  async (action, expectedStatus) => {
    const { server, recipient, receivedTaskId } = await setUpAcceptedShare();
    recipient.taskActions[action](receivedTaskId);
    recipient.taskActions.archiveDoneTasks();
    await recipient.sharing.account.signOut();
    const relaunched = await relaunchDevice(recipient);

    await relaunched.sharing.account.signIn(MAYA.email, VALID_CODE);
    await deliverUpdates(relaunched);

    expect(getOnlyShare(server).status).toBe(expectedStatus);
    expect(listActiveTitles(relaunched)).toEqual([]);
  },
);

test("a share whose creation was unanswered at sign-out is cancelled if its task is deleted", async () => {
  const { server, sender } = await setUpParticipants();
  sender.network.fault = limitToShareWrites(loseResponse);
  const taskId = delegateNewTask(sender, MAYA);
  await deliverUpdates();
  await sender.sharing.account.signOut();
  sender.network.fault = null;

  sender.taskActions.deleteTask(taskId);
  await sender.sharing.account.signIn(ALEX.email, VALID_CODE);
  await deliverUpdates(sender);

  expect(getOnlyShare(server).status).toBe("cancelled");
});

test("a task taken back under another account is cancelled only once its own account returns", async () => {
  const { server, sender, sentTaskId } = await setUpPendingShare();
  await sender.sharing.account.signIn(JONAS.email, VALID_CODE);
  sender.sharing.revokeDelegation(sentTaskId);
  await deliverUpdates();

  await sender.sharing.account.signIn(ALEX.email, VALID_CODE);
  await deliverUpdates();

  expect(server.requests.filter(({ route }) => route === "PATCH /shares/:id")).toMatchObject([
    { userId: ALEX.id, body: { status: "cancelled" } },
  ]);
});

test("deleting the account returns sent tasks to Collected", async () => {
  const { sender, sentTaskId } = await setUpAcceptedShare();

  await sender.sharing.account.deleteAccount();

  expect(sender.tasks.getTask(sentTaskId)?.state).toBe("collected");
});
