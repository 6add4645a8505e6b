import { ALEX, MAYA, type FakeSharingServer } from "../../../test/fake-sharing-server";
import { readTestFile } from "../../../test/import-files";
import {
  delegateNewTask,
  deliverUpdates,
  listRequestBodies,
  relaunchDevice,
  setUpPendingShare,
  signInDevice,
  waitForConnection,
} from "../../../test/sharing-device";
import { createExportFile } from "../import-export/export-data";
import { applyImport } from "../import-export/merge-import";

/** The backup holds a share that was pending, and was declined afterwards. */
async function setUpStaleBackup() {
  const { server, sender, recipient, shareId, sentTaskId } = await setUpPendingShare();
  const { name, text } = await createExportFile(sender, "backup");
  recipient.sharing.inbox.declineShare(shareId);
  await deliverUpdates();
  return { server, sentTaskId, backup: await readTestFile(name, text) };
}

/** The relaunch purges the shares that closed more than 30 days before `localTime`. */
async function launchSignedInDevice(server: FakeSharingServer, localTime: string) {
  jest.setSystemTime(new Date(localTime));
  const device = await relaunchDevice(await signInDevice(server, ALEX));
  await waitForConnection();
  return device;
}

test("an imported task gets the status of a share that closed over 30 days ago", async () => {
  const { server, sentTaskId, backup } = await setUpStaleBackup();
  const device = await launchSignedInDevice(server, "2027-02-10T09:00");

  await applyImport(device, backup);
  await deliverUpdates();

  expect(device.tasks.getTask(sentTaskId)).toMatchObject({
    state: "collected",
    share: { status: "declined" },
  });
});

test("an import during a fetch also gets the status of an old share", async () => {
  const { server, sentTaskId, backup } = await setUpStaleBackup();
  const device = await launchSignedInDevice(server, "2027-02-10T09:00");
  delegateNewTask(device, MAYA);
  await deliverUpdates();
  device.network.fault = async (forwardRequest) => {
    device.network.fault = null;
    await applyImport(device, backup);
    return forwardRequest();
  };

  await deliverUpdates(device);

  expect(device.tasks.getTask(sentTaskId)?.share?.status).toBe("declined");
});

test("importing a task whose share is cached causes no fetch", async () => {
  const { server, backup } = await setUpStaleBackup();
  const device = await launchSignedInDevice(server, "2027-01-10T09:00");
  const fetchCount = listRequestBodies(server, "GET /shares").length;

  await applyImport(device, backup);
  await deliverUpdates();

  expect(listRequestBodies(server, "GET /shares")).toHaveLength(fetchCount);
});
