import { getDatePart, type LocalDate } from "@/lib/dates/local-date";
import type { Task } from "@/lib/tasks/model";
import { getNextOccurrence } from "@/lib/tasks/recurrence";

/** Lists up to `count` days from `today` on which the task is due if each occurrence is completed. */
export function listUpcomingDates(
  { dueAt, repeatRule }: Task,
  today: LocalDate,
  count: number,
): LocalDate[] {
  const dates = dueAt && getDatePart(dueAt) >= today ? [getDatePart(dueAt)] : [];
  while (repeatRule && dates.length < count) {
    const nextDueAt = getNextOccurrence(repeatRule, dates.at(-1) ?? today);
    if (!nextDueAt) break;
    dates.push(getDatePart(nextDueAt));
  }
  return dates;
}
