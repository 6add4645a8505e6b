import { toLocalDate } from "../dates/local-date";
import type { KeyValueStorage } from "../storage/key-value-storage";
import { recoverDocuments } from "../storage/recovery";
import { ACTIVE_PATH, ARCHIVE_PATH, PEOPLE_PATH } from "../tasks/persistence";
import { serializeBackup } from "./backup";
import type { FileAdapter } from "./file-adapter";

/**
 * Shares the contents of storage that the app cannot open. The file is an importable backup of
 * every task that still parses, with all other stored text under `rawStorage`.
 */
export async function exportRawStorage(adapters: {
  storage: KeyValueStorage;
  files: FileAdapter;
}): Promise<void> {
  const taskLists: unknown[][] = [];
  const personLists: unknown[][] = [];
  const rawStorage: Record<string, string | null> = {};

  for (const { name, records, values } of await recoverDocuments(adapters.storage)) {
    const [path] = name.split("/");
    if (records && (path === ACTIVE_PATH || path === ARCHIVE_PATH)) taskLists.push(records);
    else if (records && path === PEOPLE_PATH) personLists.push(records);
    else Object.assign(rawStorage, values);
  }

  const now = new Date();
  const body = { tasks: taskLists.flat(), people: personLists.flat(), settings: {}, rawStorage };
  await adapters.files.shareFile({
    name: `offhand-recovery-${toLocalDate(now)}.json`,
    mimeType: "application/json",
    text: serializeBackup(body, now),
  });
}
