import { formatCount } from "@/components/format-count";
import { formatDueAtInSentence } from "@/lib/dates/format";
import type { LocalDate } from "@/lib/dates/local-date";
import { truncateText } from "@/lib/tasks/limits";
import { listUndoSubjects, type UndoOffer } from "@/lib/tasks/undo";

// Keeps the new date at the end of the message visible.
const MAX_QUOTED_TITLE_LENGTH = 40;

export function quoteTitle(title: string): string {
  const shortTitle = truncateText(title, MAX_QUOTED_TITLE_LENGTH);
  return shortTitle === title ? `“${title}”` : `“${shortTitle.trimEnd()}…”`;
}

/** Names the action and its task, or counts the tasks when there are several. */
export function describeUndoOffer(offer: UndoOffer, today: LocalDate): string {
  const subjects = listUndoSubjects(offer);
  const task = subjects.length === 1 ? subjects[0] : undefined;
  const subject = task ? quoteTitle(task.title) : formatCount(subjects.length, "task");
  const dueText = task?.dueAt && formatDueAtInSentence(task.dueAt, task.hasTime, today);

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
