import { setTimeZone } from "../../../test/time-zone";
import {
  formatCalendarDay,
  formatDayHeading,
  formatDueAt,
  formatRelativeDay,
  formatTime,
} from "./format";
import { clearFormatterCache } from "./formatters";

const mockDevice = { languageTag: "en-US", uses24hourClock: false };

jest.mock("expo-localization", () => ({
  getLocales: () => [mockDevice],
  getCalendars: () => [mockDevice],
}));

function setDeviceSettings(settings: Partial<typeof mockDevice>) {
  Object.assign(mockDevice, settings);
  clearFormatterCache();
}

beforeEach(() => setDeviceSettings({ languageTag: "en-US", uses24hourClock: false }));

test.each([
  ["2027-01-06", "Wed, Jan 6"],
  ["2027-01-07", "Yesterday"],
  ["2027-01-08", "Today"],
  ["2027-01-09", "Tomorrow"],
  ["2027-01-10", "Sunday"],
  ["2027-01-14", "Thursday"],
  ["2027-01-15", "Fri, Jan 15"],
  ["2028-01-08", "Jan 8, 2028"],
])("on 2027-01-08, %s reads as %s", (date, expected) => {
  expect(formatRelativeDay(date, "2027-01-08")).toBe(expected);
});

test("a calendar day within the week keeps its date", () => {
  expect(formatCalendarDay("2027-01-12", "2027-01-08")).toBe("Tue, Jan 12");
});

test.each([
  ["2027-01-06", "Wednesday, January 6"],
  ["2026-12-30", "Wednesday, December 30, 2026"],
])("on 2027-01-08, the heading of %s is %s", (date, expected) => {
  expect(formatDayHeading(date, "2027-01-08")).toBe(expected);
});

test("a timed due date ends with its time", () => {
  expect(formatDueAt("2027-01-08T14:30", true, "2027-01-08")).toMatch(/^Today, 2:30\sPM$/);
});

test("the 24-hour setting overrides the locale", () => {
  setDeviceSettings({ uses24hourClock: true });
  expect(formatTime("00:05")).toBe("00:05");
});

test("dates follow the device's locale", () => {
  setDeviceSettings({ languageTag: "de-DE" });
  expect(formatDayHeading("2027-01-06", "2027-01-08")).toBe("Mittwoch, 6. Januar");
});

test.each(["Pacific/Kiritimati", "Pacific/Pago_Pago"])(
  "the zone %s does not shift a due date",
  (timeZone) => {
    setTimeZone(timeZone);
    expect(formatDueAt("2027-07-20T00:00", false, "2027-01-08")).toBe("Tue, Jul 20");
  },
);

test("a time that daylight saving skips is shown as it was set", () => {
  expect(formatDueAt("2027-03-14T02:30", true, "2027-03-14")).toMatch(/^Today, 2:30\sAM$/);
});
