// SEAM(reminders)
import type { AppCore, Feature } from "../core";
import type { NotificationAdapter } from "./notification-adapter";
import type { NotificationService } from "./notification-service";

export type Reminders = Feature &
  NotificationService & {
    /** Resolves once queued actions are applied and the plan is reconciled. */
    flushPendingWork(): Promise<void>;
  };

export async function openReminders(_core: AppCore, _adapter: NotificationAdapter): Promise<Reminders> {
  return {
    start: () => () => undefined,
    flushPendingWork: async () => undefined,
    presentNotification: async () => undefined,
    dismissNotification: async () => undefined,
    setOneShotReminders: () => undefined,
    setShareActionHandler: () => undefined,
    setRemotePushHandler: () => undefined,
    requestPermission: async () => undefined,
    getDevicePushToken: async () => null,
  };
}
