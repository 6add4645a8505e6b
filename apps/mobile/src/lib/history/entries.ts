import { findPartitionIndex } from "../binary-search";
import { createLocalDateConverter, type LocalDate } from "../dates/local-date";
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

type Completion = Pick<HistoryEntry, "task" | "completedAtMs">;

export type HistoryDay = { date: LocalDate; taskCount: number };

/** Returns the entries of `tasks`, newest first. */
export function createEntries(tasks: Iterable<Task>): HistoryEntry[] {
  const convertToLocalDate = createLocalDateConverter();
  return Array.from(tasks, (task) => ({
    task,
    completedAtMs: Date.parse(task.completedAt ?? task.createdAt),
  }))
    .sort(compareCompletions)
    .map(({ task, completedAtMs }) => ({
      task,
      completedAtMs,
      date: convertToLocalDate(completedAtMs),
      searchText: normalizeSearchText(task.note ? `${task.title}\n${task.note}` : task.title),
    }));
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
  return mergeIntoOrder<HistoryEntry>(
    unchangedEntries,
    createEntries(addedTasks),
    compareCompletions,
  );
}

/** Returns the day whose first entry is at `index`, or `null` if that entry continues a day. */
export function getDayStartingAt(
  entries: readonly HistoryEntry[],
  index: number,
): HistoryDay | null {
  const date = entries[index]?.date;
  if (date === undefined || date === entries[index - 1]?.date) return null;
  return { date, taskCount: findPartitionIndex(entries, (entry) => entry.date >= date) - index };
}

function compareCompletions(first: Completion, second: Completion): number {
  return second.completedAtMs - first.completedAtMs || (first.task.id < second.task.id ? -1 : 1);
}

function isArchived(task: Task | null): task is Task {
  return task?.state === "archived";
}
