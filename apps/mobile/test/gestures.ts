import { act, fireEvent } from "@testing-library/react-native";
import { GestureDetector, State } from "react-native-gesture-handler";
import { fireGestureHandler } from "react-native-gesture-handler/jest-utils";

type TestElement = Parameters<typeof fireEvent>[0];

const ROW_WIDTH_PT = 400;

function findGestureDetector(element: TestElement): TestElement {
  if (element.type === GestureDetector) return element;
  if (!element.parent) throw new Error("`element` is not inside a GestureDetector.");
  return findGestureDetector(element.parent);
}

/** Swipes the SwipeRow around `element` by `fraction` of its width; a negative value swipes left. */
export async function swipeRow(
  element: TestElement,
  fraction: number,
  { isCancelled = false } = {},
): Promise<void> {
  const absoluteX = fraction * ROW_WIDTH_PT;
  fireEvent(element, "layout", { nativeEvent: { layout: { width: ROW_WIDTH_PT } } });
  await act(async () => {
    fireGestureHandler(findGestureDetector(element).props.gesture, [
      { state: State.BEGAN, absoluteX: 0 },
      { state: State.ACTIVE, absoluteX },
      { state: State.ACTIVE, absoluteX },
      { state: isCancelled ? State.CANCELLED : State.END, absoluteX },
    ]);
    await jest.advanceTimersByTimeAsync(0);
  });
}
