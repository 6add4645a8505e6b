import { reloadAppAsync } from "expo";

import { emitAppState } from "../../test/app-state";
import { createFakeStorage } from "../../test/fake-storage";
import { createTestRuntime } from "../../test/test-runtime";
import { registerTimeZoneReload } from "./time-zone-reload";

let mockTimeZone: string;
let unsubscribe: () => void;

jest.mock("expo", () => ({ ...jest.requireActual("expo"), reloadAppAsync: jest.fn() }));
jest.mock("expo-localization", () => ({
  ...jest.requireActual("expo-localization"),
  getCalendars: () => [{ timeZone: mockTimeZone }],
}));

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  unsubscribe();
  jest.mocked(reloadAppAsync).mockClear();
  jest.useRealTimers();
});

async function launchInBerlin(storage = createFakeStorage()) {
  mockTimeZone = "Europe/Berlin";
  const runtime = await createTestRuntime({ storage });
  unsubscribe = registerTimeZoneReload(async () => runtime);
  return runtime;
}

async function enterForeground(timeZone: string) {
  mockTimeZone = timeZone;
  emitAppState("active");
  await jest.advanceTimersByTimeAsync(0);
}

test.each([
  ["Europe/Berlin", 0],
  ["Asia/Tokyo", 1],
])("returning to the app in %s reloads it %i times", async (timeZone, expectedCount) => {
  await launchInBerlin();
  await enterForeground(timeZone);
  expect(reloadAppAsync).toHaveBeenCalledTimes(expectedCount);
});

test("an unsaved change prevents the reload", async () => {
  jest.spyOn(console, "warn").mockImplementation();
  const storage = createFakeStorage();
  const runtime = await launchInBerlin(storage);
  storage.remainingWriteCount = 0;
  runtime.taskActions.addTasks(["Buy stamps"]);

  await enterForeground("Asia/Tokyo");

  expect(reloadAppAsync).not.toHaveBeenCalled();
});
