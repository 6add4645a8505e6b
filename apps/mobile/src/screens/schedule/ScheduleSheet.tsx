import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { CardRow } from "@/components/CardRow";
import { Sheet } from "@/components/Sheet";
import { formatDueAt, formatShortDate } from "@/lib/dates/format";
import type { Task } from "@/lib/tasks/model";
import { type Schedule, scheduleTask } from "@/lib/tasks/scheduling";
import { useToday } from "@/runtime/use-today";
import { goBack } from "@/screens/shell/navigation";
import { useTask } from "@/screens/shell/use-task";
import { useTaskCommands } from "@/screens/shell/use-task-commands";
import { spacing } from "@/theme";

import { DelegateRow } from "./DelegateRow";
import { GroupHeader } from "./GroupHeader";
import { MissingTaskSheet } from "./MissingTaskSheet";
import { RepeatEditor } from "./RepeatEditor";
import {
  buildSchedule,
  createScheduleDraft,
  needsScopeChoice,
  type ScheduleDraft,
} from "./schedule-draft";
import { ScheduleForm } from "./ScheduleForm";
import { SchedulePresets } from "./SchedulePresets";
import { ScopeDialog } from "./ScopeDialog";

const TITLE = "When?";

/** Where the user goes once the form is saved. */
type Destination = "back" | "delegate";

export function ScheduleSheet({
  taskId,
  isInitiallyExpanded,
}: {
  taskId: string;
  isInitiallyExpanded: boolean;
}): ReactElement {
  const task = useTask(taskId);
  if (!task) return <MissingTaskSheet title={TITLE} />;
  return <TaskScheduleSheet isInitiallyExpanded={isInitiallyExpanded} task={task} />;
}

function TaskScheduleSheet({
  task,
  isInitiallyExpanded,
}: {
  task: Task;
  isInitiallyExpanded: boolean;
}): ReactElement {
  const commands = useTaskCommands();
  const today = useToday();
  const [step, setStep] = useState<"presets" | "form" | "repeat">(
    isInitiallyExpanded ? "form" : "presets",
  );
  const [editedDraft, setEditedDraft] = useState<ScheduleDraft | null>(null);
  const [destinationAfterScopeChoice, setDestinationAfterScopeChoice] =
    useState<Destination | null>(null);
  const [formOffset, setFormOffset] = useState(0);
  const draft = editedDraft ?? createScheduleDraft(task, today);
  const canClearDate = task.dueAt !== null || task.state === "someday";

  function editDraft(fields: Partial<ScheduleDraft>): void {
    setEditedDraft({ ...draft, ...fields });
  }

  function leaveSheet(destination: Destination): void {
    if (destination === "back") goBack();
    // Returns to the picker if it opened this sheet, and otherwise replaces this sheet with it.
    else router.dismissTo({ pathname: "/delegate", params: { taskId: task.id } });
  }

  function saveDraft(scope: Schedule["scope"], destination: Destination): void {
    setDestinationAfterScopeChoice(null);
    commands.scheduleTask(task.id, buildSchedule(task, draft, scope));
    leaveSheet(destination);
  }

  function submitDraft(destination: Destination): void {
    if (needsScopeChoice(task, draft)) setDestinationAfterScopeChoice(destination);
    else saveDraft("occurrence", destination);
  }

  function clearDate(): void {
    commands.clearTaskDate(task.id);
    goBack();
  }

  if (step === "repeat") {
    return (
      <Sheet
        footer={<Button label="Done" onPress={() => setStep("form")} />}
        onBack={() => setStep("form")}
        onClose={goBack}
        scrollOffset={0}
        subtitle={task.title}
        title="Repeat"
      >
        <RepeatEditor
          onChange={(repeat) => editDraft({ repeat })}
          previewTask={scheduleTask(task, buildSchedule(task, draft))}
        />
      </Sheet>
    );
  }

  return (
    <Sheet
      footer={
        step === "form" && (
          <Button
            label={`Schedule for ${formatShortDate(draft.date, today)}`}
            onPress={() => submitDraft("back")}
          />
        )
      }
      onClose={goBack}
      scrollOffset={step === "form" ? formOffset : 0}
      subtitle={task.title}
      title={TITLE}
    >
      <SchedulePresets onApplied={goBack} taskId={task.id} />
      <View onLayout={(event) => setFormOffset(event.nativeEvent.layout.y)}>
        <GroupHeader
          action={
            canClearDate && (
              <Button label="Clear date" onPress={clearDate} size="small" variant="text" />
            )
          }
          title="Schedule"
        />
        <View style={styles.cards}>
          {step === "form" && (
            <ScheduleForm
              draft={draft}
              onChange={editDraft}
              onEditRepeat={() => setStep("repeat")}
            />
          )}
          <Card variant="inset">
            {step === "presets" && (
              <CardRow
                icon="calendar-clear-outline"
                label="Pick a date"
                onPress={() => setStep("form")}
                value={task.dueAt ? formatDueAt(task.dueAt, task.hasTime, today) : undefined}
              />
            )}
            <DelegateRow
              onPress={() => (editedDraft ? submitDraft("delegate") : leaveSheet("delegate"))}
              task={task}
            />
          </Card>
        </View>
      </View>
      {destinationAfterScopeChoice && (
        <ScopeDialog
          onCancel={() => setDestinationAfterScopeChoice(null)}
          onChoose={(scope) => saveDraft(scope, destinationAfterScopeChoice)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
});
