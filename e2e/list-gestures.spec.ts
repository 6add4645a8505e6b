import { expect, relaunchApp, test } from "./support/fixtures";
import { openList } from "./support/list-page";
import { dragBy, getCenter, startTouch } from "./support/touch";

const ERROR_COLOR = "rgb(179, 38, 30)";

const COLLECTED = { seed: { tasks: [{ title: "A" }, { title: "B" }, { title: "C" }] } };
const DONE = { seed: { tasks: COLLECTED.seed.tasks.map((task) => ({ ...task, state: "done" })) } };
const SCHEDULED = {
  seed: {
    tasks: [
      { title: "Breakfast", dueAt: "2027-01-11T08:00", hasTime: true },
      { title: "Dinner", dueAt: "2027-01-11T19:00", hasTime: true },
      { title: "Next day", dueAt: "2027-01-12T00:00" },
    ],
  },
};
const OVERDUE = {
  seed: {
    tasks: [
      { title: "Call the dentist", dueAt: "2027-01-08T00:00" },
      { title: "Renew insurance", dueAt: "2027-01-07T00:00" },
    ],
  },
};
const DAILY = {
  seed: { tasks: [{ title: "Stretch", dueAt: "2027-01-08T00:00", repeatRule: { freq: "daily" } }] },
};

test("deferring by a week schedules the task seven days ahead", async ({ page }) => {
  const list = await openList(page, COLLECTED);
  await list.chooseSwipeAction("B", "Defer");
  await page.getByRole("button", { name: "+1 week" }).tap();
  await expect(list.getRow("B").and(list.getRows("processed"))).toContainText("Fri, Jan 15");
});

test("deferring lowers the Collected count by one", async ({ page }) => {
  const list = await openList(page, COLLECTED);
  await list.chooseSwipeAction("B", "Defer");
  await page.getByRole("button", { name: "+1 week" }).tap();
  await expect(list.getBadge("collected")).toHaveText("2");
});

test("an overdue task is first in Processed", async ({ page }) => {
  const list = await openList(page, OVERDUE);
  await expect(list.getTitles("processed")).toHaveText(["Renew insurance", "Call the dentist"]);
});

test("an overdue date is red", async ({ page }) => {
  const list = await openList(page, OVERDUE);
  await expect(list.getRow("Renew insurance").getByText("Yesterday")).toHaveCSS(
    "color",
    ERROR_COLOR,
  );
});

test("a swipe left deletes the task", async ({ page }) => {
  const list = await openList(page, COLLECTED);
  await list.deleteTask("B");
  await expect(list.getTitles()).toHaveText(["A", "C"]);
});

test("Undo restores a deleted task at its index", async ({ page }) => {
  const list = await openList(page, COLLECTED);
  await list.deleteTask("B");
  await list.undoButton.tap();
  await expect(list.getTitles()).toHaveText(["A", "B", "C"]);
});

test("a full swipe right completes the task", async ({ page }) => {
  const list = await openList(page, COLLECTED);
  await list.completeTask("B");
  await expect(list.getTitles("done")).toHaveText(["B"]);
});

test("a swipe past 40% rests at 60% of the row's width", async ({ page }) => {
  const list = await openList(page, COLLECTED);
  await list.swipeRow("B", 0.42);
  const icon = list.getRow("B").getByTestId("task-icon");
  await expect.poll(async () => (await icon.boundingBox())?.x).toBeCloseTo(390 * 0.6);
});

test("a drag within a day survives a relaunch", async ({ page }) => {
  const list = await openList(page, SCHEDULED);
  await list.dragRow("Dinner", "Breakfast");
  await expect(list.getTitles().first()).toHaveText("Dinner");
  await relaunchApp(page);
  await expect(list.getTitles()).toHaveText(["Dinner", "Breakfast", "Next day"]);
});

