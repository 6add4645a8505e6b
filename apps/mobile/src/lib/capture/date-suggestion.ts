import type { ParsedResult } from "chrono-node/en";

import { joinDateTime, type LocalTime, toLocalDate, toLocalDateTime } from "../dates/local-date";
import { exceedsLength, MAX_TITLE_LENGTH } from "../tasks/limits";
import { isPastDue } from "../tasks/queries";
import type { Schedule } from "../tasks/scheduling";
import { getDateParser } from "./date-parser";

export type DateSuggestion = {
  /** The typed title without its date words. */
  title: string;
  schedule: Schedule;
};

const PREPOSITION_PATTERN = /\b(?:(?:on|at|by|due|before|until)\s+)+$/i;
/** Before these words "on" belongs to the verb: "turn it on tomorrow". */
const RELATIVE_PHRASE_PATTERN = /^(?:today|tonight|tomorrow|this|next|in|at)\b/i;
/** Matches that are a date only at the end of the title: "put on sun cream". */
const TRAILING_ONLY_PATTERN = /^on (?:sun|sat)$/i;

/** Matches that are a date only after a preposition: "1/2 cup", "sun cream", "John 3:16". */
const AMBIGUOUS_MATCH_PATTERN = /^(?:\d+\/\d+|sun|sat|wed|mon|weekend|weekday|\d:\d\d|\d+ ?[ap])$/i;
/** Tells "in 20 minutes" from a duration or a measure: "for 20 minutes", "2 m cable". */
const FUTURE_OFFSET_PATTERN = /^(?:in|within|next)\b|\b(?:later|from now)$/i;

const DAY_PART_TIMES: [RegExp, LocalTime][] = [
  [/morning/i, "09:00"],
  [/afternoon/i, "15:00"],
  [/evening/i, "18:00"],
  [/night/i, "20:00"],
];

/** Finds the last phrase of `text` that names a day or time after `now`. English only. */
export function findDateSuggestion(text: string, now: Date): DateSuggestion | null {
  if (text.trim() === "" || exceedsLength(text, MAX_TITLE_LENGTH)) return null;
  const suggestions = getDateParser()
    .parse(text, now, { forwardDate: true })
    .filter((match) => isDatePhrase(match, text))
    .map((match) => ({ title: removeMatch(match, text), schedule: getSchedule(match) }))
    .filter(({ title, schedule }) => title !== "" && !isPastDue(schedule, toLocalDateTime(now)));
  return suggestions.at(-1) ?? null;
}

function splitAroundMatch(match: ParsedResult, text: string): [string, string] {
  return [text.slice(0, match.index), text.slice(match.index + match.text.length)];
}

function isDatePhrase(match: ParsedResult, text: string): boolean {
  const { start } = match;
  const [textBefore, textAfter] = splitAroundMatch(match, text);
  const hasDayOrHour =
    start.isCertain("day") || start.isCertain("weekday") || start.isCertain("hour");
  const isPossessive = /^['’]/.test(textAfter);
  if (!hasDayOrHour || isPossessive) return false;
  if (match.tags().has("result/relativeDate")) return FUTURE_OFFSET_PATTERN.test(match.text);
  if (TRAILING_ONLY_PATTERN.test(match.text)) return textAfter.trim() === "";
  if (AMBIGUOUS_MATCH_PATTERN.test(match.text)) return PREPOSITION_PATTERN.test(textBefore);
  // Besides "now", this rejects a word that chrono takes for a zone, such as "get" in "6pm get milk".
  return !start.isCertain("timezoneOffset") || /[A-Z]{2,}$/.test(match.text);
}

function removeMatch(match: ParsedResult, text: string): string {
  const [textBefore, textAfter] = splitAroundMatch(match, text);
  const hasPhrasalVerb = /\bon\s+$/i.test(textBefore) && RELATIVE_PHRASE_PATTERN.test(match.text);
  const words = hasPhrasalVerb ? textBefore : textBefore.replace(PREPOSITION_PATTERN, "");
  const head = words.replace(/[\s,–-]+$/, "");
  const tail = textAfter.replace(/^[\s,.:–-]+/, "");
  return `${head} ${tail}`.trim();
}

function getSchedule(match: ParsedResult): Schedule {
  const instant = match.start.date();
  if (match.start.isCertain("hour")) {
    return { dueAt: toLocalDateTime(instant), hasTime: true, reminderOn: true };
  }
  const time = DAY_PART_TIMES.find(([pattern]) => pattern.test(match.text))?.[1];
  const hasTime = time !== undefined;
  return { dueAt: joinDateTime(toLocalDate(instant), time), hasTime, reminderOn: hasTime };
}
