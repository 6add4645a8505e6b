import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { requestEntry } from "@/lib/capture/entry-request";

import { emitAppState } from "../../../../test/app-state";
import {
  getRowTitles,
  pressButton,
  runAccessibilityAction,
  submitText,
} from "../../../../test/list-screen";
import { renderApp } from "../../../../test/render-app";

const SWIPE_HINT = /Swipe right to finish/;

function getEntryField() {
  return screen.getByLabelText("New task");
}

async function openEntry(mode: "single" | "serial", titles: string[] = []) {
  const { runtime } = await renderApp({ tasks: titles.map((title) => ({ title })) });
  fireEvent(screen.getByLabelText("Add a task"), mode === "single" ? "press" : "longPress");
  return { runtime, getTasks: () => runtime.tasks.store.getState().orderedTasks };
}

function typeKey(key: string, nativeText: string) {
  fireEvent(getEntryField(), "keyPress", { nativeEvent: { key } });
  fireEvent.changeText(getEntryField(), nativeText);
}

test("a new task goes to the top of Collected, trimmed", async () => {
  await openEntry("single", ["Older"]);
  submitText("New task", "  Buy stamps ");
  expect(getRowTitles("collected")).toEqual(["Buy stamps", "Older"]);
});

test("a blank title adds no task", async () => {
  const { getTasks } = await openEntry("single");
  submitText("New task", "   ");
  expect(getTasks()).toEqual([]);
});

test("a serial run keeps its typed order above older tasks", async () => {
  await openEntry("serial", ["Older"]);
  submitText("New task", "A");
  submitText("New task", "B");
  expect(getRowTitles()).toEqual(["A", "B", "Older"]);
});

test("a serial run keeps one input mounted past the first screen of rows", async () => {
  await openEntry("serial");
  const initialField = getEntryField();
  fireEvent.changeText(initialField, "Task\n".repeat(15));
  expect(getEntryField() === initialField).toBe(true);
});

test("a key pressed before the field has cleared starts the next title", async () => {
  await openEntry("serial");
  submitText("New task", "Milk");
  typeKey("E", "MilkE");
  expect(getEntryField()).toHaveDisplayValue("E");
});

test("a title that starts with the previous one is kept whole", async () => {
  await openEntry("serial");
  submitText("New task", "A");
  typeKey("A", "A");
  typeKey("B", "AB");
  expect(getEntryField()).toHaveDisplayValue("AB");
});

test("the field's icon switches to serial entry", async () => {
  await openEntry("single");
  pressButton("Add several tasks");
  submitText("New task", "A");
  expect(getEntryField()).toHaveDisplayValue("");
});

test("the add button offers serial entry to a screen reader", async () => {
  await renderApp();
  runAccessibilityAction("Add a task", "Add several tasks");
  expect(screen.getByText(/Return adds another/)).toBeOnTheScreen();
});

test("blur saves the draft once", async () => {
  await openEntry("serial");
  fireEvent.changeText(getEntryField(), "Draft");
  fireEvent(getEntryField(), "blur");
  expect(getRowTitles()).toEqual(["Draft"]);
});

test("backgrounding saves the draft once", async () => {
  await openEntry("serial");
  fireEvent.changeText(getEntryField(), "Draft");
  await act(async () => {
    emitAppState("inactive");
    emitAppState("background");
  });
  expect(getRowTitles()).toEqual(["Draft"]);
});

test("leaving the List saves the draft", async () => {
  const { getTasks } = await openEntry("single");
  fireEvent.changeText(getEntryField(), "Draft");
  await act(async () => router.navigate("/about"));
  expect(getTasks()).toMatchObject([{ title: "Draft" }]);
});

test("a draft saved by a tap on another row stays at the end of its run", async () => {
  const { getTasks } = await openEntry("serial", ["Older"]);
  submitText("New task", "A");
  fireEvent.changeText(getEntryField(), "B");
  pressButton("Older");
  expect(getTasks().map((task) => task.title)).toEqual(["A", "B", "Older"]);
});

