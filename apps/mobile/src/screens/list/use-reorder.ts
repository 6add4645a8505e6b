import { useCallback, useEffect, useState } from "react";
import { AccessibilityInfo } from "react-native";
import { Easing, LinearTransition } from "react-native-reanimated";
import {
  type ReorderableListProps,
  type ReorderableListReorderEvent,
  reorderItems,
} from "react-native-reorderable-list";
import { scheduleOnRN } from "react-native-worklets";

import { playDragStartHaptic, playRefusalHaptic } from "@/lib/haptics";
import { useRuntime } from "@/runtime/runtime-context";
import { transitions } from "@/theme";

import { useListContext } from "./list-context";
import { isTaskItem, type ListItem } from "./list-items";

type ReorderProps = Pick<
  ReorderableListProps<ListItem>,
  | "animationDuration"
  | "cellAnimations"
  | "data"
  | "extraData"
  | "itemLayoutAnimation"
  | "onDragEnd"
  | "onDragStart"
  | "onReorder"
>;

type RefusedDrop = ReorderableListReorderEvent & { phase: "dropped" | "returning" };

const DROP_DURATION_MS = 140;
const PHASE_DURATIONS_MS = { dropped: 50, returning: 420 };
const BOUNCE_TRANSITION = LinearTransition.duration(PHASE_DURATIONS_MS.returning).easing(
  Easing.bezier(0.3, 1.5, 0.6, 1),
);
const CELL_ANIMATIONS = { opacity: 1 };

/**
 * Saves a drop within a group and refuses any other. The list cannot veto a drop, so a refused one
 * is first rendered as if accepted, and a layout transition then takes the row back.
 */
export function useReorder(items: ListItem[]): ReorderProps {
  const { taskActions } = useRuntime();
  const { controller, isDragging } = useListContext();
  const { setDraggedTask } = controller;
  const [refusedDrop, setRefusedDrop] = useState<RefusedDrop | null>(null);
  const [dropCount, setDropCount] = useState(0);

  useEffect(() => {
    if (!refusedDrop) return;
    const nextDrop: RefusedDrop | null =
      refusedDrop.phase === "dropped" ? { ...refusedDrop, phase: "returning" } : null;
    const timer = setTimeout(() => setRefusedDrop(nextDrop), PHASE_DURATIONS_MS[refusedDrop.phase]);
    return () => clearTimeout(timer);
  }, [refusedDrop]);

  const onDragStart = useCallback(() => {
    "worklet";
    isDragging.set(true);
    scheduleOnRN(playDragStartHaptic);
  }, [isDragging]);

  const onDragEnd = useCallback(() => {
    "worklet";
    isDragging.set(false);
    scheduleOnRN(setDraggedTask, null);
  }, [isDragging, setDraggedTask]);

  function onReorder({ from, to }: ReorderableListReorderEvent): void {
    const task = items[from];
    // Index 0 is the first section's header, and a drop above it means the top of that section.
    const target = items[Math.max(to, 1)];
    setDropCount((count) => count + 1);
    if (isTaskItem(task) && isTaskItem(target) && taskActions.reorderTask(task.id, target.id))
      return;

    playRefusalHaptic();
    AccessibilityInfo.announceForAccessibility("Tasks move only within the same day or person");
    setRefusedDrop({ from, to, phase: "dropped" });
  }

  return {
    animationDuration: DROP_DURATION_MS,
    cellAnimations: CELL_ANIMATIONS,
    data:
      refusedDrop?.phase === "dropped"
        ? reorderItems(items, refusedDrop.from, refusedDrop.to)
        : items,
    // A displaced cell resets only when it renders again, even if its item and index are unchanged.
    extraData: dropCount,
    itemLayoutAnimation: refusedDrop ? BOUNCE_TRANSITION : transitions.layout,
    onDragEnd,
    onDragStart,
    onReorder,
  };
}
