import { deliverUntil, startTestReminders, TASK_WITH_REMINDER } from "../../../test/test-reminders";

test("the badge counts an overdue task that has no reminder", async () => {
  const app = await startTestReminders([
    { dueAt: "2027-01-07T00:00" },
    { dueAt: "2027-01-08T00:00" },
  ]);

  expect(app.notifications.store.getState().badgeCount).toBe(1);
});

test("the badge counts a task from the minute in which it becomes overdue", async () => {
  const app = await startTestReminders([{ dueAt: "2027-01-08T08:01", hasTime: true }]);

  await jest.advanceTimersByTimeAsync(60_000);

  expect(app.notifications.store.getState().badgeCount).toBe(1);
});

test("a reminder updates the badge while the app is not running", async () => {
  const app = await startTestReminders([
    { dueAt: "2027-01-07T00:00" },
    { dueAt: "2027-01-08T00:00" },
    TASK_WITH_REMINDER,
  ]);
  app.stop();

  deliverUntil(app, "2027-01-08T09:00");

  expect(app.notifications.store.getState().badgeCount).toBe(2);
});
