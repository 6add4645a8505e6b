import type { SkippedRecord } from "./sync-context";
import { hasSyncErrorCode } from "./sync-store";
import { AccountChangedError } from "./zone";

export type SyncPhase =
  | "off"
  | "syncing"
  | "up-to-date"
  | "offline"
  | "signed-out"
  | "storage-full"
  | "account-changed"
  | "failed";

export type SyncStatus = { phase: SyncPhase; skippedRecords: readonly SkippedRecord[] };

export function getFailurePhase(error: unknown): SyncPhase {
  if (error instanceof AccountChangedError) return "account-changed";
  if (hasSyncErrorCode(error, "offline")) return "offline";
  if (hasSyncErrorCode(error, "signed-out")) return "signed-out";
  if (hasSyncErrorCode(error, "quota-exceeded")) return "storage-full";
  return "failed";
}
