import { openSyncContext, type SyncContext } from "@/lib/sync/sync-context";
import { runSyncCycle } from "@/lib/sync/sync-cycle";
import { trackCommit } from "@/lib/sync/track-commit";
import type { AppRuntime } from "@/runtime/app-runtime";

import type { TaskSeed } from "./factories";
import { createFakeStorage, type FakeStorage } from "./fake-storage";
import {
  createFakeAccount,
  createFakeSyncStore,
  type FakeAccount,
  type FakeSyncStore,
} from "./fake-sync-store";
import { openTestCore, seedTasks, type TestCore } from "./test-core";

/** The stores and the sync engine without timers: it syncs only in `syncDevices`. */
export type SyncDevice = TestCore & { context: SyncContext; syncStore: FakeSyncStore };

export async function openDevice(
  account: FakeAccount,
  seeds: TaskSeed[] = [],
): Promise<SyncDevice> {
  const device = await launchDevice(createFakeSyncStore(account), createFakeStorage());
  seedTasks(device, seeds);
  return device;
}

/** Opens two devices on one new account, both holding the tasks of `seeds`. */
export async function openSyncedPair(
  seeds: TaskSeed[] = [],
): Promise<{ account: FakeAccount; phone: SyncDevice; tablet: SyncDevice }> {
  const account = createFakeAccount();
  const phone = await openDevice(account, seeds);
  const tablet = await openDevice(account);
  await syncDevices(phone, tablet);
  phone.syncStore.savedIds = [];
  return { account, phone, tablet };
}

/** Runs one cycle on each device, in order. */
export async function syncDevices(...devices: SyncDevice[]): Promise<void> {
  for (const device of devices) await runSyncCycle(device.context);
}

/** Runs one background refresh on each whole app, in order. */
export async function refreshDevices(...devices: AppRuntime[]): Promise<void> {
  for (const device of devices) await device.refreshInBackground();
}

/** Launches again from what `device` managed to save; a failed write is lost, as in a crash. */
export async function relaunchDevice(device: SyncDevice): Promise<SyncDevice> {
  await Promise.allSettled([device.database.flushWrites()]);
  device.database.stopRetrying();
  return launchDevice(device.syncStore, createFakeStorage(device.storage.values));
}

async function launchDevice(syncStore: FakeSyncStore, storage: FakeStorage): Promise<SyncDevice> {
  const core = await openTestCore([], storage);
  const context = await openSyncContext(core, syncStore);
  core.tasks.purgeExpiredTombstones();
  core.tasks.subscribeToCommits((commit) => {
    if (commit.origin !== "sync") trackCommit(context, commit);
  });
  return { ...core, context, syncStore };
}
