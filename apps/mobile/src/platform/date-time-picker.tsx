import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import { type ReactElement, useEffect, useEffectEvent, useState } from "react";
import { Platform, StyleSheet } from "react-native";

import type {
  DateTimePickerAdapter,
  DateTimePickerProps,
} from "@/components/date-time-picker-adapter";
import { PickerDialog } from "@/components/PickerDialog";
import { parseLocalDateTime, toLocalDateTime } from "@/lib/dates/local-date";
import { useTheme } from "@/theme";

function IosPicker({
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

// The library's component would reset the open dialog whenever one of its callback props changes.
function AndroidPicker({
  mode,
  value,
  minimumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): null {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode,
      value: parseLocalDateTime(value),
      minimumDate: minimumDate ? parseLocalDateTime(minimumDate) : undefined,
      onValueChange: (_event, date) => onConfirm(toLocalDateTime(date)),
      onDismiss: onCancel,
      onError: onCancel,
    });
  });

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

export const dateTimePicker: DateTimePickerAdapter = {
  Picker: Platform.OS === "android" ? AndroidPicker : IosPicker,
};

const styles = StyleSheet.create({
  picker: { alignSelf: "center" },
});
