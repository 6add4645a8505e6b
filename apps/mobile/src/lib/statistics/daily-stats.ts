import { toLocalDate, type Instant, type LocalDate } from "../dates/local-date";
import type { Task, TaskChange } from "../tasks/model";
import { isOpen } from "../tasks/queries";

export type DailyStat = { date: LocalDate; completed: number; created: number };

/** A day without an entry has no completed and no created task. */
export type DailyStats = Readonly<Record<LocalDate, DailyStat>>;

export function countDailyStats(tasks: Iterable<Task>): DailyStats {
  const dailyStats: Record<LocalDate, DailyStat> = {};
  for (const task of tasks) addTaskCounts(dailyStats, task, 1);
  return dailyStats;
}

/** Returns the new totals of each day that `changes` affect. */
export function listStatsAfterChanges(
  dailyStats: DailyStats,
  changes: readonly TaskChange[],
): DailyStat[] {
  const deltas: Record<LocalDate, DailyStat> = {};
  for (const { before, after } of changes) {
    if (before) addTaskCounts(deltas, before, -1);
    if (after) addTaskCounts(deltas, after, 1);
  }
  return Object.values(deltas)
    .filter((delta) => !isEmptyStat(delta))
    .map((delta) => {
      const { date, completed, created } = getDailyStat(dailyStats, delta.date);
      return { date, completed: completed + delta.completed, created: created + delta.created };
    });
}

/** Returns the totals in `expected` of each day on which `actual` differs. */
export function listCorrectedStats(actual: DailyStats, expected: DailyStats): DailyStat[] {
  return Object.keys({ ...actual, ...expected })
    .map((date) => getDailyStat(expected, date))
    .filter((stat) => {
      const { completed, created } = getDailyStat(actual, stat.date);
      return stat.completed !== completed || stat.created !== created;
    });
}

export function getDailyStat(dailyStats: DailyStats, date: LocalDate): DailyStat {
  return dailyStats[date] ?? { date, completed: 0, created: 0 };
}

export function sumCompletions(dailyStats: DailyStats): number {
  return Object.values(dailyStats).reduce((sum, stat) => sum + stat.completed, 0);
}

export function isEmptyStat(stat: DailyStat): boolean {
  return stat.completed === 0 && stat.created === 0;
}

function addTaskCounts(totals: Record<LocalDate, DailyStat>, task: Task, amount: 1 | -1): void {
  // A done copy records a completion; its repeating task already counts as created.
  if (!task.occurrenceOf) getOrCreateStat(totals, task.createdAt).created += amount;
  if (task.completedAt && !isOpen(task)) {
    getOrCreateStat(totals, task.completedAt).completed += amount;
  }
}

function getOrCreateStat(totals: Record<LocalDate, DailyStat>, instant: Instant): DailyStat {
  const date = toLocalDate(new Date(instant));
  return (totals[date] ??= getDailyStat(totals, date));
}
