import type { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { Database, StoredRecord } from "../storage/database";
import { getHashPartition } from "../storage/hash-partition";
import { indexById } from "../tasks/commit";

const PARTITION_COUNT = 32;

/** An observable collection whose changes are saved record by record. */
export type RecordStore<Value> = {
  store: StoreApi<{ records: ReadonlyMap<string, Value> }>;
  getRecord(id: string): Value | undefined;
  listRecords(): Value[];
  putRecords(records: readonly Value[]): void;
  deleteRecords(shouldDelete: (record: Value) => boolean): void;
};

export async function openRecordStore<Value extends StoredRecord>(
  database: Database,
  path: string,
  schema: z.ZodType<Value>,
): Promise<RecordStore<Value>> {
  const storedRecords = await database.readRecords(path, schema);
  const store: RecordStore<Value>["store"] = createStore(() => ({
    records: indexById(storedRecords),
  }));
  const getPartition = (id: string): string => getHashPartition(path, id, PARTITION_COUNT);
  const listRecords = (): Value[] => [...store.getState().records.values()];

  return {
    store,
    listRecords,
    getRecord: (id) => store.getState().records.get(id),
    putRecords(newRecords) {
      if (newRecords.length === 0) return;
      for (const record of newRecords) database.putRecord(getPartition(record.id), record);
      store.setState({ records: indexById([...listRecords(), ...newRecords]) });
    },
    deleteRecords(shouldDelete) {
      const deletedRecords = listRecords().filter(shouldDelete);
      if (deletedRecords.length === 0) return;
      for (const { id } of deletedRecords) database.deleteRecord(getPartition(id), id);
      store.setState({
        records: indexById(listRecords().filter((record) => !shouldDelete(record))),
      });
    },
  };
}
