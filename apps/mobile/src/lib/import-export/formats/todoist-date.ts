import { getDatePart, joinDateTime, toLocalDate } from "../../dates/local-date";
import type { RepeatCadence, RepeatPattern } from "../../tasks/model";
import { FREQUENCY_UNITS, getFirstOccurrence } from "../../tasks/recurrence";
import type { ImportedDue } from "../imported-item";
import { parseWrittenDate, parseWrittenTime } from "./written-dates";

type TodoistSchedule = { due: ImportedDue; repeat?: RepeatPattern };

const WEEKDAY_NAMES = [
  "sunday",
  "monday",
  "tuesday",
  "wednesday",
  "thursday",
  "friday",
  "saturday",
];
const WORKDAYS = [1, 2, 3, 4, 5];

/** Reads Todoist's free-text DATE. Returns `null` unless all of `text` is understood. */
export function parseTodoistDate(text: string, now: Date): TodoistSchedule | null {
  const [cadenceText = "", timeText] = text.toLowerCase().split(/ (?:at|@) (.*)/);
  const cadence = parseCadence(cadenceText);
  if (!cadence) {
    const due = parseWrittenDate(text, now);
    return due && { due };
  }

  const time = timeText === undefined ? undefined : parseWrittenTime(timeText, now);
  if (time === null) return null;
  const repeat = { ...cadence, endsAt: null };
  const date = getDatePart(getFirstOccurrence(repeat, toLocalDate(now)));
  return { due: { dueAt: joinDateTime(date, time), hasTime: time !== undefined }, repeat };
}

function parseCadence(text: string): RepeatCadence | null {
  const [, count, period] = /^every!? (?:(other|[1-9]\d?) )?(.+)$/.exec(text) ?? [];
  const interval = count === "other" ? 2 : Number(count ?? 1);
  const freq = (Object.keys(FREQUENCY_UNITS) as RepeatCadence["freq"][]).find(
    (candidate) => text === candidate || period?.replace(/s$/, "") === FREQUENCY_UNITS[candidate],
  );
  if (freq) return { freq, interval, weekdays: null };

  // "every 3 workdays" and "every 2 monday" do not count weeks.
  if (!period || (count && count !== "other")) return null;
  if (/^(week|work)day$/.test(period)) {
    return count ? null : { freq: "weekly", interval, weekdays: WORKDAYS };
  }
  const weekdays = period.split(/,| and /).map((word) => parseWeekday(word.trim()));
  return weekdays.includes(-1) ? null : { freq: "weekly", interval, weekdays };
}

function parseWeekday(word: string): number {
  return word.length < 3 ? -1 : WEEKDAY_NAMES.findIndex((name) => name.startsWith(word));
}
