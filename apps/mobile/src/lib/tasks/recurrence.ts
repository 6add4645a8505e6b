import {
  addToDate,
  getDateDifference,
  getDatePart,
  getTimePart,
  getWeekday,
  joinDateTime,
  type DateUnit,
  type LocalDate,
  type LocalDateTime,
} from "../dates/local-date";
import type { RepeatPattern, RepeatRule } from "./model";

export type AnchoredPattern = RepeatPattern & Pick<RepeatRule, "anchorAt">;

export const FREQUENCY_UNITS: Record<RepeatRule["freq"], DateUnit> = {
  daily: "day",
  weekly: "week",
  monthly: "month",
  yearly: "year",
};

// The current period, the next one, whose weekdays can precede the anchor's, and one more.
const SEARCH_PERIOD_COUNT = 3;

/** Returns the first `dueAt` on a day later than `afterDate`, or `null` once the rule has ended. */
export function getNextOccurrence(
  rule: AnchoredPattern,
  afterDate: LocalDate,
): LocalDateTime | null {
  const date = findNextDate(rule, afterDate);
  if (!date || (rule.endsAt && date > rule.endsAt)) return null;
  return joinDateTime(date, getTimePart(rule.anchorAt));
}

/** Returns the date-only `dueAt` of a new series: the first matching day from `startDate` on. */
export function getFirstOccurrence(pattern: RepeatPattern, startDate: LocalDate): LocalDateTime {
  const anchorAt = joinDateTime(startDate);
  const previousDate = addToDate(startDate, -1, "day");
  return getNextOccurrence({ ...pattern, interval: 1, anchorAt }, previousDate) ?? anchorAt;
}

/** Returns `null` if that date is past the year 9999, which `LocalDate` cannot represent. */
function findNextDate(rule: AnchoredPattern, afterDate: LocalDate): LocalDate | null {
  const anchorDate = getDatePart(rule.anchorAt);
  const unit = FREQUENCY_UNITS[rule.freq];
  const dayOffsets = getDayOffsets(rule);
  const elapsedUnits = Math.max(0, getDateDifference(anchorDate, afterDate, unit));
  const firstPeriod = Math.floor(elapsedUnits / rule.interval);

  // Each period is computed from the anchor, so one short month does not shift the later ones.
  for (let period = firstPeriod; period < firstPeriod + SEARCH_PERIOD_COUNT; period += 1) {
    const periodDate = addToDate(anchorDate, period * rule.interval, unit);
    const date = dayOffsets
      .map((dayOffset) => addToDate(periodDate, dayOffset, "day"))
      .find((candidate) => candidate >= anchorDate && candidate > afterDate);
    if (date) return date;
  }
  return null;
}

/** Lists a period's occurrences as days from the anchor's weekday, in a week that starts on Monday. */
function getDayOffsets(rule: AnchoredPattern): number[] {
  if (rule.freq !== "weekly" || !rule.weekdays?.length) return [0];
  const anchorOffset = countDaysSinceMonday(getWeekday(getDatePart(rule.anchorAt)));
  return rule.weekdays
    .map((weekday) => countDaysSinceMonday(weekday) - anchorOffset)
    .sort((first, second) => first - second);
}

export function countDaysSinceMonday(weekday: number): number {
  return (weekday + 6) % 7;
}
