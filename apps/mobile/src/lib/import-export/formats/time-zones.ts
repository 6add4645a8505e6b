import type { LocalDateTime } from "../../dates/local-date";

const zoneFormatters = new Map<string, Intl.DateTimeFormat | null>();

/** Returns the wall-clock time of `instant` in IANA zone `timeZone`; `null` if that is unknown. */
export function toZonedDateTime(instant: Date, timeZone: string): LocalDateTime | null {
  const parts = getZoneFormatter(timeZone)?.formatToParts(instant);
  if (!parts) return null;
  const { year, month, day, hour, minute } = Object.fromEntries(
    parts.map((part) => [part.type, part.value]),
  );
  return `${year}-${month}-${day}T${hour}:${minute}`;
}

/** Returns the instant at which clocks in `timeZone` show `dateTime`; `null` if it is unknown. */
export function parseZonedDateTime(dateTime: LocalDateTime, timeZone: string): Date | null {
  const targetMs = Date.parse(`${dateTime}Z`);
  let instantMs = targetMs;
  // The second pass corrects an estimate that fell across a daylight-saving change.
  for (let pass = 0; pass < 2; pass += 1) {
    const shownDateTime = toZonedDateTime(new Date(instantMs), timeZone);
    if (!shownDateTime) return null;
    instantMs += targetMs - Date.parse(`${shownDateTime}Z`);
  }
  return new Date(instantMs);
}

function getZoneFormatter(timeZone: string): Intl.DateTimeFormat | null {
  if (!zoneFormatters.has(timeZone)) zoneFormatters.set(timeZone, createZoneFormatter(timeZone));
  return zoneFormatters.get(timeZone) ?? null;
}

function createZoneFormatter(timeZone: string): Intl.DateTimeFormat | null {
  try {
    return new Intl.DateTimeFormat("en-US", {
      timeZone,
      year: "numeric",
      month: "2-digit",
      day: "2-digit",
      hour: "2-digit",
      minute: "2-digit",
      hourCycle: "h23",
    });
  } catch {
    return null;
  }
}
