import type { Instant } from "../dates/local-date";
import { compareStrings } from "../tasks/ordering";
import { getNextTimestamp } from "../tasks/versioning";
import { isChildRecord, syncRecordSchema, type RecordMap, type SyncRecord } from "./sync-record";

export type MergeInput = {
  /** This device's live records of every affected task and person. */
  localRecords: RecordMap;
  /** Local changes that the server has not confirmed. */
  outbox: RecordMap;
  remoteRecords: readonly SyncRecord[];
  /** Previously synced records that no longer exist on the server. */
  purgedIds: ReadonlySet<string>;
};

export type MergeResult = {
  /** The new local version of each changed record; `null` removes it without a tombstone. */
  changes: Map<string, SyncRecord | null>;
  /** Outbox entries that the server already has, or that lost to a later version. */
  supersededIds: string[];
  /** Records to add to the outbox, after `supersededIds` are removed. */
  uploads: SyncRecord[];
};

/**
 * Orders two versions of a record; positive if `first` wins. The later timestamp wins. In a tie, a
 * live record beats a tombstone, and then the content decides.
 */
export function compareVersions(first: SyncRecord, second: SyncRecord): number {
  return (
    compareStrings(getTimestamp(first), getTimestamp(second)) ||
    Number(second.type === "tombstone") - Number(first.type === "tombstone") ||
    compareStrings(toCanonicalJson(first), toCanonicalJson(second))
  );
}

/**
 * Only a record in the outbox competes with the server's version. Any other local record is a copy
 * of an earlier server version, so every device with an empty outbox ends with the server's state.
 */
export function mergeRecords(input: MergeInput): MergeResult {
  const { localRecords, outbox, remoteRecords, purgedIds } = input;
  const changes = new Map<string, SyncRecord | null>();
  const supersededIds: string[] = [];

  for (const remoteRecord of remoteRecords) {
    const pendingRecord = outbox.get(remoteRecord.id);
    const order = pendingRecord ? compareVersions(remoteRecord, pendingRecord) : 1;
    if (order > 0) changes.set(remoteRecord.id, remoteRecord);
    if (order >= 0 && pendingRecord) supersededIds.push(remoteRecord.id);
  }

  const uploads = restoreChildren(localRecords, changes);
  for (const child of uploads) changes.set(child.id, child);

  for (const record of localRecords.values()) {
    if (!purgedIds.has(record.id)) continue;
    if (isKeptAfterPurge(record, input)) uploads.push(record);
    else changes.set(record.id, null);
  }
  return { changes, supersededIds, uploads };
}

/** A task whose edit beats its deletion keeps the children that were deleted along with it. */
function restoreChildren(localRecords: RecordMap, changes: MergeResult["changes"]): SyncRecord[] {
  return [...localRecords.values()].filter(isChildRecord).flatMap((child) => {
    const tombstone = changes.get(child.id);
    if (tombstone?.type !== "tombstone" || tombstone.taskDeletedAt === null) return [];
    const task = changes.get(child.taskId) ?? localRecords.get(child.taskId);
    if (task?.type !== "task" || task.updatedAt < tombstone.taskDeletedAt) return [];
    const { deletedAt } = tombstone;
    return { ...child, updatedAt: getNextTimestamp(deletedAt, new Date(deletedAt)) };
  });
}

/**
 * A purge has no timestamp to compete with, so a record with a pending edit is kept, and a kept
 * task keeps its children. The app never deletes a person.
 */
function isKeptAfterPurge(record: SyncRecord, { outbox, purgedIds }: MergeInput): boolean {
  if (record.type === "person" || outbox.has(record.id)) return true;
  return (
    isChildRecord(record) &&
    purgedIds.has(record.taskId) &&
    outbox.get(record.taskId)?.type === "task"
  );
}

function getTimestamp(record: SyncRecord): Instant {
  return record.type === "tombstone" ? record.deletedAt : record.updatedAt;
}

/** Parsing puts the keys in the schema's order. */
function toCanonicalJson(record: SyncRecord): string {
  return JSON.stringify(syncRecordSchema.parse(record));
}
