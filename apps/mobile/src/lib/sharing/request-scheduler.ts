import { getRetryDelayMs } from "../backoff";
import { createSerialQueue } from "../serial-queue";
import type { AccountScope, SharingContext } from "./context";
import { sendQueuedWrites } from "./queue/send-writes";
import { fetchShares } from "./updates/fetch-shares";

/** Runs one account's fetches and sends, one at a time. No method rejects. */
export type RequestScheduler = {
  refreshShares(): Promise<void>;
  /** Sends the queue now, and schedules a retry if something remains. */
  flushQueue(): Promise<void>;
  /** Resets the backoff, fetches, and then sends. */
  retryNow(): Promise<void>;
};

export function createRequestScheduler(
  context: SharingContext,
  scope: AccountScope,
): RequestScheduler {
  const enqueue = createSerialQueue();
  let hasFetchFailed = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  scope.signal.addEventListener("abort", resetBackoff);

  /** Calls that arrive while `operation` is queued share that one run. */
  function coalesceCalls(operation: () => Promise<void>): () => Promise<void> {
    let queuedRun: Promise<void> | null = null;
    return () => {
      queuedRun ??= enqueue(async () => {
        queuedRun = null;
        if (!scope.signal.aborted) await operation();
      });
      return queuedRun;
    };
  }

  const refreshShares = coalesceCalls(async () => {
    try {
      await fetchShares(context, scope);
    } catch {
      hasFetchFailed = true;
      return;
    }
    // NetInfo reports nothing when a server outage or a captive portal ends.
    if (hasFetchFailed) void flushQueue();
    hasFetchFailed = false;
  });

  const flushQueue = coalesceCalls(async () => {
    const isDrained = await sendQueuedWrites(context, scope).catch(() => false);
    if (isDrained) resetBackoff();
    else scheduleRetry();
  });

  // Fetching first drops the writes that a change on the server has made obsolete.
  async function refreshAndFlush(): Promise<void> {
    await refreshShares();
    await flushQueue();
  }

  function scheduleRetry(): void {
    if (retryTimer !== undefined || scope.signal.aborted) return;
    failureCount += 1;
    retryTimer = setTimeout(() => {
      retryTimer = undefined;
      void refreshAndFlush();
    }, getRetryDelayMs(failureCount));
  }

  function resetBackoff(): void {
    clearTimeout(retryTimer);
    retryTimer = undefined;
    failureCount = 0;
  }

  return {
    refreshShares,
    flushQueue,
    retryNow() {
      resetBackoff();
      return refreshAndFlush();
    },
  };
}
