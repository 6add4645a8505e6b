import type { Page } from "@playwright/test";

import { openApp, type TaskSeed, test } from "../support/fixtures";
import { ListPage } from "../support/list-page";
import { captureState } from "../support/screenshot";

async function openTaskDetail(page: Page, task: TaskSeed): Promise<void> {
  await openApp(page, {
    path: "/task/task",
    seed: {
      tasks: [{ id: "task", ...task }],
      people: [{ id: "jonas", displayName: "Jonas Tan", phoneE164: "+12025550143" }],
    },
  });
}

test("a minimal task", async ({ page }) => {
  await openTaskDetail(page, { title: "Buy stamps" });
  await captureState(page, "task-detail-minimal");

  await page
    .getByRole("textbox", { name: "Title", exact: true })
    .fill("Buy stamps and envelopes. ".repeat(8));
  await captureState(page, "task-detail-title-limit");
});

test("a full task", async ({ page }) => {
  await openTaskDetail(page, {
    title: "Plan the Lisbon trip",
    note: "Flights before Friday. Ask about the flat near the river.",
    dueAt: "2027-01-12T09:00",
    hasTime: true,
    reminderOn: true,
    subtasks: [
      { title: "Pick the dates", done: true },
      { title: "Book flights" },
      { title: "Find a place to stay" },
    ],
  });
  await captureState(page, "task-detail-full");

  await page.getByRole("button", { name: "Mark done" }).tap();
  await captureState(page, "task-detail-open-subtasks");
});

test("an overdue task with long text", async ({ page }) => {
  await openTaskDetail(page, {
    title:
      "Ask the building manager whether the bicycle room can get a second lock before the winter holidays",
    dueAt: "2026-12-30T18:30",
    hasTime: true,
    repeatRule: { freq: "monthly", interval: 18 },
    subtasks: [{ title: "Collect signatures from everyone on the third and fourth floors first" }],
  });
  await captureState(page, "task-detail-long-text");
});

test("a delegated task", async ({ page }) => {
  await openTaskDetail(page, {
    title: "Book the venue",
    delegateId: "jonas",
    dueAt: "2027-01-09T00:00",
  });
  await captureState(page, "task-detail-delegated");
});

test("a task opened from the List, which on a tablet fills the pane", async ({ page }) => {
  await openApp(page, { scenario: "demo" });
  await captureState(page, "task-detail-nothing-selected");

  await new ListPage(page).openDetail("Plan the Lisbon trip");
  await captureState(page, "task-detail-selected");
});

test("a done task", async ({ page }) => {
  await openTaskDetail(page, {
    title: "Send the invoice",
    completedAt: "2027-01-08T14:10:00.000Z",
  });
  await captureState(page, "task-detail-done");
});

test("a task that no longer exists", async ({ page }) => {
  await openApp(page, { path: "/task/unknown" });
  await captureState(page, "task-detail-missing");
});

test("a subtask that is too long to save", async ({ page }) => {
  await openTaskDetail(page, { title: "Plan the Lisbon trip" });
  const subtaskField = page.getByRole("textbox", { name: "Add subtask" });
  await subtaskField.fill("Pack the bags. ".repeat(15));
  await subtaskField.press("Enter");
  await captureState(page, "task-detail-subtask-limit");

  await page.getByRole("button", { name: "Back" }).tap();
  await page.getByRole("alertdialog").waitFor();
  await captureState(page, "task-detail-unsaved-text");
});
