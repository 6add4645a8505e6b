import { readFile } from "node:fs/promises";

import type { Page } from "@playwright/test";

import { expect, openApp, relaunchApp, test } from "./support/fixtures";
import { failStorageWrites, replaceManifest } from "./support/storage-faults";

const seed = { tasks: [{ id: "stamps", title: "Buy stamps" }] };

/** Returns the intact manifest. */
async function launchWithManifest(page: Page, manifest: string): Promise<string> {
  await openApp(page, { seed });
  const intactManifest = await replaceManifest(page, manifest);
  await openApp(page);
  return intactManifest;
}

test("unreadable storage is left intact, so a retry after its repair finds the tasks", async ({
  page,
}) => {
  const intactManifest = await launchWithManifest(page, "{");
  await expect(page.getByRole("heading", { name: "Your tasks can’t be opened" })).toBeVisible();

  expect(await replaceManifest(page, intactManifest)).toBe("{");
  await page.getByRole("button", { name: "Try again" }).tap();
  await expect(page.getByText("Buy stamps")).toBeVisible();
});

test("a failed retry says so", async ({ page }) => {
  await launchWithManifest(page, "{");
  await page.getByRole("button", { name: "Try again" }).tap();

  await expect(page.getByRole("alert")).toContainText("That didn’t work");
});

test("unreadable storage can be exported", async ({ page }) => {
  await launchWithManifest(page, "{");
  const pendingDownload = page.waitForEvent("download");
  await page.getByRole("button", { name: "Export a copy" }).tap();

  const download = await pendingDownload;
  expect(await readFile(await download.path(), "utf8")).toContain("Buy stamps");
});

test("data from a newer version asks for an update", async ({ page }) => {
  await launchWithManifest(page, JSON.stringify({ version: 99 }));

  await expect(page.getByRole("heading", { name: "Update Offhand to continue" })).toBeVisible();
});

test("a failed write shows a banner until the change is saved", async ({ page }) => {
  const banner = page.getByText("Not saved yet");
  await openApp(page, { path: "/task/stamps", seed });
  const restoreStorageWrites = await failStorageWrites(page);
  await page.getByRole("textbox", { name: "Note" }).fill("Ten of them");
  await expect(banner).toBeVisible();

  await restoreStorageWrites();
  await page.clock.fastForward(3000);
  await expect(banner).toBeHidden();
  await relaunchApp(page, "/task/stamps");
  await expect(page.getByRole("textbox", { name: "Note" })).toHaveValue("Ten of them");
});
