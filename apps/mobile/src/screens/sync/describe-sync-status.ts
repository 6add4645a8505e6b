import type { IconName } from "@/components/Icon";
import { formatCount } from "@/components/format-count";
import type { SyncPhase, SyncStatus } from "@/lib/sync/sync-status";
import type { ColorName } from "@/theme";

type StatusDescription = { label: string; icon: IconName; color?: ColorName; hint?: string };

export const ACCOUNT_CHANGE_MESSAGE =
  "Sync is paused. Merge the tasks on this device with those in the new account, or turn sync off to keep them apart.";

const PHASE_DESCRIPTIONS: Record<SyncPhase, StatusDescription> = {
  off: { label: "Off", icon: "cloud-outline" },
  syncing: { label: "Syncing…", icon: "cloud-outline" },
  "up-to-date": { label: "Up to date", icon: "cloud-done-outline" },
  offline: {
    label: "Offline",
    icon: "cloud-offline-outline",
    hint: "Your changes are saved here and will sync when you’re back online.",
  },
  "signed-out": {
    label: "Not signed in to iCloud",
    icon: "cloud-offline-outline",
    color: "defer",
    hint: "In the Settings app, sign in to iCloud and allow Offhand to use it.",
  },
  "storage-full": {
    label: "iCloud storage is full",
    icon: "cloud-offline-outline",
    color: "error",
    hint: "Your changes are saved here and will sync when you free up space in iCloud.",
  },
  "account-changed": {
    label: "iCloud account changed",
    icon: "cloud-offline-outline",
    color: "defer",
    hint: ACCOUNT_CHANGE_MESSAGE,
  },
  failed: {
    label: "Can’t sync right now",
    icon: "cloud-offline-outline",
    color: "defer",
    hint: "Your changes are saved here, and Offhand will keep trying.",
  },
};

export function describeSyncStatus({ phase, skippedRecords }: SyncStatus): StatusDescription {
  const description = PHASE_DESCRIPTIONS[phase];
  const skippedCount = skippedRecords.length;
  // A phase with a hint is a problem that affects every record, so it comes first.
  if (description.hint || skippedCount === 0) return description;

  return {
    label: `${formatCount(skippedCount, "item")} not synced`,
    icon: "cloud-outline",
    color: "defer",
    hint: skippedRecords.some((record) => record.reason === "newer-format")
      ? "Another device has a newer version of Offhand. Update this one to sync everything."
      : "Offhand can’t read some of its data in iCloud. Everything else syncs as usual.",
  };
}
