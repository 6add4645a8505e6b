import type { TaskSeed } from "../../../test/factories";
import { openTestCore, relaunchTestCore } from "../../../test/test-core";
import { setTimeZone } from "../../../test/time-zone";
import { getDayStartingAt } from "./entries";
import { createHistory, type History } from "./history";

const ARCHIVED_SEEDS: TaskSeed[] = [
  { id: "a", title: "A", state: "archived", completedAt: "2027-01-06T15:00:00.000Z" },
  { id: "b", title: "B", state: "archived", completedAt: "2027-01-07T03:00:00.000Z" },
  { id: "c", title: "C", state: "archived", completedAt: "2027-01-07T15:00:00.000Z" },
];

beforeEach(() => jest.useFakeTimers({ now: new Date("2027-01-08T09:41:00-05:00") }));
afterEach(() => jest.useRealTimers());

async function openHistory(seeds: TaskSeed[]) {
  const core = await relaunchTestCore(await openTestCore(seeds));
  return { ...core, history: createHistory(core) };
}

async function startHistory(seeds: TaskSeed[]) {
  const app = await openHistory(seeds);
  app.history.start();
  await jest.advanceTimersByTimeAsync(0);
  return app;
}

function listItems(history: History) {
  return history.store.getState().entries.flatMap(({ task }, index, entries) => {
    const day = getDayStartingAt(entries, index);
    return day ? [`${day.date}: ${day.taskCount}`, task.title] : [task.title];
  });
}

test("archived tasks are grouped by local day, newest first", async () => {
  const { history } = await startHistory(ARCHIVED_SEEDS);
  expect(listItems(history)).toEqual(["2027-01-07: 1", "C", "2027-01-06: 2", "B", "A"]);
});

test("a done task that is not cleared is absent", async () => {
  const { history } = await startHistory([{ state: "done" }]);
  expect(listItems(history)).toEqual([]);
});

test("a cleared task appears", async () => {
  const { history, taskActions } = await startHistory([{ title: "A", state: "done" }]);
  taskActions.archiveDoneTasks();
  expect(listItems(history)).toEqual(["2027-01-08: 1", "A"]);
});

test("restoring a day's last task removes the day", async () => {
  const { history, taskActions } = await startHistory(ARCHIVED_SEEDS);
  taskActions.restoreTask("c");
  expect(listItems(history)).toEqual(["2027-01-06: 2", "B", "A"]);
});

test("undoing a deletion returns the task to its index", async () => {
  const { history, taskActions, undo } = await startHistory(ARCHIVED_SEEDS);
  undo.offerUndo("delete", taskActions.deleteTask("b"));
  undo.applyUndo();
  expect(listItems(history)).toEqual(["2027-01-07: 1", "C", "2027-01-06: 2", "B", "A"]);
});

test("an edit outside the archive leaves the entries untouched", async () => {
  const { history, taskActions } = await startHistory(ARCHIVED_SEEDS);
  const { entries } = history.store.getState();
  taskActions.addTasks(["New"]);
  expect(history.store.getState().entries).toBe(entries);
});

test("a time zone change regroups the days", async () => {
  const { history, clock } = await startHistory(ARCHIVED_SEEDS);
  setTimeZone("Europe/Berlin");
  clock.setState({ now: "2027-01-08T15:41" });
  await jest.advanceTimersByTimeAsync(0);
  expect(listItems(history)).toEqual(["2027-01-07: 2", "C", "B", "2027-01-06: 1", "A"]);
});

test("an unreadable archive is reported", async () => {
  const { history, storage } = await openHistory(ARCHIVED_SEEDS);
  storage.remainingReadCount = 0;
  await history.loadEntries();
  expect(history.store.getState().status).toBe("failed");
});

test("a failed load can be retried", async () => {
  const { history, storage } = await openHistory(ARCHIVED_SEEDS);
  storage.remainingReadCount = 0;
  await history.loadEntries();
  storage.remainingReadCount = Infinity;
  await history.loadEntries();
  expect(history.store.getState().entries).toHaveLength(3);
});
