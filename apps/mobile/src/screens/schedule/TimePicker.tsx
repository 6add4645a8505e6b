import type { ReactElement } from "react";

import { getTimePart, joinDateTime, type LocalTime } from "@/lib/dates/local-date";
import { useRuntime } from "@/runtime/runtime-context";

type TimePickerProps = {
  value: LocalTime;
  onConfirm: (time: LocalTime) => void;
  onCancel: () => void;
};

// Native pickers need a full date. This one has no daylight-saving change, so every time exists.
const REFERENCE_DATE = "2024-01-10";

/** The system's time picker, shown for as long as it is mounted. */
export function TimePicker({ value, onConfirm, onCancel }: TimePickerProps): ReactElement {
  const { Picker } = useRuntime().adapters.dateTimePicker;
  return (
    <Picker
      mode="time"
      onCancel={onCancel}
      onConfirm={(dateTime) => onConfirm(getTimePart(dateTime))}
      value={joinDateTime(REFERENCE_DATE, value)}
    />
  );
}
