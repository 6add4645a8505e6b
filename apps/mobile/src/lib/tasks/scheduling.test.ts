import { buildTask } from "../../../test/factories";
import type { RepeatPattern } from "./model";
import {
  clearTaskDate,
  deferTask,
  moveTaskToDay,
  scheduleTask,
  setRepeatPattern,
} from "./scheduling";

const WEEKLY: RepeatPattern = { freq: "weekly", interval: 1, weekdays: null, endsAt: null };
const TUESDAY_AT_TEN = { dueAt: "2027-01-12T10:00", hasTime: true, reminderOn: true };

function buildWeeklyTask() {
  return buildTask({
    dueAt: "2027-01-08T09:00",
    hasTime: true,
    reminderOn: true,
    repeatRule: WEEKLY,
  });
}

test.each([
  ["day", "2027-02-01T00:00"],
  ["week", "2027-02-07T00:00"],
  ["month", "2027-02-28T00:00"],
  ["year", "2028-01-31T00:00"],
] as const)("deferring by a %s on January 31 gives %s", (preset, dueAt) => {
  expect(deferTask(buildTask(), preset, "2027-01-31")).toMatchObject({
    state: "scheduled",
    dueAt,
    hasTime: false,
  });
});

test("deferring to someday removes the date", () => {
  expect(deferTask(buildWeeklyTask(), "someday", "2027-01-08")).toMatchObject({
    state: "someday",
    dueAt: null,
  });
});

test("deferring leaves the reminder as it was", () => {
  expect(deferTask(buildWeeklyTask(), "day", "2027-01-08").reminderOn).toBe(true);
});

test("a delegated task stays delegated when it gets a date", () => {
  expect(scheduleTask(buildTask({ delegateId: "jonas" }), TUESDAY_AT_TEN)).toMatchObject({
    state: "delegated",
    dueAt: "2027-01-12T10:00",
  });
});

test("rescheduling one occurrence keeps the anchor", () => {
  const task = scheduleTask(buildWeeklyTask(), TUESDAY_AT_TEN);
  expect(task.repeatRule?.anchorAt).toBe("2027-01-08T09:00");
});

test("rescheduling the series moves the anchor", () => {
  const task = scheduleTask(buildWeeklyTask(), { ...TUESDAY_AT_TEN, scope: "series" });
  expect(task.repeatRule?.anchorAt).toBe("2027-01-12T10:00");
});

test("changing the cadence moves the anchor", () => {
  const repeat = { ...WEEKLY, interval: 2 };
  const task = scheduleTask(buildWeeklyTask(), { ...TUESDAY_AT_TEN, repeat });
  expect(task.repeatRule?.anchorAt).toBe("2027-01-12T10:00");
});

test("changing only the end date keeps a month-end anchor", () => {
  const task = buildTask({
    dueAt: "2027-02-28T00:00",
    repeatRule: { freq: "monthly", anchorAt: "2027-01-31T00:00" },
  });
  const pattern = { ...task.repeatRule!, endsAt: "2027-12-31" };
  expect(setRepeatPattern(task, pattern, "2027-02-01").repeatRule?.anchorAt).toBe(
    "2027-01-31T00:00",
  );
});

test("a repeat on an undated task schedules its first occurrence", () => {
  const task = setRepeatPattern(buildTask(), { ...WEEKLY, weekdays: [1] }, "2027-01-08");
  expect(task).toMatchObject({ state: "scheduled", dueAt: "2027-01-11T00:00" });
});

test("moving a task to another day keeps its time", () => {
  expect(moveTaskToDay(buildWeeklyTask(), "2027-01-09").dueAt).toBe("2027-01-09T09:00");
});

test("a new date ends a snooze", () => {
  const task = { ...buildWeeklyTask(), snoozedUntil: "2027-01-08T15:00:00.000Z" };
  expect(moveTaskToDay(task, "2027-01-09").snoozedUntil).toBeNull();
});

test("clearing the date collects the task without its schedule", () => {
  expect(clearTaskDate(buildWeeklyTask())).toMatchObject({
    state: "collected",
    dueAt: null,
    reminderOn: false,
    repeatRule: null,
  });
});
