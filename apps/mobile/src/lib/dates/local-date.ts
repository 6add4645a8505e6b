import dayjs from "dayjs";
import utc from "dayjs/plugin/utc";

// Calendar arithmetic runs in UTC mode, where every day has 24 hours.
dayjs.extend(utc);

/** A calendar day, `YYYY-MM-DD`. Like the three types below, it sorts as a string. */
export type LocalDate = string;
/** A wall-clock time, `HH:mm`. */
export type LocalTime = string;
/** A wall-clock date and time without an offset, `YYYY-MM-DDTHH:mm`. */
export type LocalDateTime = string;
/** A UTC instant as `Date.prototype.toISOString` writes it. */
export type Instant = string;

export type DateUnit = "day" | "week" | "month" | "year";

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function getDatePart(dateTime: LocalDateTime): LocalDate {
  return dateTime.slice(0, 10);
}

export function getTimePart(dateTime: LocalDateTime): LocalTime {
  return dateTime.slice(11, 16);
}

export function joinDateTime(date: LocalDate, time: LocalTime = "00:00"): LocalDateTime {
  return `${date}T${time}`;
}

/** Adds `amount` units, clamping to the last day of a shorter month. */
export function addToDate(date: LocalDate, amount: number, unit: DateUnit): LocalDate {
  return getDatePart(dayjs.utc(date).add(amount, unit).toISOString());
}

/** Counts whole units from `startDate` to `endDate`; negative when `endDate` is earlier. */
export function getDateDifference(
  startDate: LocalDate,
  endDate: LocalDate,
  unit: DateUnit,
): number {
  return dayjs.utc(endDate).diff(dayjs.utc(startDate), unit);
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(date: LocalDate): number {
  return dayjs.utc(date).day();
}

export function getMinuteOfDay(time: LocalTime): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

export function toLocalDate(instant: Date): LocalDate {
  const year = String(instant.getFullYear()).padStart(4, "0");
  return `${year}-${padNumber(instant.getMonth() + 1)}-${padNumber(instant.getDate())}`;
}

/** Returns `toLocalDate` for a long series of instants. Consecutive ones of one day convert once. */
export function createLocalDateConverter(): (instantMs: number) => LocalDate {
  let day = { date: "", startMs: 0, endMs: 0 };
  return (instantMs) => {
    if (instantMs < day.startMs || instantMs >= day.endMs) {
      day = {
        date: toLocalDate(new Date(instantMs)),
        startMs: new Date(instantMs).setHours(0, 0, 0, 0),
        endMs: new Date(instantMs).setHours(24, 0, 0, 0),
      };
    }
    return day.date;
  };
}

export function toLocalDateTime(instant: Date): LocalDateTime {
  const time = `${padNumber(instant.getHours())}:${padNumber(instant.getMinutes())}`;
  return joinDateTime(toLocalDate(instant), time);
}

/** Resolves a wall-clock value in the device's current time zone. */
export function parseLocalDateTime(value: LocalDateTime | LocalDate): Date {
  return dayjs(value).toDate();
}

function padNumber(value: number): string {
  return String(value).padStart(2, "0");
}
