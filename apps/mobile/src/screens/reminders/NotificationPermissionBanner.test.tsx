import { act, screen } from "@testing-library/react-native";

import { createFakeNotifications } from "../../../dev/fakes/fake-notifications";
import { pressControlAndSettle } from "../../../test/interactions";
import { renderWithRuntime } from "../../../test/render-app";
import { TASK_WITH_REMINDER, waitForReconciliation } from "../../../test/test-reminders";
import { NotificationPermissionBanner } from "./NotificationPermissionBanner";

afterEach(() => jest.spyOn(console, "warn").mockRestore());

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
