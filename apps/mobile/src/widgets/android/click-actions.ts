import type { ClickActionProps } from "react-native-android-widget";

import type { AppCore } from "@/lib/core";
import { isOpen } from "@/lib/tasks/queries";

import type { WidgetTask } from "../snapshot";

const COMPLETE_TASK_ACTION = "COMPLETE_TASK";

/** The library opens the URI natively, without running the task handler. */
export const OPEN_LIST_CLICK: ClickActionProps = {
  clickAction: "OPEN_URI",
  clickActionData: { uri: "offhand:///" },
};

export function createCompleteClick({ id, completionCount }: WidgetTask): ClickActionProps {
  return { clickAction: COMPLETE_TASK_ACTION, clickActionData: { taskId: id, completionCount } };
}

/** Completes the occurrence that was tapped. A malformed, repeated or stale click does nothing. */
export function applyClick(
  core: AppCore,
  { clickAction, clickActionData }: ClickActionProps,
): void {
  if (clickAction !== COMPLETE_TASK_ACTION || typeof clickActionData?.taskId !== "string") return;
  const task = core.tasks.getTask(clickActionData.taskId);
  if (task && isOpen(task) && task.completionCount === clickActionData.completionCount) {
    core.taskActions.completeTask(task.id);
  }
}
