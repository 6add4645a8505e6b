import { z } from "zod";

// Absent values are omitted, because iOS stores this data as a property list, which has no null.
const taskReminderDataSchema = z.object({
  kind: z.literal("taskReminder"),
  route: z.string(),
  fireAtMs: z.number(),
  /** Android's presentation delegate also reads it, to replace the task's earlier notification. */
  taskId: z.string(),
  /** This and the next two are the task's values at planning time; they identify a stale action. */
  completionCount: z.number(),
  dueAt: z.string(),
  snoozedUntil: z.string().optional(),
});

const notificationDataSchema = z.discriminatedUnion("kind", [
  taskReminderDataSchema,
  z.object({
    kind: z.enum(["oneShotReminder", "capacityNotice", "immediate"]),
    route: z.string(),
    fireAtMs: z.number(),
    shareId: z.string().optional(),
  }),
]);

export type TaskReminderData = z.infer<typeof taskReminderDataSchema>;
export type NotificationData = z.infer<typeof notificationDataSchema>;

/** Returns null for malformed data and for a notification that this app did not create. */
export function parseNotificationData(data: unknown): NotificationData | null {
  return notificationDataSchema.safeParse(data).data ?? null;
}
