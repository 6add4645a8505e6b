import { type ReactElement, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSharedValue } from "react-native-reanimated";

import { Screen } from "@/components/Screen";
import { screenStyles } from "@/components/screen-styles";
import { useSwipeGroup } from "@/components/SwipeRow";
import { useRuntime } from "@/runtime/runtime-context";
import { useIsTablet } from "@/theme";

import { DayHeader } from "./DayHeader";
import { DetailPane } from "./DetailPane";
import { useEntryRequests } from "./entry/use-entry-requests";
import { ListContext } from "./list-context";
import { createListController } from "./list-controller";
import { TaskList } from "./TaskList";

export function ListScreen(): ReactElement {
  const runtime = useRuntime();
  const isTablet = useIsTablet();
  const swipeGroup = useSwipeGroup();
  const isTouched = useSharedValue(false);
  const isDragging = useSharedValue(false);
  const activeFieldRef = useRef<View>(null);
  const [context] = useState(() => ({
    controller: createListController(runtime),
    swipeGroup,
    isTouched,
    isDragging,
    activeFieldRef,
  }));
  useEntryRequests(context.controller);

  return (
    <ListContext value={context}>
      <View style={styles.panes}>
        <View style={isTablet ? screenStyles.tabletListPane : screenStyles.fill}>
          <Screen backgroundColor="surface">
            <DayHeader />
            <TaskList />
          </Screen>
        </View>
        {isTablet && <DetailPane />}
      </View>
    </ListContext>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: "row" },
});
