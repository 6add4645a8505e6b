import fc from "fast-check";

import type { Share } from "@/api/types";

import { ALEX, createErrorResponse, MAYA, VALID_CODE } from "../../../../test/fake-sharing-server";
import {
  countQueueEntries,
  delegateNewTask,
  loseRequest,
  loseResponse,
  relaunchDevice,
  setUpParticipants,
  type Fault,
  type SharingDevice,
} from "../../../../test/sharing-device";
import { MINUTE_MS } from "../../dates/local-date";
import type { Task } from "../../tasks/model";
import { isOpen } from "../../tasks/queries";
import { findSharedTask } from "../shared-tasks";

const RESPONSE_DELAY_MS = 1500;

const FAULTS = {
  none: (forwardRequest) => forwardRequest(),
  loseRequest,
  loseResponse,
  unavailable: async () => createErrorResponse(503, "service_unavailable"),
  rateLimited: async () => createErrorResponse(429, "rate_limited"),
  notAuthenticated: async () => createErrorResponse(401, "not_authenticated"),
  // Leaves time for an edit or a relaunch while the request is in flight.
  async delayResponse(forwardRequest) {
    const response = await forwardRequest();
    return new Promise((resolve) => setTimeout(() => resolve(response), RESPONSE_DELAY_MS));
  },
} satisfies Record<string, Fault>;

type Action = (device: SharingDevice, index: number) => unknown;

function selectId(records: readonly { id: string }[], index: number): string {
  return records[index % records.length]?.id ?? "";
}

const selectTaskId = ({ tasks }: SharingDevice, index: number) =>
  selectId(tasks.store.getState().orderedTasks, index);
const selectInboxId = ({ sharing }: SharingDevice, index: number) =>
  selectId(sharing.inbox.store.getState().shares, index);

const ACTIONS = {
  accept: (device, index) => device.sharing.inbox.acceptShare(selectInboxId(device, index)),
  decline: (device, index) => device.sharing.inbox.declineShare(selectInboxId(device, index)),
  rename: (device, index) =>
    device.taskActions.renameTask(selectTaskId(device, index), `Title ${index}`),
  complete: (device, index) => device.taskActions.completeTask(selectTaskId(device, index)),
  reopen: (device, index) => device.taskActions.restoreTask(selectTaskId(device, index)),
  delete: (device, index) => device.taskActions.deleteTask(selectTaskId(device, index)),
  revoke: (device, index) => device.sharing.revokeDelegation(selectTaskId(device, index)),
  clear: (device) => device.taskActions.archiveDoneTasks(),
} satisfies Record<string, Action>;

const SENDER_ACTIONS = [
  "delegate",
  "delegate",
  "delegate",
  "delegate",
  "rename",
  "rename",
  "complete",
  "reopen",
  "delete",
  "revoke",
  "clear",
  "relaunch",
] as const;
const RECIPIENT_ACTIONS = [
  "accept",
  "accept",
  "accept",
  "decline",
  "complete",
  "complete",
  "reopen",
  "reopen",
  "delete",
  "clear",
  "relaunch",
] as const;

const stepArbitrary = fc.oneof(
  fc.record({
    role: fc.constant("sender"),
    action: fc.constantFrom(...SENDER_ACTIONS),
    index: fc.nat(20),
  }),
  fc.record({
    role: fc.constant("recipient"),
    action: fc.constantFrom(...RECIPIENT_ACTIONS),
    index: fc.nat(20),
  }),
);
const faultArbitrary = fc.oneof(
  fc.constant("none"),
  fc.constantFrom(...(Object.keys(FAULTS) as (keyof typeof FAULTS)[])),
);

async function renewExpiredSession({ sharing, network }: SharingDevice) {
  const { user, isExpired } = sharing.account.store.getState();
  if (!isExpired) return;
  const { fault } = network;
  network.fault = null;
  await sharing.account.signIn(user!.email!, VALID_CODE);
  network.fault = fault;
}

function describeTask(task: Task | undefined) {
  if (!task) return "missing";
  return isOpen(task) ? task.state : "completed";
}

function expectAgreement(share: Share, sender: SharingDevice, recipient: SharingDevice) {
  const { id, status, title } = share;
  const sentTask = findSharedTask(sender.tasks, { id, accountId: ALEX.id });
  const receivedTask = findSharedTask(recipient.tasks, { id, accountId: MAYA.id });
  const inboxShare = recipient.sharing.inbox.store
    .getState()
    .shares.find((other) => other.id === id);

  expect(inboxShare).toEqual(status === "pending" ? share : undefined);
  for (const task of [sentTask, receivedTask]) {
    if (task && task.state !== "archived") expect(task.share.status).toBe(status);
  }
  if (status === "pending" || status === "accepted") {
    expect(sentTask).toMatchObject({ state: "delegated", title });
  }
  if (status === "declined" || status === "cancelled") {
    expect(describeTask(sentTask)).not.toBe("delegated");
  }
  if (status === "pending" || status === "declined") expect(receivedTask).toBeUndefined();
  if (status === "accepted") expect(receivedTask).toMatchObject({ state: "collected", title });
  if (status === "done") expect(["completed", "missing"]).toContain(describeTask(receivedTask));
}

test("under faults, each delegation ends as one share on which both sides agree", async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 80, size: "max" }),
    fc.array(faultArbitrary, { minLength: 20, maxLength: 60 }),
    async (steps, faultNames) => {
      const { server, ...devices } = await setUpParticipants();
      let requestCount = 0;
      const injectFault: Fault = (...parameters) => {
        const fault: Fault = FAULTS[faultNames[requestCount++ % faultNames.length]!];
        return fault(...parameters);
      };
      devices.sender.network.fault = injectFault;
      devices.recipient.network.fault = injectFault;
      const delegatedShareIds: unknown[] = [];

      for (const { role, action, index } of steps) {
        const device = devices[role];
        await renewExpiredSession(device);
        if (action === "relaunch") devices[role] = await relaunchDevice(device);
        else if (action === "delegate") {
          delegatedShareIds.push(
            device.tasks.getTask(delegateNewTask(device, MAYA))?.remoteShareId,
          );
        } else ACTIONS[action](device, index);
        void devices[role].sharing.refreshShares();
        await jest.advanceTimersByTimeAsync(index * 100);
      }

      for (const device of Object.values(devices)) device.network.fault = null;
      await jest.advanceTimersByTimeAsync(RESPONSE_DELAY_MS);
      for (const device of Object.values(devices)) await renewExpiredSession(device);
      await jest.advanceTimersByTimeAsync(4 * MINUTE_MS);

      const { sender, recipient } = devices;
      const delegatedTasks = sender.tasks.store
        .getState()
        .orderedTasks.filter((task) => task.state === "delegated");
      expect([countQueueEntries(sender), countQueueEntries(recipient)]).toEqual([0, 0]);
      expect(delegatedShareIds).toEqual(expect.arrayContaining([...server.shares.keys()]));
      expect([...server.shares.keys()]).toEqual(
        expect.arrayContaining(delegatedTasks.map((task) => task.remoteShareId)),
      );
      for (const share of server.shares.values()) expectAgreement(share, sender, recipient);
      sender.stop();
      recipient.stop();
    },
  );

  await fc.assert(property, { numRuns: 30, endOnFailure: true });
});
