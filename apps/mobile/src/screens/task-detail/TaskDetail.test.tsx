import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { emitAppState } from "../../../test/app-state";
import type { TaskSeed } from "../../../test/factories";
import { pressControl } from "../../../test/interactions";
import { renderWithRuntime } from "../../../test/render-app";
import { refusedDraftStore } from "./refused-drafts";
import { TaskDetail } from "./TaskDetail";

beforeEach(() => refusedDraftStore.setState({ drafts: [] }));

async function renderDetail(task: TaskSeed = {}) {
  const onClose = jest.fn();
  const { runtime } = await renderWithRuntime(<TaskDetail onClose={onClose} taskId="task" />, {
    tasks: [
      { id: "task", title: "Plan the trip", ...task },
      { id: "other-task", title: "Buy stamps" },
    ],
  });
  return { runtime, onClose, getTask: () => runtime.tasks.getTask("task") };
}

function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

function blurField(label: string) {
  fireEvent(screen.getByLabelText(label), "blur");
}

function runAutosaveTimer() {
  act(() => jest.advanceTimersByTime(400));
}

test("a title is saved while its field still has focus", async () => {
  const { getTask } = await renderDetail();
  typeText("Title", "Plan the Lisbon trip");
  runAutosaveTimer();
  expect(getTask()?.title).toBe("Plan the Lisbon trip");
});

test("an autosave leaves a trailing space in the field", async () => {
  await renderDetail();
  typeText("Title", "Plan the ");
  runAutosaveTimer();
  expect(screen.getByLabelText("Title")).toHaveProp("value", "Plan the ");
});

test("a title deleted letter by letter returns whole", async () => {
  const { getTask } = await renderDetail();
  typeText("Title", "P");
  runAutosaveTimer();
  typeText("Title", "");
  blurField("Title");
  expect(getTask()?.title).toBe("Plan the trip");
});

test("an over-long title is shortened and copied to the note once", async () => {
  const { getTask } = await renderDetail();
  typeText("Title", "a".repeat(201));
  runAutosaveTimer();
  typeText("Title", "a".repeat(202));
  blurField("Title");
  screen.unmount();
  expect(getTask()).toMatchObject({ title: `${"a".repeat(199)}…`, note: "a".repeat(202) });
});

test("backgrounding saves a note at once", async () => {
  const { getTask } = await renderDetail();
  typeText("Note", "Window seat");
  act(() => emitAppState("background"));
  expect(getTask()?.note).toBe("Window seat");
});

test("selecting another task saves the draft to the task it was typed for", async () => {
  const { getTask, onClose } = await renderDetail();
  typeText("Note", "Window seat");
  screen.rerender(<TaskDetail onClose={onClose} taskId="other-task" />);
  expect(getTask()?.note).toBe("Window seat");
  expect(screen.getByLabelText("Note")).toHaveDisplayValue("");
});

test("an over-long note is refused with its limit, and the saved note stays", async () => {
  const { getTask } = await renderDetail({ note: "Window seat" });
  typeText("Note", "a".repeat(10_001));
  runAutosaveTimer();
  expect(screen.getByText("A note can have up to 10,000 characters.")).toBeOnTheScreen();
  expect(getTask()?.note).toBe("Window seat");
});

test("a change from elsewhere appears in a field that is not being edited", async () => {
  const { runtime } = await renderDetail();
  act(() => void runtime.taskActions.renameTask("task", "Plan the Porto trip"));
  expect(screen.getByLabelText("Title")).toHaveDisplayValue("Plan the Porto trip");
});

test("a typed subtask is added once when blur and backgrounding coincide", async () => {
  const { getTask } = await renderDetail();
  typeText("Add subtask", "Book flights");
  act(() => {
    blurField("Add subtask");
    emitAppState("background");
  });
  expect(getTask()?.subtasks).toMatchObject([{ title: "Book flights" }]);
});

test("an over-long subtask is refused with its limit and stays in the field", async () => {
  await renderDetail();
  typeText("Add subtask", "a".repeat(201));
  blurField("Add subtask");
  expect(screen.getByText("A subtask can have up to 200 characters.")).toBeOnTheScreen();
  expect(screen.getByLabelText("Add subtask")).toHaveDisplayValue("a".repeat(201));
});

