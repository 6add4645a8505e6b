import { formatTime } from "@/lib/dates/format";
import { getTimePart, toLocalDateTime } from "@/lib/dates/local-date";
import type { HistoryEntry } from "@/lib/history/entries";
import { getRepeatLabel } from "@/screens/schedule/describe-repeat";
import { describeShare } from "@/screens/sharing/describe-share";
import { useDelegate } from "@/screens/shell/use-delegate";

type EntryLabels = { time: string; repeat: string | null; share: string | null };

export function useEntryLabels({ task, completedAtMs }: HistoryEntry): EntryLabels {
  const delegate = useDelegate(task);
  return {
    time: formatTime(getTimePart(toLocalDateTime(new Date(completedAtMs)))),
    repeat: task.occurrenceOf && getRepeatLabel(task.occurrenceOf),
    share: describeShare(task) ?? (delegate ? `Delegated to ${delegate.displayName}` : null),
  };
}
