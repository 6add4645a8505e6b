import { listActiveTitles, openTestCore } from "../../../test/test-core";

function openThreeTasks() {
  return openTestCore(["A", "B", "C"].map((title) => ({ id: title, title })));
}

async function completeDailyTask() {
  const subtasks = [{ id: "step", title: "Step", done: true }];
  const core = await openTestCore([
    { id: "A", dueAt: "2027-01-08T00:00", repeatRule: { freq: "daily" }, subtasks },
  ]);
  core.undo.offerUndo("complete", core.taskActions.completeTask("A"));
  return core;
}

async function restoreDoneCopy() {
  const core = await completeDailyTask();
  const [doneCopyId] = core.tasks.store.getState().archivedTasks.keys();
  const changes = core.taskActions.restoreTask(doneCopyId!);
  core.undo.offerUndo("restore", changes);
  return { ...core, restoredId: changes[0]!.id };
}

test("undoing a deletion restores the task at its index", async () => {
  const core = await openThreeTasks();
  core.undo.offerUndo("delete", core.taskActions.deleteTask("B"));
  core.undo.applyUndo();
  expect(listActiveTitles(core)).toEqual(["A", "B", "C"]);
});

test("undoing a deletion removes its tombstone", async () => {
  const { undo, taskActions, tasks } = await openThreeTasks();
  undo.offerUndo("delete", taskActions.deleteTask("B"));
  undo.applyUndo();
  expect(tasks.store.getState().tombstones.has("B")).toBe(false);
});

test("a task whose deletion is undone is stamped later than its tombstone", async () => {
  const { undo, taskActions, tasks } = await openThreeTasks();
  undo.offerUndo("delete", taskActions.deleteTask("B"));
  const { deletedAt } = tasks.store.getState().tombstones.get("B")!;
  undo.applyUndo();
  expect(Date.parse(tasks.getTask("B")!.updatedAt)).toBeGreaterThan(Date.parse(deletedAt));
});

test("consecutive actions of one kind are undone together", async () => {
  const core = await openThreeTasks();
  core.undo.offerUndo("delete", core.taskActions.deleteTask("A"));
  core.undo.offerUndo("delete", core.taskActions.deleteTask("C"));
  core.undo.applyUndo();
  expect(listActiveTitles(core)).toEqual(["A", "B", "C"]);
});

test("an action of another kind replaces the offer", async () => {
  const core = await openThreeTasks();
  core.undo.offerUndo("delete", core.taskActions.deleteTask("A"));
  core.undo.offerUndo("complete", core.taskActions.completeTask("B"));
  core.undo.applyUndo();
  expect(listActiveTitles(core)).toEqual(["B", "C"]);
});

test("undo keeps an edit made after the action", async () => {
  const { undo, taskActions, tasks } = await openThreeTasks();
  undo.offerUndo("defer", taskActions.deferTask("A", "week"));
  taskActions.renameTask("A", "Renamed");
  undo.applyUndo();
  expect(tasks.getTask("A")).toMatchObject({ title: "Renamed", state: "collected", dueAt: null });
});

test("undoing a repeating task's completion removes the done copy", async () => {
  const { undo, tasks } = await completeDailyTask();
  undo.applyUndo();
  expect(tasks.store.getState().archivedTasks.size).toBe(0);
});

test("undoing a repeating task's completion restores its date", async () => {
  const { undo, tasks } = await completeDailyTask();
  undo.applyUndo();
  expect(tasks.getTask("A")?.dueAt).toBe("2027-01-08T00:00");
});

test("undoing a clear returns the tasks to Done", async () => {
  const { undo, taskActions, tasks } = await openTestCore([{ id: "A", state: "done" }]);
  undo.offerUndo("clear", taskActions.archiveDoneTasks());
  undo.applyUndo();
  expect(tasks.getTask("A")?.state).toBe("done");
});

test("undoing a repeating task's completion checks its subtasks again", async () => {
  const { undo, tasks } = await completeDailyTask();
  undo.applyUndo();
  expect(tasks.getTask("A")?.subtasks).toMatchObject([{ done: true }]);
});

test("undo keeps a subtask added after the action", async () => {
  const { undo, taskActions, tasks } = await completeDailyTask();
  taskActions.addSubtask("A", "Added");
  undo.applyUndo();
  expect(tasks.getTask("A")?.subtasks).toMatchObject([{ title: "Step" }, { title: "Added" }]);
});

test("undo keeps a subtask's title edited after the action", async () => {
  const { undo, taskActions, tasks } = await completeDailyTask();
  taskActions.updateSubtask("A", "step", { title: "Renamed" });
  undo.applyUndo();
  expect(tasks.getTask("A")?.subtasks).toMatchObject([{ title: "Renamed", done: true }]);
});

test("undo changes nothing once the next occurrence has been completed elsewhere", async () => {
  const { undo, taskActions, tasks } = await completeDailyTask();
  taskActions.completeTask("A");
  const expected = tasks.store.getState();
  undo.applyUndo();
  expect(tasks.store.getState()).toBe(expected);
});

test("undo keeps a date that was set after the action", async () => {
  const { undo, taskActions, tasks } = await openThreeTasks();
  undo.offerUndo("defer", taskActions.deferTask("A", "week"));
  taskActions.moveTasksToDay(["A"], "2020-01-09");
  undo.applyUndo();
  expect(tasks.getTask("A")?.dueAt).toBe("2020-01-09T00:00");
});

test("undoing the restore of a done copy returns it to the archive", async () => {
  const { undo, tasks } = await restoreDoneCopy();
  undo.applyUndo();
  expect(tasks.store.getState().activeTasks.size).toBe(1);
  expect(tasks.store.getState().archivedTasks.size).toBe(1);
});

test("undo keeps a restored done copy whose note has been edited", async () => {
  const { undo, taskActions, tasks, restoredId } = await restoreDoneCopy();
  taskActions.updateTask(restoredId, { note: "Typed after the restore" });
  undo.applyUndo();
  expect(tasks.getTask(restoredId)?.note).toBe("Typed after the restore");
});
