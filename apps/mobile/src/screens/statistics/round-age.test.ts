import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/lib/dates/local-date";

import { roundAge } from "./round-age";

test.each([
  [59.9 * MINUTE_MS, 59, "minute"],
  [HOUR_MS, 1, "hour"],
  [23.9 * HOUR_MS, 23, "hour"],
  [1.54 * DAY_MS, 1.5, "day"],
  [41.6 * DAY_MS, 42, "day"],
])("%i ms rounds to the value %d in the unit %s", (ageMs, value, unit) => {
  expect(roundAge(ageMs)).toEqual({ value, unit });
});
