import { type ReactElement, useState } from "react";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { IconButton } from "@/components/IconButton";
import { StackScreen } from "@/components/StackScreen";
import { playSuccessHaptic } from "@/lib/haptics";
import type { Task } from "@/lib/tasks/model";
import { isOpen } from "@/lib/tasks/queries";
import { TaskSharingCard } from "@/screens/sharing/TaskSharingCard";
import { MissingTaskMessage } from "@/screens/shell/MissingTaskMessage";
import { useTask } from "@/screens/shell/use-task";
import { useTaskCommands } from "@/screens/shell/use-task-commands";

import { CompletionBanner } from "./CompletionBanner";
import { finishOpenDrafts } from "./open-drafts";
import { PlanSection } from "./PlanSection";
import { SubtaskSection } from "./SubtaskSection";
import { TitleCard } from "./TitleCard";

type TaskDetailProps = {
  /** `null` while the tablet's pane has no selection. */
  taskId: string | null;
  /** Called by the back button, and after the task is completed or deleted here. */
  onClose: () => void;
  hasBackButton?: boolean;
};

export function TaskDetail({ taskId, ...props }: TaskDetailProps): ReactElement {
  // The key discards the fields' drafts, which saves them, when another task is selected.
  if (taskId !== null) return <SelectedTaskDetail key={taskId} taskId={taskId} {...props} />;
  return (
    <StackScreen>
      <EmptyState
        icon="reader-outline"
        message="Choose a task to see its details."
        title="No task selected"
      />
    </StackScreen>
  );
}

function SelectedTaskDetail({
  taskId,
  onClose,
  hasBackButton = false,
}: TaskDetailProps & { taskId: string }): ReactElement {
  const commands = useTaskCommands();
  // Stays on screen during the exit transition, instead of the message about a missing task.
  const [deletedTask, setDeletedTask] = useState<Task>();
  const task = useTask(taskId) ?? deletedTask;
  const onBack = hasBackButton ? onClose : undefined;

  function completeTask(): void {
    finishOpenDrafts();
    commands.completeTask(taskId, () => {
      playSuccessHaptic();
      onClose();
    });
  }

  function deleteTask(): void {
    finishOpenDrafts();
    setDeletedTask(task);
    commands.deleteTask(taskId);
    onClose();
  }

  if (!task) {
    return (
      <StackScreen onBack={onBack}>
        <MissingTaskMessage />
      </StackScreen>
    );
  }

  return (
    <StackScreen
      headerActions={
        <>
          <IconButton color="error" icon="trash-outline" label="Delete task" onPress={deleteTask} />
          {isOpen(task) ? (
            <Button icon="checkmark" label="Mark done" onPress={completeTask} size="small" />
          ) : (
            <Button
              icon="arrow-undo-outline"
              label="Reopen"
              onPress={() => commands.restoreTask(taskId)}
              size="small"
            />
          )}
        </>
      }
      onBack={onBack}
    >
      {task.completedAt ? <CompletionBanner completedAt={task.completedAt} /> : null}
      <TitleCard task={task} />
      <TaskSharingCard task={task} />
      <SubtaskSection task={task} />
      {isOpen(task) && <PlanSection task={task} />}
    </StackScreen>
  );
}
