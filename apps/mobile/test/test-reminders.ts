import { startClock } from "@/lib/dates/clock";
import { toLocalDateTime } from "@/lib/dates/local-date";
import type { NotificationRequest } from "@/lib/reminders/notification-adapter";
import { openReminders, type Reminders } from "@/lib/reminders/reminders";

import { createFakeNotifications, type FakeNotifications } from "../dev/fakes/fake-notifications";
import type { TaskSeed } from "./factories";
import { openTestCore, relaunchTestCore, type TestCore } from "./test-core";

export const TASK_WITH_REMINDER = {
  id: "dentist",
  title: "Call the dentist",
  dueAt: "2027-01-08T09:00",
  hasTime: true,
  reminderOn: true,
} satisfies TaskSeed;

export type TestReminders = TestCore & {
  reminders: Reminders;
  notifications: FakeNotifications;
  stop(): void;
};

const runningApps: TestReminders[] = [];

afterEach(() => runningApps.splice(0).forEach((app) => app.stop()));

/** Starts the core and reminders on fake timers, at 08:00 on the day of `TASK_WITH_REMINDER`. */
export async function startTestReminders(
  seeds: TaskSeed[] = [TASK_WITH_REMINDER],
  notifications: FakeNotifications = createFakeNotifications(),
): Promise<TestReminders> {
  jest.useFakeTimers({ now: new Date("2027-01-08T08:00") });
  return startReminders(await openTestCore(seeds), notifications);
}

export async function relaunchTestReminders(app: TestReminders): Promise<TestReminders> {
  app.stop();
  return startReminders(await relaunchTestCore(app), app.notifications);
}

/** Jumps to `localTime`, delivers what is due by then, and returns the newest notification. */
export function deliverUntil(app: TestReminders, localTime: string): NotificationRequest {
  jest.setSystemTime(new Date(localTime));
  const notification = app.notifications.getDisplayedNotifications().at(-1);
  if (!notification) throw new Error(`No notification is displayed at ${localTime}.`);
  return notification;
}

/** Runs the debounce timer and every promise that follows it. */
export async function waitForReconciliation(): Promise<void> {
  await jest.advanceTimersByTimeAsync(1000);
}

export function listPendingTimes(app: TestReminders): string[] {
  const { pending } = app.notifications.store.getState();
  return pending.map(({ data }) => toLocalDateTime(new Date(data.fireAtMs))).sort();
}

async function startReminders(
  core: TestCore,
  notifications: FakeNotifications,
): Promise<TestReminders> {
  const reminders = await openReminders(core, notifications);
  const stopFunctions = [startClock(core.clock), reminders.start(), core.database.stopRetrying];
  const app = {
    ...core,
    reminders,
    notifications,
    stop: () => stopFunctions.forEach((stop) => stop()),
  };
  runningApps.push(app);
  await waitForReconciliation();
  return app;
}
