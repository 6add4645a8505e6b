import { subscribeToBackground, subscribeToForeground } from "@/lib/app-state";
import type { AppCore, Feature } from "@/lib/core";
import { toLocalDateTime } from "@/lib/dates/local-date";
import { createSerialQueue } from "@/lib/serial-queue";

import { buildWidgetSnapshot, type WidgetSnapshot } from "./snapshot";

// A snapshot reads every task, so it waits until the edit has been painted and animated.
const PUBLISH_DELAY_MS = 1000;

export type WidgetAdapter = { publishSnapshot(snapshot: WidgetSnapshot): Promise<void> };

export type Widgets = Feature & {
  buildSnapshot(): WidgetSnapshot;
  /** Publishes unpublished changes at once. Never rejects. */
  flushPendingWork(): Promise<void>;
};

export function createWidgets({ tasks, clock }: AppCore, adapter: WidgetAdapter): Widgets {
  const enqueue = createSerialQueue();
  let isStale = false;
  let publishTimer: ReturnType<typeof setTimeout> | undefined;

  function buildSnapshot(): WidgetSnapshot {
    // `clock` can be behind, because timers are paused in the background.
    return buildWidgetSnapshot(tasks.store.getState().orderedTasks, toLocalDateTime(new Date()));
  }

  async function publishIfStale(): Promise<void> {
    if (!isStale) return;
    isStale = false;
    try {
      await adapter.publishSnapshot(buildSnapshot());
    } catch (error) {
      isStale = true;
      console.warn("Cannot publish the widget snapshot. The next flush retries.", error);
    }
  }

  function flushPendingWork(): Promise<void> {
    clearTimeout(publishTimer);
    return enqueue(publishIfStale);
  }

  function schedulePublish(): void {
    isStale = true;
    clearTimeout(publishTimer);
    publishTimer = setTimeout(flushPendingWork, PUBLISH_DELAY_MS);
  }

  return {
    buildSnapshot,
    flushPendingWork,
    start() {
      schedulePublish();
      const stopFunctions = [
        tasks.subscribeToCommits(schedulePublish),
        clock.subscribe((state, previousState) => {
          if (state.today !== previousState.today) schedulePublish();
        }),
        // The locale, the 12/24-hour setting or the time zone may have changed.
        subscribeToForeground(schedulePublish),
        subscribeToBackground(flushPendingWork),
        () => clearTimeout(publishTimer),
      ];
      return () => stopFunctions.forEach((stopFunction) => stopFunction());
    },
  };
}
