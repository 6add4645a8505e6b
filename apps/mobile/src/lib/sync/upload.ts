import { compareStrings } from "../tasks/ordering";
import { sendInBatches } from "./batches";
import { saveMetadata } from "./metadata";
import { encodePayload } from "./payload";
import type { SyncContext } from "./sync-context";
import type { SyncRecord } from "./sync-record";
import { SyncStoreError, type RecordFailure } from "./sync-store";
import { verifyAccount } from "./zone";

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
function listUploadableRecords({ outbox, skipped }: SyncContext): SyncRecord[] {
  return [...outbox.records.values()]
    .filter((record) => !skipped.records.has(record.id))
    .map((record) => ({ record, partition: outbox.getPartition(record.id) }))
    .sort((first, second) => compareStrings(first.partition, second.partition))
    .map(({ record }) => record);
}

async function uploadBatch(context: SyncContext, batch: SyncRecord[]): Promise<RecordFailure[]> {
  const { metadata, outbox, syncStore } = context;
  await metadata.loadRecords(batch.map((record) => record.id));
  await verifyAccount(context);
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
