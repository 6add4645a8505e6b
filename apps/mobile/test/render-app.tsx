import { act, render } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import path from "node:path";
import type { ReactElement } from "react";

import type { AppRuntime } from "@/runtime/app-runtime";
import type { PlatformAdapters } from "@/runtime/platform-adapters";
import { RuntimeContext } from "@/runtime/runtime-context";
import { TaskCommandsProvider } from "@/screens/shell/TaskCommandsProvider";

import type { TaskSeed } from "./factories";
import { seedTasks } from "./test-core";
import { createTestRuntime } from "./test-runtime";

const ROUTES_DIRECTORY = path.join(__dirname, "../src/app");

type RenderOptions = {
  /** The local time at which Jest's fake timers start. The default is a Friday morning. */
  now?: string;
  tasks?: TaskSeed[];
  adapters?: Partial<PlatformAdapters>;
  /** A runtime that the test has prepared; `now` and `adapters` then have no effect. */
  runtime?: AppRuntime;
};

async function prepareRuntime({
  now = "2027-01-08T09:41",
  tasks = [],
  adapters,
  runtime,
}: RenderOptions): Promise<AppRuntime> {
  if (!runtime) jest.useFakeTimers({ now: new Date(now) });
  const preparedRuntime = runtime ?? (await createTestRuntime(adapters));
  seedTasks(preparedRuntime, tasks);
  return preparedRuntime;
}

function flushEffects(): Promise<void> {
  return act(async () => undefined);
}

/** Renders every route and layout, starting at `url`. */
export async function renderApp({
  url = "/",
  ...options
}: RenderOptions & { url?: string } = {}): Promise<{ runtime: AppRuntime; getUrl: () => string }> {
  const runtime = await prepareRuntime(options);
  const { getPathnameWithParams } = renderRouter(ROUTES_DIRECTORY, {
    initialUrl: url,
    wrapper: ({ children }) => <RuntimeContext value={runtime}>{children}</RuntimeContext>,
  });
  await flushEffects();
  return { runtime, getUrl: getPathnameWithParams };
}

/** Renders one component without the router or the Undo bar, which is faster than `renderApp`. */
export async function renderWithRuntime(
  element: ReactElement,
  options: RenderOptions = {},
): Promise<{ runtime: AppRuntime }> {
  const runtime = await prepareRuntime(options);
  render(element, {
    wrapper: ({ children }) => (
      <RuntimeContext value={runtime}>
        <TaskCommandsProvider>{children}</TaskCommandsProvider>
      </RuntimeContext>
    ),
  });
  await flushEffects();
  return { runtime };
}
