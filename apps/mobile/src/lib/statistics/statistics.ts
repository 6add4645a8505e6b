import { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { AppCore, Feature } from "../core";
import { getTimeZoneKey, subscribeToTimeZone } from "../dates/time-zone-key";
import { openPersistedStore } from "../storage/persisted-store";
import type { Commit } from "../tasks/commit";
import {
  countDailyStats,
  isEmptyStat,
  listCorrectedStats,
  listStatsAfterChanges,
  type DailyStat,
  type DailyStats,
} from "./daily-stats";
import { deleteDailyStats, readDailyStats, writeDailyStat } from "./persistence";

export type StatisticsState = {
  dailyStats: DailyStats;
  /** True when `dailyStats` may be wrong and the archive could not be read to recount them. */
  hasRebuildFailed: boolean;
};

/** A stored cache of each day's totals, so that no statistic needs the archive. */
export type Statistics = Feature & {
  store: StoreApi<StatisticsState>;
  /** Recounts every task. A failure sets `hasRebuildFailed`, and the next launch tries again. */
  rebuildCache(): Promise<void>;
};

/** `timeZoneKey` is the zone whose days the cache counts, or `null` while the cache is invalid. */
const validitySchema = z.object({ timeZoneKey: z.string().nullable() });

export async function openStatistics({ database, clock, tasks }: AppCore): Promise<Statistics> {
  const [storedStats, validity] = await Promise.all([
    // The totals are derived, so an unreadable cache is rebuilt instead of failing the launch.
    readDailyStats(database).catch(() => null),
    openPersistedStore(database, "statistics", validitySchema, { timeZoneKey: null }),
  ]);
  const store = createStore<StatisticsState>(() => ({
    dailyStats: storedStats ?? {},
    hasRebuildFailed: false,
  }));

  function saveStats(stats: DailyStat[]): void {
    if (stats.length === 0) return;
    const dailyStats = { ...store.getState().dailyStats };
    for (const stat of stats) {
      if (isEmptyStat(stat)) delete dailyStats[stat.date];
      else dailyStats[stat.date] = stat;
      writeDailyStat(database, stat);
    }
    store.setState({ dailyStats });
  }

  function countCommit(commit: Commit): void {
    saveStats(listStatsAfterChanges(store.getState().dailyStats, commit.changes));
    // The merged task may replace a stored one that is already counted.
    if (isArchiveMerge(commit) && !tasks.store.getState().isArchiveLoaded) void rebuildCache();
  }

  function recountTasks(): void {
    const { activeTasks, archivedTasks } = tasks.store.getState();
    const expectedStats = countDailyStats([...activeTasks.values(), ...archivedTasks.values()]);
    saveStats(listCorrectedStats(store.getState().dailyStats, expectedStats));
    const timeZoneKey = getTimeZoneKey();
    if (validity.getState().timeZoneKey !== timeZoneKey) validity.setState({ timeZoneKey });
    store.setState({ hasRebuildFailed: false });
  }

  async function rebuildCache(): Promise<void> {
    if (tasks.store.getState().isArchiveLoaded) return recountTasks();
    if (validity.getState().timeZoneKey !== null) validity.setState({ timeZoneKey: null });
    // The archive observer in `start` recounts.
    await tasks.loadArchive().catch(() => store.setState({ hasRebuildFailed: true }));
  }

  function start(): () => void {
    const stopFunctions = [
      tasks.subscribeToCommits(countCommit),
      subscribeToTimeZone(clock, rebuildCache),
      // Loading discards superseded archive records without a commit, so every load recounts.
      tasks.store.subscribe((state, previousState) => {
        if (state.isArchiveLoaded && !previousState.isArchiveLoaded) recountTasks();
      }),
    ];
    if (!storedStats) deleteDailyStats(database);
    if (!storedStats || validity.getState().timeZoneKey !== getTimeZoneKey()) void rebuildCache();
    return () => stopFunctions.forEach((stopFunction) => stopFunction());
  }

  return { store, rebuildCache, start };
}

function isArchiveMerge({ origin, changes }: Commit): boolean {
  return (
    origin !== "user" && changes.some(({ before, after }) => !before && after?.state === "archived")
  );
}
