import { trackCompletionCounts } from "./done-copies";
import { commitChanges, getLocalRecords, loadLocalRecords } from "./local-records";
import { mergeRecords } from "./merge";
import { deleteMetadata, isPastTombstoneLifetime, saveMetadata } from "./metadata";
import { decodePayload } from "./payload";
import type { SkippedRecord, SyncContext } from "./sync-context";
import { getRootId, type RecordMap, type SyncRecord } from "./sync-record";
import type { RemoteRecord } from "./sync-store";

export type RemoteChanges = {
  /** By id; `null` for a record that was deleted from the server. */
  records: Map<string, RemoteRecord | null>;
  changeToken: string;
  hasMore: boolean;
};

type DecodedChanges = {
  updates: { record: SyncRecord; changeTag: string }[];
  skippedRecords: SkippedRecord[];
  purgedIds: Set<string>;
};

/** Merges `changes` into the task store. */
export async function applyRemoteChanges(
  context: SyncContext,
  changes: RemoteChanges,
): Promise<void> {
  const { metadata, outbox } = context;
  await metadata.loadRecords([...changes.records.keys(), ...context.unconfirmed.records.keys()]);
  const decodedChanges = decodeChanges(context, changes);
  const { updates, purgedIds } = decodedChanges;
  const remoteRecords = updates.map((update) => update.record);
  const rootIds = new Set([
    ...remoteRecords.map(getRootId),
    ...[...purgedIds].flatMap((id) => metadata.records.get(id)?.rootId ?? []),
  ]);
  await loadLocalRecords(context, rootIds);

  // Nothing below awaits, so no edit interleaves, and one transaction saves records and token.
  const localRecords = getLocalRecords(context, rootIds);
  requeuePrematurePurges(context, changes, localRecords);
  const result = mergeRecords({ localRecords, outbox: outbox.records, remoteRecords, purgedIds });
  for (const id of result.supersededIds) outbox.deleteRecord(id);
  for (const record of result.uploads) outbox.putRecord(record);
  saveServerState(context, changes, decodedChanges);
  const taskChanges = commitChanges(context, localRecords, result.changes);
  trackCompletionCounts(context, taskChanges);
}

function decodeChanges(context: SyncContext, { records, hasMore }: RemoteChanges): DecodedChanges {
  const absentIds = hasMore ? [] : [...context.unconfirmed.records.keys()];
  const result: DecodedChanges = {
    updates: [],
    skippedRecords: [],
    purgedIds: new Set(absentIds.filter((id) => !records.has(id))),
  };

  for (const [id, remoteRecord] of records) {
    if (!remoteRecord) {
      result.purgedIds.add(id);
    } else if (remoteRecord.changeTag !== context.metadata.records.get(id)?.changeTag) {
      const decoded = decodePayload(id, remoteRecord.payload);
      if ("skipReason" in decoded) result.skippedRecords.push({ id, reason: decoded.skipReason });
      else result.updates.push({ record: decoded.record, changeTag: remoteRecord.changeTag });
    }
  }
  return result;
}

/**
 * CloudKit cannot delete conditionally, so the purge of a tombstone can remove a record that was
 * restored a moment earlier. A version younger than the tombstone lifetime was not the target.
 */
function requeuePrematurePurges(
  { metadata, orphans, outbox }: SyncContext,
  changes: RemoteChanges,
  localRecords: RecordMap,
): void {
  for (const record of localRecords.values()) {
    if (changes.records.get(record.id) !== null || orphans.records.has(record.id)) continue;
    const recordMetadata = metadata.records.get(record.id);
    if (recordMetadata && !isPastTombstoneLifetime(recordMetadata)) outbox.putRecord(record);
  }
}

function saveServerState(
  context: SyncContext,
  { records, changeToken }: RemoteChanges,
  { updates, skippedRecords, purgedIds }: DecodedChanges,
): void {
  for (const { record, changeTag } of updates) {
    saveMetadata(context, record, changeTag);
    context.skipped.deleteRecord(record.id);
  }
  for (const skippedRecord of skippedRecords) context.skipped.putRecord(skippedRecord);
  for (const id of purgedIds) deleteMetadata(context, id);
  for (const id of records.keys()) context.unconfirmed.deleteRecord(id);
  if (changeToken !== context.zone.getState().changeToken) context.zone.setState({ changeToken });
}
