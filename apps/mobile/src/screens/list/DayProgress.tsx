import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { ProgressBar } from "@/components/ProgressBar";
import { Text } from "@/components/Text";
import type { LocalDate } from "@/lib/dates/local-date";
import { isDueBy } from "@/lib/tasks/queries";
import { useRuntime } from "@/runtime/runtime-context";
import { MAX_COMPACT_FONT_SCALE, spacing } from "@/theme";

/** Today's completions, out of those plus the open tasks that are due today or overdue. */
export function DayProgress({ today }: { today: LocalDate }): ReactElement | null {
  const { statistics, tasks } = useRuntime();
  const completedCount = useStore(
    statistics.store,
    (state) => state.dailyStats[today]?.completed ?? 0,
  );
  const orderedTasks = useStore(tasks.store, (state) => state.orderedTasks);
  const totalCount = completedCount + orderedTasks.filter((task) => isDueBy(task, today)).length;
  if (totalCount === 0) return null;

  return (
    <View style={styles.row}>
      <Text color="textSecondary" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} variant="metadata">
        <Text color="primary" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} variant="label">
          {completedCount} of {totalCount}
        </Text>{" "}
        done today
      </Text>
      <ProgressBar
        label="Today’s progress"
        progress={completedCount / totalCount}
        style={styles.bar}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  bar: { flex: 1 },
});
