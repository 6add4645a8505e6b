import { render } from "@testing-library/react-native";
import { BackHandler, DeviceEventEmitter } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { KeyboardBackHandler } from "./KeyboardBackHandler";

const navigateBack = jest.fn(() => true);
BackHandler.addEventListener("hardwareBackPress", navigateBack);

beforeEach(() => navigateBack.mockClear());

function renderHandler({ isKeyboardVisible }: { isKeyboardVisible: boolean }) {
  jest.mocked(useKeyboardState).mockReturnValue(isKeyboardVisible);
  render(<KeyboardBackHandler />);
}

function pressBack() {
  DeviceEventEmitter.emit("hardwareBackPress");
}

test("Back does not navigate while the keyboard is visible", () => {
  renderHandler({ isKeyboardVisible: true });
  pressBack();
  expect(navigateBack).not.toHaveBeenCalled();
});

test("a second Back navigates even if the keyboard has not hidden", () => {
  renderHandler({ isKeyboardVisible: true });
  pressBack();
  pressBack();
  expect(navigateBack).toHaveBeenCalledTimes(1);
});

test("Back navigates while the keyboard is hidden", () => {
  renderHandler({ isKeyboardVisible: false });
  pressBack();
  expect(navigateBack).toHaveBeenCalledTimes(1);
});
