import { z } from "zod";
import type { StoreApi } from "zustand/vanilla";

import { createApiClient, type ApiClient } from "@/api/client";
import { userSchema } from "@/api/resource-schemas";
import type { SessionToken } from "@/api/types";

import { instantSchema } from "../../dates/schemas";
import type { Database } from "../../storage/database";
import { openPersistedStore } from "../../storage/persisted-store";
import type { SharingAdapters } from "../sharing-adapters";
import { createTokenStorage } from "./token-storage";

const sessionSchema = z.object({
  user: userSchema.nullable(),
  /** The token is no longer valid. `user` and the queue stay until the next sign-in. */
  isExpired: z.boolean(),
  tokenIssuedAt: instantSchema.nullable(),
});

export type SessionState = z.infer<typeof sessionSchema>;

const SIGNED_OUT: SessionState = { user: null, isExpired: false, tokenIssuedAt: null };

export type Session = {
  store: StoreApi<SessionState>;
  /** The signed-in account, even if its session has expired. */
  getAccountId(): string | null;
  /** A storage error rejects and leaves the session as it is. A missing token expires it. */
  getToken(accountId: string): Promise<string>;
  /** Returns a client that authenticates as `accountId` and expires the session on a 401. */
  getApi(accountId: string): Promise<ApiClient>;
  saveSession(sessionToken: SessionToken): Promise<void>;
  clearSession(): void;
};

export async function openSession(database: Database, adapters: SharingAdapters): Promise<Session> {
  const store = await openPersistedStore(database, "session", sessionSchema, SIGNED_OUT);
  const tokens = createTokenStorage(adapters.secureStorage);
  const getAccountId = (): string | null => store.getState().user?.id ?? null;

  function expireSession(accountId: string): void {
    if (accountId === getAccountId()) store.setState({ isExpired: true });
  }

  async function getToken(accountId: string): Promise<string> {
    const token = await tokens.readToken(accountId);
    if (token !== null) return token;
    // A device backup restores the user, but not the token.
    expireSession(accountId);
    throw new Error(`Secure storage has no token for accountId ${accountId}.`);
  }

  return {
    store,
    getAccountId,
    getToken,
    async getApi(accountId) {
      const token = await getToken(accountId);
      return createApiClient(adapters.transport, {
        token,
        onRejected() {
          if (tokens.isLatestToken(accountId, token)) expireSession(accountId);
        },
      });
    },
    async saveSession({ token, user }) {
      await tokens.writeToken(user.id, token);
      store.setState({ user, isExpired: false, tokenIssuedAt: new Date().toISOString() });
    },
    clearSession() {
      const accountId = getAccountId();
      if (accountId === null) return;
      store.setState(SIGNED_OUT);
      // A token that cannot be deleted is never read again: the next sign-in overwrites it.
      tokens.deleteToken(accountId).catch(() => undefined);
    },
  };
}
