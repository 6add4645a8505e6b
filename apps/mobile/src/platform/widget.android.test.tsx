import { AppRegistry, NativeModules, PixelRatio } from "react-native";

import { cacheSuccess } from "@/lib/cache-success";
import type { RuntimeLoader } from "@/runtime/app-runtime";

import type { TaskSeed } from "../../test/factories";
import { openTestCore, readSavedTask, seedTasks } from "../../test/test-core";
import { createTestRuntime } from "../../test/test-runtime";
import { createWidgetAdapter, registerWidgetTask } from "./widget";

jest.mock("react-native-android-widget", () => {
  jest.requireActual("react-native").NativeModules.AndroidWidget = {
    drawWidgetById: jest.fn(),
    getWidgetInfo: jest.fn(),
  };
  return jest.requireActual("react-native-android-widget");
});

type WidgetTree = { props: Record<string, unknown>; children: WidgetTree[] };

const { drawWidgetById, getWidgetInfo } = NativeModules.AndroidWidget;

const WIDGET_INFO = { widgetName: "Today", widgetId: 7, width: 340, height: 220 };
const RENT_TASK: TaskSeed = { id: "rent", title: "Pay the rent", dueAt: "2027-01-08T00:00" };

beforeEach(() => {
  jest.useFakeTimers({ now: new Date("2027-01-08T09:41") });
  jest.spyOn(PixelRatio, "getFontScale").mockReturnValue(1);
  drawWidgetById.mockClear();
  getWidgetInfo.mockResolvedValue([WIDGET_INFO]);
});

/** Returns a function that runs the registered headless task as Android does. */
function registerTask(loadRuntime: RuntimeLoader) {
  const registerHeadlessTask = jest.spyOn(AppRegistry, "registerHeadlessTask").mockImplementation();
  registerWidgetTask(loadRuntime);
  const [, getTask] = registerHeadlessTask.mock.lastCall!;
  return (event: object = {}) =>
    getTask()({ ...WIDGET_INFO, widgetAction: "WIDGET_UPDATE", ...event });
}

/** Saves `seeds`, then registers the headless task of a process that has loaded nothing yet. */
async function prepareColdStart(seeds: TaskSeed[]) {
  const { database, storage } = await openTestCore(seeds);
  await database.flushWrites();
  const loadRuntime = cacheSuccess(() =>
    createTestRuntime({ storage, widget: createWidgetAdapter() }),
  );
  return { storage, loadRuntime, runTask: registerTask(loadRuntime) };
}

function flattenTree(tree: WidgetTree): WidgetTree["props"][] {
  return [tree.props, ...tree.children.flatMap(flattenTree)];
}

function listDrawnViews(theme = "light") {
  return flattenTree(drawWidgetById.mock.lastCall[0][theme]);
}

function listDrawnTexts() {
  return listDrawnViews().flatMap((view) => view.text || []);
}

function createClickEvent(accessibilityLabel: string) {
  const view = listDrawnViews().find((props) => props.accessibilityLabel === accessibilityLabel)!;
  return {
    widgetAction: "WIDGET_CLICK",
    clickAction: view.clickAction,
    clickActionData: JSON.stringify(view.clickActionData),
  };
}

test("a new widget displays today's tasks and the Collected count", async () => {
  const { runTask } = await prepareColdStart([RENT_TASK, { state: "collected" }]);

  await runTask({ widgetAction: "WIDGET_ADDED" });

  expect(listDrawnTexts()).toEqual(["Today", "1 collected", "Pay the rent"]);
});

test("a periodic update after midnight displays the new day", async () => {
  const { runTask } = await prepareColdStart([{ ...RENT_TASK, dueAt: "2027-01-09T00:00" }]);
  await runTask();

  jest.setSystemTime(new Date("2027-01-09T00:10"));
  await runTask();

  expect(listDrawnTexts()).toContain("Pay the rent");
});

test("a day without tasks says so", async () => {
  const { runTask } = await prepareColdStart([{ state: "collected" }]);

  await runTask();

  expect(listDrawnTexts()).toEqual(["Nothing due today", "1 collected"]);
});

test("the header counts the tasks that do not fit", async () => {
  const { runTask } = await prepareColdStart(Array(7).fill({ dueAt: "2027-01-08T00:00" }));

  await runTask();

  expect(listDrawnTexts()).toContain("+2 more");
});

