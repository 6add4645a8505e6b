import { z } from "zod";

import { createFakeStorage, type FakeStorage } from "../../../test/fake-storage";
import { listActiveTitles, openTestCore, relaunchTestCore } from "../../../test/test-core";
import { openCore } from "../core";
import { openDatabase } from "./database";
import { MANIFEST_KEY } from "./manifest";

afterEach(() => jest.useRealTimers());

async function createStorageWithTask() {
  const { storage } = await relaunchTestCore(await openTestCore([{ title: "Buy stamps" }]));
  return storage;
}

function findTaskKey(storage: FakeStorage) {
  return [...storage.values.keys()].find((key) => key.includes("active/"))!;
}

test.each<[string, (storage: FakeStorage) => void]>([
  ["a truncated partition", (storage) => storage.values.set(findTaskKey(storage), '[{"id')],
  ["an invalid record", (storage) => storage.values.set(findTaskKey(storage), '[{"id":"a"}]')],
  ["a missing partition", (storage) => storage.values.delete(findTaskKey(storage))],
  ["a truncated manifest", (storage) => storage.values.set(MANIFEST_KEY, "{")],
  ["a missing manifest", (storage) => storage.values.delete(MANIFEST_KEY)],
])("%s fails the launch without any write", async (_name, damageStorage) => {
  const storage = await createStorageWithTask();
  damageStorage(storage);
  const damagedValues = new Map(storage.values);

  await expect(openCore(storage)).rejects.toMatchObject({ reason: "unreadable" });
  expect(storage.values).toEqual(damagedValues);
});

test("a newer format is reported as such", async () => {
  const storage = createFakeStorage([[MANIFEST_KEY, '{"version":2}']]);
  await expect(openCore(storage)).rejects.toMatchObject({ reason: "newer-format" });
});

test("a change is saved without an explicit flush", async () => {
  jest.useFakeTimers();
  const { storage } = await openTestCore([{ title: "Buy stamps" }]);
  await jest.advanceTimersByTimeAsync(0);
  expect(listActiveTitles(await openCore(storage))).toEqual(["Buy stamps"]);
});

test("a failed write is reported", async () => {
  jest.useFakeTimers();
  const { storage, taskActions, database } = await openTestCore();
  storage.remainingWriteCount = 0;
  taskActions.addTasks(["Buy stamps"]);

  await expect(database.flushWrites()).rejects.toThrow();
  expect(database.status.getState().hasWriteFailed).toBe(true);
});

test("a failed write is retried with the latest version", async () => {
  jest.useFakeTimers();
  const { storage, taskActions } = await openTestCore();
  storage.remainingWriteCount = 0;
  const [id] = taskActions.addTasks(["First"]);
  await jest.advanceTimersByTimeAsync(0);
  taskActions.renameTask(id!, "Second");
  await jest.advanceTimersByTimeAsync(0);

  storage.remainingWriteCount = Infinity;
  await jest.advanceTimersByTimeAsync(3000);
  expect(listActiveTitles(await openCore(storage))).toEqual(["Second"]);
});

test("a write that fails after stopRetrying starts no timer", async () => {
  jest.useFakeTimers();
  const { storage, taskActions, database } = await openTestCore();
  storage.remainingWriteCount = 0;
  taskActions.addTasks(["Buy stamps"]);
  database.stopRetrying();
  await jest.advanceTimersByTimeAsync(0);
  expect(jest.getTimerCount()).toBe(0);
});

test("replaced values are removed from storage", async () => {
  const { storage, taskActions, database } = await openTestCore([{ id: "a" }]);
  await database.flushWrites();
  const keyCount = storage.values.size;
  taskActions.renameTask("a", "New");
  await database.flushWrites();
  expect(storage.values.size).toBe(keyCount);
});

test.each(["", "x"])("a 4 MB record of emoji after %j reads back whole", async (prefix) => {
  const storage = createFakeStorage();
  const text = prefix + "🎉".repeat(1_000_000);
  const database = await openDatabase(storage);
  database.putRecord("notes", { id: "a", text });
  await database.flushWrites();

  const reopened = await openDatabase(storage);
  const [record] = await reopened.readRecords("notes", z.object({ text: z.string() }));
  expect(record?.text === text).toBe(true);
});

test("an unreadable partition can be discarded and written again", async () => {
  const storage = await createStorageWithTask();
  storage.values.set(findTaskKey(storage), "[");
  const database = await openDatabase(storage);
  database.deletePartitions("active");
  database.putRecord("active/0", { id: "a" });
  await database.flushWrites();
  expect(await database.readRecords("active", z.unknown())).toEqual([{ id: "a" }]);
});

test("the first write removes a chunk that a crash left behind", async () => {
  const storage = await createStorageWithTask();
  storage.values.set("offhand:people@99.0", "[]");
  const { database } = await openTestCore([{}], storage);
  await database.flushWrites();
  expect(storage.values.has("offhand:people@99.0")).toBe(false);
});

test("the core opens in two round trips", async () => {
  const seeded = await openTestCore(
    Array.from({ length: 200 }, (_, index) => ({ id: `${index}` })),
  );
  seeded.taskActions.deleteTask("0");
  seeded.settings.setState({ nagMinutes: 5 });
  const { storage } = await relaunchTestCore(seeded);
  jest.useFakeTimers({ now: 0 });

  const openedAtMs = openCore({
    ...storage,
    multiGet: (keys) => new Promise((resolve) => setTimeout(resolve, 10, storage.multiGet(keys))),
  }).then(() => Date.now());
  await jest.runAllTimersAsync();
  expect(await openedAtMs).toBe(20);
});

test("a read that is rejected once is repeated", async () => {
  const storage = await createStorageWithTask();
  const database = await openDatabase(storage);
  jest.spyOn(storage, "multiGet").mockRejectedValueOnce(new Error("Another key is unreadable."));
  expect(await database.readRecords("active", z.unknown())).toHaveLength(1);
});
