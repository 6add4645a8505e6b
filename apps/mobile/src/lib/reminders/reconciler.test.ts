import fc from "fast-check";
import { AppState } from "react-native";

import { emitAppState } from "../../../test/app-state";
import {
  deliverUntil,
  listPendingTimes,
  relaunchTestReminders,
  startTestReminders,
  TASK_WITH_REMINDER,
  waitForReconciliation,
} from "../../../test/test-reminders";
import { setTimeZone } from "../../../test/time-zone";

const ONE_SHOT_REMINDER = {
  id: "keys",
  title: "Pick up the keys",
  body: "From Maya",
  route: "/",
  fireAtMs: Date.parse("2027-01-08T15:00:00Z"),
};

function buildHourlySeeds(count: number) {
  return Array.from({ length: count }, (_, index) => ({
    ...TASK_WITH_REMINDER,
    id: `task-${index}`,
    dueAt: `2027-01-08T${10 + index}:00`,
  }));
}

afterEach(() => jest.spyOn(console, "warn").mockRestore());

test("renaming a task replaces only that task's requests", async () => {
  const app = await startTestReminders(buildHourlySeeds(3));
  const scheduleRequest = jest.spyOn(app.notifications, "scheduleRequest");

  app.taskActions.renameTask("task-1", "Pay the rent");
  await waitForReconciliation();

  expect(scheduleRequest.mock.calls.map(([request]) => request.title)).toEqual(
    Array(13).fill("Pay the rent"),
  );
});

test("editing a note changes no request", async () => {
  const app = await startTestReminders();
  const { pending } = app.notifications.store.getState();

  app.taskActions.updateTask("dentist", { note: "Ask about Tuesday" });
  await waitForReconciliation();

  expect(app.notifications.store.getState().pending).toBe(pending);
});

test("a burst of edits is planned once", async () => {
  const app = await startTestReminders();
  const listPendingRequests = jest.spyOn(app.notifications, "listPendingRequests");

  for (const title of ["C", "Ca", "Cal", "Call"]) app.taskActions.renameTask("dentist", title);
  await waitForReconciliation();

  expect(listPendingRequests).toHaveBeenCalledTimes(1);
});

test("adding an undated task plans nothing", async () => {
  const app = await startTestReminders();
  const listPendingRequests = jest.spyOn(app.notifications, "listPendingRequests");

  app.taskActions.addTasks(["Buy stamps"]);
  await waitForReconciliation();

  expect(listPendingRequests).not.toHaveBeenCalled();
});

test("leaving the app applies the last edit without the delay", async () => {
  const app = await startTestReminders();

  app.taskActions.completeTask("dentist");
  emitAppState("background");
  await jest.advanceTimersByTimeAsync(0);

  expect(listPendingTimes(app)).toEqual([]);
});

test("a commit in the background is applied without the delay", async () => {
  const app = await startTestReminders();

  AppState.currentState = "background";
  app.taskActions.completeTask("dentist");
  AppState.currentState = "active";
  await jest.advanceTimersByTimeAsync(0);

  expect(listPendingTimes(app)).toEqual([]);
});

test("returning to the app plans the occurrences that now fit", async () => {
  const app = await startTestReminders([{ ...TASK_WITH_REMINDER, repeatRule: { freq: "daily" } }]);
  jest.setSystemTime(new Date("2027-03-01T08:00"));

  emitAppState("active");
  await waitForReconciliation();

  expect(listPendingTimes(app)[0]).toBe("2027-03-01T09:00");
});

test("changing a full plan evicts none of the unchanged requests", async () => {
  const app = await startTestReminders(buildHourlySeeds(6));

  app.taskActions.moveTasksToDay(["task-5"], "2027-01-09");
  await waitForReconciliation();

  expect(listPendingTimes(app)).toHaveLength(60);
  expect(listPendingTimes(app)[0]).toBe("2027-01-08T10:00");
});

test("turning repeats off leaves only the first reminder", async () => {
  const app = await startTestReminders();

  app.settings.setState({ nagMinutes: 0 });
  await waitForReconciliation();

  expect(listPendingTimes(app)).toEqual(["2027-01-08T09:00"]);
});

test("a launch schedules the whole plan although the system still lists it", async () => {
  const app = await startTestReminders();
  const scheduleRequest = jest.spyOn(app.notifications, "scheduleRequest");

  await relaunchTestReminders(app);

  expect(scheduleRequest).toHaveBeenCalledTimes(13);
});

test("a time-zone change keeps the reminder's wall-clock time", async () => {
  const app = await startTestReminders();

  setTimeZone("America/Los_Angeles");
  await jest.advanceTimersByTimeAsync(61_000);

  expect(listPendingTimes(app)[0]).toBe("2027-01-08T09:00");
});

