import {
  nativeModules,
  type NativeRequest,
  nativeState,
  serializeResponse,
} from "../../test/native-notification-modules";

import { DEFAULT_ACTION_IDENTIFIER } from "expo-notifications";
import { DeviceEventEmitter, Platform } from "react-native";

import type { AppRuntime } from "@/runtime/app-runtime";

import type { FakeStorage } from "../../test/fake-storage";
import { openTestCore, readSavedTask } from "../../test/test-core";
import { TASK_WITH_REMINDER, waitForReconciliation } from "../../test/test-reminders";
import { createTestRuntime } from "../../test/test-runtime";
import { registerNotificationTask } from "./notification-task";
import { createNotificationAdapter } from "./notifications";

const REMOTE_PUSH = { identifier: "push", content: {}, trigger: { type: "push" } };

let storage: FakeStorage;

beforeEach(async () => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: new Date("2027-01-08T08:00") });
  const core = await openTestCore([TASK_WITH_REMINDER]);
  await core.database.flushWrites();
  storage = core.storage;
});

function loadRuntime() {
  return createTestRuntime({ storage, notifications: createNotificationAdapter() });
}

async function launchApp() {
  const runtime = await loadRuntime();
  await waitForReconciliation();
  return runtime;
}

function deliverFirstRequest() {
  const [request] = nativeState.pending.values();
  if (!request) throw new Error("No request is pending.");
  jest.setSystemTime(new Date("2027-01-08T09:00"));
  nativeState.pending.delete(request.identifier);
  nativeState.displayed.set(request.identifier, request);
  return request;
}

async function deliverWhileTerminated() {
  (await launchApp()).stop();
  return deliverFirstRequest();
}

/** Queues the action as the local module does, and returns the response of expo-notifications. */
function pressAction(request: NativeRequest, actionId: string) {
  const dataJson = JSON.stringify(request.content.data);
  nativeState.queuedActions.set("action", {
    id: "action",
    actionId,
    dataJson,
    pressedAtMs: Date.now(),
  });
  return serializeResponse(request, actionId);
}

/** Resolves when the task reports that it has finished, after which the system can end the process. */
function runHeadlessTask(data: object, load: () => Promise<AppRuntime> = loadRuntime) {
  registerNotificationTask(load);
  const [taskName] =
    nativeModules.ExpoBackgroundNotificationTasksModule.registerTaskAsync.mock.lastCall;
  return new Promise((resolve) => {
    nativeModules.ExpoTaskManager.notifyTaskFinishedAsync.mockImplementationOnce(resolve);
    DeviceEventEmitter.emit(nativeModules.ExpoTaskManager.EVENT_NAME, {
      data,
      executionInfo: { taskName },
    });
  });
}

test("a cold launch schedules a stored reminder with its sound, channel and buttons", async () => {
  await launchApp();

  expect(deliverFirstRequest()).toMatchObject({
    content: {
      title: "Call the dentist",
      sound: "chime.wav",
      categoryIdentifier: "taskReminder",
      interruptionLevel: "timeSensitive",
    },
    trigger: { timestamp: Date.parse("2027-01-08T14:00:00Z"), channelId: "reminders_chime" },
  });
});

test("no button opens the app", async () => {
  await launchApp();
  const { calls } =
    nativeModules.ExpoNotificationCategoriesModule.setNotificationCategoryAsync.mock;

  expect(calls.flatMap(([, actions]) => actions)).toMatchObject(
    ["Done", "Snooze 1 h", "Tomorrow", "Accept", "Decline"].map((buttonTitle) => ({
      buttonTitle,
      options: { opensAppToForeground: false },
    })),
  );
});

test("requesting permission creates one channel per sound on Android only", async () => {
  await createNotificationAdapter().requestPermission();
  const { calls } = nativeModules.ExpoNotificationChannelManager.setNotificationChannelAsync.mock;
  const soundChannels = calls.filter(
    ([id, channel]) => `${id}.wav` === `reminders_${channel.sound}`,
  );

  expect(soundChannels).toHaveLength(Platform.OS === "android" ? 6 : 0);
});

test("the badge is set on iOS only, because clearing it on Android dismisses notifications", async () => {
  await launchApp();

  expect(nativeModules.ExpoBadgeModule.setBadgeCountAsync.mock.lastCall).toEqual(
    Platform.OS === "ios" ? [0] : undefined,
  );
});

test("the headless task removes every notification of a done task before it finishes", async () => {
  const request = await deliverWhileTerminated();

  await runHeadlessTask(pressAction(request, "done"));

  expect([nativeState.pending.size, nativeState.displayed.size]).toEqual([0, 0]);
});

test("the headless task saves Done before it finishes", async () => {
  const request = await deliverWhileTerminated();

  await runHeadlessTask(pressAction(request, "done"));

  expect(await readSavedTask(storage, "dentist")).toMatchObject({ state: "done" });
});

