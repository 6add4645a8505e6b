import type { Share } from "@/api/types";

import { toLocalDate } from "../../dates/local-date";
import { isShareOpen } from "../../tasks/share-state";
import type { SharingContext } from "../context";
import { createReceivedTask, getReceivedTaskId } from "../merge-share";
import { planCancellation, planRecipientWrites } from "../queue/plan-writes";
import { reconcileTasks } from "../reconcile";
import { assignSortIndex, indexSharedTasks } from "../shared-tasks";
import { getChangeNotification } from "./share-notifications";

/** Caches and announces the `shares` that have a new revision. It changes no task. */
export function cacheShares(
  context: SharingContext,
  accountId: string,
  shares: readonly Share[],
): void {
  const { shareCache, feed } = context;
  const changedShares = shares.filter(
    (share) => share.revision > (shareCache.getRecord(share.id)?.revision ?? 0),
  );
  // A fetch without a cursor replays the account's whole history.
  if (feed.getState().cursor !== null) presentNotifications(context, accountId, changedShares);
  shareCache.putRecords(changedShares);
}

/** Caches shares from a fetch or from a write's response, and applies them to their tasks. */
export function applyShares(
  context: SharingContext,
  accountId: string,
  shares: readonly Share[],
): void {
  const { queue, tasks } = context;
  cacheShares(context, accountId, shares);

  const tasksByShareId = indexSharedTasks(tasks, accountId);
  reconcileTasks(
    context,
    shares.flatMap(({ id }) => tasksByShareId.get(id) ?? []),
  );

  for (const share of shares) {
    const isTracked = tasksByShareId.has(share.id) || queue.getEntry({ id: share.id, accountId });
    if (isTracked || !isShareOpen(share.status)) continue;
    if (share.fromUserId === accountId) reconcileUntrackedSentShare(context, share);
    else reconcileUntrackedReceivedShare(context, share);
  }
}

function presentNotifications(context: SharingContext, accountId: string, shares: Share[]): void {
  // The clock store does not tick while the app is suspended.
  const today = toLocalDate(new Date());
  for (const share of shares) {
    const previous = context.shareCache.getRecord(share.id);
    const notification = getChangeNotification(previous, share, accountId, today);
    if (notification) void context.notifications.presentNotification(notification);
  }
}

/** A share that was neither revoked nor deleted was sent from another device, and stays open. */
function reconcileUntrackedSentShare(context: SharingContext, share: Share): void {
  const { tasks, queue, revokedShares } = context;
  const tombstones = [...tasks.store.getState().tombstones.values()];
  const wasDeleted = tombstones.some(({ remoteShareId }) => remoteShareId === share.id);
  if (!wasDeleted && !revokedShares.getRecord(share.id)) return;
  queue.setWrites({ id: share.id, accountId: share.fromUserId }, planCancellation(share.status));
}

function reconcileUntrackedReceivedShare({ tasks, queue }: SharingContext, share: Share): void {
  const taskId = getReceivedTaskId(share.id);
  const wasDetached = tasks.store.getState().tombstones.has(taskId) || tasks.getTask(taskId);
  if (wasDetached) {
    const ref = { id: share.id, accountId: share.toUserId };
    queue.setWrites(ref, planRecipientWrites(share.status, "declined"));
  } else if (share.status === "accepted") {
    const task = createReceivedTask(share, new Date(share.createdAt));
    tasks.commitRecords({ tasks: [assignSortIndex(tasks, task)] }, "share");
  }
}
