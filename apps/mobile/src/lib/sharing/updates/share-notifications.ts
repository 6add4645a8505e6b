import type { Share } from "@/api/types";

import {
  getDatePart,
  joinDateTime,
  parseLocalDateTime,
  type LocalDate,
  type LocalTime,
} from "../../dates/local-date";
import type { ImmediateNotification, OneShotReminder } from "../../reminders/notification-service";
import { isShareOpen } from "../../tasks/share-state";
import { getReceivedTaskId } from "../merge-share";
import { getFirstName, getRecipientName, getSenderName } from "../people/names";
import { formatShareDate } from "../share-text";

/** One id per share, so that a newer event replaces the displayed one. */
export function getNotificationId(shareId: string): string {
  return `share-${shareId}`;
}

/** Describes what the other participant did between `previous` and `share`, if anything. */
export function getChangeNotification(
  previous: Share | undefined,
  share: Share,
  accountId: string,
  today: LocalDate,
): ImmediateNotification | null {
  const id = getNotificationId(share.id);
  if (share.fromUserId === accountId) {
    const verb = getRecipientVerb(previous, share);
    if (!verb) return null;
    const title = `${getFirstName(getRecipientName(share))} ${verb} your task`;
    return { id, title, body: share.title, route: "/" };
  }

  const action = getSenderAction(previous, share);
  if (!action) return null;
  return {
    id,
    title: `${getFirstName(getSenderName(share))} ${action}`,
    body: [share.title, formatShareDate(share, today)].filter(Boolean).join(" · "),
    ...getRecipientTarget(share),
  };
}

/** A pending share's reminder fires once. After Accept, the task's own reminder takes over. */
export function getPendingReminder(
  share: Share,
  defaultReminderTime: LocalTime,
): OneShotReminder | null {
  if (!share.reminderOn || share.dueAt === null) return null;
  const fireAt = share.hasTime
    ? new Date(share.dueAt)
    : parseLocalDateTime(joinDateTime(getDatePart(share.dueAt), defaultReminderTime));
  return {
    id: `share-reminder-${share.id}`,
    title: share.title,
    body: `Reminder from ${getFirstName(getSenderName(share))}`,
    fireAtMs: fireAt.getTime(),
    ...getRecipientTarget(share),
  };
}

function getRecipientVerb(previous: Share | undefined, share: Share): string | null {
  if (share.status === previous?.status) return null;
  switch (share.status) {
    case "accepted":
      return previous?.status === "done" ? "reopened" : "accepted";
    case "declined":
      return "declined";
    case "done":
      return "finished";
    default:
      return null;
  }
}

function getSenderAction(previous: Share | undefined, share: Share): string | null {
  if (!previous) return share.status === "pending" ? "sent you a task" : null;
  if (share.status === "cancelled" && previous.status === "accepted") return "cancelled a task";
  const wasReminded = share.remindedAt !== previous.remindedAt;
  return wasReminded && isShareOpen(share.status) ? "sent you a reminder" : null;
}

function getRecipientTarget(
  share: Share,
): Pick<ImmediateNotification, "route" | "incomingShareId"> {
  return share.status === "pending"
    ? { route: `/incoming?shareId=${share.id}`, incomingShareId: share.id }
    : { route: `/task/${getReceivedTaskId(share.id)}` };
}
