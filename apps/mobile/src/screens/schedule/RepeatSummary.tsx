import type { ReactElement } from "react";
import { View } from "react-native";

import { EmptyState } from "@/components/EmptyState";
import { Text } from "@/components/Text";
import { formatShortDate } from "@/lib/dates/format";
import type { Task } from "@/lib/tasks/model";
import { useToday } from "@/runtime/use-today";
import { createThemedStyles, radii, spacing } from "@/theme";

import { describeRepeatRule } from "./describe-repeat";
import { listUpcomingDates } from "./upcoming-dates";

const UPCOMING_DATE_COUNT = 3;

export function RepeatSummary({ task }: { task: Task }): ReactElement {
  const styles = useStyles();
  const today = useToday();

  if (!task.repeatRule) {
    return (
      <EmptyState
        icon="repeat-outline"
        message="Choose how often, and it comes back each time you mark it done."
        title="Just this once"
      />
    );
  }

  const dates = listUpcomingDates(task, today, UPCOMING_DATE_COUNT);
  return (
    <View aria-live="polite" style={styles.summary}>
      <Text color="primary" variant="button">
        {describeRepeatRule(task.repeatRule)}
      </Text>
      <Text color="textSecondary" variant="metadata">
        {dates.length > 0 ? "Next dates" : "No dates are left"}
      </Text>
      <View role="list" style={styles.dates}>
        {dates.map((date) => (
          <View key={date} role="listitem" style={styles.date}>
            <Text variant="chip">{formatShortDate(date, today)}</Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  summary: {
    gap: 6,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.primaryContainer,
  },
  dates: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  date: {
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
}));
