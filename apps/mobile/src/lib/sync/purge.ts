import { sendInBatches } from "./batches";
import { isPastTombstoneLifetime } from "./metadata";
import type { SyncContext } from "./sync-context";
import { verifyZone } from "./zone";

/**
 * Deletes the tombstones that have been on the server for 30 days. The next download reports these
 * deletions, and the next cycle retries any that failed.
 */
export async function purgeRemoteTombstones(context: SyncContext): Promise<void> {
  const { remoteTombstones, skipped, syncStore } = context;
  const expiredVersions = [...remoteTombstones.records.values()]
    .filter((tombstone) => isPastTombstoneLifetime(tombstone) && !skipped.records.has(tombstone.id))
    .map(({ id, changeTag }) => ({ id, changeTag }));

  await sendInBatches(expiredVersions, async (batch) => {
    await verifyZone(context);
    await syncStore.deleteRecords(batch);
  });
}
