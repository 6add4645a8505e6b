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
  const versions = new Map<string, { name: string; keys: string[] }>();
  for (const key of await storage.getAllKeys()) {
    const { name = key, generation = 0, chunkIndex = 0 } = parseChunkKey(key) ?? {};
    const version = versions.get(`${name}@${generation}`) ?? { name, keys: [] };
    version.keys[chunkIndex] = key;
    versions.set(`${name}@${generation}`, version);
  }

  const documents: RecoveredDocument[] = [];
  for (const { name, keys } of versions.values()) {
    const values: RecoveredDocument["values"] = {};
    for (const key of keys.filter(Boolean)) {
      // One key at a time, because one unreadable value fails a whole `multiGet`.
      const entries = await storage.multiGet([key]).catch(() => []);
      values[key] = entries[0]?.[1] ?? null;
    }
    documents.push({ name, values, records: parseRecords(Object.values(values).join("")) });
  }
  return documents;
}

function parseRecords(text: string): unknown[] | null {
  try {
    const value: unknown = JSON.parse(text);
    return Array.isArray(value) ? value.filter(isRecordEntry) : null;
  } catch {
    return null;
  }
}
