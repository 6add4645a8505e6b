import type { DateTimePickerAdapter } from "@/components/date-time-picker-adapter";
import type { FileAdapter } from "@/lib/import-export/file-adapter";
import type { NotificationAdapter } from "@/lib/reminders/notification-adapter";
import type { SharingAdapters } from "@/lib/sharing/sharing-adapters";
import type { KeyValueStorage } from "@/lib/storage/key-value-storage";
import type { SyncStore } from "@/lib/sync/sync-store";
import type { WidgetAdapter } from "@/widgets/widgets";

/** Everything that needs a device. Each entry point supplies its own implementations. */
export type PlatformAdapters = {
  storage: KeyValueStorage;
  files: FileAdapter;
  dateTimePicker: DateTimePickerAdapter;
  notifications: NotificationAdapter;
  widget: WidgetAdapter;
  /** `null` on a platform without iCloud. */
  syncStore: SyncStore | null;
  sharing: SharingAdapters;
};
