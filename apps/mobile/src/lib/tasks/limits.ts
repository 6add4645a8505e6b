import type { Task } from "./model";

/** Text limits count Unicode code points, as the server does. */
export const MAX_TITLE_LENGTH = 200;
export const MAX_NOTE_LENGTH = 10_000;
export const MAX_SUBTASK_COUNT = 200;
const MAX_YEAR = 9999;

/** Input past a limit. Nothing was saved, and `message` is written for the user. */
export class LimitError extends Error {
  override name = "LimitError";
}

export function exceedsLength(text: string, maxLength: number): boolean {
  return truncateText(text, maxLength).length < text.length;
}

/** Returns the first `maxLength` code points of `text`. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  // A code point has at most two UTF-16 units, so the rest of a huge text is never split.
  return [...text.slice(0, maxLength * 2)].slice(0, maxLength).join("");
}

type LimitedFields = Pick<Task, "title" | "note" | "subtasks" | "dueAt">;

/** Returns the message for the first limit that `task` exceeds, or `null`. */
export function findLimitViolation(task: LimitedFields): string | null {
  if (exceedsLength(task.title, MAX_TITLE_LENGTH)) {
    return `A title can have up to ${MAX_TITLE_LENGTH} characters.`;
  }
  if (exceedsLength(task.note ?? "", MAX_NOTE_LENGTH)) {
    return `A note can have up to ${MAX_NOTE_LENGTH.toLocaleString("en")} characters.`;
  }
  if (task.subtasks.some((subtask) => exceedsLength(subtask.title, MAX_TITLE_LENGTH))) {
    return `A subtask can have up to ${MAX_TITLE_LENGTH} characters.`;
  }
  if (task.dueAt && Number.parseInt(task.dueAt, 10) > MAX_YEAR) {
    return `A date can’t be later than the year ${MAX_YEAR}.`;
  }
  return null;
}

export function assertWithinLimits(task: LimitedFields): void {
  const message = findLimitViolation(task);
  if (message) throw new LimitError(message);
}
