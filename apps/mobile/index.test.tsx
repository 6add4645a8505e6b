import { nativeModules } from "./test/native-notification-modules";
import { nativeStorage } from "./test/native-storage-module";

import { act, render, screen } from "@testing-library/react-native";
import { AppRegistry, NativeModules } from "react-native";

import { openCore } from "@/lib/core";

import { pressButton, submitText } from "./test/list-screen";
import { listActiveTitles } from "./test/test-core";

jest.mock("@/AppRoot", () => jest.requireActual("./test/TestAppRoot"));

const registerComponent = jest.spyOn(AppRegistry, "registerComponent");
const backgroundTaskModule = { getStatusAsync: jest.fn(), registerTaskAsync: jest.fn() };

beforeAll(async () => {
  jest.useFakeTimers({ now: new Date("2027-01-08T09:41") });
  Object.assign(nativeModules.ExpoTaskManager, { isTaskRegisteredAsync: async () => false });
  Object.assign(globalThis.expo.modules, {
    ExpoBackgroundTask: backgroundTaskModule,
    ExpoContactsNext: { Contact: class {} },
  });
  Object.assign(NativeModules, {
    AndroidWidget: { getWidgetInfo: async () => [] },
    RNCDatePicker: {},
    RNCTimePicker: {},
    RNCMaterialDatePicker: {},
    RNCMaterialTimePicker: {},
  });
  jest.requireActual("./index");
  await jest.advanceTimersByTimeAsync(0);
});

test("the notification task is registered without a UI", () => {
  expect(nativeModules.ExpoBackgroundNotificationTasksModule.registerTaskAsync).toHaveBeenCalled();
});

test("the background refresh is registered without a UI", () => {
  expect(backgroundTaskModule.registerTaskAsync).toHaveBeenCalled();
});

test("a task added in the registered root component is saved through AsyncStorage", async () => {
  const [, getRootComponent] = registerComponent.mock.calls.find(([name]) => name === "main")!;
  const App = getRootComponent();
  render(<App />);
  await screen.findByLabelText("Add a task");

  pressButton("Add a task");
  submitText("New task", "Buy stamps");
  await act(() => jest.advanceTimersByTimeAsync(0));

  expect(listActiveTitles(await openCore(nativeStorage))).toEqual(["Buy stamps"]);
});
