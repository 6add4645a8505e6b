import { openCore, type AppCore } from "@/lib/core";
import { startClock } from "@/lib/dates/clock";
import { openReminders, type Reminders } from "@/lib/reminders/reminders";
import { openSharing, type Sharing } from "@/lib/sharing/sharing";
import { openStatistics, type Statistics } from "@/lib/statistics/statistics";
import { openSync, type Sync } from "@/lib/sync/sync";
import { openTips, type Tips } from "@/lib/tips/tips";
import { createWidgets, type Widgets } from "@/widgets/widgets";

import type { PlatformAdapters } from "./platform-adapters";

export type AppRuntime = AppCore & {
  adapters: PlatformAdapters;
  statistics: Statistics;
  tips: Tips;
  reminders: Reminders;
  widgets: Widgets;
  sync: Sync;
  sharing: Sharing;
  /** Finishes the work that commits have caused. A headless task awaits it before it returns. */
  flushPendingWrites(): Promise<void>;
  refreshInBackground(): Promise<void>;
  stop(): void;
};

/** Returns the process's one runtime, which the UI and the headless tasks share. */
export type RuntimeLoader = () => Promise<AppRuntime>;

/** Loads the stores and connects their observers. Rejects with `StorageReadError`. */
export async function createAppRuntime(adapters: PlatformAdapters): Promise<AppRuntime> {
  const core = await openCore(adapters.storage);
  const widgets = createWidgets(core, adapters.widget);
  const [statistics, tips, reminders, sync] = await Promise.all([
    openStatistics(core),
    openTips(core),
    openReminders(core, adapters.notifications),
    openSync(core, adapters.syncStore),
  ]);
  const sharing = await openSharing(core, adapters.sharing, {
    notifications: reminders,
    runSync: sync.runSync,
  });

  core.tasks.purgeExpiredTombstones();
  const stopFunctions = [
    startClock(core.clock),
    // Sharing starts before reminders, whose queued actions need the handlers that it registers.
    ...[statistics, widgets, sync, sharing, reminders].map((feature) => feature.start()),
    core.database.stopRetrying,
  ];

  async function flushPendingWrites(): Promise<void> {
    await flushLocalWork();
    await Promise.all([sync.flushPendingWork(), sharing.flushPendingWork()]);
    // A response can change tasks again.
    await flushLocalWork();
  }

  async function flushLocalWork(): Promise<void> {
    await reminders.flushPendingWork();
    await Promise.all([core.database.flushWrites(), widgets.flushPendingWork()]);
  }

  return {
    ...core,
    adapters,
    statistics,
    tips,
    reminders,
    widgets,
    sync,
    sharing,
    flushPendingWrites,
    async refreshInBackground() {
      await sync.runSync();
      await sharing.refreshShares();
      await flushPendingWrites();
    },
    stop: () => stopFunctions.forEach((stopFunction) => stopFunction()),
  };
}
