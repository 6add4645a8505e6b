import { indexById } from "../tasks/commit";
import type { TaskChange } from "../tasks/model";
import { assembleRecords } from "./assemble";
import type { MergeResult } from "./merge";
import type { SyncContext } from "./sync-context";
import {
  getRootId,
  splitTask,
  toPersonRecord,
  type RecordMap,
  type SyncRecord,
} from "./sync-record";

/** Prepares `getLocalRecords`. Loads the archive only if it holds one of `rootIds`. */
export async function loadLocalRecords(
  { tasks, metadata, outbox, remoteTombstones }: SyncContext,
  rootIds: ReadonlySet<string>,
): Promise<void> {
  await metadata.loadRecords(rootIds);

  // Every local record is in the outbox or on the server.
  function existsLocally(id: string): boolean {
    const pendingRecord = outbox.records.get(id);
    if (pendingRecord) return pendingRecord.type !== "tombstone";
    return metadata.records.has(id) && !remoteTombstones.records.has(id);
  }

  const { people } = tasks.store.getState();
  const unloadedIds = [...rootIds].filter((id) => !tasks.getTask(id) && !people.has(id));
  if (unloadedIds.some(existsLocally)) await tasks.loadArchive();
}

/** Returns this device's live records of the tasks and people with `rootIds`. */
export function getLocalRecords(
  { tasks, orphans }: SyncContext,
  rootIds: ReadonlySet<string>,
): RecordMap {
  const { people } = tasks.store.getState();
  return indexById([
    ...[...rootIds].flatMap((id) => tasks.getTask(id) ?? []).flatMap(splitTask),
    ...[...rootIds].flatMap((id) => people.get(id) ?? []).map(toPersonRecord),
    ...[...orphans.records.values()].filter((orphan) => rootIds.has(orphan.taskId)),
  ]);
}

/** Reassembles the tasks that `changes` affect and saves them in one commit. */
export function commitChanges(
  context: SyncContext,
  localRecords: RecordMap,
  changes: MergeResult["changes"],
): TaskChange[] {
  const changedRecords = [...changes].flatMap(
    ([id, record]) => record ?? localRecords.get(id) ?? [],
  );
  const rootIds = new Set(changedRecords.map(getRootId));
  const previousRecords = [...localRecords.values()].filter((record) =>
    rootIds.has(getRootId(record)),
  );
  const mergedRecords: SyncRecord[] = [
    ...previousRecords.filter((record) => !changes.has(record.id)),
    ...[...changes.values()].filter((record) => record !== null),
  ];

  const { tasks, people, tombstones, orphans } = assembleRecords(mergedRecords);
  for (const record of previousRecords) context.orphans.deleteRecord(record.id);
  for (const orphan of orphans) context.orphans.putRecord(orphan);
  const deletedTaskIds = previousRecords
    .filter((record) => record.type === "task" && !tasks.has(record.id))
    .map((record) => record.id);
  return context.tasks.commitRecords(
    { tasks: [...tasks.values()], deletedTaskIds, people, tombstones },
    "sync",
  );
}
