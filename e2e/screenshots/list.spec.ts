import type { Page } from "@playwright/test";

import { expect, type OpenAppOptions, test } from "../support/fixtures";
import { type ListPage, openList } from "../support/list-page";
import { captureState } from "../support/screenshot";
import { waitForStableDom } from "../support/stable-dom";

async function openListWithoutTip(
  page: Page,
  options: OpenAppOptions = { scenario: "demo" },
): Promise<ListPage> {
  const list = await openList(page, options);
  await page.getByRole("button", { name: "Dismiss tip" }).tap();
  // Playwright would scroll the list to reach a row that is still moving.
  await waitForStableDom(page);
  return list;
}

test("first use", async ({ page }) => {
  const list = await openList(page);
  await captureState(page, "list-empty");

  await list.pullDown();
  await expect(list.entryField).toBeFocused();
  await captureState(page, "list-entry-single");

  await list.submitEntry("Buy stamps");
  const closeButton = page.getByRole("button", { name: "Close actions" });
  await closeButton.waitFor();
  await closeButton.waitFor({ state: "detached" });
  await captureState(page, "list-swipe-hint");

  await list.completeTask("Buy stamps");
  await expect(page.getByText("All done")).toBeVisible();
  await captureState(page, "list-all-done");

  await list.list.evaluate((element) => element.scrollBy(0, element.scrollHeight));
  await list.startPull(-95);
  await page.getByText("Release to clear").waitFor();
  await captureState(page, "list-pull-clear");
});

test("pulls and entry", async ({ page }) => {
  const list = await openListWithoutTip(page);
  await captureState(page, "list-populated");

  const touch = await list.startPull(72);
  await captureState(page, "list-pull-single");
  await touch.moveBy({ dy: 58 });
  await captureState(page, "list-pull-serial");
  await touch.release();

  await list.submitEntry("Order printer ink");
  await list.submitEntry("Return library books");
  await list.entryField.fill("Call Mum tomorrow 6pm");
  await captureState(page, "list-entry-serial");
});

test("row gestures", async ({ page }) => {
  const list = await openListWithoutTip(page);

  await list.editTitle("Plan the Lisbon trip");
  await captureState(page, "list-inline-edit");
  await list.titleEditor.press("Enter");

  await list.swipeRow("Buy stamps", 0.5);
  await captureState(page, "list-swipe-actions");

  const rightSwipe = await list.startSwipe("Plan the Lisbon trip", 0.8);
  await captureState(page, "list-swipe-done");
  await rightSwipe.cancel();

  const drag = await list.startDrag("Buy stamps", "Plan the Lisbon trip");
  await drag.moveBy({ dy: 8 });
  await captureState(page, "list-dragging");
  await drag.release();
  await expect(list.getTitles("collected").first()).toHaveText("Plan the Lisbon trip");

  const leftSwipe = await list.startSwipe("Buy stamps", -0.5);
  await captureState(page, "list-swipe-delete");
  await leftSwipe.release();
  await expect(list.undoButton).toBeVisible();
  await captureState(page, "list-undo");
});

test("the daily tip", async ({ page }) => {
  await openList(page, { scenario: "demo" });
  await captureState(page, "list-tip");

  await page.getByRole("button", { name: "Move overdue to today" }).tap();
  await captureState(page, "list-tip-after-move");
});

test("150 tasks", async ({ page }) => {
  const list = await openListWithoutTip(page, { scenario: "large&active=150&archived=0" });
  await captureState(page, "list-150-tasks");

  await list.getHeader("collected").tap();
  await captureState(page, "list-collapsed");
});

test("long titles", async ({ page }) => {
  const title =
    "Ask the building manager whether the bicycle storage room can be opened on weekends and holidays";
  const list = await openList(page, {
    seed: {
      people: [{ id: "alexandra", displayName: "Alexandra Featherstonehaugh-Montgomery" }],
      tasks: [
        { title },
        { title: "https://example.com/a/very/long/address/without/any/spaces/in/it/at/all" },
        {
          title: "Prepare the quarterly figures for the board meeting and send them round",
          note: "The spreadsheet is in the shared drive",
          dueAt: "2028-11-22T18:45",
          hasTime: true,
          repeatRule: { freq: "monthly", interval: 3 },
          subtasks: [{ title: "Collect the receipts" }],
        },
        {
          title: "Find a caterer for sixty guests, with vegan options",
          delegateId: "alexandra",
          dueAt: "2027-01-12T00:00",
        },
        {
          title: "Cancel the newspaper subscription before it renews for another year",
          state: "done",
        },
      ],
    },
  });
  await captureState(page, "list-long-titles");

  await list.editTitle(title);
  await captureState(page, "list-long-title-edit");
});
