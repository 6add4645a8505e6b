import { memo, type ReactElement, useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";

import {
  createDeleteSwipe,
  type Swipe,
  SwipeRow,
  type SwipeRowHandle,
} from "@/components/SwipeRow";
import type { Task } from "@/lib/tasks/model";
import { isOpen } from "@/lib/tasks/queries";
import { shadows } from "@/theme";

import { TitleEditor } from "../entry/TitleEditor";
import { useListContext, useListState } from "../list-context";
import { getSection } from "../list-items";
import { SwipeHint } from "./SwipeHint";
import { TaskRowContent } from "./TaskRowContent";
import { type RowActions, useRowActions } from "./use-row-actions";

type TaskRowProps = { task: Task; onStartDrag: () => void };

/** Lets the keyboard close before the row moves. */
const SWIPE_PREVIEW_DELAY_MS = 700;

function createRightSwipe(actions: RowActions, isTaskOpen: boolean): Swipe {
  if (!isTaskOpen) return { action: actions.reopen, threshold: 0.4 };
  return {
    action: actions.complete,
    threshold: 0.75,
    menu: {
      actions: [actions.complete, actions.defer, actions.schedule, actions.delegate],
      threshold: 0.4,
      width: 0.6,
    },
  };
}

export const TaskRow = memo(function TaskRow({ task, onStartDrag }: TaskRowProps): ReactElement {
  const { controller, swipeGroup } = useListContext();
  const actions = useRowActions(task.id);
  const isEdited = useListState((state) => state.editedTaskId === task.id);
  const isDragged = useListState((state) => state.draggedTaskId === task.id);
  const hasSwipeHint = useListState((state) => state.swipeHintTask === task);
  const swipeRowRef = useRef<SwipeRowHandle>(null);

  useEffect(() => {
    if (!hasSwipeHint) return;
    const timer = setTimeout(() => swipeRowRef.current?.previewRightMenu(), SWIPE_PREVIEW_DELAY_MS);
    return () => clearTimeout(timer);
  }, [hasSwipeHint]);

  function startDrag(): void {
    // Closing the entry field shifts the indexes that a drag depends on, so it takes a press of its own.
    if (controller.hasOpenField()) return controller.closeFields();
    swipeGroup.closeOpenRow();
    controller.setDraggedTask(task.id);
    onStartDrag();
  }

  if (isEdited) return <TitleEditor task={task} />;

  return (
    <View collapsable={false} style={isDragged && styles.dragged}>
      <SwipeRow
        group={swipeGroup}
        isEnabled={!isDragged}
        leftSwipe={createDeleteSwipe(actions.delete.onTrigger)}
        ref={swipeRowRef}
        rightSwipe={createRightSwipe(actions, isOpen(task))}
        testID={`task-row-${getSection(task)}`}
      >
        <TaskRowContent
          actions={actions}
          isDragged={isDragged}
          onLongPress={isOpen(task) ? startDrag : undefined}
          task={task}
        />
      </SwipeRow>
      {hasSwipeHint && <SwipeHint onDismiss={controller.dismissSwipeHint} />}
    </View>
  );
});

const styles = StyleSheet.create({
  dragged: { boxShadow: shadows.floating },
});
