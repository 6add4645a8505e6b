import { router } from "expo-router";
import { AccessibilityInfo } from "react-native";

import { createDeleteSwipe, type SwipeAction } from "@/components/SwipeRow";
import { playRefusalHaptic } from "@/lib/haptics";
import { useRuntime } from "@/runtime/runtime-context";
import { useTaskCommands } from "@/screens/shell/use-task-commands";

export type RowActionName =
  "complete" | "reopen" | "defer" | "schedule" | "delegate" | "moveUp" | "moveDown" | "delete";
export type RowActions = Record<RowActionName, SwipeAction>;

/** What can be done with a task in its row, whether by swipe, by tap or through a screen reader. */
export function useRowActions(taskId: string): RowActions {
  const { tasks, taskActions } = useRuntime();
  const commands = useTaskCommands();

  function moveTask(direction: "up" | "down"): void {
    const { orderedTasks } = tasks.store.getState();
    const index = orderedTasks.findIndex((task) => task.id === taskId);
    const target = orderedTasks[direction === "up" ? index - 1 : index + 1];
    const isMoved = target !== undefined && taskActions.reorderTask(taskId, target.id);
    if (!isMoved) playRefusalHaptic();
    AccessibilityInfo.announceForAccessibility(
      isMoved ? `Moved ${direction}` : `Can’t move further ${direction}`,
    );
  }

  return {
    complete: {
      label: "Done",
      icon: "checkmark",
      tone: "primarySolid",
      onTrigger: () => commands.completeTask(taskId),
    },
    reopen: {
      label: "Reopen",
      icon: "arrow-undo-outline",
      tone: "primarySolid",
      onTrigger: () => commands.restoreTask(taskId),
    },
    defer: {
      label: "Defer",
      icon: "arrow-redo-outline",
      tone: "defer",
      onTrigger: () => router.navigate({ pathname: "/schedule", params: { taskId } }),
    },
    schedule: {
      label: "Schedule",
      icon: "calendar-clear-outline",
      tone: "schedule",
      onTrigger: () => router.navigate({ pathname: "/schedule", params: { taskId, expanded: 1 } }),
    },
    delegate: {
      label: "Delegate",
      icon: "person-outline",
      tone: "delegate",
      onTrigger: () => router.navigate({ pathname: "/delegate", params: { taskId } }),
    },
    moveUp: {
      label: "Move up",
      icon: "arrow-up",
      tone: "neutral",
      onTrigger: () => moveTask("up"),
    },
    moveDown: {
      label: "Move down",
      icon: "arrow-down",
      tone: "neutral",
      onTrigger: () => moveTask("down"),
    },
    delete: createDeleteSwipe(() => commands.deleteTask(taskId)).action,
  };
}
