import fc from "fast-check";

import { buildTask, type TaskSeed } from "../../../test/factories";
import { createFakeStorage } from "../../../test/fake-storage";
import { openTestCore, seedTasks } from "../../../test/test-core";
import { setTimeZone } from "../../../test/time-zone";
import { DAY_MS, HOUR_MS, toLocalDateTime } from "../dates/local-date";
import { countDailyStats } from "./daily-stats";
import { CACHE_LOAD_DELAY_MS, openStatistics } from "./statistics";

type TestApp = Awaited<ReturnType<typeof launchApp>>;

beforeEach(() => jest.useFakeTimers({ now: new Date("2027-01-08T09:41:00-05:00") }));
afterEach(() => jest.useRealTimers());

async function launchApp(storage = createFakeStorage()) {
  const core = await openTestCore([], storage);
  const statistics = await openStatistics(core);
  statistics.start();
  await jest.advanceTimersByTimeAsync(0);
  return { ...core, statistics };
}

async function relaunchApp(app: TestApp) {
  await app.database.flushWrites();
  return launchApp(createFakeStorage(app.storage.values));
}

/** Returns an app whose archive is stored but not loaded. */
async function launchSeededApp(seeds: TaskSeed[]) {
  const app = await launchApp();
  seedTasks(app, seeds);
  return relaunchApp(app);
}

function getStats(app: TestApp) {
  return app.statistics.store.getState().dailyStats;
}

function getCompletedCount(app: TestApp, date = "2027-01-08") {
  return getStats(app)[date]?.completed ?? 0;
}

async function changeTimeZone(app: TestApp, timeZone: string) {
  setTimeZone(timeZone);
  app.clock.setState({ now: toLocalDateTime(new Date()) });
  await jest.advanceTimersByTimeAsync(0);
}

function copyStorageWithDamage(app: TestApp, path: string) {
  return createFakeStorage(
    [...app.storage.values].map(([key, value]) => [key, key.includes(`:${path}/`) ? "{" : value]),
  );
}

async function recountStoredTasks(app: TestApp) {
  const { tasks } = await openTestCore([], createFakeStorage(app.storage.values));
  await tasks.loadArchive();
  const { activeTasks, archivedTasks } = tasks.store.getState();
  return countDailyStats([...activeTasks.values(), ...archivedTasks.values()]);
}

const LATE_EVENING_TASK = { state: "archived", completedAt: "2027-01-06T03:00:00.000Z" } as const;

test("adding and completing a task count on the local day", async () => {
  const app = await launchApp();
  jest.setSystemTime(new Date("2027-01-08T23:30:00-05:00"));
  const [id = ""] = app.taskActions.addTasks(["A", "B"]);
  app.taskActions.completeTask(id);
  expect(getStats(app)).toEqual({ "2027-01-08": { date: "2027-01-08", completed: 1, created: 2 } });
});

test("a done copy counts as completed but not as created", async () => {
  const app = await launchSeededApp([
    { id: "a", dueAt: "2027-01-08T00:00", repeatRule: { freq: "daily" } },
  ]);
  app.taskActions.completeTask("a");
  await app.statistics.loadCache();
  expect(getStats(app)["2027-01-08"]).toMatchObject({ completed: 1, created: 1 });
});

test("clearing done tasks keeps their count", async () => {
  const app = await launchSeededApp([{ state: "done" }]);
  app.taskActions.archiveDoneTasks();
  await app.statistics.loadCache();
  expect(getCompletedCount(app)).toBe(1);
});

test("undoing a completion subtracts it", async () => {
  const app = await launchSeededApp([{ id: "a" }, { state: "done" }]);
  app.undo.offerUndo("complete", app.taskActions.completeTask("a"));
  app.undo.applyUndo();
  await app.statistics.loadCache();
  expect(getCompletedCount(app)).toBe(1);
});

test("restoring an archived task subtracts from the day of its completion", async () => {
  const app = await launchSeededApp([{ ...LATE_EVENING_TASK, id: "a" }, LATE_EVENING_TASK]);
  await app.tasks.loadArchive();
  app.taskActions.restoreTask("a");
  await app.statistics.loadCache();
  expect(getCompletedCount(app, "2027-01-05")).toBe(1);
});

