import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { Pressable as NativePressable, useWindowDimensions, View } from "react-native";
import { useStore } from "zustand";

import { IconButton } from "@/components/IconButton";
import { Pressable } from "@/components/Pressable";
import { RowSeparator } from "@/components/RowSeparator";
import { Text } from "@/components/Text";
import type { Task } from "@/lib/tasks/model";
import { isOpen } from "@/lib/tasks/queries";
import { useRuntime } from "@/runtime/runtime-context";
import { ShareStatusChip } from "@/screens/sharing/ShareStatusChip";
import { createThemedStyles, sizes, spacing, useIsLargeText, useIsTablet } from "@/theme";

import { useListContext, useListState } from "../list-context";
import { getSection, groupBySection } from "../list-items";
import { TaskIcon } from "./TaskIcon";
import { TaskMetadata } from "./TaskMetadata";
import { useMetadataSegments } from "./use-metadata-segments";
import type { RowActionName, RowActions } from "./use-row-actions";

type TaskRowContentProps = {
  task: Task;
  actions: RowActions;
  isDragged: boolean;
  onLongPress?: () => void;
};

/** Keeps a row from flashing at the start of a scroll or a swipe. */
const PRESS_DELAY_MS = 80;
const LONG_PRESS_DELAY_MS = 320;
/** In a narrower window, a status chip beside the title would leave it only a few words. */
const INLINE_CHIP_MIN_WIDTH_PT = 360;

const OPEN_TASK_ACTIONS: RowActionName[] = [
  "complete",
  "defer",
  "schedule",
  "delegate",
  "moveUp",
  "moveDown",
  "delete",
];
const DONE_TASK_ACTIONS: RowActionName[] = ["reopen", "delete"];

function getIconAction({ state, title }: Task): { name: RowActionName; label: string } {
  if (state === "done") return { name: "reopen", label: `Reopen ${title}` };
  if (state === "delegated") return { name: "delegate", label: `Change person for ${title}` };
  return { name: "defer", label: `Change date for ${title}` };
}

export function TaskRowContent({
  task,
  actions,
  isDragged,
  onLongPress,
}: TaskRowContentProps): ReactElement {
  const styles = useStyles();
  const { controller, swipeGroup } = useListContext();
  const isTablet = useIsTablet();
  const isLargeText = useIsLargeText();
  const isChipStacked = useWindowDimensions().width < INLINE_CHIP_MIN_WIDTH_PT || isLargeText;
  const segments = useMetadataSegments(task);
  const [isPressed, setIsPressed] = useState(false);
  const isSelected = useListState((state) => isTablet && state.selectedTaskId === task.id);
  const isLastInSection = useStore(
    useRuntime().tasks.store,
    (state) => groupBySection(state.orderedTasks)[getSection(task)].at(-1)?.id === task.id,
  );
  const isDone = !isOpen(task);
  const iconAction = getIconAction(task);
  const actionNames = isDone ? DONE_TASK_ACTIONS : OPEN_TASK_ACTIONS;
  const spokenTexts = segments.map((segment) => segment.spokenText ?? segment.text);

  function editTitle(): void {
    swipeGroup.closeOpenRow();
    controller.startEditing(task.id);
    if (isTablet) controller.selectTask(task.id);
  }

  function openDetail(): void {
    swipeGroup.closeOpenRow();
    controller.closeFields();
    if (isTablet) controller.selectTask(task.id);
    else router.navigate({ pathname: "/task/[id]", params: { id: task.id } });
  }

  return (
    <View
      style={[
        styles.row,
        isPressed && styles.pressed,
        isSelected && styles.selected,
        isDragged && styles.dragged,
      ]}
    >
      <Pressable
        aria-label={iconAction.label}
        delayLongPress={LONG_PRESS_DELAY_MS}
        onLongPress={onLongPress}
        onPress={actions[iconAction.name].onTrigger}
        style={styles.icon}
        testID="task-icon"
      >
        <TaskIcon task={task} />
      </Pressable>
      <View style={isChipStacked ? styles.stackedBody : styles.inlineBody}>
        <NativePressable
          accessibilityActions={actionNames.map((name) => ({ name, label: actions[name].label }))}
          accessibilityHint="Edits the title"
          aria-label={[task.title, ...(isDone ? ["done"] : spokenTexts)].join(", ")}
          delayLongPress={LONG_PRESS_DELAY_MS}
          onAccessibilityAction={(event) =>
            actions[event.nativeEvent.actionName as RowActionName].onTrigger()
          }
          onLongPress={onLongPress}
          onPress={editTitle}
          onPressIn={() => setIsPressed(true)}
          onPressOut={() => setIsPressed(false)}
          role="button"
          style={[styles.texts, isChipStacked ? styles.stackedTexts : styles.inlineTexts]}
          unstable_pressDelay={PRESS_DELAY_MS}
        >
          <Text
            color={isDone ? "textSecondary" : "textPrimary"}
            numberOfLines={isLargeText ? 4 : 2}
            style={isDone && styles.doneTitle}
            testID="task-title"
            variant={isDone ? "body" : "rowTitle"}
          >
            {task.title}
          </Text>
          {segments.length > 0 && (
            <TaskMetadata
              lineCount={isLargeText || task.share?.error ? 3 : 1}
              segments={segments}
            />
          )}
        </NativePressable>
        <ShareStatusChip task={task} />
      </View>
      <IconButton
        color="outline"
        icon="chevron-forward"
        label={`Details for ${task.title}`}
        onLongPress={openDetail}
        onPress={openDetail}
        size={18}
        style={styles.chevron}
      />
      {!isLastInSection && !isDragged && !isSelected && <RowSeparator />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: sizes.listRowHeight,
    flexDirection: "row",
    alignItems: "center",
    backgroundColor: colors.surface,
  },
  pressed: { backgroundColor: colors.fill },
  selected: { backgroundColor: colors.primaryContainer },
  dragged: { backgroundColor: colors.surfaceRaised },
  icon: {
    width: sizes.titleInset,
    alignSelf: "stretch",
    justifyContent: "center",
    paddingStart: sizes.listMargin,
  },
  inlineBody: { flex: 1, alignSelf: "stretch", flexDirection: "row", alignItems: "center" },
  stackedBody: {
    flex: 1,
    alignSelf: "stretch",
    alignItems: "flex-start",
    gap: spacing.xs,
    paddingBottom: spacing.sm,
  },
  texts: {
    alignSelf: "stretch",
    justifyContent: "center",
    paddingTop: spacing.sm,
    paddingEnd: spacing.xs,
  },
  inlineTexts: { flex: 1, paddingBottom: spacing.sm },
  stackedTexts: { flexGrow: 1 },
  doneTitle: { textDecorationLine: "line-through" },
  chevron: { alignSelf: "stretch" },
}));
