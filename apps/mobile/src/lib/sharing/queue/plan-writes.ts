import type { ShareTargetStatus } from "@/api/types";

import type { SharedTask } from "../../tasks/delegation";
import { isOpen } from "../../tasks/queries";
import { isShareOpen, isShareTerminated, type ShareState } from "../../tasks/share-state";
import { CONTENT_FIELDS, diffContent, toShareContent, type ContentField } from "../share-content";
import {
  hasQueuedReminder,
  listUnconfirmedStatuses,
  type QueueEntry,
  type ShareWrite,
} from "./share-write";

/**
 * Returns the writes that bring the share in line with `task`. They replace those of `entry`.
 * `editedFields` are the fields that the user has just changed.
 */
export function planWrites(
  task: SharedTask,
  entry: QueueEntry | undefined,
  editedFields: readonly ContentField[],
): ShareWrite[] {
  const { share } = task;
  if (share.role === "recipient") {
    return planRecipientWrites(share.status, isOpen(task) ? "accepted" : "done", entry);
  }
  if (task.state !== "delegated") return planCancellation(share.status);
  if (!isShareOpen(share.status)) return [];

  const content = toShareContent(task);
  const fields = listUnsentFields(task, entry, editedFields);
  const writes: ShareWrite[] = [];
  if (share.status === "queued") {
    writes.push({ type: "create", identifiers: share.identifiers, content });
  }
  if (fields.length > 0) writes.push({ type: "edit", fields, content });
  if (hasQueuedReminder(entry)) writes.push({ type: "remind" });
  return writes;
}

export function planCancellation(status: ShareState["status"]): ShareWrite[] {
  return isShareOpen(status) ? [{ type: "status", status: "cancelled" }] : [];
}

/** Returns the legal transitions from `status` to `targetStatus`. */
export function planRecipientWrites(
  status: ShareState["status"],
  targetStatus: Exclude<ShareTargetStatus, "cancelled">,
  entry?: QueueEntry,
): ShareWrite[] {
  const possibleStatuses = [status, ...listUnconfirmedStatuses(entry)];
  if (isShareTerminated(status) || possibleStatuses.every((other) => other === targetStatus)) {
    return [];
  }

  const mustAcceptFirst =
    (targetStatus === "done" && status === "pending") ||
    (targetStatus === "declined" && possibleStatuses.includes("done"));
  const targetWrite: ShareWrite = { type: "status", status: targetStatus };
  return mustAcceptFirst ? [{ type: "status", status: "accepted" }, targetWrite] : [targetWrite];
}

function listUnsentFields(
  task: SharedTask,
  entry: QueueEntry | undefined,
  editedFields: readonly ContentField[],
): ContentField[] {
  const queuedFields = entry?.writes.find((write) => write.type === "edit")?.fields ?? [];
  // While a write is unconfirmed, the server may hold a value other than the last applied one.
  const knownContent = entry?.unconfirmedWrites.length ? null : task.share.content;
  const differingFields = knownContent
    ? diffContent(knownContent, toShareContent(task))
    : CONTENT_FIELDS;
  return differingFields.filter(
    (field) => editedFields.includes(field) || queuedFields.includes(field),
  );
}
