import { useStore } from "zustand";

import { formatTime } from "@/lib/dates/format";
import { getTimePart, toLocalDateTime } from "@/lib/dates/local-date";
import type { HistoryEntry } from "@/lib/history/entries";
import { useRuntime } from "@/runtime/runtime-context";
import { getRepeatLabel } from "@/screens/schedule/describe-repeat";
import { describeShare } from "@/screens/sharing/describe-share";

type EntryLabels = { time: string; repeat: string | null; share: string | null };

export function useEntryLabels({ task, completedAtMs }: HistoryEntry): EntryLabels {
  const delegate = useStore(useRuntime().tasks.store, (state) =>
    task.delegateId ? state.people.get(task.delegateId) : undefined,
  );
  return {
    time: formatTime(getTimePart(toLocalDateTime(new Date(completedAtMs)))),
    repeat: task.occurrenceOf && getRepeatLabel(task.occurrenceOf),
    share: describeShare(task) ?? (delegate ? `Delegated to ${delegate.displayName}` : null),
  };
}
