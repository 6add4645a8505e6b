import { useStore } from "zustand";

import type { Task } from "@/lib/tasks/model";
import { useRuntime } from "@/runtime/runtime-context";

/** Subscribes to one task. Returns `undefined` for an unknown or deleted `taskId`. */
export function useTask(taskId: string): Task | undefined {
  return useStore(
    useRuntime().tasks.store,
    (state) => state.activeTasks.get(taskId) ?? state.archivedTasks.get(taskId),
  );
}
