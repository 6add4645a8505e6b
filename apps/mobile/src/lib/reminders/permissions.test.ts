import { AppState } from "react-native";

import { createFakeNotifications } from "../../../dev/fakes/fake-notifications";
import { emitAppState } from "../../../test/app-state";
import {
  startTestReminders,
  TASK_WITH_REMINDER,
  waitForReconciliation,
} from "../../../test/test-reminders";
import { getMissingPermission } from "./permissions";

const TASK_WITHOUT_REMINDER = { ...TASK_WITH_REMINDER, reminderOn: false };

test("a launch without reminders does not ask for permission", async () => {
  const notifications = createFakeNotifications({ notifications: "requestable" });
  await startTestReminders([TASK_WITHOUT_REMINDER], notifications);

  expect(notifications.store.getState().notifications).toBe("requestable");
});

test("no permission is reported missing before the user has been asked", async () => {
  const app = await startTestReminders(
    [],
    createFakeNotifications({ notifications: "requestable" }),
  );

  expect(getMissingPermission(app.reminders.permissions.getState())).toBeNull();
});

test("setting the first reminder asks for permission", async () => {
  const notifications = createFakeNotifications({ notifications: "requestable" });
  const app = await startTestReminders([TASK_WITHOUT_REMINDER], notifications);

  app.taskActions.updateTask("dentist", { reminderOn: true });
  await waitForReconciliation();

  expect(notifications.store.getState().notifications).toBe("granted");
});

test("a launch with reminders from a backup asks for permission", async () => {
  const notifications = createFakeNotifications({ notifications: "requestable" });
  await startTestReminders([TASK_WITH_REMINDER], notifications);

  expect(notifications.store.getState().notifications).toBe("granted");
});

test("a headless launch does not ask for permission", async () => {
  const notifications = createFakeNotifications({ notifications: "requestable" });
  AppState.currentState = "background";
  await startTestReminders([TASK_WITH_REMINDER], notifications);
  AppState.currentState = "active";

  expect(notifications.store.getState().notifications).toBe("requestable");
});

test("a second reminder does not repeat a declined prompt", async () => {
  const notifications = createFakeNotifications({
    notifications: "requestable",
    promptResult: "requestable",
  });
  const requestPermission = jest.spyOn(notifications, "requestPermission");
  const app = await startTestReminders(
    [TASK_WITH_REMINDER, { ...TASK_WITHOUT_REMINDER, id: "rent" }],
    notifications,
  );

  app.taskActions.updateTask("rent", { reminderOn: true });
  await waitForReconciliation();

  expect(requestPermission).toHaveBeenCalledTimes(1);
});

test("a denied prompt reports the missing permission", async () => {
  const notifications = createFakeNotifications({
    notifications: "requestable",
    promptResult: "blocked",
  });
  const app = await startTestReminders([TASK_WITHOUT_REMINDER], notifications);

  app.taskActions.updateTask("dentist", { reminderOn: true });
  await waitForReconciliation();

  expect(getMissingPermission(app.reminders.permissions.getState())).toBe("notifications");
});

test("a denied prompt keeps the task's reminder", async () => {
  const notifications = createFakeNotifications({
    notifications: "requestable",
    promptResult: "blocked",
  });
  const app = await startTestReminders([TASK_WITHOUT_REMINDER], notifications);

  app.taskActions.updateTask("dentist", { reminderOn: true });
  await waitForReconciliation();

  expect(app.tasks.getTask("dentist")?.reminderOn).toBe(true);
});

test("granting exact alarms in the system settings schedules the whole plan again", async () => {
  const notifications = createFakeNotifications({ canScheduleExactAlarms: false });
  await startTestReminders([TASK_WITH_REMINDER], notifications);
  const scheduleRequest = jest.spyOn(notifications, "scheduleRequest");

  notifications.store.setState({ canScheduleExactAlarms: true });
  emitAppState("active");
  await waitForReconciliation();

  expect(scheduleRequest).toHaveBeenCalledTimes(13);
});
