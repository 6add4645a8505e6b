import { createFakeWidget } from "../../dev/fakes/fake-widget";
import { emitAppState } from "../../test/app-state";
import { openTestCore } from "../../test/test-core";
import { createWidgets } from "./widgets";

beforeEach(() => {
  jest.useFakeTimers({ now: new Date("2027-01-08T09:41") });
});

async function startWidgets() {
  const core = await openTestCore();
  const adapter = createFakeWidget();
  const widgets = createWidgets(core, adapter);
  const stopWidgets = widgets.start();
  await widgets.flushPendingWork();
  const getCollectedCount = () => adapter.snapshot?.entries[0]?.collectedCount;
  return { core, adapter, widgets, stopWidgets, getCollectedCount };
}

test("starting publishes a snapshot", async () => {
  const { adapter } = await startWidgets();

  expect(adapter.snapshot?.entries[0]?.startsAt).toBe("2027-01-08T09:41");
});

test("an edit is published one second later, not during its commit", async () => {
  const { core, getCollectedCount } = await startWidgets();

  core.taskActions.addTasks(["Buy stamps"]);

  await jest.advanceTimersByTimeAsync(999);
  expect(getCollectedCount()).toBe(0);
  await jest.advanceTimersByTimeAsync(1);
  expect(getCollectedCount()).toBe(1);
});

test("consecutive edits are published once", async () => {
  const { core, adapter } = await startWidgets();
  const publishSnapshot = jest.spyOn(adapter, "publishSnapshot");

  core.taskActions.addTasks(["Buy stamps"]);
  await jest.advanceTimersByTimeAsync(500);
  core.taskActions.addTasks(["Buy milk"]);
  await jest.advanceTimersByTimeAsync(5_000);

  expect(publishSnapshot).toHaveBeenCalledTimes(1);
});

test("leaving the app publishes an edit at once", async () => {
  const { core, getCollectedCount } = await startWidgets();
  core.taskActions.addTasks(["Buy stamps"]);

  emitAppState("background");
  await jest.advanceTimersByTimeAsync(0);

  expect(getCollectedCount()).toBe(1);
});

test("a flush without a change publishes nothing", async () => {
  const { adapter, widgets } = await startWidgets();
  const publishSnapshot = jest.spyOn(adapter, "publishSnapshot");

  await widgets.flushPendingWork();

  expect(publishSnapshot).not.toHaveBeenCalled();
});

test("a new day extends the snapshot", async () => {
  const { core, adapter, widgets } = await startWidgets();

  jest.setSystemTime(new Date("2027-01-09T00:00"));
  core.clock.setState({ now: "2027-01-09T00:00", today: "2027-01-09" });
  await widgets.flushPendingWork();

  expect(adapter.snapshot?.expiresAt).toBe("2027-01-23T00:00");
});

test("the next flush retries a failed publication", async () => {
  const { core, adapter, widgets, getCollectedCount } = await startWidgets();
  jest.spyOn(console, "warn").mockImplementationOnce(() => undefined);
  jest.spyOn(adapter, "publishSnapshot").mockRejectedValueOnce(new Error("Native call failed."));
  core.taskActions.addTasks(["Buy stamps"]);

  await widgets.flushPendingWork();
  await widgets.flushPendingWork();

  expect(getCollectedCount()).toBe(1);
});

test("stopping cancels a scheduled publication", async () => {
  const { core, stopWidgets, getCollectedCount } = await startWidgets();
  core.taskActions.addTasks(["Buy stamps"]);

  stopWidgets();
  await jest.advanceTimersByTimeAsync(5_000);

  expect(getCollectedCount()).toBe(0);
});
