import { indexById, type Commit } from "../tasks/commit";
import type { TaskChange } from "../tasks/model";
import { attachChild } from "./assemble";
import { trackCompletionCounts } from "./done-copies";
import { compareVersions } from "./merge";
import type { SyncContext } from "./sync-context";
import { splitTask, toPersonRecord, toTombstoneRecords, type SyncRecord } from "./sync-record";

/** Adds the records that a local `commit` changed to the outbox, in the commit's transaction. */
export function trackCommit(context: SyncContext, commit: Commit): void {
  // The first sync uploads everything, so a device that never syncs needs no outbox.
  if (context.zone.getState().generationId === null) return;

  const changedRecords = [
    ...commit.changes.flatMap(listChangedRecords),
    ...commit.people.map(toPersonRecord),
    ...toTombstoneRecords(indexById(commit.tombstones)),
  ];
  for (const record of changedRecords) {
    const orphan = context.orphans.records.get(record.id);
    if (orphan && compareVersions(orphan, record) > 0) continue;
    context.outbox.putRecord(record);
    context.orphans.deleteRecord(record.id);
  }
  attachOrphans(context);

  // Another device's edit can bring a deleted task back at an earlier occurrence.
  const deletions = commit.changes.filter((change) => !change.after);
  trackCompletionCounts(context, deletions);
}

function listChangedRecords({ before, after }: TaskChange): SyncRecord[] {
  if (!after) return [];
  const previousRecords = indexById(before ? splitTask(before) : []);
  return splitTask(after).filter(
    (record) => JSON.stringify(record) !== JSON.stringify(previousRecords.get(record.id)),
  );
}

/** Undo or an import can restore a task whose children another device has added or edited. */
function attachOrphans({ tasks, orphans }: SyncContext): void {
  for (const orphan of orphans.records.values()) {
    const task = tasks.getTask(orphan.taskId);
    if (!task) continue;
    orphans.deleteRecord(orphan.id);
    tasks.commitRecords({ tasks: [attachChild(task, orphan)] }, "sync");
  }
}