test("launch has only today's totals", async () => {
  const app = await launchSeededApp([LATE_EVENING_TASK, { state: "archived" }]);
  expect(getStats(app)).toEqual({ "2027-01-08": { date: "2027-01-08", completed: 1, created: 2 } });
});

test("a commit before the cache has loaded applies to the stored totals", async () => {
  const doneTask = { ...LATE_EVENING_TASK, id: "a", state: "done" } as const;
  const app = await launchSeededApp([doneTask, LATE_EVENING_TASK]);
  app.taskActions.deleteTask("a");
  await jest.advanceTimersByTimeAsync(0);
  expect(getCompletedCount(app, "2027-01-05")).toBe(1);
});

test("a commit before the cache has loaded causes no rebuild at the next launch", async () => {
  const app = await launchSeededApp([{ id: "a" }]);
  app.taskActions.completeTask("a");
  await jest.advanceTimersByTimeAsync(0);
  expect((await relaunchApp(app)).tasks.store.getState().isArchiveLoaded).toBe(false);
});

test("earlier days load after launch", async () => {
  const app = await launchSeededApp([LATE_EVENING_TASK]);
  await jest.advanceTimersByTimeAsync(CACHE_LOAD_DELAY_MS);
  expect(getCompletedCount(app, "2027-01-05")).toBe(1);
});

test("loading the cache reads no archived task", async () => {
  const app = await launchSeededApp([LATE_EVENING_TASK]);
  await app.statistics.loadCache();
  expect(app.storage.readKeys.filter((key) => key.includes("archive"))).toEqual([]);
});

test("an edit that changes no total leaves the cache untouched", async () => {
  const app = await launchSeededApp([{ id: "a" }]);
  await app.statistics.loadCache();
  const statsBefore = getStats(app);
  app.taskActions.renameTask("a", "Renamed");
  expect(getStats(app)).toBe(statsBefore);
});

test("with five years of history, a completion writes less than 32 KB", async () => {
  const history = Array.from({ length: 5 * 365 }, (_, index): TaskSeed => {
    return { state: "archived", completedAt: new Date(Date.now() - index * DAY_MS).toISOString() };
  });
  const app = await launchSeededApp([{ id: "a" }, ...history]);
  await app.statistics.loadCache();
  app.taskActions.completeTask("a");
  await app.database.flushWrites();
  expect(app.storage.writtenBytes).toBeLessThan(32_000);
});

test.each([0, 1, 2, 3, 4, 5, 6, 7, 8])(
  "a crash after %i writes of a completion leaves the cache equal to a recount",
  async (writeCount) => {
    const app = await launchSeededApp([{ id: "a" }]);
    app.storage.remainingWriteCount = writeCount;
    app.taskActions.completeTask("a");
    await jest.advanceTimersByTimeAsync(0);
    const relaunchedApp = await launchApp(createFakeStorage(app.storage.values));
    await relaunchedApp.statistics.loadCache();
    expect(getStats(relaunchedApp)).toEqual(await recountStoredTasks(relaunchedApp));
  },
);

test("a time zone change while running moves completions to their new local day", async () => {
  const app = await launchSeededApp([LATE_EVENING_TASK]);
  await changeTimeZone(app, "Europe/Berlin");
  expect(getCompletedCount(app, "2027-01-05")).toBe(0);
  expect(getCompletedCount(app, "2027-01-06")).toBe(1);
});

test("a launch in another time zone rebuilds the cache", async () => {
  const app = await launchSeededApp([LATE_EVENING_TASK]);
  setTimeZone("Europe/Berlin");
  expect(getCompletedCount(await relaunchApp(app), "2027-01-06")).toBe(1);
});