test("a widget resized to two cells displays counts", async () => {
  const { runTask } = await prepareColdStart([RENT_TASK, { dueAt: "2027-01-07T00:00" }]);
  await runTask();

  await runTask({ widgetAction: "WIDGET_RESIZED", width: 160 });

  expect(listDrawnTexts()).toEqual(["Today", "2", "to do", "1 overdue", "0 collected"]);
});

test.each([
  ["light", "#FFFFFF"],
  ["dark", "#1C2520"],
])("the %s widget has the background %s", async (theme, expectedColor) => {
  const { runTask } = await prepareColdStart([]);

  await runTask();

  expect(listDrawnViews(theme)[0]?.backgroundColor).toBe(expectedColor);
});

test("tapping the widget opens the List", async () => {
  const { runTask } = await prepareColdStart([]);

  await runTask();

  expect(listDrawnViews()[0]).toMatchObject({
    clickAction: "OPEN_URI",
    clickActionData: { uri: "offhand:///" },
  });
});

test("tapping a circle saves the completion before the headless task ends", async () => {
  const { runTask, storage } = await prepareColdStart([RENT_TASK]);

  await runTask({
    widgetAction: "WIDGET_CLICK",
    clickAction: "COMPLETE_TASK",
    clickActionData: '{"taskId":"rent","completionCount":0}',
  });

  expect(await readSavedTask(storage, "rent")).toMatchObject({ state: "done" });
});

test("tapping a circle removes the task from the widget", async () => {
  const { runTask } = await prepareColdStart([RENT_TASK]);
  await runTask();

  await runTask(createClickEvent("Mark done: Pay the rent"));

  expect(listDrawnTexts()).toEqual(["Nothing due today"]);
});

test("a task with open subtasks is completed without confirmation", async () => {
  const { runTask, storage } = await prepareColdStart([
    { ...RENT_TASK, subtasks: [{ title: "Check the amount" }] },
  ]);
  await runTask();

  await runTask(createClickEvent("Mark done: Pay the rent"));

  expect(await readSavedTask(storage, "rent")).toMatchObject({ state: "done" });
});

test("a double tap completes one occurrence of a repeating task", async () => {
  const { runTask, storage } = await prepareColdStart([
    { ...RENT_TASK, repeatRule: { freq: "daily" } },
  ]);
  await runTask();
  const clickEvent = createClickEvent("Mark done: Pay the rent");

  await Promise.all([runTask(clickEvent), runTask(clickEvent)]);

  expect(await readSavedTask(storage, "rent")).toMatchObject({ dueAt: "2027-01-09T00:00" });
});

test("a tap does not bring back a deleted task", async () => {
  const { runTask, storage, loadRuntime } = await prepareColdStart([RENT_TASK]);
  await runTask();
  const clickEvent = createClickEvent("Mark done: Pay the rent");
  (await loadRuntime()).taskActions.deleteTask("rent");

  await runTask(clickEvent);

  expect(await readSavedTask(storage, "rent")).toBeUndefined();
});

test.each([
  ["COMPLETE_TASK", "null"],
  ["COMPLETE_TASK", '{"taskId":"rent"}'],
  ["COMPLETE_TASK", '{"taskId":7,"completionCount":0}'],
  ["UNKNOWN_ACTION", '{"taskId":"rent","completionCount":0}'],
])("the malformed click %s %s changes nothing", async (clickAction, clickActionData) => {
  const { runTask, storage } = await prepareColdStart([RENT_TASK]);

  await runTask({ widgetAction: "WIDGET_CLICK", clickAction, clickActionData });

  expect(await readSavedTask(storage, "rent")).toMatchObject({ state: "scheduled" });
});

test("a widget whose tasks cannot be read asks the user to open the app", async () => {
  jest.spyOn(console, "warn").mockImplementationOnce(() => undefined);
  const runTask = registerTask(() => Promise.reject(new Error("Storage is unreadable.")));

  await runTask();

  expect(listDrawnTexts()).toEqual(["Open Offhand to see your day"]);
});

test("removing a widget does not load the runtime", async () => {
  const loadRuntime = jest.fn();

  await registerTask(loadRuntime)({ widgetAction: "WIDGET_DELETED" });

  expect(loadRuntime).not.toHaveBeenCalled();
});

test("an edit in the app redraws the widget", async () => {
  const runtime = await createTestRuntime({ widget: createWidgetAdapter() });

  seedTasks(runtime, [RENT_TASK]);
  await jest.advanceTimersByTimeAsync(1_000);

  expect(listDrawnTexts()).toContain("Pay the rent");
});
