import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { SelectableCircle } from "@/components/SelectableCircle";

import { formatWeekday, WEEKDAYS_FROM_MONDAY } from "./weekdays";
import { WeekRow } from "./WeekRow";

type WeekdayTogglesProps = { selectedWeekdays: number[]; onChange: (weekdays: number[]) => void };

/** The last selected weekday cannot be turned off. */
export function WeekdayToggles({ selectedWeekdays, onChange }: WeekdayTogglesProps): ReactElement {
  function toggleWeekday(weekday: number): void {
    if (!selectedWeekdays.includes(weekday)) onChange([...selectedWeekdays, weekday]);
    else if (selectedWeekdays.length > 1)
      onChange(selectedWeekdays.filter((selected) => selected !== weekday));
  }

  return (
    <WeekRow>
      {WEEKDAYS_FROM_MONDAY.map((weekday) => (
        <SelectableCircle
          isSelected={selectedWeekdays.includes(weekday)}
          key={weekday}
          label={formatWeekday(weekday, "weekday")}
          onPress={() => toggleWeekday(weekday)}
          role="checkbox"
          style={styles.toggle}
          text={formatWeekday(weekday, "narrowWeekday")}
          unselectedColor="fill"
        />
      ))}
    </WeekRow>
  );
}

const styles = StyleSheet.create({
  toggle: { flex: 1 },
});
