import type { Share } from "@/api/types";
import { SEND_DELAY_MS } from "@/lib/sharing/connection";
import { getReceivedTaskId } from "@/lib/sharing/merge-share";
import type { Recipient } from "@/lib/sharing/people/recipients";
import { LAUNCH_CONNECTION_DELAY_MS } from "@/lib/sharing/sharing";
import type { AppRuntime } from "@/runtime/app-runtime";
import type { PlatformAdapters } from "@/runtime/platform-adapters";

import { createFakeNotifications, type FakeNotifications } from "../dev/fakes/fake-notifications";
import { buildTask, type TaskSeed } from "./factories";
import {
  ALEX,
  createFakeSharingServer,
  MAYA,
  VALID_CODE,
  type FakeSharingServer,
} from "./fake-sharing-server";
import { createFakeStorage, type FakeStorage } from "./fake-storage";
import { createTestRuntime } from "./test-runtime";
import { createTestSharingAdapters, createTestTransport } from "./test-sharing-adapters";

/** Replaces a request's outcome. `forwardRequest` delivers the request to the server. */
export type Fault = (
  forwardRequest: () => Promise<Response>,
  request: Request,
) => Promise<Response>;

export type SharingDevice = AppRuntime & {
  network: { fault: Fault | null };
  notifications: FakeNotifications;
};

export const loseRequest: Fault = () => Promise.reject(new TypeError("Network request failed"));

export const loseResponse: Fault = async (forwardRequest, request) => {
  await forwardRequest();
  return loseRequest(forwardRequest, request);
};

/** Applies `fault` only to requests that create or change a share. */
export function limitToShareWrites(fault: Fault): Fault {
  return (forwardRequest, request) =>
    request.method !== "GET" && request.url.includes("/shares")
      ? fault(forwardRequest, request)
      : forwardRequest();
}

/** Starts the whole app and signs it in. Requires Jest's fake timers. */
export async function signInDevice(
  server: FakeSharingServer,
  user: { email: string },
  adapters: Partial<PlatformAdapters> = {},
): Promise<SharingDevice> {
  const network: SharingDevice["network"] = { fault: null };
  const transport = createTestTransport((request) => {
    const forwardRequest = (): Promise<Response> => server.handleRequest(request);
    return network.fault ? network.fault(forwardRequest, request) : forwardRequest();
  });
  const notifications = createFakeNotifications();
  const runtime = await createTestRuntime({
    notifications,
    sharing: createTestSharingAdapters({ transport }),
    ...adapters,
  });
  await runtime.sharing.account.signIn(user.email, VALID_CODE);
  await runtime.sharing.refreshShares();
  return { ...runtime, network, notifications };
}

/** The new app gets a copy of the storage, because a late response can still make the old one write. */
export async function relaunchDevice(device: SharingDevice): Promise<SharingDevice> {
  await device.database.flushWrites();
  device.stop();
  const storage = createFakeStorage((device.adapters.storage as FakeStorage).values);
  return { ...device, ...(await createTestRuntime({ ...device.adapters, storage })) };
}

/** Lets a relaunched device connect. */
export async function waitForConnection(): Promise<void> {
  await jest.advanceTimersByTimeAsync(LAUNCH_CONNECTION_DELAY_MS);
}

/** Lets every running device send what it has queued, then makes `devices` fetch. */
export async function deliverUpdates(...devices: SharingDevice[]): Promise<void> {
  await jest.advanceTimersByTimeAsync(SEND_DELAY_MS);
  for (const device of devices) await device.sharing.refreshShares();
  await jest.advanceTimersByTimeAsync(SEND_DELAY_MS);
}

export function toTestRecipient({
  displayName,
  email,
}: {
  displayName: string;
  email: string;
}): Recipient {
  return { displayName, contactRef: null, identifiers: [email] };
}

/** Returns the new task's id. */
export function delegateNewTask(
  sender: AppRuntime,
  user: { displayName: string; email: string },
  seed: TaskSeed = {},
): string {
  const task = buildTask({ title: "Book the venue", ...seed });
  sender.tasks.commitEdit({ tasks: [task] });
  sender.sharing.delegateTask(task.id, toTestRecipient(user));
  return task.id;
}

export function listInboxTitles(device: SharingDevice): string[] {
  return device.sharing.inbox.store.getState().shares.map((share) => share.title);
}

export function listNotificationTitles(device: SharingDevice): string[] {
  device.notifications.deliverDueRequests();
  return device.notifications.store.getState().deliveryLog.map(({ title }) => title);
}

export function countQueueEntries(device: SharingDevice): number {
  return device.sharing.queue.store.getState().records.size;
}

export function listRequestBodies(server: FakeSharingServer, route: string): unknown[] {
  return server.requests.filter((request) => request.route === route).map(({ body }) => body);
}

export function getOnlyShare(server: FakeSharingServer): Share {
  const [share, ...otherShares] = server.shares.values();
  if (!share || otherShares.length > 0) {
    throw new Error(`Expected 1 share, found ${server.shares.size}.`);
  }
  return share;
}

type Participants = { server: FakeSharingServer; sender: SharingDevice; recipient: SharingDevice };
type SentTask = Participants & { shareId: string; sentTaskId: string; receivedTaskId: string };

/** Signs in Alex as the sender and Maya as the recipient, on Friday 2027-01-08 at 09:41. */
export async function setUpParticipants(): Promise<Participants> {
  jest.useFakeTimers({ now: new Date("2027-01-08T09:41") });
  const server = createFakeSharingServer();
  return {
    server,
    sender: await signInDevice(server, ALEX),
    recipient: await signInDevice(server, MAYA),
  };
}

export async function setUpPendingShare(seed: TaskSeed = {}): Promise<SentTask> {
  const participants = await setUpParticipants();
  const sentTaskId = delegateNewTask(participants.sender, MAYA, seed);
  await deliverUpdates(participants.recipient);
  const shareId = getOnlyShare(participants.server).id;
  return { ...participants, shareId, sentTaskId, receivedTaskId: getReceivedTaskId(shareId) };
}

export async function setUpAcceptedShare(seed: TaskSeed = {}): Promise<SentTask> {
  const sentTask = await setUpPendingShare(seed);
  sentTask.recipient.sharing.inbox.acceptShare(sentTask.shareId);
  await deliverUpdates(sentTask.sender);
  return sentTask;
}