test("merging a task that the unloaded archive already holds counts it once", async () => {
  const app = await launchSeededApp([{ ...LATE_EVENING_TASK, id: "a" }]);
  app.tasks.commitRecords({ tasks: [buildTask({ ...LATE_EVENING_TASK, id: "a" })] }, "sync");
  await jest.advanceTimersByTimeAsync(0);
  expect(getCompletedCount(app, "2027-01-05")).toBe(1);
});

test("a merge that reopens a task of the unloaded archive subtracts it once the archive loads", async () => {
  const app = await launchSeededApp([{ ...LATE_EVENING_TASK, id: "a" }]);
  app.tasks.commitRecords({ tasks: [buildTask({ id: "a" })] }, "sync");
  await app.tasks.loadArchive();
  await jest.advanceTimersByTimeAsync(0);
  expect(getCompletedCount(app, "2027-01-05")).toBe(0);
});

test("a damaged cache is replaced by a recount", async () => {
  const storage = copyStorageWithDamage(await launchSeededApp([LATE_EVENING_TASK]), "statistics");
  const damagedApp = await launchApp(storage);
  await jest.advanceTimersByTimeAsync(CACHE_LOAD_DELAY_MS);
  const app = await relaunchApp(damagedApp);
  await app.statistics.loadCache();
  expect(getCompletedCount(app, "2027-01-05")).toBe(1);
  expect(app.tasks.store.getState().isArchiveLoaded).toBe(false);
});

test("a rebuild that cannot read the archive reports it and keeps the old totals", async () => {
  const storage = copyStorageWithDamage(await launchSeededApp([LATE_EVENING_TASK]), "archive");
  setTimeZone("Europe/Berlin");
  const app = await launchApp(storage);
  expect(app.statistics.store.getState().hasRebuildFailed).toBe(true);
  expect(getCompletedCount(app, "2027-01-05")).toBe(1);
});

const OPERATIONS = {
  add: (app) => app.taskActions.addTasks(["Task"]),
  complete: (app, id) => app.undo.offerUndo("complete", app.taskActions.completeTask(id)),
  restore: (app, id) => app.undo.offerUndo("restore", app.taskActions.restoreTask(id)),
  delete: (app, id) => app.undo.offerUndo("delete", app.taskActions.deleteTask(id)),
  defer: (app, id) => app.undo.offerUndo("defer", app.taskActions.deferTask(id, "day")),
  clear: (app) => app.undo.offerUndo("clear", app.taskActions.archiveDoneTasks()),
  undo: (app) => app.undo.applyUndo(),
  merge: (app) =>
    app.tasks.commitRecords({ tasks: [buildTask({ id: "merged", state: "archived" })] }, "sync"),
  loadArchive: (app) => app.tasks.loadArchive(),
  advanceTime: () => jest.setSystemTime(Date.now() + 11 * HOUR_MS),
  setTokyoZone: (app) => changeTimeZone(app, "Asia/Tokyo"),
  setNewYorkZone: (app) => changeTimeZone(app, "America/New_York"),
} satisfies Record<string, (app: TestApp, taskId: string) => unknown>;

test("after any sequence of operations, the cached statistics equal a recount", async () => {
  const stepArbitrary = fc.record({
    name: fc.constantFrom(...(Object.keys(OPERATIONS) as (keyof typeof OPERATIONS)[]), "relaunch"),
    taskIndex: fc.nat(),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 10, maxLength: 25 }), async (steps) => {
      let app = await launchSeededApp([
        {},
        { state: "done" },
        { dueAt: "2027-01-08T00:00", repeatRule: { freq: "daily" } },
        LATE_EVENING_TASK,
      ]);
      for (const { name, taskIndex } of steps) {
        const { activeTasks, archivedTasks } = app.tasks.store.getState();
        const ids = [...activeTasks.keys(), ...archivedTasks.keys()];
        if (name === "relaunch") app = await relaunchApp(app);
        else await OPERATIONS[name](app, ids[taskIndex % ids.length] ?? "");
        await jest.advanceTimersByTimeAsync(0);
      }
      await app.statistics.loadCache();
      expect(getStats(app)).toEqual(await recountStoredTasks(app));
    }),
    { numRuns: 60 },
  );
});
