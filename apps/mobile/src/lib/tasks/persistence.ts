import { DAY_MS } from "../dates/local-date";
import type { Database } from "../storage/database";
import { getHashPartition } from "../storage/hash-partition";
import { indexById, type Commit, type TasksState } from "./commit";
import { personSchema, taskSchema, tombstoneSchema, type Task, type Tombstone } from "./model";
import { createTaskComparator } from "./ordering";

export const TOMBSTONE_LIFETIME_MS = 30 * DAY_MS;

export const ACTIVE_PATH = "active";
export const ARCHIVE_PATH = "archive";
export const PEOPLE_PATH = "people";
const TOMBSTONES_PATH = "tombstones";

const ACTIVE_PARTITION_COUNT = 128;
const ARCHIVE_PARTITIONS_PER_MONTH = 8;
const TOMBSTONE_PARTITION_COUNT = 16;

export function isTombstoneExpired(tombstone: Tombstone, now: Date): boolean {
  return now.getTime() - Date.parse(tombstone.deletedAt) > TOMBSTONE_LIFETIME_MS;
}

/** Reads everything but the archive, in one round trip. */
export async function readLaunchState(database: Database): Promise<TasksState> {
  const [tasks, storedPeople, tombstones] = await Promise.all([
    database.readRecords(ACTIVE_PATH, taskSchema, ACTIVE_PARTITION_COUNT),
    database.readRecords(PEOPLE_PATH, personSchema),
    database.readRecords(TOMBSTONES_PATH, tombstoneSchema),
  ]);
  const people = indexById(storedPeople);
  return {
    activeTasks: indexById(tasks),
    orderedTasks: tasks.sort(createTaskComparator(people)),
    archivedTasks: new Map(),
    isArchiveLoaded: false,
    people,
    tombstones: indexById(tombstones),
  };
}

export function readArchivedTasks(database: Database): Promise<Task[]> {
  return database.readRecords(ARCHIVE_PATH, taskSchema);
}

export function writeCommit(database: Database, commit: Commit): void {
  for (const { before, after } of commit.changes) {
    if (before) database.deleteRecord(getTaskPartition(before), before.id);
    if (after) database.putRecord(getTaskPartition(after), after);
  }
  for (const person of commit.people) database.putRecord(PEOPLE_PATH, person);
  for (const id of commit.removedTombstoneIds) deleteTombstone(database, id);
  for (const tombstone of commit.tombstones) {
    database.putRecord(getTombstonePartition(tombstone.id), tombstone);
  }
}

/** Deletes `staleTask` from its partition, unless `currentTask` has already replaced it there. */
export function deleteStaleTask(
  database: Database,
  staleTask: Task,
  currentTask: Task | undefined,
): void {
  const partition = getTaskPartition(staleTask);
  if (currentTask && getTaskPartition(currentTask) === partition) return;
  database.deleteRecord(partition, staleTask.id);
}

export function deleteTombstone(database: Database, id: string): void {
  database.deleteRecord(getTombstonePartition(id), id);
}

function getTaskPartition(task: Task): string {
  if (task.state !== "archived") {
    return getHashPartition(ACTIVE_PATH, task.id, ACTIVE_PARTITION_COUNT);
  }
  const month = (task.completedAt ?? task.createdAt).slice(0, 7);
  return getHashPartition(`${ARCHIVE_PATH}/${month}`, task.id, ARCHIVE_PARTITIONS_PER_MONTH);
}

function getTombstonePartition(id: string): string {
  return getHashPartition(TOMBSTONES_PATH, id, TOMBSTONE_PARTITION_COUNT);
}
