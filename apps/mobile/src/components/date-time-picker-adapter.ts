import type { ComponentType } from "react";

import type { LocalDate, LocalDateTime } from "@/lib/dates/local-date";

export type DateTimePickerProps = {
  /** The part of `value` that the user can change. */
  mode: "date" | "time";
  value: LocalDateTime;
  minimumDate?: LocalDate;
  onConfirm: (value: LocalDateTime) => void;
  onCancel: () => void;
};

export type DateTimePickerAdapter = {
  /** A modal picker, shown for as long as it is mounted. */
  Picker: ComponentType<DateTimePickerProps>;
};
