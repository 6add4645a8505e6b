import { buildPerson } from "../../../test/factories";
import { createFakeAccount } from "../../../test/fake-sync-store";
import { openDevice, openSyncedPair, relaunchDevice, syncDevices } from "../../../test/sync-device";
import { listActiveTitles, readAllRecords } from "../../../test/test-core";

beforeEach(() => jest.useFakeTimers({ now: new Date("2027-01-08T09:00") }));

test("a task arrives on the other device with its subtasks and its repeat rule", async () => {
  const { phone, tablet } = await openSyncedPair([
    { id: "task", subtasks: [{ title: "A" }, { title: "B" }], repeatRule: { freq: "daily" } },
  ]);

  expect(tablet.tasks.getTask("task")).toEqual(phone.tasks.getTask("task"));
});

test("a person arrives on the other device", async () => {
  const { phone, tablet } = await openSyncedPair();
  const person = buildPerson({ id: "maya", displayName: "Maya" });

  phone.tasks.commitEdit({ people: [person] });
  await syncDevices(phone, tablet);

  expect(tablet.tasks.store.getState().people.get("maya")).toEqual({
    ...person,
    updatedAt: "2027-01-08T14:00:00.001Z",
  });
});

test("the first sync keeps the tasks of both devices", async () => {
  const account = createFakeAccount();
  const phone = await openDevice(account, [{ title: "From the phone", sortIndex: 0 }]);
  const tablet = await openDevice(account, [{ title: "From the tablet", sortIndex: 1 }]);

  await syncDevices(phone, tablet, phone);

  expect(listActiveTitles(phone)).toEqual(["From the phone", "From the tablet"]);
  expect(listActiveTitles(tablet)).toEqual(["From the phone", "From the tablet"]);
});

test.each([
  ["first", ["tablet", "phone"]],
  ["last", ["phone", "tablet", "phone"]],
] as const)("the later edit wins when it is uploaded %s", async (_, syncOrder) => {
  const pair = await openSyncedPair([{ id: "task" }]);
  pair.phone.taskActions.renameTask("task", "Earlier");
  jest.setSystemTime(new Date("2027-01-08T09:01"));
  pair.tablet.taskActions.renameTask("task", "Later");

  await syncDevices(...syncOrder.map((name) => pair[name]));

  expect([pair.phone, pair.tablet].flatMap(listActiveTitles)).toEqual(["Later", "Later"]);
});

test.each([
  ["A", "B"],
  ["B", "A"],
])("simultaneous edits %s and %s end as B", async (phoneTitle, tabletTitle) => {
  const { phone, tablet } = await openSyncedPair([{ id: "task" }]);
  phone.taskActions.renameTask("task", phoneTitle);
  tablet.taskActions.renameTask("task", tabletTitle);

  await syncDevices(phone, tablet, phone);

  expect([phone, tablet].flatMap(listActiveTitles)).toEqual(["B", "B"]);
});

test("an edit beats the version it was made on, even one from a clock 1 hour fast", async () => {
  const { phone, tablet } = await openSyncedPair([{ id: "task" }]);
  jest.setSystemTime(new Date("2027-01-08T10:00"));
  phone.taskActions.renameTask("task", "X");
  await syncDevices(phone);

  jest.setSystemTime(new Date("2027-01-08T09:01"));
  await syncDevices(tablet);
  tablet.taskActions.renameTask("task", "Y");
  await syncDevices(tablet, phone);

  expect([phone, tablet].flatMap(listActiveTitles)).toEqual(["Y", "Y"]);
});

test("concurrent edits to a task and to its subtask both survive", async () => {
  const { phone, tablet } = await openSyncedPair([
    { id: "task", subtasks: [{ id: "subtask", title: "A" }] },
  ]);
  phone.taskActions.renameTask("task", "Renamed");
  tablet.taskActions.updateSubtask("task", "subtask", { done: true });

  await syncDevices(phone, tablet, phone);

  expect(phone.tasks.getTask("task")).toMatchObject({
    title: "Renamed",
    subtasks: [{ done: true }],
  });
  expect(tablet.tasks.getTask("task")).toEqual(phone.tasks.getTask("task"));
});

test("subtasks added on two devices have the same order on both", async () => {
  const { phone, tablet } = await openSyncedPair([{ id: "task" }]);
  phone.taskActions.addSubtask("task", "A");
  tablet.taskActions.addSubtask("task", "B");

  await syncDevices(phone, tablet, phone);

  expect(phone.tasks.getTask("task")?.subtasks).toHaveLength(2);
  expect(tablet.tasks.getTask("task")).toEqual(phone.tasks.getTask("task"));
});

test("a task restored elsewhere leaves an unloaded archive with its subtasks", async () => {
  const { phone, tablet } = await openSyncedPair([
    { id: "task", state: "archived", subtasks: [{ title: "A" }] },
  ]);
  const relaunchedTablet = await relaunchDevice(tablet);

  phone.taskActions.restoreTask("task");
  await syncDevices(phone, relaunchedTablet);

  const { activeTasks, archivedTasks } = await readAllRecords(relaunchedTablet);
  expect(activeTasks.get("task")?.subtasks).toMatchObject([{ title: "A" }]);
  expect(archivedTasks.size).toBe(0);
});

test("a later edit that reaches the server between download and upload wins", async () => {
  const { phone, tablet } = await openSyncedPair([{ id: "task" }]);
  phone.taskActions.renameTask("task", "Earlier");
  jest.setSystemTime(new Date("2027-01-08T09:01"));
  tablet.taskActions.renameTask("task", "Later");
  phone.syncStore.onRequest = async (method) => {
    if (method === "saveRecords") await syncDevices(tablet);
  };

  await syncDevices(phone, tablet);

  expect([phone, tablet].flatMap(listActiveTitles)).toEqual(["Later", "Later"]);
});
