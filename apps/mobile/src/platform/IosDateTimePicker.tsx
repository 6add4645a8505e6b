import NativeDateTimePicker from "@react-native-community/datetimepicker";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import type { DateTimePickerProps } from "@/components/date-time-picker-adapter";
import { PickerDialog } from "@/components/PickerDialog";
import { parseLocalDateTime, toLocalDateTime } from "@/lib/dates/local-date";
import { useTheme } from "@/theme";

export function IosDateTimePicker({
  mode,
  value,
  minimumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const { colors, colorScheme } = useTheme();
  const [selection, setSelection] = useState(() => parseLocalDateTime(value));
  return (
    <PickerDialog
      mode={mode}
      onCancel={onCancel}
      onConfirm={() => onConfirm(toLocalDateTime(selection))}
    >
      <NativeDateTimePicker
        accentColor={colors.primary}
        display={mode === "date" ? "inline" : "spinner"}
        minimumDate={minimumDate ? parseLocalDateTime(minimumDate) : undefined}
        mode={mode}
        onValueChange={(_event, date) => setSelection(date)}
        style={styles.picker}
        themeVariant={colorScheme}
        value={selection}
      />
    </PickerDialog>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: "center" },
});
