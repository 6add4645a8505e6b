import { createStore, type StoreApi } from "zustand/vanilla";

import { subscribeToBackground, subscribeToForeground } from "../app-state";
import { subscribeToReconnect } from "../connectivity";
import type { AppCore, Feature } from "../core";
import type { Commit } from "../tasks/commit";
import { waitWithTimeout } from "../timeout";
import { createScheduler } from "./scheduler";
import { openSyncContext, type SyncContext } from "./sync-context";
import { runSyncCycle } from "./sync-cycle";
import { getFailurePhase, type SyncPhase, type SyncStatus } from "./sync-status";
import type { SyncStore } from "./sync-store";
import { trackCommit } from "./track-commit";
import { AccountChangedError } from "./zone";

// iOS gives a background task about 30 s.
const CYCLE_WAIT_TIMEOUT_MS = 10_000;

export type Sync = Feature & {
  status: StoreApi<SyncStatus>;
  /** Downloads, merges and uploads once, within a short timeout. Never rejects. */
  runSync(): Promise<void>;
  /** Uploads pending edits now, within a short timeout. Never rejects. */
  flushPendingWork(): Promise<void>;
  /** Ends the `account-changed` phase by merging this device's tasks with the new account's. */
  acceptAccountChange(): Promise<void>;
};

/** `syncStore` is `null` on a platform without iCloud. */
export async function openSync(core: AppCore, syncStore: SyncStore | null): Promise<Sync> {
  if (syncStore) return createSync(await openSyncContext(core, syncStore));
  return {
    status: createStatusStore(),
    start: () => () => undefined,
    runSync: async () => undefined,
    flushPendingWork: async () => undefined,
    acceptAccountChange: async () => undefined,
  };
}

function createSync(context: SyncContext): Sync {
  const { settings, tasks, undo, outbox, skipped, zone } = context;
  const status = createStatusStore();
  const scheduler = createScheduler(runCycle);
  let lastError: unknown;

  async function runCycle(): Promise<void> {
    try {
      await runSyncCycle(context, reportConnection);
      setPhase("up-to-date");
    } catch (error) {
      lastError = error;
      setPhase(getFailurePhase(error));
      if (status.getState().phase === "failed") console.warn("The sync cycle failed.", error);
      throw error;
    }
  }

  function reportConnection(): void {
    // A connection says nothing about the quota: only a successful upload ends that phase.
    if (status.getState().phase !== "storage-full") setPhase("syncing");
  }

  function setPhase(phase: SyncPhase): void {
    status.setState(
      settings.getState().iCloudOn
        ? { phase, skippedRecords: [...skipped.records.values()] }
        : status.getInitialState(),
    );
  }

  function applySetting(): void {
    setPhase("syncing");
    scheduler.setEnabled(settings.getState().iCloudOn);
  }

  function handleCommit(commit: Commit): void {
    if (commit.origin === "sync") return;
    trackCommit(context, commit);
    if (status.getState().phase === "up-to-date") setPhase("syncing");
    scheduler.requestDelayedCycle();
  }

  function flushPendingWork(): Promise<void> {
    const cycle = outbox.records.size > 0 ? scheduler.requestCycle() : scheduler.waitUntilIdle();
    return waitWithTimeout(cycle, CYCLE_WAIT_TIMEOUT_MS);
  }

  return {
    status,
    runSync: () => waitWithTimeout(scheduler.requestCycle(), CYCLE_WAIT_TIMEOUT_MS),
    flushPendingWork,
    async acceptAccountChange() {
      if (!(lastError instanceof AccountChangedError)) return;
      zone.setState({ accountId: lastError.accountId });
      setPhase("syncing");
      await scheduler.requestCycle();
    },
    start() {
      const unsubscribeFunctions = [
        tasks.subscribeToCommits(handleCommit),
        settings.subscribe((state, previousState) => {
          if (state.iCloudOn !== previousState.iCloudOn) applySetting();
        }),
        undo.store.subscribe(() => {
          if (outbox.records.size > 0) scheduler.requestDelayedCycle();
        }),
        subscribeToForeground(scheduler.requestCycle),
        subscribeToBackground(flushPendingWork),
        subscribeToReconnect(scheduler.requestCycle),
      ];
      applySetting();
      return () => {
        for (const unsubscribe of unsubscribeFunctions) unsubscribe();
        scheduler.setEnabled(false);
      };
    },
  };
}

function createStatusStore(): StoreApi<SyncStatus> {
  return createStore<SyncStatus>(() => ({ phase: "off", skippedRecords: [] }));
}
