// SEAM(sync)
import type { SyncStore } from "@/lib/sync/sync-store";

export function createPreviewSyncStore(): SyncStore | null {
  return null;
}
