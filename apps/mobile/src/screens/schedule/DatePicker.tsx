import type { ReactElement } from "react";

import { getDatePart, joinDateTime, type LocalDate } from "@/lib/dates/local-date";
import { useRuntime } from "@/runtime/runtime-context";

type DatePickerProps = {
  value: LocalDate;
  minimumDate?: LocalDate;
  onConfirm: (date: LocalDate) => void;
  onCancel: () => void;
};

// Native pickers need a time. Unlike midnight, noon exists on a day with a daylight-saving change.
const REFERENCE_TIME = "12:00";

/** The system's date picker, shown for as long as it is mounted. */
export function DatePicker({
  value,
  minimumDate,
  onConfirm,
  onCancel,
}: DatePickerProps): ReactElement {
  const { Picker } = useRuntime().adapters.dateTimePicker;
  return (
    <Picker
      minimumDate={minimumDate}
      mode="date"
      onCancel={onCancel}
      onConfirm={(dateTime) => onConfirm(getDatePart(dateTime))}
      value={joinDateTime(value, REFERENCE_TIME)}
    />
  );
}
