import {
  addToDate,
  HOUR_MS,
  MINUTE_MS,
  parseLocalDateTime,
  toLocalDate,
  toLocalDateTime,
} from "../dates/local-date";
import type { Settings } from "../settings/settings";
import type { Task } from "../tasks/model";
import { allocateCapacity, type Candidate } from "./allocation";
import type { NotificationRequest } from "./notification-adapter";
import type { OneShotReminder } from "./notification-service";
import { listOccurrences, type Occurrence } from "./occurrences";
import { createCapacityNotice, createOneShotRequest, createTaskRequest } from "./requests";
import { getDefaultSound } from "./sounds";

const MAX_REPEAT_COUNT = 12;
const RECURRENCE_HORIZON_DAYS = 30;
// Wall-clock order differs from real order by up to this much when daylight saving changes.
const DAYLIGHT_SAVING_MARGIN_MS = HOUR_MS;

export type PlanInput = {
  tasks: readonly Task[];
  oneShotReminders: readonly OneShotReminder[];
  settings: Pick<Settings, "soundId" | "nagMinutes" | "defaultReminderTime">;
  capacity: number;
  now: Date;
};

/** Requests are created lazily, because most candidates do not fit and formatting dates is slow. */
type RequestCandidate = Candidate & { createRequest(): NotificationRequest };

/** Returns every request that should be pending at `input.now`, in time order. */
export function planNotifications(input: PlanInput): NotificationRequest[] {
  const nowMs = input.now.getTime();
  const candidates = [...listTaskCandidates(input), ...listOneShotCandidates(input)].filter(
    (candidate) => candidate.fireAtMs > nowMs,
  );
  const { selected, firstOmitted } = allocateCapacity(candidates, input.capacity, nowMs);
  const requests = selected.map((candidate) => candidate.createRequest());
  if (firstOmitted) requests.push(createCapacityNotice(firstOmitted.createRequest()));
  return requests.sort((first, second) => first.data.fireAtMs - second.data.fireAtMs);
}

function listTaskCandidates({ tasks, settings, capacity, now }: PlanInput): RequestCandidate[] {
  const soundId = getDefaultSound(settings).id;
  const intervalMs = settings.nagMinutes * MINUTE_MS;
  const repeatCount = intervalMs > 0 ? MAX_REPEAT_COUNT : 0;
  const earliestMs = now.getTime() - repeatCount * intervalMs - DAYLIGHT_SAVING_MARGIN_MS;
  const occurrences = listOccurrences(tasks, {
    now: toLocalDateTime(now),
    earliestRemindAt: toLocalDateTime(new Date(earliestMs)),
    lastRepeatDate: addToDate(toLocalDate(now), RECURRENCE_HORIZON_DAYS, "day"),
    defaultReminderTime: settings.defaultReminderTime,
    // One more than fits, which reveals the first omitted reminder.
    limit: capacity + 1,
  });

  return occurrences.flatMap((occurrence) => {
    const reminderId = `${occurrence.task.id}.${occurrence.dueAt}`;
    const firstFireAtMs = getFirstFireTimeMs(occurrence);
    return Array.from({ length: 1 + repeatCount }, (_, repeatIndex) => {
      const fireAtMs = firstFireAtMs + repeatIndex * intervalMs;
      const createRequest = () => createTaskRequest(occurrence, fireAtMs, soundId);
      return { reminderId, firstFireAtMs, fireAtMs, repeatIndex, createRequest };
    });
  });
}

function getFirstFireTimeMs({ task, dueAt, remindAt }: Occurrence): number {
  if (!task.snoozedUntil || dueAt !== task.dueAt) return parseLocalDateTime(remindAt).getTime();
  // A snooze is an instant, and its wall-clock time is ambiguous when daylight saving ends.
  // On iOS, expo-notifications truncates a trigger to whole seconds, so the plan does too.
  return new Date(task.snoozedUntil).setUTCMilliseconds(0);
}

function listOneShotCandidates({ oneShotReminders, settings }: PlanInput): RequestCandidate[] {
  return oneShotReminders.map((reminder) => ({
    reminderId: reminder.id,
    firstFireAtMs: reminder.fireAtMs,
    fireAtMs: reminder.fireAtMs,
    repeatIndex: 0,
    createRequest: () => createOneShotRequest(reminder, getDefaultSound(settings).id),
  }));
}
