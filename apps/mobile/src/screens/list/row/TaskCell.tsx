import type { ReactElement } from "react";
import { useReorderableDrag } from "react-native-reorderable-list";

import { useStableCallback } from "@/components/use-stable-callback";
import type { Task } from "@/lib/tasks/model";

import { TaskRow } from "./TaskRow";

/**
 * The list's drag function changes with the cell's index. Passing a stable one on keeps an insertion
 * or a removal from re-rendering all the rows below it.
 */
export function TaskCell({ task }: { task: Task }): ReactElement {
  const startDrag = useStableCallback(useReorderableDrag());
  return <TaskRow onStartDrag={startDrag} task={task} />;
}
