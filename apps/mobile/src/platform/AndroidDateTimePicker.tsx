import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent } from "react";

import type { DateTimePickerProps } from "@/components/date-time-picker-adapter";
import { parseLocalDateTime, toLocalDateTime } from "@/lib/dates/local-date";

// The library's component would reset the open dialog whenever one of its callback props changes.
export function AndroidDateTimePicker({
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
