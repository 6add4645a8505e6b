import { z } from "zod";

import type { ShareTargetStatus } from "@/api/types";

import { shareContentSchema } from "../../tasks/share-state";
import { CONTENT_FIELDS } from "../share-content";

const shareWriteSchema = z.discriminatedUnion("type", [
  z.object({
    type: z.literal("create"),
    identifiers: z.array(z.string()),
    content: shareContentSchema,
  }),
  z.object({
    type: z.literal("edit"),
    fields: z.array(z.enum(CONTENT_FIELDS)),
    content: shareContentSchema,
  }),
  z.object({
    type: z.literal("status"),
    status: z.enum(["accepted", "declined", "done", "cancelled"]),
  }),
  z.object({ type: z.literal("remind") }),
]);

export const queueEntrySchema = z.object({
  id: z.string(),
  ref: z.object({ id: z.string(), accountId: z.string() }),
  /** In sending order; never empty. */
  writes: z.array(shareWriteSchema),
  /** Writes that were sent without a response, so the server may or may not have applied them. */
  unconfirmedWrites: z.array(shareWriteSchema),
});

export type ShareWrite = z.infer<typeof shareWriteSchema>;
/** Everything that remains to be sent for one share. */
export type QueueEntry = z.infer<typeof queueEntrySchema>;

export function listUnconfirmedStatuses(entry: QueueEntry | undefined): ShareTargetStatus[] {
  const writes = entry?.unconfirmedWrites ?? [];
  return writes.flatMap((write) => (write.type === "status" ? write.status : []));
}

export function hasQueuedReminder(entry: QueueEntry | undefined): boolean {
  return entry?.writes.some((write) => write.type === "remind") ?? false;
}
