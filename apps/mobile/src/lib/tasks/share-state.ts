import { z } from "zod";

import { instantSchema, localDateTimeSchema } from "../dates/schemas";

/** The fields of a task that its recipient sees, in the server's format. */
export const shareContentSchema = z.object({
  title: z.string(),
  note: z.string(),
  /** An instant with `hasTime`, otherwise midnight UTC of the calendar day. */
  dueAt: instantSchema.nullable(),
  hasTime: z.boolean(),
  reminderOn: z.boolean(),
});

/** The last state of a share that was applied to a task. It syncs and is exported with the task. */
export const shareStateSchema = z.object({
  id: z.string(),
  /** The account whose side of the share this task is. */
  accountId: z.string(),
  role: z.enum(["sender", "recipient"]),
  /** The other participant. */
  personName: z.string(),
  /** The recipient's phone numbers and e-mail addresses. Empty on the recipient's side. */
  identifiers: z.array(z.string()),
  /** The first three describe a share that the server has not created. */
  status: z.enum([
    "queued",
    "unmatched",
    "failed",
    "pending",
    "accepted",
    "declined",
    "done",
    "cancelled",
  ]),
  /** 0 until the server has created the share. */
  revision: z.int().min(0),
  content: shareContentSchema.nullable(),
  /** `content.dueAt` as a wall-clock value. It equals the task's `dueAt` until that is edited. */
  localDueAt: localDateTimeSchema.nullable(),
  /** Why the last write was refused, in the user's words. */
  error: z.string().nullable(),
});

export type ShareContent = z.infer<typeof shareContentSchema>;
export type ShareState = z.infer<typeof shareStateSchema>;

/** Whether the sender can still edit or cancel a share with `status`. */
export function isShareOpen(status: ShareState["status"]): boolean {
  return status === "queued" || status === "pending" || status === "accepted";
}

/** Whether no transition leaves `status`. A done share can still be reopened. */
export function isShareTerminated(status: ShareState["status"]): boolean {
  return status === "declined" || status === "cancelled";
}
