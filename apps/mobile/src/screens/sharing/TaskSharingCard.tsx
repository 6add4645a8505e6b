// SEAM(sharing)
import type { Task } from "@/lib/tasks/model";

export function TaskSharingCard(_props: { task: Task }): null {
  return null;
}
