// SEAM(reminders)
export function NotificationPermissionBanner(): null {
  return null;
}
