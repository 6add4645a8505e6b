import { createLargeScenario } from "../../../dev/scenarios/large";
import { createFakeStorage } from "../../../test/fake-storage";
import { seedTasks } from "../../../test/test-core";
import { createTestRuntime } from "../../../test/test-runtime";

jest.setTimeout(180_000);

let storedValues: Map<string, string>;

beforeAll(async () => {
  const storage = createFakeStorage();
  const runtime = await createTestRuntime({ storage });
  seedTasks(runtime, createLargeScenario(new Date(), 10_000, 50_000).tasks);
  await runtime.flushPendingWrites();
  runtime.stop();
  storedValues = storage.values;
});

async function launchWithFullStorage() {
  const storage = createFakeStorage(storedValues);
  const runtime = await createTestRuntime({ storage });
  await runtime.flushPendingWrites();
  storage.writtenBytes = 0;
  return { storage, runtime };
}

test("10,000 active and 50,000 archived tasks read back", async () => {
  const { runtime } = await launchWithFullStorage();
  await runtime.tasks.loadArchive();
  const { activeTasks, archivedTasks } = runtime.tasks.store.getState();
  expect([activeTasks.size, archivedTasks.size]).toEqual([10_000, 50_000]);
});

test("launch reads no archived task", async () => {
  const { storage } = await launchWithFullStorage();
  expect(storage.readKeys.filter((key) => key.includes("archive/"))).toEqual([]);
});

test("completing a repeating task writes at most 256 KB", async () => {
  const { storage, runtime } = await launchWithFullStorage();
  const task = runtime.tasks.store.getState().orderedTasks.find(({ repeatRule }) => repeatRule);
  runtime.taskActions.completeTask(task!.id);
  await runtime.flushPendingWrites();
  expect(storage.writtenBytes).toBeGreaterThan(0);
  expect(storage.writtenBytes).toBeLessThanOrEqual(256_000);
});
