import { AppState } from "react-native";

import { subscribeToLiveUpdates } from "@/api/live-updates";

import { subscribeToBackground, subscribeToForeground } from "../app-state";
import { cacheSuccess } from "../cache-success";
import { subscribeToReconnect } from "../connectivity";
import { registerPushToken } from "./account/push-token";
import { refreshTokenIfDue } from "./account/session-renewal";
import type { SharingContext } from "./context";
import { createRequestScheduler, type RequestScheduler } from "./request-scheduler";

export const POLL_INTERVAL_MS = 30_000;
// Combines keystrokes into one request, and lets an action register its Undo before the send.
export const SEND_DELAY_MS = 200;

export type Connection = Omit<RequestScheduler, "retryNow"> & { accountId: string; close(): void };

/** Decides when a signed-in account fetches and sends. */
export function openConnection(context: SharingContext, accountId: string): Connection {
  const controller = new AbortController();
  const scope = { accountId, signal: controller.signal };
  const scheduler = createRequestScheduler(context, scope);
  const registerPushTokenOnce = cacheSuccess(() => registerPushToken(context, scope));
  let pollTimer: ReturnType<typeof setInterval> | undefined;
  let sendTimer: ReturnType<typeof setTimeout> | undefined;
  let closeSocket: (() => void) | undefined;

  function startUpdates(): void {
    stopUpdates();
    void scheduler.retryNow();
    // After a failure, both run again on the next launch, foreground or reconnect.
    void Promise.allSettled([refreshTokenIfDue(context, scope), registerPushTokenOnce()]);
    if (AppState.currentState === "background") return;

    pollTimer = setInterval(scheduler.refreshShares, POLL_INTERVAL_MS);
    closeSocket = subscribeToLiveUpdates(
      context.adapters.transport,
      () => context.session.getToken(accountId),
      scheduler.refreshShares,
    );
  }

  function stopUpdates(): void {
    clearInterval(pollTimer);
    closeSocket?.();
    closeSocket = undefined;
  }

  // Without live updates the cache can be stale, and Accept would reopen a share that is done.
  function flushQueue(): Promise<void> {
    return closeSocket ? scheduler.flushQueue() : scheduler.retryNow();
  }

  function scheduleSend(): void {
    sendTimer ??= setTimeout(() => {
      sendTimer = undefined;
      void flushQueue();
    }, SEND_DELAY_MS);
  }

  const stopFunctions = [
    subscribeToForeground(startUpdates),
    subscribeToReconnect(startUpdates),
    subscribeToBackground(stopUpdates),
    // Timers are suspended in the background.
    subscribeToBackground(scheduler.flushQueue),
    context.queue.subscribeToWrites(scheduleSend),
    context.undo.store.subscribe(scheduler.flushQueue),
    context.feed.subscribe(({ cursor }) => {
      if (cursor === null) void scheduler.refreshShares();
    }),
  ];
  startUpdates();

  return {
    accountId,
    refreshShares: scheduler.refreshShares,
    flushQueue,
    close() {
      controller.abort();
      clearTimeout(sendTimer);
      stopUpdates();
      stopFunctions.forEach((stopFunction) => stopFunction());
    },
  };
}
