import { toLocalDate, type LocalDate } from "../dates/local-date";
import type { Task, TaskChange } from "../tasks/model";
import { normalizeSearchText } from "./search-text";

/** An archived task with the values that sorting, grouping and searching need, computed once. */
export type HistoryEntry = {
  type: "task";
  task: Task;
  completedAtMs: number;
  date: LocalDate;
  searchText: string;
};

export type DayHeader = { type: "day"; date: LocalDate; taskCount: number };

export type HistoryItem = DayHeader | HistoryEntry;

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
  return [...unchangedEntries, ...addedTasks.map(createEntry)].sort(compareEntries);
}

/** Inserts a header before the entries of each day. */
export function groupEntriesByDay(entries: readonly HistoryEntry[]): HistoryItem[] {
  const items: HistoryItem[] = [];
  let header: DayHeader | undefined;
  for (const entry of entries) {
    if (header?.date !== entry.date) {
      header = { type: "day", date: entry.date, taskCount: 0 };
      items.push(header);
    }
    header.taskCount += 1;
    items.push(entry);
  }
  return items;
}

function createEntry(task: Task): HistoryEntry {
  const completedAt = new Date(task.completedAt ?? task.createdAt);
  return {
    type: "task",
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
