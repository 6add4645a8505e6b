import { createReadWriteLock } from "./read-write-lock";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  ["runShared", "runShared", 1],
  ["runShared", "runExclusive", 0],
  ["runExclusive", "runShared", 0],
  ["runExclusive", "runExclusive", 0],
] as const)("during %s, %s starts %i operations", async (first, second, expectedCount) => {
  const lock = createReadWriteLock();
  const operation = jest.fn(async () => undefined);
  void lock[first](() => new Promise(() => undefined));
  void lock[second](operation);
  await jest.advanceTimersByTimeAsync(0);
  expect(operation).toHaveBeenCalledTimes(expectedCount);
});

test.each(["runShared", "runExclusive"] as const)("a rejection releases %s", async (method) => {
  const lock = createReadWriteLock();
  await Promise.allSettled([lock[method](() => Promise.reject(new Error("Failed.")))]);
  expect(await lock.runExclusive(async () => "result")).toBe("result");
});
