import type { Page } from "@playwright/test";

/** Defined by the preview's entry point once the storage has opened. */
declare const offhandRuntime: { flushPendingWrites: () => Promise<void>; stop: () => void };

/** Overwrites the stored manifest and returns its previous text. */
export function replaceManifest(page: Page, manifest: string): Promise<string> {
  return page.evaluate(async (newManifest) => {
    // A running app would write its own manifest again.
    if ("offhandRuntime" in globalThis) {
      await offhandRuntime.flushPendingWrites();
      offhandRuntime.stop();
    }
    return new Promise<string>((resolve, reject) => {
      const openRequest = indexedDB.open("offhand");
      openRequest.onerror = () => reject(openRequest.error);
      openRequest.onsuccess = () => {
        const store = openRequest.result.transaction("values", "readwrite").objectStore("values");
        const readRequest = store.get("offhand:manifest");
        store.put(newManifest, "offhand:manifest");
        store.transaction.oncomplete = () => resolve(readRequest.result);
      };
    });
  }, manifest);
}

/** Makes every write fail, as on a full disk. Returns the function that ends the failure. */
export async function failStorageWrites(page: Page): Promise<() => Promise<void>> {
  const originalPut = await page.evaluateHandle(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = () => {
      throw new DOMException("The quota has been exceeded.", "QuotaExceededError");
    };
    return put;
  });
  return () =>
    originalPut.evaluate((put) => {
      IDBObjectStore.prototype.put = put;
    });
}
