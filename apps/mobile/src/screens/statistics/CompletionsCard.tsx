import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/Card";
import { SegmentedControl } from "@/components/SegmentedControl";
import { formatCalendarDay } from "@/lib/dates/format";
import type { LocalDate } from "@/lib/dates/local-date";
import { playSelectionHaptic } from "@/lib/haptics";
import type { DailyStats } from "@/lib/statistics/daily-stats";
import { listRecentStats } from "@/lib/statistics/metrics";
import { spacing, useIsLargeText } from "@/theme";

import { BarChart } from "./BarChart";
import { Figure } from "./Figure";

type CompletionsCardProps = { dailyStats: DailyStats; today: LocalDate };

const RANGE_OPTIONS = [
  { value: 7, label: "7 days" },
  { value: 30, label: "30 days" },
] as const;

export function CompletionsCard({ dailyStats, today }: CompletionsCardProps): ReactElement {
  const isLargeText = useIsLargeText();
  const [dayCount, setDayCount] = useState<number>(RANGE_OPTIONS[0].value);
  const [selectedDate, setSelectedDate] = useState<LocalDate | null>(null);

  const stats = listRecentStats(dailyStats, today, dayCount);
  const selectedStat = stats.find((stat) => stat.date === selectedDate);
  const totalCount = stats.reduce((sum, stat) => sum + stat.completed, 0);

  function selectRange(selectedDayCount: number): void {
    setDayCount(selectedDayCount);
    setSelectedDate(null);
  }

  function selectDate(date: LocalDate | null): void {
    if (date === selectedDate) return;
    playSelectionHaptic();
    setSelectedDate(date);
  }

  return (
    <Card isPadded style={styles.card}>
      <View style={isLargeText ? styles.stackedHeader : styles.header}>
        <Figure
          label={selectedStat ? formatCalendarDay(selectedStat.date, today) : "Completed"}
          style={styles.figure}
          unit="task"
          value={selectedStat?.completed ?? totalCount}
        />
        <SegmentedControl
          label="Period"
          onValueChange={selectRange}
          options={RANGE_OPTIONS}
          style={styles.rangeControl}
          value={dayCount}
        />
      </View>
      <BarChart
        key={dayCount}
        onSelectDate={selectDate}
        selectedDate={selectedStat?.date ?? null}
        stats={stats}
        today={today}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: { flexDirection: "row", alignItems: "flex-start", justifyContent: "space-between" },
  stackedHeader: { flexDirection: "column-reverse", gap: spacing.sm },
  figure: { flexShrink: 1 },
  // Aligns the visible track, which is shorter than its touch target, with the card's padding.
  rangeControl: { minWidth: 136, marginTop: -5 },
});
