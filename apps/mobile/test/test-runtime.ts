import { createAppRuntime, type AppRuntime } from "@/runtime/app-runtime";
import type { PlatformAdapters } from "@/runtime/platform-adapters";

import { fakeDateTimePicker } from "../dev/fakes/fake-date-time-picker";
import { createFakeNotifications } from "../dev/fakes/fake-notifications";
import { createFakeWidget } from "../dev/fakes/fake-widget";
import { createFakeStorage } from "./fake-storage";
import { createTestSharingAdapters } from "./test-sharing-adapters";

const runningRuntimes: AppRuntime[] = [];

afterEach(() => runningRuntimes.splice(0).forEach((runtime) => runtime.stop()));

function createTestAdapters(overrides: Partial<PlatformAdapters> = {}): PlatformAdapters {
  return {
    storage: createFakeStorage(),
    files: { shareFile: jest.fn(async () => undefined), pickFile: jest.fn(async () => null) },
    dateTimePicker: fakeDateTimePicker,
    notifications: createFakeNotifications(),
    widget: createFakeWidget(),
    syncStore: null,
    sharing: createTestSharingAdapters(),
    ...overrides,
  };
}

/** Starts the whole app without a UI. It stops at the end of the test. */
export async function createTestRuntime(
  overrides: Partial<PlatformAdapters> = {},
): Promise<AppRuntime> {
  const runtime = await createAppRuntime(createTestAdapters(overrides));
  runningRuntimes.push(runtime);
  return runtime;
}
