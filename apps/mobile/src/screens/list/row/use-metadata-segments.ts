import type { IconName } from "@/components/Icon";
import { formatDueAt } from "@/lib/dates/format";
import { truncateText } from "@/lib/tasks/limits";
import type { Task } from "@/lib/tasks/model";
import { countOpenSubtasks, isOpen } from "@/lib/tasks/queries";
import { useToday } from "@/runtime/use-today";
import { getRepeatLabel } from "@/screens/schedule/describe-repeat";
import { describeShare } from "@/screens/sharing/describe-share";
import { useDelegate } from "@/screens/shell/use-delegate";
import type { ColorName } from "@/theme";

import { type DueStatus, useDueStatus } from "./use-due-status";

export type MetadataSegment = {
  text: string;
  /** Replaces `text` for a screen reader, which conveys neither `icon` nor `color`. */
  spokenText?: string;
  icon?: IconName;
  color?: ColorName;
};

const DUE_COLORS: Partial<Record<DueStatus, ColorName>> = { overdue: "error", today: "primary" };
const MAX_NOTE_PREVIEW_LENGTH = 120;

/** The parts of a row's second line, most important first, because its end can be cut off. */
export function useMetadataSegments(task: Task): MetadataSegment[] {
  const today = useToday();
  const dueStatus = useDueStatus(task);
  const delegate = useDelegate(task);
  if (!isOpen(task)) return [];

  const segments: MetadataSegment[] = [];
  if (task.state === "someday") segments.push({ text: "Someday" });
  if (task.dueAt) {
    const text = formatDueAt(task.dueAt, task.hasTime, today);
    const spokenText = dueStatus === "overdue" ? `overdue, ${text}` : text;
    segments.push({ text, spokenText, color: DUE_COLORS[dueStatus] });
  }
  if (task.state === "delegated" && delegate) segments.push({ text: delegate.displayName });
  const shareText = describeShare(task);
  if (shareText) segments.push({ text: shareText });
  if (task.repeatRule) {
    const text = getRepeatLabel(task.repeatRule);
    segments.push({ text, spokenText: `repeats ${text}`, icon: "repeat" });
  }
  if (task.subtasks.length > 0) {
    const text = `${task.subtasks.length - countOpenSubtasks(task)} of ${task.subtasks.length}`;
    segments.push({ text, spokenText: `${text} subtasks done`, icon: "list" });
  }
  const [firstNoteLine] = truncateText(task.note?.trim() ?? "", MAX_NOTE_PREVIEW_LENGTH).split(
    "\n",
  );
  if (firstNoteLine) segments.push({ text: firstNoteLine });
  return segments;
}
