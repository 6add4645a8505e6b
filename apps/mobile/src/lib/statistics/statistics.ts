// SEAM(tabs)
import { createStore, type StoreApi } from "zustand/vanilla";

import type { AppCore, Feature } from "../core";
import type { LocalDate } from "../dates/local-date";

export type DailyStat = { date: LocalDate; completed: number; created: number };

export type Statistics = Feature & {
  /** The List header reads `dailyStats[today]?.completed`. */
  store: StoreApi<{ dailyStats: Readonly<Record<LocalDate, DailyStat>> }>;
};

export async function openStatistics(_core: AppCore): Promise<Statistics> {
  return { store: createStore(() => ({ dailyStats: {} })), start: () => () => undefined };
}
