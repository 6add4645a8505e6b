import { type ReactElement, useCallback, useEffect, useRef } from "react";
import { useReorderableDrag } from "react-native-reorderable-list";

import type { Task } from "@/lib/tasks/model";

import { TaskRow } from "./TaskRow";

/**
 * The list's drag function changes with the cell's index. Passing a stable one on keeps an insertion
 * or a removal from re-rendering all the rows below it.
 */
export function TaskCell({ task }: { task: Task }): ReactElement {
  const startDrag = useReorderableDrag();
  const startDragRef = useRef(startDrag);
  useEffect(() => {
    startDragRef.current = startDrag;
  }, [startDrag]);
  const startLatestDrag = useCallback(() => startDragRef.current(), []);

  return <TaskRow onStartDrag={startLatestDrag} task={task} />;
}
