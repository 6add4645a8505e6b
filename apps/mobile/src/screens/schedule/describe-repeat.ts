import { formatDate } from "@/lib/dates/format";
import { getDatePart } from "@/lib/dates/local-date";
import type { RepeatCadence } from "@/lib/tasks/model";
import { type AnchoredPattern, FREQUENCY_UNITS } from "@/lib/tasks/recurrence";

import { formatWeekday, listRuleWeekdays } from "./weekdays";

export const FREQUENCY_LABELS = {
  daily: "Daily",
  weekly: "Weekly",
  monthly: "Monthly",
  yearly: "Yearly",
} as const;

const SHORTEST_MONTH_DAY_COUNT = 28;

function isEveryWorkday({ freq, interval, weekdays }: RepeatCadence): boolean {
  return freq === "weekly" && interval === 1 && weekdays?.join() === "1,2,3,4,5";
}

/** "Every week" or "Every 2 weeks". */
export function describeInterval({ freq, interval }: RepeatCadence): string {
  const unit = FREQUENCY_UNITS[freq];
  return interval === 1 ? `Every ${unit}` : `Every ${interval} ${unit}s`;
}

/** A label short enough for a row: "Weekly", "Weekdays" or "Every 2 weeks". */
export function getRepeatLabel(cadence: RepeatCadence): string {
  if (isEveryWorkday(cadence)) return "Weekdays";
  return cadence.interval === 1 ? FREQUENCY_LABELS[cadence.freq] : describeInterval(cadence);
}

/** The whole rule: "Every 2 weeks on Monday and Friday, until Mar 5, 2027". */
export function describeRepeatRule(rule: AnchoredPattern): string {
  const cadence = describeCadence(rule);
  return rule.endsAt
    ? `${cadence}, until ${formatDate(rule.endsAt, "shortDateWithYear")}`
    : cadence;
}

function describeCadence(rule: AnchoredPattern): string {
  const interval = describeInterval(rule);
  const anchorDate = getDatePart(rule.anchorAt);
  switch (rule.freq) {
    case "daily":
      return interval;
    case "weekly":
      return isEveryWorkday(rule)
        ? "Every weekday"
        : `${interval} on ${joinWeekdays(listRuleWeekdays(rule))}`;
    case "monthly": {
      const dayOfMonth = Number(anchorDate.slice(-2));
      const exception =
        dayOfMonth > SHORTEST_MONTH_DAY_COUNT ? ", or the last day of a shorter month" : "";
      return `${interval} on day ${dayOfMonth}${exception}`;
    }
    case "yearly":
      return `${interval} on ${formatDate(anchorDate, "monthDay")}`;
  }
}

// Hermes has no `Intl.ListFormat`.
function joinWeekdays(weekdays: number[]): string {
  if (weekdays.length <= 2)
    return weekdays.map((weekday) => formatWeekday(weekday, "weekday")).join(" and ");
  const names = weekdays.map((weekday) => formatWeekday(weekday, "shortWeekday"));
  return `${names.slice(0, -1).join(", ")} and ${names.at(-1)}`;
}
