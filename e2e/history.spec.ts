import { expect, openApp, relaunchApp, type Seed, test } from "./support/fixtures";
import { ListPage, openList } from "./support/list-page";
import { openTab } from "./support/tabs";
import { dragBy } from "./support/touch";

const ARCHIVE: Seed = {
  tasks: [
    {
      title: "Book the Café",
      state: "archived",
      completedAt: "2027-01-07T20:00:00.000Z",
      dueAt: "2027-01-12T00:00",
    },
    { title: "Pay the rent", state: "archived", completedAt: "2027-01-07T15:00:00.000Z" },
    {
      title: "Meet Maya",
      note: "At the cafe",
      state: "archived",
      completedAt: "2027-01-05T15:00:00.000Z",
    },
  ],
};

test("completing a daily task leaves a done copy in History", async ({ page }) => {
  const task = { title: "Stretch", dueAt: "2027-01-08T00:00", repeatRule: { freq: "daily" } };
  const list = await openList(page, { seed: { tasks: [task] } });

  await list.completeTask("Stretch");

  await openTab(page, "History");
  await expect(page.getByRole("heading", { name: "Today, 1 task" })).toBeVisible();
  await expect(page.getByTestId("history-row")).toHaveText([/Stretch.*Daily/]);
});

test("pulling up moves three done tasks to History", async ({ page }) => {
  const tasks = [
    { title: "First", completedAt: "2027-01-08T12:00:00.000Z" },
    { title: "Second", completedAt: "2027-01-08T13:00:00.000Z" },
    { title: "Third", completedAt: "2027-01-08T14:00:00.000Z" },
  ];
  const list = await openList(page, { seed: { tasks } });
  await expect(list.getRows("done")).toHaveCount(3);

  await list.pullUp();

  await openTab(page, "History");
  await expect(page.getByTestId("history-row")).toHaveText([/Third/, /Second/, /First/]);
});

test("search finds stored titles and notes, whatever their case and accents", async ({ page }) => {
  await openApp(page, { seed: ARCHIVE });
  await relaunchApp(page, "/history");

  await page.getByRole("searchbox").pressSequentially("CAFE");

  await expect(page.getByTestId("history-row")).toHaveText([/Book the Café/, /Maya.*the cafe/]);
});

test("scrolling reaches the last of many search results", async ({ page }) => {
  await openApp(page, { path: "/history", scenario: "large&active=0&archived=600" });
  await page.getByRole("searchbox").fill("recycling");

  await expect(async () => {
    await page.getByTestId("history-list").evaluate((element) => element.scrollBy(0, 2000));
    await expect(page.getByText("Take out recycling 596")).toBeInViewport({ timeout: 100 });
  }).toPass();
});

test("Restore returns a task to its previous section and date", async ({ page }) => {
  await openApp(page, { path: "/history", seed: ARCHIVE });

  await page.getByRole("button", { name: "Restore Book the Café" }).tap();

  await expect(page.getByTestId("history-row")).toHaveText([/rent/, /Maya/]);
  await openTab(page, "List");
  await expect(new ListPage(page).getRows("processed")).toHaveText([/Book the Café.*Tuesday/]);
});

test("a swipe left deletes an archived task permanently", async ({ page }) => {
  await openApp(page, { path: "/history", seed: ARCHIVE });

  await dragBy(page, page.getByRole("button", { name: "Restore Pay the rent" }), { dx: -200 });

  await expect(page.getByText("Deleted “Pay the rent”")).toBeVisible();
  await relaunchApp(page, "/history");
  await expect(page.getByTestId("history-row")).toHaveText([/Café/, /Maya/]);
});

test("Undo brings a deleted task back into History", async ({ page }) => {
  await openApp(page, { path: "/history", seed: ARCHIVE });
  await dragBy(page, page.getByRole("button", { name: "Restore Pay the rent" }), { dx: -200 });

  await page.getByRole("button", { name: "Undo" }).tap();

  await expect(page.getByTestId("history-row")).toHaveText([/Café/, /rent/, /Maya/]);
});
