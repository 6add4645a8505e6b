// SEAM(sharing): the pure task rules of delegation. Adapt them to your share state.
import type { Task } from "./model";

export function delegateTask(task: Task, personId: string): Task {
  return { ...removeDelegation(task), state: "delegated", delegateId: personId };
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
