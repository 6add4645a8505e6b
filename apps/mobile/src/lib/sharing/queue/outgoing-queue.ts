import type { Database } from "../../storage/database";
import type { UndoOffer } from "../../tasks/undo";
import { openRecordStore, type RecordStore } from "../record-store";
import { getShareKey, type ShareRef } from "../shared-tasks";
import { queueEntrySchema, type QueueEntry, type ShareWrite } from "./share-write";

export type OutgoingQueue = {
  store: RecordStore<QueueEntry>["store"];
  getEntry(ref: ShareRef): QueueEntry | undefined;
  /** Lists the entries of `accountId`, except those that `undoOffer` could still reverse. */
  listEntries(accountId: string, undoOffer?: UndoOffer | null): QueueEntry[];
  /** Replaces the share's writes. An empty list removes its entry. */
  setWrites(ref: ShareRef, writes: ShareWrite[]): void;
  markUnconfirmed(ref: ShareRef, write: ShareWrite): void;
  /** Removes `write` once the server has answered it. */
  settleWrite(ref: ShareRef, write: ShareWrite): void;
  clearEntries(accountId: string): void;
  /** Calls `listener` when `setWrites` has queued something new. */
  subscribeToWrites(listener: () => void): () => void;
};

export async function openOutgoingQueue(database: Database): Promise<OutgoingQueue> {
  const entries = await openRecordStore(database, "share-queue", queueEntrySchema);
  const listeners = new Set<() => void>();
  const getEntry = (ref: ShareRef): QueueEntry | undefined => entries.getRecord(getShareKey(ref));

  function saveEntry(entry: QueueEntry): void {
    if (entry.writes.length > 0) entries.putRecords([entry]);
    else entries.deleteRecords(({ id }) => id === entry.id);
  }

  return {
    store: entries.store,
    getEntry,
    listEntries(accountId, undoOffer) {
      const undoableShareIds = new Set(
        undoOffer?.steps.flat().map(({ before }) => before?.share?.id),
      );
      return entries
        .listRecords()
        .filter(({ ref }) => ref.accountId === accountId && !undoableShareIds.has(ref.id));
    },
    setWrites(ref, writes) {
      const entry = getEntry(ref);
      if (isEqualJson(entry?.writes ?? [], writes)) return;
      saveEntry({
        id: getShareKey(ref),
        ref: { id: ref.id, accountId: ref.accountId },
        writes,
        unconfirmedWrites: entry?.unconfirmedWrites ?? [],
      });
      if (writes.length > 0) listeners.forEach((listener) => listener());
    },
    markUnconfirmed(ref, write) {
      const entry = getEntry(ref);
      if (!entry || entry.unconfirmedWrites.some((other) => isSameKind(other, write))) return;
      saveEntry({ ...entry, unconfirmedWrites: [...entry.unconfirmedWrites, write] });
    },
    settleWrite(ref, write) {
      const entry = getEntry(ref);
      if (!entry) return;
      // A write that was edited while its request was in flight differs, and stays.
      const writes = entry.writes.filter((other) => !isEqualJson(other, write));
      saveEntry({ ...entry, writes, unconfirmedWrites: [] });
    },
    clearEntries: (accountId) => entries.deleteRecords(({ ref }) => ref.accountId === accountId),
    subscribeToWrites(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

function isSameKind(first: ShareWrite, second: ShareWrite): boolean {
  return first.type === "status" ? isEqualJson(first, second) : first.type === second.type;
}

function isEqualJson(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}
