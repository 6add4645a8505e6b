import fc from "fast-check";
import { z } from "zod";

import { createFakeStorage, type FakeStorage } from "../../../test/fake-storage";
import { exportRecoveryFile, readTestFile } from "../../../test/import-files";
import {
  listActiveTitles,
  openTestCore,
  readAllRecords,
  relaunchTestCore,
  type TestCore,
} from "../../../test/test-core";
import { openDatabase } from "./database";

const COMPLETED_AT = "2027-01-08T15:00:00.000Z";
const DAMAGED_TEXT = '[{"id":"a","title":"Sto';

function findKey(storage: FakeStorage, fragment: string) {
  return [...storage.values.keys()].find((key) => key.includes(fragment))!;
}

/** The ids "a", "i" and "q" hash to one archive partition. A `null` text removes its key. */
async function archiveIntoDamagedPartition(damagedText: string | null = DAMAGED_TEXT) {
  const core = await relaunchTestCore(
    await openTestCore([
      { id: "a", title: "Stored", state: "archived", completedAt: COMPLETED_AT },
      { id: "i", title: "Cleared", completedAt: COMPLETED_AT },
      { id: "q", title: "Open" },
    ]),
  );
  const { values } = core.storage;
  const damagedKey = findKey(core.storage, "archive/");
  const intactText = values.get(damagedKey)!;
  if (damagedText === null) values.delete(damagedKey);
  else values.set(damagedKey, damagedText);

  core.taskActions.archiveDoneTasks();
  await core.database.flushWrites();
  return { ...core, damagedKey, repairPartition: () => values.set(damagedKey, intactText) };
}

async function archiveOpenTask(core: TestCore) {
  core.taskActions.completeTask("q");
  core.taskActions.archiveDoneTasks();
  await core.database.flushWrites();
}

async function listSavedArchiveIds(core: TestCore) {
  return [...(await readAllRecords(await relaunchTestCore(core))).archivedTasks.keys()];
}

beforeEach(() => jest.useFakeTimers({ now: new Date(COMPLETED_AT) }));
afterEach(() => jest.useRealTimers());

test.each([DAMAGED_TEXT, "{}", "[null]", null])(
  "after archiving into a partition with the text %j, a later edit is saved",
  async (damagedText) => {
    const core = await archiveIntoDamagedPartition(damagedText);
    core.taskActions.renameTask("q", "Renamed");
    expect(listActiveTitles(await relaunchTestCore(core))).toEqual(["Renamed"]);
  },
);

test("the damaged text survives the writes of a later launch", async () => {
  const core = await archiveIntoDamagedPartition();
  const relaunched = await relaunchTestCore(core);
  await archiveOpenTask(relaunched);
  expect(relaunched.storage.values.get(core.damagedKey)).toBe(DAMAGED_TEXT);
});

test("loading the archive still reports the damage", async () => {
  const { tasks } = await relaunchTestCore(await archiveIntoDamagedPartition());
  await expect(tasks.loadArchive()).rejects.toMatchObject({ reason: "unreadable" });
});

test("a partition that is readable again has its old and its new tasks", async () => {
  const core = await archiveIntoDamagedPartition();
  await archiveOpenTask(core);
  core.repairPartition();
  expect(await listSavedArchiveIds(core)).toEqual(["a", "i", "q"]);
});

test("a write to a partition that is readable again removes its overlay", async () => {
  const core = await archiveIntoDamagedPartition();
  core.repairPartition();
  await archiveOpenTask(core);
  expect(findKey(core.storage, "overlay")).toBeUndefined();
});

test("a damaged overlay is not overwritten either", async () => {
  const core = await archiveIntoDamagedPartition();
  const overlayKey = findKey(core.storage, "overlay");
  core.storage.values.set(overlayKey, "[{");
  await archiveOpenTask(core);
  expect(core.storage.values.get(overlayKey)).toBe("[{");
});

test("the recovery file has the task that was archived after the damage", async () => {
  const { name, text } = await exportRecoveryFile((await archiveIntoDamagedPartition()).storage);
  const { tasks } = await readTestFile(name, text);
  expect(tasks.map((task) => task.title).sort()).toEqual(["Cleared", "Open"]);
});

test("the recovery file has the damaged text", async () => {
  const { storage, damagedKey } = await archiveIntoDamagedPartition();
  const { text } = await exportRecoveryFile(storage);
  expect(JSON.parse(text).rawStorage[damagedKey]).toBe(DAMAGED_TEXT);
});

test("the recovery file omits an overlay's deletions", async () => {
  const core = await archiveIntoDamagedPartition();
  core.taskActions.deleteTask("i");
  await core.database.flushWrites();
  const { text } = await exportRecoveryFile(core.storage);
  expect(JSON.parse(text).tasks).toMatchObject([{ title: "Open" }]);
});

test("every put and deletion is saved, whichever reads fail during the writes", async () => {
  const stepArbitrary = fc.record({
    id: fc.constantFrom("a", "b", "c"),
    isDeletion: fc.boolean(),
    successfulReadCount: fc.nat(3),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 8 }), async (steps) => {
      const storage = createFakeStorage();
      const database = await openDatabase(storage);
      const expectedRecords = new Map<string, unknown>();
      for (const [version, { id, isDeletion, successfulReadCount }] of steps.entries()) {
        storage.remainingReadCount = successfulReadCount;
        if (isDeletion) {
          database.deleteRecord("notes", id);
          expectedRecords.delete(id);
        } else {
          database.putRecord("notes", { id, version });
          expectedRecords.set(id, { id, version });
        }
        await database.flushWrites();
      }

      const reopened = await openDatabase(createFakeStorage(storage.values));
      const records = await reopened.readRecords("notes", z.unknown());
      expect(new Set(records)).toEqual(new Set(expectedRecords.values()));
    }),
  );
});
