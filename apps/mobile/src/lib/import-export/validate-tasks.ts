import { z } from "zod";

import { findLimitViolation } from "../tasks/limits";
import { taskSchema, type Task } from "../tasks/model";
import type { ImportContents, SkippedItem } from "./import-contents";

export const DAMAGED_ENTRY_REASON = "Its entry is damaged.";

const titledSchema = z.object({ title: z.string() });

/** Keeps the values that are valid tasks, and says why each other one is skipped. */
export function validateTasks(values: unknown[]): Pick<ImportContents, "tasks" | "skippedItems"> {
  const tasks: Task[] = [];
  const skippedItems: SkippedItem[] = [];

  values.forEach((value, index) => {
    const task = taskSchema.safeParse(value).data;
    const limitViolation = task && findLimitViolation(task);
    if (task && !limitViolation) {
      tasks.push(task);
      return;
    }
    const title = titledSchema.safeParse(value).data?.title;
    skippedItems.push({
      label: title || `Task ${index + 1}`,
      reason: limitViolation ?? (title === "" ? "It has no title." : DAMAGED_ENTRY_REASON),
    });
  });
  return { tasks, skippedItems };
}
