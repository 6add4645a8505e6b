// SEAM(sharing)
import type { Task } from "@/lib/tasks/model";

/** Metadata text such as "From Maya" or "Maya declined". The List adds a delegate's name itself. */
export function describeShare(_task: Task): string | null {
  return null;
}
