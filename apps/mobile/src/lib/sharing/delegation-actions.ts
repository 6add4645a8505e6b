import { createId } from "../ids";
import { delegateTask, revokeDelegation, type NewShare } from "../tasks/delegation";
import type { Person } from "../tasks/model";
import { isShareOpen } from "../tasks/share-state";
import type { SharingContext } from "./context";
import { resolvePerson, toRecipient, type Recipient } from "./people/recipients";
import { hasQueuedReminder } from "./queue/share-write";
import { formatTaskAsText } from "./share-text";
import type { ShareRef } from "./shared-tasks";

/** The sender's actions. Each saves locally and returns; the queue does the sending. */
export type DelegationActions = {
  /** Replaces an earlier delegation. Choosing the current recipient again changes nothing. */
  delegateTask(taskId: string, recipient: Recipient): void;
  /** Tries again to deliver a delegated task that the server never created a share for. */
  resendTask(taskId: string): void;
  revokeDelegation(taskId: string): void;
  remindRecipient(share: ShareRef): void;
  shareTaskAsText(taskId: string): Promise<void>;
};

export function createDelegationActions(context: SharingContext): DelegationActions {
  const { tasks, taskActions, session, queue } = context;

  function saveDelegation(taskId: string, person: Person, identifiers: string[]): void {
    const task = tasks.getTask(taskId);
    if (!task) return;
    const isSamePerson = task.state === "delegated" && task.delegateId === person.id;
    const accountId = session.getAccountId();
    const previousShare = isSamePerson ? task.share : null;
    if (previousShare && isShareOpen(previousShare.status)) return;

    // An earlier attempt may have reached the server, which then recognizes its id.
    const isRetry = previousShare?.revision === 0 && previousShare.accountId === accountId;
    const id = isRetry ? previousShare.id : createId();
    const newShare: NewShare | undefined =
      accountId !== null && identifiers.length > 0
        ? { id, accountId, identifiers, personName: person.displayName }
        : undefined;

    tasks.commitEdit({ people: [person] });
    taskActions.transformTask(taskId, (current) => delegateTask(current, person.id, newShare));
  }

  return {
    delegateTask(taskId, recipient) {
      const person = resolvePerson(recipient, tasks.store.getState().people, new Date());
      saveDelegation(taskId, person, recipient.identifiers);
    },
    resendTask(taskId) {
      const task = tasks.getTask(taskId);
      const person = tasks.store.getState().people.get(task?.delegateId ?? "");
      if (!person) return;
      saveDelegation(taskId, person, task?.share?.identifiers ?? toRecipient(person).identifiers);
    },
    revokeDelegation(taskId) {
      taskActions.transformTask(taskId, revokeDelegation);
    },
    remindRecipient(share) {
      const entry = queue.getEntry(share);
      if (hasQueuedReminder(entry)) return;
      queue.setWrites(share, [...(entry?.writes ?? []), { type: "remind" }]);
    },
    async shareTaskAsText(taskId) {
      const task = tasks.getTask(taskId);
      if (task) {
        await context.adapters.shareText(formatTaskAsText(task, context.clock.getState().today));
      }
    },
  };
}
