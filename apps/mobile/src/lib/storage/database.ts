import type { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";

import { openDocumentStore } from "./document-store";
import type { KeyValueStorage } from "./key-value-storage";
import { createPartitionStore, type PartitionChanges, type StoredRecord } from "./partition-store";
import { createReadWriteLock } from "./read-write-lock";
import { wrapReadErrors } from "./storage-read-error";

const WRITE_RETRY_DELAY_MS = 3000;
const DEFAULT_BATCH_SIZE = 32;

export type { StoredRecord };

/**
 * Records in named partitions. A change rewrites its whole partition, so spread a large
 * collection with `getHashPartition`. All changes made in one synchronous run are saved in one
 * atomic transaction, and a later change is never saved before an earlier one.
 */
export type Database = {
  status: StoreApi<{ hasWriteFailed: boolean }>;
  /**
   * Reads partition `path` and all partitions under `path/`, `batchSize` at a time, so that rendering
   * and writes can run during a long read. Rejects with `StorageReadError`.
   */
  readRecords<Value>(path: string, schema: z.ZodType<Value>, batchSize?: number): Promise<Value[]>;
  /** Resolves with `null` if `partition` has no record `id`. Rejects with `StorageReadError`. */
  readRecord<Value>(partition: string, id: string, schema: z.ZodType<Value>): Promise<Value | null>;
  putRecord<Value extends StoredRecord>(partition: string, record: Value): void;
  deleteRecord(partition: string, id: string): void;
  /** Deletes the partitions that `readRecords(path)` covers, even unreadable ones. */
  deletePartitions(path: string): void;
  /** Resolves once every earlier change is saved. Rejects if the write fails; it is retried. */
  flushWrites(): Promise<void>;
  stopRetrying(): void;
};

export async function openDatabase(storage: KeyValueStorage): Promise<Database> {
  const documents = await wrapReadErrors("the manifest", () => openDocumentStore(storage));
  const partitionStore = createPartitionStore(documents);
  const status = createStore(() => ({ hasWriteFailed: false }));
  const lock = createReadWriteLock();
  const partitionNames = new Set(partitionStore.listPartitions());
  let pendingChanges = new Map<string, PartitionChanges>();
  let isFlushQueued = false;
  let isRetryEnabled = true;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function listPartitions(path: string): string[] {
    const prefix = `${path}/`;
    return [...partitionNames].filter((name) => name === path || name.startsWith(prefix));
  }

  function readBatch(partitions: string[]): Promise<StoredRecord[]> {
    const read = () => partitionStore.readPartitions(partitions, pendingChanges);
    // AsyncStorage merges concurrent reads into one native call and rejects them all if one fails.
    return lock.runShared(read).catch(() => lock.runExclusive(read));
  }

  function readRecords<Value>(
    path: string,
    schema: z.ZodType<Value>,
    batchSize = DEFAULT_BATCH_SIZE,
  ): Promise<Value[]> {
    return wrapReadErrors(`the records of "${path}"`, async () => {
      const partitions = listPartitions(path);
      const values: Value[] = [];
      while (partitions.length > 0) {
        const records = await readBatch(partitions.splice(0, batchSize));
        for (const record of records) values.push(schema.parse(record));
      }
      return values;
    });
  }

  function readRecord<Value>(
    partition: string,
    id: string,
    schema: z.ZodType<Value>,
  ): Promise<Value | null> {
    return wrapReadErrors(`record "${id}" of "${partition}"`, async () => {
      const record = (await readBatch([partition])).find((candidate) => candidate.id === id);
      return record ? schema.parse(record) : null;
    });
  }

  async function writePendingChanges(): Promise<void> {
    isFlushQueued = false;
    if (pendingChanges.size === 0) return;
    clearTimeout(retryTimer);
    const changes = pendingChanges;
    pendingChanges = new Map();

    try {
      await partitionStore.writeChanges(changes);
      status.setState({ hasWriteFailed: false });
    } catch (error) {
      for (const [partition, failedChanges] of changes) {
        pendingChanges.set(partition, combineChanges(failedChanges, pendingChanges.get(partition)));
      }
      status.setState({ hasWriteFailed: true });
      if (isRetryEnabled) retryTimer = setTimeout(queueFlush, WRITE_RETRY_DELAY_MS);
      throw error;
    }
  }

  function queueFlush(): void {
    if (isFlushQueued) return;
    isFlushQueued = true;
    // `status` reports a failure.
    lock.runExclusive(writePendingChanges).catch(() => undefined);
  }

  function addChange(partition: string, id: string, record: StoredRecord | null): void {
    const changes = pendingChanges.get(partition) ?? { isCleared: false, records: new Map() };
    changes.records.set(id, record);
    pendingChanges.set(partition, changes);
    partitionNames.add(partition);
    queueFlush();
  }

  function deletePartitions(path: string): void {
    for (const partition of listPartitions(path)) {
      pendingChanges.set(partition, { isCleared: true, records: new Map() });
    }
    queueFlush();
  }

  return {
    status,
    readRecords,
    readRecord,
    deletePartitions,
    putRecord: (partition, record) => addChange(partition, record.id, record),
    deleteRecord: (partition, id) => addChange(partition, id, null),
    flushWrites: () => lock.runExclusive(writePendingChanges),
    stopRetrying() {
      isRetryEnabled = false;
      clearTimeout(retryTimer);
    },
  };
}

function combineChanges(older: PartitionChanges, newer?: PartitionChanges): PartitionChanges {
  if (newer?.isCleared) return newer;
  return { ...older, records: new Map([...older.records, ...(newer?.records ?? [])]) };
}
