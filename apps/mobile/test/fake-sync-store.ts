import {
  SyncStoreError,
  type ChangePage,
  type DeleteResult,
  type OutgoingRecord,
  type RecordVersion,
  type RemoteRecord,
  type SaveResult,
  type SyncErrorCode,
  type SyncStore,
} from "@/lib/sync/sync-store";

type FakeZone = {
  generationId: string;
  records: Map<string, RemoteRecord>;
  /** The sequence number of each record's last save or deletion, in ascending order. */
  changeLog: Map<string, number>;
  lastSequence: number;
  /** A change token is valid only for the epoch that issued it. */
  tokenEpoch: number;
};

/** One iCloud account's private database. Set `zone` to `null` to delete the app's data. */
export type FakeAccount = {
  id: string;
  zone: FakeZone | null;
  pageSize: number;
  maxBatchSize: number;
  /** The storage quota, as a number of records. */
  maxRecordCount: number;
};

type RequestHook = (method: keyof SyncStore) => void | Promise<void>;

/** One device's connection to CloudKit. */
export type FakeSyncStore = SyncStore & {
  /** `null` while the device is signed out. */
  account: FakeAccount | null;
  isOnline: boolean;
  /** The id of every record that this device has saved, in order. */
  savedIds: string[];
  /** Returning `true` fails the save of that record only. */
  shouldRejectRecord?: (id: string) => boolean;
  /** Throwing fails the request before it reaches the server. */
  onRequest?: RequestHook;
  /** Throwing loses the response to a request that the server has applied. */
  onResponse?: RequestHook;
};

export function createFakeAccount(overrides: Partial<FakeAccount> = {}): FakeAccount {
  return {
    id: "first-account",
    zone: null,
    pageSize: 200,
    maxBatchSize: 400,
    maxRecordCount: Infinity,
    ...overrides,
  };
}

export function createSyncError(code: SyncErrorCode, retryAfterMs?: number): SyncStoreError {
  return new SyncStoreError({ code, message: `Fake CloudKit error ${code}.`, retryAfterMs });
}

export function createFakeSyncStore(initialAccount = createFakeAccount()): FakeSyncStore {
  async function sendRequest<Result>(
    method: keyof SyncStore,
    handleRequest: (account: FakeAccount) => Result,
  ): Promise<Result> {
    await store.onRequest?.(method);
    if (!store.account) throw createSyncError("signed-out");
    if (!store.isOnline) throw createSyncError("offline");
    const result = handleRequest(store.account);
    await store.onResponse?.(method);
    return result;
  }

  function saveRecords(account: FakeAccount, records: OutgoingRecord[]): SaveResult {
    const zone = getWritableZone(account, records.length);
    const result: SaveResult = { saved: [], failures: [] };
    for (const { id, payload, changeTag } of records) {
      let code = checkChangeTag(zone, id, changeTag);
      if (!code && zone.records.size >= account.maxRecordCount) code = "quota-exceeded";
      if (!code && store.shouldRejectRecord?.(id)) code = "unknown";
      if (code) result.failures.push({ id, code, message: `Cannot save record ${id}.` });
      else result.saved.push({ id, changeTag: writeRemoteRecord(account, id, payload) });
    }
    store.savedIds.push(...result.saved.map(({ id }) => id));
    return result;
  }

  const store: FakeSyncStore = {
    account: initialAccount,
    isOnline: true,
    savedIds: [],
    getAccountId: () => sendRequest("getAccountId", (account) => account.id),
    openZone: (id) => sendRequest("openZone", (account) => openZone(account, id)),
    fetchChanges: (token) => sendRequest("fetchChanges", (account) => fetchPage(account, token)),
    saveRecords: (records) =>
      sendRequest("saveRecords", (account) => saveRecords(account, records)),
    deleteRecords: (versions) =>
      sendRequest("deleteRecords", (account) => deleteRecords(account, versions)),
  };
  return store;
}

/** Saves `payload` unconditionally, or deletes the record for `null`. Returns the change tag. */
export function writeRemoteRecord(
  account: FakeAccount,
  id: string,
  payload: string | null,
): string {
  const zone = getZone(account);
  zone.lastSequence += 1;
  const changeTag = zone.lastSequence.toString(36);
  if (payload === null) zone.records.delete(id);
  else zone.records.set(id, { id, payload, changeTag });
  zone.changeLog.delete(id);
  zone.changeLog.set(id, zone.lastSequence);
  return changeTag;
}

/** Invalidates every change token and forgets which records were deleted. */
export function expireChangeTokens(account: FakeAccount): void {
  const zone = getZone(account);
  zone.tokenEpoch += 1;
  zone.changeLog = new Map([...zone.changeLog].filter(([id]) => zone.records.has(id)));
}

export function getZone(account: FakeAccount): FakeZone {
  if (!account.zone) throw createSyncError("zone-not-found");
  return account.zone;
}

function getWritableZone(account: FakeAccount, batchSize: number): FakeZone {
  if (batchSize > account.maxBatchSize) throw createSyncError("batch-too-large");
  return getZone(account);
}

function openZone(account: FakeAccount, generationId: string): string {
  account.zone ??= {
    generationId,
    records: new Map(),
    changeLog: new Map(),
    lastSequence: 0,
    tokenEpoch: 0,
  };
  return account.zone.generationId;
}

function fetchPage(account: FakeAccount, changeToken: string | null): ChangePage {
  const zone = getZone(account);
  const tokenPrefix = `${zone.generationId}:${zone.tokenEpoch}:`;
  if (changeToken && !changeToken.startsWith(tokenPrefix)) throw createSyncError("token-expired");

  const tokenSequence = Number(changeToken?.slice(tokenPrefix.length) ?? 0);
  const changes = [...zone.changeLog].filter(([, sequence]) => sequence > tokenSequence);
  const page = changes.slice(0, account.pageSize);
  const ids = page.map(([id]) => id);
  return {
    records: ids.flatMap((id) => zone.records.get(id) ?? []),
    deletedIds: ids.filter((id) => !zone.records.has(id)),
    changeToken: tokenPrefix + (page.at(-1)?.[1] ?? tokenSequence),
    hasMore: changes.length > page.length,
  };
}

function deleteRecords(account: FakeAccount, versions: RecordVersion[]): DeleteResult {
  const zone = getWritableZone(account, versions.length);
  const result: DeleteResult = { deletedIds: [], failures: [] };
  for (const { id, changeTag } of versions) {
    const code = checkChangeTag(zone, id, changeTag);
    if (code) {
      result.failures.push({ id, code, message: `Cannot delete record ${id}.` });
    } else {
      writeRemoteRecord(account, id, null);
      result.deletedIds.push(id);
    }
  }
  return result;
}

function checkChangeTag(
  zone: FakeZone,
  id: string,
  changeTag: string | null,
): SyncErrorCode | null {
  const serverChangeTag = zone.records.get(id)?.changeTag ?? null;
  if (changeTag === serverChangeTag) return null;
  return serverChangeTag === null ? "record-not-found" : "conflict";
}
