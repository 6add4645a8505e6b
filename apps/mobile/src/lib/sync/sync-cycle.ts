import { downloadChanges } from "./download";
import { purgeRemoteTombstones } from "./purge";
import type { SyncContext } from "./sync-context";
import { hasSyncErrorCode } from "./sync-store";
import { uploadOutbox } from "./upload";
import { connectZone } from "./zone";

const MAX_ATTEMPT_COUNT = 3;

/**
 * Downloads, uploads and purges, and starts again if another device wrote in between. Calls
 * `onConnect` once iCloud has answered. Cycles on one `context` must not overlap.
 */
export async function runSyncCycle(context: SyncContext, onConnect?: () => void): Promise<void> {
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      await connectZone(context);
      onConnect?.();
      await downloadChanges(context);
      await uploadOutbox(context);
      await purgeRemoteTombstones(context);
      return;
    } catch (error) {
      const hasServerChanged = hasSyncErrorCode(
        error,
        "conflict",
        "record-not-found",
        "zone-not-found",
      );
      if (!hasServerChanged || attemptCount === MAX_ATTEMPT_COUNT) throw error;
    }
  }
}
