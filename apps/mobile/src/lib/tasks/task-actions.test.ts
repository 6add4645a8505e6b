import { listActiveTitles, openTestCore, relaunchTestCore } from "../../../test/test-core";

test("a new task goes to the top of Collected", async () => {
  const core = await openTestCore([{ title: "Older" }]);
  core.taskActions.addTasks(["Newer"]);
  expect(listActiveTitles(core)).toEqual(["Newer", "Older"]);
});

test("a title is trimmed", async () => {
  const core = await openTestCore();
  core.taskActions.addTasks(["  Buy stamps \n"]);
  expect(listActiveTitles(core)).toEqual(["Buy stamps"]);
});

test("a blank title adds nothing", async () => {
  const core = await openTestCore();
  core.taskActions.addTasks(["  "]);
  expect(listActiveTitles(core)).toEqual([]);
});

test("a title of 200 code points is kept whole", async () => {
  const core = await openTestCore();
  const title = `${"a".repeat(199)}🎉`;
  core.taskActions.addTasks([title]);
  expect(listActiveTitles(core)).toEqual([title]);
});

test("a longer title is shortened and kept whole in the note", async () => {
  const { taskActions, tasks } = await openTestCore();
  const [id] = taskActions.addTasks(["🎉".repeat(201)]);
  expect(tasks.getTask(id!)).toMatchObject({
    title: `${"🎉".repeat(199)}…`,
    note: "🎉".repeat(201),
  });
});

test("emptying a title keeps the old one", async () => {
  const core = await openTestCore([{ id: "a", title: "Buy stamps" }]);
  core.taskActions.renameTask("a", " ");
  expect(listActiveTitles(core)).toEqual(["Buy stamps"]);
});

test("a note past the limit is refused and the saved note stays", async () => {
  const { taskActions, tasks } = await openTestCore([{ id: "a", note: "Saved" }]);
  expect(() => taskActions.updateTask("a", { note: "x".repeat(10_001) })).toThrow("10,000");
  expect(tasks.getTask("a")?.note).toBe("Saved");
});

test("subtask 201 is refused", async () => {
  const subtasks = Array.from({ length: 200 }, () => ({ title: "Step" }));
  const { taskActions } = await openTestCore([{ id: "a", subtasks }]);
  expect(() => taskActions.addSubtask("a", "One more")).toThrow("200 subtasks");
});

test("checking every subtask leaves the task open", async () => {
  const { taskActions, tasks } = await openTestCore([
    { id: "a", subtasks: [{ id: "s", title: "Step" }] },
  ]);
  taskActions.updateSubtask("a", "s", { done: true });
  expect(tasks.getTask("a")).toMatchObject({ state: "collected", subtasks: [{ done: true }] });
});

test("a task whose date is cleared returns to the top of Collected", async () => {
  const core = await openTestCore([
    { title: "Older", sortIndex: -5 },
    { id: "a", title: "Dated", dueAt: "2027-01-08T00:00" },
  ]);
  core.taskActions.clearTaskDate("a");
  expect(listActiveTitles(core)).toEqual(["Dated", "Older"]);
});

test("clearing archives only the done tasks", async () => {
  const core = await openTestCore([{ title: "Open" }, { id: "a", state: "done" }]);
  core.taskActions.archiveDoneTasks();
  expect(listActiveTitles(core)).toEqual(["Open"]);
  expect(core.tasks.getTask("a")?.state).toBe("archived");
});

test("restoring a done copy removes it from the archive", async () => {
  const { taskActions, tasks } = await openTestCore([
    { id: "a", dueAt: "2027-01-08T00:00", repeatRule: { freq: "daily" } },
  ]);
  const [, doneCopyChange] = taskActions.completeTask("a");
  taskActions.restoreTask(doneCopyChange!.id);
  expect(tasks.store.getState().archivedTasks.size).toBe(0);
});

test("an action on an unknown id changes nothing", async () => {
  const { taskActions } = await openTestCore();
  expect(taskActions.deferTask("missing", "day")).toEqual([]);
});

test("a date after the year 9999 is refused", async () => {
  const { taskActions } = await openTestCore([{ id: "a" }]);
  const schedule = { dueAt: "32027-01-08T00:00", hasTime: false, reminderOn: false };
  expect(() => taskActions.scheduleTask("a", schedule)).toThrow("year 9999");
});

test("restoring one done copy on two devices gives one task id", async () => {
  const phone = await openTestCore([
    { id: "a", dueAt: "2027-01-08T00:00", repeatRule: { freq: "daily" } },
  ]);
  const [, doneCopyChange] = phone.taskActions.completeTask("a");
  const tablet = await relaunchTestCore(phone);
  await tablet.tasks.loadArchive();

  const [phoneChange] = phone.taskActions.restoreTask(doneCopyChange!.id);
  const [tabletChange] = tablet.taskActions.restoreTask(doneCopyChange!.id);

  expect(tabletChange!.id).toBe(phoneChange!.id);
});
