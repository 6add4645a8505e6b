// A captive portal can answer any request with 200, so every body is validated.
// The annotations make the compiler check each schema against the generated types.
import { z } from "zod";

import { instantSchema } from "@/lib/dates/schemas";

import { shareSchema, userSchema } from "./resource-schemas";
import type { Schemas } from "./types";

export const sessionTokenSchema: z.ZodType<Schemas["SessionToken"]> = z.object({
  token: z.string(),
  user: userSchema,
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
