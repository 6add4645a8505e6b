import { formatDueAt } from "../dates/format";
import { toLocalDate } from "../dates/local-date";
import type { NotificationRequest } from "./notification-adapter";
import type { ImmediateNotification, OneShotReminder } from "./notification-service";
import type { Occurrence } from "./occurrences";
import { findSound, type SoundId } from "./sounds";

export function createTaskRequest(
  { task, dueAt, hasTime }: Occurrence,
  fireAtMs: number,
  defaultSoundId: SoundId,
): NotificationRequest {
  return {
    id: `${task.id}.${dueAt}.${fireAtMs}`,
    title: task.title,
    body: formatDueAt(dueAt, hasTime, toLocalDate(new Date(fireAtMs))),
    category: "taskReminder",
    soundId: findSound(task.soundId)?.id ?? defaultSoundId,
    data: {
      kind: "taskReminder",
      route: `/task/${encodeURIComponent(task.id)}`,
      fireAtMs,
      taskId: task.id,
      completionCount: task.completionCount,
      dueAt: task.dueAt,
      ...(task.snoozedUntil && { snoozedUntil: task.snoozedUntil }),
    },
  };
}

export function createImmediateRequest(
  notification: ImmediateNotification,
  nowMs: number,
): NotificationRequest {
  return createServiceRequest("immediate", { ...notification, fireAtMs: nowMs }, null);
}

export function createOneShotRequest(
  reminder: OneShotReminder,
  soundId: SoundId,
): NotificationRequest {
  return createServiceRequest("oneShotReminder", reminder, soundId);
}

/** Replaces `omittedRequest`, the first one past the capacity. Opening the app renews the plan. */
export function createCapacityNotice(omittedRequest: NotificationRequest): NotificationRequest {
  const { route, fireAtMs } = omittedRequest.data;
  return {
    ...omittedRequest,
    id: "capacityNotice",
    body: "Open Offhand to keep your reminders coming.",
    category: null,
    data: { kind: "capacityNotice", route, fireAtMs },
  };
}

function createServiceRequest(
  kind: "immediate" | "oneShotReminder",
  { id, title, body, route, fireAtMs, incomingShareId }: OneShotReminder,
  soundId: SoundId | null,
): NotificationRequest {
  return {
    id,
    title,
    body,
    category: incomingShareId ? "incomingTask" : null,
    soundId,
    data: { kind, route, fireAtMs, ...(incomingShareId && { shareId: incomingShareId }) },
  };
}
