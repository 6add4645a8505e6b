// SEAM(reminders)
import type { NotificationAdapter } from "@/lib/reminders/notification-adapter";

export function createFakeNotifications(): NotificationAdapter {
  return {};
}
