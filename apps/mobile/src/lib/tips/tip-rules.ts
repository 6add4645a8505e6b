import { findPartitionIndex } from "../binary-search";
import { addToDate, type LocalDate, type LocalDateTime } from "../dates/local-date";
import type { Task } from "../tasks/model";
import { listTasksInState } from "../tasks/ordering";
import { isDueBy, isOverdue } from "../tasks/queries";

const MAX_COLLECTED_COUNT_WITHOUT_TIP = 10;

export function isTipNeeded(tasks: readonly Task[], now: LocalDateTime): boolean {
  return (
    tasks.some((task) => isOverdue(task, now)) ||
    tasks.filter((task) => task.state === "collected").length > MAX_COLLECTED_COUNT_WITHOUT_TIP
  );
}

/**
 * Lists the overdue tasks that "Move overdue to today" moves. It omits delegated tasks, because a
 * new date would also change the recipient's task.
 */
export function listMovableTaskIds(orderedTasks: readonly Task[], today: LocalDate): string[] {
  const yesterday = addToDate(today, -1, "day");
  const scheduledTasks = listTasksInState(orderedTasks, "scheduled");
  const overdueCount = findPartitionIndex(scheduledTasks, (task) => isDueBy(task, yesterday));
  return scheduledTasks.slice(0, overdueCount).map((task) => task.id);
}
