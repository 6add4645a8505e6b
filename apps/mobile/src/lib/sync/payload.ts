import { z } from "zod";

import { syncRecordSchema, type SyncRecord } from "./sync-record";

const SYNC_FORMAT_VERSION = 1;

export const skipReasonSchema = z.enum(["invalid", "newer-format"]);
export type SkipReason = z.infer<typeof skipReasonSchema>;

export type DecodedPayload = { record: SyncRecord } | { skipReason: SkipReason };

const versionSchema = z.object({ version: z.int() });
const payloadSchema = z.object({
  version: z.literal(SYNC_FORMAT_VERSION),
  record: syncRecordSchema,
});

export function encodePayload(record: SyncRecord): string {
  return JSON.stringify({ version: SYNC_FORMAT_VERSION, record });
}

/** Validates the `payload` that the server stores under `id`. */
export function decodePayload(id: string, payload: string): DecodedPayload {
  try {
    const value: unknown = JSON.parse(payload);
    const { version } = versionSchema.parse(value);
    if (version > SYNC_FORMAT_VERSION) return { skipReason: "newer-format" };
    const { record } = payloadSchema.parse(value);
    return record.id === id ? { record } : { skipReason: "invalid" };
  } catch {
    return { skipReason: "invalid" };
  }
}
