import { sendInBatches } from "./batches";
import { isPastTombstoneLifetime } from "./metadata";
import type { SyncContext } from "./sync-context";
import type { RecordVersion } from "./sync-store";
import { verifyZone } from "./zone";

/**
 * Deletes the tombstones that have been on the server for 30 days, and the orphans of their tasks.
 * The next download reports these deletions, and the next cycle retries any that failed.
 */
export async function purgeRemoteTombstones(context: SyncContext): Promise<void> {
  const { metadata, orphans, remoteTombstones } = context;
  const expiredTombstones = [...remoteTombstones.records.values()].filter(isPastTombstoneLifetime);
  const purgedIds = await deleteRemoteRecords(context, expiredTombstones);

  const orphanIds = [...orphans.records.values()]
    .filter((orphan) => purgedIds.has(orphan.taskId))
    .map((orphan) => orphan.id);
  await metadata.loadRecords(orphanIds);
  const orphanVersions = orphanIds.flatMap((id) => metadata.records.get(id) ?? []);
  await deleteRemoteRecords(context, orphanVersions);
}

async function deleteRemoteRecords(
  context: SyncContext,
  versions: RecordVersion[],
): Promise<Set<string>> {
  const deletableVersions = versions
    .filter(({ id }) => !context.skipped.records.has(id))
    .map(({ id, changeTag }) => ({ id, changeTag }));
  const purgedIds = new Set<string>();
  await sendInBatches(deletableVersions, async (batch) => {
    await verifyZone(context);
    const { deletedIds } = await context.syncStore.deleteRecords(batch);
    for (const id of deletedIds) purgedIds.add(id);
  });
  return purgedIds;
}
