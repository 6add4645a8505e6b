import { fireEvent, screen, within } from "@testing-library/react-native";

/** The titles of the List's mounted rows, in order. */
export function getRowTitles(section = ""): string[] {
  return screen
    .queryAllByTestId(new RegExp(`^task-row-${section}`))
    .map((row) => within(row).getByTestId("task-title").props.children);
}

export function pressButton(label: string | RegExp): void {
  fireEvent.press(screen.getByLabelText(label));
}

/** Types `text` into the field labelled `fieldLabel`, and presses Return. */
export function submitText(fieldLabel: string, text: string): void {
  fireEvent.changeText(screen.getByLabelText(fieldLabel), text);
  fireEvent(screen.getByLabelText(fieldLabel), "submitEditing");
}

/** Runs the accessibility action that the element labelled `elementLabel` offers as `actionLabel`. */
export function runAccessibilityAction(elementLabel: string | RegExp, actionLabel: string): void {
  const element = screen.getByLabelText(elementLabel);
  const actions: { name: string; label: string }[] = element.props.accessibilityActions;
  const action = actions.find(({ label }) => label === actionLabel);
  if (!action)
    throw new Error(`The element has no accessibility action labelled "${actionLabel}".`);
  fireEvent(element, "accessibilityAction", { nativeEvent: { actionName: action.name } });
}
