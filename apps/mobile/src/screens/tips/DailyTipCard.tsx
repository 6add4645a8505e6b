import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { Button } from "@/components/Button";
import { listMovableTaskIds } from "@/lib/tips/tip-rules";
import { selectTip } from "@/lib/tips/tips";
import { useRuntime } from "@/runtime/runtime-context";
import { useToday } from "@/runtime/use-today";
import { useTaskCommands } from "@/screens/shell/use-task-commands";
import { sizes, spacing } from "@/theme";

import { TipCard } from "./TipCard";
import { useCardRefresh } from "./use-card-refresh";

type DailyTipCardProps = {
  /** Returns false while rows must not move, as when a finger is down. */
  isListIdle: () => boolean;
};

export function DailyTipCard({ isListIdle }: DailyTipCardProps): ReactElement | null {
  const { tips } = useRuntime();
  const isVisible = useStore(tips.store, (state) => state.isCardVisible);
  const tip = useStore(tips.store, selectTip);
  useCardRefresh(isListIdle);

  if (!isVisible) return null;
  return (
    <View style={styles.container}>
      <TipCard onDismiss={tips.dismissCard} tip={tip}>
        <MoveOverdueButton />
      </TipCard>
    </View>
  );
}

function MoveOverdueButton(): ReactElement | null {
  const { tasks } = useRuntime();
  const { moveTasksToDay } = useTaskCommands();
  const today = useToday();
  const hasMovableTasks = useStore(
    tasks.store,
    (state) => listMovableTaskIds(state.orderedTasks, today).length > 0,
  );

  function moveOverdueTasks(): void {
    moveTasksToDay(listMovableTaskIds(tasks.store.getState().orderedTasks, today), today);
  }

  if (!hasMovableTasks) return null;
  return (
    <Button
      label="Move overdue to today"
      onPress={moveOverdueTasks}
      size="small"
      style={styles.moveButton}
    />
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: sizes.cardMargin, paddingTop: spacing.sm },
  moveButton: { alignSelf: "flex-start", marginTop: spacing.sm, marginBottom: -spacing.xs },
});
