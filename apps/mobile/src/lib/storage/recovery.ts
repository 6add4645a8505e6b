import type { KeyValueStorage } from "./key-value-storage";
import { parseChunkKey } from "./manifest";
import { isRecordEntry } from "./partition-store";

export type RecoveredDocument = {
  name: string;
  /** The stored text by key; `null` where a read failed. */
  values: Record<string, string | null>;
  /** Unvalidated; `null` if the text is not a JSON array. */
  records: unknown[] | null;
};

/** Reads whatever can be read, without the manifest and without writing. */
export async function recoverDocuments(storage: KeyValueStorage): Promise<RecoveredDocument[]> {
  const storedValues = await readAllValues(storage);
  const versions = new Map<string, { name: string; keys: string[] }>();
  for (const key of storedValues.keys()) {
    const { name = key, generation = 0, chunkIndex = 0 } = parseChunkKey(key) ?? {};
    const version = versions.get(`${name}@${generation}`) ?? { name, keys: [] };
    version.keys[chunkIndex] = key;
    versions.set(`${name}@${generation}`, version);
  }

  return [...versions.values()].map(({ name, keys }) => {
    const values = Object.fromEntries(
      keys.filter(Boolean).map((key) => [key, storedValues.get(key) ?? null]),
    );
    return { name, values, records: parseRecords(Object.values(values).join("")) };
  });
}

async function readAllValues(storage: KeyValueStorage): Promise<Map<string, string | null>> {
  const values = new Map<string, string | null>();
  let unreadKeys = await storage.getAllKeys();
  while (unreadKeys.length > 0) {
    for (const key of unreadKeys) {
      // One key at a time, because one unreadable value fails a whole `multiGet`.
      const entries = await storage.multiGet([key]).catch(() => []);
      values.set(key, entries[0]?.[1] ?? null);
    }
    // A write during these reads moves its partitions to new keys.
    unreadKeys = (await storage.getAllKeys()).filter((key) => !values.has(key));
  }
  return values;
}

function parseRecords(text: string): unknown[] | null {
  try {
    const value: unknown = JSON.parse(text);
    return Array.isArray(value) ? value.filter(isRecordEntry) : null;
  } catch {
    return null;
  }
}
