import type { Instant } from "@/lib/dates/local-date";
import type { Commit } from "@/lib/tasks/commit";
import type { Task } from "@/lib/tasks/model";
import { listTaskParts } from "@/lib/tasks/versioning";

type LogEntry = { taskId: string; lastEditAt: Instant | ""; lastDeletionAt: Instant | "" };

/** What the users did on all devices, recorded without the sync engine's code. */
export type EditLog = {
  entries: Map<string, LogEntry>;
  /** Records that may return, because a device could upload them after a tombstone was gone. */
  restorableIds: Set<string>;
};

export function logCommit({ entries }: EditLog, { changes, tombstones }: Commit): void {
  function getEntry(id: string, taskId: string): LogEntry {
    const entry = entries.get(id) ?? { taskId, lastEditAt: "", lastDeletionAt: "" };
    entries.set(id, entry);
    return entry;
  }

  for (const task of changes.flatMap((change) => change.after ?? [])) {
    for (const { id, updatedAt } of listTaskParts(task)) {
      const entry = getEntry(id, task.id);
      if (updatedAt > entry.lastEditAt) entry.lastEditAt = updatedAt;
    }
  }
  for (const { id, taskId, deletedAt } of tombstones) {
    const entry = getEntry(id, taskId);
    if (deletedAt > entry.lastDeletionAt) entry.lastDeletionAt = deletedAt;
  }
}

/** Describes each record of the converged `tasks` that is lost, outdated or resurrected. */
export function listViolations({ entries, restorableIds }: EditLog, tasks: Task[]): string[] {
  const timestamps = new Map(tasks.flatMap(listTaskParts).map((part) => [part.id, part.updatedAt]));

  return [...entries].flatMap(([id, { taskId, lastEditAt, lastDeletionAt }]) => {
    const updatedAt = timestamps.get(id);
    const isChild = id !== taskId;
    if (isChild && !timestamps.has(taskId)) return [];

    if (lastEditAt >= lastDeletionAt) {
      if (!updatedAt) return `${id} is lost`;
      return updatedAt < lastEditAt ? `${id} lost its edit of ${lastEditAt}` : [];
    }
    const isRestoredWithTask = isChild && entries.get(taskId)?.lastDeletionAt !== "";
    return updatedAt && !isRestoredWithTask && !restorableIds.has(id) ? `${id} is resurrected` : [];
  });
}
