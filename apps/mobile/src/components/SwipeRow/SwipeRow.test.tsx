import { fireEvent, render, screen } from "@testing-library/react-native";
import * as Haptics from "expo-haptics";
import { Text } from "react-native";

import { swipeRow } from "../../../test/gestures";
import { advanceTime } from "../../../test/interactions";
import { createDeleteSwipe, type SwipeAction, SwipeRow, useSwipeGroup } from ".";

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  impactAsync: jest.fn(async () => undefined),
}));
jest.useFakeTimers();

const onAction = jest.fn();

function createAction(label: string): SwipeAction {
  return { label, icon: "checkmark", tone: "primary", onTrigger: () => onAction(label) };
}

function Rows() {
  const group = useSwipeGroup();
  const rightSwipe = {
    action: createAction("Done"),
    threshold: 0.75,
    menu: { actions: [createAction("Defer")], threshold: 0.4, width: 0.6 },
  };
  return ["First", "Second"].map((title) => (
    <SwipeRow
      group={group}
      key={title}
      leftSwipe={createDeleteSwipe(() => onAction("Delete"))}
      rightSwipe={rightSwipe}
    >
      <Text>{title}</Text>
    </SwipeRow>
  ));
}

async function finishAnimations() {
  await advanceTime(500);
}

async function swipeAndSettle(title: string, fraction: number, options?: { isCancelled: boolean }) {
  await swipeRow(screen.getByText(title), fraction, options);
  await finishAnimations();
}

beforeEach(() => {
  jest.clearAllMocks();
  render(<Rows />);
});

test("a closed row mounts no pane", () => {
  expect(screen.queryByText("Defer", { includeHiddenElements: true })).toBeNull();
});

test("a release under the menu threshold closes the row", async () => {
  await swipeAndSettle("First", 0.39);
  expect(screen.queryByText("Defer")).toBeNull();
});

test("a release at the menu threshold leaves the menu open", async () => {
  await swipeAndSettle("First", 0.4);
  expect(screen.getByRole("button", { name: "Defer" })).toBeOnTheScreen();
});

test.each([0.74, -0.39])("a release at %d of the width triggers nothing", async (fraction) => {
  await swipeAndSettle("First", fraction);
  expect(onAction).not.toHaveBeenCalled();
});

test.each([
  [0.75, "Done"],
  [-0.4, "Delete"],
])("a release at %d of the width triggers %s once", async (fraction, label) => {
  await swipeAndSettle("First", fraction);
  expect(onAction.mock.calls).toEqual([[label]]);
});

test("a cancelled swipe triggers nothing", async () => {
  await swipeAndSettle("First", -0.9, { isCancelled: true });
  expect(onAction).not.toHaveBeenCalled();
});

test("a menu button triggers its action", async () => {
  await swipeAndSettle("First", 0.5);
  fireEvent.press(screen.getByRole("button", { name: "Defer" }));
  expect(onAction.mock.calls).toEqual([["Defer"]]);
});

test("swiping an open menu shut does not run on into the opposite action", async () => {
  await swipeAndSettle("First", 0.5);
  await swipeAndSettle("First", -1);
  expect(onAction).not.toHaveBeenCalled();
});

test("a tap on an open row closes it", async () => {
  await swipeAndSettle("First", 0.5);
  fireEvent.press(screen.getByRole("button", { name: "Close actions" }));
  await finishAnimations();
  expect(screen.queryByText("Defer")).toBeNull();
});

test("opening a row closes the other one", async () => {
  await swipeAndSettle("First", 0.5);
  await swipeAndSettle("Second", 0.5);
  expect(screen.getAllByText("Defer")).toHaveLength(1);
});

test("crossing a threshold plays one haptic", async () => {
  await swipeAndSettle("First", 0.5);
  expect(Haptics.impactAsync).toHaveBeenCalledTimes(1);
});
