/**
 * A native input ignores a new value from JavaScript if the user has typed since. A key pressed right
 * after Return therefore arrives appended to the title that was just saved. This filter removes that title.
 */
export type StaleTextFilter = {
  /** Records that the field was asked to clear. */
  recordClear(): void;
  recordKey(key: string): void;
  /** Returns `nativeText` without the saved title, if the field was not cleared in time. */
  removeStaleText(nativeText: string): string;
};

export function createStaleTextFilter(): StaleTextFilter {
  let lastNativeText = "";
  let lastKey = "";
  let staleLength = 0;

  return {
    recordClear() {
      staleLength = lastNativeText.length;
    },
    recordKey(key) {
      lastKey = key;
    },
    removeStaleText(nativeText) {
      const isAppended = lastKey !== "" && nativeText === lastNativeText + lastKey;
      if (!isAppended) staleLength = 0;
      lastNativeText = nativeText;
      lastKey = "";
      return nativeText.slice(staleLength);
    },
  };
}
