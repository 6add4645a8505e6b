import { getDatePart, type LocalDate, type LocalDateTime } from "../dates/local-date";
import type { OpenState, Task } from "./model";

export function isOpen(task: Task): task is Task & { state: OpenState } {
  return task.state !== "done" && task.state !== "archived";
}

export type DatedTask = Task & { dueAt: LocalDateTime };

/** A due date no longer applies once the task is completed, or its recipient reports it done. */
export function hasActiveDueDate(task: Task): task is DatedTask {
  if (task.state === "delegated" && task.share?.status === "done") return false;
  return task.dueAt !== null && isOpen(task);
}

/** A timed `dueAt` is past from its minute on, a date-only one from the next day. */
export function isPastDue(
  { dueAt, hasTime }: Pick<DatedTask, "dueAt" | "hasTime">,
  now: LocalDateTime,
): boolean {
  return hasTime ? dueAt <= now : getDatePart(dueAt) < getDatePart(now);
}

export function isOverdue(task: Task, now: LocalDateTime): boolean {
  return hasActiveDueDate(task) && isPastDue(task, now);
}

/** Whether `task` is open and due on `date` or earlier. */
export function isDueBy(task: Task, date: LocalDate): boolean {
  return hasActiveDueDate(task) && getDatePart(task.dueAt) <= date;
}

export function countOpenSubtasks(task: Task): number {
  return task.subtasks.filter((subtask) => !subtask.done).length;
}
