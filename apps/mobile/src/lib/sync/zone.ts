import { createId } from "../ids";
import { indexById } from "../tasks/commit";
import { deleteMetadata } from "./metadata";
import type { SyncContext } from "./sync-context";
import { splitTask, toPersonRecord, toTombstoneRecords, type RecordMap } from "./sync-record";
import { SyncStoreError } from "./sync-store";

export class AccountChangedError extends Error {
  readonly accountId: string;

  constructor(accountId: string) {
    super("The current iCloud accountId differs from the stored accountId.");
    this.name = "AccountChangedError";
    this.accountId = accountId;
  }
}

/** Opens the zone. If this device has not synced with its generation, queues every local record. */
export async function connectZone(context: SyncContext): Promise<void> {
  const generationId = await fetchGenerationId(context);
  const { tasks, zone, outbox, metadata, remoteTombstones, skipped, unconfirmed } = context;
  await Promise.all(
    [outbox, remoteTombstones, skipped, unconfirmed].map((table) => table.loadAllRecords()),
  );
  if (generationId === zone.getState().generationId) return;

  await Promise.all([tasks.loadArchive(), metadata.loadAllRecords()]);
  for (const id of [...metadata.records.keys(), ...skipped.records.keys()]) {
    deleteMetadata(context, id);
  }
  for (const record of getAllLocalRecords(context).values()) outbox.putRecord(record);
  zone.setState({ generationId, changeToken: null });
}

/**
 * Rejects if the account or the zone was replaced since `connectZone`. iOS can suspend the app for
 * days in the middle of a cycle, and change tags and tokens are meaningful in one zone only.
 */
export async function verifyZone(context: SyncContext): Promise<void> {
  const generationId = await fetchGenerationId(context);
  if (generationId === context.zone.getState().generationId) return;
  throw new SyncStoreError({
    code: "zone-not-found",
    message: `generationId changed to ${generationId} during a sync cycle.`,
  });
}

/** Rejects unless sync is on and the iCloud account is the one that the user agreed to. */
async function fetchGenerationId({ settings, syncStore, zone }: SyncContext): Promise<string> {
  const accountId = await syncStore.getAccountId();
  if (!settings.getState().iCloudOn) throw new Error("iCloudOn became false during a sync cycle.");
  if (zone.getState().accountId === null) zone.setState({ accountId });
  if (zone.getState().accountId !== accountId) throw new AccountChangedError(accountId);
  return syncStore.openZone(createId());
}

function getAllLocalRecords({ tasks, orphans, outbox }: SyncContext): RecordMap {
  const { activeTasks, archivedTasks, people, tombstones } = tasks.store.getState();
  // Of two entries with one id, the later one in this list is the current version.
  return indexById([
    ...toTombstoneRecords(tombstones),
    ...[...activeTasks.values(), ...archivedTasks.values()].flatMap(splitTask),
    ...[...people.values()].map(toPersonRecord),
    ...orphans.records.values(),
    ...outbox.records.values(),
  ]);
}
