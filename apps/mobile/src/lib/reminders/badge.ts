import { getDatePart, joinDateTime, toLocalDateTime } from "../dates/local-date";
import type { Task } from "../tasks/model";
import { compareStrings } from "../tasks/ordering";
import { hasActiveDueDate, isOverdue } from "../tasks/queries";
import type { NotificationRequest } from "./notification-adapter";

/**
 * Gives each of `requests`, which are in time order, the overdue count at its time. No JavaScript
 * runs when a request fires, so only this keeps the badge current while the app is closed.
 */
export function addBadgeCounts(
  requests: readonly NotificationRequest[],
  tasks: readonly Task[],
): NotificationRequest[] {
  const sortedTasks = sortByOverdueTime(tasks);
  let badgeCount = 0;
  return requests.map((request) => {
    const fireAt = toLocalDateTime(new Date(request.data.fireAtMs));
    let task = sortedTasks[badgeCount];
    while (task && isOverdue(task, fireAt)) {
      badgeCount += 1;
      task = sortedTasks[badgeCount];
    }
    return { ...request, badgeCount };
  });
}

/** Lists the open, dated tasks in the order in which they become overdue. */
function sortByOverdueTime(tasks: readonly Task[]): Task[] {
  return tasks
    .flatMap((task) => {
      if (!hasActiveDueDate(task)) return [];
      const overdueAt = task.hasTime ? task.dueAt : joinDateTime(getDatePart(task.dueAt), "24:00");
      return { task, overdueAt };
    })
    .sort((first, second) => compareStrings(first.overdueAt, second.overdueAt))
    .map(({ task }) => task);
}
