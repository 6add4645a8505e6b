import { raceWithTimeout } from "../../timeout";
import type { SecureStorage } from "../sharing-adapters";

// Android's keystore can hang instead of failing.
const STORAGE_TIMEOUT_MS = 5000;

/** Tokens are stored per user, so no request can carry another account's token. */
export type TokenStorage = {
  /** Rejects if secure storage is unavailable; `null` means that it holds no token. */
  readToken(userId: string): Promise<string | null>;
  writeToken(userId: string, token: string): Promise<void>;
  deleteToken(userId: string): Promise<void>;
  isLatestToken(userId: string, token: string): boolean;
};

export function createTokenStorage(storage: SecureStorage): TokenStorage {
  const cachedTokens = new Map<string, string>();

  return {
    async readToken(userId) {
      const token =
        cachedTokens.get(userId) ?? (await rejectOnTimeout(storage.getItem(getKey(userId))));
      if (token !== null && !cachedTokens.has(userId)) cachedTokens.set(userId, token);
      return token;
    },
    async writeToken(userId, token) {
      await rejectOnTimeout(storage.setItem(getKey(userId), token));
      cachedTokens.set(userId, token);
    },
    deleteToken(userId) {
      cachedTokens.delete(userId);
      return rejectOnTimeout(storage.deleteItem(getKey(userId)));
    },
    isLatestToken: (userId, token) => cachedTokens.get(userId) === token,
  };
}

function getKey(userId: string): string {
  return `session-token.${userId}`;
}

function rejectOnTimeout<Result>(operation: Promise<Result>): Promise<Result> {
  return raceWithTimeout(operation, STORAGE_TIMEOUT_MS, () => {
    throw new Error(`Secure storage did not respond within ${STORAGE_TIMEOUT_MS} ms.`);
  });
}
