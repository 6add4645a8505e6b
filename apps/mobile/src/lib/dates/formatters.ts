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

type DeviceLocale = { languageTag: string; hourCycle?: "h12" | "h23" };

// Constructing an Intl formatter takes milliseconds on Hermes, and every visible row formats a date.
const formatterCache = new Map<FormatName, Intl.DateTimeFormat>();
let cachedLocale: DeviceLocale | undefined;

function readDeviceLocale(): DeviceLocale {
  const { languageTag } = getLocales()[0];
  const { uses24hourClock } = getCalendars()[0];
  if (uses24hourClock === null) return { languageTag };
  return { languageTag, hourCycle: uses24hourClock ? "h23" : "h12" };
}

/** Returns a formatter in UTC, so that the device's time zone cannot shift a wall-clock value. */
export function getFormatter(name: FormatName): Intl.DateTimeFormat {
  let formatter = formatterCache.get(name);
  if (!formatter) {
    cachedLocale ??= readDeviceLocale();
    formatter = new Intl.DateTimeFormat(cachedLocale.languageTag, {
      ...FORMAT_OPTIONS[name],
      hourCycle: cachedLocale.hourCycle,
      timeZone: "UTC",
    });
    formatterCache.set(name, formatter);
  }
  return formatter;
}

/** Makes later calls read the device's locale and 12/24-hour setting again. */
export function clearFormatterCache(): void {
  formatterCache.clear();
  cachedLocale = undefined;
}
