import type { Page } from "@playwright/test";

type FakeAccountState = { id: string; maxRecordCount: number };
type FakeDeviceState = { isOnline: boolean; account: FakeAccountState | null };

/** Defined by the preview. */
declare const offhandSyncStore: FakeDeviceState;
declare const offhandRuntime: { sync: { runSync: () => Promise<void> } };

export async function runSync(page: Page): Promise<void> {
  await page.evaluate(() => offhandRuntime.sync.runSync());
}

export async function updateFakeDevice(page: Page, state: Partial<FakeDeviceState>): Promise<void> {
  await page.evaluate((fields) => void Object.assign(offhandSyncStore, fields), state);
}

export async function updateFakeAccount(
  page: Page,
  state: Partial<FakeAccountState>,
): Promise<void> {
  await page.evaluate(
    (fields) => void Object.assign(offhandSyncStore.account ?? {}, fields),
    state,
  );
}
