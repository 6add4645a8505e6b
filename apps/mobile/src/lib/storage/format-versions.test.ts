import { createFakeStorage } from "../../../test/fake-storage";
import backupVersion1 from "../../../test/fixtures/backup-v1.json";
import storageVersion1 from "../../../test/fixtures/storage-v1.json";
import { readTestFile } from "../../../test/import-files";
import { readAllRecords } from "../../../test/test-core";
import { createTestRuntime } from "../../../test/test-runtime";

const EXPECTED_TASKS = [
  { title: "Buy stamps", state: "collected", note: "First class" },
  {
    title: "Water the plants",
    dueAt: "2027-01-11T18:00",
    subtasks: [{ title: "Balcony" }],
    repeatRule: { freq: "weekly", weekdays: [1, 4] },
  },
  { title: "Book the van", state: "delegated" },
  { title: "Pay the rent", state: "archived" },
];

function openVersion1Storage() {
  return createTestRuntime({ storage: createFakeStorage(Object.entries(storageVersion1)) });
}

test("version 1 storage opens with its tasks", async () => {
  const { orderedTasks, archivedTasks } = await readAllRecords(await openVersion1Storage());
  expect([...orderedTasks, ...archivedTasks.values()]).toMatchObject(EXPECTED_TASKS);
});

test("version 1 storage opens with its settings", async () => {
  const { settings } = await openVersion1Storage();
  expect(settings.getState().nagMinutes).toBe(5);
});

test("a version 1 backup is read with its tasks", async () => {
  const { tasks } = await readTestFile("backup.json", JSON.stringify(backupVersion1));
  expect(tasks).toMatchObject(EXPECTED_TASKS);
});
