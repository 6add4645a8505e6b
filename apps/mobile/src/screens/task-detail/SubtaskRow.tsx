import { memo, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { IconButton } from "@/components/IconButton";
import { TextInput } from "@/components/TextInput";
import { playSelectionHaptic } from "@/lib/haptics";
import type { Subtask } from "@/lib/tasks/model";
import { useRuntime } from "@/runtime/runtime-context";

import { SubtaskRowLayout } from "./SubtaskRowLayout";
import { useTextDraft } from "./use-text-draft";

type SubtaskRowProps = { taskId: string; subtask: Subtask };

export const SubtaskRow = memo(function SubtaskRow({
  taskId,
  subtask,
}: SubtaskRowProps): ReactElement {
  const { taskActions } = useRuntime();
  const title = useTextDraft({
    taskId,
    fieldId: subtask.id,
    savedText: subtask.title,
    saveText: (text, initialText) =>
      taskActions.updateSubtask(taskId, subtask.id, { title: text.trim() || initialText }),
  });

  function toggleDone(): void {
    playSelectionHaptic();
    taskActions.updateSubtask(taskId, subtask.id, { done: !subtask.done });
  }

  return (
    <SubtaskRowLayout
      error={title.error}
      leading={
        <IconButton
          aria-checked={subtask.done}
          color={subtask.done ? "primary" : "outline"}
          icon={subtask.done ? "checkmark-circle" : "ellipse-outline"}
          label={subtask.title}
          onPress={toggleDone}
          role="checkbox"
          size={25}
        />
      }
    >
      <TextInput
        aria-label="Subtask title"
        color={subtask.done ? "textSecondary" : "textPrimary"}
        multiline
        onBlur={title.finishEditing}
        onChangeText={title.changeText}
        onSubmitEditing={title.finishEditing}
        returnKeyType="done"
        scrollEnabled={false}
        style={[styles.title, subtask.done && styles.doneTitle]}
        submitBehavior="blurAndSubmit"
        value={title.text}
      />
      <IconButton
        color="outline"
        icon="close"
        label={`Delete subtask ${subtask.title}`}
        onPress={() => taskActions.deleteSubtask(taskId, subtask.id)}
        size={18}
      />
    </SubtaskRowLayout>
  );
});

const styles = StyleSheet.create({
  title: { flex: 1, paddingTop: 14, paddingBottom: 14 },
  doneTitle: { textDecorationLine: "line-through" },
});
