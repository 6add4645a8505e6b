import type { ReactElement } from "react";
import { View } from "react-native";

import { IconButton } from "@/components/IconButton";
import type { SwipeAction } from "@/components/SwipeRow";
import { classifyTextChange } from "@/lib/capture/text-change";
import type { Task } from "@/lib/tasks/model";
import { isOpen } from "@/lib/tasks/queries";
import { useRuntime } from "@/runtime/runtime-context";
import { createThemedStyles, sizes } from "@/theme";

import { useListContext } from "../list-context";
import { TaskIcon } from "../row/TaskIcon";
import { useRowActions } from "../row/use-row-actions";
import { TitleField } from "./TitleField";
import { useTitleDraft } from "./use-title-draft";

/** Edits a title in its row. The toolbar offers the row's gestures as taps. */
export function TitleEditor({ task }: { task: Task }): ReactElement {
  const styles = useStyles();
  const { taskActions } = useRuntime();
  const { controller } = useListContext();
  const actions = useRowActions(task.id);
  const draft = useTitleDraft({
    initialText: task.title,
    isInitialTextSaved: true,
    onSave: (text) => taskActions.renameTask(task.id, text),
    onClose: () => controller.stopEditing(task.id),
  });
  const toolbarActions = isOpen(task)
    ? [
        actions.complete,
        actions.defer,
        actions.delegate,
        actions.moveUp,
        actions.moveDown,
        actions.delete,
      ]
    : [actions.reopen, actions.delete];

  function applyTextChange(text: string): void {
    const change = classifyTextChange(draft.getText(), text);
    if (change.kind === "return") draft.finishDraft();
    else draft.setText(change.kind === "paste" ? change.lines.join(" ") : text);
  }

  function runAction(action: SwipeAction): void {
    if (!draft.saveDraft()) return;
    const isRepeatable = action === actions.moveUp || action === actions.moveDown;
    if (!isRepeatable) controller.stopEditing(task.id);
    action.onTrigger();
  }

  return (
    <TitleField
      aria-label="Task title"
      draft={draft}
      enterKeyHint="done"
      icon={<TaskIcon task={task} />}
      onChangeText={applyTextChange}
      onSubmitEditing={draft.finishDraft}
      placeholder={task.title}
    >
      <View style={styles.toolbar}>
        {toolbarActions.map((action) => (
          <IconButton
            color={action === actions.delete ? "error" : "textSecondary"}
            icon={action.icon}
            key={action.label}
            label={action.label}
            onPress={() => runAction(action)}
            size={20}
          />
        ))}
      </View>
    </TitleField>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toolbar: {
    flexDirection: "row",
    justifyContent: "space-between",
    paddingHorizontal: 3,
    borderTopWidth: sizes.separator,
    borderColor: colors.separator,
  },
}));
