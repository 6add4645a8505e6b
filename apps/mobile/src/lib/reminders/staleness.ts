import type { Task } from "../tasks/model";
import type { SystemNotification } from "./notification-adapter";
import { parseNotificationData, type TaskReminderData } from "./notification-data";
import type { OneShotReminder } from "./notification-service";
import { hasReminder } from "./occurrences";

export type ReminderSources = {
  getTask(id: string): Task | undefined;
  oneShotReminders: readonly OneShotReminder[];
};

/** Whether `task` has not been completed since the reminder was planned. */
export function isSameOccurrence(data: TaskReminderData, task: Task): boolean {
  return task.completionCount === data.completionCount;
}

/** Whether `task` has been neither completed nor moved since the reminder was planned. */
export function isSameSchedule(data: TaskReminderData, task: Task): boolean {
  return isSameOccurrence(data, task) && task.dueAt === data.dueAt;
}

/** Whether `task` still has this reminder: not completed, moved, snoozed or turned off. */
export function isSameReminder(data: TaskReminderData, task: Task | undefined): boolean {
  if (!hasReminder(task)) return false;
  return isSameSchedule(data, task) && task.snoozedUntil === (data.snoozedUntil ?? null);
}

/** Whether `notification` is a reminder that the user has already acted on, here or elsewhere. */
export function isStaleReminder(
  notification: SystemNotification,
  sources: ReminderSources,
): boolean {
  const data = parseNotificationData(notification.data);
  switch (data?.kind) {
    case "taskReminder":
      return !isSameReminder(data, sources.getTask(data.taskId));
    case "oneShotReminder":
      return !sources.oneShotReminders.some(
        ({ id, fireAtMs }) => id === notification.id && fireAtMs === data.fireAtMs,
      );
    default:
      return false;
  }
}

/** Lists the displayed reminders that are stale or that a later one of the same task supersedes. */
export function listObsoleteNotifications(
  displayed: readonly SystemNotification[],
  sources: ReminderSources,
): SystemNotification[] {
  const stale = displayed.filter((notification) => isStaleReminder(notification, sources));
  const current = displayed.flatMap((notification) => {
    const data = parseNotificationData(notification.data);
    return data?.kind === "taskReminder" && !stale.includes(notification)
      ? { ...notification, data }
      : [];
  });
  const superseded = current.filter(({ data }) =>
    current.some(
      (other) => other.data.taskId === data.taskId && other.data.fireAtMs > data.fireAtMs,
    ),
  );
  return [...stale, ...superseded];
}
