import { setTimeZone } from "../../../test/time-zone";
import { createLocalDateConverter, HOUR_MS, toLocalDate } from "./local-date";

test("a local date before the year 1000 has a four-digit year", () => {
  expect(toLocalDate(new Date("0001-01-02T12:00:00Z"))).toBe("0001-01-02");
});

test.each([
  ["America/New_York", "2027-03-13"],
  ["America/New_York", "2027-11-06"],
  ["America/Santiago", "2027-04-03"],
  ["America/Santiago", "2027-09-04"],
])("in %s, the converter equals toLocalDate across the clock change after %s", (timeZone, date) => {
  setTimeZone(timeZone);
  const hoursMs = Array.from({ length: 72 }, (_, index) => Date.parse(date) + index * HOUR_MS);
  const instantsMs = [...hoursMs, ...[...hoursMs].reverse()];
  expect(instantsMs.map(createLocalDateConverter())).toEqual(
    instantsMs.map((instantMs) => toLocalDate(new Date(instantMs))),
  );
});
