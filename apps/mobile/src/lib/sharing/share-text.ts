import { formatDueAt, formatShortDate, formatTime } from "../dates/format";
import { getDatePart, getTimePart, type LocalDate } from "../dates/local-date";
import type { Task } from "../tasks/model";
import type { ShareContent } from "../tasks/share-state";
import { toLocalDueAt, toShareContent } from "./share-content";

/** "Tomorrow, 6:00 PM", or `null` for an undated share. */
export function formatShareDate(content: ShareContent, today: LocalDate): string | null {
  const dueAt = toLocalDueAt(content);
  return dueAt && formatDueAt(dueAt, content.hasTime, today);
}

/** The message for someone without the app. Its date is absolute, as it may be read days later. */
export function formatTaskAsText(task: Task, today: LocalDate): string {
  const lines = [task.title];
  if (task.dueAt) {
    const date = formatShortDate(getDatePart(task.dueAt), today);
    lines.push(
      task.hasTime ? `Due ${date}, ${formatTime(getTimePart(task.dueAt))}` : `Due ${date}`,
    );
  }
  const { note } = toShareContent(task);
  if (note) lines.push("", note);
  return lines.join("\n");
}
