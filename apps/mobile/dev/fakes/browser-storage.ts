import { createStore, delMany, getMany, keys, setMany } from "idb-keyval";

import type { KeyValueStorage } from "@/lib/storage/key-value-storage";

/** Storage on IndexedDB, because localStorage is too small for the large scenario. */
export function createBrowserStorage(): KeyValueStorage {
  const store = createStore("offhand", "values");
  return {
    getAllKeys: () => keys<string>(store),
    async multiGet(requestedKeys) {
      const values = await getMany<string | undefined>([...requestedKeys], store);
      return requestedKeys.map((key, index) => [key, values[index] ?? null]);
    },
    multiSet: (entries) => setMany(entries, store),
    multiRemove: (removedKeys) => delMany([...removedKeys], store),
  };
}
