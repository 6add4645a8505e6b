import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { formatCount } from "@/components/format-count";
import { Text } from "@/components/Text";
import { formatDayHeading } from "@/lib/dates/format";
import type { HistoryDay } from "@/lib/history/entries";
import { useToday } from "@/runtime/use-today";
import { sizes, spacing } from "@/theme";

export function DayHeading({ date, taskCount }: HistoryDay): ReactElement {
  const today = useToday();
  const dayName = formatDayHeading(date, today);
  return (
    <Text
      aria-label={`${dayName}, ${formatCount(taskCount, "task")}`}
      role="heading"
      style={styles.heading}
      variant="section"
    >
      {dayName}
      <Text color="textSecondary" variant="section" weight="regular">
        {`  ${taskCount}`}
      </Text>
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: {
    paddingHorizontal: sizes.listMargin,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
  },
});
