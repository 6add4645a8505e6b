import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/Text";
import { formatDate } from "@/lib/dates/format";
import { addToDate, type LocalDate } from "@/lib/dates/local-date";
import { MAX_COMPACT_FONT_SCALE, spacing, useIsLargeText } from "@/theme";

type AxisProps = { today: LocalDate; dayCount: number; highlightedDate: LocalDate };

/** Names the weekday under each bar. */
export function WeekdayAxis({ today, dayCount, highlightedDate }: AxisProps): ReactElement {
  const isLargeText = useIsLargeText();

  function formatLabel(date: LocalDate): string {
    if (isLargeText) return formatDate(date, "narrowWeekday");
    return date === today ? "Today" : formatDate(date, "shortWeekday");
  }

  const dates = Array.from({ length: dayCount }, (_, index) =>
    addToDate(today, index + 1 - dayCount, "day"),
  );
  return (
    <View aria-hidden style={styles.axis}>
      {dates.map((date) => (
        <View key={date} style={styles.column}>
          <AxisLabel isHighlighted={date === highlightedDate} text={formatLabel(date)} />
        </View>
      ))}
    </View>
  );
}

/** Names the first, the middle and the last day. */
export function DateRangeAxis({ today, dayCount, highlightedDate }: AxisProps): ReactElement {
  const dates = [1 - dayCount, -Math.floor(dayCount / 2), 0].map((offset) =>
    addToDate(today, offset, "day"),
  );
  return (
    <View aria-hidden style={styles.axis}>
      {dates.map((date) => (
        <AxisLabel
          isHighlighted={date === highlightedDate}
          key={date}
          text={date === today ? "Today" : formatDate(date, "shortMonthDay")}
        />
      ))}
    </View>
  );
}

function AxisLabel({
  text,
  isHighlighted,
}: {
  text: string;
  isHighlighted: boolean;
}): ReactElement {
  return (
    <Text
      color={isHighlighted ? "textPrimary" : "textSecondary"}
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      variant="caption"
      weight={isHighlighted ? "semibold" : "regular"}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  axis: { flexDirection: "row", justifyContent: "space-between", marginTop: spacing.sm },
  // The negative margin lets "Today" be wider than its bar on a narrow phone.
  column: { flex: 1, alignItems: "center", marginHorizontal: -spacing.sm },
});
