import {
  addToDate,
  getDatePart,
  getTimePart,
  joinDateTime,
  type LocalDate,
  type LocalTime,
} from "@/lib/dates/local-date";
import type { RepeatPattern, Task } from "@/lib/tasks/model";
import { type Schedule, scheduleTask } from "@/lib/tasks/scheduling";

/** The values of the Schedule form before they are saved. */
export type ScheduleDraft = {
  date: LocalDate;
  time: LocalTime | null;
  reminderOn: boolean;
  repeat: RepeatPattern | null;
};

/** An undated task starts tomorrow, without a time and with its reminder on. */
export function createScheduleDraft(task: Task, today: LocalDate): ScheduleDraft {
  const { dueAt, hasTime, reminderOn, repeatRule: repeat } = task;
  if (!dueAt) return { date: addToDate(today, 1, "day"), time: null, reminderOn: true, repeat };
  return {
    date: getDatePart(dueAt),
    time: hasTime ? getTimePart(dueAt) : null,
    reminderOn,
    repeat,
  };
}

export function buildSchedule(
  task: Task,
  draft: ScheduleDraft,
  scope: Schedule["scope"] = "occurrence",
): Schedule {
  const { date, time, reminderOn, repeat } = draft;
  const isSeriesDateChanged = scope === "series" && date !== getDatePart(task.dueAt ?? "");
  return {
    dueAt: joinDateTime(date, time ?? undefined),
    hasTime: time !== null,
    reminderOn,
    // A series on one weekday follows its new date; `null` means the weekday of the anchor.
    repeat:
      isSeriesDateChanged && repeat?.weekdays?.length === 1
        ? { ...repeat, weekdays: null }
        : repeat,
    scope,
  };
}

/** Whether `draft` moves a task whose rule keeps its anchor, so the user must choose the scope. */
export function needsScopeChoice(task: Task, draft: ScheduleDraft): boolean {
  const { dueAt, hasTime, repeatRule } = scheduleTask(task, buildSchedule(task, draft));
  if (!repeatRule || (dueAt === task.dueAt && hasTime === task.hasTime)) return false;
  return repeatRule.anchorAt !== dueAt || repeatRule.anchorHasTime !== hasTime;
}
