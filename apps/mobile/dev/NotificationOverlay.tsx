// SEAM(reminders)
import type { createFakeNotifications } from "./fakes/fake-notifications";

export function NotificationOverlay(_props: { notifications: ReturnType<typeof createFakeNotifications> }): null {
  return null;
}
