import type { ApiClient } from "@/api/client";
import type { Share } from "@/api/types";

import type { SharedTask } from "../../tasks/delegation";
import { isShareOpen } from "../../tasks/share-state";
import { waitWithTimeout } from "../../timeout";
import type { AccountScope, SharingContext } from "../context";
import { indexSharedTasks } from "../shared-tasks";
import { applyShares, cacheShares } from "./apply-shares";
import { isPastShareLifetime } from "./share-lifetime";

const SYNC_TIMEOUT_MS = 5000;

/** Fetches the shares that changed since the cursor, and saves the new cursor with their tasks. */
export async function fetchShares(
  context: SharingContext,
  { accountId, signal }: AccountScope,
): Promise<void> {
  const api = await context.session.getApi(accountId);
  const previousCursor = context.feed.getState().cursor;
  const { shares, cursor } = await fetchAllPages(api, previousCursor);
  if (signal.aborted) return;

  if (shares.length > 0) {
    const { needsSync, needsArchive } = getPrerequisites(context, accountId, shares);
    // Caching early updates the Inbox at once, but after a crash it would hide `needsArchive`.
    if (needsArchive) await context.tasks.loadArchive();
    else cacheShares(context, accountId, shares);
    if (needsSync) await waitWithTimeout(context.runSync(), SYNC_TIMEOUT_MS);
    if (signal.aborted) return;
    applyShares(context, accountId, shares);
  }
  const wasCursorReset = context.feed.getState().cursor !== previousCursor;
  if (!wasCursorReset && cursor !== previousCursor) context.feed.setState({ cursor });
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

/** Sync and the archive are slow, so each is read only if one of `shares` needs it. */
function getPrerequisites(
  context: SharingContext,
  accountId: string,
  shares: Share[],
): { needsSync: boolean; needsArchive: boolean } {
  const tasksByShareId = indexSharedTasks(context.tasks, accountId);
  const untrackedShares = shares.filter(
    ({ id, status }) => isShareOpen(status) && !tasksByShareId.has(id),
  );
  return {
    needsSync: shares.some((share) =>
      wouldChangeTask(share, tasksByShareId.get(share.id), accountId),
    ),
    needsArchive: untrackedShares.some((share) => mayHaveArchivedTask(context, share)),
  };
}

/** Whether applying `share` edits or creates a task, of which iCloud may have a later version. */
function wouldChangeTask(share: Share, task: SharedTask | undefined, accountId: string): boolean {
  if (task) return share.revision > task.share.revision;
  return share.toUserId === accountId && share.status === "accepted";
}

/**
 * Completing a task queues the write that closes its share. An open share can therefore have an
 * archived task only if a sign-out discarded that write, or if the share was reopened.
 */
function mayHaveArchivedTask({ feed, shareCache }: SharingContext, share: Share): boolean {
  if (feed.getState().cursor === null) return true;
  const previous = shareCache.getRecord(share.id);
  return previous ? previous.status === "done" : isPastShareLifetime(share.createdAt);
}
