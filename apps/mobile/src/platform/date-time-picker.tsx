import type { ReactElement } from "react";
import { Platform } from "react-native";

import type {
  DateTimePickerAdapter,
  DateTimePickerProps,
} from "@/components/date-time-picker-adapter";

import { AndroidDateTimePicker } from "./AndroidDateTimePicker";
import { IosDateTimePicker } from "./IosDateTimePicker";

// Selecting at render time keeps the picker library out of the launch.
function Picker(props: DateTimePickerProps): ReactElement {
  if (Platform.OS === "android") return <AndroidDateTimePicker {...props} />;
  return <IosDateTimePicker {...props} />;
}

export const dateTimePicker: DateTimePickerAdapter = { Picker };
