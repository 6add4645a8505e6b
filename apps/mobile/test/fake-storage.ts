import { Buffer } from "node:buffer";

import type { KeyValueStorage } from "@/lib/storage/key-value-storage";

const ANDROID_MAX_READABLE_VALUE_BYTES = 2_000_000;
const ANDROID_MAX_DATABASE_BYTES = 256 * 1024 * 1024;
const IOS_MAX_INLINE_VALUE_LENGTH = 1024;

export type FakeStorage = KeyValueStorage & {
  values: Map<string, string>;
  readKeys: string[];
  writtenBytes: number;
  /** Every single-key read beyond this count fails. */
  remainingReadCount: number;
  /** Every single-key write beyond this count fails, as it does after a crash or on a full disk. */
  remainingWriteCount: number;
};

/** AsyncStorage with the weaknesses of both platforms at once. */
export function createFakeStorage(entries: Iterable<[string, string]> = []): FakeStorage {
  function applyWrite(write: () => void): void {
    if (storage.remainingWriteCount <= 0) throw new Error("remainingWriteCount is 0.");
    storage.remainingWriteCount -= 1;
    write();
  }

  function readValue(key: string): string | null {
    if (storage.remainingReadCount <= 0) throw new Error("remainingReadCount is 0.");
    storage.remainingReadCount -= 1;
    storage.readKeys.push(key);
    const value = storage.values.get(key) ?? null;
    if (Buffer.byteLength(value ?? "") > ANDROID_MAX_READABLE_VALUE_BYTES) {
      throw new Error("Row too big to fit into CursorWindow");
    }
    return value;
  }

  function writeValue(key: string, value: string): void {
    const hasOwnFile = (storage.values.get(key)?.length ?? 0) > IOS_MAX_INLINE_VALUE_LENGTH;
    if (hasOwnFile && value.length <= IOS_MAX_INLINE_VALUE_LENGTH) {
      applyWrite(() => storage.values.delete(key));
    }
    const bytes = Buffer.from(value);
    applyWrite(() => storage.values.set(key, bytes.toString()));
    storage.writtenBytes += bytes.length;
  }

  const storage: FakeStorage = {
    values: new Map(entries),
    readKeys: [],
    writtenBytes: 0,
    remainingReadCount: Infinity,
    remainingWriteCount: Infinity,
    getAllKeys: async () => [...storage.values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, readValue(key)]),
    async multiSet(newEntries) {
      const values = [...new Map([...storage.values, ...newEntries]).values()];
      const totalBytes = values.reduce((sum, value) => sum + Buffer.byteLength(value), 0);
      if (totalBytes > ANDROID_MAX_DATABASE_BYTES) throw new Error("database or disk is full");
      for (const [key, value] of newEntries) writeValue(key, value);
    },
    async multiRemove(keys) {
      for (const key of keys) applyWrite(() => storage.values.delete(key));
    },
  };
  return storage;
}
