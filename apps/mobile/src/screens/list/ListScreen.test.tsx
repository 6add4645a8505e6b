import { act, fireEvent, screen } from "@testing-library/react-native";
import { FlatList, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import ReorderableList from "react-native-reorderable-list";
import { useSafeAreaFrame } from "react-native-safe-area-context";

import { playRefusalHaptic } from "@/lib/haptics";

import { emitAppState } from "../../../test/app-state";
import type { TaskSeed } from "../../../test/factories";
import { swipeRow } from "../../../test/gestures";
import { advanceTime } from "../../../test/interactions";
import { getRowTitles, pressButton, runAccessibilityAction } from "../../../test/list-screen";
import { renderApp } from "../../../test/render-app";
import { useMetadataSegments } from "./row/use-metadata-segments";

jest.mock("@/lib/haptics");
// Every render of a row calls this hook once.
jest.mock("./row/use-metadata-segments", () => ({
  useMetadataSegments: jest.fn(
    jest.requireActual("./row/use-metadata-segments").useMetadataSegments,
  ),
}));

const COLLECTED_TASKS = ["A", "B", "C"].map((title) => ({ id: title, title }));
const TWO_DAYS = [
  { title: "Monday task", dueAt: "2027-01-11T00:00" },
  { title: "Tuesday task", dueAt: "2027-01-12T00:00" },
];

function foregroundAt(localTime: string) {
  jest.setSystemTime(new Date(localTime));
  return act(async () => emitAppState("active"));
}

async function dropRow(from: number, to: number) {
  fireEvent(screen.UNSAFE_getByType(ReorderableList), "reorder", { from, to });
  await advanceTime(100);
}

function listRenderedTitles(edit: () => unknown) {
  jest.mocked(useMetadataSegments).mockClear();
  act(() => void edit());
  return jest.mocked(useMetadataSegments).mock.calls.map(([task]) => task.title);
}

beforeEach(() => {
  jest.mocked(useKeyboardState).mockReturnValue(0);
});

test("rows are ordered collected, scheduled, someday, delegated, done", async () => {
  const tasks: TaskSeed[] = [
    { title: "5", state: "done" },
    { title: "4", delegateId: "jonas" },
    { title: "3", state: "someday" },
    { title: "2", dueAt: "2027-02-01T00:00" },
    { title: "1" },
  ];
  await renderApp({ tasks });
  expect(getRowTitles()).toEqual(["1", "2", "3", "4", "5"]);
});

test("an empty section has no header", async () => {
  await renderApp({ tasks: COLLECTED_TASKS });
  expect(screen.getAllByTestId(/-header$/).map((header) => header.props.testID)).toEqual([
    "collected-header",
  ]);
});

test("an empty list says how to add a task", async () => {
  await renderApp();
  expect(screen.getByText("Pull down to add a task")).toBeOnTheScreen();
});

test("progress counts today's completions out of those plus the tasks due by today", async () => {
  await renderApp({
    tasks: [
      { completedAt: "2027-01-08T14:00:00.000Z" },
      { completedAt: "2027-01-07T14:00:00.000Z" },
      { dueAt: "2027-01-07T00:00" },
      { dueAt: "2027-01-08T00:00" },
      { dueAt: "2027-01-09T00:00" },
    ],
  });
  expect(screen.getByText("1 of 3 done today")).toBeOnTheScreen();
});

test("a timed task becomes overdue at its minute", async () => {
  await renderApp({
    tasks: [{ title: "Call", dueAt: "2027-01-08T09:42", hasTime: true }],
  });
  expect(screen.queryByLabelText(/^Call, overdue/)).toBeNull();
  await foregroundAt("2027-01-08T09:42");
  expect(screen.getByLabelText(/^Call, overdue/)).toBeOnTheScreen();
});

test("the header changes at midnight", async () => {
  await renderApp();
  await foregroundAt("2027-01-09T00:00");
  expect(screen.getByText("Saturday")).toBeOnTheScreen();
});

test.each([
  ["Defer", "/schedule?taskId=A"],
  ["Schedule", "/schedule?taskId=A&expanded=1"],
  ["Delegate", "/delegate?taskId=A"],
])("the %s swipe action opens %s", async (label, url) => {
  const { getUrl } = await renderApp({ tasks: COLLECTED_TASKS });
  await swipeRow(screen.getByText("A"), 0.4);
  await act(async () => pressButton(label));
  expect(getUrl()).toBe(url);
});

test.each([
  [{ state: "collected" }, "/schedule?taskId=A"],
  [{ state: "delegated", delegateId: "jonas" }, "/delegate?taskId=A"],
] as const)("the icon of a task with %j opens %s", async (fields, url) => {
  const { getUrl } = await renderApp({ tasks: [{ id: "A", ...fields }] });
  await act(async () => fireEvent.press(screen.getByTestId("task-icon")));
  expect(getUrl()).toBe(url);
});

test("a done task's icon reopens it", async () => {
  await renderApp({ tasks: [{ title: "A", state: "done" }] });
  pressButton("Reopen A");
  expect(getRowTitles("collected")).toEqual(["A"]);
});

test("a swipe right reopens a done task", async () => {
  await renderApp({ tasks: [{ title: "A", state: "done" }] });
  await swipeRow(screen.getByText("A"), 0.4);
  expect(getRowTitles("collected")).toEqual(["A"]);
});

test("a full swipe on a task with an open subtask asks first", async () => {
  await renderApp({ tasks: [{ title: "A", subtasks: [{ title: "Step" }] }] });
  await swipeRow(screen.getByText("A"), 0.75);
  expect(screen.getByText("1 subtask is still open")).toBeOnTheScreen();
});

test("Clear moves the done tasks to the archive", async () => {
  const { runtime } = await renderApp({ tasks: [{ id: "A", state: "done" }] });
  pressButton("Clear done tasks");
  expect(runtime.tasks.getTask("A")?.state).toBe("archived");
});

test.each([
  ["Done", ["A", "C"]],
  ["Delete", ["A", "C"]],
  ["Move up", ["B", "A", "C"]],
  ["Move down", ["A", "C", "B"]],
])("the accessibility action %s leaves Collected as %j", async (label, titles) => {
  await renderApp({ tasks: COLLECTED_TASKS });
  runAccessibilityAction("B", label);
  expect(getRowTitles("collected")).toEqual(titles);
});

test("a drop on another day keeps the order", async () => {
  await renderApp({ tasks: TWO_DAYS });
  await dropRow(1, 2);
  expect(getRowTitles()).toEqual(["Monday task", "Tuesday task"]);
});

test("a refused drop plays the error haptic", async () => {
  await renderApp({ tasks: TWO_DAYS });
  jest.mocked(playRefusalHaptic).mockClear();
  await dropRow(1, 2);
  expect(playRefusalHaptic).toHaveBeenCalledTimes(1);
});

test("a drop above the first header moves the task to the top of its section", async () => {
  await renderApp({ tasks: COLLECTED_TASKS });
  await dropRow(3, 0);
  expect(getRowTitles()).toEqual(["C", "A", "B"]);
});

test("the list scrolls an edited row above the keyboard", async () => {
  // The keyboard's top is at 340 pt, and the field ends at 600 pt.
  jest.mocked(useSafeAreaFrame).mockReturnValue({ x: 0, y: 0, width: 320, height: 640 });
  jest.mocked(useKeyboardState).mockReturnValue(300);
  const scrollToOffset = jest.spyOn(FlatList.prototype, "scrollToOffset");
  jest
    .mocked(View.prototype.measure)
    .mockImplementation((callback) => callback(0, 0, 320, 100, 0, 500));
  await renderApp({ tasks: COLLECTED_TASKS });
  pressButton("C");
  await advanceTime(300);
  expect(scrollToOffset).toHaveBeenCalledWith({ offset: 268 });
});

test("renaming one of 10,000 tasks re-renders only its row", async () => {
  const tasks = Array.from({ length: 10_000 }, (_, index) => ({
    id: `${index}`,
    title: `Task ${index}`,
  }));
  const { runtime } = await renderApp({ tasks });
  expect(listRenderedTitles(() => runtime.taskActions.renameTask("3", "Renamed"))).toEqual([
    "Renamed",
  ]);
});

test("adding a task does not re-render the rows that it pushes down", async () => {
  const { runtime } = await renderApp({ tasks: COLLECTED_TASKS });
  expect(listRenderedTitles(() => runtime.taskActions.addTasks(["New"]))).toEqual(["New"]);
});

test("completing a task re-renders only its row", async () => {
  const { runtime } = await renderApp({ tasks: COLLECTED_TASKS });
  expect(listRenderedTitles(() => runtime.taskActions.completeTask("A"))).toEqual(["A"]);
});
