/** Starts operations in call order. Consecutive shared operations overlap; an exclusive one runs alone. */
export type ReadWriteLock = {
  runShared<Result>(operation: () => Promise<Result>): Promise<Result>;
  runExclusive<Result>(operation: () => Promise<Result>): Promise<Result>;
};

export function createReadWriteLock(): ReadWriteLock {
  let exclusiveOperations = Promise.resolve();
  let allOperations = Promise.resolve();
  return {
    runShared(operation) {
      const result = exclusiveOperations.then(operation);
      allOperations = waitUntilSettled([allOperations, result]);
      return result;
    },
    runExclusive(operation) {
      const result = allOperations.then(operation);
      allOperations = waitUntilSettled([result]);
      exclusiveOperations = allOperations;
      return result;
    },
  };
}

async function waitUntilSettled(promises: Promise<unknown>[]): Promise<void> {
  await Promise.allSettled(promises);
}
