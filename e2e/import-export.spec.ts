import { readFile } from "node:fs/promises";

import type { Page } from "@playwright/test";

import { expect, openApp, relaunchApp, test } from "./support/fixtures";
import { chooseImportFile } from "./support/import-page";

const SEED = { tasks: [{ title: "Buy stamps" }, { title: "Send the invoice", state: "archived" }] };

async function exportFile(page: Page, optionName: RegExp) {
  await page.getByRole("button", { name: "Export" }).tap();
  const downloadEvent = page.waitForEvent("download");
  await page.getByRole("button", { name: optionName }).tap();
  const download = await downloadEvent;
  return {
    name: download.suggestedFilename(),
    text: await readFile(await download.path(), "utf8"),
  };
}

test("a backup restores the tasks on another device", async ({ page, createDevicePage }) => {
  await openApp(page, { path: "/settings", seed: SEED });
  const backup = await exportFile(page, /^Backup/);

  const otherPage = await createDevicePage();
  await openApp(otherPage, { path: "/settings" });
  await otherPage.getByRole("button", { name: "Import" }).tap();
  await chooseImportFile(otherPage, backup.name, backup.text);
  await otherPage.getByRole("button", { name: "Import 2 tasks" }).tap();
  await otherPage.getByText("Imported 2 tasks").waitFor();
  await relaunchApp(otherPage);

  await expect(otherPage.getByText("Buy stamps")).toBeVisible();
});

test("the spreadsheet export includes History", async ({ page }) => {
  await openApp(page, { seed: SEED });
  await relaunchApp(page, "/settings");
  const { text } = await exportFile(page, /^Spreadsheet/);
  expect(text).toContain("Send the invoice,,archived");
});

test("a previewed file changes nothing", async ({ page }) => {
  await openApp(page, { path: "/import" });
  await chooseImportFile(page, "list.txt", "Buy milk\nBuy tea");
  await page.getByText("Found 2 tasks").waitFor();
  await relaunchApp(page);
  await expect(page.getByText("Pull down to add a task").first()).toBeVisible();
});

test("a file imported before offers nothing to import", async ({ page }) => {
  await openApp(page, { path: "/import" });
  await chooseImportFile(page, "list.txt", "Buy milk");
  await page.getByRole("button", { name: "Import 1 task" }).tap();
  await page.getByText("Imported 1 task").waitFor();

  await relaunchApp(page, "/import");
  await chooseImportFile(page, "list.txt", "Buy milk");

  await expect(page.getByText("Already here")).toBeVisible();
  await expect(page.getByRole("button", { name: "Import 1 task" })).toBeHidden();
});

test("a damaged backup gets a message with the cause", async ({ page }) => {
  await openApp(page, { path: "/import" });
  await chooseImportFile(page, "backup.json", '{"format":"offhand-backup","vers');
  await expect(page.getByText("This backup is damaged or incomplete")).toBeVisible();
});
