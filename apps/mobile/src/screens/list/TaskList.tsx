import { type ReactElement, useEffect } from "react";
import {
  type FlatList,
  type LayoutChangeEvent,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import Animated, { useAnimatedRef, useAnimatedStyle } from "react-native-reanimated";
import ReorderableList from "react-native-reorderable-list";
import { useStore } from "zustand";

import { useRuntime } from "@/runtime/runtime-context";
import { useTaskCommands } from "@/screens/shell/use-task-commands";
import { sizes } from "@/theme";

import { EmptyList } from "./EmptyList";
import { EntryField } from "./entry/EntryField";
import { useKeyboardAvoidance } from "./entry/use-keyboard-avoidance";
import { useListContext, useListState } from "./list-context";
import { buildListItems, groupBySection, isTaskItem, type ListItem } from "./list-items";
import { ListHeader } from "./ListHeader";
import type { PullAction } from "./pull/pull";
import { PullIndicator } from "./pull/PullIndicator";
import { usePullGesture } from "./pull/use-pull-gesture";
import { TaskCell } from "./row/TaskCell";
import { TaskSectionHeader } from "./TaskSectionHeader";
import { useReorder } from "./use-reorder";

/** The least height of the day header and either the tab bar or the safe area. */
const MIN_CHROME_HEIGHT_PT = 140;

const VIRTUALIZATION_PROPS = {
  maxToRenderPerBatch: 8,
  // An insertion or a removal updates and animates every mounted cell below it.
  windowSize: 3,
  // Without it, FlatList wraps `renderItem` anew on each render, which re-renders every cell.
  strictMode: true,
};

function getItemKey(item: ListItem): string {
  return item.id;
}

function renderItem({ item }: { item: ListItem }): ReactElement {
  if (isTaskItem(item)) return <TaskCell task={item} />;
  if (item.kind === "entry") return <EntryField entry={item} />;
  return <TaskSectionHeader count={item.count} section={item.section} />;
}

export function TaskList(): ReactElement {
  const { settings, tasks } = useRuntime();
  const { clearDoneTasks } = useTaskCommands();
  const { controller, swipeGroup } = useListContext();
  const sections = useStore(tasks.store, (state) => groupBySection(state.orderedTasks));
  const collapsedSections = useStore(settings, (state) => state.collapsedSections);
  const entry = useListState((state) => state.entry);
  const listRef = useAnimatedRef<FlatList<ListItem>>();
  const listHeight = useWindowDimensions().height - MIN_CHROME_HEIGHT_PT;
  const screenItemCount = Math.ceil(listHeight / sizes.listRowHeight);

  function runPullAction(action: PullAction): void {
    if (action === "clear") clearDoneTasks();
    else controller.openEntry(action);
  }

  const items = buildListItems(sections, collapsedSections, entry);
  const entryIndex = entry ? items.indexOf(entry) : 0;
  const reorderProps = useReorder(items);
  const pull = usePullGesture({
    listRef,
    canClear: sections.done.length > 0,
    onAction: runPullAction,
  });
  const { viewportRef, keyboardHeight, revealActiveField } = useKeyboardAvoidance(
    listRef,
    pull.scrollOffset,
  );
  const { translation } = pull;
  const pulledStyle = useAnimatedStyle(() => ({ transform: [{ translateY: translation.get() }] }));

  const entryId = entry?.id;
  useEffect(() => {
    if (!entryId) return;
    swipeGroup.closeOpenRow();
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [entryId, listRef, swipeGroup]);

  function updateViewportHeight(event: LayoutChangeEvent): void {
    pull.viewportHeight.set(event.nativeEvent.layout.height);
    revealActiveField();
  }

  function updateContentHeight(_width: number, height: number): void {
    pull.contentHeight.set(height);
    revealActiveField();
  }

  return (
    <View collapsable={false} ref={viewportRef} style={styles.viewport}>
      <PullIndicator
        doneCount={sections.done.length}
        stage={pull.stage}
        translation={translation}
      />
      <Animated.View style={[styles.list, pulledStyle]}>
        <ReorderableList
          {...VIRTUALIZATION_PROPS}
          {...reorderProps}
          // Android reports no overscroll offset, so the pulls are a pan gesture on both platforms.
          bounces={false}
          overScrollMode="never"
          contentContainerStyle={{
            flexGrow: items.length === 0 ? 1 : 0,
            paddingBottom: sizes.undoBarClearance + keyboardHeight,
          }}
          // The initial items never unmount, so the entry field keeps its focus as a run pushes it down.
          initialNumToRender={Math.max(screenItemCount, entryIndex + 1)}
          keyboardShouldPersistTaps="handled"
          keyExtractor={getItemKey}
          ListEmptyComponent={EmptyList}
          ListHeaderComponent={ListHeader}
          onContentSizeChange={updateContentHeight}
          onLayout={updateViewportHeight}
          onScroll={pull.scrollHandler}
          panGesture={pull.gesture}
          ref={listRef}
          renderItem={renderItem}
          testID="task-list"
        />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: "hidden" },
  list: { flex: 1 },
});
