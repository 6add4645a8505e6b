import { hasSyncErrorCode } from "./sync-store";

const MAX_BATCH_SIZE = 200;

/** Calls `sendBatch` on consecutive slices of `items`, halving their size when one is refused. */
export async function sendInBatches<Item>(
  items: readonly Item[],
  sendBatch: (batch: Item[]) => Promise<void>,
): Promise<void> {
  let batchSize = MAX_BATCH_SIZE;
  let startIndex = 0;
  while (startIndex < items.length) {
    const batch = items.slice(startIndex, startIndex + batchSize);
    try {
      await sendBatch(batch);
      startIndex += batch.length;
    } catch (error) {
      if (!hasSyncErrorCode(error, "batch-too-large") || batch.length === 1) throw error;
      batchSize = Math.ceil(batch.length / 2);
    }
  }
}
