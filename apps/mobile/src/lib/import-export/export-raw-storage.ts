import type { KeyValueStorage } from "../storage/key-value-storage";
import type { FileAdapter } from "./file-adapter";

/** Shares every stored value as it is, for when the app cannot open its storage. */
export async function exportRawStorage(adapters: {
  storage: KeyValueStorage;
  files: FileAdapter;
}): Promise<void> {
  const entries = await adapters.storage.multiGet(await adapters.storage.getAllKeys());
  await adapters.files.shareFile({
    name: "offhand-recovery.json",
    mimeType: "application/json",
    text: JSON.stringify({ rawStorage: Object.fromEntries(entries) }),
  });
}
