import { expireChangeTokens, getZone, writeRemoteRecord } from "../../../test/fake-sync-store";
import { openSyncedPair, relaunchDevice, syncDevices } from "../../../test/sync-device";
import { listActiveTitles, seedTasks } from "../../../test/test-core";
import { decodePayload } from "./payload";

const updatedAt = "2027-01-08T14:00:00.000Z";
const NEWER_PAYLOAD = '{"version":2,"record":{"id":"task"}}';

// Every later release must still read these.
const VERSION_1_RECORDS = [
  {
    type: "task",
    id: "task",
    updatedAt,
    title: "Water the plants",
    note: null,
    state: "scheduled",
    previousState: null,
    dueAt: "2027-01-09T00:00",
    hasTime: false,
    reminderOn: true,
    soundId: null,
    snoozedUntil: null,
    delegateId: null,
    sortIndex: -1,
    completionCount: 0,
    occurrenceOf: null,
    createdAt: updatedAt,
    completedAt: null,
    remoteShareId: null,
    share: null,
  },
  { type: "subtask", id: "fern", taskId: "task", updatedAt, title: "Fern", done: false, order: 0 },
  {
    type: "repeatRule",
    id: "rule",
    taskId: "task",
    updatedAt,
    freq: "weekly",
    interval: 1,
    weekdays: [6],
    endsAt: null,
    anchorAt: "2027-01-09T00:00",
    anchorHasTime: false,
  },
  {
    type: "person",
    id: "maya",
    updatedAt,
    displayName: "Maya",
    contactRef: null,
    phoneE164: null,
    email: "maya@example.com",
    remoteUserId: null,
  },
  {
    type: "tombstone",
    id: "cactus",
    recordType: "subtask",
    taskId: "task",
    remoteShareId: null,
    deletedAt: updatedAt,
    taskDeletedAt: null,
  },
];

beforeEach(() => jest.useFakeTimers({ now: new Date("2027-01-08T09:00") }));

test.each(VERSION_1_RECORDS)("a $type record of format version 1 is readable", (record) => {
  expect(decodePayload(record.id, JSON.stringify({ version: 1, record }))).toEqual({ record });
});

test.each([
  ["no content", ""],
  ["truncated JSON", '{"version":1,"rec'],
  ["no version", "null"],
  ["an unknown type", '{"version":1,"record":{"id":"task","type":"project"}}'],
  [
    "an impossible date",
    JSON.stringify({ version: 1, record: { ...VERSION_1_RECORDS[0], dueAt: "2027-02-31T00:00" } }),
  ],
  ["another record's id", JSON.stringify({ version: 1, record: VERSION_1_RECORDS[1] })],
])("a payload with %s is invalid", (_, payload) => {
  expect(decodePayload("task", payload)).toEqual({ skipReason: "invalid" });
});

test("a payload with a higher version has a newer format", () => {
  expect(decodePayload("task", NEWER_PAYLOAD)).toEqual({ skipReason: "newer-format" });
});

test("an invalid record does not stop the records after it", async () => {
  const { account, phone, tablet } = await openSyncedPair();
  writeRemoteRecord(account, "invalid", "{");

  seedTasks(phone, [{ title: "Valid" }]);
  await syncDevices(phone, tablet);

  expect(listActiveTitles(tablet)).toEqual(["Valid"]);
});

test("a local edit never overwrites a skipped record, even after a relaunch", async () => {
  const { account, phone } = await openSyncedPair([{ id: "task" }]);
  writeRemoteRecord(account, "task", NEWER_PAYLOAD);
  await syncDevices(phone);

  phone.taskActions.renameTask("task", "Edited");
  await syncDevices(await relaunchDevice(phone));

  expect(getZone(account).records.get("task")?.payload).toBe(NEWER_PAYLOAD);
});

test("a skipped record that replaced a tombstone is never purged", async () => {
  const { account, phone } = await openSyncedPair([{ id: "task" }]);
  phone.taskActions.deleteTask("task");
  await syncDevices(phone);
  writeRemoteRecord(account, "task", NEWER_PAYLOAD);

  jest.setSystemTime(new Date("2027-02-12T09:00"));
  await syncDevices(phone);

  expect(getZone(account).records.get("task")?.payload).toBe(NEWER_PAYLOAD);
});

test("a refetch keeps the local version of a skipped record", async () => {
  const { account, phone } = await openSyncedPair([{ id: "task", title: "Kept" }]);
  writeRemoteRecord(account, "task", "{");

  expireChangeTokens(account);
  await syncDevices(phone);

  expect(listActiveTitles(phone)).toEqual(["Kept"]);
});

test("a withheld edit uploads once the server's record is readable again", async () => {
  const { account, phone, tablet } = await openSyncedPair([{ id: "task" }]);
  writeRemoteRecord(account, "task", "{");
  phone.taskActions.renameTask("task", "Edited");
  await syncDevices(phone);

  writeRemoteRecord(account, "task", JSON.stringify({ version: 1, record: VERSION_1_RECORDS[0] }));
  await syncDevices(phone, tablet);

  expect(listActiveTitles(tablet)).toEqual(["Edited"]);
});
