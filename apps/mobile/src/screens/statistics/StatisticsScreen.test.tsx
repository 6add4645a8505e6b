import { screen } from "@testing-library/react-native";

import { pressControl } from "../../../test/interactions";
import { renderWithRuntime } from "../../../test/render-app";
import { StatisticsScreen } from "./StatisticsScreen";

jest.mock("expo-router", () => ({ useFocusEffect: jest.fn() }));

const TASKS = [
  { completedAt: "2027-01-08T13:00:00.000Z" },
  { completedAt: "2027-01-07T13:00:00.000Z" },
  { createdAt: "2027-01-07T02:41:00.000Z" },
  { dueAt: "2027-01-07T00:00" },
];

test("without a completion, the screen asks for one", async () => {
  await renderWithRuntime(<StatisticsScreen />, { tasks: [{ title: "Open task" }] });
  expect(screen.getByText("Complete a task to see stats")).toBeOnTheScreen();
});

test("the figures for open tasks are labelled with their units", async () => {
  await renderWithRuntime(<StatisticsScreen />, { tasks: TASKS });
  expect(screen.getByLabelText("Average collected age: 1.5 days")).toBeOnTheScreen();
  expect(screen.getByLabelText("Overdue: 1 task")).toBeOnTheScreen();
});

test("a press on a bar replaces the total", async () => {
  await renderWithRuntime(<StatisticsScreen />, { tasks: TASKS });
  pressControl("button", "Yesterday: 1 task");
  expect(screen.queryByLabelText("Completed: 2 tasks")).toBeNull();
});

test("a second press on a bar restores the total", async () => {
  await renderWithRuntime(<StatisticsScreen />, { tasks: TASKS });
  pressControl("button", "Yesterday: 1 task");
  pressControl("button", "Yesterday: 1 task");
  expect(screen.getByLabelText("Completed: 2 tasks")).toBeOnTheScreen();
});
