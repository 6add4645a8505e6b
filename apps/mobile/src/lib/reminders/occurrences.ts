import {
  addToDate,
  getDatePart,
  getTimePart,
  joinDateTime,
  toLocalDateTime,
  type LocalDate,
  type LocalDateTime,
  type LocalTime,
} from "../dates/local-date";
import type { Task } from "../tasks/model";
import { compareStrings } from "../tasks/ordering";
import { isOpen } from "../tasks/queries";
import { getNextOccurrence } from "../tasks/recurrence";

export type TaskWithReminder = Task & { dueAt: LocalDateTime };

export type Occurrence = {
  task: TaskWithReminder;
  dueAt: LocalDateTime;
  hasTime: boolean;
  /** The time of the first reminder. A string, so that sorting 10,000 tasks parses no date. */
  remindAt: LocalDateTime;
};

export type OccurrenceQuery = {
  now: LocalDateTime;
  /** An occurrence whose first reminder is earlier than this has no repeat left. */
  earliestRemindAt: LocalDateTime;
  /** Limits the later occurrences of a repeating task, but not its current one. */
  lastRepeatDate: LocalDate;
  defaultReminderTime: LocalTime;
  /** Applies separately to the occurrences before and after `now`. */
  limit: number;
};

/** A shared task rings on the recipient's device, not on the sender's. */
export function hasReminder(task: Task | null | undefined): task is TaskWithReminder {
  if (!task?.reminderOn || task.dueAt === null || !isOpen(task)) return false;
  return task.state !== "delegated" || task.remoteShareId === null;
}

/** Lists the occurrences nearest to `query.now`, in time order. */
export function listOccurrences(tasks: readonly Task[], query: OccurrenceQuery): Occurrence[] {
  const firstOccurrences = tasks
    .filter(hasReminder)
    .flatMap((task) => findFirstOccurrence(task, query) ?? [])
    .sort(compareOccurrences);
  const startedCount = firstOccurrences.filter(({ remindAt }) => remindAt <= query.now).length;
  const queue = firstOccurrences.slice(
    Math.max(0, startedCount - query.limit),
    startedCount + query.limit,
  );

  // Expanding one occurrence at a time bounds the recurrence arithmetic by `limit`.
  const occurrences: Occurrence[] = [];
  let upcomingCount = 0;
  while (upcomingCount < query.limit) {
    const occurrence = queue.shift();
    if (!occurrence) break;
    occurrences.push(occurrence);
    if (occurrence.remindAt > query.now) upcomingCount += 1;

    const next = findLaterOccurrence(occurrence.task, occurrence.remindAt, query);
    if (!next) continue;
    const previousIndex = queue.findLastIndex((other) => compareOccurrences(other, next) < 0);
    queue.splice(previousIndex + 1, 0, next);
  }
  return occurrences;
}

function findFirstOccurrence(task: TaskWithReminder, query: OccurrenceQuery): Occurrence | null {
  const current = createOccurrence(task, task.dueAt, task.hasTime, query);
  if (task.snoozedUntil) current.remindAt = toLocalDateTime(new Date(task.snoozedUntil));
  return current.remindAt >= query.earliestRemindAt
    ? current
    : findLaterOccurrence(task, query.earliestRemindAt, query);
}

/** Finds the first occurrence after the task's current one whose reminder is later than `after`. */
function findLaterOccurrence(
  task: TaskWithReminder,
  after: LocalDateTime,
  query: OccurrenceQuery,
): Occurrence | null {
  const rule = task.repeatRule;
  if (!rule) return null;
  const time = rule.anchorHasTime ? getTimePart(rule.anchorAt) : query.defaultReminderTime;
  const lastElapsedDate = addToDate(getDatePart(after), time > getTimePart(after) ? -1 : 0, "day");
  const dueDate = getDatePart(task.dueAt);
  const dueAt = getNextOccurrence(rule, dueDate > lastElapsedDate ? dueDate : lastElapsedDate);
  if (dueAt === null || getDatePart(dueAt) > query.lastRepeatDate) return null;
  return createOccurrence(task, dueAt, rule.anchorHasTime, query);
}

function createOccurrence(
  task: TaskWithReminder,
  dueAt: LocalDateTime,
  hasTime: boolean,
  query: OccurrenceQuery,
): Occurrence {
  const remindAt = hasTime ? dueAt : joinDateTime(getDatePart(dueAt), query.defaultReminderTime);
  return { task, dueAt, hasTime, remindAt };
}

// The id breaks ties, so that reordering tasks does not change the plan.
function compareOccurrences(first: Occurrence, second: Occurrence): number {
  return (
    compareStrings(first.remindAt, second.remindAt) || compareStrings(first.task.id, second.task.id)
  );
}
