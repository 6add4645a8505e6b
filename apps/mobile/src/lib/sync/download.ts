import { applyRemoteChanges, type RemoteChanges } from "./apply-remote-changes";
import { loadReplaceableDoneCopies } from "./done-copies";
import type { SyncContext } from "./sync-context";
import { hasSyncErrorCode } from "./sync-store";
import { verifyZone } from "./zone";

// A merge of many records rewrites most storage partitions, so one merge covers several pages.
const PAGES_PER_MERGE = 20;

/** Fetches and merges everything that changed on the server since the stored change token. */
export async function downloadChanges(context: SyncContext): Promise<void> {
  try {
    await mergeAllPages(context);
  } catch (error) {
    if (!hasSyncErrorCode(error, "token-expired")) throw error;
    await startRefetch(context);
    await mergeAllPages(context);
  }
}

async function mergeAllPages(context: SyncContext): Promise<void> {
  let changes: RemoteChanges;
  do {
    changes = await fetchPages(context);
    if (changes.records.size + context.unconfirmed.records.size > 0) await verifyZone(context);
    await applyRemoteChanges(context, changes);
    await loadReplaceableDoneCopies(context);
  } while (changes.hasMore);
}

async function fetchPages({ syncStore, zone }: SyncContext): Promise<RemoteChanges> {
  const records: RemoteChanges["records"] = new Map();
  let { changeToken } = zone.getState();
  for (let pageCount = 1; ; pageCount += 1) {
    const page = await syncStore.fetchChanges(changeToken);
    for (const id of page.deletedIds) records.set(id, null);
    for (const record of page.records) records.set(record.id, record);
    changeToken = page.changeToken;
    if (!page.hasMore || pageCount === PAGES_PER_MERGE) {
      return { records, changeToken, hasMore: page.hasMore };
    }
  }
}

/** A refetch reports no earlier deletions: they are the records that stay unconfirmed. */
async function startRefetch({ metadata, skipped, unconfirmed, zone }: SyncContext): Promise<void> {
  await metadata.loadAllRecords();
  for (const id of [...metadata.records.keys(), ...skipped.records.keys()]) {
    unconfirmed.putRecord({ id });
  }
  zone.setState({ changeToken: null });
}
