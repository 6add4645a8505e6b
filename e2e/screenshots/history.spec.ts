import { expect, openApp, type Seed, test } from "../support/fixtures";
import { captureState } from "../support/screenshot";
import { openTab } from "../support/tabs";
import { startTouch } from "../support/touch";

/** Defined by the preview's entry point. */
declare const offhandRuntime: {
  tasks: { loadArchive: () => Promise<void> };
};

const LONG_TITLE =
  "Write to the housing association about the leaking skylight above the stairs and ask for a date";

function buildArchivedTask(title: string, localTime: string, fields: object = {}) {
  const completedAt = new Date(`${localTime}-05:00`).toISOString();
  return { title, state: "archived", completedAt, ...fields };
}

const DAILY = { occurrenceOf: { taskId: "stretch", freq: "daily", interval: 1, weekdays: null } };

const HISTORY_SEED: Seed = {
  people: [{ id: "maya", displayName: "Maya Kim" }],
  tasks: [
    buildArchivedTask("Morning stretch", "2027-01-08T07:10", DAILY),
    buildArchivedTask("Take out recycling", "2027-01-08T06:52"),
    buildArchivedTask("Print the tickets", "2027-01-07T20:15", { delegateId: "maya" }),
    buildArchivedTask("Submit expenses", "2027-01-07T16:40", {
      note: "Receipts are in the blue folder, with the train tickets from Lisbon.",
      subtasks: [{ title: "Scan the receipts", done: true }, { title: "Ask about the taxi" }],
    }),
    buildArchivedTask("Morning stretch", "2027-01-07T07:04", DAILY),
    buildArchivedTask("Fix the bike light", "2027-01-06T18:30"),
    buildArchivedTask(LONG_TITLE, "2027-01-06T13:12"),
    buildArchivedTask("Back up the laptop", "2027-01-06T09:48"),
    buildArchivedTask("Morning stretch", "2027-01-06T07:20", DAILY),
    buildArchivedTask("Buy concert tickets", "2026-12-30T12:05"),
  ],
};

test("empty History", async ({ page }) => {
  await openApp(page, { path: "/history" });
  await expect(page.getByText("No history yet")).toBeVisible();
  await captureState(page, "history-empty");
});

test("History with tasks", async ({ page }) => {
  await openApp(page, { path: "/history", seed: HISTORY_SEED });
  const row = page.getByTestId("history-row").filter({ hasText: "Submit expenses" });
  await expect(row).toBeVisible();
  await captureState(page, "history-populated");

  await row.tap();
  await captureState(page, "history-task");
  await page.getByRole("button", { name: "Close", exact: true }).tap();
  await expect(page.getByRole("alertdialog")).toBeHidden();

  const touch = await startTouch(page, row);
  await touch.moveBy({ dx: -0.45 * (await row.evaluate((element) => element.clientWidth)) });
  await captureState(page, "history-swipe");
  await touch.cancel();
  await page.getByRole("button", { name: "Restore Morning stretch" }).first().tap();
  await captureState(page, "history-restored");
  await page.clock.fastForward(5000);

  await page.getByRole("searchbox").fill("tickets");
  await captureState(page, "history-search");
  await page.getByRole("searchbox").fill("zeppelin");
  await captureState(page, "history-no-result");
});

test("History while the archive loads and after that fails", async ({ page }) => {
  await openApp(page, { path: "/settings" });
  const failLoading = await page.evaluateHandle(() => {
    let rejectLoading: (error: Error) => void;
    offhandRuntime.tasks.loadArchive = () => new Promise((_, reject) => (rejectLoading = reject));
    return () => rejectLoading(new Error("I/O error"));
  });
  await openTab(page, "History");
  await captureState(page, "history-loading");
  await failLoading.evaluate((callback) => callback());
  await captureState(page, "history-error");
});
