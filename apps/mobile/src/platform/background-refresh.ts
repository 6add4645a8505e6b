import * as BackgroundTask from "expo-background-task";
import * as TaskManager from "expo-task-manager";

import type { RuntimeLoader } from "@/runtime/app-runtime";

const TASK_NAME = "offhand-background-refresh";
const MINIMUM_INTERVAL_MINUTES = 15;

/** Lets the system wake the app to sync, fetch shares, and renew reminders and widgets. */
export function registerBackgroundRefresh(loadRuntime: RuntimeLoader): void {
  TaskManager.defineTask(TASK_NAME, async () => {
    const runtime = await loadRuntime();
    await runtime.refreshInBackground();
    return BackgroundTask.BackgroundTaskResult.Success;
  });
  BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }).catch(
    (error: unknown) => console.warn(`Cannot register task ${TASK_NAME}.`, error),
  );
}
