import { type DateFormatName, formatDate } from "@/lib/dates/format";
import {
  addToDate,
  type DateUnit,
  getDatePart,
  HOUR_MS,
  joinDateTime,
  type LocalDate,
  type LocalDateTime,
  type LocalTime,
  parseLocalDateTime,
  toLocalDateTime,
} from "@/lib/dates/local-date";
import type { DeferPreset } from "@/lib/tasks/scheduling";

const EVENING_TIME = "18:00";

const DEFER_UNIT_FORMATS: [DateUnit, DateFormatName][] = [
  ["day", "shortWeekday"],
  ["week", "shortMonthDay"],
  ["month", "shortMonthDay"],
  ["year", "year"],
];

export function listDeferPresets(
  today: LocalDate,
): { preset: DeferPreset; label: string; detail: string }[] {
  return [
    ...DEFER_UNIT_FORMATS.map(([unit, formatName]) => ({
      preset: unit,
      label: `+1 ${unit}`,
      detail: formatDate(addToDate(today, 1, unit), formatName),
    })),
    { preset: "someday", label: "Someday", detail: "No date" },
  ];
}

/** "This evening" is omitted once it is no later than "In 1 hour". */
export function listReminderPresets(
  now: LocalDateTime,
  defaultReminderTime: LocalTime,
): { label: string; dueAt: LocalDateTime }[] {
  const today = getDatePart(now);
  const inOneHour = toLocalDateTime(new Date(parseLocalDateTime(now).getTime() + HOUR_MS));
  const evening = joinDateTime(today, EVENING_TIME);
  return [
    { label: "In 1 hour", dueAt: inOneHour },
    ...(evening > inOneHour ? [{ label: "This evening", dueAt: evening }] : []),
    { label: "Tomorrow", dueAt: joinDateTime(addToDate(today, 1, "day"), defaultReminderTime) },
  ];
}
