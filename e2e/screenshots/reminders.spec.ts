import { expect, openApp, test } from "../support/fixtures";
import {
  getNotifications,
  listPendingRequests,
  setNotificationState,
} from "../support/notifications";
import { captureState } from "../support/screenshot";

/** Defined by the preview's entry point. */
declare const offhandRuntime: {
  adapters: { notifications: { listPendingRequests(): Promise<unknown> } };
  reminders: { presentNotification(notification: object): Promise<void> };
};

const TASK = {
  id: "dentist",
  title: "Call the dentist",
  dueAt: "2027-01-08T14:30",
  hasTime: true,
  reminderOn: true,
};
const LONG_TITLE =
  "Ask the landlord whether the boiler inspection can move to the week after the holidays";

test("reminder settings", async ({ page }) => {
  await openApp(page, { path: "/settings" });
  await page.getByRole("radio", { name: "60 min" }).tap();
  await captureState(page, "reminders-interval");

  await setNotificationState(page, { notifications: "blocked" });
  await page.getByRole("button", { name: "Turn on" }).scrollIntoViewIfNeeded();
  await captureState(page, "reminders-notifications-denied");

  await setNotificationState(page, { notifications: "granted", canScheduleExactAlarms: false });
  await page.getByRole("button", { name: "Allow" }).scrollIntoViewIfNeeded();
  await captureState(page, "reminders-exact-alarms-denied");

  await page.evaluate(() => {
    offhandRuntime.adapters.notifications.listPendingRequests = () =>
      Promise.reject(new Error("Unavailable."));
  });
  await page.getByRole("button", { name: "Allow" }).tap();
  await page.getByRole("button", { name: "Try again" }).scrollIntoViewIfNeeded();
  await captureState(page, "reminders-scheduling-failed");
});

test("default sound", async ({ page }) => {
  await openApp(page, { path: "/settings" });
  await page.getByRole("button", { name: "Sound, Chime" }).tap();
  await expect(page.getByRole("dialog", { name: "Sound" })).toBeVisible();
  await captureState(page, "reminders-default-sound");
});

test("task sound", async ({ page }) => {
  await openApp(page, {
    path: "/task/dentist",
    seed: { tasks: [{ ...TASK, title: LONG_TITLE, soundId: "marimba" }] },
  });
  await setNotificationState(page, { notifications: "blocked" });
  await page.getByRole("button", { name: "Turn on" }).scrollIntoViewIfNeeded();
  await captureState(page, "reminders-task-notifications-denied");

  await page.getByRole("button", { name: "Sound, Marimba" }).tap();
  await expect(page.getByRole("dialog", { name: "Sound" })).toBeVisible();
  await captureState(page, "reminders-task-sound");
});

test("notifications", async ({ page }) => {
  await openApp(page, { seed: { tasks: [TASK] } });
  await expect.poll(() => listPendingRequests(page)).toHaveLength(13);
  await page.evaluate(() =>
    offhandRuntime.reminders.presentNotification({
      id: "keys",
      title: "Maya sent you a task",
      body: "Pick up the keys · Tomorrow",
      route: "/",
      incomingShareId: "keys",
    }),
  );
  await page.clock.setSystemTime("2027-01-08T14:30:00-05:00");
  await expect(getNotifications(page)).toHaveCount(2);
  await captureState(page, "reminders-notifications");
});
