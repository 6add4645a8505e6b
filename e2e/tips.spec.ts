import { expect, openApp, relaunchApp, type Seed, test } from "./support/fixtures";
import { ListPage } from "./support/list-page";

const OVERDUE_TASKS: Seed = {
  tasks: [
    { title: "Pay the rent", dueAt: "2027-01-05T00:00" },
    { title: "Call the bank", dueAt: "2027-01-07T16:00", hasTime: true },
  ],
};

test("the tip card moves overdue tasks to today", async ({ page }) => {
  const list = new ListPage(page);
  await openApp(page, { seed: OVERDUE_TASKS });

  await page.getByRole("button", { name: "Move overdue to today" }).tap();
  await expect(list.getRows("processed")).toHaveText([/rent.*Today/, /bank.*Today, 4:00/]);
});

test("Undo restores the dates that the tip card moved", async ({ page }) => {
  const list = new ListPage(page);
  await openApp(page, { seed: OVERDUE_TASKS });

  await page.getByRole("button", { name: "Move overdue to today" }).tap();
  await expect(list.getRows("processed")).toHaveText([/rent.*Today/, /bank.*Today, 4:00/]);

  await list.undoButton.tap();
  await expect(list.getRows("processed")).toHaveText([/rent.*Jan 5/, /bank.*Yesterday, 4:00/]);
});

test("a dismissed tip card does not return on the same day", async ({ page }) => {
  await openApp(page, { seed: OVERDUE_TASKS });

  await page.getByRole("button", { name: "Dismiss tip" }).tap();
  await expect(page.getByTestId("tip-card")).toBeHidden();
  await relaunchApp(page);

  await expect(new ListPage(page).getRows()).toHaveCount(2);
  await expect(page.getByTestId("tip-card")).toBeHidden();
});
