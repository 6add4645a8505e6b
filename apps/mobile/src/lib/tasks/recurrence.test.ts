import { buildRule } from "../../../test/factories";
import { setTimeZone } from "../../../test/time-zone";
import { getFirstOccurrence, getNextOccurrence, type AnchoredPattern } from "./recurrence";

function listNextDates(rule: AnchoredPattern, count: number) {
  let date = rule.anchorAt.slice(0, 10);
  return Array.from({ length: count }, () => (date = getNextOccurrence(rule, date)!.slice(0, 10)));
}

test("a monthly rule from the 31st returns to the 31st after a short month", () => {
  const rule = buildRule({ freq: "monthly", anchorAt: "2027-01-31T00:00" });
  expect(listNextDates(rule, 3)).toEqual(["2027-02-28", "2027-03-31", "2027-04-30"]);
});

test("a two-weekly rule counts weeks from Monday", () => {
  const rule = buildRule({
    freq: "weekly",
    interval: 2,
    weekdays: [1, 2, 6, 0],
    anchorAt: "2027-04-10T00:00",
  });
  expect(listNextDates(rule, 5)).toEqual([
    "2027-04-11",
    "2027-04-19",
    "2027-04-20",
    "2027-04-24",
    "2027-04-25",
  ]);
});

test("a yearly rule from February 29 returns to it in the next leap year", () => {
  const rule = buildRule({ freq: "yearly", anchorAt: "2028-02-29T00:00" });
  expect(listNextDates(rule, 4)).toEqual(["2029-02-28", "2030-02-28", "2031-02-28", "2032-02-29"]);
});

test("a daily rule keeps its hour when daylight saving starts", () => {
  const rule = buildRule({ freq: "daily", anchorAt: "2027-03-13T09:00" });
  expect(getNextOccurrence(rule, "2027-03-13")).toBe("2027-03-14T09:00");
});

test("a daily rule keeps its hour when daylight saving ends", () => {
  const rule = buildRule({ freq: "daily", anchorAt: "2027-11-06T09:00" });
  expect(getNextOccurrence(rule, "2027-11-06")).toBe("2027-11-07T09:00");
});

test("a date-only rule keeps a day whose midnight daylight saving skips", () => {
  setTimeZone("America/Santiago");
  const rule = buildRule({ freq: "daily", anchorAt: "2027-09-04T00:00" });
  expect(getNextOccurrence(rule, "2027-09-04")).toBe("2027-09-05T00:00");
});

test("an interval stays aligned with an anchor years in the past", () => {
  const rule = buildRule({ freq: "daily", interval: 10, anchorAt: "2020-01-01T00:00" });
  expect(getNextOccurrence(rule, "2027-01-08")).toBe("2027-01-14T00:00");
});

test("the anchor is the first occurrence after an earlier date", () => {
  const rule = buildRule({ freq: "weekly", weekdays: [1, 5], anchorAt: "2027-01-08T00:00" });
  expect(getNextOccurrence(rule, "2026-12-01")).toBe("2027-01-08T00:00");
});

test("the end date can have an occurrence", () => {
  const rule = buildRule({ freq: "daily", anchorAt: "2027-01-08T00:00", endsAt: "2027-01-09" });
  expect(getNextOccurrence(rule, "2027-01-08")).toBe("2027-01-09T00:00");
});

test("nothing occurs after the end date", () => {
  const rule = buildRule({ freq: "daily", anchorAt: "2027-01-08T00:00", endsAt: "2027-01-09" });
  expect(getNextOccurrence(rule, "2027-01-09")).toBeNull();
});

test("a new two-weekly series starts on the nearest matching weekday", () => {
  const pattern = { freq: "weekly" as const, interval: 2, weekdays: [1], endsAt: null };
  expect(getFirstOccurrence(pattern, "2027-01-08")).toBe("2027-01-11T00:00");
});

test("a rule ends with the year 9999", () => {
  const rule = buildRule({ freq: "yearly", interval: 99, anchorAt: "9999-12-31T00:00" });
  expect(getNextOccurrence(rule, "9999-12-31")).toBeNull();
});

test("a weekly rule anchored after its weekday finds the next week", () => {
  const rule = buildRule({ freq: "weekly", weekdays: [1], anchorAt: "2027-01-10T00:00" });
  expect(getNextOccurrence(rule, "2027-01-16")).toBe("2027-01-18T00:00");
});
