import { SyncStoreError } from "@/lib/sync/sync-store";

import type { NativeResponse } from "../../modules/offhand-cloudkit";
import { createCloudKitSyncStore } from "./cloudkit-sync-store";

function createNativeModule(response: NativeResponse<unknown>) {
  const createMethod = () => jest.fn().mockResolvedValue(response);
  return {
    getAccountId: createMethod(),
    openZone: createMethod(),
    fetchChanges: createMethod(),
    saveRecords: createMethod(),
    deleteRecords: createMethod(),
  };
}

test("a platform without the native module has no sync store", () => {
  expect(createCloudKitSyncStore(null)).toBeNull();
});

test("a call passes its argument to the native module", async () => {
  const nativeModule = createNativeModule({ value: "existing-generation" });

  await createCloudKitSyncStore(nativeModule)?.openZone("new-generation");

  expect(nativeModule.openZone).toHaveBeenCalledWith("new-generation");
});

test("a native value resolves the call", async () => {
  const nativeModule = createNativeModule({ value: "existing-generation" });

  const generationId = await createCloudKitSyncStore(nativeModule)?.openZone("new-generation");

  expect(generationId).toBe("existing-generation");
});

test("a native failure rejects with its code and its retry delay", async () => {
  const failure = { code: "quota-exceeded", message: "CKError 25", retryAfterMs: 3000 } as const;

  const result = createCloudKitSyncStore(createNativeModule({ failure }))?.saveRecords([]);

  await expect(result).rejects.toBeInstanceOf(SyncStoreError);
  await expect(result).rejects.toMatchObject(failure);
});
