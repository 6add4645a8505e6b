import * as Notifications from "expo-notifications";
import * as TaskManager from "expo-task-manager";

import type { RuntimeLoader } from "@/runtime/app-runtime";

const TASK_NAME = "offhand-notification";

/**
 * Both platforms run this task for a remote push. Android also runs it for a button press in the
 * background; that press is read from the native queue, so the task needs nothing from its payload.
 */
export function registerNotificationTask(loadRuntime: RuntimeLoader): void {
  TaskManager.defineTask<Notifications.NotificationTaskPayload>(TASK_NAME, async ({ data }) => {
    const runtime = await loadRuntime();
    if (!("actionIdentifier" in data)) await runtime.reminders.handleRemotePush();
    await runtime.flushPendingWrites();
    return Notifications.BackgroundNotificationTaskResult.NewData;
  });
  Notifications.registerTaskAsync(TASK_NAME).catch((error: unknown) =>
    console.warn(`Cannot register task ${TASK_NAME}.`, error),
  );
}
