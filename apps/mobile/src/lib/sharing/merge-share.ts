// The sender owns a share's content, so fetched content is applied on the recipient's side only.
import type { Share } from "@/api/types";

import { deriveId } from "../ids";
import { completeTask, restoreTask } from "../tasks/completion";
import { removeDelegation, type SharedTask } from "../tasks/delegation";
import { createTask, type Task } from "../tasks/model";
import { isOpen } from "../tasks/queries";
import { clearTaskDate, setDueAt } from "../tasks/scheduling";
import { isShareTerminated, type ShareState } from "../tasks/share-state";
import { getSenderName } from "./people/names";
import {
  CONTENT_FIELDS,
  convertToCurrentZone,
  diffContent,
  toLocalDueAt,
  type ContentField,
} from "./share-content";

/** Derived, so that accepting on two devices gives one task. */
export function getReceivedTaskId(shareId: string): string {
  return deriveId("received-task", shareId);
}

export function createReceivedTask(share: Share, now: Date): SharedTask {
  const task = createTask({ id: getReceivedTaskId(share.id), title: share.title }, now);
  return {
    ...applyContent(task, share, CONTENT_FIELDS),
    // Another device may have accepted the share earlier. Its edits and its deletion must win.
    updatedAt: share.createdAt,
    remoteShareId: share.id,
    share: {
      id: share.id,
      accountId: share.toUserId,
      role: "recipient",
      personName: getSenderName(share),
      identifiers: [],
      ...getStatusState(share),
      ...getContentState(share),
    },
  };
}

/**
 * Applies the difference between `share` and the state that `task` last saw. Returns the tasks to
 * save, which are two when the share completes a repeating task.
 *
 * `unconfirmedStatuses` were sent by this device without a response. Such a status is not applied,
 * because the user may have reversed it since.
 */
export function mergeShare(
  task: SharedTask,
  share: Share,
  unconfirmedStatuses: readonly Share["status"][] = [],
): Task[] {
  if (task.share.role === "sender") return [mergeSentShare(task, share)];
  if (share.revision < task.share.revision) return [task];
  if (share.revision === task.share.revision) return [mergeReceivedContent(task, share)];

  const previousStatus = task.share.status;
  const isStatusNew =
    share.status !== previousStatus && !unconfirmedStatuses.includes(share.status);
  let merged: SharedTask = { ...task, share: { ...task.share, ...getStatusState(share) } };

  if (isStatusNew && previousStatus === "done" && share.status === "accepted") {
    merged = { ...restoreTask({ ...merged, occurrenceOf: null }, task.id), share: merged.share };
  }
  merged = mergeReceivedContent(convertToCurrentZone(merged), share);
  return isStatusNew && share.status === "done" && isOpen(merged)
    ? completeTask(merged, new Date(share.updatedAt))
    : [merged];
}

function mergeSentShare(task: SharedTask, share: Share): Task {
  let merged = task;
  if (share.revision > task.share.revision) {
    merged = {
      ...convertToCurrentZone(task),
      remoteShareId: share.id,
      share: { ...task.share, ...getStatusState(share), ...getContentState(share) },
    };
  }
  // This also runs without a new revision, because Undo can make the task delegated again.
  if (merged.state !== "delegated" || !isShareTerminated(merged.share.status)) return merged;
  return { ...removeDelegation(merged), state: "collected", share: merged.share };
}

function mergeReceivedContent(task: SharedTask, share: Share): SharedTask {
  const { content } = task.share;
  const fields = content ? diffContent(content, share) : CONTENT_FIELDS;
  // A completed task keeps its old content state, so it receives the edits when it is reopened.
  if (!isOpen(task) || fields.length === 0) return task;
  return {
    ...applyContent(task, share, fields),
    share: { ...task.share, ...getContentState(share) },
  };
}

function applyContent(task: Task, share: Share, fields: readonly ContentField[]): Task {
  return {
    ...(fields.includes("date") ? applyDate(task, share) : task),
    ...(fields.includes("title") && { title: share.title }),
    ...(fields.includes("note") && { note: share.note || null }),
    ...(fields.includes("reminderOn") && { reminderOn: share.reminderOn }),
  };
}

function applyDate(task: Task, share: Share): Task {
  const dueAt = toLocalDueAt(share);
  return dueAt ? setDueAt(task, dueAt, share.hasTime) : clearTaskDate(task);
}

function getStatusState(share: Share): Pick<ShareState, "status" | "revision" | "error"> {
  return { status: share.status, revision: share.revision, error: null };
}

function getContentState(share: Share): Pick<ShareState, "content" | "localDueAt"> {
  const { title, note, dueAt, hasTime, reminderOn } = share;
  return { content: { title, note, dueAt, hasTime, reminderOn }, localDueAt: toLocalDueAt(share) };
}
