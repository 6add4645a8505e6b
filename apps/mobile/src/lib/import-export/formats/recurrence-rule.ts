import ICAL from "ical.js";

import { addToDate, getDatePart, toLocalDate, type LocalDate } from "../../dates/local-date";
import { repeatRuleSchema, type RepeatPattern } from "../../tasks/model";
import { FREQUENCY_UNITS, getNextOccurrence, type AnchoredPattern } from "../../tasks/recurrence";
import { createLabelledNote, type ImportedDue } from "../imported-item";
import { shiftWeekdays } from "./shift-weekdays";

const WEEKDAY_CODES = ["SU", "MO", "TU", "WE", "TH", "FR", "SA"];

const patternSchema = repeatRuleSchema.pick({
  freq: true,
  interval: true,
  weekdays: true,
  endsAt: true,
});

/** Writes `pattern` as an iCalendar RRULE value. */
export function formatRecurrenceRule({ freq, interval, weekdays, endsAt }: RepeatPattern): string {
  return [
    `FREQ=${freq.toUpperCase()}`,
    interval > 1 && `INTERVAL=${interval}`,
    weekdays?.length && `BYDAY=${weekdays.map((weekday) => WEEKDAY_CODES[weekday]).join(",")}`,
    endsAt && `UNTIL=${endsAt.replaceAll("-", "")}`,
  ]
    .filter(Boolean)
    .join(";");
}

/** Reads an RRULE value. One that Offhand cannot express becomes a note paragraph instead. */
export function readRecurrenceRule(
  text: string,
  due: ImportedDue | undefined,
): { repeat?: RepeatPattern; repeatNote: string } {
  const repeat = text ? parsePattern(text, due) : undefined;
  return { repeat, repeatNote: repeat ? "" : createLabelledNote("Repeat", text) };
}

function parsePattern(text: string, due: ImportedDue | undefined): RepeatPattern | undefined {
  const ruleText = text.toUpperCase().replace(/^RRULE:/, "");
  if (!ruleText.split(";").every((part) => isSupportedPart(part, ruleText, due))) return undefined;
  try {
    const { freq, interval, parts, until, count } = ICAL.Recur.fromString(ruleText);
    const sourcePattern = patternSchema.parse({
      freq: freq.toLowerCase(),
      interval,
      weekdays: parts.BYDAY?.map((code) => WEEKDAY_CODES.indexOf(code)) ?? null,
      endsAt: until ? toLocalDate(until.toJSDate()) : null,
    });
    if (!due) return sourcePattern;
    const pattern = shiftWeekdays(sourcePattern, due);
    if (!pattern || !count) return pattern;
    const endsAt = getOccurrenceDate({ ...pattern, anchorAt: due.dueAt }, count - 1);
    return patternSchema.parse({ ...pattern, endsAt });
  } catch {
    return undefined;
  }
}

/** Returns the date of the occurrence at `index`; the anchor has index 0. */
function getOccurrenceDate(rule: AnchoredPattern, index: number): LocalDate {
  const occurrencesPerPeriod = rule.weekdays?.length ?? 1;
  const unitCount = Math.floor(index / occurrencesPerPeriod) * rule.interval;
  let date = addToDate(getDatePart(rule.anchorAt), unitCount, FREQUENCY_UNITS[rule.freq]);
  for (let step = 0; step < index % occurrencesPerPeriod; step += 1) {
    date = getDatePart(getNextOccurrence(rule, date) ?? date);
  }
  return date;
}

/** A day or month part is supported only where it restates the due date. */
function isSupportedPart(part: string, ruleText: string, due: ImportedDue | undefined): boolean {
  const [name = "", value] = part.split("=");
  const [, dueMonth, dueDay] = getDatePart(due?.dueAt ?? "")
    .split("-")
    .map(Number);
  switch (name) {
    case "BYDAY":
      return ruleText.includes("FREQ=WEEKLY");
    case "BYMONTHDAY":
      return /FREQ=(MONTHLY|YEARLY)/.test(ruleText) && Number(value) === dueDay;
    case "BYMONTH":
      return ruleText.includes("FREQ=YEARLY") && Number(value) === dueMonth;
    case "COUNT":
      return due !== undefined && Number(value) >= 1;
    case "WKST":
      // Offhand's weeks start on Monday, which moves Sunday in a rule that skips weeks.
      return value === "MO" || !/INTERVAL=(?!1\b)/.test(ruleText) || !/SU,|,SU/.test(ruleText);
    default:
      return ["", "FREQ", "INTERVAL", "UNTIL"].includes(name);
  }
}
