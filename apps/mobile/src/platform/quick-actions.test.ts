import * as QuickActions from "expo-quick-actions";

import { entryRequestStore } from "@/lib/capture/entry-request";

import { emitAppState } from "../../test/app-state";
import { registerQuickActions } from "./quick-actions";

let mockInitialAction: QuickActions.Action | undefined;

jest.mock("expo-quick-actions", () => ({
  __esModule: true,
  get initial() {
    return mockInitialAction;
  },
  setItems: jest.fn(async () => undefined),
  addListener: jest.fn(),
}));

const ADD_TASK_ACTION = { id: "add-task", title: "Add a task" };

beforeEach(() => {
  jest.clearAllMocks();
  mockInitialAction = undefined;
  entryRequestStore.setState({ request: null });
});

test("a headless launch publishes no quick action", () => {
  registerQuickActions();
  expect(QuickActions.setItems).not.toHaveBeenCalled();
});

test("the quick action is published when the app becomes active", () => {
  registerQuickActions();
  emitAppState("active");
  expect(QuickActions.setItems).toHaveBeenCalledWith([expect.objectContaining(ADD_TASK_ACTION)]);
});

test("a launch by the quick action requests the entry field", () => {
  mockInitialAction = ADD_TASK_ACTION;
  registerQuickActions();
  expect(entryRequestStore.getState().request).toEqual({ title: "" });
});

test("the quick action requests the entry field while the app runs", () => {
  registerQuickActions();
  jest.mocked(QuickActions.addListener).mock.calls[0]?.[0](ADD_TASK_ACTION);
  expect(entryRequestStore.getState().request).toEqual({ title: "" });
});
