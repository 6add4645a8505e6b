export type StorageReadFailure = "unreadable" | "newer-format";

/** Stored data exists but cannot be used. It stays untouched. */
export class StorageReadError extends Error {
  readonly reason: StorageReadFailure;

  constructor(reason: StorageReadFailure, message: string, cause?: unknown) {
    super(message, { cause });
    this.name = "StorageReadError";
    this.reason = reason;
  }
}

/** Runs `read`, and reports any I/O, JSON or schema failure as a `StorageReadError`. */
export async function wrapReadErrors<Result>(
  subject: string,
  read: () => Promise<Result>,
): Promise<Result> {
  try {
    return await read();
  } catch (error) {
    if (error instanceof StorageReadError) throw error;
    throw new StorageReadError("unreadable", `Cannot read ${subject}.`, error);
  }
}
