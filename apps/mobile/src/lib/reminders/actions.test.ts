import {
  deliverUntil,
  listPendingTimes,
  relaunchTestReminders,
  startTestReminders,
  TASK_WITH_REMINDER,
  type TestReminders,
  waitForReconciliation,
} from "../../../test/test-reminders";

const DAILY_TASK = { ...TASK_WITH_REMINDER, repeatRule: { freq: "daily" } } as const;
const INCOMING_NOTIFICATION = {
  id: "incoming",
  title: "Maya sent you a task",
  body: "Pick up the keys",
  route: "/incoming?shareId=keys",
  incomingShareId: "keys",
};

async function pressActionAt(app: TestReminders, localTime: string, actionId: string) {
  const notification = deliverUntil(app, localTime);
  app.notifications.pressAction(notification.id, actionId);
  await waitForReconciliation();
  return notification;
}

async function processAction(app: TestReminders, actionId: string, data: unknown) {
  app.notifications.store.setState({
    queuedActions: [{ id: "action", actionId, data, pressedAtMs: Date.now() }],
  });
  await app.reminders.flushPendingWork();
}

afterEach(() => jest.spyOn(console, "warn").mockRestore());

test("Done completes the task", async () => {
  const app = await startTestReminders();
  await pressActionAt(app, "2027-01-08T09:00", "done");

  expect(app.tasks.getTask("dentist")?.state).toBe("done");
});

test("Done cancels the remaining repeats", async () => {
  const app = await startTestReminders();
  await pressActionAt(app, "2027-01-08T09:31", "done");

  expect(listPendingTimes(app)).toEqual([]);
});

test("Done dismisses the earlier repeats", async () => {
  const app = await startTestReminders();
  await pressActionAt(app, "2027-01-08T09:31", "done");

  expect(app.notifications.getDisplayedNotifications()).toEqual([]);
});

test("Done completes a task that has open subtasks", async () => {
  const app = await startTestReminders([
    { ...TASK_WITH_REMINDER, subtasks: [{ title: "Find the number" }] },
  ]);
  await pressActionAt(app, "2027-01-08T09:00", "done");

  expect(app.tasks.getTask("dentist")?.state).toBe("done");
});

test("Done on today's reminder works although yesterday's was ignored", async () => {
  const app = await startTestReminders([DAILY_TASK]);
  await pressActionAt(app, "2027-01-09T09:00", "done");

  expect(app.tasks.getTask("dentist")).toMatchObject({
    dueAt: "2027-01-10T09:00",
    completionCount: 1,
  });
});

test("Snooze moves the next reminder to an hour after the press", async () => {
  const app = await startTestReminders();
  await pressActionAt(app, "2027-01-08T09:07", "snooze");

  expect(listPendingTimes(app)[0]).toBe("2027-01-08T10:07");
});

test("Snooze keeps the due time", async () => {
  const app = await startTestReminders();
  await pressActionAt(app, "2027-01-08T09:07", "snooze");

  expect(app.tasks.getTask("dentist")?.dueAt).toBe("2027-01-08T09:00");
});

test("a snoozed reminder can be snoozed again", async () => {
  const app = await startTestReminders();
  await pressActionAt(app, "2027-01-08T09:07", "snooze");
  await pressActionAt(app, "2027-01-08T10:10", "snooze");

  expect(listPendingTimes(app)[0]).toBe("2027-01-08T11:10");
});

test("Tomorrow moves the task to the next day and keeps its time", async () => {
  const app = await startTestReminders();
  await pressActionAt(app, "2027-01-08T09:07", "tomorrow");

  expect(app.tasks.getTask("dentist")?.dueAt).toBe("2027-01-09T09:00");
});

test.each(["done", "snooze", "tomorrow"])(
  "a duplicate %s action changes nothing",
  async (actionId) => {
    const app = await startTestReminders([DAILY_TASK]);
    const { data } = await pressActionAt(app, "2027-01-08T09:00", actionId);
    const expectedState = app.tasks.store.getState();

    jest.setSystemTime(new Date("2027-01-09T08:00"));
    await processAction(app, actionId, data);

    expect(app.tasks.store.getState()).toBe(expectedState);
  },
);

