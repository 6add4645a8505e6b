import { expect, openApp, relaunchApp, test } from "./support/fixtures";
import { runSync, updateFakeAccount, updateFakeDevice } from "./support/sync-page";
import { openTab } from "./support/tabs";

test("sync stays off after a relaunch", async ({ page }) => {
  await openApp(page, { path: "/settings", seed: { tasks: [{ title: "Buy stamps" }] } });
  await page.getByRole("switch", { name: "iCloud sync" }).tap();

  await relaunchApp(page, "/settings");

  await expect(page.getByRole("switch", { name: "iCloud sync" })).not.toBeChecked();
});

test("turning sync off keeps the tasks", async ({ page }) => {
  await openApp(page, { path: "/settings", seed: { tasks: [{ title: "Buy stamps" }] } });
  await page.getByRole("switch", { name: "iCloud sync" }).tap();

  await relaunchApp(page, "/settings");

  await openTab(page, "List");
  await expect(page.getByText("Buy stamps")).toBeVisible();
});

test("the status recovers by itself after an offline period", async ({ page }) => {
  await openApp(page, { path: "/settings" });
  await updateFakeDevice(page, { isOnline: false });
  await runSync(page);
  await expect(page.getByText("Offline", { exact: true })).toBeVisible();

  await updateFakeDevice(page, { isOnline: true });
  await page.clock.fastForward("05:00");

  await expect(page.getByText("Up to date")).toBeVisible();
});

test("a changed iCloud account asks on the List, and merging resumes sync", async ({ page }) => {
  await openApp(page);
  await runSync(page);
  await updateFakeAccount(page, { id: "second-account" });
  await runSync(page);

  await page.getByRole("alertdialog").getByRole("button", { name: "Merge tasks" }).tap();

  await openTab(page, "Settings");
  await expect(page.getByText("Up to date")).toBeVisible();
});
