import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { Card } from "@/components/Card";
import { CardRow } from "@/components/CardRow";
import { Switch } from "@/components/Switch";
import { formatCalendarDay, formatTime } from "@/lib/dates/format";
import { joinDateTime } from "@/lib/dates/local-date";
import { useRuntime } from "@/runtime/runtime-context";
import { NotificationPermissionBanner } from "@/screens/reminders/NotificationPermissionBanner";
import { spacing } from "@/theme";

import { ClearValueButton } from "./ClearValueButton";
import { DatePicker } from "./DatePicker";
import { DayStrip } from "./DayStrip";
import { getRepeatLabel } from "./describe-repeat";
import type { ScheduleDraft } from "./schedule-draft";
import { TimePicker } from "./TimePicker";

type ScheduleFormProps = {
  draft: ScheduleDraft;
  onChange: (fields: Partial<ScheduleDraft>) => void;
  onEditRepeat: () => void;
};

export function ScheduleForm({ draft, onChange, onEditRepeat }: ScheduleFormProps): ReactElement {
  const { clock, settings } = useRuntime();
  const { now, today } = useStore(clock);
  const defaultReminderTime = useStore(settings, (state) => state.defaultReminderTime);
  const [openPicker, setOpenPicker] = useState<"date" | "time" | null>(null);
  const reminderTime = draft.time ?? defaultReminderTime;
  const isReminderPast = joinDateTime(draft.date, reminderTime) <= now;

  function describeReminder(): string | undefined {
    if (!draft.reminderOn) return undefined;
    if (isReminderPast)
      return draft.date < today ? "That day has passed" : `${formatTime(reminderTime)} has passed`;
    return draft.time ? undefined : `At ${formatTime(reminderTime)}`;
  }

  function closePicker(): void {
    setOpenPicker(null);
  }

  function confirmPicker(fields: Partial<ScheduleDraft>): void {
    closePicker();
    onChange(fields);
  }

  return (
    <View style={styles.form}>
      <DayStrip onSelect={(date) => onChange({ date })} selectedDate={draft.date} today={today} />
      <Card variant="inset">
        <CardRow
          icon="calendar-clear-outline"
          label="Date"
          onPress={() => setOpenPicker("date")}
          value={formatCalendarDay(draft.date, today)}
        />
        <CardRow
          icon="time-outline"
          label="Time"
          onPress={() => setOpenPicker("time")}
          trailing={
            draft.time && (
              <ClearValueButton label="Clear time" onPress={() => onChange({ time: null })} />
            )
          }
          value={draft.time ? formatTime(draft.time) : "None"}
        />
        <CardRow
          icon="notifications-outline"
          label="Reminder"
          subtitle={describeReminder()}
          subtitleColor={isReminderPast ? "error" : "textSecondary"}
          trailing={
            <Switch
              label="Reminder"
              onValueChange={(reminderOn) => onChange({ reminderOn })}
              value={draft.reminderOn}
            />
          }
        />
        <CardRow
          icon="repeat-outline"
          label="Repeat"
          onPress={onEditRepeat}
          value={draft.repeat ? getRepeatLabel(draft.repeat) : "Never"}
        />
      </Card>
      {draft.reminderOn && <NotificationPermissionBanner />}
      {openPicker === "date" && (
        <DatePicker
          onCancel={closePicker}
          onConfirm={(date) => confirmPicker({ date })}
          value={draft.date}
        />
      )}
      {openPicker === "time" && (
        <TimePicker
          onCancel={closePicker}
          onConfirm={(time) => confirmPicker({ time })}
          value={reminderTime}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md },
});
