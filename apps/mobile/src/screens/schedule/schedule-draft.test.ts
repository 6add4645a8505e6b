import { scheduleTask } from "@/lib/tasks/scheduling";

import { buildTask } from "../../../test/factories";
import { buildSchedule, createScheduleDraft, needsScopeChoice } from "./schedule-draft";
import { listUpcomingDates } from "./upcoming-dates";

const mondayTask = buildTask({
  dueAt: "2027-01-11T00:00",
  repeatRule: { freq: "weekly", weekdays: [1] },
});
const mondayDraft = createScheduleDraft(mondayTask, "2027-01-08");

test("the form of an undated task starts tomorrow with the reminder on", () => {
  expect(createScheduleDraft(buildTask(), "2027-01-08")).toEqual({
    date: "2027-01-09",
    time: null,
    reminderOn: true,
    repeat: null,
  });
});

test("the form of a dated task starts with its own values", () => {
  const task = buildTask({ dueAt: "2027-01-12T14:30", hasTime: true, reminderOn: false });
  expect(createScheduleDraft(task, "2027-01-08")).toEqual({
    date: "2027-01-12",
    time: "14:30",
    reminderOn: false,
    repeat: null,
  });
});

test("a new date for a repeating task needs a scope", () => {
  expect(needsScopeChoice(mondayTask, { ...mondayDraft, date: "2027-01-12" })).toBe(true);
});

test("a time of midnight for a date-only repeating task needs a scope", () => {
  expect(needsScopeChoice(mondayTask, { ...mondayDraft, time: "00:00" })).toBe(true);
});

test("a changed reminder needs no scope", () => {
  expect(needsScopeChoice(mondayTask, { ...mondayDraft, reminderOn: true })).toBe(false);
});

test("a new date with a new cadence needs no scope", () => {
  const repeat = { freq: "daily", interval: 1, weekdays: null, endsAt: null } as const;
  expect(needsScopeChoice(mondayTask, { ...mondayDraft, date: "2027-01-12", repeat })).toBe(false);
});

test("moving a Monday series to a Tuesday makes it repeat on Tuesdays", () => {
  const schedule = buildSchedule(mondayTask, { ...mondayDraft, date: "2027-01-12" }, "series");
  expect(listUpcomingDates(scheduleTask(mondayTask, schedule), "2027-01-08", 2)).toEqual([
    "2027-01-12",
    "2027-01-19",
  ]);
});

test("moving one Monday occurrence to a Tuesday keeps the later Mondays", () => {
  const schedule = buildSchedule(mondayTask, { ...mondayDraft, date: "2027-01-12" }, "occurrence");
  expect(listUpcomingDates(scheduleTask(mondayTask, schedule), "2027-01-08", 2)).toEqual([
    "2027-01-12",
    "2027-01-18",
  ]);
});