test("the headless task schedules a snoozed reminder before it finishes", async () => {
  const request = await deliverWhileTerminated();

  await runHeadlessTask(pressAction(request, "snooze"));

  expect(deliverFirstRequest().trigger).toMatchObject({
    timestamp: Date.parse("2027-01-08T15:00:00Z"),
  });
});

test("a launch applies an action whose event was lost", async () => {
  pressAction(await deliverWhileTerminated(), "tomorrow");

  await launchApp();

  expect(await readSavedTask(storage, "dentist")).toMatchObject({ dueAt: "2027-01-09T09:00" });
});

test("a response event applies its action in a running app", async () => {
  await launchApp();

  DeviceEventEmitter.emit(
    "onDidReceiveNotificationResponse",
    pressAction(deliverFirstRequest(), "done"),
  );
  await waitForReconciliation();

  expect(await readSavedTask(storage, "dentist")).toMatchObject({ state: "done" });
});

test("an action that reaches both the listener and the headless task is applied once", async () => {
  const runtime = await launchApp();
  const handleCommit = jest.fn();
  runtime.tasks.subscribeToCommits(handleCommit);
  const response = pressAction(deliverFirstRequest(), "snooze");

  DeviceEventEmitter.emit("onDidReceiveNotificationResponse", response);
  await runHeadlessTask(response, async () => runtime);

  expect(handleCommit).toHaveBeenCalledTimes(1);
});

test("the tap that launched the app requests its task's route", async () => {
  nativeState.lastResponse = serializeResponse(
    await deliverWhileTerminated(),
    DEFAULT_ACTION_IDENTIFIER,
  );

  const runtime = await launchApp();

  expect(runtime.reminders.store.getState().pendingRoute).toBe("/task/dentist");
});

test("a reminder is displayed with its sound in the foreground", async () => {
  await launchApp();

  DeviceEventEmitter.emit("onHandleNotification", {
    id: "reminder",
    notification: { request: deliverFirstRequest() },
  });
  await waitForReconciliation();

  expect(nativeModules.ExpoNotificationsHandlerModule.handleNotificationAsync).toHaveBeenCalledWith(
    "reminder",
    expect.objectContaining({ shouldShowBanner: true, shouldPlaySound: true }),
  );
});

test("an immediate notification is displayed at once", async () => {
  const { reminders } = await launchApp();

  await reminders.presentNotification({
    id: "keys",
    title: "Maya sent you a task",
    body: "Pick up the keys",
    route: "/",
    incomingShareId: "keys",
  });

  expect(nativeState.displayed.get("keys")?.content).toMatchObject({
    categoryIdentifier: "incomingTask",
    sound: true,
  });
});

test("a remote push in the background calls the push handler", async () => {
  const runtime = await launchApp();
  const handler = jest.fn(async () => undefined);
  runtime.reminders.setRemotePushHandler(handler);

  await runHeadlessTask({ notification: null, data: {} }, async () => runtime);

  expect(handler).toHaveBeenCalledTimes(1);
});

test("a remote push in the foreground calls the push handler", async () => {
  const runtime = await launchApp();
  const handler = jest.fn(async () => undefined);
  runtime.reminders.setRemotePushHandler(handler);

  DeviceEventEmitter.emit("onDidReceiveNotification", { request: REMOTE_PUSH });

  expect(handler).toHaveBeenCalledTimes(1);
});

test.each([
  [{ status: "granted", granted: true, canAskAgain: true }, "granted"],
  [{ status: "undetermined", granted: false, canAskAgain: true }, "requestable"],
  [{ status: "denied", granted: false, canAskAgain: true }, "requestable"],
  [{ status: "denied", granted: false, canAskAgain: false }, "blocked"],
  [{ status: "denied", granted: true, canAskAgain: true }, "blocked"],
])("the native permission %j is %s", async (permissions, expectedState) => {
  nativeState.permissions = permissions;

  expect(await createNotificationAdapter().getPermissions()).toMatchObject({
    notifications: expectedState,
  });
});

test("only Android can lack exact-alarm access", async () => {
  nativeState.canScheduleExactAlarms = false;

  expect(await createNotificationAdapter().getPermissions()).toMatchObject({
    canScheduleExactAlarms: Platform.OS === "ios",
  });
});

test("the push token names its platform", async () => {
  nativeModules.ExpoPushTokenManager.getDevicePushTokenAsync.mockResolvedValueOnce("a1b2");

  expect(await createNotificationAdapter().getDevicePushToken()).toEqual({
    platform: Platform.OS,
    token: "a1b2",
  });
});

test("a push token request rejects after 10 seconds", async () => {
  nativeModules.ExpoPushTokenManager.getDevicePushTokenAsync.mockReturnValueOnce(
    new Promise((resolve) => setTimeout(resolve, 10_001, "a1b2")),
  );
  const handleError = jest.fn();

  createNotificationAdapter().getDevicePushToken().catch(handleError);
  await jest.advanceTimersByTimeAsync(10_001);

  expect(handleError).toHaveBeenCalledWith(new Error("No push token arrived within 10000 ms."));
});
