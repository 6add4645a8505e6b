import type { ApiClient } from "@/api/client";
import type { Share } from "@/api/types";

import { DAY_MS, type Instant } from "../../dates/local-date";
import type { Task } from "../../tasks/model";
import { TOMBSTONE_LIFETIME_MS } from "../../tasks/persistence";
import { isShareOpen } from "../../tasks/share-state";
import { waitWithTimeout } from "../../wait-with-timeout";
import type { AccountScope, SharingContext } from "../context";
import { indexSharedTasks } from "../shared-tasks";
import { applyShares } from "./apply-shares";

const CLOSED_SHARE_LIFETIME_MS = 30 * DAY_MS;
const SYNC_TIMEOUT_MS = 5000;

/** Fetches the shares that changed since the cursor, and saves them together with the new cursor. */
export async function fetchShares(
  context: SharingContext,
  { accountId, signal }: AccountScope,
): Promise<void> {
  const api = await context.session.getApi(accountId);
  const previousCursor = context.feed.getState().cursor;
  const { shares, cursor } = await fetchAllPages(api, previousCursor);
  if (shares.length > 0) await loadRelatedTasks(context, accountId, shares);
  if (signal.aborted) return;

  applyShares(context, accountId, shares);
  if (cursor !== previousCursor) context.feed.setState({ cursor });
}

export function purgeClosedShares({ shareCache, revokedShares }: SharingContext): void {
  revokedShares.deleteRecords(({ revokedAt }) => isPastLifetime(revokedAt));
  shareCache.deleteRecords(
    (share) => !isShareOpen(share.status) && isPastLifetime(share.updatedAt),
  );
}

async function fetchAllPages(
  api: ApiClient,
  cursor: string | null,
): Promise<{ shares: Share[]; cursor: string }> {
  // A share that changes between two requests appears on both pages.
  const sharesById = new Map<string, Share>();
  let page;
  do {
    page = await api.listShares(page?.cursor ?? cursor ?? undefined);
    for (const share of page.shares) sharesById.set(share.id, share);
  } while (page.hasMore);
  return { shares: [...sharesById.values()], cursor: page.cursor };
}

/** Reads iCloud and the archive only when a share needs it, because both are slow. */
async function loadRelatedTasks(
  context: SharingContext,
  accountId: string,
  shares: Share[],
): Promise<void> {
  const tasksByShareId = indexSharedTasks(context.tasks, accountId);
  const untrackedShares = shares.filter(
    ({ id, status }) => isShareOpen(status) && !tasksByShareId.has(id),
  );
  if (shares.some((share) => needsSync(share, tasksByShareId.get(share.id), accountId))) {
    await waitWithTimeout(context.runSync(), SYNC_TIMEOUT_MS);
  }
  if (untrackedShares.some((share) => mayHaveArchivedTask(context, share))) {
    await context.tasks.loadArchive();
  }
}

/**
 * A missing task may exist on another device. A task older than a tombstone may have been deleted
 * there, and so may a done copy. Saving either before the sync would bring it back.
 */
function needsSync(share: Share, task: Task | undefined, accountId: string): boolean {
  const isReceived = share.toUserId === accountId;
  if (!task) return isReceived && share.status === "accepted";
  const createsDoneCopy = isReceived && share.status === "done" && task.repeatRule !== null;
  return createsDoneCopy || Date.now() - Date.parse(task.updatedAt) > TOMBSTONE_LIFETIME_MS;
}

/**
 * Completing a task queues the write that closes its share. An open share can therefore have an
 * archived task only if a sign-out discarded that write, or if the share was reopened.
 */
function mayHaveArchivedTask({ feed, shareCache }: SharingContext, share: Share): boolean {
  if (feed.getState().cursor === null) return true;
  const previous = shareCache.getRecord(share.id);
  return previous ? previous.status === "done" : isPastLifetime(share.createdAt);
}

function isPastLifetime(instant: Instant): boolean {
  return Date.now() - Date.parse(instant) > CLOSED_SHARE_LIFETIME_MS;
}
