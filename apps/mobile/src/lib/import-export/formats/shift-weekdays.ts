import { getDateDifference, getDatePart, getWeekday } from "../../dates/local-date";
import type { RepeatPattern } from "../../tasks/model";
import { countDaysSinceMonday } from "../../tasks/recurrence";
import type { ImportedDue } from "../imported-item";

/**
 * Shifts `pattern.weekdays` by as many days as the time zone conversion shifted the due date.
 * Returns `undefined` if no `RepeatPattern` can express the result.
 */
export function shiftWeekdays(
  pattern: RepeatPattern,
  { dueAt, sourceDate }: ImportedDue,
): RepeatPattern | undefined {
  const { weekdays, interval } = pattern;
  const dueDate = getDatePart(dueAt);
  if (!weekdays || !sourceDate || sourceDate === dueDate) return pattern;

  // A file can have the due time in UTC but the weekdays already in the user's zone.
  const sourceWeekday = getWeekday(sourceDate);
  if (weekdays.includes(getWeekday(dueDate)) && !weekdays.includes(sourceWeekday)) return pattern;

  const dayOffset = getDateDifference(sourceDate, dueDate, "day");
  // A pattern that skips weeks needs its anchor and all its days in one week.
  if (interval > 1 && countWeeksAfterShift([sourceWeekday, ...weekdays], dayOffset) > 1) {
    return undefined;
  }
  return { ...pattern, weekdays: weekdays.map((weekday) => (weekday + dayOffset + 7) % 7) };
}

function countWeeksAfterShift(weekdays: number[], dayOffset: number): number {
  const weekIndexes = weekdays.map((weekday) =>
    Math.floor((countDaysSinceMonday(weekday) + dayOffset) / 7),
  );
  return new Set(weekIndexes).size;
}
