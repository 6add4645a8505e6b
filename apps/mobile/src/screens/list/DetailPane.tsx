import type { ReactElement } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { useRuntime } from "@/runtime/runtime-context";
import { TaskDetail } from "@/screens/task-detail/TaskDetail";
import { createThemedStyles, sizes } from "@/theme";

import { useListContext, useListState } from "./list-context";

export function DetailPane(): ReactElement {
  const styles = useStyles();
  const { controller } = useListContext();
  const taskId = useListState((state) => state.selectedTaskId);
  const isListed = useStore(
    useRuntime().tasks.store,
    (state) => taskId !== null && state.activeTasks.has(taskId),
  );

  return (
    <View style={styles.pane} testID="detail-pane">
      <TaskDetail onClose={() => controller.selectTask(null)} taskId={isListed ? taskId : null} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pane: {
    flex: 1,
    borderStartWidth: sizes.separator,
    borderColor: colors.separator,
    backgroundColor: colors.background,
  },
}));
