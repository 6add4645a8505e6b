import { type FormatName, getFormatter } from "./formatters";
import {
  getDateDifference,
  getDatePart,
  getTimePart,
  type LocalDate,
  type LocalDateTime,
  type LocalTime,
} from "./local-date";

export type DateFormatName = Exclude<FormatName, "time">;

const DAYS_PER_WEEK = 7;
const ADJACENT_DAY_NAMES = new Map([
  [-1, "Yesterday"],
  [0, "Today"],
  [1, "Tomorrow"],
]);

function isSameYear(first: LocalDate, second: LocalDate): boolean {
  return first.slice(0, 4) === second.slice(0, 4);
}

/** `formatDate("2027-01-08", "monthDay")` is "January 8". */
export function formatDate(date: LocalDate, formatName: DateFormatName): string {
  return getFormatter(formatName).format(new Date(`${date}T00:00:00Z`));
}

/** "2:30 PM" or "14:30". */
export function formatTime(time: LocalTime): string {
  return getFormatter("time").format(new Date(`1970-01-01T${time}:00Z`));
}

/** "Tue, Jan 12", or "Jan 12, 2028" outside the year of `today`. */
export function formatShortDate(date: LocalDate, today: LocalDate): string {
  return formatDate(date, isSameYear(date, today) ? "shortDate" : "shortDateWithYear");
}

/** "Yesterday", "Today" or "Tomorrow"; otherwise the short date. */
export function formatCalendarDay(date: LocalDate, today: LocalDate): string {
  return (
    ADJACENT_DAY_NAMES.get(getDateDifference(today, date, "day")) ?? formatShortDate(date, today)
  );
}

/** Like `formatCalendarDay`, but a date two to six days ahead is its weekday: "Monday". */
export function formatRelativeDay(date: LocalDate, today: LocalDate): string {
  const dayCount = getDateDifference(today, date, "day");
  return dayCount > 1 && dayCount < DAYS_PER_WEEK
    ? formatDate(date, "weekday")
    : formatCalendarDay(date, today);
}

/** "Today", "Yesterday" or "Wednesday, January 6", with the year outside the year of `today`. */
export function formatDayHeading(date: LocalDate, today: LocalDate): string {
  return (
    ADJACENT_DAY_NAMES.get(getDateDifference(today, date, "day")) ??
    formatDate(date, isSameYear(date, today) ? "longDate" : "longDateWithYear")
  );
}

/** "Yesterday", "Today, 2:30 PM", "Monday" or "Tue, Jan 12". */
export function formatDueAt(dueAt: LocalDateTime, hasTime: boolean, today: LocalDate): string {
  const day = formatRelativeDay(getDatePart(dueAt), today);
  return hasTime ? `${day}, ${formatTime(getTimePart(dueAt))}` : day;
}

/** `formatDueAt` for the middle of a sentence: "tomorrow, 6:00 PM", but "Monday". */
export function formatDueAtInSentence(
  dueAt: LocalDateTime,
  hasTime: boolean,
  today: LocalDate,
): string {
  return formatDueAt(dueAt, hasTime, today).replace(/^(Yesterday|Today|Tomorrow)/, (dayName) =>
    dayName.toLowerCase(),
  );
}