test("a title past 200 characters is kept whole in the note", async () => {
  const { getTasks } = await openEntry("single");
  submitText("New task", "x".repeat(201));
  expect(getTasks()).toMatchObject([{ title: `${"x".repeat(199)}…`, note: "x".repeat(201) }]);
});

test("text past the note's limit stays in the field with a message", async () => {
  await openEntry("single");
  submitText("New task", "x".repeat(10_001));
  expect(screen.getByText(/up to 10,000 characters/)).toBeOnTheScreen();
  expect(getEntryField().props.value).toHaveLength(10_001);
});

test("adding a task expands Collected", async () => {
  await renderApp({ tasks: [{ title: "Older" }] });
  pressButton("Collected, 1 task");
  pressButton("Add a task");
  submitText("New task", "New");
  expect(getRowTitles()).toEqual(["New", "Older"]);
});

test("Return saves a title with date words as typed, in Collected", async () => {
  await openEntry("single");
  submitText("New task", "Call Mum tomorrow 6pm");
  expect(getRowTitles("collected")).toEqual(["Call Mum tomorrow 6pm"]);
});

test("the date chip saves one scheduled task with a reminder", async () => {
  const { getTasks } = await openEntry("single");
  fireEvent.changeText(getEntryField(), "Call Mum tomorrow 6pm");
  await act(async () => pressButton(/^Schedule for tomorrow/));
  expect(getTasks()).toMatchObject([
    { title: "Call Mum", state: "scheduled", dueAt: "2027-01-09T18:00", reminderOn: true },
  ]);
});

test("the add link fills the entry field and saves nothing", async () => {
  await renderApp({ url: "/add?title=Buy%20stamps" });
  expect(getEntryField()).toHaveDisplayValue("Buy stamps");
  expect(getRowTitles()).toEqual([]);
});

test.each(["/about", "/statistics"] as const)(
  "the quick action opens the entry field from %s",
  async (url) => {
    await renderApp();
    await act(async () => router.navigate(url));
    await act(async () => requestEntry());
    expect(getEntryField()).toBeOnTheScreen();
  },
);

test("the add link opens the entry field from another tab", async () => {
  await renderApp({ url: "/statistics" });
  await act(async () => router.navigate("/add?title=Milk"));
  expect(getEntryField()).toHaveDisplayValue("Milk");
});

test("the first task shows the swipe hint", async () => {
  await openEntry("single");
  submitText("New task", "First");
  expect(screen.getByText(SWIPE_HINT)).toBeOnTheScreen();
});

test("the swipe hint does not return for a later first task", async () => {
  await openEntry("single");
  submitText("New task", "First");
  runAccessibilityAction("First", "Delete");
  pressButton("Add a task");
  submitText("New task", "Second");
  expect(screen.queryByText(SWIPE_HINT)).toBeNull();
});

test("emptying an existing title keeps the old title", async () => {
  await renderApp({ tasks: [{ title: "Buy stamps" }] });
  pressButton("Buy stamps");
  submitText("Task title", " ");
  expect(getRowTitles()).toEqual(["Buy stamps"]);
});

test("an untouched editor does not overwrite a title changed elsewhere", async () => {
  const { runtime } = await renderApp({ tasks: [{ id: "task", title: "Old" }] });
  pressButton("Old");
  act(() => void runtime.taskActions.renameTask("task", "Synced"));
  fireEvent(screen.getByLabelText("Task title"), "blur");
  expect(getRowTitles()).toEqual(["Synced"]);
});

test("a toolbar action applies to the edited title", async () => {
  await renderApp({ tasks: [{ title: "Old" }] });
  pressButton("Old");
  fireEvent.changeText(screen.getByLabelText("Task title"), "New");
  pressButton("Done");
  expect(getRowTitles("done")).toEqual(["New"]);
});

test("the toolbar reorders by taps alone", async () => {
  await renderApp({ tasks: [{ title: "A" }, { title: "B" }] });
  pressButton("B");
  pressButton("Move up");
  fireEvent(screen.getByLabelText("Task title"), "blur");
  expect(getRowTitles()).toEqual(["B", "A"]);
});
