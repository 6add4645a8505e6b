import { compareStrings } from "../tasks/ordering";
import type { Undo } from "../tasks/undo";
import { sendInBatches } from "./batches";
import { saveMetadata } from "./metadata";
import { encodePayload } from "./payload";
import type { SyncContext } from "./sync-context";
import { getRootId, type SyncRecord } from "./sync-record";
import { SyncStoreError, type RecordFailure } from "./sync-store";
import { verifyZone } from "./zone";

/** Uploads the outbox. If a record fails, uploads the others and then rejects with its error. */
export async function uploadOutbox(context: SyncContext): Promise<void> {
  let firstFailure: RecordFailure | undefined;
  await sendInBatches(listUploadableRecords(context), async (batch) => {
    const failures = await uploadBatch(context, batch);
    const blockingFailure = failures.find(affectsLaterBatches);
    if (blockingFailure) throw new SyncStoreError(blockingFailure);
    firstFailure ??= failures[0];
  });
  if (firstFailure) throw new SyncStoreError(firstFailure);
}

/** Sorted by partition, so that the result of one batch rewrites few partitions. */
function listUploadableRecords({ outbox, skipped, undo }: SyncContext): SyncRecord[] {
  const withheldIds = listUndoableSharedTaskIds(undo);
  return [...outbox.records.values()]
    .filter((record) => !skipped.records.has(record.id) && !withheldIds.has(getRootId(record)))
    .map((record) => ({ record, partition: outbox.getPartition(record.id) }))
    .sort((first, second) => compareStrings(first.partition, second.partition))
    .map(({ record }) => record);
}

/** Another device would close the share of a deleted or completed task, which Undo cannot reverse. */
function listUndoableSharedTaskIds(undo: Undo): Set<string> {
  const changes = undo.store.getState().offer?.steps.flat() ?? [];
  const sharedChanges = changes.filter(({ before, after }) => (before ?? after)?.remoteShareId);
  return new Set(sharedChanges.map((change) => change.id));
}

async function uploadBatch(context: SyncContext, batch: SyncRecord[]): Promise<RecordFailure[]> {
  const { metadata, outbox, syncStore } = context;
  await metadata.loadRecords(batch.map((record) => record.id));
  await verifyZone(context);
  const { saved, failures } = await syncStore.saveRecords(
    batch.map((record) => ({
      id: record.id,
      payload: encodePayload(record),
      changeTag: metadata.records.get(record.id)?.changeTag ?? null,
    })),
  );

  const changeTags = new Map(saved.map(({ id, changeTag }) => [id, changeTag]));
  for (const record of batch) {
    const changeTag = changeTags.get(record.id);
    if (changeTag === undefined) continue;
    saveMetadata(context, record, changeTag);
    // An edit made during the request has replaced the entry, which must stay.
    if (outbox.records.get(record.id) === record) outbox.deleteRecord(record.id);
  }
  return failures;
}

function affectsLaterBatches({ code, retryAfterMs }: RecordFailure): boolean {
  return retryAfterMs !== undefined || !["conflict", "record-not-found", "unknown"].includes(code);
}