test.each(["Note", "Subtask title", "Add subtask"])(
  "over-long text in %s returns after another task was selected",
  async (label) => {
    const { onClose } = await renderDetail({ subtasks: [{ title: "Book flights" }] });
    typeText(label, "a".repeat(10_001));
    screen.rerender(<TaskDetail onClose={onClose} taskId="other-task" />);
    screen.rerender(<TaskDetail onClose={onClose} taskId="task" />);
    expect(screen.getByLabelText(label)).toHaveDisplayValue("a".repeat(10_001));
  },
);

test("a subtask can be renamed", async () => {
  const { getTask } = await renderDetail({ subtasks: [{ title: "Book flights" }] });
  typeText("Subtask title", "Book the train");
  blurField("Subtask title");
  expect(getTask()?.subtasks).toMatchObject([{ title: "Book the train" }]);
});

test("a subtask can be deleted", async () => {
  const { getTask } = await renderDetail({
    subtasks: [{ title: "Book flights" }, { title: "Pack" }],
  });
  pressControl("button", "Delete subtask Book flights");
  expect(getTask()?.subtasks).toMatchObject([{ title: "Pack" }]);
});

test("checking the last subtask leaves the task open", async () => {
  const { getTask } = await renderDetail({ subtasks: [{ title: "Book flights" }] });
  fireEvent.press(screen.getByRole("checkbox", { name: "Book flights" }));
  expect(getTask()).toMatchObject({ state: "collected", subtasks: [{ done: true }] });
});

test("cancelling the open-subtask confirmation leaves the task open", async () => {
  const { getTask, onClose } = await renderDetail({ subtasks: [{ title: "Book flights" }] });
  pressControl("button", "Mark done");
  pressControl("button", "Cancel");
  expect(getTask()?.state).toBe("collected");
  expect(onClose).not.toHaveBeenCalled();
});

test("a task without open subtasks is completed without a confirmation", async () => {
  const { getTask, onClose } = await renderDetail({
    subtasks: [{ title: "Book flights", done: true }],
  });
  pressControl("button", "Mark done");
  expect(getTask()?.state).toBe("done");
  expect(onClose).toHaveBeenCalledTimes(1);
});

test("Mark done asks about a subtask that is typed but not submitted", async () => {
  await renderDetail();
  typeText("Add subtask", "Book flights");
  pressControl("button", "Mark done");
  expect(screen.getByText("1 subtask is still open")).toBeOnTheScreen();
});

test("Undo after Delete restores text that was still being typed", async () => {
  const { runtime, getTask } = await renderDetail();
  typeText("Add subtask", "Book flights");
  pressControl("button", "Delete task");
  act(() => runtime.undo.applyUndo());
  expect(getTask()?.subtasks).toMatchObject([{ title: "Book flights" }]);
});

test("a done task can be reopened", async () => {
  const { getTask } = await renderDetail({ state: "done" });
  pressControl("button", "Reopen");
  expect(getTask()?.state).toBe("collected");
});

test("the reminder switch of a dated task saves at once", async () => {
  const { getTask } = await renderDetail({ dueAt: "2027-01-12T00:00", reminderOn: true });
  fireEvent.press(screen.getByRole("switch", { name: "Reminder" }));
  expect(getTask()?.reminderOn).toBe(false);
});

test("the reminder switch of an undated task opens the Schedule form", async () => {
  const navigate = jest.spyOn(router, "navigate").mockReturnValue();
  await renderDetail();
  fireEvent.press(screen.getByRole("switch", { name: "Reminder" }));
  expect(navigate).toHaveBeenCalledWith({
    pathname: "/schedule",
    params: { taskId: "task", expanded: "1" },
  });
});

test("a task deleted from elsewhere is reported as gone", async () => {
  const { runtime } = await renderDetail();
  act(() => void runtime.taskActions.deleteTask("task"));
  expect(screen.getByText("This task is gone")).toBeOnTheScreen();
});
