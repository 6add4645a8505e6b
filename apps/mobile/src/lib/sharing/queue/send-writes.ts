import type { ApiClient } from "@/api/client";
import { ApiError, isPermanentError } from "@/api/errors";

import type { AccountScope, SharingContext } from "../context";
import { pickContent } from "../share-content";
import type { ShareRef } from "../shared-tasks";
import { applyWriteResult, type WriteResult } from "./apply-write-result";
import type { QueueEntry, ShareWrite } from "./share-write";

/**
 * Sends the account's queue, in order per share, and resolves to whether everything was answered.
 * Rejects when the server or the device's storage cannot be reached.
 */
export async function sendQueuedWrites(
  context: SharingContext,
  scope: AccountScope,
): Promise<boolean> {
  const failedEntryIds = new Set<string>();

  function findNextEntry(): QueueEntry | undefined {
    const entries = context.queue.listEntries(scope.accountId, context.undo.store.getState().offer);
    return entries.find(({ id }) => !failedEntryIds.has(id));
  }

  let entry = findNextEntry();
  while (entry?.writes[0] && !scope.signal.aborted) {
    try {
      await sendWrite(context, scope, entry.ref, entry.writes[0]);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      // A rate limit or a server error on one share must not block the others.
      failedEntryIds.add(entry.id);
    }
    entry = findNextEntry();
  }
  return failedEntryIds.size === 0;
}

async function sendWrite(
  context: SharingContext,
  { accountId, signal }: AccountScope,
  ref: ShareRef,
  write: ShareWrite,
): Promise<void> {
  context.queue.markUnconfirmed(ref, write);
  // The server must never know more than this device would after a crash.
  await context.database.flushWrites();
  const api = await context.session.getApi(accountId);
  const result = await requestWrite(api, ref.id, write).catch((error: unknown): WriteResult => {
    if (isPermanentError(error)) return { type: "refused", error };
    throw error;
  });
  if (!signal.aborted) applyWriteResult(context, ref, write, result);
}

async function requestWrite(api: ApiClient, id: string, write: ShareWrite): Promise<WriteResult> {
  switch (write.type) {
    case "create": {
      const [match] = (await api.matchUsers(write.identifiers)).matches;
      if (!match) return { type: "unmatched" };
      const share = await api.createShare({ id, toUserId: match.userId, ...write.content });
      return { type: "saved", share, matchedIdentifier: match.identifier };
    }
    case "edit":
      return {
        type: "saved",
        share: await api.updateShare(id, pickContent(write.content, write.fields)),
      };
    case "status":
      return { type: "saved", share: await api.updateShare(id, { status: write.status }) };
    case "remind":
      return { type: "saved", share: await api.remindRecipient(id) };
  }
}
