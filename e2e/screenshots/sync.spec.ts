import type { Page } from "@playwright/test";

import { expect, openApp, test } from "../support/fixtures";
import { captureState } from "../support/screenshot";
import { runSync, updateFakeAccount, updateFakeDevice } from "../support/sync-page";

/** Defined by the preview. */
declare const offhandRuntime: { taskActions: { addTasks: (titles: string[]) => void } };
declare const offhandSyncStore: {
  onRequest: () => Promise<void>;
  shouldRejectRecord: () => boolean;
  saveRecords: (records: { id: string; payload: string; changeTag: null }[]) => Promise<unknown>;
};

async function captureStatus(page: Page, text: string, name: string) {
  const status = page.getByText(text, { exact: true });
  await status.evaluate((element) => element.scrollIntoView({ block: "center" }));
  await captureState(page, `sync-${name}`);
}

async function addTask(page: Page) {
  await page.evaluate(() => offhandRuntime.taskActions.addTasks(["Buy stamps"]));
}

test.beforeEach(async ({ page }) => {
  await openApp(page, { path: "/settings" });
  await expect(page.getByText("Up to date")).toBeVisible();
});

test("sync statuses without a problem", async ({ page }) => {
  await captureStatus(page, "Up to date", "up-to-date");

  await page.evaluate(() => void (offhandSyncStore.onRequest = () => new Promise(() => undefined)));
  await addTask(page);
  await captureStatus(page, "Syncing…", "syncing");

  await page.getByRole("switch", { name: "iCloud sync" }).tap();
  await captureState(page, "sync-off");
});

test("sync statuses with a problem", async ({ page }) => {
  await page.evaluate(() =>
    offhandSyncStore.saveRecords([{ id: "newer", payload: '{"version":2}', changeTag: null }]),
  );
  await runSync(page);
  await captureStatus(page, "1 item not synced", "skipped-record");

  await page.evaluate(() => void (offhandSyncStore.shouldRejectRecord = () => true));
  await addTask(page);
  await runSync(page);
  await captureStatus(page, "Can’t sync right now", "failed");

  await updateFakeAccount(page, { maxRecordCount: 0 });
  await runSync(page);
  await captureStatus(page, "iCloud storage is full", "storage-full");

  await updateFakeDevice(page, { isOnline: false });
  await runSync(page);
  await captureStatus(page, "Offline", "offline");

  await updateFakeDevice(page, { account: null });
  await runSync(page);
  await captureStatus(page, "Not signed in to iCloud", "signed-out");
});

test("a changed iCloud account", async ({ page }) => {
  await updateFakeAccount(page, { id: "second-account" });
  await runSync(page);
  await expect(page.getByRole("alertdialog")).toBeVisible();
  await captureState(page, "sync-account-prompt");

  await page.getByRole("button", { name: "Not now" }).tap();
  await expect(page.getByRole("alertdialog")).toBeHidden();
  await captureStatus(page, "iCloud account changed", "account-changed");
});
