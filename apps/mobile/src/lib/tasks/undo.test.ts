import { listActiveTitles, openTestCore } from "../../../test/test-core";

function openThreeTasks() {
  return openTestCore(["A", "B", "C"].map((title) => ({ id: title, title })));
}

test("undoing a deletion restores the task at its index", async () => {
  const core = await openThreeTasks();
  core.undo.offerUndo("delete", core.taskActions.deleteTask("B"));
  core.undo.applyUndo();
  expect(listActiveTitles(core)).toEqual(["A", "B", "C"]);
});

test("an undone deletion replaces its tombstone with a later version", async () => {
  const { undo, taskActions, tasks } = await openThreeTasks();
  undo.offerUndo("delete", taskActions.deleteTask("B"));
  const { deletedAt } = tasks.store.getState().tombstones.get("B")!;
  undo.applyUndo();
  expect(tasks.store.getState().tombstones.size).toBe(0);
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
  const { undo, taskActions, tasks } = await openTestCore([
    { id: "A", dueAt: "2027-01-08T00:00", repeatRule: { freq: "daily" } },
  ]);
  undo.offerUndo("complete", taskActions.completeTask("A"));
  undo.applyUndo();
  expect(tasks.getTask("A")?.dueAt).toBe("2027-01-08T00:00");
  expect(tasks.store.getState().archivedTasks.size).toBe(0);
});

test("undoing a clear returns the tasks to Done", async () => {
  const { undo, taskActions, tasks } = await openTestCore([{ id: "A", state: "done" }]);
  undo.offerUndo("clear", taskActions.archiveDoneTasks());
  undo.applyUndo();
  expect(tasks.getTask("A")?.state).toBe("done");
});
