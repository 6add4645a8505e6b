import { fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import type { TaskSeed } from "../../../test/factories";
import { pressControl } from "../../../test/interactions";
import { renderWithRuntime } from "../../../test/render-app";
import { RepeatSheet } from "./RepeatSheet";
import { ScheduleSheet } from "./ScheduleSheet";

const PRESETS = <ScheduleSheet isInitiallyExpanded={false} taskId="task" />;
const FORM = <ScheduleSheet isInitiallyExpanded taskId="task" />;
const REPEAT = <RepeatSheet taskId="task" />;
const WEEKLY_TASK: TaskSeed = { dueAt: "2027-01-11T00:00", repeatRule: { freq: "weekly" } };

beforeEach(() => {
  jest.spyOn(router, "canGoBack").mockReturnValue(true);
  jest.spyOn(router, "back").mockReturnValue().mockClear();
  jest.spyOn(router, "dismissTo").mockReturnValue().mockClear();
});

async function renderSheet(sheet: typeof FORM, task: TaskSeed = {}) {
  const { runtime } = await renderWithRuntime(sheet, {
    now: "2027-01-08T09:41",
    tasks: [{ id: "task", ...task }],
  });
  return { getTask: () => runtime.tasks.getTask("task") };
}

test("a defer preset applies in one tap and closes the sheet", async () => {
  const { getTask } = await renderSheet(PRESETS);
  pressControl("button", "+1 week, Jan 15");
  expect(getTask()).toMatchObject({
    state: "scheduled",
    dueAt: "2027-01-15T00:00",
    hasTime: false,
    reminderOn: false,
  });
  expect(router.back).toHaveBeenCalledTimes(1);
});

test("a reminder preset sets a time and turns the reminder on", async () => {
  const { getTask } = await renderSheet(PRESETS);
  pressControl("button", /^This evening/);
  expect(getTask()).toMatchObject({ dueAt: "2027-01-08T18:00", hasTime: true, reminderOn: true });
});

test("Clear date returns a Someday task to Collected", async () => {
  const { getTask } = await renderSheet(PRESETS, { state: "someday" });
  pressControl("button", "Clear date");
  expect(getTask()?.state).toBe("collected");
});

test("the form saves nothing before its button is pressed", async () => {
  const { getTask } = await renderSheet(FORM);
  pressControl("radio", "Tuesday, January 12");
  expect(getTask()?.dueAt).toBeNull();
});

test("the form can schedule without a reminder", async () => {
  const { getTask } = await renderSheet(FORM);
  pressControl("switch", "Reminder");
  pressControl("button", "Schedule for Sat, Jan 9");
  expect(getTask()).toMatchObject({ dueAt: "2027-01-09T00:00", reminderOn: false });
});

test("clearing the time keeps the date", async () => {
  const { getTask } = await renderSheet(FORM, { dueAt: "2027-01-12T14:30", hasTime: true });
  pressControl("button", "Clear time");
  pressControl("button", "Schedule for Tue, Jan 12");
  expect(getTask()).toMatchObject({ dueAt: "2027-01-12T00:00", hasTime: false });
});

test("the form warns about a reminder time in the past", async () => {
  await renderSheet(FORM);
  pressControl("radio", "Friday, January 8");
  expect(screen.getByText("09:00 has passed")).toBeOnTheScreen();
});

test.each([
  ["This time", "2027-01-11T00:00"],
  ["Every time", "2027-01-12T00:00"],
])("moving a repeating task with %s gives the anchor %s", async (choice, expectedAnchor) => {
  const { getTask } = await renderSheet(FORM, WEEKLY_TASK);
  pressControl("radio", "Tuesday, January 12");
  pressControl("button", "Schedule for Tue, Jan 12");
  pressControl("button", choice);
  expect(getTask()).toMatchObject({
    dueAt: "2027-01-12T00:00",
    repeatRule: { anchorAt: expectedAnchor },
  });
});

test("the Delegate row saves a chosen date and opens the picker", async () => {
  const { getTask } = await renderSheet(FORM);
  pressControl("radio", "Tuesday, January 12");
  pressControl("button", "Delegate, Nobody");
  expect(getTask()?.dueAt).toBe("2027-01-12T00:00");
  expect(router.dismissTo).toHaveBeenCalledWith({
    pathname: "/delegate",
    params: { taskId: "task" },
  });
});

test("the Delegate row saves no date from an untouched form", async () => {
  const { getTask } = await renderSheet(FORM);
  pressControl("button", "Delegate, Nobody");
  expect(getTask()?.dueAt).toBeNull();
});

test("a repeat on an undated task schedules it from today", async () => {
  const { getTask } = await renderSheet(REPEAT);
  pressControl("radio", "Daily");
  pressControl("button", "Save");
  expect(getTask()).toMatchObject({ dueAt: "2027-01-08T00:00", repeatRule: { freq: "daily" } });
});

test("Never removes the repeat rule and keeps the date", async () => {
  const { getTask } = await renderSheet(REPEAT, WEEKLY_TASK);
  pressControl("radio", "Never");
  pressControl("button", "Save");
  expect(getTask()).toMatchObject({ dueAt: "2027-01-11T00:00", repeatRule: null });
});

test("the only selected weekday cannot be turned off", async () => {
  await renderSheet(REPEAT, { ...WEEKLY_TASK, repeatRule: { freq: "weekly", weekdays: [3] } });
  pressControl("checkbox", "Wednesday");
  expect(screen.getByRole("checkbox", { name: "Wednesday" })).toBeChecked();
});

test.each([
  ["90", 90],
  ["0", 1],
  ["", 1],
  ["x", 1],
])("typing the interval %j saves %i", async (text, expectedInterval) => {
  const { getTask } = await renderSheet(REPEAT, WEEKLY_TASK);
  fireEvent.changeText(screen.getByLabelText("Interval"), text);
  pressControl("button", "Save");
  expect(getTask()?.repeatRule?.interval).toBe(expectedInterval);
});

test("the sheet of an unknown task says that it is gone", async () => {
  await renderSheet(PRESETS, { id: "other-task" });
  expect(screen.getByText("This task is gone")).toBeOnTheScreen();
});
