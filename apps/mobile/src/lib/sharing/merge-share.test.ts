import { buildShare } from "../../../test/fake-sharing-server";
import { createReceivedTask, mergeShare } from "./merge-share";

const NOW = new Date("2027-01-08T09:41");
const SHARE = buildShare({ status: "accepted", revision: 2, dueAt: "2027-01-15T00:00:00.000Z" });
const TASK = createReceivedTask(SHARE, NOW);

test("a dated share gives a scheduled task", () => {
  expect(TASK).toMatchObject({ state: "scheduled", dueAt: "2027-01-15T00:00", hasTime: false });
});

test("an undated share gives a collected task", () => {
  expect(createReceivedTask(buildShare(), NOW)).toMatchObject({ state: "collected", dueAt: null });
});

test("a revision that was already applied changes nothing", () => {
  const editedTask = { ...TASK, title: "Book the hall" };

  expect(mergeShare(editedTask, SHARE)).toEqual([editedTask]);
});

test("the sender's edit leaves the recipient's edits to other fields", () => {
  const editedTask = { ...TASK, note: "Ask for a discount", dueAt: "2027-01-12T00:00" };

  const mergedTasks = mergeShare(editedTask, { ...SHARE, revision: 3, title: "Book the hall" });

  expect(mergedTasks).toMatchObject([
    { title: "Book the hall", note: "Ask for a discount", dueAt: "2027-01-12T00:00" },
  ]);
});

test("a date that the sender cleared returns the task to Collected", () => {
  expect(mergeShare(TASK, { ...SHARE, revision: 3, dueAt: null })).toMatchObject([
    { state: "collected", dueAt: null },
  ]);
});

test("a new date does not reopen a task that was completed offline", () => {
  const movedShare = { ...SHARE, revision: 3, dueAt: "2027-01-20T00:00:00.000Z" };

  expect(mergeShare({ ...TASK, state: "done" }, movedShare)).toMatchObject([{ state: "done" }]);
});

test("a task completed on another device takes the share's completion time", () => {
  const doneShare = buildShare({
    ...SHARE,
    revision: 3,
    status: "done",
    updatedAt: "2027-01-09T10:00:00.000Z",
  });

  expect(mergeShare(TASK, doneShare)).toMatchObject([
    { state: "done", completedAt: "2027-01-09T10:00:00.000Z" },
  ]);
});

test("a task reopened on another device is reopened here", () => {
  const doneTask: typeof TASK = {
    ...TASK,
    state: "archived",
    previousState: "scheduled",
    share: { ...TASK.share, status: "done", revision: 3 },
  };

  expect(mergeShare(doneTask, { ...SHARE, revision: 4 })).toMatchObject([{ state: "scheduled" }]);
});
