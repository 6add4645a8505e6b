import { getRetryDelayMs } from "../backoff";
import { MINUTE_MS } from "../dates/local-date";
import { SyncStoreError } from "./sync-store";

const EDIT_DELAY_MS = 2000;
const POLL_INTERVAL_MS = MINUTE_MS;

/** Decides when cycles run: one at a time, periodically, and with backoff after a failure. */
export type Scheduler = {
  /**
   * Resolves after a cycle that started after this call; concurrent calls share it. Never rejects.
   * No cycle runs while the scheduler is disabled or the server's retry-after delay lasts.
   */
  requestCycle(): Promise<void>;
  /** Requests a cycle after `EDIT_DELAY_MS`, unless a failed one is waiting for its retry. */
  requestDelayedCycle(): void;
  /** Resolves once the cycles that `requestCycle` has queued so far have ended. */
  waitUntilIdle(): Promise<void>;
  setEnabled(isEnabled: boolean): void;
};

export function createScheduler(runCycle: () => Promise<void>): Scheduler {
  let isEnabled = false;
  let throttledUntilMs = 0;
  let isCycleQueued = false;
  let failureCount = 0;
  let lastCycle = Promise.resolve();
  let nextCycleTimer: ReturnType<typeof setTimeout> | undefined;
  let editTimer: ReturnType<typeof setTimeout> | undefined;

  function requestCycle(): Promise<void> {
    if (!isCycleQueued) lastCycle = lastCycle.then(runQueuedCycle);
    isCycleQueued = true;
    return lastCycle;
  }

  async function runQueuedCycle(): Promise<void> {
    isCycleQueued = false;
    if (!isEnabled || Date.now() < throttledUntilMs) return;
    clearTimers();
    try {
      await runCycle();
      failureCount = 0;
      scheduleNextCycle(POLL_INTERVAL_MS, 0);
    } catch (error) {
      failureCount += 1;
      const retryAfterMs = error instanceof SyncStoreError ? error.retryAfterMs : 0;
      scheduleNextCycle(getRetryDelayMs(failureCount), retryAfterMs);
    }
  }

  function scheduleNextCycle(delayMs: number, retryAfterMs: number): void {
    if (!isEnabled) return;
    if (retryAfterMs > 0) throttledUntilMs = Date.now() + retryAfterMs;
    nextCycleTimer = setTimeout(
      () => {
        // The delay has elapsed even if the clock was set back meanwhile.
        throttledUntilMs = 0;
        void requestCycle();
      },
      Math.max(delayMs, retryAfterMs),
    );
  }

  function clearTimers(): void {
    clearTimeout(nextCycleTimer);
    clearTimeout(editTimer);
    throttledUntilMs = 0;
  }

  return {
    requestCycle,
    waitUntilIdle: () => lastCycle,
    requestDelayedCycle() {
      if (!isEnabled || failureCount > 0) return;
      clearTimeout(editTimer);
      editTimer = setTimeout(requestCycle, EDIT_DELAY_MS);
    },
    setEnabled(value) {
      isEnabled = value;
      failureCount = 0;
      clearTimers();
      void requestCycle();
    },
  };
}
