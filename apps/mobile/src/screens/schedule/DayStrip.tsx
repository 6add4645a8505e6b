import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SelectableCircle } from "@/components/SelectableCircle";
import { formatDate } from "@/lib/dates/format";
import { addToDate, type LocalDate } from "@/lib/dates/local-date";

const DAY_COUNT = 7;

type DayStripProps = {
  today: LocalDate;
  selectedDate: LocalDate;
  onSelect: (date: LocalDate) => void;
};

export function DayStrip({ today, selectedDate, onSelect }: DayStripProps): ReactElement {
  const dates = Array.from({ length: DAY_COUNT }, (_, index) => addToDate(today, index, "day"));
  return (
    <View aria-label="Next 7 days" role="radiogroup" style={styles.strip}>
      {dates.map((date) => (
        <SelectableCircle
          caption={date === today ? "Today" : formatDate(date, "shortWeekday")}
          isSelected={date === selectedDate}
          key={date}
          label={formatDate(date, "longDate")}
          onPress={() => onSelect(date)}
          role="radio"
          style={styles.day}
          text={formatDate(date, "day")}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: "row" },
  day: { flex: 1 },
});
