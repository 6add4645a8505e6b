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
import type { RepeatRule, Task } from "../tasks/model";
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

/** Overdue tasks often share a rule, and recurrence arithmetic is the slowest part of planning. */
type CachingQuery = OccurrenceQuery & { nextDates: Map<string, LocalDate | null> };

type DateBound = { date: LocalDate; isInclusive: boolean };

/** A shared task's reminder fires on the recipient's device, not on the sender's. */
export function hasReminder(task: Task | null | undefined): task is TaskWithReminder {
  if (!task?.reminderOn || task.dueAt === null || !isOpen(task)) return false;
  return task.state !== "delegated" || task.remoteShareId === null;
}

/** Lists the occurrences nearest to `query.now`, in time order. */
export function listOccurrences(tasks: readonly Task[], options: OccurrenceQuery): Occurrence[] {
  const query: CachingQuery = { ...options, nextDates: new Map() };
  const queue = listInitialOccurrences(tasks, query);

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

/** Lists at most one occurrence per task, in time order. */
function listInitialOccurrences(tasks: readonly Task[], query: CachingQuery): Occurrence[] {
  const { now, limit } = query;
  const occurrences = tasks
    .filter(hasReminder)
    .flatMap((task) => findFirstOccurrence(task, query) ?? []);
  const started = occurrences.filter(({ remindAt }) => remindAt <= now).sort(compareOccurrences);
  const upcoming = [
    ...occurrences.filter(({ remindAt }) => remindAt > now),
    // A started occurrence past `limit` is omitted, but its task's next occurrence is not.
    ...started.slice(0, -limit).flatMap(({ task }) => findLaterOccurrence(task, now, query) ?? []),
  ].sort(compareOccurrences);
  return [...started.slice(-limit), ...upcoming.slice(0, limit)];
}

function findFirstOccurrence(task: TaskWithReminder, query: CachingQuery): Occurrence | null {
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
  query: CachingQuery,
): Occurrence | null {
  const rule = task.repeatRule;
  if (!rule) return null;
  const anchorTime = getTimePart(rule.anchorAt);
  const reminderTime = rule.anchorHasTime ? anchorTime : query.defaultReminderTime;
  const dueDate = getDatePart(task.dueAt);
  const afterDate = getDatePart(after);
  const lowerBound: DateBound =
    dueDate >= afterDate
      ? { date: dueDate, isInclusive: false }
      : { date: afterDate, isInclusive: reminderTime > getTimePart(after) };
  const date = findNextDate(rule, lowerBound, query);
  if (date === null || date > query.lastRepeatDate) return null;
  return createOccurrence(task, joinDateTime(date, anchorTime), rule.anchorHasTime, query);
}

function findNextDate(
  rule: RepeatRule,
  { date, isInclusive }: DateBound,
  { nextDates }: CachingQuery,
): LocalDate | null {
  const { freq, interval, weekdays, endsAt, anchorAt } = rule;
  const key = [freq, interval, weekdays, endsAt, getDatePart(anchorAt), date, isInclusive].join(
    " ",
  );
  if (!nextDates.has(key)) {
    const dueAt = getNextOccurrence(rule, isInclusive ? addToDate(date, -1, "day") : date);
    nextDates.set(key, dueAt && getDatePart(dueAt));
  }
  return nextDates.get(key) ?? null;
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
