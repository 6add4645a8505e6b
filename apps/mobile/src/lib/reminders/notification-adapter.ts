// SEAM(reminders)
export type NotificationAdapter = object;
