import { addToDate, DAY_MS, type LocalDate, type LocalDateTime } from "../dates/local-date";
import type { Task } from "../tasks/model";
import { isOverdue } from "../tasks/queries";
import { getDailyStat, type DailyStat, type DailyStats } from "./daily-stats";

export type Streaks = {
  /** Consecutive days with a completion, ending today or yesterday. */
  currentDayCount: number;
  bestDayCount: number;
};

/** Lists the `dayCount` days that end with `today`, oldest first. */
export function listRecentStats(
  dailyStats: DailyStats,
  today: LocalDate,
  dayCount: number,
): DailyStat[] {
  return Array.from({ length: dayCount }, (_, index) =>
    getDailyStat(dailyStats, addToDate(today, index + 1 - dayCount, "day")),
  );
}

export function hasCompletions(dailyStats: DailyStats): boolean {
  return Object.values(dailyStats).some((stat) => stat.completed > 0);
}

export function getStreaks(dailyStats: DailyStats, today: LocalDate): Streaks {
  const dayNumbers = Object.values(dailyStats)
    .filter((stat) => stat.completed > 0 && stat.date <= today)
    .map((stat) => getDayNumber(stat.date))
    .sort((first, second) => first - second);

  let runLength = 0;
  let bestDayCount = 0;
  let lastDayNumber = -Infinity;
  for (const dayNumber of dayNumbers) {
    runLength = dayNumber === lastDayNumber + 1 ? runLength + 1 : 1;
    bestDayCount = Math.max(bestDayCount, runLength);
    lastDayNumber = dayNumber;
  }
  const isLastRunCurrent = getDayNumber(today) - lastDayNumber <= 1;
  return { currentDayCount: isLastRunCurrent ? runLength : 0, bestDayCount };
}

/** Returns `null` when no task is collected. */
export function getAverageCollectedAgeMs(tasks: readonly Task[], now: Date): number | null {
  const agesMs = tasks
    .filter((task) => task.state === "collected")
    .map((task) => Math.max(0, now.getTime() - Date.parse(task.createdAt)));
  if (agesMs.length === 0) return null;
  return agesMs.reduce((sum, ageMs) => sum + ageMs, 0) / agesMs.length;
}

export function countOverdueTasks(tasks: readonly Task[], now: LocalDateTime): number {
  return tasks.filter((task) => isOverdue(task, now)).length;
}

/** Days since 1970-01-01. A date without a time parses as UTC, where every day has 24 hours. */
function getDayNumber(date: LocalDate): number {
  return Date.parse(date) / DAY_MS;
}
