import { getCalendars, getLocales } from "expo-localization";

const FORMAT_OPTIONS = {
  time: { hour: "numeric", minute: "2-digit" },
  weekday: { weekday: "long" },
  shortWeekday: { weekday: "short" },
  narrowWeekday: { weekday: "narrow" },
  day: { day: "numeric" },
  monthDay: { month: "long", day: "numeric" },
  shortMonthDay: { month: "short", day: "numeric" },
  shortDate: { weekday: "short", month: "short", day: "numeric" },
  shortDateWithYear: { month: "short", day: "numeric", year: "numeric" },
  longDate: { weekday: "long", month: "long", day: "numeric" },
  longDateWithYear: { weekday: "long", month: "long", day: "numeric", year: "numeric" },
  monthYear: { month: "long", year: "numeric" },
  year: { year: "numeric" },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

export type FormatName = keyof typeof FORMAT_OPTIONS;

// Constructing an Intl formatter takes milliseconds on Hermes, and every visible row formats a date.
const formatterCache = new Map<FormatName, Intl.DateTimeFormat>();

function getHourCycle(): Intl.DateTimeFormatOptions["hourCycle"] {
  const { uses24hourClock } = getCalendars()[0];
  if (uses24hourClock === null) return undefined;
  return uses24hourClock ? "h23" : "h12";
}

/** Returns a formatter in UTC, so that the device's time zone cannot shift a wall-clock value. */
export function getFormatter(name: FormatName): Intl.DateTimeFormat {
  let formatter = formatterCache.get(name);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat(getLocales()[0].languageTag, {
      ...FORMAT_OPTIONS[name],
      hourCycle: getHourCycle(),
      timeZone: "UTC",
    });
    formatterCache.set(name, formatter);
  }
  return formatter;
}

/** Makes later calls read the device's locale and 12/24-hour setting again. */
export function clearFormatterCache(): void {
  formatterCache.clear();
}
