import { formatCalendarDay, formatTime } from "@/lib/dates/format";
import {
  addToDate,
  getDatePart,
  getTimePart,
  joinDateTime,
  type LocalDate,
  type LocalDateTime,
} from "@/lib/dates/local-date";
import type { Task } from "@/lib/tasks/model";
import { compareStrings } from "@/lib/tasks/ordering";
import { type DatedTask, isDueBy, isOverdue } from "@/lib/tasks/queries";

export const MAX_WIDGET_TASK_COUNT = 5;

const SNAPSHOT_VERSION = 1;
const SNAPSHOT_DAY_COUNT = 14;
const MAX_DUE_TIME_ENTRY_COUNT = 48;

export type WidgetTask = Pick<Task, "id" | "title" | "completionCount"> & {
  /** "Yesterday" or "2:30 PM". Empty for a task that is due today without a time. */
  dueLabel: string;
  isOverdue: boolean;
};

/** What a widget displays from `startsAt` until the next entry starts. */
export type WidgetEntry = {
  startsAt: LocalDateTime;
  /** Open tasks due on that day or earlier. `tasks` holds the first five. */
  dueCount: number;
  overdueCount: number;
  collectedCount: number;
  tasks: WidgetTask[];
};

/** Decoded by targets/widget/WidgetSnapshot.swift. */
export type WidgetSnapshot = {
  version: typeof SNAPSHOT_VERSION;
  expiresAt: LocalDateTime;
  /** In time order. The first one is current. */
  entries: WidgetEntry[];
};

/**
 * Builds an entry for `now`, and one for each coming midnight and due time, so that a widget stays
 * correct while the app is not running.
 */
export function buildWidgetSnapshot(
  orderedTasks: readonly Task[],
  now: LocalDateTime,
): WidgetSnapshot {
  const today = getDatePart(now);
  const lastDate = addToDate(today, SNAPSHOT_DAY_COUNT - 1, "day");
  const tasksByDate = groupByDueDate(orderedTasks, lastDate);
  const collectedCount = orderedTasks.filter((task) => task.state === "collected").length;
  const startTimes = new Set([now, ...listMidnights(today), ...listDueTimes(tasksByDate, now)]);

  return {
    version: SNAPSHOT_VERSION,
    expiresAt: joinDateTime(addToDate(lastDate, 1, "day")),
    entries: [...startTimes].sort().map((time) => buildEntry(tasksByDate, time, collectedCount)),
  };
}

/** Groups the open tasks due by `lastDate`. Dates ascend, and each keeps the List's order. */
function groupByDueDate(tasks: readonly Task[], lastDate: LocalDate): Map<LocalDate, DatedTask[]> {
  const tasksByDate = new Map<LocalDate, DatedTask[]>();
  const dueTasks = tasks.filter((task): task is DatedTask => isDueBy(task, lastDate));
  for (const task of dueTasks) {
    const date = getDatePart(task.dueAt);
    const group = tasksByDate.get(date) ?? [];
    group.push(task);
    tasksByDate.set(date, group);
  }
  return new Map([...tasksByDate].sort(([first], [second]) => compareStrings(first, second)));
}

function listMidnights(today: LocalDate): LocalDateTime[] {
  return Array.from({ length: SNAPSHOT_DAY_COUNT - 1 }, (_, index) =>
    joinDateTime(addToDate(today, index + 1, "day")),
  );
}

function listDueTimes(
  tasksByDate: Map<LocalDate, DatedTask[]>,
  now: LocalDateTime,
): LocalDateTime[] {
  const dueTimes = [...tasksByDate.values()]
    .flat()
    .filter((task) => task.hasTime && task.dueAt > now)
    .map((task) => task.dueAt);
  return [...new Set(dueTimes)].sort().slice(0, MAX_DUE_TIME_ENTRY_COUNT);
}

function buildEntry(
  tasksByDate: Map<LocalDate, DatedTask[]>,
  startsAt: LocalDateTime,
  collectedCount: number,
): WidgetEntry {
  const entryDate = getDatePart(startsAt);
  const firstTasks: DatedTask[] = [];
  let dueCount = 0;
  for (const [date, tasks] of tasksByDate) {
    if (date > entryDate) break;
    dueCount += tasks.length;
    firstTasks.push(...tasks.slice(0, MAX_WIDGET_TASK_COUNT - firstTasks.length));
  }
  const upcomingTasks = tasksByDate.get(entryDate)?.filter((task) => !isOverdue(task, startsAt));

  return {
    startsAt,
    dueCount,
    overdueCount: dueCount - (upcomingTasks?.length ?? 0),
    collectedCount,
    tasks: firstTasks.map((task) => ({
      id: task.id,
      title: task.title,
      completionCount: task.completionCount,
      dueLabel: formatDueLabel(task, entryDate),
      isOverdue: isOverdue(task, startsAt),
    })),
  };
}

function formatDueLabel({ dueAt, hasTime }: DatedTask, today: LocalDate): string {
  if (getDatePart(dueAt) < today) return formatCalendarDay(getDatePart(dueAt), today);
  return hasTime ? formatTime(getTimePart(dueAt)) : "";
}
