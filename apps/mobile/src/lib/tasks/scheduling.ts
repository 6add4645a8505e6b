import {
  addToDate,
  getTimePart,
  joinDateTime,
  type DateUnit,
  type LocalDate,
  type LocalDateTime,
} from "../dates/local-date";
import { deriveId } from "../ids";
import type { RepeatCadence, RepeatPattern, Task } from "./model";
import { getTimeSortIndex } from "./ordering";
import { getFirstOccurrence } from "./recurrence";

export type DeferPreset = DateUnit | "someday";

export type Schedule = {
  dueAt: LocalDateTime;
  hasTime: boolean;
  reminderOn: boolean;
  /** Omitted keeps the task's repeat rule; `null` removes it. */
  repeat?: RepeatPattern | null;
  /** `series` also moves the repeat rule's anchor. The default is `occurrence`. */
  scope?: "occurrence" | "series";
};

export function deferTask(task: Task, preset: DeferPreset, today: LocalDate): Task {
  if (preset === "someday") return removeDueAt(task, "someday");
  return setDueAt(task, joinDateTime(addToDate(today, 1, preset)), false);
}

export function scheduleTask(task: Task, schedule: Schedule): Task {
  const { dueAt, hasTime, reminderOn, repeat = task.repeatRule, scope } = schedule;
  const scheduled = { ...setDueAt(task, dueAt, hasTime), reminderOn };
  const unanchored = scope === "series" ? { ...scheduled, repeatRule: null } : scheduled;
  return applyPattern(unanchored, repeat, dueAt);
}

/** Moves the current occurrence to `date` and keeps its time. */
export function moveTaskToDay(task: Task, date: LocalDate): Task {
  const dueAt = task.dueAt ? joinDateTime(date, getTimePart(task.dueAt)) : joinDateTime(date);
  return setDueAt(task, dueAt, task.hasTime);
}

export function clearTaskDate(task: Task): Task {
  return { ...removeDueAt(task, "collected"), reminderOn: false, repeatRule: null };
}

/** Sets or removes the repeat rule. An undated task is scheduled for its first occurrence. */
export function setRepeatPattern(
  task: Task,
  pattern: RepeatPattern | null,
  today: LocalDate,
): Task {
  if (!pattern) return { ...task, repeatRule: null };
  if (task.dueAt) return applyPattern(task, pattern, task.dueAt);

  const dueAt = getFirstOccurrence(pattern, today);
  return applyPattern(setDueAt(task, dueAt, false), pattern, dueAt);
}

/** Moves the current occurrence. A delegated task stays delegated, and a completed one reopens. */
export function setDueAt(task: Task, dueAt: LocalDateTime, hasTime: boolean): Task {
  const scheduled = setOpenState(task, "scheduled");
  if (dueAt === task.dueAt && hasTime === task.hasTime) return scheduled;
  const sortIndex =
    scheduled.state === "scheduled" ? getTimeSortIndex({ dueAt, hasTime }) : task.sortIndex;
  return { ...scheduled, dueAt, hasTime, sortIndex, snoozedUntil: null };
}

function removeDueAt(task: Task, state: "collected" | "someday"): Task {
  return { ...setOpenState(task, state), dueAt: null, hasTime: false, snoozedUntil: null };
}

function setOpenState(task: Task, state: "collected" | "scheduled" | "someday"): Task {
  if (task.state === "delegated") return task;
  return { ...task, state, previousState: null, completedAt: null, delegateId: null };
}

/** The anchor moves to `dueAt` unless the task already repeats with the same cadence. */
function applyPattern(task: Task, pattern: RepeatPattern | null, dueAt: LocalDateTime): Task {
  if (!pattern) return { ...task, repeatRule: null };
  const cadence = normalizeCadence(pattern);
  const { endsAt } = pattern;
  if (task.repeatRule && isSameCadence(task.repeatRule, cadence)) {
    return { ...task, repeatRule: { ...task.repeatRule, endsAt } };
  }
  return {
    ...task,
    repeatRule: {
      // Derived, so that rules set on two devices are one record.
      id: deriveId("repeat-rule", task.id),
      updatedAt: task.updatedAt,
      ...cadence,
      endsAt,
      anchorAt: dueAt,
      anchorHasTime: task.hasTime,
    },
  };
}

function normalizeCadence({ freq, interval, weekdays }: RepeatCadence): RepeatCadence {
  const hasWeekdays = freq === "weekly" && weekdays?.length;
  return { freq, interval, weekdays: hasWeekdays ? [...new Set(weekdays)].sort() : null };
}

function isSameCadence(first: RepeatCadence, second: RepeatCadence): boolean {
  return (
    first.freq === second.freq &&
    first.interval === second.interval &&
    first.weekdays?.join() === second.weekdays?.join()
  );
}
