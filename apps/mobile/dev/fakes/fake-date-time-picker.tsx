// SEAM(design)
import type { DateTimePickerAdapter } from "@/components/date-time-picker-adapter";

export const fakeDateTimePicker: DateTimePickerAdapter = {};
