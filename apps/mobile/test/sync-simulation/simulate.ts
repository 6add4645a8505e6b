import { DAY_MS } from "@/lib/dates/local-date";
import { SyncStoreError, type SyncStore } from "@/lib/sync/sync-store";
import { TOMBSTONE_LIFETIME_MS } from "@/lib/tasks/persistence";

import { createFakeAccount, createSyncError, expireChangeTokens } from "../fake-sync-store";
import { openDevice, relaunchDevice, syncDevices, type SyncDevice } from "../sync-device";
import { logCommit, type EditLog } from "./edit-log";
import { applyEdit, type SimulatedEdit } from "./edits";
import type { DeviceIndex, InterruptedSync, Scenario, Step } from "./scenario";

const DEVICE_INDEXES = [0, 1, 2] as const;
// One round uploads the edits, one the restored children, and one downloads those.
const FINAL_ROUND_COUNT = 3;

/** Plays `scenario`, lets every device sync, and adds a newly installed one. Needs fake timers. */
export async function simulateScenario(
  scenario: Scenario,
): Promise<{ devices: SyncDevice[]; newDevice: SyncDevice; editLog: EditLog }> {
  const { clockSkewsMs, pageSize, maxBatchSize, steps } = scenario;
  const account = createFakeAccount({ pageSize, maxBatchSize });
  const devices = await Promise.all([
    openDevice(account),
    openDevice(account),
    openDevice(account),
  ]);
  const editLog: EditLog = { entries: new Map(), restorableIds: new Set() };
  let nowMs = Date.parse("2027-01-08T12:00:00Z");

  /** Returns the device, with the system clock set to that device's time. */
  function activateDevice(index: DeviceIndex): SyncDevice {
    jest.setSystemTime(nowMs + clockSkewsMs[index]);
    return devices[index];
  }

  async function editDevice(index: DeviceIndex, edit: SimulatedEdit): Promise<void> {
    const device = activateDevice(index);
    const unsubscribe = device.tasks.subscribeToCommits((commit) => logCommit(editLog, commit));
    applyEdit(device, edit);
    unsubscribe();
    await device.database.flushWrites();
  }

  async function trySync(index: DeviceIndex): Promise<void> {
    try {
      await syncDevices(activateDevice(index));
    } catch (error) {
      if (!(error instanceof SyncStoreError)) throw error;
    }
  }

  async function interruptSync(step: InterruptedSync, nextMethod: keyof SyncStore): Promise<void> {
    const { deviceIndex, interruption, edit } = step;
    const { syncStore, storage } = devices[deviceIndex];
    const otherIndex = deviceIndex === 0 ? 1 : 0;
    switch (interruption) {
      case "lose-request":
        throw createSyncError("offline");
      case "lose-response":
        syncStore.onResponse = (method) => {
          if (isWriteMethod(method)) throw createSyncError("offline");
        };
        break;
      case "reject-records":
        syncStore.shouldRejectRecord = (id) => id.charCodeAt(id.length - 1) % 2 === edit.choice % 2;
        break;
      case "crash":
        storage.remainingWriteCount = edit.choice % 20;
        break;
      case "edit":
        await editDevice(deviceIndex, edit);
        break;
      case "sync-other-device":
        await editDevice(otherIndex, edit);
        await trySync(otherIndex);
        break;
      case "replace-zone":
        deleteZone();
        // No client can detect a zone that is also refilled between its check and its write.
        if (!isWriteMethod(nextMethod)) await trySync(otherIndex);
        break;
    }
    activateDevice(deviceIndex);
  }

  async function runInterruptedSync(step: InterruptedSync): Promise<void> {
    const { syncStore } = devices[step.deviceIndex];
    let requestCount = 0;
    syncStore.onRequest = async (method) => {
      requestCount += 1;
      if (requestCount === step.requestIndex + 1) await interruptSync(step, method);
    };
    await trySync(step.deviceIndex);
    syncStore.onRequest = syncStore.onResponse = syncStore.shouldRejectRecord = undefined;
    if (step.interruption === "crash") await runStep({ ...step, type: "relaunch" });
  }

  /** Tombstones now expire, so whatever a device has yet to upload can no longer lose to one. */
  async function passTombstoneLifetime(): Promise<void> {
    nowMs += 35 * DAY_MS;
    for (const { context, undo } of devices) {
      undo.dismissUndo();
      await context.outbox.loadAllRecords();
      const { generationId } = context.zone.getState();
      const willUploadAll = generationId !== null && generationId !== account.zone?.generationId;
      const pendingIds = [...context.outbox.records.values()]
        .filter((record) => record.type !== "tombstone")
        .map((record) => record.id);
      for (const id of willUploadAll ? editLog.entries.keys() : pendingIds) {
        editLog.restorableIds.add(id);
      }
    }
  }

  /** An expired tombstone exists only on the server, so no device can upload it again. */
  function deleteZone(): void {
    account.zone = null;
    for (const [id, { lastDeletionAt }] of editLog.entries) {
      if (nowMs - Date.parse(lastDeletionAt) > TOMBSTONE_LIFETIME_MS) editLog.restorableIds.add(id);
    }
  }

  async function runStep(step: Step): Promise<void> {
    switch (step.type) {
      case "edit":
        nowMs += step.delayMs;
        return editDevice(step.deviceIndex, step.edit);
      case "sync":
        return syncDevices(activateDevice(step.deviceIndex));
      case "interrupted-sync":
        return runInterruptedSync(step);
      case "relaunch":
        devices[step.deviceIndex] = await relaunchDevice(activateDevice(step.deviceIndex));
        return;
      case "wait-35-days":
        return passTombstoneLifetime();
      case "expire-tokens":
        if (account.zone) expireChangeTokens(account);
        return;
      case "delete-zone":
        deleteZone();
    }
  }

  for (const step of steps) await runStep(step);
  for (let roundIndex = 0; roundIndex < FINAL_ROUND_COUNT; roundIndex += 1) {
    for (const deviceIndex of DEVICE_INDEXES) await runStep({ type: "sync", deviceIndex });
  }
  for (const deviceIndex of DEVICE_INDEXES) await runStep({ type: "relaunch", deviceIndex });
  const newDevice = await openDevice(account);
  await syncDevices(newDevice);
  return { devices, newDevice, editLog };
}

function isWriteMethod(method: keyof SyncStore): boolean {
  return method === "saveRecords" || method === "deleteRecords";
}