test("a drag onto another day returns the row to its position", async ({ page }) => {
  const list = await openList(page, SCHEDULED);
  const row = list.getRow("Dinner");
  const initialBox = await row.boundingBox();
  const touch = await list.startDrag("Dinner", "Next day");
  await expect.poll(() => row.boundingBox()).not.toEqual(initialBox);
  await touch.release();
  await expect.poll(() => row.boundingBox()).toEqual(initialBox);
  await expect(list.getTitles()).toHaveText(["Breakfast", "Dinner", "Next day"]);
});

test("a drop exactly on a row boundary is saved", async ({ page }) => {
  const list = await openList(page, COLLECTED);
  const target = await getCenter(list.getRow("C"));
  const touch = await list.startDrag("B", "C");
  await touch.moveBy({ dy: target.y - (await getCenter(list.getRow("B"))).y });
  await touch.release();
  await expect(list.getTitles()).toHaveText(["A", "C", "B"]);
});

test("a drag works on rows that a new task has moved", async ({ page }) => {
  const list = await openList(page, COLLECTED);
  await list.addTask("New");
  await list.dragRow("New", "B");
  await expect(list.getTitles()).toHaveText(["A", "B", "New", "C"]);
});

test("a drag that starts sideways does not become a swipe", async ({ page }) => {
  const list = await openList(page, COLLECTED);
  const touch = await list.startDrag("A", "A");
  await touch.moveBy({ dx: -170 });
  await touch.moveBy({ dy: 72 });
  await touch.release();
  await expect(list.getTitles()).toHaveText(["B", "A", "C"]);
});

test("completing a daily task moves it to tomorrow", async ({ page }) => {
  const list = await openList(page, DAILY);
  await list.completeTask("Stretch");
  await expect(list.getRows()).toContainText("Tomorrow");
});

test("a pull up empties the Done section", async ({ page }) => {
  const list = await openList(page, DONE);
  await expect(list.getRows("done")).toHaveCount(3);
  await list.pullUp(85);
  await expect(list.getRows("done")).toHaveCount(0);
});

test("a pull up under 80 pt clears nothing", async ({ page }) => {
  const list = await openList(page, DONE);
  const touch = await list.startPull(-75);
  await page.getByText("Pull to clear 3 done tasks").waitFor();
  await touch.release();
  await page.getByText("Pull to clear").waitFor({ state: "detached" });
  await expect(list.getRows("done")).toHaveCount(3);
});

test("a pull up works at the end of a list that scrolls", async ({ page }) => {
  const openTasks = Array.from({ length: 12 }, (_, index) => ({
    title: `Task ${index}`,
    state: "someday",
  }));
  const list = await openList(page, { seed: { tasks: [...openTasks, ...DONE.seed.tasks] } });
  await expect(list.getRows("done")).toHaveCount(3);
  await dragBy(page, { x: 200, y: 700 }, { dy: -500 });
  await list.pullUp(85);
  await expect(list.getRows("done")).toHaveCount(0);
});

test("a long tap on the chevron opens Task detail", async ({ page }) => {
  const list = await openList(page, COLLECTED);
  const touch = await startTouch(page, list.getRow("B").getByRole("button", { name: "Details" }));
  await touch.holdStill();
  await expect(page).toHaveURL(/\/task\//);
});

test("a collapsed section stays collapsed after a relaunch", async ({ page }) => {
  const list = await openList(page, SCHEDULED);
  await list.getHeader("processed").tap();
  await list.getBadge("processed").waitFor();
  await relaunchApp(page);
  await expect(list.getBadge("processed")).toHaveText("3");
  await expect(list.getRows()).toHaveCount(0);
});

test("scrolling through 10,000 tasks keeps at most 70 rows mounted", async ({ page }) => {
  const tasks = Array.from({ length: 10_000 }, (_, index) => ({ title: `Task ${index}` }));
  const list = await openList(page, { seed: { tasks } });
  const rowCounts = [];
  for (let index = 10; index <= 120; index += 10) {
    await list.getRow(`Task ${index}`).scrollIntoViewIfNeeded();
    rowCounts.push(await list.getRows().count());
  }
  expect(Math.max(...rowCounts)).toBeLessThanOrEqual(70);
});