test.each(["snooze", "tomorrow"])(
  "a %s action from before a reschedule changes nothing",
  async (actionId) => {
    const app = await startTestReminders();
    const { data } = deliverUntil(app, "2027-01-08T09:00");
    app.taskActions.deferTask("dentist", "week");
    const expectedState = app.tasks.store.getState();

    await processAction(app, actionId, data);

    expect(app.tasks.store.getState()).toBe(expectedState);
  },
);

test("an action does not bring back a deleted task", async () => {
  const app = await startTestReminders();
  const { data } = deliverUntil(app, "2027-01-08T09:00");
  app.taskActions.deleteTask("dentist");

  await processAction(app, "tomorrow", data);

  expect(app.tasks.getTask("dentist")).toBeUndefined();
});

test.each([null, "dentist", { kind: "taskReminder", taskId: "dentist" }])(
  "an action with data %j is discarded",
  async (data) => {
    const app = await startTestReminders();
    const expectedState = app.tasks.store.getState();

    await processAction(app, "done", data);

    expect(app.tasks.store.getState()).toBe(expectedState);
    expect(app.notifications.store.getState().queuedActions).toEqual([]);
  },
);

test("Done pressed while the app is not running counts for the day of the press", async () => {
  const app = await startTestReminders([DAILY_TASK]);
  app.stop();
  await pressActionAt(app, "2027-01-08T09:00", "done");

  jest.setSystemTime(new Date("2027-01-09T07:00"));
  const relaunchedApp = await relaunchTestReminders(app);

  expect(relaunchedApp.tasks.getTask("dentist")?.dueAt).toBe("2027-01-09T09:00");
});

test("an action whose result cannot be saved stays queued", async () => {
  jest.spyOn(console, "warn").mockImplementation();
  const app = await startTestReminders();
  app.storage.remainingWriteCount = 0;

  await pressActionAt(app, "2027-01-08T09:00", "done");

  expect(app.notifications.store.getState().queuedActions).toHaveLength(1);
});

test("an action leaves the queue once its failed save succeeds", async () => {
  jest.spyOn(console, "warn").mockImplementation();
  const app = await startTestReminders();
  app.storage.remainingWriteCount = 0;
  await pressActionAt(app, "2027-01-08T09:00", "done");

  app.storage.remainingWriteCount = Infinity;
  await app.reminders.flushPendingWork();

  expect(app.notifications.store.getState().queuedActions).toEqual([]);
});

test.each(["accept", "decline"])("%s reaches the share action handler", async (actionId) => {
  const app = await startTestReminders([]);
  const handler = jest.fn(async () => undefined);
  app.reminders.setShareActionHandler(handler);
  await app.reminders.presentNotification(INCOMING_NOTIFICATION);

  await pressActionAt(app, "2027-01-08T08:05", actionId);

  expect(handler.mock.calls).toEqual([[{ type: actionId, shareId: "keys" }]]);
});

test("a failed share action stays queued without blocking a later action", async () => {
  jest.spyOn(console, "warn").mockImplementation();
  const app = await startTestReminders();
  app.reminders.setShareActionHandler(() =>
    Promise.reject(new Error("The archive is unreadable.")),
  );
  await app.reminders.presentNotification(INCOMING_NOTIFICATION);

  await pressActionAt(app, "2027-01-08T08:05", "accept");
  await pressActionAt(app, "2027-01-08T09:00", "done");

  expect(app.notifications.store.getState().queuedActions).toMatchObject([{ actionId: "accept" }]);
});

test("a tap requests the route of the task", async () => {
  const app = await startTestReminders();
  app.notifications.tapNotification(deliverUntil(app, "2027-01-08T09:00").id);

  expect(app.reminders.store.getState().pendingRoute).toBe("/task/dentist");
});
