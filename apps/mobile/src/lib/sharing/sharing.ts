import { subscribeToForeground } from "../app-state";
import type { AppCore, Feature } from "../core";
import { createAccount, type Account } from "./account/account";
import { openConnection, type Connection } from "./connection";
import { openSharingContext, type SharingContext, type SharingDependencies } from "./context";
import { createDelegationActions, type DelegationActions } from "./delegation-actions";
import { createInbox, type Inbox } from "./inbox";
import type { OutgoingQueue } from "./queue/outgoing-queue";
import { reconcileActiveTasks, reconcileCommit } from "./reconcile";
import type { SharingAdapters } from "./sharing-adapters";
import { purgeClosedShares } from "./updates/share-lifetime";

// Connecting evaluates the HTTP and WebSocket clients, which must not delay the List's first paint.
export const LAUNCH_CONNECTION_DELAY_MS = 400;

export type Sharing = Feature &
  DelegationActions & {
    account: Account;
    inbox: Inbox;
    queue: Pick<OutgoingQueue, "store" | "getEntry" | "listEntries">;
    shareCache: Pick<SharingContext["shareCache"], "store">;
    /** Fetches and applies changed shares once. Never rejects. */
    refreshShares(): Promise<void>;
    /** Tries once to send the queue. Never rejects. */
    flushPendingWork(): Promise<void>;
  };

export async function openSharing(
  core: AppCore,
  adapters: SharingAdapters,
  dependencies: SharingDependencies,
): Promise<Sharing> {
  const context = await openSharingContext(core, adapters, dependencies);
  const { session, queue, shareCache } = context;
  const inbox = createInbox(context);
  let connection: Connection | null = null;

  /** Keeps a connection open exactly while the session is valid. */
  function updateConnection(): void {
    const { user, isExpired } = session.store.getState();
    const accountId = isExpired ? undefined : user?.id;
    if (accountId === connection?.accountId) return;
    connection?.close();
    connection = accountId ? openConnection(context, accountId) : null;
  }

  /** Connects at once, because a headless task can end before `LAUNCH_CONNECTION_DELAY_MS`. */
  function ensureConnection(): Connection | null {
    updateConnection();
    return connection;
  }

  async function refreshShares(): Promise<void> {
    await ensureConnection()?.refreshShares();
  }

  return {
    ...createDelegationActions(context),
    account: createAccount(context),
    inbox,
    queue,
    shareCache,
    refreshShares,
    async flushPendingWork() {
      const accountId = session.getAccountId();
      // With nothing to send, a headless task need not wait for the network.
      if (accountId && queue.listEntries(accountId).length > 0)
        await ensureConnection()?.flushQueue();
    },
    start() {
      dependencies.notifications.setRemotePushHandler(refreshShares);
      const connectionTimer = setTimeout(updateConnection, LAUNCH_CONNECTION_DELAY_MS);
      const stopFunctions = [
        inbox.start(),
        core.tasks.subscribeToCommits((commit) => reconcileCommit(context, commit)),
        subscribeToForeground(() => reconcileActiveTasks(context)),
        session.store.subscribe(updateConnection),
        () => clearTimeout(connectionTimer),
        () => connection?.close(),
      ];
      reconcileActiveTasks(context);
      purgeClosedShares(context);
      return () => stopFunctions.forEach((stopFunction) => stopFunction());
    },
  };
}
