import { openTestCore, relaunchTestCore } from "../../../test/test-core";

const EARLIER = "2027-01-01T00:00:00.000Z";
const NOW = "2027-01-08T15:00:00.000Z";

beforeEach(() => jest.useFakeTimers({ now: new Date(NOW) }));
afterEach(() => jest.useRealTimers());

test("an edit is stamped with the current time", async () => {
  const { taskActions, tasks } = await openTestCore([{ id: "a", updatedAt: EARLIER }]);
  taskActions.renameTask("a", "New");
  expect(tasks.getTask("a")?.updatedAt).toBe(NOW);
});

test("an edit is stamped later than a version from a fast clock", async () => {
  const { taskActions, tasks } = await openTestCore([
    { id: "a", updatedAt: "2027-01-08T16:00:00.000Z" },
  ]);
  taskActions.renameTask("a", "New");
  expect(tasks.getTask("a")?.updatedAt).toBe("2027-01-08T16:00:00.001Z");
});

test("an edit from a share is stamped 1 ms after the previous version", async () => {
  const { taskActions, tasks } = await openTestCore([{ id: "a", updatedAt: EARLIER }]);
  taskActions.transformTask("a", (task) => ({ ...task, title: "New" }), "share");
  expect(tasks.getTask("a")?.updatedAt).toBe("2027-01-01T00:00:00.001Z");
});

test("a subtask edit stamps only that subtask", async () => {
  const { taskActions, tasks } = await openTestCore([
    { id: "a", updatedAt: EARLIER, subtasks: [{ id: "s", title: "One" }, { title: "Two" }] },
  ]);
  taskActions.updateSubtask("a", "s", { done: true });
  expect(tasks.getTask("a")).toMatchObject({
    updatedAt: EARLIER,
    subtasks: [{ updatedAt: NOW }, { updatedAt: EARLIER }],
  });
});

test("an edit that changes nothing is not committed", async () => {
  const { taskActions } = await openTestCore([{ id: "a", title: "Same" }]);
  expect(taskActions.renameTask("a", "Same")).toEqual([]);
});

test("an edit keeps the identity of every other task", async () => {
  const { taskActions, tasks } = await openTestCore([{ id: "a" }, { id: "b" }]);
  const otherTask = tasks.getTask("b");
  taskActions.renameTask("a", "New");
  expect(tasks.store.getState().orderedTasks[1]).toBe(otherTask);
});

test("a deletion leaves tombstones for the task, its subtasks and its rule", async () => {
  const { taskActions, tasks } = await openTestCore([
    { id: "a", subtasks: [{ title: "Step" }], repeatRule: { freq: "daily" } },
  ]);
  taskActions.deleteTask("a");
  const tombstones = [...tasks.store.getState().tombstones.values()];
  expect(tombstones.map((tombstone) => tombstone.recordType)).toEqual([
    "task",
    "subtask",
    "repeatRule",
  ]);
});

test("a deleted task's text is gone from storage", async () => {
  const core = await relaunchTestCore(await openTestCore([{ id: "a", title: "Secret" }]));
  core.taskActions.deleteTask("a");
  await core.database.flushWrites();
  expect([...core.storage.values.values()].join()).not.toContain("Secret");
});

test.each([
  ["2027-02-07T15:00:00Z", true],
  ["2027-02-07T15:00:01Z", false],
])("at %s, keeping a tombstone of January 8 is %s", async (now, expected) => {
  const core = await openTestCore([{ id: "a", updatedAt: EARLIER }]);
  core.taskActions.deleteTask("a");
  jest.setSystemTime(new Date(now));
  core.tasks.purgeExpiredTombstones();
  const { tasks } = await relaunchTestCore(core);
  expect(tasks.store.getState().tombstones.has("a")).toBe(expected);
});

test("a task archived before the archive loads joins the stored ones", async () => {
  const core = await relaunchTestCore(
    await openTestCore([
      { id: "a", state: "archived" },
      { id: "b", state: "done" },
    ]),
  );
  core.taskActions.archiveDoneTasks();
  await core.tasks.loadArchive();
  expect([...core.tasks.store.getState().archivedTasks.keys()].sort()).toEqual(["a", "b"]);
});

test("a task restored while the archive loads stays out of it", async () => {
  const core = await openTestCore([{ id: "a", state: "archived" }]);
  await core.database.flushWrites();
  const loading = core.tasks.loadArchive();
  core.taskActions.restoreTask("a");
  await loading;
  expect(core.tasks.store.getState().archivedTasks.size).toBe(0);
});

test("listeners see commits in order when one of them commits", async () => {
  const { taskActions, tasks } = await openTestCore([{ id: "a" }]);
  const seenTitles: unknown[] = [];
  tasks.subscribeToCommits(() => taskActions.renameTask("a", "Second"));
  tasks.subscribeToCommits((commit) => seenTitles.push(commit.changes[0]?.after?.title));
  taskActions.renameTask("a", "First");
  expect(seenTitles).toEqual(["First", "Second"]);
});

test("an edit that the next launch could not read is not saved", async () => {
  const core = await openTestCore([{ id: "a" }]);
  const invalidTask = { ...core.tasks.getTask("a")!, dueAt: "1-01-01T00:00" };
  expect(() => core.tasks.commitEdit({ tasks: [invalidTask] }, "share")).toThrow("dueAt");
  expect((await relaunchTestCore(core)).tasks.getTask("a")?.dueAt).toBeNull();
});
