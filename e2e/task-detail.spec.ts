import type { Page } from "@playwright/test";

import { expect, openApp, relaunchApp, test } from "./support/fixtures";
import { ListPage } from "./support/list-page";
import { VIEWPORTS } from "./support/viewports";

const path = "/task/trip";
const task = { id: "trip", title: "Plan the trip" };

test("an edited title and note survive a relaunch", async ({ page }) => {
  const titleField = page.getByRole("textbox", { name: "Title", exact: true });
  const noteField = page.getByRole("textbox", { name: "Note" });
  await openApp(page, { path, seed: { tasks: [task] } });
  await titleField.fill("Plan the Lisbon trip");
  await noteField.fill("Flights first\nThen the flat");
  await page.getByRole("button", { name: "Back" }).tap();

  await relaunchApp(page, path);
  await expect(titleField).toHaveValue("Plan the Lisbon trip");
  await expect(noteField).toHaveValue("Flights first\nThen the flat");
});

test("Return adds one subtask after another", async ({ page }) => {
  await openApp(page, { path, seed: { tasks: [task] } });
  await page.getByRole("textbox", { name: "Add subtask" }).tap();
  await page.keyboard.type("Book flights\nPack\n");

  await expect(page.getByRole("checkbox").first()).toHaveAccessibleName("Book flights");
  await expect(page.getByRole("checkbox").last()).toHaveAccessibleName("Pack");
});

test("an empty Return ends subtask entry", async ({ page }) => {
  const subtaskField = page.getByRole("textbox", { name: "Add subtask" });
  await openApp(page, { path, seed: { tasks: [task] } });
  await subtaskField.press("Enter");

  await expect(subtaskField).not.toBeFocused();
  await expect(page.getByRole("checkbox")).toHaveCount(0);
});

test("checking a subtask updates the count", async ({ page }) => {
  const subtasks = [{ title: "Book flights" }, { title: "Pack" }];
  await openApp(page, { path, seed: { tasks: [{ ...task, subtasks }] } });
  await page.getByRole("checkbox", { name: "Pack" }).tap();

  await expect(page.getByRole("heading", { name: "Subtasks · 1 of 2" })).toBeVisible();
});

test("a task with an open subtask is completed after a confirmation", async ({ page }) => {
  await openApp(page, { path, seed: { tasks: [{ ...task, subtasks: [{ title: "Pack" }] }] } });
  await page.getByRole("button", { name: "Mark done" }).tap();
  await page
    .getByRole("alertdialog", { name: "1 subtask is still open" })
    .getByRole("button", { name: "Mark done anyway" })
    .tap();

  await expect(page.getByText("Completed “Plan the trip”")).toBeVisible();
});

test("deleting returns to the List", async ({ page }) => {
  await openApp(page, { path, seed: { tasks: [task] } });
  await page.getByRole("button", { name: "Delete task" }).tap();

  await expect(page.getByRole("tab", { name: "List", selected: true })).toBeVisible();
});

test("Undo brings back a task that was deleted in Task detail", async ({ page }) => {
  await openApp(page, { path, seed: { tasks: [task] } });
  await page.getByRole("button", { name: "Delete task" }).tap();
  await page.getByRole("button", { name: "Undo" }).tap();

  await expect(new ListPage(page).getTitles()).toHaveText(["Plan the trip"]);
});

const OVERLONG_SUBTASK = "Pack ".repeat(50);

async function leaveOverlongSubtask(page: Page): Promise<void> {
  await openApp(page, { path, seed: { tasks: [task] } });
  await page.getByRole("textbox", { name: "Add subtask" }).fill(OVERLONG_SUBTASK);
  await page.getByRole("button", { name: "Back" }).tap();
}

test("Keep editing returns to text that was too long to save", async ({ page }) => {
  await leaveOverlongSubtask(page);
  await page.getByRole("button", { name: "Keep editing" }).tap();

  await expect(page.getByRole("alertdialog")).toBeHidden();
  await expect(page.getByRole("textbox", { name: "Add subtask" })).toHaveValue(OVERLONG_SUBTASK);
});

test("Discard drops text that was too long to save", async ({ page }) => {
  await leaveOverlongSubtask(page);
  await page.getByRole("button", { name: "Discard" }).tap();
  await new ListPage(page).openDetail(task.title);

  await expect(page.getByRole("textbox", { name: "Add subtask" })).toHaveValue("");
});

test("on a tablet, selecting another task asks about unsaved text", async ({ page }) => {
  await page.setViewportSize(VIEWPORTS.tablet);
  await openApp(page, { seed: { tasks: [task, { title: "Buy stamps" }] } });
  const list = new ListPage(page);
  await list.openDetail(task.title);
  await page.getByRole("textbox", { name: "Add subtask" }).fill(OVERLONG_SUBTASK);
  await list.openDetail("Buy stamps");
  await page.getByRole("button", { name: "Keep editing" }).tap();

  await expect(page.getByRole("textbox", { name: "Add subtask" })).toHaveValue(OVERLONG_SUBTASK);
});
