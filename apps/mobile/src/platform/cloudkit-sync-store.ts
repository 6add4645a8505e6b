import { SyncStoreError, type SyncStore } from "@/lib/sync/sync-store";

import { OffhandCloudKit, type NativeResponse } from "../../modules/offhand-cloudkit";

/** Returns `null` on a platform without iCloud. */
export function createCloudKitSyncStore(cloudKit = OffhandCloudKit): SyncStore | null {
  if (!cloudKit) return null;
  return {
    getAccountId: () => cloudKit.getAccountId().then(unwrapResponse),
    openZone: (newGenerationId) => cloudKit.openZone(newGenerationId).then(unwrapResponse),
    fetchChanges: (changeToken) => cloudKit.fetchChanges(changeToken).then(unwrapResponse),
    saveRecords: (records) => cloudKit.saveRecords(records).then(unwrapResponse),
    deleteRecords: (versions) => cloudKit.deleteRecords(versions).then(unwrapResponse),
  };
}

function unwrapResponse<Value>(response: NativeResponse<Value>): Value {
  if ("failure" in response) throw new SyncStoreError(response.failure);
  return response.value;
}
