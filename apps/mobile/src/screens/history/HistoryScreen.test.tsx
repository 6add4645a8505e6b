import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import type { TaskSeed } from "../../../test/factories";
import { swipeRow } from "../../../test/gestures";
import { renderWithRuntime } from "../../../test/render-app";
import { createTestRuntime } from "../../../test/test-runtime";
import { HistoryScreen } from "./HistoryScreen";

jest.mock("expo-router", () => ({ useScrollToTop: jest.fn() }));

const TASKS: TaskSeed[] = [
  { id: "a", title: "Submit expenses", note: "Receipts are scanned", state: "archived" },
];

function findRow() {
  return screen.findByRole("button", { name: /^Submit expenses, / });
}

test("the restore accessibility action returns the task to the list", async () => {
  const { runtime } = await renderWithRuntime(<HistoryScreen />, { tasks: TASKS });
  fireEvent(await findRow(), "accessibilityAction", { nativeEvent: { actionName: "restore" } });
  expect(runtime.tasks.getTask("a")?.state).toBe("collected");
});

test("the delete accessibility action deletes the task", async () => {
  const { runtime } = await renderWithRuntime(<HistoryScreen />, { tasks: TASKS });
  fireEvent(await findRow(), "accessibilityAction", { nativeEvent: { actionName: "delete" } });
  expect(runtime.tasks.getTask("a")).toBeUndefined();
});

test("a press on a row shows the task's note", async () => {
  await renderWithRuntime(<HistoryScreen />, { tasks: TASKS });
  fireEvent.press(await findRow());
  expect(screen.getByText("Receipts are scanned")).toBeOnTheScreen();
});

test("a task can be deleted by presses alone", async () => {
  const { runtime } = await renderWithRuntime(<HistoryScreen />, { tasks: TASKS });
  fireEvent.press(await findRow());
  fireEvent.press(screen.getByRole("button", { name: "Delete permanently" }));
  expect(runtime.tasks.getTask("a")).toBeUndefined();
  expect(screen.getByText("No history yet")).toBeOnTheScreen();
});

test("a query without a match says so", async () => {
  await renderWithRuntime(<HistoryScreen />, { tasks: TASKS });
  fireEvent.changeText(await screen.findByLabelText("Search history"), "zeppelin");
  expect(screen.getByText("No matching tasks")).toBeOnTheScreen();
});

test("a swipe on a search result deletes that task, not the row's previous one", async () => {
  const olderTask: TaskSeed = {
    title: "Run",
    state: "archived",
    completedAt: "2027-01-01T12:00:00.000Z",
  };
  const { runtime } = await renderWithRuntime(<HistoryScreen />, { tasks: [...TASKS, olderTask] });
  fireEvent.changeText(await screen.findByLabelText("Search history"), "run");
  await swipeRow(screen.getByText("Run"), -0.5);
  expect([...runtime.tasks.store.getState().archivedTasks.keys()]).toEqual(["a"]);
});

async function renderUnreadableHistory() {
  jest.useFakeTimers();
  const runtime = await createTestRuntime();
  jest.spyOn(runtime.tasks, "loadArchive").mockRejectedValue(new Error("I/O error"));
  await renderWithRuntime(<HistoryScreen />, { runtime, tasks: TASKS });
  return runtime;
}

test("a retry after a failed load shows the tasks", async () => {
  const runtime = await renderUnreadableHistory();
  jest.mocked(runtime.tasks.loadArchive).mockRestore();
  fireEvent.press(await screen.findByRole("button", { name: "Try again" }));
  expect(await findRow()).toBeOnTheScreen();
});

test("an unreadable History can be exported", async () => {
  const runtime = await renderUnreadableHistory();
  const shareFile = jest.spyOn(runtime.adapters.files, "shareFile");
  fireEvent.press(await screen.findByRole("button", { name: "Export a copy" }));
  await waitFor(() => expect(shareFile).toHaveBeenCalledTimes(1));
});

test("a failed export of an unreadable History says so", async () => {
  const runtime = await renderUnreadableHistory();
  jest.spyOn(runtime.adapters.files, "shareFile").mockRejectedValue(new Error("I/O error"));
  fireEvent.press(await screen.findByRole("button", { name: "Export a copy" }));
  expect(await screen.findByText(/The copy couldn’t be made/)).toBeOnTheScreen();
});
