import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";

import { formatCount } from "@/components/format-count";
import { Text } from "@/components/Text";
import { formatDayHeading } from "@/lib/dates/format";
import type { HistoryDay } from "@/lib/history/entries";
import { useRuntime } from "@/runtime/runtime-context";
import { sizes, spacing } from "@/theme";

export function DayHeading({ date, taskCount }: HistoryDay): ReactElement {
  const today = useStore(useRuntime().clock, (state) => state.today);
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
