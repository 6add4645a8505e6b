import { hasErrorCode, type ApiError } from "@/api/errors";
import type { Share } from "@/api/types";

import { markUnsent } from "../../tasks/delegation";
import type { SharingContext } from "../context";
import { linkPersonToAccount } from "../people/recipients";
import { findSharedTask, type ShareRef } from "../shared-tasks";
import { applyShares } from "../updates/apply-shares";
import type { ShareWrite } from "./share-write";

export type WriteResult =
  | { type: "saved"; share: Share; matchedIdentifier?: string }
  | { type: "unmatched" }
  | { type: "refused"; error: ApiError };

/** Records the server's answer to `write` and removes it from the queue, in one transaction. */
export function applyWriteResult(
  context: SharingContext,
  ref: ShareRef,
  write: ShareWrite,
  result: WriteResult,
): void {
  if (result.type === "saved") {
    if (result.matchedIdentifier) saveMatch(context, ref, result.share, result.matchedIdentifier);
    applyShares(context, ref.accountId, [result.share]);
  } else if (result.type === "unmatched") {
    saveMissingMatch(context, ref);
  } else {
    saveRefusal(context, ref, write, result.error);
  }
  context.queue.settleWrite(ref, write);
  // The later writes of a share that was not created have nothing to change.
  if (write.type === "create" && result.type !== "saved") context.queue.setWrites(ref, []);
}

function saveMatch(
  { tasks }: SharingContext,
  ref: ShareRef,
  share: Share,
  identifier: string,
): void {
  const task = findSharedTask(tasks, ref);
  const person = tasks.store.getState().people.get(task?.delegateId ?? "");
  if (!task || !person) return;
  const linkedPerson = linkPersonToAccount(person, identifier, share);
  const namedTask = { ...task, share: { ...task.share, personName: linkedPerson.displayName } };
  tasks.commitEdit({ tasks: [namedTask], people: [linkedPerson] }, "share");
}

function saveMissingMatch({ tasks }: SharingContext, ref: ShareRef): void {
  const task = findSharedTask(tasks, ref);
  if (task?.share.status !== "queued") return;
  const person = tasks.store.getState().people.get(task.delegateId ?? "");
  const people = person && [{ ...person, remoteUserId: null }];
  tasks.commitEdit({ tasks: [markUnsent(task, "unmatched")], people }, "share");
}

function saveRefusal(
  { tasks, shareCache }: SharingContext,
  ref: ShareRef,
  write: ShareWrite,
  error: ApiError,
): void {
  // The reminder was delivered: by an attempt whose response was lost, or by another device.
  if (hasErrorCode(error, "remind_too_soon")) return;
  if (hasErrorCode(error, "not_found")) shareCache.deleteRecords(({ id }) => id === ref.id);

  const task = findSharedTask(tasks, ref);
  if (!task) return;
  const refusedTask =
    write.type === "create"
      ? markUnsent(task, "failed", error.message)
      : { ...task, share: { ...task.share, error: error.message } };
  tasks.commitEdit({ tasks: [refusedTask] }, "share");
}
