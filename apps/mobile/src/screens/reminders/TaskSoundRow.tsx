// SEAM(reminders)
import type { Task } from "@/lib/tasks/model";

export function TaskSoundRow(_props: { task: Task }): null {
  return null;
}
