import { createStore, type StoreApi } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";

import type { Share } from "@/api/types";

import { subscribeToForeground } from "../app-state";
import type { Feature } from "../core";
import { compareStrings } from "../tasks/ordering";
import type { SharingContext } from "./context";
import { createReceivedTask, getReceivedTaskId } from "./merge-share";
import { planRecipientWrites } from "./queue/plan-writes";
import { assignSortIndex } from "./shared-tasks";
import { getNotificationId, getPendingReminder } from "./updates/share-notifications";

/** Received tasks that wait for an answer. Answering a share that is not listed changes nothing. */
export type Inbox = Feature & {
  /** Newest first. */
  store: StoreApi<{ shares: Share[] }>;
  acceptShare(shareId: string): void;
  declineShare(shareId: string): void;
};

export function createInbox(context: SharingContext): Inbox {
  const { session, shareCache, queue, tasks, settings, notifications } = context;
  const store = createStore(() => ({ shares: listUnansweredShares() }));

  function listUnansweredShares(): Share[] {
    const accountId = session.getAccountId();
    return shareCache
      .listRecords()
      .filter((share) => share.status === "pending" && share.toUserId === accountId)
      .filter((share) => !queue.getEntry({ id: share.id, accountId: share.toUserId }))
      .filter((share) => !tasks.getTask(getReceivedTaskId(share.id)))
      .sort((first, second) => compareStrings(second.createdAt, first.createdAt));
  }

  function updateInbox(): void {
    const previousShares = store.getState().shares;
    const shares = listUnansweredShares();
    if (shallow(previousShares, shares)) return;
    store.setState({ shares });
    scheduleReminders();

    const shareIds = new Set(shares.map(({ id }) => id));
    for (const { id } of previousShares) {
      if (!shareIds.has(id)) void notifications.dismissNotification(getNotificationId(id));
    }
  }

  function scheduleReminders(): void {
    const { defaultReminderTime } = settings.getState();
    const { shares } = store.getState();
    notifications.setOneShotReminders(
      shares.flatMap((share) => getPendingReminder(share, defaultReminderTime) ?? []),
    );
  }

  function findShare(shareId: string): Share | undefined {
    // Sync may have delivered the task of a share that another device accepted.
    updateInbox();
    return store.getState().shares.find(({ id }) => id === shareId);
  }

  function acceptShare(shareId: string): void {
    const share = findShare(shareId);
    if (!share) return;
    const task = createReceivedTask(share, new Date());
    tasks.commitRecords({ tasks: [assignSortIndex(tasks, task)] }, "user");
  }

  function declineShare(shareId: string): void {
    const share = findShare(shareId);
    if (!share) return;
    const ref = { id: share.id, accountId: share.toUserId };
    queue.setWrites(ref, planRecipientWrites(share.status, "declined"));
  }

  return {
    store,
    acceptShare,
    declineShare,
    start() {
      scheduleReminders();
      notifications.setShareActionHandler(async ({ type, shareId }) => {
        if (type === "accept") acceptShare(shareId);
        else declineShare(shareId);
      });
      const stopFunctions = [
        shareCache.store.subscribe(updateInbox),
        queue.store.subscribe(updateInbox),
        settings.subscribe(scheduleReminders),
        subscribeToForeground(scheduleReminders),
      ];
      return () => stopFunctions.forEach((stopFunction) => stopFunction());
    },
  };
}
