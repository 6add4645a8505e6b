// A captive portal can answer any request with 200, so every body is validated.
// The annotations make the compiler check each schema against the generated types.
import { z } from "zod";

import { instantSchema } from "@/lib/dates/schemas";

import type { Schemas } from "./types";

export const userSchema: z.ZodType<Schemas["User"]> = z.object({
  id: z.string(),
  displayName: z.string().nullable(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
});

export const sessionTokenSchema: z.ZodType<Schemas["SessionToken"]> = z.object({
  token: z.string(),
  user: userSchema,
});

export const shareSchema: z.ZodType<Schemas["Share"]> = z.object({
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

export const sharePageSchema: z.ZodType<Schemas["SharePage"]> = z.object({
  shares: z.array(shareSchema),
  cursor: z.string(),
  hasMore: z.boolean(),
});

export const userMatchListSchema: z.ZodType<Schemas["UserMatchList"]> = z.object({
  matches: z.array(z.object({ identifier: z.string(), userId: z.string() })),
});

export const blockListSchema: z.ZodType<Schemas["BlockList"]> = z.object({
  blocks: z.array(
    z.object({ userId: z.string(), displayName: z.string().nullable(), createdAt: instantSchema }),
  ),
});

export const dataExportSchema: z.ZodType<Schemas["DataExport"]> = z.object({
  id: z.string(),
  status: z.enum(["pending", "ready"]),
  createdAt: instantSchema,
  expiresAt: instantSchema,
});

/** The app only saves this document, so its other fields pass through unread. */
export const accountDataSchema: z.ZodType<Pick<Schemas["AccountData"], "version">> = z.looseObject({
  version: z.int(),
});

/** `code` is any string, because a newer server can add codes. */
export const errorSchema: z.ZodType<Omit<Schemas["Error"], "code"> & { code: string }> = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.array(z.string())).optional(),
});
