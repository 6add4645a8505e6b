import type { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";

import { openDocumentStore } from "./document-store";
import type { KeyValueStorage } from "./key-value-storage";
import { createReadWriteLock } from "./read-write-lock";
import { wrapReadErrors } from "./storage-read-error";

const WRITE_RETRY_DELAY_MS = 3000;
const DEFAULT_BATCH_SIZE = 32;

export type StoredRecord = { id: string };

type PartitionChanges = {
  /** Whether `records` apply to an empty partition instead of the stored one. */
  isCleared: boolean;
  /** Maps a record id to the record's new value, or to `null` for a deletion. */
  records: Map<string, StoredRecord | null>;
};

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
  const status = createStore(() => ({ hasWriteFailed: false }));
  const lock = createReadWriteLock();
  const partitionNames = new Set(documents.listNames());
  let pendingChanges = new Map<string, PartitionChanges>();
  let isFlushQueued = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function listPartitions(path: string): string[] {
    const prefix = `${path}/`;
    return [...partitionNames].filter((name) => name === path || name.startsWith(prefix));
  }

  async function readPartitions(
    partitions: string[],
    changes: Map<string, PartitionChanges>,
  ): Promise<Map<string, StoredRecord[]>> {
    const texts = await documents.readDocuments(
      partitions.filter((partition) => !changes.get(partition)?.isCleared),
    );
    return new Map(
      partitions.map((partition) => {
        const records = JSON.parse(texts.get(partition) ?? "[]") as StoredRecord[];
        return [partition, applyChanges(records, changes.get(partition))];
      }),
    );
  }

  function readBatch(partitions: string[]): Promise<Map<string, StoredRecord[]>> {
    const read = () => readPartitions(partitions, pendingChanges);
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
        const recordsByPartition = await readBatch(partitions.splice(0, batchSize));
        for (const records of recordsByPartition.values()) {
          for (const record of records) values.push(schema.parse(record));
        }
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
      const records = (await readBatch([partition])).get(partition);
      const record = records?.find((candidate) => candidate.id === id);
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
      const texts = new Map<string, string | null>();
      for (const [partition, records] of await readPartitions([...changes.keys()], changes)) {
        texts.set(partition, records.length > 0 ? JSON.stringify(records) : null);
      }
      await documents.writeDocuments(texts);
      status.setState({ hasWriteFailed: false });
    } catch (error) {
      for (const [partition, failedChanges] of changes) {
        pendingChanges.set(partition, combineChanges(failedChanges, pendingChanges.get(partition)));
      }
      status.setState({ hasWriteFailed: true });
      retryTimer = setTimeout(queueFlush, WRITE_RETRY_DELAY_MS);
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
    stopRetrying: () => clearTimeout(retryTimer),
  };
}

function applyChanges(
  records: StoredRecord[],
  changes: PartitionChanges | undefined,
): StoredRecord[] {
  if (!changes) return records;
  return [
    ...records.filter((record) => !changes.records.has(record.id)),
    ...[...changes.records.values()].filter((record) => record !== null),
  ];
}

function combineChanges(older: PartitionChanges, newer?: PartitionChanges): PartitionChanges {
  if (newer?.isCleared) return newer;
  return { ...older, records: new Map([...older.records, ...(newer?.records ?? [])]) };
}
