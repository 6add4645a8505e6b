// SEAM(sync)
import type { AppCore, Feature } from "../core";
import type { SyncStore } from "./sync-store";

export type Sync = Feature & {
  /** Downloads, merges and uploads once. Never rejects, and resolves at once while sync is off. */
  runSync(): Promise<void>;
  /** Uploads pending edits now, within a short timeout. Never rejects. */
  flushPendingWork(): Promise<void>;
};

/** `syncStore` is `null` on a platform without iCloud. */
export async function openSync(_core: AppCore, _syncStore: SyncStore | null): Promise<Sync> {
  return { start: () => () => undefined, runSync: async () => undefined, flushPendingWork: async () => undefined };
}
