import { formatDueAt } from "@/lib/dates/format";
import type { LocalDate } from "@/lib/dates/local-date";
import type { Task } from "@/lib/tasks/model";
import { listUndoSubjects, type UndoOffer } from "@/lib/tasks/undo";

// Keeps the new date at the end of the message visible.
const MAX_QUOTED_TITLE_LENGTH = 40;

export function quoteTitle(title: string): string {
  const codePoints = [...title];
  if (codePoints.length <= MAX_QUOTED_TITLE_LENGTH) return `“${title}”`;
  return `“${codePoints.slice(0, MAX_QUOTED_TITLE_LENGTH).join("").trimEnd()}…”`;
}

/** Names the action and its task, or counts the tasks when there are several. */
export function describeUndoOffer(offer: UndoOffer, today: LocalDate): string {
  const subjects = listUndoSubjects(offer);
  const task = subjects.length === 1 ? subjects[0] : undefined;
  const subject = task ? quoteTitle(task.title) : `${subjects.length} tasks`;
  const dueText = task && describeDueAt(task, today);

  switch (offer.kind) {
    case "delete":
      return `Deleted ${subject}`;
    case "complete":
      return task?.state === "scheduled"
        ? `Completed ${subject}. Next: ${dueText}`
        : `Completed ${subject}`;
    case "defer":
      return task ? `Deferred ${subject} to ${dueText ?? "Someday"}` : `Deferred ${subject}`;
    case "schedule":
      if (subjects.every(({ dueAt }) => dueAt === null)) return `Cleared the date of ${subject}`;
      return dueText ? `Scheduled ${subject} for ${dueText}` : `Scheduled ${subject}`;
    case "move":
      return dueText ? `Moved ${subject} to ${dueText}` : `Moved ${subject}`;
    case "clear":
      return `Moved ${subject} to History`;
    case "restore":
      return `Restored ${subject}`;
  }
}

/** The due date as it reads inside a sentence. */
function describeDueAt({ dueAt, hasTime }: Task, today: LocalDate): string | null {
  if (!dueAt) return null;
  return formatDueAt(dueAt, hasTime, today).replace(/^(Yesterday|Today|Tomorrow)/, (dayName) =>
    dayName.toLowerCase(),
  );
}
