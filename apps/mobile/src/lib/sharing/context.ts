import { z } from "zod";
import type { StoreApi } from "zustand/vanilla";

import { shareSchema } from "@/api/resource-schemas";
import type { Share } from "@/api/types";

import type { AppCore } from "../core";
import { instantSchema } from "../dates/schemas";
import type { NotificationService } from "../reminders/notification-service";
import { openPersistedStore } from "../storage/persisted-store";
import { openSession, type Session } from "./account/session";
import { openOutgoingQueue, type OutgoingQueue } from "./queue/outgoing-queue";
import { openRecordStore, type RecordStore } from "./record-store";
import type { SharingAdapters } from "./sharing-adapters";

export type SharingDependencies = {
  notifications: NotificationService;
  /** Runs iCloud sync once. Never rejects. */
  runSync(): Promise<void>;
};

/** The stores and services that the modules of this directory work on. */
export type SharingContext = AppCore &
  SharingDependencies & {
    adapters: SharingAdapters;
    session: Session;
    queue: OutgoingQueue;
    /** The current account's shares as the server last reported them. */
    shareCache: RecordStore<Share>;
    /** Sent shares whose task was deleted, taken back or reassigned. */
    revokedShares: RecordStore<z.infer<typeof revokedShareSchema>>;
    /** A `null` cursor fetches every share: after sign-in, or the import of an old backup. */
    feed: StoreApi<{ cursor: string | null }>;
  };

/** Binds asynchronous work to one sign-in. A result that arrives after `signal` aborts is ignored. */
export type AccountScope = { accountId: string; signal: AbortSignal };

const revokedShareSchema = z.object({ id: z.string(), revokedAt: instantSchema });
const feedSchema = z.object({ cursor: z.string().nullable() });

export async function openSharingContext(
  core: AppCore,
  adapters: SharingAdapters,
  dependencies: SharingDependencies,
): Promise<SharingContext> {
  const { database } = core;
  const [session, queue, shareCache, revokedShares, feed] = await Promise.all([
    openSession(database, adapters),
    openOutgoingQueue(database),
    openRecordStore(database, "shares", shareSchema),
    openRecordStore(database, "revoked-shares", revokedShareSchema),
    openPersistedStore(database, "share-feed", feedSchema, { cursor: null }),
  ]);
  return { ...core, ...dependencies, adapters, session, queue, shareCache, revokedShares, feed };
}
