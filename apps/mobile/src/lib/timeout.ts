/** Settles like `work`, or like `onTimeout` after `timeoutMs`. A timeout does not cancel `work`. */
export async function raceWithTimeout<Result>(
  work: Promise<Result>,
  timeoutMs: number,
  onTimeout: () => Result,
): Promise<Result> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<void>((resolve) => {
    timer = setTimeout(resolve, timeoutMs);
  });
  try {
    return await Promise.race([work, timeout.then(onTimeout)]);
  } finally {
    clearTimeout(timer);
  }
}

/** Waits until `work` settles or `timeoutMs` elapses. A timeout does not reject. */
export async function waitWithTimeout(work: Promise<unknown>, timeoutMs: number): Promise<void> {
  await raceWithTimeout(work, timeoutMs, () => undefined);
}
