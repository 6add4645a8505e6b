import { renderApp } from "../../../test/render-app";
import { createTestRuntime } from "../../../test/test-runtime";

test("a tap from before the first render opens its task", async () => {
  jest.useFakeTimers();
  const runtime = await createTestRuntime();
  runtime.reminders.store.setState({ pendingRoute: "/task/dentist" });

  const { getUrl } = await renderApp({ runtime, tasks: [{ id: "dentist" }] });

  expect(getUrl()).toBe("/task/dentist");
});
