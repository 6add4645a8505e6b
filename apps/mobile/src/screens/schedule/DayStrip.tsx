import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { SelectableCircle } from "@/components/SelectableCircle";
import { formatDate } from "@/lib/dates/format";
import { addToDate, type LocalDate } from "@/lib/dates/local-date";
import { useIsLargeText } from "@/theme";

import { WeekRow } from "./WeekRow";

const DAY_COUNT = 7;

type DayStripProps = {
  today: LocalDate;
  selectedDate: LocalDate;
  onSelect: (date: LocalDate) => void;
};

export function DayStrip({ today, selectedDate, onSelect }: DayStripProps): ReactElement {
  const isLargeText = useIsLargeText();
  const dates = Array.from({ length: DAY_COUNT }, (_, index) => addToDate(today, index, "day"));
  return (
    <WeekRow aria-label="Next 7 days" role="radiogroup">
      {dates.map((date) => (
        <SelectableCircle
          caption={date === today && !isLargeText ? "Today" : formatDate(date, "shortWeekday")}
          isSelected={date === selectedDate}
          key={date}
          label={formatDate(date, "longDate")}
          onPress={() => onSelect(date)}
          role="radio"
          style={styles.day}
          text={formatDate(date, "day")}
        />
      ))}
    </WeekRow>
  );
}

const styles = StyleSheet.create({
  day: { flex: 1 },
});
