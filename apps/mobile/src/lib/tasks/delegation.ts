import type { Task } from "./model";
import type { ShareState } from "./share-state";

export type SharedTask = Task & { share: ShareState };

export type NewShare = Pick<ShareState, "id" | "accountId" | "personName" | "identifiers">;

export function isShared(task: Task | null | undefined): task is SharedTask {
  return Boolean(task?.share);
}

/** Without `newShare` the task is delegated on this device only. A completed task reopens. */
export function delegateTask(task: Task, personId: string, newShare?: NewShare): Task {
  const delegated: Task = {
    ...removeDelegation(task),
    state: "delegated",
    previousState: null,
    completedAt: null,
    delegateId: personId,
  };
  if (!newShare) return delegated;
  return {
    ...delegated,
    remoteShareId: newShare.id,
    share: {
      ...newShare,
      role: "sender",
      status: "queued",
      revision: 0,
      content: null,
      localDueAt: null,
      error: null,
    },
  };
}

/** Records that the share was not created. Without `remoteShareId` the reminder fires on this device. */
export function markUnsent(
  task: SharedTask,
  status: "unmatched" | "failed",
  error: string | null = null,
): SharedTask {
  return { ...task, remoteShareId: null, share: { ...task.share, status, error } };
}

/** Returns a delegated task to its owner. */
export function revokeDelegation(task: Task): Task {
  if (task.state !== "delegated") return task;
  return { ...removeDelegation(task), state: task.dueAt ? "scheduled" : "collected" };
}

/** Detaches the task from its person and its share. The caller sets the new state. */
export function removeDelegation(task: Task): Task {
  return { ...task, delegateId: null, remoteShareId: null, share: null };
}

/** Whether completing this task cancelled its share, so that restoring it gives Collected. */
export function isShareCancelledByCompletion(task: Task): boolean {
  return (
    task.previousState === "delegated" &&
    task.remoteShareId !== null &&
    task.share?.status !== "done"
  );
}
