import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { AccessibilityInfo } from "react-native";

import { emitAppState } from "../../../test/app-state";
import { advanceTime, pressControlAndSettle } from "../../../test/interactions";
import { renderApp } from "../../../test/render-app";
import { goToList } from "./navigation";

beforeEach(() => {
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(false);
  jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
});

async function renderShell() {
  const { runtime } = await renderApp({
    tasks: [
      { id: "run", title: "Run" },
      { id: "swim", title: "Swim" },
    ],
  });
  const deleteTask = (taskId: string) =>
    act(async () => runtime.undo.offerUndo("delete", runtime.taskActions.deleteTask(taskId)));
  return { runtime, deleteTask };
}

function queryUndoButton() {
  return screen.queryByRole("button", { name: "Undo" });
}

test("Undo reverses the action", async () => {
  const { runtime, deleteTask } = await renderShell();
  await deleteTask("run");
  await pressControlAndSettle("button", "Undo");
  expect(runtime.tasks.getTask("run")?.title).toBe("Run");
});

test("Undo times out 5 s after the latest action", async () => {
  const { deleteTask } = await renderShell();
  await deleteTask("run");
  await advanceTime(3000);
  await deleteTask("swim");
  await advanceTime(4999);
  expect(queryUndoButton()).toBeOnTheScreen();
  await advanceTime(1);
  expect(queryUndoButton()).toBeNull();
});

test("Undo ends when the app goes to the background", async () => {
  const { deleteTask } = await renderShell();
  await deleteTask("run");
  await act(async () => emitAppState("background"));
  expect(queryUndoButton()).toBeNull();
});

test("with a screen reader, Undo stays until it is dismissed", async () => {
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(true);
  const { deleteTask } = await renderShell();
  await deleteTask("run");
  await advanceTime(10_000);
  expect(queryUndoButton()).toBeOnTheScreen();
  await pressControlAndSettle("button", "Dismiss");
  expect(queryUndoButton()).toBeNull();
});

test("the result of an action is announced", async () => {
  const { deleteTask } = await renderShell();
  await deleteTask("run");
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("Deleted “Run”");
});

test("an unknown link offers the way to the List", async () => {
  const { getUrl } = await renderApp({ url: "/no-such-screen" });
  await pressControlAndSettle("button", "Go to your list");
  expect(getUrl()).toBe("/");
});

test.each([
  ["another tab", ["/settings"]],
  ["a screen above another tab", ["/settings", "/about"]],
] as const)("goToList shows the List from %s", async (_description, paths) => {
  await renderApp();
  for (const path of paths) await act(async () => router.navigate(path));
  await act(async () => goToList());
  expect(screen.getByRole("tab", { name: "List" })).toBeSelected();
});

test("Back from a linked task shows the List", async () => {
  await renderApp({ url: "/task/run", tasks: [{ id: "run" }] });
  await pressControlAndSettle("button", "Back");
  expect(screen.getByRole("tab", { name: "List" })).toBeSelected();
});

test("a tapped notification closes an open sheet", async () => {
  const { runtime, getUrl } = await renderApp({ url: "/export", tasks: [{ id: "run" }] });
  await act(async () => runtime.reminders.store.setState({ pendingRoute: "/task/run" }));
  await pressControlAndSettle("button", "Back");
  expect(getUrl()).toBe("/");
});
