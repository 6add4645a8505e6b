import type { ReactElement } from "react";
import { useStore } from "zustand";

import { CardRow } from "@/components/CardRow";
import { formatTime } from "@/lib/dates/format";
import { getTimePart, HOUR_MS, MINUTE_MS, toLocalDateTime } from "@/lib/dates/local-date";
import { getFirstName } from "@/lib/sharing/people/names";
import { hasQueuedReminder } from "@/lib/sharing/queue/share-write";
import type { ShareState } from "@/lib/tasks/share-state";
import { useRuntime } from "@/runtime/runtime-context";

// The server allows one reminder an hour. The extra minute covers the clock's resolution.
const REMIND_INTERVAL_MS = HOUR_MS + MINUTE_MS;

export function RemindRow({ share }: { share: ShareState }): ReactElement {
  const { sharing, clock } = useRuntime();
  const now = useStore(clock, (state) => state.now);
  const isQueued = useStore(sharing.queue.store, () =>
    hasQueuedReminder(sharing.queue.getEntry(share)),
  );
  const remindedAt = useStore(
    sharing.shareCache.store,
    (state) => state.records.get(share.id)?.remindedAt,
  );
  const availableAt =
    remindedAt && toLocalDateTime(new Date(Date.parse(remindedAt) + REMIND_INTERVAL_MS));

  if (isQueued)
    return (
      <CardRow icon="hourglass-outline" label="Reminder queued" subtitle="Waiting to be sent" />
    );
  if (availableAt && availableAt > now) {
    return (
      <CardRow
        icon="checkmark-circle-outline"
        label="Reminder sent"
        subtitle={`You can send another at ${formatTime(getTimePart(availableAt))}`}
      />
    );
  }
  return (
    <CardRow
      actionColor="primary"
      icon="notifications-outline"
      label={`Remind ${getFirstName(share.personName)}`}
      onPress={() => sharing.remindRecipient(share)}
    />
  );
}
