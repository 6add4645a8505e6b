import { exceedsLength, MAX_TITLE_LENGTH, truncateText } from "./limits";
import type { Task } from "./model";

/** Trims `text` and joins its lines. */
export function normalizeTitle(text: string): string {
  return text
    .split(/[\r\n]+/)
    .map((line) => line.trim())
    .filter(Boolean)
    .join(" ");
}

export function shortenTitle(title: string): string {
  if (!exceedsLength(title, MAX_TITLE_LENGTH)) return title;
  return `${truncateText(title, MAX_TITLE_LENGTH - 1).trimEnd()}…`;
}

/** Joins the non-blank `paragraphs`; returns `null` if there is none. */
export function joinNote(paragraphs: (string | null | undefined)[]): string | null {
  return paragraphs.filter((paragraph) => paragraph?.trim()).join("\n\n") || null;
}

/** Turns typed text into a title. An over-long one is shortened, and kept whole above `note`. */
export function fitTitle(text: string, note: string | null): Pick<Task, "title" | "note"> {
  const fullTitle = normalizeTitle(text);
  const title = shortenTitle(fullTitle);
  return { title, note: title === fullTitle ? note : joinNote([text.trim(), note]) };
}

/** A blank `text` keeps the old title. */
export function renameTask(task: Task, text: string): Task {
  const fields = fitTitle(text, task.note);
  return fields.title ? { ...task, ...fields } : task;
}
