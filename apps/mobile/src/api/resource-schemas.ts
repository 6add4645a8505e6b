// The resources that the app also stores. Launch evaluates these and no other response schema.
import { z } from "zod";

import { instantSchema } from "@/lib/dates/schemas";

import type { Share, User } from "./types";

export const userSchema: z.ZodType<User> = z.object({
  id: z.string(),
  displayName: z.string().nullable(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
});

export const shareSchema: z.ZodType<Share> = z.object({
  id: z.string(),
  fromUserId: z.string(),
  fromDisplayName: z.string().nullable(),
  toUserId: z.string(),
  toDisplayName: z.string().nullable(),
  title: z.string().min(1),
  note: z.string(),
  dueAt: instantSchema.nullable(),
  hasTime: z.boolean(),
  reminderOn: z.boolean(),
  status: z.enum(["pending", "accepted", "declined", "done", "cancelled"]),
  revision: z.int(),
  remindedAt: instantSchema.nullable(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});
