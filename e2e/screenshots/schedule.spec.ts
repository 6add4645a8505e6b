import { openApp, test } from "../support/fixtures";
import { captureState } from "../support/screenshot";

const LONG_TITLE =
  "Ask the building manager whether the bicycle room can get a second lock before the winter holidays";

test("an undated task, from the presets to a time", async ({ page }) => {
  await openApp(page, {
    path: "/schedule?taskId=stamps",
    seed: { tasks: [{ id: "stamps", title: "Buy stamps" }] },
  });
  await captureState(page, "schedule-presets");

  await page.getByRole("button", { name: "Pick a date" }).tap();
  await page.getByRole("radio", { name: "Tuesday, January 12" }).tap();
  await page.getByRole("button", { name: "Date, Tue, Jan 12" }).tap();
  await captureState(page, "schedule-date-picker");

  await page.getByRole("button", { name: "Cancel" }).tap();
  await page.getByRole("button", { name: "Time, None" }).tap();
  await captureState(page, "schedule-time-picker");

  await page.getByRole("alertdialog").getByRole("button", { name: "Done" }).tap();
  await captureState(page, "schedule-form");

  await page.getByRole("button", { name: "Clear time" }).tap();
  await captureState(page, "schedule-time-cleared");
});

test("a dated, repeating task", async ({ page }) => {
  const repeatRule = { freq: "weekly", interval: 2, weekdays: [1, 4], endsAt: "2027-06-30" };
  await openApp(page, {
    path: "/schedule?taskId=lock",
    seed: {
      tasks: [
        { id: "lock", title: LONG_TITLE, dueAt: "2027-01-11T18:30", hasTime: true, repeatRule },
      ],
    },
  });
  await captureState(page, "schedule-dated");

  await page.getByRole("button", { name: "Pick a date" }).tap();
  await page.getByRole("button", { name: "Repeat, Every 2 weeks" }).tap();
  await captureState(page, "schedule-repeat-weekly");

  await page.getByRole("button", { name: "Back" }).tap();
  await page.getByRole("radio", { name: "Tuesday, January 12" }).tap();
  await page.getByRole("button", { name: "Schedule for" }).tap();
  await captureState(page, "schedule-scope-choice");
});

test("the Repeat sheet", async ({ page }) => {
  await openApp(page, {
    path: "/repeat?taskId=rent",
    seed: { tasks: [{ id: "rent", title: "Pay the rent", dueAt: "2027-01-31T00:00" }] },
  });
  await captureState(page, "schedule-repeat-never");

  await page.getByRole("radio", { name: "Monthly" }).tap();
  await captureState(page, "schedule-repeat-monthly");
});

test("a task that no longer exists", async ({ page }) => {
  await openApp(page, { path: "/schedule?taskId=unknown" });
  await captureState(page, "schedule-missing-task");
});
