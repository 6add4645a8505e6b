import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { Card } from "@/components/Card";
import { parseLocalDateTime } from "@/lib/dates/local-date";
import { countOverdueTasks, getAverageCollectedAgeMs } from "@/lib/statistics/metrics";
import { useRuntime } from "@/runtime/runtime-context";
import { spacing, useIsLargeText } from "@/theme";

import { Figure } from "./Figure";
import { roundAge } from "./round-age";

export function OpenTaskCards(): ReactElement {
  const { clock, tasks } = useRuntime();
  const isLargeText = useIsLargeText();
  const now = useStore(clock, (state) => state.now);
  const activeTasks = useStore(tasks.store, (state) => state.orderedTasks);

  const ageMs = getAverageCollectedAgeMs(activeTasks, parseLocalDateTime(now));
  const age = ageMs === null ? { value: 0, unit: "day" } : roundAge(ageMs);
  const overdueCount = countOverdueTasks(activeTasks, now);
  const cardStyle = !isLargeText && styles.cardInRow;
  return (
    <View style={[styles.cards, !isLargeText && styles.row]}>
      <Card isPadded style={cardStyle}>
        <Figure label="Average collected age" style={styles.figure} {...age} />
      </Card>
      <Card isPadded style={cardStyle}>
        <Figure
          color={overdueCount > 0 ? "error" : "textPrimary"}
          label="Overdue"
          style={styles.figure}
          unit="task"
          value={overdueCount}
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
  row: { flexDirection: "row" },
  cardInRow: { flex: 1 },
  // Keeps both numbers on one line when only one label wraps.
  figure: { flexGrow: 1, justifyContent: "space-between" },
});
