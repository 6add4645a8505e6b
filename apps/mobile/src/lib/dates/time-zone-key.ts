import type { Clock } from "./clock";

const REFERENCE_INSTANTS = ["2027-01-01T00:00:00Z", "2027-07-01T00:00:00Z"];

/**
 * Identifies the time zone that `toLocalDate` uses. The name alone is not enough: Hermes can keep
 * the previous zone's offsets until the app restarts.
 */
export function getTimeZoneKey(): string {
  const offsets = REFERENCE_INSTANTS.map((instant) => new Date(instant).getTimezoneOffset());
  return [Intl.DateTimeFormat().resolvedOptions().timeZone, ...offsets].join(" ");
}

/** Calls `listener` on the first clock tick in a new time zone. Returns the unsubscribe function. */
export function subscribeToTimeZone(clock: Clock, listener: () => void): () => void {
  let previousKey = getTimeZoneKey();
  return clock.subscribe(() => {
    const key = getTimeZoneKey();
    if (key === previousKey) return;
    previousKey = key;
    listener();
  });
}
