import {
  getDatePart,
  joinDateTime,
  parseLocalDateTime,
  toLocalDateTime,
  type Instant,
  type LocalDateTime,
} from "../dates/local-date";
import type { SharedTask } from "../tasks/delegation";
import { MAX_NOTE_LENGTH, truncateText } from "../tasks/limits";
import type { Task } from "../tasks/model";
import { isOpen } from "../tasks/queries";
import { setDueAt } from "../tasks/scheduling";
import type { ShareContent } from "../tasks/share-state";
import { joinNote } from "../tasks/text";

/** `date` stands for `dueAt` and `hasTime`, which are valid only together. */
export const CONTENT_FIELDS = ["title", "note", "date", "reminderOn"] as const;

export type ContentField = (typeof CONTENT_FIELDS)[number];

// Within these bounds the year has four digits in every time zone, as the stored format requires.
const MIN_DUE_AT_MS = Date.parse("1000-01-02T00:00:00.000Z");
const MAX_DUE_AT_MS = Date.parse("9999-12-31T00:00:00.000Z");

export function toShareContent(task: Task): ShareContent {
  const subtaskLines = task.subtasks.filter(({ done }) => !done).map(({ title }) => `• ${title}`);
  return {
    title: task.title,
    note: truncateText(joinNote([task.note, subtaskLines.join("\n")]) ?? "", MAX_NOTE_LENGTH),
    dueAt: toRemoteDueAt(task),
    hasTime: task.hasTime,
    reminderOn: task.reminderOn && task.dueAt !== null,
  };
}

function toRemoteDueAt(task: Task): Instant | null {
  if (task.dueAt === null) return null;
  if (!task.hasTime) return `${getDatePart(task.dueAt)}T00:00:00.000Z`;
  return getSharedInstant(task) ?? parseLocalDateTime(task.dueAt).toISOString();
}

/** The instant of an unedited shared time. Its `dueAt` may be from another time zone. */
function getSharedInstant({ dueAt, hasTime, share }: Task): Instant | null {
  return hasTime && share?.content?.hasTime && dueAt === share.localDueAt
    ? share.content.dueAt
    : null;
}

export function toLocalDueAt({
  dueAt,
  hasTime,
}: Pick<ShareContent, "dueAt" | "hasTime">): LocalDateTime | null {
  if (dueAt === null) return null;
  if (!hasTime) return joinDateTime(getDatePart(dueAt));
  const dueAtMs = Math.min(Math.max(Date.parse(dueAt), MIN_DUE_AT_MS), MAX_DUE_AT_MS);
  return toLocalDateTime(new Date(dueAtMs));
}

export function diffContent(before: ShareContent, after: ShareContent): ContentField[] {
  return CONTENT_FIELDS.filter((field) =>
    field === "date"
      ? before.dueAt !== after.dueAt || before.hasTime !== after.hasTime
      : before[field] !== after[field],
  );
}

export function pickContent(
  { title, note, dueAt, hasTime, reminderOn }: ShareContent,
  fields: readonly ContentField[],
): Partial<ShareContent> {
  return {
    ...(fields.includes("title") && { title }),
    ...(fields.includes("note") && { note }),
    ...(fields.includes("date") && { dueAt, hasTime }),
    ...(fields.includes("reminderOn") && { reminderOn }),
  };
}

/** Keeps an unedited shared time at its instant after the device's time zone has changed. */
export function convertToCurrentZone(task: SharedTask): SharedTask {
  const dueAt = toLocalDueAt({ dueAt: getSharedInstant(task), hasTime: true });
  if (!isOpen(task) || dueAt === null || dueAt === task.dueAt) return task;
  return {
    ...setDueAt(task, dueAt, true),
    state: task.state,
    snoozedUntil: task.snoozedUntil,
    share: { ...task.share, localDueAt: dueAt },
  };
}
