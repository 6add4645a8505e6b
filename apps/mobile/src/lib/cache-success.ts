/** Shares one call of `load` among all callers. After a rejection, the next caller tries again. */
export function cacheSuccess<Result>(load: () => Promise<Result>): () => Promise<Result> {
  let result: Promise<Result> | null = null;
  return () => {
    result ??= load().catch((error: unknown) => {
      result = null;
      throw error;
    });
    return result;
  };
}
