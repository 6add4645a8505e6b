import { formatShortDate, formatTime } from "../dates/format";
import { getDatePart, getTimePart, type LocalDate } from "../dates/local-date";
import type { Task } from "../tasks/model";
import { toShareContent } from "./share-content";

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
