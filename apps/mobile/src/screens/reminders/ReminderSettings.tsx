// SEAM(reminders)
export function ReminderSettings(): null {
  return null;
}
