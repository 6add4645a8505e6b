import { toLocalDate, type LocalDate } from "../dates/local-date";
import { mergeIntoOrder } from "../merge-into-order";
import { normalizeSearchText } from "../search-text";
import type { Task, TaskChange } from "../tasks/model";

/** An archived task with the values that sorting, grouping and searching need, computed once. */
export type HistoryEntry = {
  task: Task;
  completedAtMs: number;
  date: LocalDate;
  searchText: string;
};

export type HistoryDay = { date: LocalDate; taskCount: number };

/** Returns the entries of `tasks`, newest first. */
export function createEntries(tasks: Iterable<Task>): HistoryEntry[] {
  return Array.from(tasks, createEntry).sort(compareEntries);
}

/** Returns `entries` itself when `changes` touch no archived task. */
export function updateEntries(
  entries: readonly HistoryEntry[],
  changes: readonly TaskChange[],
): readonly HistoryEntry[] {
  const removedTasks = new Set(changes.map((change) => change.before).filter(isArchived));
  const addedTasks = changes.map((change) => change.after).filter(isArchived);
  if (removedTasks.size === 0 && addedTasks.length === 0) return entries;

  const unchangedEntries = entries.filter((entry) => !removedTasks.has(entry.task));
  return mergeIntoOrder(unchangedEntries, addedTasks.map(createEntry), compareEntries);
}

/** Returns the day whose first entry is at `index`, or `null` if that entry continues a day. */
export function getDayStartingAt(
  entries: readonly HistoryEntry[],
  index: number,
): HistoryDay | null {
  const date = entries[index]?.date;
  if (date === undefined || date === entries[index - 1]?.date) return null;
  let taskCount = 1;
  while (entries[index + taskCount]?.date === date) taskCount += 1;
  return { date, taskCount };
}

function createEntry(task: Task): HistoryEntry {
  const completedAt = new Date(task.completedAt ?? task.createdAt);
  return {
    task,
    completedAtMs: completedAt.getTime(),
    date: toLocalDate(completedAt),
    searchText: normalizeSearchText(task.note ? `${task.title}\n${task.note}` : task.title),
  };
}

function compareEntries(first: HistoryEntry, second: HistoryEntry): number {
  return second.completedAtMs - first.completedAtMs || (first.task.id < second.task.id ? -1 : 1);
}

function isArchived(task: Task | null): task is Task {
  return task?.state === "archived";
}
