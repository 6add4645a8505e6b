import { formatTime } from "@/lib/dates/format";
import { getTimePart, toLocalDateTime } from "@/lib/dates/local-date";
import type { HistoryEntry } from "@/lib/history/entries";
import { getRepeatLabel } from "@/screens/schedule/describe-repeat";
import { describeShare } from "@/screens/sharing/describe-share";

type EntryLabels = { time: string; repeat: string | null; share: string | null };

export function describeEntry({ task, completedAtMs }: HistoryEntry): EntryLabels {
  return {
    time: formatTime(getTimePart(toLocalDateTime(new Date(completedAtMs)))),
    repeat: task.occurrenceOf && getRepeatLabel(task.occurrenceOf),
    share: describeShare(task),
  };
}
