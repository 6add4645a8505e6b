import type { Commit, CommitOrigin } from "../tasks/commit";
import { isShared, type SharedTask } from "../tasks/delegation";
import type { Task } from "../tasks/model";
import { isOpen } from "../tasks/queries";
import { isShareOpen } from "../tasks/share-state";
import type { SharingContext } from "./context";
import { mergeShare } from "./merge-share";
import { planCancellation, planRecipientWrites, planWrites } from "./queue/plan-writes";
import { listUnconfirmedStatuses } from "./queue/share-write";
import {
  CONTENT_FIELDS,
  convertToCurrentZone,
  diffContent,
  toShareContent,
  type ContentField,
} from "./share-content";
import { assignSortIndex, getShareKey } from "./shared-tasks";

/** Applies the cached shares to `sharedTasks`, then queues whatever the server still lacks. */
export function reconcileTasks(
  context: SharingContext,
  sharedTasks: readonly SharedTask[],
  editedFieldsByTaskId?: ReadonlyMap<string, readonly ContentField[]>,
): void {
  const { tasks, queue } = context;
  const mergedTasks = sharedTasks.flatMap((task) => mergeCachedShare(context, task));
  const changedTasks = mergedTasks.filter((task) => task !== tasks.getTask(task.id));
  tasks.commitEdit({ tasks: changedTasks.map((task) => assignSortIndex(tasks, task)) }, "share");

  // A done share accepts no edits, so all fields are compared if it has just been reopened.
  const doneTaskIds = new Set(
    sharedTasks.filter(({ share }) => share.status === "done").map(({ id }) => id),
  );
  for (const task of mergedTasks.filter(isShared)) {
    const fields = doneTaskIds.has(task.id) ? CONTENT_FIELDS : editedFieldsByTaskId?.get(task.id);
    queue.setWrites(task.share, planWrites(task, queue.getEntry(task.share), fields ?? []));
  }
}

/** Runs at launch and on foreground, where the time zone may also have changed. */
export function reconcileActiveTasks(context: SharingContext): void {
  const { tasks, session } = context;
  const listSharedTasks = (): SharedTask[] => tasks.store.getState().orderedTasks.filter(isShared);
  const convertedTasks = listSharedTasks()
    .map(convertToCurrentZone)
    .filter((task) => task !== tasks.getTask(task.id));
  tasks.commitEdit({ tasks: convertedTasks }, "share");

  const accountId = session.getAccountId();
  reconcileTasks(
    context,
    listSharedTasks().filter(({ share }) => share.accountId === accountId),
  );
}

/** Queues the writes that follow from a commit. They are saved in the commit's transaction. */
export function reconcileCommit(context: SharingContext, { origin, changes }: Commit): void {
  if (origin === "share") return;
  const sharedTasks = changes.map(({ id }) => context.tasks.getTask(id)).filter(isShared);
  // A share can move between tasks: a repeating task passes it to its done copy.
  const attachedKeys = new Set(sharedTasks.map(({ share }) => getShareKey(share)));
  const editedFieldsByTaskId = new Map<string, ContentField[]>();

  for (const { id, before, after } of changes) {
    if (!isShared(before)) continue;
    if (!attachedKeys.has(getShareKey(before.share))) {
      queueDetachment(context, before, after);
    } else if (before.share.role === "recipient") {
      if (origin === "user" && before.state === "archived") queueRestoration(context, before);
    } else if (isShared(after) && after.share.id === before.share.id) {
      editedFieldsByTaskId.set(id, listEditedFields(context, before, after, origin));
    }
  }
  reconcileTasks(context, sharedTasks, editedFieldsByTaskId);

  if (origin === "import" && sharedTasks.some((task) => hasPurgedShare(context, task))) {
    // The cursor is past the share's last change, so only a complete fetch returns it.
    context.feed.setState({ cursor: null });
  }
}

/** Whether `task` still shows a share as open that has closed and left the cache. */
function hasPurgedShare({ session, shareCache }: SharingContext, { share }: SharedTask): boolean {
  return (
    share.accountId === session.getAccountId() &&
    (share.status === "pending" || share.status === "accepted") &&
    !shareCache.getRecord(share.id)
  );
}

/**
 * A synced edit is sent too, because the device that made it may be signed out. It is omitted where
 * the share already differs from `before`: the share's value can then be the later one.
 */
function listEditedFields(
  { shareCache }: SharingContext,
  before: SharedTask,
  after: Task,
  origin: CommitOrigin,
): ContentField[] {
  const previousContent = toShareContent(before);
  const editedFields = diffContent(previousContent, toShareContent(after));
  const cachedShare = shareCache.getRecord(before.share.id);
  if (origin !== "sync" || !cachedShare) return editedFields;
  const supersededFields = diffContent(previousContent, cachedShare);
  return editedFields.filter((field) => !supersededFields.includes(field));
}

/** A task in the unloaded archive misses the response to its own completion. */
function queueRestoration({ queue }: SharingContext, { share }: SharedTask): void {
  if (!isShareOpen(share.status)) return;
  queue.setWrites(share, [{ type: "status", status: "accepted" }]);
  queue.markUnconfirmed(share, { type: "status", status: "done" });
}

/** Closes the share of a task that was deleted, taken back or given to someone else. */
function queueDetachment(context: SharingContext, before: SharedTask, after: Task | null): void {
  const { queue, revokedShares } = context;
  const { share, completionCount } = before;
  if (share.role === "sender") {
    // A done share cannot be cancelled now, but must be if its recipient reopens it.
    revokedShares.putRecords([{ id: share.id, revokedAt: new Date().toISOString() }]);
    queue.setWrites(share, planCancellation(share.status));
    return;
  }
  // Sync can deliver an advanced repeating task before its done copy.
  const isCompleted = !isOpen(before) || (after?.completionCount ?? 0) > completionCount;
  const targetStatus = isCompleted ? "done" : "declined";
  queue.setWrites(share, planRecipientWrites(share.status, targetStatus, queue.getEntry(share)));
}

function mergeCachedShare(context: SharingContext, task: SharedTask): Task[] {
  const share = context.shareCache.getRecord(task.share.id);
  if (!share || task.share.accountId !== context.session.getAccountId()) return [task];
  return mergeShare(task, share, listUnconfirmedStatuses(context.queue.getEntry(task.share)));
}
