import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { dateTimePicker } from "./date-time-picker";

jest.mock("@react-native-community/datetimepicker", () => {
  const { View } = jest.requireActual("react-native");
  return {
    __esModule: true,
    default: (props: object) => <View testID="ios-picker" {...props} />,
    DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
  };
});

function getAndroidDialogOptions() {
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];
}

function confirmNativePicker(date: Date) {
  const event = { nativeEvent: { timestamp: date.getTime(), utcOffset: -300 } };
  if (Platform.OS === "android") return getAndroidDialogOptions()?.onValueChange?.(event, date);
  fireEvent(screen.getByTestId("ios-picker"), "valueChange", event, date);
  fireEvent.press(screen.getByRole("button", { name: "Done" }));
}

function cancelNativePicker() {
  if (Platform.OS === "android") return getAndroidDialogOptions()?.onDismiss?.();
  fireEvent.press(screen.getByRole("button", { name: "Cancel" }));
}

function renderPicker() {
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(<dateTimePicker.Picker mode="time" value="2027-01-12T09:00" {...callbacks} />);
  return callbacks;
}

test("the native picker opens at the value in the device's time zone", () => {
  renderPicker();
  const options =
    Platform.OS === "android" ? getAndroidDialogOptions() : screen.getByTestId("ios-picker").props;
  expect(options).toMatchObject({ mode: "time", value: new Date("2027-01-12T14:00:00Z") });
});

test("a confirmed instant is reported as a wall-clock value", () => {
  const { onConfirm } = renderPicker();
  confirmNativePicker(new Date("2027-01-13T04:30:00Z"));
  expect(onConfirm.mock.calls).toEqual([["2027-01-12T23:30"]]);
});

test("cancelling reports no value", () => {
  const { onConfirm, onCancel } = renderPicker();
  cancelNativePicker();
  expect(onCancel).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});
