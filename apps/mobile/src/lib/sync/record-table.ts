import type { z } from "zod";

import { cacheSuccess } from "../cache-success";
import type { Database, StoredRecord } from "../storage/database";
import { getHashPartition } from "../storage/hash-partition";

const PARTITION_COUNT = 128;

/** A hash-partitioned collection that is read on demand. Every change is also saved. */
export type RecordTable<Value extends StoredRecord> = {
  /** The records that were loaded or put since launch. */
  records: ReadonlyMap<string, Value>;
  getPartition(id: string): string;
  /** Reads only the partitions that hold `ids`. */
  loadRecords(ids: Iterable<string>): Promise<void>;
  loadAllRecords(): Promise<void>;
  putRecord(record: Value): void;
  /** The record must be loaded. */
  deleteRecord(id: string): void;
};

export function createRecordTable<Value extends StoredRecord>(
  database: Database,
  path: string,
  schema: z.ZodType<Value>,
): RecordTable<Value> {
  const records = new Map<string, Value>();
  const loadedPaths = new Set<string>();

  function getPartition(id: string): string {
    return getHashPartition(path, id, PARTITION_COUNT);
  }

  async function loadPath(loadedPath: string): Promise<void> {
    if (loadedPaths.has(path) || loadedPaths.has(loadedPath)) return;
    for (const record of await database.readRecords(loadedPath, schema)) {
      // A record that was put during the read is newer than the stored one.
      if (!records.has(record.id)) records.set(record.id, record);
    }
    loadedPaths.add(loadedPath);
  }

  return {
    records,
    getPartition,
    loadAllRecords: cacheSuccess(() => loadPath(path)),
    async loadRecords(ids) {
      for (const partition of new Set([...ids].map(getPartition))) await loadPath(partition);
    },
    putRecord(record) {
      records.set(record.id, record);
      database.putRecord(getPartition(record.id), record);
    },
    deleteRecord(id) {
      if (records.delete(id)) database.deleteRecord(getPartition(id), id);
    },
  };
}
