// SEAM(sharing)
import type { Task } from "@/lib/tasks/model";

export function ShareStatusChip(_props: { task: Task }): null {
  return null;
}
