import type { Instant } from "../dates/local-date";
import type { Task, TaskChange, TaskRecord, Tombstone } from "./model";

export type VersionedRecord = { id: string; updatedAt: Instant };

/** Computes a changed record's timestamp from its previous one. */
export type TimestampSource = (previous: Instant) => Instant;

/** Returns `max(now, previous + 1 ms)`, so an edit beats the version it was made on. */
export function getNextTimestamp(previous: Instant, now: Date): Instant {
  return new Date(Math.max(now.getTime(), Date.parse(previous) + 1)).toISOString();
}

/** Returns `first` on a tie. */
export function selectLaterVersion<Value extends VersionedRecord>(
  first: Value | undefined,
  second: Value,
): Value {
  return first && first.updatedAt >= second.updatedAt ? first : second;
}

export function toTaskRecord({ subtasks, repeatRule, ...record }: Task): TaskRecord {
  return record;
}

/** Lists the fields that differ between two versions of a record, except `updatedAt`. */
export function listChangedFields<Value extends VersionedRecord>(
  before: Value,
  after: Value,
): (keyof Value)[] {
  return (Object.keys(after) as (keyof Value)[]).filter(
    (field) =>
      field !== "updatedAt" &&
      before[field] !== after[field] &&
      JSON.stringify(before[field]) !== JSON.stringify(after[field]),
  );
}

/** Returns `before` itself if nothing changed, otherwise `after` with a new `updatedAt`. */
export function stampRecord<Value extends VersionedRecord>(
  before: Value | null | undefined,
  after: Value,
  tombstones: ReadonlyMap<string, Tombstone>,
  getTimestamp: TimestampSource,
): Value {
  if (before && listChangedFields(before, after).length === 0) return before;
  const previous = before?.updatedAt ?? tombstones.get(after.id)?.deletedAt ?? after.updatedAt;
  return { ...after, updatedAt: getTimestamp(previous) };
}

/** Stamps the task, its subtasks and its rule separately. Returns `before` if none changed. */
export function stampTask(
  before: Task | undefined,
  after: Task,
  tombstones: ReadonlyMap<string, Tombstone>,
  getTimestamp: TimestampSource,
): Task {
  const previousSubtasks = new Map(before?.subtasks.map((subtask) => [subtask.id, subtask]));
  const stamped: Task = {
    ...stampRecord(before && toTaskRecord(before), toTaskRecord(after), tombstones, getTimestamp),
    subtasks: after.subtasks.map((subtask) =>
      stampRecord(previousSubtasks.get(subtask.id), subtask, tombstones, getTimestamp),
    ),
    repeatRule:
      after.repeatRule &&
      stampRecord(before?.repeatRule, after.repeatRule, tombstones, getTimestamp),
  };
  return before && listChangedFields(before, stamped).length === 0 ? before : stamped;
}

/** Lists the separately versioned records that make up `task`. */
export function listTaskParts(
  task: Task,
): (VersionedRecord & { recordType: Tombstone["recordType"] })[] {
  const describePart = (recordType: Tombstone["recordType"], record: VersionedRecord) => ({
    recordType,
    id: record.id,
    updatedAt: record.updatedAt,
  });
  return [
    describePart("task", task),
    ...task.subtasks.map((subtask) => describePart("subtask", subtask)),
    ...(task.repeatRule ? [describePart("repeatRule", task.repeatRule)] : []),
  ];
}

/** Creates a tombstone for each record that the change removes. */
export function createTombstones(
  { before, after }: TaskChange,
  getTimestamp: TimestampSource,
): Tombstone[] {
  if (!before) return [];
  const remainingIds = new Set(after ? listTaskParts(after).map((part) => part.id) : []);
  return listTaskParts(before)
    .filter((part) => !remainingIds.has(part.id))
    .map(({ id, recordType, updatedAt }) => ({
      id,
      recordType,
      taskId: before.id,
      remoteShareId: recordType === "task" ? before.remoteShareId : null,
      deletedAt: getTimestamp(updatedAt),
    }));
}
