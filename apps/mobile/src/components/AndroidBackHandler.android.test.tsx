import { act, fireEvent, screen } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";

import { advanceTime, pressControlAndSettle } from "../../test/interactions";
import { renderApp } from "../../test/render-app";

const TASKS = [{ id: "venue" }];

function pressSystemBack() {
  return act(async () => DeviceEventEmitter.emit("hardwareBackPress"));
}

test("Back returns from the repeat editor to the Schedule form", async () => {
  await renderApp({ url: "/schedule?taskId=venue&expanded=1", tasks: TASKS });
  await pressControlAndSettle("button", "Repeat, Never");

  await pressSystemBack();

  expect(screen.getByRole("button", { name: /^Schedule for/ })).toBeOnTheScreen();
});

test("Back returns from manual entry to the list of people", async () => {
  await renderApp({ url: "/delegate?taskId=venue", tasks: TASKS });
  await pressControlAndSettle("button", "Enter someone else");

  await pressSystemBack();

  expect(screen.getByLabelText("Name, phone or e-mail")).toBeOnTheScreen();
});

test("Back closes a sheet above manual entry without leaving that step", async () => {
  await renderApp({ url: "/delegate?taskId=venue", tasks: TASKS });
  await pressControlAndSettle("button", "Enter someone else");
  await pressControlAndSettle("button", "When, No date");

  await pressSystemBack();

  expect(screen.getByLabelText("Phone or e-mail")).toBeOnTheScreen();
});

test("Back returns from the sign-in code to the typed address", async () => {
  const { runtime } = await renderApp({ url: "/sign-in" });
  jest.spyOn(runtime.sharing.account, "requestCode").mockResolvedValue();
  fireEvent.changeText(screen.getByLabelText("E-mail address"), "alex@example.com");
  await pressControlAndSettle("button", "Send me a code");
  await advanceTime(0);

  await pressSystemBack();

  expect(screen.getByLabelText("E-mail address")).toHaveDisplayValue("alex@example.com");
});
