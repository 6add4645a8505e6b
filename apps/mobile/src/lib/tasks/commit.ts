import { mergeIntoOrder } from "../merge-into-order";
import type { Person, Task, TaskChange, Tombstone } from "./model";
import { createTaskComparator } from "./ordering";

export type CommitOrigin = "user" | "share" | "sync" | "import";

/** Everything that one action changed. It is applied and saved as a whole. */
export type Commit = {
  origin: CommitOrigin;
  changes: TaskChange[];
  people: Person[];
  tombstones: Tombstone[];
  /** Ids of deleted records that this commit brings back. */
  removedTombstoneIds: string[];
};

export type TasksState = {
  /** Every task that is not archived, by id. */
  activeTasks: ReadonlyMap<string, Task>;
  /** The active tasks in the List's order. An unchanged task keeps its object identity. */
  orderedTasks: readonly Task[];
  /** Until `isArchiveLoaded`, only the tasks archived since launch. */
  archivedTasks: ReadonlyMap<string, Task>;
  isArchiveLoaded: boolean;
  people: ReadonlyMap<string, Person>;
  tombstones: ReadonlyMap<string, Tombstone>;
};

export function applyCommit(state: TasksState, commit: Commit): TasksState {
  const changedIds = commit.changes.map((change) => change.id);
  const savedTasks = commit.changes.flatMap((change) => change.after ?? []);
  const savedActiveTasks = savedTasks.filter((task) => task.state !== "archived");
  const savedArchivedTasks = savedTasks.filter((task) => task.state === "archived");

  const people = updateMap(state.people, commit.people, []);
  const activeTasks = updateMap(state.activeTasks, savedActiveTasks, changedIds);

  let { orderedTasks } = state;
  if (people !== state.people) {
    orderedTasks = [...activeTasks.values()].sort(createTaskComparator(people));
  } else if (activeTasks !== state.activeTasks) {
    const replacedTasks = new Set(commit.changes.map((change) => change.before));
    const unchangedTasks = orderedTasks.filter((task) => !replacedTasks.has(task));
    orderedTasks = mergeIntoOrder(unchangedTasks, savedActiveTasks, createTaskComparator(people));
  }

  return {
    ...state,
    activeTasks,
    orderedTasks,
    people,
    archivedTasks: updateMap(state.archivedTasks, savedArchivedTasks, changedIds),
    tombstones: updateMap(state.tombstones, commit.tombstones, commit.removedTombstoneIds),
  };
}

export function indexById<Value extends { id: string }>(
  records: Iterable<Value>,
): Map<string, Value> {
  const recordsById = new Map<string, Value>();
  for (const record of records) recordsById.set(record.id, record);
  return recordsById;
}

/** Removes `removedIds`, then adds `savedRecords`. Returns `records` itself if nothing changes. */
function updateMap<Value extends { id: string }>(
  records: ReadonlyMap<string, Value>,
  savedRecords: Value[],
  removedIds: string[],
): ReadonlyMap<string, Value> {
  if (savedRecords.length === 0 && !removedIds.some((id) => records.has(id))) return records;
  const updated = new Map(records);
  for (const id of removedIds) updated.delete(id);
  for (const record of savedRecords) updated.set(record.id, record);
  return updated;
}
