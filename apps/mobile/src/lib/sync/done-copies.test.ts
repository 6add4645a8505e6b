import { openSyncedPair, relaunchDevice, syncDevices } from "../../../test/sync-device";
import { readAllRecords } from "../../../test/test-core";

/** The tablet's later edit beats the phone's completion, whose done copy remains. */
async function openPairAfterRevertedCompletion() {
  jest.useFakeTimers({ now: new Date("2027-01-31T09:00") });
  const { phone, tablet } = await openSyncedPair([
    { id: "task", dueAt: "2027-01-31T00:00", repeatRule: { freq: "daily" } },
  ]);
  phone.taskActions.completeTask("task");
  jest.setSystemTime(new Date("2027-02-01T09:00"));
  tablet.taskActions.renameTask("task", "Edited");
  await syncDevices(phone, tablet, phone);
  return { phone: await relaunchDevice(phone), tablet };
}

test("completing an occurrence again after a relaunch replaces its done copy", async () => {
  const { phone, tablet } = await openPairAfterRevertedCompletion();

  phone.taskActions.completeTask("task");
  await syncDevices(phone, tablet);

  for (const device of [await relaunchDevice(phone), tablet]) {
    const { archivedTasks } = await readAllRecords(device);
    expect([...archivedTasks.values()]).toMatchObject([{ title: "Edited" }]);
  }
});

test("launch stops loading the archive once completionCount reaches the number of done copies", async () => {
  const { phone } = await openPairAfterRevertedCompletion();

  phone.taskActions.completeTask("task");
  const relaunchedPhone = await relaunchDevice(phone);

  expect(relaunchedPhone.tasks.store.getState().isArchiveLoaded).toBe(false);
});
