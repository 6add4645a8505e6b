import type { TaskChange } from "../tasks/model";
import { isOpen } from "../tasks/queries";
import type { SyncContext } from "./sync-context";

// A merge can leave a repeating task at an occurrence that already has a done copy, for example
// when a later edit beats the completion. Completing the task again derives that copy's id, and the
// task store can replace an archived task correctly only once the archive is loaded.

/** Stores the number of a task's done copies if the task is deleted or has a lower count. */
export function trackCompletionCounts(context: SyncContext, changes: TaskChange[]): void {
  for (const { before, after } of changes) {
    if (after?.occurrenceOf) saveCount(context, after.occurrenceOf.taskId, after.completionCount);
    if (before && !before.occurrenceOf) {
      // The completion that closes a task creates no copy.
      saveCount(context, before.id, before.completionCount - (isOpen(before) ? 0 : 1));
    }
  }
}

/** Loads the archive if completing an active task could replace a done copy in it. */
export async function loadReplaceableDoneCopies(context: SyncContext): Promise<void> {
  const { activeTasks } = context.tasks.store.getState();
  const hasReplaceableCopy = [...context.completionCounts.records.values()].some(
    ({ id, completionCount }) =>
      (activeTasks.get(id)?.completionCount ?? Infinity) < completionCount,
  );
  if (hasReplaceableCopy) await context.tasks.loadArchive();
}

function saveCount(
  { tasks, completionCounts }: SyncContext,
  id: string,
  completionCount: number,
): void {
  const knownCount = Math.max(
    tasks.getTask(id)?.completionCount ?? 0,
    completionCounts.records.get(id)?.completionCount ?? 0,
  );
  if (completionCount > knownCount) completionCounts.putRecord({ id, completionCount });
}
