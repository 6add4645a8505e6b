import { router } from "expo-router";
import type { ReactElement } from "react";
import { Keyboard } from "react-native";
import { useStore } from "zustand";

import { Card } from "@/components/Card";
import { CardRow } from "@/components/CardRow";
import { SectionLabel } from "@/components/SectionLabel";
import { Switch } from "@/components/Switch";
import { formatDueAt, formatTime } from "@/lib/dates/format";
import {
  type LocalDate,
  type LocalDateTime,
  type LocalTime,
  getTimePart,
  toLocalDateTime,
} from "@/lib/dates/local-date";
import { hasReminder as hasLocalReminder } from "@/lib/reminders/occurrences";
import { findSound } from "@/lib/reminders/sounds";
import type { Task } from "@/lib/tasks/model";
import { isOverdue } from "@/lib/tasks/queries";
import { useRuntime } from "@/runtime/runtime-context";
import { NotificationPermissionBanner } from "@/screens/reminders/NotificationPermissionBanner";
import { DelegateRow } from "@/screens/schedule/DelegateRow";
import { getRepeatLabel } from "@/screens/schedule/describe-repeat";

function describeWhen(task: Task, today: LocalDate): string {
  if (task.dueAt) return formatDueAt(task.dueAt, task.hasTime, today);
  return task.state === "someday" ? "Someday" : "No date";
}

/** Says where or when the reminder fires, unless that is here at the task's own time. */
function describeReminder(
  task: Task,
  now: LocalDateTime,
  defaultReminderTime: LocalTime,
): string | undefined {
  if (task.share && !hasLocalReminder(task)) {
    return `Rings for ${task.share.personName}`;
  }
  const snoozedUntil = task.snoozedUntil && toLocalDateTime(new Date(task.snoozedUntil));
  if (snoozedUntil && snoozedUntil > now)
    return `Snoozed until ${formatTime(getTimePart(snoozedUntil))}`;
  return task.hasTime ? undefined : `At ${formatTime(defaultReminderTime)}`;
}

export function PlanSection({ task }: { task: Task }): ReactElement {
  const { clock, settings, taskActions } = useRuntime();
  const { now, today } = useStore(clock);
  const defaultReminderTime = useStore(settings, (state) => state.defaultReminderTime);
  const hasReminder = task.reminderOn && task.dueAt !== null;

  function openSheet(
    pathname: "/schedule" | "/repeat" | "/sound" | "/delegate",
    params?: { expanded: "1" },
  ): void {
    Keyboard.dismiss();
    router.navigate({ pathname, params: { taskId: task.id, ...params } });
  }

  function openScheduleForm(): void {
    openSheet("/schedule", { expanded: "1" });
  }

  function changeReminder(reminderOn: boolean): void {
    if (task.dueAt) taskActions.updateTask(task.id, { reminderOn });
    else openScheduleForm();
  }

  return (
    <>
      <SectionLabel>Plan</SectionLabel>
      {hasReminder && <NotificationPermissionBanner />}
      <Card>
        <CardRow
          icon="calendar-clear-outline"
          label="When"
          onPress={openScheduleForm}
          value={describeWhen(task, today)}
          valueColor={isOverdue(task, now) ? "error" : "textSecondary"}
        />
        <CardRow
          icon="repeat-outline"
          label="Repeat"
          onPress={() => openSheet("/repeat")}
          value={task.repeatRule ? getRepeatLabel(task.repeatRule) : "Never"}
        />
        <CardRow
          icon="notifications-outline"
          label="Reminder"
          subtitle={hasReminder ? describeReminder(task, now, defaultReminderTime) : undefined}
          trailing={<Switch label="Reminder" onValueChange={changeReminder} value={hasReminder} />}
        />
        <CardRow
          icon="musical-note-outline"
          label="Sound"
          onPress={() => openSheet("/sound")}
          value={findSound(task.soundId)?.name ?? "Default"}
        />
        <DelegateRow onPress={() => openSheet("/delegate")} task={task} />
      </Card>
    </>
  );
}
