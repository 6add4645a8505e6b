import type { ReactElement } from "react";
import { useStore } from "zustand";

import { formatTime } from "@/lib/dates/format";
import { getTimePart } from "@/lib/dates/local-date";
import { useRuntime } from "@/runtime/runtime-context";
import { useTaskCommands } from "@/screens/shell/use-task-commands";

import { PresetGroup } from "./PresetGroup";
import { listDeferPresets, listReminderPresets } from "./presets";

type SchedulePresetsProps = { taskId: string; onApplied: () => void };

export function SchedulePresets({ taskId, onApplied }: SchedulePresetsProps): ReactElement {
  const { clock, settings } = useRuntime();
  const commands = useTaskCommands();
  const { now, today } = useStore(clock);
  const defaultReminderTime = useStore(settings, (state) => state.defaultReminderTime);

  const deferPresets = listDeferPresets(today).map(({ preset, label, detail }) => ({
    label,
    detail,
    onPress: () => {
      commands.deferTask(taskId, preset);
      onApplied();
    },
  }));
  const reminderPresets = listReminderPresets(now, defaultReminderTime).map(({ label, dueAt }) => ({
    label,
    detail: formatTime(getTimePart(dueAt)),
    onPress: () => {
      commands.scheduleTask(taskId, { dueAt, hasTime: true, reminderOn: true });
      onApplied();
    },
  }));

  return (
    <>
      <PresetGroup presets={deferPresets} title="Defer" tone="defer" />
      <PresetGroup presets={reminderPresets} title="Remind me" tone="schedule" />
    </>
  );
}
