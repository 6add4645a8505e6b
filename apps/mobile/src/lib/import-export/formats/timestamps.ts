import { localDateSchema } from "../../dates/schemas";

const TIMESTAMP_PATTERN =
  /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d(?::\d\d(?:\.\d+)?)?) ?(?:(Z)|([+-]\d\d):?(\d\d))?$/;

/** Reads an ISO 8601 date and time; without an offset it is the device's local time. */
export function parseTimestamp(text: string): Date | null {
  const [, date, time, utcMark = "", offsetHours, offsetMinutes] =
    TIMESTAMP_PATTERN.exec(text) ?? [];
  if (!localDateSchema.safeParse(date).success) return null;
  const offset = offsetHours ? `${offsetHours}:${offsetMinutes}` : utcMark;
  const instant = new Date(`${date}T${time}${offset}`);
  return Number.isNaN(instant.getTime()) ? null : instant;
}
