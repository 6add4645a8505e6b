import { pressControlAndSettle } from "../../../test/interactions";
import { renderWithRuntime } from "../../../test/render-app";
import { ReminderSettings } from "./ReminderSettings";

test("choosing a repeat interval saves it", async () => {
  const { runtime } = await renderWithRuntime(<ReminderSettings />);

  await pressControlAndSettle("radio", "60 min");

  expect(runtime.settings.getState().nagMinutes).toBe(60);
});
