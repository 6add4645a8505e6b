import type { StoreApi } from "zustand/vanilla";

import { createApiClient, type ApiClient } from "@/api/client";
import type { Block, User } from "@/api/types";

import { markUnsent } from "../../tasks/delegation";
import { isShareOpen } from "../../tasks/share-state";
import type { SharingContext } from "../context";
import { indexSharedTasks } from "../shared-tasks";
import { applyShares } from "../updates/apply-shares";
import { downloadAccountData } from "./data-export";
import type { SessionState } from "./session";

/** Requests that need a connection. `describeRequestError` explains a rejection. */
export type Account = {
  store: StoreApi<SessionState>;
  requestCode(identifier: string): Promise<void>;
  signIn(identifier: string, code: string): Promise<User>;
  /** Keeps the tasks, and discards the Inbox and the queue. It also works offline. */
  signOut(): Promise<void>;
  signOutOtherDevices(): Promise<void>;
  setDisplayName(displayName: string): Promise<void>;
  listBlocks(): Promise<Block[]>;
  blockUser(userId: string): Promise<void>;
  unblockUser(userId: string): Promise<void>;
  /** Resolves to everything that the server stores about the account, as JSON. */
  exportData(): Promise<string>;
  deleteAccount(): Promise<void>;
};

export function createAccount(context: SharingContext): Account {
  const { session, shareCache, queue, feed, tasks } = context;
  const getAnonymousApi = (): ApiClient => createApiClient(context.adapters.transport);

  async function getApi(): Promise<ApiClient> {
    const accountId = session.getAccountId();
    if (accountId === null) throw new Error("The request requires a signed-in user.");
    return session.getApi(accountId);
  }

  function clearAccountData(): void {
    const accountId = session.getAccountId();
    if (accountId === null) return;
    session.clearSession();
    feed.setState({ cursor: null });
    shareCache.deleteRecords(() => true);
    queue.clearEntries(accountId);
    const unsentTasks = [...indexSharedTasks(tasks, accountId).values()]
      .filter((task) => task.share.status === "queued")
      .map((task) => markUnsent(task, "failed", "You signed out before it was sent."));
    tasks.commitEdit({ tasks: unsentTasks }, "share");
  }

  /** Repeats what the server does on deletion, because a deleted account can no longer fetch it. */
  function closeOpenShares(accountId: string): void {
    const closedShares = shareCache
      .listRecords()
      .filter((share) => isShareOpen(share.status))
      .map((share) => ({
        ...share,
        status: share.fromUserId === accountId ? ("cancelled" as const) : ("declined" as const),
        revision: share.revision + 1,
      }));
    applyShares(context, accountId, closedShares);
  }

  return {
    store: session.store,
    requestCode: (identifier) => getAnonymousApi().requestSignInCode(identifier),
    async signIn(identifier, code) {
      const sessionToken = await getAnonymousApi().verifySignInCode(identifier, code);
      if (sessionToken.user.id !== session.getAccountId()) clearAccountData();
      // A session also ends when the server's database is restored, which invalidates the cursor.
      feed.setState({ cursor: null });
      await session.saveSession(sessionToken);
      return sessionToken.user;
    },
    async signOut() {
      // Revoking is best effort: without its token, the session is unusable and expires by itself.
      const api = await getApi().catch(() => null);
      clearAccountData();
      api?.signOut().catch(() => undefined);
    },
    async setDisplayName(displayName) {
      const user = await (await getApi()).setDisplayName(displayName);
      if (user.id === session.getAccountId()) session.store.setState({ user });
    },
    async deleteAccount() {
      await (await getApi()).deleteAccount();
      const accountId = session.getAccountId();
      if (accountId !== null) closeOpenShares(accountId);
      clearAccountData();
    },
    signOutOtherDevices: async () => (await getApi()).signOutOtherSessions(),
    listBlocks: async () => (await (await getApi()).listBlocks()).blocks,
    blockUser: async (userId) => (await getApi()).blockUser(userId),
    unblockUser: async (userId) => (await getApi()).unblockUser(userId),
    exportData: async () => downloadAccountData(await getApi()),
  };
}
