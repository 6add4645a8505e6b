import { getFirstName } from "@/lib/sharing/people/names";
import type { Task } from "@/lib/tasks/model";
import { isOpen } from "@/lib/tasks/queries";

/** Metadata text such as "From Maya" or "Maya declined". The List adds a delegate's name itself. */
export function describeShare(task: Task): string | null {
  const { share } = task;
  if (!share) return null;
  const name = getFirstName(share.personName);
  const error = isOpen(task) ? share.error : null;

  if (share.role === "recipient") {
    if (share.status === "cancelled") return `Cancelled by ${name}`;
    if (share.status === "declined") return `From ${name}, declined`;
    return error ?? `From ${name}`;
  }
  if (share.status === "declined") return task.state === "collected" ? `${name} declined` : null;
  return share.status === "done" && !isOpen(task) ? `Done by ${name}` : error;
}
