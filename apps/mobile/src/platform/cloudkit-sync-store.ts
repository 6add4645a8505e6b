// SEAM(sync)
import type { SyncStore } from "@/lib/sync/sync-store";

export function createCloudKitSyncStore(): SyncStore | null {
  return null;
}
