import { createFakeSyncStore, type FakeSyncStore } from "../../test/fake-sync-store";

declare global {
  /** Lets the browser console and end-to-end tests change the account, the quota or the network. */
  var offhandSyncStore: FakeSyncStore | undefined;
}

const SIGNED_OUT_KEY = "offhand-icloud-signed-out";

/**
 * The fake iCloud lives in the page, so every reload uploads all tasks again. That would distort
 * timings in the large scenario, which therefore stays signed out.
 */
export function createPreviewSyncStore(): FakeSyncStore {
  const syncStore = createFakeSyncStore();
  const isLargeScenario = new URLSearchParams(location.search).get("scenario") === "large";
  if (isLargeScenario) localStorage.setItem(SIGNED_OUT_KEY, "true");
  if (localStorage.getItem(SIGNED_OUT_KEY)) syncStore.account = null;
  globalThis.offhandSyncStore = syncStore;
  return syncStore;
}
