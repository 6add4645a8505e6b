import { act, fireEvent, screen } from "@testing-library/react-native";

export function pressControl(
  role: "button" | "radio" | "checkbox" | "switch",
  name: string | RegExp,
): void {
  fireEvent.press(screen.getByRole(role, { name }));
}

/** Presses a control, then lets the promises that its handler started settle. */
export function pressControlAndSettle(...control: Parameters<typeof pressControl>): Promise<void> {
  return act(async () => pressControl(...control));
}

/** Advances Jest's fake timers and renders the resulting updates. */
export function advanceTime(durationMs: number): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}
