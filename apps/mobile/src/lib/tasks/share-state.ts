// SEAM(sharing): define what a task remembers about its share. It syncs and is exported with the task.
import { z } from "zod";

export const shareStateSchema = z.object({
  status: z.enum(["pending", "accepted", "declined", "done", "cancelled"]),
});

export type ShareState = z.infer<typeof shareStateSchema>;
