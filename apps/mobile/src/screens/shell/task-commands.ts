import type { AppCore } from "@/lib/core";
import type { LocalDate } from "@/lib/dates/local-date";
import type { Task } from "@/lib/tasks/model";
import { countOpenSubtasks } from "@/lib/tasks/queries";
import type { DeferPreset, Schedule } from "@/lib/tasks/scheduling";

/** The task actions that offer Undo. The Undo bar shows and announces each result. */
export type TaskCommands = {
  /**
   * Returns `false`, with nothing changed yet, if open subtasks need a confirmation first.
   * `onCompleted` runs once the task is completed, with or without that confirmation.
   */
  completeTask(taskId: string, onCompleted?: () => void): boolean;
  /** Reopens a done task or restores an archived one. */
  restoreTask(taskId: string): void;
  deleteTask(taskId: string): void;
  deferTask(taskId: string, preset: DeferPreset): void;
  scheduleTask(taskId: string, schedule: Schedule): void;
  clearTaskDate(taskId: string): void;
  moveTasksToDay(taskIds: readonly string[], date: LocalDate): void;
  /** Moves every done task to History. */
  clearDoneTasks(): void;
};

export type CompletionRequest = { task: Task; commitCompletion: () => void };

export function createTaskCommands(
  { tasks, taskActions, undo }: AppCore,
  requestConfirmation: (request: CompletionRequest) => void,
): TaskCommands {
  const { offerUndo } = undo;
  return {
    completeTask(taskId, onCompleted) {
      function commitCompletion(): void {
        offerUndo("complete", taskActions.completeTask(taskId));
        onCompleted?.();
      }

      const task = tasks.getTask(taskId);
      if (task && countOpenSubtasks(task) > 0) {
        requestConfirmation({ task, commitCompletion });
        return false;
      }
      commitCompletion();
      return true;
    },
    restoreTask: (taskId) => offerUndo("restore", taskActions.restoreTask(taskId)),
    deleteTask: (taskId) => offerUndo("delete", taskActions.deleteTask(taskId)),
    deferTask: (taskId, preset) => offerUndo("defer", taskActions.deferTask(taskId, preset)),
    scheduleTask: (taskId, schedule) =>
      offerUndo("schedule", taskActions.scheduleTask(taskId, schedule)),
    clearTaskDate: (taskId) => offerUndo("schedule", taskActions.clearTaskDate(taskId)),
    moveTasksToDay: (taskIds, date) => offerUndo("move", taskActions.moveTasksToDay(taskIds, date)),
    clearDoneTasks: () => offerUndo("clear", taskActions.archiveDoneTasks()),
  };
}
