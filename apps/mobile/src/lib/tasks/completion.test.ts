import { buildTask, type TaskSeed } from "../../../test/factories";
import { completeTask, restoreTask } from "./completion";

const NOW = new Date("2027-01-08T15:00:00Z");

function buildDailyTask(fields: TaskSeed = {}) {
  return buildTask({ dueAt: "2027-01-08T00:00", repeatRule: { freq: "daily" }, ...fields });
}

test("completing a task marks it done at that instant", () => {
  expect(completeTask(buildTask(), NOW)).toMatchObject([
    { state: "done", completedAt: "2027-01-08T15:00:00.000Z" },
  ]);
});

test("completing a done task changes nothing", () => {
  expect(completeTask(buildTask({ state: "done" }), NOW)).toEqual([]);
});

test("a late weekly task skips missed weeks and records one done copy", () => {
  const task = buildTask({ dueAt: "2027-01-04T00:00", repeatRule: { freq: "weekly" } });
  expect(completeTask(task, new Date("2027-01-20T15:00:00Z"))).toMatchObject([
    { id: task.id, state: "scheduled", dueAt: "2027-01-25T00:00" },
    { state: "archived", dueAt: "2027-01-04T00:00", repeatRule: null },
  ]);
});

test("a monthly task completed early moves to the next month", () => {
  const task = buildTask({ dueAt: "2027-07-31T00:00", repeatRule: { freq: "monthly" } });
  const [nextTask] = completeTask(task, new Date("2027-07-30T15:00:00Z"));
  expect(nextTask?.dueAt).toBe("2027-08-31T00:00");
});

test("subtasks reset on the next occurrence and stay checked on the done copy", () => {
  const subtasks = [
    { title: "A", done: true },
    { title: "B", done: true },
  ];
  expect(completeTask(buildDailyTask({ subtasks }), NOW)).toMatchObject([
    { subtasks: [{ done: false }, { done: false }] },
    { subtasks: [{ done: true }, { done: true }] },
  ]);
});

test("the next occurrence returns to the anchor's time", () => {
  const repeatRule = { freq: "daily", anchorAt: "2027-01-01T09:00", anchorHasTime: true } as const;
  const [nextTask] = completeTask(buildDailyTask({ repeatRule }), NOW);
  expect(nextTask).toMatchObject({ dueAt: "2027-01-09T09:00", hasTime: true });
});

test("the last occurrence completes the task itself", () => {
  const task = buildDailyTask({ repeatRule: { freq: "daily", endsAt: "2027-01-08" } });
  expect(completeTask(task, NOW)).toMatchObject([{ id: task.id, state: "done" }]);
});

test("two completions of one occurrence give the same done copy id", () => {
  const task = buildDailyTask();
  const [, firstCopy] = completeTask(task, NOW);
  const [, secondCopy] = completeTask(task, new Date("2027-01-08T20:00:00Z"));
  expect(secondCopy!.id).toBe(firstCopy!.id);
});

test("consecutive occurrences give different done copy ids", () => {
  const [nextTask, firstCopy] = completeTask(buildDailyTask(), NOW);
  const [, secondCopy] = completeTask(nextTask!, NOW);
  expect(secondCopy!.id).not.toBe(firstCopy!.id);
});

test("restoring returns a task to its previous state", () => {
  const [doneTask] = completeTask(buildTask({ state: "someday" }), NOW);
  expect(restoreTask(doneTask!, "new")).toMatchObject({
    id: doneTask!.id,
    state: "someday",
    completedAt: null,
  });
});

test("restoring a task without a previous state collects it", () => {
  const task = buildTask({ state: "archived", previousState: null });
  expect(restoreTask(task, "new").state).toBe("collected");
});

test("restoring a done copy gives a non-repeating task with a new id", () => {
  const [, doneCopy] = completeTask(buildDailyTask(), NOW);
  expect(restoreTask(doneCopy!, "new")).toMatchObject({
    id: "new",
    repeatRule: null,
    occurrenceOf: null,
  });
});
