import type { AppCore } from "../core";
import { HOUR_MS, toLocalDateTime } from "../dates/local-date";
import { createSerialQueue } from "../serial-queue";
import { isOverdue } from "../tasks/queries";
import { addBadgeCounts } from "./badge";
import type {
  NotificationAdapter,
  NotificationRequest,
  SystemNotification,
} from "./notification-adapter";
import { parseNotificationData } from "./notification-data";
import type { OneShotReminder } from "./notification-service";
import { planNotifications } from "./planner";
import { isStaleReminder, listObsoleteNotifications, type ReminderSources } from "./staleness";

// Without exact-alarm access, Android fires an alarm up to this much late.
const MAX_ALARM_DELAY_MS = HOUR_MS;

export type Reconciler = {
  setOneShotReminders(reminders: readonly OneShotReminder[]): void;
  /** Makes the system's notifications match the current plan. Calls run one at a time. */
  reconcilePlan(): Promise<void>;
  /** Makes the next run schedule the whole plan, as the first run after a launch does. */
  invalidateRequests(): void;
  updateBadge(): Promise<void>;
};

export function createReconciler(core: AppCore, adapter: NotificationAdapter): Reconciler {
  const enqueue = createSerialQueue();
  const sources: ReminderSources = { getTask: core.tasks.getTask, oneShotReminders: [] };
  // Maps the id of each request that this process has scheduled to its JSON. The system's list is
  // not enough, because Android can drop an alarm that expo-notifications still lists.
  const scheduledRequests = new Map<string, string>();

  function createPlan(now: Date): NotificationRequest[] {
    const tasks = core.tasks.store.getState().orderedTasks;
    const plan = planNotifications({
      tasks,
      oneShotReminders: sources.oneShotReminders,
      settings: core.settings.getState(),
      capacity: adapter.capacity,
      now,
    });
    return adapter.setBadgeCount ? addBadgeCounts(plan, tasks) : plan;
  }

  /** A late request is no longer in the plan, but cancelling it would lose the reminder. */
  function isFiringLate(request: SystemNotification, now: Date): boolean {
    const data = parseNotificationData(request.data);
    if (!data) return false;
    const delayMs = now.getTime() - data.fireAtMs;
    return delayMs >= 0 && delayMs <= MAX_ALARM_DELAY_MS && !isStaleReminder(request, sources);
  }

  async function reconcilePlan(): Promise<void> {
    const pendingRequests = await adapter.listPendingRequests();
    const now = new Date();
    const plan = createPlan(now);

    // Cancelling comes first, because iOS silently evicts requests past its limit.
    const plannedIds = new Set(plan.map((request) => request.id));
    for (const request of pendingRequests) {
      if (plannedIds.has(request.id) || isFiringLate(request, now)) continue;
      await adapter.cancelRequest(request.id);
    }

    const pendingIds = new Set(pendingRequests.map((request) => request.id));
    for (const id of scheduledRequests.keys()) {
      if (!pendingIds.has(id)) scheduledRequests.delete(id);
    }
    const errors = await scheduleChangedRequests(plan);

    const displayed = await adapter.listDisplayedNotifications();
    for (const { id } of listObsoleteNotifications(displayed, sources)) {
      await adapter.dismissNotification(id);
    }
    await updateBadge();
    if (errors.length > 0) {
      throw new Error(`Cannot schedule ${errors.length} of ${plan.length} requests.`, {
        cause: errors[0],
      });
    }
  }

  /** Returns the errors, so that one refused request does not keep the others from being scheduled. */
  async function scheduleChangedRequests(plan: readonly NotificationRequest[]): Promise<unknown[]> {
    const errors: unknown[] = [];
    for (const request of plan) {
      const json = JSON.stringify(request);
      if (scheduledRequests.get(request.id) === json) continue;
      // For a past trigger, iOS throws and Android cancels the alarm that is about to fire.
      if (request.data.fireAtMs <= Date.now()) continue;
      try {
        await adapter.scheduleRequest(request);
        scheduledRequests.set(request.id, json);
      } catch (error) {
        errors.push(error);
      }
    }
    return errors;
  }

  async function updateBadge(): Promise<void> {
    if (!adapter.setBadgeCount) return;
    const now = toLocalDateTime(new Date());
    const { orderedTasks } = core.tasks.store.getState();
    await adapter.setBadgeCount(orderedTasks.filter((task) => isOverdue(task, now)).length);
  }

  return {
    setOneShotReminders(reminders) {
      sources.oneShotReminders = reminders;
    },
    reconcilePlan: () => enqueue(reconcilePlan),
    invalidateRequests: () => scheduledRequests.clear(),
    updateBadge,
  };
}
