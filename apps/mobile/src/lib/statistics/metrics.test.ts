import { buildTask } from "../../../test/factories";
import { DAY_MS } from "../dates/local-date";
import { countDailyStats } from "./daily-stats";
import {
  countOverdueTasks,
  getAverageCollectedAgeMs,
  getStreaks,
  hasCompletions,
  listRecentStats,
} from "./metrics";

function countCompletions(times: string[]) {
  return countDailyStats(
    times.map((time) => buildTask({ completedAt: new Date(time).toISOString() })),
  );
}

// Daylight saving time ends in New York on 2027-11-07, which therefore has 25 hours.
const DAYLIGHT_SAVING_END_TIMES = [
  "2027-11-06T23:30-04:00",
  "2027-11-07T00:10-04:00",
  "2027-11-07T23:50-05:00",
];

test("completions around the end of daylight saving time count on their local days", () => {
  const stats = listRecentStats(countCompletions(DAYLIGHT_SAVING_END_TIMES), "2027-11-08", 3);
  expect(stats).toMatchObject([
    { date: "2027-11-06", completed: 1 },
    { date: "2027-11-07", completed: 2 },
    { date: "2027-11-08", completed: 0 },
  ]);
});

test.each([
  ["2027-11-07", 2],
  ["2027-11-08", 2],
  ["2027-11-09", 0],
])("on %s, a two-day streak that ended on 2027-11-07 counts %i", (today, expectedDayCount) => {
  const streaks = getStreaks(countCompletions(DAYLIGHT_SAVING_END_TIMES), today);
  expect(streaks.currentDayCount).toBe(expectedDayCount);
});

test("the best streak is the longest run, also across a year's end", () => {
  const stats = countCompletions([
    "2027-01-08T12:00",
    "2026-12-31T12:00",
    "2026-12-30T12:00",
    "2027-01-01T12:00",
  ]);
  expect(getStreaks(stats, "2027-01-08")).toEqual({ currentDayCount: 1, bestDayCount: 3 });
});

test("a completion dated in the future does not affect the streak", () => {
  const stats = countCompletions(["2027-01-07T12:00", "2027-01-08T12:00", "2027-01-11T12:00"]);
  expect(getStreaks(stats, "2027-01-08").currentDayCount).toBe(2);
});

test("created tasks alone are no completions", () => {
  expect(hasCompletions(countDailyStats([buildTask()]))).toBe(false);
});

test("the average age covers collected tasks only", () => {
  const tasks = [
    buildTask({ createdAt: "2027-01-07T12:00:00.000Z" }),
    buildTask({ createdAt: "2027-01-06T12:00:00.000Z" }),
    buildTask({ createdAt: "2020-01-01T12:00:00.000Z", state: "someday" }),
  ];
  expect(getAverageCollectedAgeMs(tasks, new Date("2027-01-08T12:00Z"))).toBe(1.5 * DAY_MS);
});

test("there is no average age without a collected task", () => {
  expect(getAverageCollectedAgeMs([], new Date("2027-01-08T12:00Z"))).toBeNull();
});

test("the overdue count covers open tasks whose day or time has passed", () => {
  const tasks = [
    buildTask({ dueAt: "2027-01-07T00:00" }),
    buildTask({ dueAt: "2027-01-08T09:00", hasTime: true }),
    buildTask({ dueAt: "2027-01-08T00:00" }),
    buildTask({ dueAt: "2027-01-07T00:00", state: "done" }),
  ];
  expect(countOverdueTasks(tasks, "2027-01-08T09:41")).toBe(2);
});
