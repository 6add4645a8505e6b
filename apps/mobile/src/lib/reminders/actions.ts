import type { AppCore } from "../core";
import { addToDate, HOUR_MS, toLocalDate } from "../dates/local-date";
import { createSerialQueue } from "../serial-queue";
import { completeTask } from "../tasks/completion";
import type { NotificationAdapter, QueuedAction } from "./notification-adapter";
import { parseNotificationData, type TaskReminderData } from "./notification-data";
import type { NotificationService, ShareAction } from "./notification-service";
import { isSameOccurrence, isSameReminder, isSameSchedule } from "./staleness";

const SNOOZE_DURATION_MS = HOUR_MS;

export type ActionProcessor = Pick<NotificationService, "setShareActionHandler"> & {
  /** Applies each queued action, and removes it once it is saved. A failed action stays queued. */
  processQueuedActions(): Promise<void>;
};

export function createActionProcessor(
  core: AppCore,
  adapter: NotificationAdapter,
): ActionProcessor {
  const enqueue = createSerialQueue();
  let handleShareAction: ((action: ShareAction) => Promise<void>) | null = null;

  async function applyAction(action: QueuedAction): Promise<void> {
    const { actionId } = action;
    const data = parseNotificationData(action.data);
    if (data?.kind === "taskReminder") {
      applyTaskAction(core, action, data);
    } else if (data?.shareId && (actionId === "accept" || actionId === "decline")) {
      if (!handleShareAction) throw new Error("setShareActionHandler has not been called.");
      await handleShareAction({ type: actionId, shareId: data.shareId });
    }
  }

  async function processQueuedActions(): Promise<void> {
    for (const action of await adapter.listQueuedActions()) {
      try {
        await applyAction(action);
        await core.database.flushWrites();
        await adapter.removeQueuedAction(action.id);
      } catch (error) {
        console.warn(`Cannot apply notification action "${action.actionId}".`, error);
      }
    }
  }

  return {
    processQueuedActions: () => enqueue(processQueuedActions),
    setShareActionHandler(handler) {
      handleShareAction = handler;
    },
  };
}

/** Uses the time of the press, because an action can wait in the queue until the next launch. */
function applyTaskAction(
  { tasks, taskActions }: AppCore,
  { actionId, pressedAtMs }: QueuedAction,
  data: TaskReminderData,
): void {
  const task = tasks.getTask(data.taskId);
  if (!task) return;
  const pressedAt = new Date(pressedAtMs);
  if (actionId === "done" && isSameOccurrence(data, task)) {
    tasks.commitEdit({ tasks: completeTask(task, pressedAt) });
  } else if (actionId === "snooze" && isSameReminder(data, task)) {
    taskActions.snoozeTask(task.id, new Date(pressedAtMs + SNOOZE_DURATION_MS));
  } else if (actionId === "tomorrow" && isSameSchedule(data, task)) {
    taskActions.moveTasksToDay([task.id], addToDate(toLocalDate(pressedAt), 1, "day"));
  }
}
