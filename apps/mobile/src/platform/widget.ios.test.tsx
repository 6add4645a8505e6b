import { readFileSync } from "node:fs";
import path from "node:path";

import { AppRegistry } from "react-native";

import { seedTasks } from "../../test/test-core";
import { createTestRuntime } from "../../test/test-runtime";
import { createWidgetAdapter, registerWidgetTask } from "./widget";

jest.mock("@bacons/apple-targets", () => {
  const nativeModule = { setString: jest.fn(), reloadWidget: jest.fn() };
  Object.assign(globalThis.expo.modules, { ExtensionStorage: nativeModule });
  return { ...jest.requireActual("@bacons/apple-targets"), nativeModule };
});

jest.mock("expo-constants", () => ({ expoConfig: { ios: { bundleIdentifier: "app.offhand" } } }));

const { nativeModule } = jest.requireMock("@bacons/apple-targets");

const SWIFT_SOURCE = readFileSync(
  path.join(__dirname, "../../targets/widget/WidgetSnapshot.swift"),
  "utf8",
);

beforeEach(() => {
  jest.useFakeTimers({ now: new Date("2027-01-08T09:41") });
  jest.clearAllMocks();
});

async function publishOneTask() {
  const runtime = await createTestRuntime({ widget: createWidgetAdapter() });
  seedTasks(runtime, [{ title: "Pay the rent", dueAt: "2027-01-08T00:00" }]);
  await runtime.flushPendingWrites();
  const [key, json, appGroup] = nativeModule.setString.mock.lastCall;
  return { key, appGroup, snapshot: JSON.parse(json) };
}

function listSwiftProperties(structName: string) {
  const [, body] = SWIFT_SOURCE.match(new RegExp(`struct ${structName}:.*?{(.*?)}`, "s"))!;
  return body!.match(/(?<=let )\w+/g)!;
}

test("the snapshot is stored as one JSON string", async () => {
  const { snapshot } = await publishOneTask();

  expect(snapshot.entries[0].tasks).toMatchObject([{ title: "Pay the rent" }]);
});

test("the snapshot is stored in the App Group", async () => {
  expect((await publishOneTask()).appGroup).toBe("group.app.offhand");
});

test("the timelines reload after the snapshot is stored", async () => {
  await publishOneTask();

  expect(nativeModule.reloadWidget.mock.invocationCallOrder.at(-1)).toBeGreaterThan(
    nativeModule.setString.mock.invocationCallOrder.at(-1),
  );
});

test("Swift reads the key that the snapshot is stored under", async () => {
  expect(SWIFT_SOURCE).toContain(`storageKey = "${(await publishOneTask()).key}"`);
});

test("Swift supports the snapshot's version", async () => {
  const { snapshot } = await publishOneTask();

  expect(SWIFT_SOURCE).toContain(`supportedVersion = ${snapshot.version}\n`);
});

test.each([
  ["WidgetSnapshot", ""],
  ["WidgetEntry", "entries.0."],
  ["WidgetTask", "entries.0.tasks.0."],
])("the JSON has every property of the Swift struct %s", async (structName, pathPrefix) => {
  const { snapshot } = await publishOneTask();

  for (const property of listSwiftProperties(structName)) {
    expect(snapshot).toHaveProperty(pathPrefix + property);
  }
});

test("no headless task is registered", () => {
  const registerHeadlessTask = jest.spyOn(AppRegistry, "registerHeadlessTask");

  registerWidgetTask(createTestRuntime);

  expect(registerHeadlessTask).not.toHaveBeenCalled();
});
