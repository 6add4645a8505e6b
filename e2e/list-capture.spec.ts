import { expect, relaunchApp, test } from "./support/fixtures";
import { openList } from "./support/list-page";

const ONE_TASK = { seed: { tasks: [{ title: "Older task" }] } };

test("a 70 pt pull and Return add one collected task", async ({ page }) => {
  const list = await openList(page);
  await list.pullDown(70);
  await expect(list.entryField).toBeFocused();
  await page.keyboard.type("Buy stamps\n");
  await expect(list.getTitles("collected")).toHaveText(["Buy stamps"]);
  await expect(list.entryField).toBeHidden();
});

test("the first task sets the Collected badge to 1", async ({ page }) => {
  const list = await openList(page);
  await list.pullDown(70);
  await list.submitEntry("Buy stamps");
  await expect(list.getBadge("collected")).toHaveText("1");
});

test("an added task survives a relaunch", async ({ page }) => {
  const list = await openList(page);
  await list.addTask("Buy stamps");
  await relaunchApp(page);
  await expect(list.getTitles()).toHaveText(["Buy stamps"]);
});

test("a 130 pt pull adds tasks in their typed order", async ({ page }) => {
  const list = await openList(page);
  await list.pullDown(130);
  await expect(list.entryField).toBeFocused();
  await page.keyboard.type("A\nB\n\n");
  await expect(list.getTitles("collected")).toHaveText(["A", "B"]);
});

test("an empty Return ends a serial run", async ({ page }) => {
  const list = await openList(page);
  await list.pullDown(130);
  await list.submitEntry("A");
  await list.entryField.press("Enter");
  await expect(list.entryField).toBeHidden();
});

test("a long serial run keeps its field in view", async ({ page }) => {
  const list = await openList(page);
  await list.pullDown(130);
  await list.entryField.pressSequentially("x\n".repeat(18));
  await expect(list.getBadge("collected")).toHaveText("18");
  await expect(list.entryField).toBeInViewport({ ratio: 1 });
});

test("a pull under 60 pt opens nothing", async ({ page }) => {
  const list = await openList(page, ONE_TASK);
  const touch = await list.startPull(55);
  await page.getByText("Pull to add a task").waitFor();
  await touch.release();
  await page.getByText("Pull to add a task").waitFor({ state: "detached" });
  await expect(list.entryField).toBeHidden();
});

test("a cancelled pull opens nothing", async ({ page }) => {
  const list = await openList(page, ONE_TASK);
  const touch = await list.startPull(130);
  await page.getByText("Release to add several").waitFor();
  await touch.cancel();
  await page.getByText("Release to add several").waitFor({ state: "detached" });
  await expect(list.entryField).toBeHidden();
});

test("a pull taken back under 120 pt offers one task again", async ({ page }) => {
  const list = await openList(page, ONE_TASK);
  const touch = await list.startPull(130);
  await touch.moveBy({ dy: -15 });
  await expect(page.getByText("Release to add a task")).toBeVisible();
});

test("a pull adds to the top of a long list", async ({ page }) => {
  const list = await openList(page, { scenario: "large&active=150" });
  await list.pullDown(70);
  await list.submitEntry("Buy stamps");
  await expect(list.getTitles().first()).toHaveText("Buy stamps");
});

test("a tap on a title edits it in its row", async ({ page }) => {
  const list = await openList(page, ONE_TASK);
  await list.editTitle("Older task");
  await expect(list.titleEditor).toBeFocused();
  await page.keyboard.type(", renamed\n");
  await expect(list.getTitles()).toHaveText(["Older task, renamed"]);
});

test("a Return that confirms IME composition does not submit", async ({ page }) => {
  const list = await openList(page);
  await list.addButton.tap();
  await expect(list.entryField).toBeFocused();
  const session = await page.context().newCDPSession(page);
  await session.send("Input.imeSetComposition", {
    text: "きって",
    selectionStart: 3,
    selectionEnd: 3,
  });
  await session.send("Input.dispatchKeyEvent", {
    type: "rawKeyDown",
    key: "Enter",
    windowsVirtualKeyCode: 229,
  });
  await session.send("Input.insertText", { text: "切手" });
  await expect(list.entryField).toHaveValue("切手");
});

test("the date chip saves a scheduled task without the date words", async ({ page }) => {
  const list = await openList(page);
  await list.addButton.tap();
  await list.entryField.fill("Call Mum tomorrow 6pm");
  await page.getByRole("button", { name: "Schedule for tomorrow, 6:00 PM" }).tap();
  await expect(list.getTitles()).toHaveText(["Call Mum"]);
  await expect(list.getRows("processed")).toContainText("Tomorrow, 6:00 PM");
});

test("pasting several lines adds one task a line", async ({ page }) => {
  const list = await openList(page, ONE_TASK);
  await list.addButton.tap();
  await expect(list.entryField).toBeFocused();
  await page.keyboard.insertText("Milk\nEggs\n\nBread");
  await expect(list.getTitles()).toHaveText(["Milk", "Eggs", "Bread", "Older task"]);
});

test("the add link opens the entry field with its title", async ({ page }) => {
  const list = await openList(page, { path: "/add?title=Buy%20stamps" });
  await expect(list.entryField).toHaveValue("Buy stamps");
});
