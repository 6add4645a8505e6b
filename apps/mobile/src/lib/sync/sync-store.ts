export type SyncErrorCode =
  | "offline"
  | "signed-out"
  | "quota-exceeded"
  | "batch-too-large"
  | "conflict"
  | "record-not-found"
  | "zone-not-found"
  | "token-expired"
  | "unknown";

export type SyncFailure = {
  code: SyncErrorCode;
  message: string;
  /** The server accepts no request before this delay has elapsed. */
  retryAfterMs?: number;
};

export class SyncStoreError extends Error {
  readonly code: SyncErrorCode;
  readonly retryAfterMs: number;

  constructor({ code, message, retryAfterMs = 0 }: SyncFailure) {
    super(message);
    this.name = "SyncStoreError";
    this.code = code;
    this.retryAfterMs = retryAfterMs;
  }
}

export function hasSyncErrorCode(error: unknown, ...codes: SyncErrorCode[]): boolean {
  return error instanceof SyncStoreError && codes.includes(error.code);
}

/** The server assigns a new `changeTag` on every save. */
export type RecordVersion = { id: string; changeTag: string };
export type RemoteRecord = RecordVersion & { payload: string };
/** `changeTag` is that of the version to replace, or `null` for a new record. */
export type OutgoingRecord = { id: string; payload: string; changeTag: string | null };
export type RecordFailure = SyncFailure & { id: string };

export type ChangePage = {
  records: RemoteRecord[];
  deletedIds: string[];
  changeToken: string;
  hasMore: boolean;
};

export type SaveResult = { saved: RecordVersion[]; failures: RecordFailure[] };
export type DeleteResult = { deletedIds: string[]; failures: RecordFailure[] };

/**
 * One zone of opaque records in the user's private iCloud database. A call rejects with
 * `SyncStoreError` if the whole request fails. Writes are not atomic: each record has its own result.
 */
export type SyncStore = {
  getAccountId(): Promise<string>;
  /** Returns the zone's generation id. A missing zone is created with `newGenerationId`. */
  openZone(newGenerationId: string): Promise<string>;
  /** Includes this device's own writes. A `null` token fetches every record. */
  fetchChanges(changeToken: string | null): Promise<ChangePage>;
  /** A record whose `changeTag` is not the server's fails with `conflict` or `record-not-found`. */
  saveRecords(records: OutgoingRecord[]): Promise<SaveResult>;
  /** Checks each `changeTag` as `saveRecords` does, but not atomically with the deletion. */
  deleteRecords(versions: RecordVersion[]): Promise<DeleteResult>;
};
