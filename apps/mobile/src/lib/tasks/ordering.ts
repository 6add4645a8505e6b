import { sliceEqualRange } from "../binary-search";
import { getDatePart, getMinuteOfDay, getTimePart } from "../dates/local-date";
import type { Person, Task, TaskState } from "./model";

export type TaskComparator = (first: Task, second: Task) => number;

const STATE_RANKS: Record<TaskState, number> = {
  collected: 0,
  scheduled: 1,
  someday: 2,
  delegated: 3,
  done: 4,
  archived: 5,
};

const MIN_SORT_INDEX_STEP = 1e-6;

/** The List's order. It is total, so every device shows the same sequence. */
export function createTaskComparator(people: ReadonlyMap<string, Person>): TaskComparator {
  function getPersonName(task: Task): string {
    return people.get(task.delegateId ?? "")?.displayName ?? "";
  }

  function compareWithinState(first: Task, second: Task): number {
    switch (first.state) {
      case "scheduled":
        return compareStrings(getGroupKey(first), getGroupKey(second));
      case "delegated":
        if (first.delegateId === second.delegateId) return 0;
        return (
          getPersonName(first).localeCompare(getPersonName(second)) ||
          compareStrings(getGroupKey(first), getGroupKey(second))
        );
      case "done":
      case "archived":
        return compareStrings(second.completedAt ?? "", first.completedAt ?? "");
      default:
        return 0;
    }
  }

  return (first, second) =>
    STATE_RANKS[first.state] - STATE_RANKS[second.state] ||
    compareWithinState(first, second) ||
    first.sortIndex - second.sortIndex ||
    compareStrings(first.createdAt, second.createdAt) ||
    compareStrings(first.id, second.id);
}

/** `orderedTasks` must be in the List's order. */
export function listTasksInState(orderedTasks: readonly Task[], state: TaskState): Task[] {
  return sliceEqualRange(orderedTasks, (task) => STATE_RANKS[task.state] - STATE_RANKS[state]);
}

/** A drag stays inside one group: Collected, one calendar day, Someday or one person. */
export function isSameGroup(first: Task, second: Task): boolean {
  return first.state === second.state && getGroupKey(first) === getGroupKey(second);
}

/** A scheduled task's initial `sortIndex`: time order, with date-only tasks first. */
export function getTimeSortIndex({ dueAt, hasTime }: Pick<Task, "dueAt" | "hasTime">): number {
  return dueAt && hasTime ? getMinuteOfDay(getTimePart(dueAt)) : -1;
}

/**
 * Gives `insertedTasks` the `sortIndex` values that put them at `index` in the ordered `group`.
 * Returns the tasks to save, which include neighbors only when there was no gap between them.
 */
export function insertIntoGroup(
  group: readonly Task[],
  insertedTasks: readonly Task[],
  index: number,
): Task[] {
  const gapCount = insertedTasks.length + 1;
  const lowerBound = group[index - 1]?.sortIndex ?? (group[index]?.sortIndex ?? 0) - gapCount;
  const upperBound = group[index]?.sortIndex ?? lowerBound + gapCount;
  if ((upperBound - lowerBound) / gapCount >= MIN_SORT_INDEX_STEP) {
    return distributeSortIndexes(insertedTasks, lowerBound, upperBound);
  }

  // Renumbering within one integer keeps the time order for tasks that join the day later.
  const integerPart = Math.floor(lowerBound);
  const isNeighbor = (task: Task): boolean => Math.floor(task.sortIndex) === integerPart;
  const renumberedTasks = [
    ...group.slice(0, index).filter(isNeighbor),
    ...insertedTasks,
    ...group.slice(index).filter(isNeighbor),
  ];
  return distributeSortIndexes(renumberedTasks, integerPart, integerPart + 1);
}

function distributeSortIndexes(
  tasks: readonly Task[],
  lowerBound: number,
  upperBound: number,
): Task[] {
  const step = (upperBound - lowerBound) / (tasks.length + 1);
  return tasks.map((task, index) => ({ ...task, sortIndex: lowerBound + step * (index + 1) }));
}

function getGroupKey(task: Task): string {
  if (task.state === "scheduled") return getDatePart(task.dueAt ?? "");
  return task.state === "delegated" ? (task.delegateId ?? "") : "";
}

export function compareStrings(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}
