import { z } from "zod";
import type { StoreApi } from "zustand/vanilla";

import type { AppCore } from "../core";
import { instantSchema } from "../dates/schemas";
import { openPersistedStore } from "../storage/persisted-store";
import { loadReplaceableDoneCopies } from "./done-copies";
import { skipReasonSchema } from "./payload";
import { createRecordTable, type RecordTable } from "./record-table";
import {
  childRecordSchema,
  syncRecordSchema,
  type ChildRecord,
  type SyncRecord,
} from "./sync-record";
import type { SyncStore } from "./sync-store";

const zoneStateSchema = z.object({
  accountId: z.string().nullable(),
  generationId: z.string().nullable(),
  changeToken: z.string().nullable(),
});

const recordIdSchema = z.object({ id: z.string() });

const recordMetadataSchema = recordIdSchema.extend({
  rootId: z.string(),
  changeTag: z.string(),
  /** When this device uploaded or downloaded that version, by its own clock. */
  syncedAt: instantSchema,
});

const skippedRecordSchema = recordIdSchema.extend({ reason: skipReasonSchema });

const completionCountSchema = recordIdSchema.extend({ completionCount: z.int() });

type ZoneState = z.infer<typeof zoneStateSchema>;
export type RecordMetadata = z.infer<typeof recordMetadataSchema>;
export type SkippedRecord = z.infer<typeof skippedRecordSchema>;

const INITIAL_ZONE_STATE: ZoneState = { accountId: null, generationId: null, changeToken: null };

/** The dependencies and the persistent state that the steps of a sync cycle share. */
export type SyncContext = Pick<AppCore, "tasks" | "settings" | "undo"> & {
  syncStore: SyncStore;
  zone: StoreApi<ZoneState>;
  /** A copy of each local change, so an upload needs neither the archive nor a local tombstone. */
  outbox: RecordTable<SyncRecord>;
  /** The last known server version of every record. */
  metadata: RecordTable<RecordMetadata>;
  /** The entries of `metadata` whose server version is a tombstone. */
  remoteTombstones: RecordTable<RecordMetadata>;
  /** Children whose task has not arrived or is deleted. Always loaded. */
  orphans: RecordTable<ChildRecord>;
  /** The highest count seen for a task that was behind it; see done-copies.ts. Always loaded. */
  completionCounts: RecordTable<z.infer<typeof completionCountSchema>>;
  /** Server records that this app version cannot read. */
  skipped: RecordTable<SkippedRecord>;
  /** During a complete refetch, the previously synced records that it has not returned yet. */
  unconfirmed: RecordTable<{ id: string }>;
};

export async function openSyncContext(
  { database, tasks, settings, undo }: AppCore,
  syncStore: SyncStore,
): Promise<SyncContext> {
  const context: SyncContext = {
    tasks,
    settings,
    undo,
    syncStore,
    zone: await openPersistedStore(database, "sync", zoneStateSchema, INITIAL_ZONE_STATE),
    outbox: createRecordTable(database, "sync/outbox", syncRecordSchema),
    metadata: createRecordTable(database, "sync/metadata", recordMetadataSchema),
    remoteTombstones: createRecordTable(database, "sync/tombstones", recordMetadataSchema),
    orphans: createRecordTable(database, "sync/orphans", childRecordSchema),
    completionCounts: createRecordTable(database, "sync/completions", completionCountSchema),
    skipped: createRecordTable(database, "sync/skipped", skippedRecordSchema),
    unconfirmed: createRecordTable(database, "sync/unconfirmed", recordIdSchema),
  };
  await Promise.all([context.orphans.loadAllRecords(), context.completionCounts.loadAllRecords()]);
  // An unreadable archive must not block the launch. History reports it.
  await loadReplaceableDoneCopies(context).catch(() => undefined);
  return context;
}
