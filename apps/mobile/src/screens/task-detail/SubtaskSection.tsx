import { type ReactElement, useRef } from "react";
import { StyleSheet } from "react-native";

import { Card } from "@/components/Card";
import { IconButton } from "@/components/IconButton";
import { SectionLabel } from "@/components/SectionLabel";
import { TextInput, type TextInputHandle } from "@/components/TextInput";
import type { Task } from "@/lib/tasks/model";
import { countOpenSubtasks } from "@/lib/tasks/queries";
import { useRuntime } from "@/runtime/runtime-context";
import { sizes, spacing, useTheme } from "@/theme";

import { SubtaskRow } from "./SubtaskRow";
import { SubtaskRowLayout } from "./SubtaskRowLayout";
import { useTextDraft } from "./use-text-draft";

export function SubtaskSection({ task }: { task: Task }): ReactElement {
  const totalCount = task.subtasks.length;
  const doneCount = totalCount - countOpenSubtasks(task);
  return (
    <>
      <SectionLabel>
        {totalCount > 0 ? `Subtasks · ${doneCount} of ${totalCount}` : "Subtasks"}
      </SectionLabel>
      <Card>
        {task.subtasks.map((subtask) => (
          <SubtaskRow key={subtask.id} subtask={subtask} taskId={task.id} />
        ))}
        <AddSubtaskRow taskId={task.id} />
      </Card>
    </>
  );
}

/** Return adds the subtask and keeps the keyboard open; Return on an empty field closes it. */
function AddSubtaskRow({ taskId }: { taskId: string }): ReactElement {
  const { colors } = useTheme();
  const { taskActions } = useRuntime();
  const inputRef = useRef<TextInputHandle>(null);
  const draft = useTextDraft({
    taskId,
    fieldId: "new-subtask",
    savedText: "",
    saveText: (text) => taskActions.addSubtask(taskId, text),
    canAutosave: () => false,
  });
  const isEmpty = draft.text === "";

  function startNextSubtask(): void {
    draft.finishEditing();
    inputRef.current?.focus();
  }

  return (
    <SubtaskRowLayout
      error={draft.error}
      leading={<IconButton icon="add" label="New subtask" onPress={startNextSubtask} size={24} />}
    >
      <TextInput
        aria-label="Add subtask"
        onBlur={draft.finishEditing}
        onChangeText={draft.changeText}
        onSubmitEditing={draft.finishEditing}
        placeholder="Add subtask"
        placeholderTextColor={colors.primary}
        ref={inputRef}
        style={styles.input}
        submitBehavior={isEmpty ? "blurAndSubmit" : "submit"}
        value={draft.text}
        variant={isEmpty ? "rowTitle" : "body"}
      />
    </SubtaskRowLayout>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minHeight: sizes.cardRowHeight,
    marginEnd: spacing.lg,
    paddingVertical: spacing.md,
  },
});
