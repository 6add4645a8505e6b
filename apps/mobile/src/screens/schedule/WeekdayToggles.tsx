import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { CardSeparator } from "@/components/CardSeparator";
import { SelectableCircle } from "@/components/SelectableCircle";
import { spacing } from "@/theme";

import { formatWeekday, WEEKDAYS_FROM_MONDAY } from "./weekdays";

type WeekdayTogglesProps = { selectedWeekdays: number[]; onChange: (weekdays: number[]) => void };

/** The last selected weekday cannot be turned off. */
export function WeekdayToggles({ selectedWeekdays, onChange }: WeekdayTogglesProps): ReactElement {
  function toggleWeekday(weekday: number): void {
    if (!selectedWeekdays.includes(weekday)) onChange([...selectedWeekdays, weekday]);
    else if (selectedWeekdays.length > 1)
      onChange(selectedWeekdays.filter((selected) => selected !== weekday));
  }

  return (
    <View style={styles.row}>
      <CardSeparator inset={spacing.lg} />
      {WEEKDAYS_FROM_MONDAY.map((weekday) => (
        <SelectableCircle
          isSelected={selectedWeekdays.includes(weekday)}
          key={weekday}
          label={formatWeekday(weekday, "weekday")}
          onPress={() => toggleWeekday(weekday)}
          role="checkbox"
          style={styles.toggle}
          text={formatWeekday(weekday, "narrowWeekday")}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
  toggle: { flex: 1 },
});
