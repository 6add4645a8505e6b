import { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";

import { cacheSuccess } from "../cache-success";
import type { AppCore, Feature } from "../core";
import { getTimeZoneKey, subscribeToTimeZone } from "../dates/time-zone-key";
import { openPersistedStore } from "../storage/persisted-store";
import type { Commit } from "../tasks/commit";
import { listTasksInState } from "../tasks/ordering";
import {
  countDailyStats,
  isEmptyStat,
  listCorrectedStats,
  listStatsAfterChanges,
  sumCompletions,
  type DailyStat,
  type DailyStats,
} from "./daily-stats";
import { deleteDailyStats, readDailyStats, readStatsOfDate, writeDailyStat } from "./persistence";

// The cache grows with the archive, so reading all of it waits until after the first paint.
export const CACHE_LOAD_DELAY_MS = 1000;

export type StatisticsState = {
  /** Until `isLoaded`, only the day of the launch. */
  dailyStats: DailyStats;
  isLoaded: boolean;
  /** True when `dailyStats` may be wrong and the archive could not be read to recount them. */
  hasRebuildFailed: boolean;
};

/** A stored cache of each day's totals, so that no statistic needs the archive. */
export type Statistics = Feature & {
  store: StoreApi<StatisticsState>;
  /** Reads every day's totals without waiting for `CACHE_LOAD_DELAY_MS`. Never rejects. */
  loadCache(): Promise<void>;
  /** Recounts every task. A failure sets `hasRebuildFailed`, and the next launch tries again. */
  rebuildCache(): Promise<void>;
};

/** `timeZoneKey` is the zone whose days the cache counts, or `null` while the cache is invalid. */
const validitySchema = z.object({ timeZoneKey: z.string().nullable() });

export async function openStatistics({ database, clock, tasks }: AppCore): Promise<Statistics> {
  const [launchStats, validity] = await Promise.all([
    // The totals are derived, so `loadCache` rebuilds an unreadable cache and the launch goes on.
    readStatsOfDate(database, clock.getState().today).catch(() => ({})),
    openPersistedStore(database, "statistics", validitySchema, { timeZoneKey: null }),
  ]);
  const store = createStore<StatisticsState>(() => ({
    dailyStats: launchStats,
    isLoaded: false,
    hasRebuildFailed: false,
  }));
  /** Commits that wait for `loadCache`, because their changes apply to the stored totals. */
  const uncountedCommits: Commit[] = [];
  let countedTimeZoneKey = validity.getState().timeZoneKey;

  /** The stored cache is invalid while a commit is uncounted, so a crash leads to a recount. */
  function saveValidity(): void {
    const timeZoneKey = uncountedCommits.length === 0 ? countedTimeZoneKey : null;
    if (validity.getState().timeZoneKey !== timeZoneKey) validity.setState({ timeZoneKey });
  }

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

  function countCommits(): void {
    const changes = uncountedCommits.splice(0).flatMap((commit) => commit.changes);
    saveStats(listStatsAfterChanges(store.getState().dailyStats, changes));
  }

  function trackCommit(commit: Commit): void {
    uncountedCommits.push(commit);
    if (store.getState().isLoaded) countCommits();
    else void loadCache();
    saveValidity();
    // The merged task may replace a stored one that is already counted.
    if (!tasks.store.getState().isArchiveLoaded && isArchiveMerge(commit)) void rebuildCache();
  }

  const loadCache = cacheSuccess(async () => {
    const storedStats = await readDailyStats(database).catch(() => null);
    if (!storedStats) {
      deleteDailyStats(database);
      void rebuildCache();
    }
    store.setState({ dailyStats: storedStats ?? {}, isLoaded: true });
    countCommits();
    saveValidity();
  });

  async function rebuildCache(): Promise<void> {
    countedTimeZoneKey = null;
    saveValidity();
    await Promise.allSettled([loadCache(), tasks.loadArchive()]);
    const { activeTasks, archivedTasks, isArchiveLoaded } = tasks.store.getState();
    store.setState({ hasRebuildFailed: !isArchiveLoaded });
    if (!isArchiveLoaded) return;

    const expectedStats = countDailyStats([...activeTasks.values(), ...archivedTasks.values()]);
    saveStats(listCorrectedStats(store.getState().dailyStats, expectedStats));
    countedTimeZoneKey = getTimeZoneKey();
    saveValidity();
  }

  // Loading the archive discards superseded records without a commit.
  async function verifyCache(): Promise<void> {
    await loadCache();
    const { orderedTasks, archivedTasks } = tasks.store.getState();
    const completedCount = archivedTasks.size + listTasksInState(orderedTasks, "done").length;
    const { dailyStats, hasRebuildFailed } = store.getState();
    if (hasRebuildFailed || sumCompletions(dailyStats) !== completedCount) await rebuildCache();
  }

  function start(): () => void {
    const loadTimer = setTimeout(loadCache, CACHE_LOAD_DELAY_MS);
    const stopFunctions = [
      () => clearTimeout(loadTimer),
      tasks.subscribeToCommits(trackCommit),
      subscribeToTimeZone(clock, rebuildCache),
      tasks.store.subscribe((state, previousState) => {
        if (state.isArchiveLoaded && !previousState.isArchiveLoaded) void verifyCache();
      }),
    ];
    if (countedTimeZoneKey !== getTimeZoneKey()) void rebuildCache();
    return () => stopFunctions.forEach((stopFunction) => stopFunction());
  }

  return { store, loadCache, rebuildCache, start };
}

function isArchiveMerge({ origin, changes }: Commit): boolean {
  return (
    origin !== "user" && changes.some(({ before, after }) => !before && after?.state === "archived")
  );
}
