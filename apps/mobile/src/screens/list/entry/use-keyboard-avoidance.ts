import { type RefObject, useEffect, useEffectEvent, useRef } from "react";
import type { FlatList, View } from "react-native";
import type { AnimatedRef, SharedValue } from "react-native-reanimated";
import { useSafeAreaFrame } from "react-native-safe-area-context";

import { useKeyboardHeight } from "@/components/use-keyboard-height";
import { useRuntime } from "@/runtime/runtime-context";
import { ENTER_DURATION_MS, sizes, spacing } from "@/theme";

import { useListContext, useListState } from "../list-context";
import type { ListItem } from "../list-items";

type KeyboardAvoidance = {
  /** For the view that clips the list. */
  viewportRef: RefObject<View | null>;
  /** The padding that lets the last row scroll above the keyboard. */
  keyboardHeight: number;
  /** Scrolls a covered entry field or title editor into view. Call it after a layout change. */
  revealActiveField: () => void;
};

/** An edge-to-edge window does not resize for the keyboard, so the list makes room by itself. */
export function useKeyboardAvoidance(
  listRef: AnimatedRef<FlatList<ListItem>>,
  scrollOffset: SharedValue<number>,
): KeyboardAvoidance {
  const { undo } = useRuntime();
  const { activeFieldRef } = useListContext();
  const viewportRef = useRef<View>(null);
  const windowHeight = useSafeAreaFrame().height;
  const fieldId = useListState((state) => state.entry?.id ?? state.editedTaskId);
  const keyboardHeight = useKeyboardHeight();

  function revealActiveField(): void {
    activeFieldRef.current?.measure((_x, _y, _width, fieldHeight, _pageX, fieldTop) => {
      viewportRef.current?.measure((_x, _y, _width, viewportHeight, _pageX, viewportTop) => {
        const visibleBottom = Math.min(viewportTop + viewportHeight, windowHeight - keyboardHeight);
        const margin = undo.store.getState().offer ? sizes.undoBarClearance : spacing.sm;
        const overlap = fieldTop + fieldHeight + margin - visibleBottom;
        if (overlap > 0) listRef.current?.scrollToOffset({ offset: scrollOffset.get() + overlap });
      });
    });
  }

  // Moving from one field to another changes neither the content's height nor the keyboard's.
  const revealNewField = useEffectEvent(revealActiveField);
  useEffect(() => {
    if (!fieldId) return;
    const timer = setTimeout(() => revealNewField(), ENTER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [fieldId]);

  return { viewportRef, keyboardHeight, revealActiveField };
}