test("only a task's latest notification stays displayed", async () => {
  const app = await startTestReminders();

  const latestNotification = deliverUntil(app, "2027-01-08T09:31");
  await waitForReconciliation();

  expect(app.notifications.getDisplayedNotifications()).toEqual([latestNotification]);
});

test("an inexact alarm that is late is not cancelled", async () => {
  const app = await startTestReminders();

  jest.setSystemTime(new Date("2027-01-08T09:10"));
  await app.reminders.flushPendingWork();

  expect(listPendingTimes(app)[0]).toBe("2027-01-08T09:00");
});

test("a late alarm is cancelled once its task is done", async () => {
  const app = await startTestReminders();

  jest.setSystemTime(new Date("2027-01-08T09:10"));
  app.taskActions.completeTask("dentist");
  await waitForReconciliation();

  expect(listPendingTimes(app)).toEqual([]);
});

test("a refused request does not keep the others from being scheduled", async () => {
  jest.spyOn(console, "warn").mockImplementation();
  const app = await startTestReminders([{ ...TASK_WITH_REMINDER, reminderOn: false }]);
  jest.spyOn(app.notifications, "scheduleRequest").mockRejectedValueOnce(new Error("Refused."));

  app.taskActions.updateTask("dentist", { reminderOn: true });
  await waitForReconciliation();

  expect(listPendingTimes(app)).toHaveLength(12);
});

test("a refused request is retried in the next minute", async () => {
  jest.spyOn(console, "warn").mockImplementation();
  const app = await startTestReminders([{ ...TASK_WITH_REMINDER, reminderOn: false }]);
  jest.spyOn(app.notifications, "scheduleRequest").mockRejectedValueOnce(new Error("Refused."));

  app.taskActions.updateTask("dentist", { reminderOn: true });
  await jest.advanceTimersByTimeAsync(60_000);

  expect(listPendingTimes(app)).toHaveLength(13);
});

test("a one-shot reminder is scheduled at its time", async () => {
  const app = await startTestReminders([]);

  app.reminders.setOneShotReminders([ONE_SHOT_REMINDER]);
  await waitForReconciliation();

  expect(listPendingTimes(app)).toEqual(["2027-01-08T10:00"]);
});

test("removing a one-shot reminder cancels it", async () => {
  const app = await startTestReminders([]);
  app.reminders.setOneShotReminders([ONE_SHOT_REMINDER]);
  await waitForReconciliation();

  app.reminders.setOneShotReminders([]);
  await waitForReconciliation();

  expect(listPendingTimes(app)).toEqual([]);
});

test("removing a one-shot reminder that has fired dismisses it", async () => {
  const app = await startTestReminders([]);
  app.reminders.setOneShotReminders([ONE_SHOT_REMINDER]);
  await waitForReconciliation();
  deliverUntil(app, "2027-01-08T10:00");

  app.reminders.setOneShotReminders([]);
  await waitForReconciliation();

  expect(app.notifications.getDisplayedNotifications()).toEqual([]);
});

test("after any sequence of edits, exactly the open tasks have requests", async () => {
  const seeds = buildHourlySeeds(6);
  const edit = fc.record({
    actionName: fc.constantFrom("completeTask", "deleteTask", "restoreTask"),
    taskId: fc.constantFrom(...seeds.map(({ id }) => id)),
  });
  const property = fc.asyncProperty(fc.array(edit), async (edits) => {
    const app = await startTestReminders(seeds);
    for (const { actionName, taskId } of edits) {
      app.taskActions[actionName](taskId);
      await app.reminders.flushPendingWork();
    }
    app.stop();

    const openTasks = app.tasks.store
      .getState()
      .orderedTasks.filter(({ state }) => state !== "done");
    const routes = app.notifications.store.getState().pending.map(({ data }) => data.route);
    expect(new Set(routes)).toEqual(new Set(openTasks.map(({ id }) => `/task/${id}`)));
  });

  await fc.assert(property, { numRuns: 25 });
});

test("a request that comes due during a launch is not scheduled again", async () => {
  const app = await startTestReminders();
  const scheduleRequest = jest
    .spyOn(app.notifications, "scheduleRequest")
    .mockImplementationOnce(async () => jest.setSystemTime(new Date("2027-01-08T09:15")));

  await relaunchTestReminders(app);

  const fireTimesMs = scheduleRequest.mock.calls.map(([request]) => request.data.fireAtMs);
  expect(fireTimesMs).not.toContain(Date.parse("2027-01-08T09:15"));
});
