import { expect, openApp, relaunchApp, test } from "./support/fixtures";
import { ListPage } from "./support/list-page";
import { openTab } from "./support/tabs";
import { dragBy, getCenter } from "./support/touch";

test("one completion yesterday and two today give a streak of 2 and a bar of 2", async ({
  page,
}) => {
  const list = new ListPage(page);
  await openApp(page, { seed: { tasks: [{ title: "A" }, { title: "B" }, { title: "C" }] } });
  await list.completeTask("A");
  await expect(list.getRows("done")).toHaveCount(1);

  await page.clock.setSystemTime("2027-01-09T09:00:00-05:00");
  await relaunchApp(page);
  await list.completeTask("C");
  await list.completeTask("B");
  await expect(list.getRows("done")).toHaveCount(3);

  await openTab(page, "Statistics");
  await expect(page.getByRole("group", { name: "Current streak: 2 days" })).toBeVisible();
  await expect(page.getByRole("button", { name: "Today: 2 tasks" })).toHaveText("2");
  await expect(page.getByRole("button", { name: "Yesterday: 1 task" })).toHaveText("1");
});

test("the 30-day period has a bar for each day and their total", async ({ page }) => {
  const tasks = ["2027-01-08", "2026-12-10", "2026-12-09"].map((date) => ({
    title: date,
    completedAt: `${date}T12:00:00.000Z`,
  }));
  await openApp(page, { path: "/statistics", seed: { tasks } });

  await page.getByRole("radio", { name: "30 days" }).tap();

  await expect(page.getByTestId("completions-chart").getByRole("button")).toHaveCount(30);
  await expect(page.getByRole("group", { name: "Completed: 2 tasks" })).toBeVisible();
});

test("dragging across the chart selects the day under the finger", async ({ page }) => {
  await openApp(page, { path: "/statistics", scenario: "demo" });
  const start = await getCenter(page.getByRole("button", { name: /^Saturday/ }));
  const end = await getCenter(page.getByRole("button", { name: /^Tuesday/ }));

  await dragBy(page, start, { dx: end.x - start.x });

  await expect(page.getByRole("group", { name: "Tue, Jan 5: 7 tasks" })).toBeVisible();
});
