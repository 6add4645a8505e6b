import { TOMBSTONE_LIFETIME_MS } from "../tasks/persistence";
import type { RecordMetadata, SyncContext } from "./sync-context";
import { getRootId, type SyncRecord } from "./sync-record";

/** Notes that the server holds `record` under `changeTag`. */
export function saveMetadata(context: SyncContext, record: SyncRecord, changeTag: string): void {
  const syncedAt = new Date().toISOString();
  const metadata = { id: record.id, rootId: getRootId(record), changeTag, syncedAt };
  context.metadata.putRecord(metadata);
  if (record.type === "tombstone") context.remoteTombstones.putRecord(metadata);
  else context.remoteTombstones.deleteRecord(record.id);
}

/** Notes that the server holds no record with `id`. */
export function deleteMetadata(context: SyncContext, id: string): void {
  context.metadata.deleteRecord(id);
  context.remoteTombstones.deleteRecord(id);
  context.skipped.deleteRecord(id);
  context.unconfirmed.deleteRecord(id);
}

export function isPastTombstoneLifetime({ syncedAt }: RecordMetadata): boolean {
  return Date.now() - Date.parse(syncedAt) > TOMBSTONE_LIFETIME_MS;
}
