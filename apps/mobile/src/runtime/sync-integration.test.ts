import { createFakeNotifications } from "../../dev/fakes/fake-notifications";
import { createFakeWidget } from "../../dev/fakes/fake-widget";
import type { TaskSeed } from "../../test/factories";
import { createFakeAccount, createFakeSyncStore } from "../../test/fake-sync-store";
import { refreshDevices } from "../../test/sync-device";
import { readAllRecords, seedTasks } from "../../test/test-core";
import { TASK_WITH_REMINDER } from "../../test/test-reminders";
import { createTestRuntime } from "../../test/test-runtime";

beforeEach(() => jest.useFakeTimers({ now: new Date("2027-01-08T08:00") }));

async function launchSyncedPair(seeds: TaskSeed[]) {
  const account = createFakeAccount();
  async function launchDevice() {
    const adapters = {
      syncStore: createFakeSyncStore(account),
      notifications: createFakeNotifications(),
      widget: createFakeWidget(),
    };
    return { ...(await createTestRuntime(adapters)), ...adapters };
  }

  const phone = await launchDevice();
  const tablet = await launchDevice();
  seedTasks(phone, seeds);
  await refreshDevices(phone, tablet);
  return { phone, tablet };
}

test("syncing a completion removes the task's pending and displayed notifications", async () => {
  const { phone, tablet } = await launchSyncedPair([TASK_WITH_REMINDER]);
  jest.setSystemTime(new Date("2027-01-08T09:07"));
  expect(tablet.notifications.getDisplayedNotifications()).toHaveLength(1);
  phone.taskActions.completeTask(TASK_WITH_REMINDER.id);
  await phone.flushPendingWrites();

  jest.setSystemTime(new Date("2027-01-08T09:08"));
  await refreshDevices(tablet);

  expect(tablet.notifications.store.getState()).toMatchObject({ pending: [], displayed: [] });
});

test("Done on a notification is uploaded before the headless task returns", async () => {
  const { phone } = await launchSyncedPair([TASK_WITH_REMINDER]);
  phone.syncStore.savedIds = [];
  jest.setSystemTime(new Date("2027-01-08T09:07"));

  const [notification] = phone.notifications.getDisplayedNotifications();
  phone.notifications.pressAction(notification?.id ?? "", "done");
  await phone.flushPendingWrites();

  expect(phone.syncStore.savedIds).toEqual([TASK_WITH_REMINDER.id]);
});

test("one occurrence completed on two devices gives one task, one done copy and a count of 1", async () => {
  const { phone, tablet } = await launchSyncedPair([
    { id: "task", dueAt: "2027-01-08T00:00", repeatRule: { freq: "daily" } },
  ]);
  phone.taskActions.completeTask("task");
  jest.setSystemTime(new Date("2027-01-08T08:30"));
  tablet.taskActions.completeTask("task");

  await refreshDevices(phone, tablet, phone);

  for (const device of [phone, tablet]) {
    const { orderedTasks, archivedTasks } = await readAllRecords(device);
    expect(orderedTasks).toMatchObject([{ dueAt: "2027-01-09T00:00" }]);
    expect(archivedTasks.size).toBe(1);
    expect(device.statistics.store.getState().dailyStats["2027-01-08"]?.completed).toBe(1);
  }
});

test("the widget shows a task that a background refresh has merged", async () => {
  const { tablet } = await launchSyncedPair([{ title: "Pay rent", dueAt: "2027-01-08T00:00" }]);

  expect(JSON.stringify(tablet.widget.snapshot)).toContain("Pay rent");
});

test("a background refresh ends within 20 seconds if iCloud does not answer", async () => {
  const { phone } = await launchSyncedPair([]);
  phone.syncStore.onRequest = () => new Promise(() => undefined);
  const onEnd = jest.fn();

  void phone.refreshInBackground().then(onEnd);
  await jest.advanceTimersByTimeAsync(20_000);

  expect(onEnd).toHaveBeenCalled();
});
