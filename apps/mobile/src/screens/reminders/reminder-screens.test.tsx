import { act, screen } from "@testing-library/react-native";
import { useAudioPlayer } from "expo-audio";

import { createFakeNotifications } from "../../../dev/fakes/fake-notifications";
import { pressControlAndSettle } from "../../../test/interactions";
import { renderApp, renderWithRuntime } from "../../../test/render-app";
import { TASK_WITH_REMINDER, waitForReconciliation } from "../../../test/test-reminders";
import { createTestRuntime } from "../../../test/test-runtime";
import { NotificationPermissionBanner } from "./NotificationPermissionBanner";
import { ReminderSettings } from "./ReminderSettings";
import { SoundSheet } from "./SoundSheet";

afterEach(() => jest.spyOn(console, "warn").mockRestore());

test("choosing a repeat interval saves it", async () => {
  const { runtime } = await renderWithRuntime(<ReminderSettings />);

  await pressControlAndSettle("radio", "60 min");

  expect(runtime.settings.getState().nagMinutes).toBe(60);
});

test("choosing a sound without a task saves the default sound", async () => {
  const { runtime } = await renderWithRuntime(<SoundSheet />);

  await pressControlAndSettle("radio", /^Harp/);

  expect(runtime.settings.getState().soundId).toBe("harp");
});

test("pressing the selected sound plays it again", async () => {
  await renderWithRuntime(<SoundSheet />);
  const { play } = jest.mocked(useAudioPlayer).mock.results[0]?.value;
  play.mockClear();

  await pressControlAndSettle("radio", /^Chime/);

  expect(play).toHaveBeenCalledTimes(1);
});

test("choosing Default removes a task's own sound", async () => {
  const { runtime } = await renderWithRuntime(<SoundSheet taskId="dentist" />, {
    tasks: [{ id: "dentist", soundId: "harp" }],
  });

  await pressControlAndSettle("radio", /^Default/);

  expect(runtime.tasks.getTask("dentist")?.soundId).toBeNull();
});

test("the sound sheet of a deleted task offers no sound", async () => {
  await renderWithRuntime(<SoundSheet taskId="deleted" />);

  expect(screen.queryAllByRole("radio")).toEqual([]);
});

test.each([
  [{ notifications: "blocked" }, "Turn on", "openNotificationSettings"],
  [{ notifications: "requestable", promptResult: "requestable" }, "Turn on", "requestPermission"],
  [{ canScheduleExactAlarms: false }, "Allow", "openExactAlarmSettings"],
] as const)("with %j, the banner's %s button calls %s", async (state, buttonName, methodName) => {
  const notifications = createFakeNotifications(state);
  await renderWithRuntime(<NotificationPermissionBanner />, {
    adapters: { notifications },
    tasks: [TASK_WITH_REMINDER],
  });
  const method = jest.spyOn(notifications, methodName);

  await pressControlAndSettle("button", buttonName);

  expect(method).toHaveBeenCalledTimes(1);
});

test("Try again schedules the reminders that the system refused", async () => {
  jest.spyOn(console, "warn").mockImplementation();
  const notifications = createFakeNotifications();
  const scheduleRequest = jest
    .spyOn(notifications, "scheduleRequest")
    .mockRejectedValue(new Error("Refused."));
  await renderWithRuntime(<NotificationPermissionBanner />, {
    adapters: { notifications },
    tasks: [TASK_WITH_REMINDER],
    now: "2027-01-08T08:00",
  });
  await act(waitForReconciliation);
  scheduleRequest.mockRestore();

  await pressControlAndSettle("button", "Try again");

  expect(notifications.store.getState().pending).toHaveLength(13);
  expect(screen.queryByText("Some reminders couldn’t be set.")).toBeNull();
});

test("a tap from before the first render opens its task", async () => {
  jest.useFakeTimers();
  const runtime = await createTestRuntime();
  runtime.reminders.store.setState({ pendingRoute: "/task/dentist" });

  const { getUrl } = await renderApp({ runtime, tasks: [{ id: "dentist" }] });

  expect(getUrl()).toBe("/task/dentist");
});
