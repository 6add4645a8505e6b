import type { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";

import { createSerialQueue } from "../serial-queue";
import { openDocumentStore } from "./document-store";
import type { KeyValueStorage } from "./key-value-storage";
import { wrapReadErrors } from "./storage-read-error";

const WRITE_RETRY_DELAY_MS = 3000;
// Rendering and writes run between the batches of a long read.
const PARTITIONS_PER_READ = 32;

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
  /** Reads partition `path` and all partitions under `path/`. Rejects with `StorageReadError`. */
  readRecords<Value>(path: string, schema: z.ZodType<Value>): Promise<Value[]>;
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
  const enqueue = createSerialQueue();
  const partitionNames = new Set(documents.listNames());
  let pendingChanges = new Map<string, PartitionChanges>();
  let isFlushQueued = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function listPartitions(path: string): string[] {
    return [...partitionNames].filter((name) => `${name}/`.startsWith(`${path}/`));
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

  function readRecords<Value>(path: string, schema: z.ZodType<Value>): Promise<Value[]> {
    return wrapReadErrors(`the records of "${path}"`, async () => {
      const partitions = listPartitions(path);
      const values: Value[] = [];
      while (partitions.length > 0) {
        const batch = partitions.splice(0, PARTITIONS_PER_READ);
        const recordsByPartition = await enqueue(() => readPartitions(batch, pendingChanges));
        for (const records of recordsByPartition.values()) {
          for (const record of records) values.push(schema.parse(record));
        }
      }
      return values;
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
    enqueue(writePendingChanges).catch(() => undefined);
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
    deletePartitions,
    putRecord: (partition, record) => addChange(partition, record.id, record),
    deleteRecord: (partition, id) => addChange(partition, id, null),
    flushWrites: () => enqueue(writePendingChanges),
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
