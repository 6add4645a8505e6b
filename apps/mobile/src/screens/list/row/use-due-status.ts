import { useStore } from "zustand";

import type { Task } from "@/lib/tasks/model";
import { isDueBy, isOverdue } from "@/lib/tasks/queries";
import { useRuntime } from "@/runtime/runtime-context";

export type DueStatus = "overdue" | "today" | "later";

/** Follows the clock, and re-renders only at the minute when the status changes. */
export function useDueStatus(task: Task): DueStatus {
  return useStore(useRuntime().clock, ({ now, today }) => {
    if (isOverdue(task, now)) return "overdue";
    return isDueBy(task, today) ? "today" : "later";
  });
}
