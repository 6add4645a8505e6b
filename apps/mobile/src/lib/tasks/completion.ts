import { getDatePart, toLocalDate } from "../dates/local-date";
import { deriveId } from "../ids";
import { isShareCancelledByCompletion, removeDelegation } from "./delegation";
import type { RepeatRule, Task } from "./model";
import { isOpen } from "./queries";
import { getNextOccurrence } from "./recurrence";
import { setDueAt } from "./scheduling";
import { sortSubtasks } from "./subtasks";

/**
 * Returns the tasks to save: the done task or, for a repeating task with an occurrence left, the
 * advanced task and its done copy. A task that is already completed gives none.
 */
export function completeTask(task: Task, now: Date): Task[] {
  if (!isOpen(task)) return [];
  const completionCount = task.completionCount + 1;
  const doneTask: Task = {
    ...task,
    state: "done",
    previousState: task.state,
    completedAt: now.toISOString(),
    completionCount,
    snoozedUntil: null,
  };

  const rule = task.repeatRule;
  const today = toLocalDate(now);
  const dueDate = getDatePart(task.dueAt ?? today);
  const nextDueAt = rule && getNextOccurrence(rule, dueDate > today ? dueDate : today);
  if (!rule || !nextDueAt) return [doneTask];

  // Only one occurrence is ever shared, so the share stays with the done copy.
  const nextTask: Task = {
    ...removeDelegation(task),
    state: "scheduled",
    completionCount,
    subtasks: task.subtasks.map((subtask) => ({ ...subtask, done: false })),
  };
  return [setDueAt(nextTask, nextDueAt, rule.anchorHasTime), createDoneCopy(doneTask, rule)];
}

export function archiveTask(task: Task): Task {
  return { ...task, state: "archived" };
}

/** Reopens a completed task. A done copy becomes a separate, non-repeating task with `newId`. */
export function restoreTask(task: Task, newId: string): Task {
  if (isOpen(task)) return task;
  const reopened: Task = {
    ...(task.occurrenceOf ? copyTask(task, newId) : task),
    state: task.previousState ?? "collected",
    previousState: null,
    completedAt: null,
    occurrenceOf: null,
  };
  return isShareCancelledByCompletion(task)
    ? { ...removeDelegation(reopened), state: "collected" }
    : reopened;
}

function createDoneCopy(doneTask: Task, { freq, interval, weekdays }: RepeatRule): Task {
  // Derived, so that a duplicate event or a second device records the occurrence only once.
  const copyId = deriveId("done-copy", doneTask.id, doneTask.completionCount);
  return {
    ...archiveTask(copyTask(doneTask, copyId)),
    occurrenceOf: { taskId: doneTask.id, freq, interval, weekdays },
  };
}

function copyTask(task: Task, copyId: string): Task {
  const subtasks = task.subtasks.map((subtask) => ({
    ...subtask,
    id: deriveId("subtask", copyId, subtask.id),
  }));
  return { ...task, id: copyId, subtasks: sortSubtasks(subtasks), repeatRule: null };
}
