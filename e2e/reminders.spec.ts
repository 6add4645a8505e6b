import type { Page } from "@playwright/test";

import { expect, openApp, relaunchApp, test } from "./support/fixtures";
import { ListPage } from "./support/list-page";
import { getButton } from "./support/locators";
import {
  getNotifications,
  listPendingRequests,
  readNotificationState,
  setNotificationState,
} from "./support/notifications";

const TASK = {
  id: "dentist",
  title: "Call the dentist",
  dueAt: "2027-01-08T10:00",
  hasTime: true,
  reminderOn: true,
};

// Sheets then fade instead of sliding, so a tap cannot land on a neighboring option.
test.beforeEach(({ page }) => page.emulateMedia({ reducedMotion: "reduce" }));

async function waitForPlan(page: Page) {
  await expect.poll(() => listPendingRequests(page)).toHaveLength(13);
}

async function openWithReminder(page: Page, path = "/") {
  await openApp(page, { path, seed: { tasks: [TASK] } });
  await waitForPlan(page);
}

function setTime(page: Page, time: string) {
  return page.clock.setSystemTime(`2027-01-08T${time}:00-05:00`);
}

async function countDeliveries(page: Page) {
  return (await readNotificationState(page)).deliveryLog.length;
}

async function startFiveMinuteRepeats(page: Page) {
  await openWithReminder(page, "/settings");
  await page.getByRole("radio", { name: "5 min", exact: true }).tap();
  await relaunchApp(page);
  await waitForPlan(page);
  await setTime(page, "10:00");
  await expect(getNotifications(page)).toContainText("Call the dentist");
}

test("an ignored reminder fires again after 5 minutes", async ({ page }) => {
  await startFiveMinuteRepeats(page);

  await setTime(page, "10:04");
  expect(await countDeliveries(page)).toBe(1);
  await setTime(page, "10:05");
  expect(await countDeliveries(page)).toBe(2);
});

test("Done on a reminder completes its task", async ({ page }) => {
  await openWithReminder(page);
  await setTime(page, "10:00");

  await getButton(getNotifications(page), "Done").tap();

  await expect(new ListPage(page).getTitles("done")).toHaveText(["Call the dentist"]);
});

test("Done on a repeated reminder stops further repeats", async ({ page }) => {
  await startFiveMinuteRepeats(page);
  await setTime(page, "10:05");
  expect(await countDeliveries(page)).toBe(2);

  await getButton(getNotifications(page).first(), "Done").tap();
  await expect.poll(() => listPendingRequests(page)).toEqual([]);
  await setTime(page, "12:00");

  expect(await countDeliveries(page)).toBe(2);
});

test("tapping a reminder opens its task", async ({ page }) => {
  await openWithReminder(page, "/settings");
  await setTime(page, "10:00");

  await getNotifications(page).getByText("Call the dentist").tap();

  await expect(page).toHaveURL("/task/dentist");
});

test("a task's reminder uses the sound chosen for that task", async ({ page }) => {
  await openWithReminder(page, "/task/dentist");

  await page.getByRole("button", { name: "Sound, Default" }).tap();
  await page.getByRole("radio", { name: "Harp" }).tap();

  await expect.poll(async () => (await listPendingRequests(page))[0]?.soundId).toBe("harp");
});

test("choosing a sound loads its preview", async ({ page }) => {
  await openApp(page, { path: "/sound" });
  const response = page.waitForResponse(/marimba.*\.wav/);

  await page.getByRole("radio", { name: "Marimba" }).tap();

  expect((await response).headers()["content-type"]).toMatch(/^audio\//);
});

test("a date-only task rings at the default time chosen in Settings", async ({ page }) => {
  await openApp(page, {
    path: "/settings",
    seed: { tasks: [{ ...TASK, dueAt: "2027-01-08T00:00", hasTime: false }] },
  });
  await page.getByRole("button", { name: "Default time" }).tap();
  await page.getByRole("radio", { name: "Hour 18" }).tap();
  await page.getByRole("button", { name: "Done" }).tap();
  await relaunchApp(page);
  await waitForPlan(page);

  await setTime(page, "17:59");
  expect(await countDeliveries(page)).toBe(0);
  await setTime(page, "18:00");
  expect(await countDeliveries(page)).toBe(1);
});

test("denying the prompt for the first reminder shows a banner beside the toggle", async ({
  page,
}) => {
  await openApp(page, { path: "/task/dentist", seed: { tasks: [{ ...TASK, reminderOn: false }] } });
  await setNotificationState(page, { notifications: "requestable", promptResult: "blocked" });

  await page.getByRole("switch", { name: "Reminder" }).tap();

  await expect(page.getByRole("alert")).toContainText("Notifications are off");
});
