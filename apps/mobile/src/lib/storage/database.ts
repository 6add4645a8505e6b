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

/** Maps a record id to the record's new value, or to `null` for a deletion. */
type RecordChanges = Map<string, StoredRecord | null>;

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
  /** Resolves once every earlier change is saved. Rejects if the write fails; it is retried. */
  flushWrites(): Promise<void>;
  stopRetrying(): void;
};

export async function openDatabase(storage: KeyValueStorage): Promise<Database> {
  const documents = await wrapReadErrors("the manifest", () => openDocumentStore(storage));
  const status = createStore(() => ({ hasWriteFailed: false }));
  const enqueue = createSerialQueue();
  let pendingChanges = new Map<string, RecordChanges>();
  let isFlushQueued = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function readPartitions(
    partitions: string[],
    changes: Map<string, RecordChanges>,
  ): Promise<Map<string, StoredRecord[]>> {
    const texts = await documents.readDocuments(partitions);
    return new Map(
      partitions.map((partition, index) => {
        const records = JSON.parse(texts[index] ?? "[]") as StoredRecord[];
        return [partition, applyChanges(records, changes.get(partition))];
      }),
    );
  }

  function readRecords<Value>(path: string, schema: z.ZodType<Value>): Promise<Value[]> {
    return wrapReadErrors(`the records of "${path}"`, async () => {
      const names = await enqueue(async () => [...documents.listNames(), ...pendingChanges.keys()]);
      const partitions = [...new Set(names)].filter((name) => `${name}/`.startsWith(`${path}/`));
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
        const newerChanges = pendingChanges.get(partition) ?? [];
        pendingChanges.set(partition, new Map([...failedChanges, ...newerChanges]));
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
    const changes: RecordChanges = pendingChanges.get(partition) ?? new Map();
    pendingChanges.set(partition, changes.set(id, record));
    queueFlush();
  }

  return {
    status,
    readRecords,
    putRecord: (partition, record) => addChange(partition, record.id, record),
    deleteRecord: (partition, id) => addChange(partition, id, null),
    flushWrites: () => enqueue(writePendingChanges),
    stopRetrying: () => clearTimeout(retryTimer),
  };
}

function applyChanges(records: StoredRecord[], changes: RecordChanges | undefined): StoredRecord[] {
  if (!changes) return records;
  return [
    ...records.filter((record) => !changes.has(record.id)),
    ...[...changes.values()].filter((record) => record !== null),
  ];
}
