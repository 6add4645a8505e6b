import { fireEvent, screen } from "@testing-library/react-native";

import { ShareStatusChip } from "@/screens/sharing/ShareStatusChip";
import { goBack } from "@/screens/shell/navigation";

import { advanceTime, pressControl } from "../../../test/interactions";
import { renderWithRuntime } from "../../../test/render-app";
import { loseRequest, setUpParticipants } from "../../../test/sharing-device";
import { DelegateSheet } from "./DelegateSheet";

const mockIsFocused = jest.fn(() => true);

jest.mock("@/screens/shell/navigation");
jest.mock("expo-router", () => ({
  useFocusEffect: jest.fn(),
  useNavigation: () => ({ isFocused: mockIsFocused }),
}));

const TASKS = [{ id: "venue", title: "Book the venue" }];

async function renderPicker() {
  const { sender } = await setUpParticipants();
  await renderWithRuntime(<DelegateSheet taskId="venue" />, { runtime: sender, tasks: TASKS });
  return sender;
}

async function pressButton(name: string | RegExp) {
  pressControl("button", name);
  await advanceTime(100);
}

test("a contact is matched by any of their identifiers", async () => {
  const sender = await renderPicker();
  await pressButton("Show my contacts");

  await pressButton("Maya Klein, +1 202 555 0164");

  expect(sender.tasks.getTask("venue")?.share?.status).toBe("pending");
});

test("the picker closes once the task is sent", async () => {
  await renderPicker();
  jest.mocked(goBack).mockClear();
  await pressButton("Show my contacts");

  await pressButton(/Maya Klein/);

  expect(goBack).toHaveBeenCalledTimes(1);
});

test("a picker that was covered when the answer arrived accepts another choice", async () => {
  const sender = await renderPicker();
  await pressButton("Show my contacts");
  mockIsFocused.mockReturnValueOnce(false);
  await pressButton(/Ben Rossi/);

  await pressButton(/Maya Klein/);

  expect(sender.tasks.getTask("venue")?.share?.personName).toBe("Maya Klein");
});

test("the share sheet opens by itself for an unmatched person", async () => {
  const sender = await renderPicker();
  await pressButton("Show my contacts");

  await pressButton(/Ben Rossi/);

  expect(sender.adapters.sharing.shareText).toHaveBeenCalledWith("Book the venue");
});

test("after a late answer, only the row's chip opens the share sheet", async () => {
  const sender = await renderPicker();
  await pressButton("Show my contacts");
  sender.network.fault = loseRequest;
  await pressButton(/Ben Rossi/);
  sender.network.fault = null;
  await advanceTime(2000);

  screen.rerender(<ShareStatusChip task={sender.tasks.getTask("venue")!} />);
  await pressButton("Send as text");

  expect(sender.adapters.sharing.shareText).toHaveBeenCalledTimes(1);
});

test("an invalid number is explained, and the task is not delegated", async () => {
  const sender = await renderPicker();
  await pressButton("Enter someone else");
  fireEvent.changeText(screen.getByLabelText("Phone or e-mail"), "555 01");

  await pressButton("Delegate");

  expect(screen.getByText(/doesn’t look like a phone number/)).toBeOnTheScreen();
  expect(sender.tasks.getTask("venue")?.state).toBe("collected");
});
