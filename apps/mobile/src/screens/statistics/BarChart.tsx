import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { formatCount } from "@/components/format-count";
import { formatDayHeading } from "@/lib/dates/format";
import type { LocalDate } from "@/lib/dates/local-date";
import type { DailyStat } from "@/lib/statistics/daily-stats";
import { useIsTablet } from "@/theme";

import { DateRangeAxis, WeekdayAxis } from "./ChartAxes";
import { ChartBar } from "./ChartBar";

type BarChartProps = {
  /** Consecutive days that end with `today`. */
  stats: readonly DailyStat[];
  today: LocalDate;
  selectedDate: LocalDate | null;
  onSelectDate: (date: LocalDate | null) => void;
};

const MAX_WIDE_BAR_COUNT = 7;
const PHONE_BAR_HEIGHT = 140;
const TABLET_BAR_HEIGHT = 220;
const COUNT_LABEL_HEIGHT = 26;
const SCRUB_ACTIVATION_DISTANCE_PT = 8;

/** A tap selects or deselects a day, and a horizontal drag moves the selection. */
export function BarChart({
  stats,
  today,
  selectedDate,
  onSelectDate,
}: BarChartProps): ReactElement {
  const [plotWidth, setPlotWidth] = useState(0);
  const maxBarHeight = useIsTablet() ? TABLET_BAR_HEIGHT : PHONE_BAR_HEIGHT;
  const maxCount = Math.max(1, ...stats.map((stat) => stat.completed));
  const peakDate = stats.findLast((stat) => stat.completed === maxCount)?.date;
  const isDense = stats.length > MAX_WIDE_BAR_COUNT;
  const highlightedDate = selectedDate ?? today;

  const scrubGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SCRUB_ACTIVATION_DISTANCE_PT, SCRUB_ACTIVATION_DISTANCE_PT])
    .failOffsetY([-SCRUB_ACTIVATION_DISTANCE_PT, SCRUB_ACTIVATION_DISTANCE_PT])
    .onUpdate(({ x }) => {
      const stat = stats[Math.floor((x / plotWidth) * stats.length)];
      if (stat) onSelectDate(stat.date);
    });

  return (
    <View style={!isDense && styles.wideChart}>
      <GestureDetector gesture={scrubGesture} touchAction="pan-y">
        <View
          onLayout={(event) => setPlotWidth(event.nativeEvent.layout.width)}
          style={[styles.plot, { height: maxBarHeight + COUNT_LABEL_HEIGHT }]}
          testID="completions-chart"
        >
          {stats.map(({ date, completed }, index) => (
            <ChartBar
              count={completed}
              height={(completed / maxCount) * maxBarHeight}
              isCountVisible={!isDense || date === (selectedDate ?? peakDate)}
              isHighlighted={date === highlightedDate}
              isNarrow={isDense}
              key={date}
              label={`${formatDayHeading(date, today)}: ${formatCount(completed, "task")}`}
              onPress={() => onSelectDate(date === selectedDate ? null : date)}
              staggerFraction={index / stats.length}
            />
          ))}
        </View>
      </GestureDetector>
      {isDense ? (
        <DateRangeAxis dayCount={stats.length} highlightedDate={highlightedDate} today={today} />
      ) : (
        <WeekdayAxis dayCount={stats.length} highlightedDate={highlightedDate} today={today} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Cancels the space beside the outer bars, so that they align with the card's text.
  wideChart: { marginHorizontal: "-1.5%" },
  plot: { flexDirection: "row" },
});
