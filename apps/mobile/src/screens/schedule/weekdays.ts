import { type DateFormatName, formatDate } from "@/lib/dates/format";
import { addToDate, getDatePart, getWeekday } from "@/lib/dates/local-date";
import type { AnchoredPattern } from "@/lib/tasks/recurrence";

/** 0 is Sunday. The weeks of a repeat interval start on Monday. */
export const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

const REFERENCE_SUNDAY = "2024-01-07";

export function formatWeekday(weekday: number, formatName: DateFormatName): string {
  return formatDate(addToDate(REFERENCE_SUNDAY, weekday, "day"), formatName);
}

/** Lists the weekdays on which a weekly rule occurs, starting with Monday. */
export function listRuleWeekdays(rule: AnchoredPattern): number[] {
  const weekdays = rule.weekdays?.length ? rule.weekdays : [getWeekday(getDatePart(rule.anchorAt))];
  return WEEKDAYS_FROM_MONDAY.filter((weekday) => weekdays.includes(weekday));
}
