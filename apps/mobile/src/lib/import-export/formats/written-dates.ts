import { casual, type ParsedResult } from "chrono-node/en";

import {
  getDatePart,
  getTimePart,
  joinDateTime,
  toLocalDateTime,
  type LocalTime,
} from "../../dates/local-date";
import type { ImportedDue } from "../imported-item";

/** Longer text is not parsed, because chrono's running time grows faster than its input. */
const MAX_DATE_TEXT_LENGTH = 100;

// 01/02/2027 is January or February, depending on who wrote it.
const AMBIGUOUS_DATE_PATTERN = /(^|[\s,])(0?[1-9]|1[0-2])[./-](0?[1-9]|1[0-2])(?!\d)/;

/** Reads a date as people and spreadsheets write it; `null` if it is ambiguous or has other words. */
export function parseWrittenDate(text: string, now: Date): ImportedDue | null {
  const components = AMBIGUOUS_DATE_PATTERN.test(text) ? null : parseWholeText(text, now);
  if (!components) return null;
  const hasTime = components.isCertain("hour");
  const dateTime = toLocalDateTime(components.date());
  return { dueAt: hasTime ? dateTime : joinDateTime(getDatePart(dateTime)), hasTime };
}

export function parseWrittenTime(text: string, now: Date): LocalTime | null {
  const components = parseWholeText(`at ${text}`, now);
  const isOnlyTime = components?.isCertain("hour") && !components.isCertain("day");
  return components && isOnlyTime ? getTimePart(toLocalDateTime(components.date())) : null;
}

function parseWholeText(text: string, now: Date): ParsedResult["start"] | null {
  if (text.length > MAX_DATE_TEXT_LENGTH) return null;
  const [result] = casual.parse(text, now);
  return result?.text === text && !result.end ? result.start : null;
}
