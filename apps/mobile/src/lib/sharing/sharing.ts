// SEAM(sharing)
import type { AppCore, Feature } from "../core";
import type { NotificationService } from "../reminders/notification-service";
import type { SharingAdapters } from "./sharing-adapters";

export type SharingDependencies = {
  notifications: NotificationService;
  /** Runs iCloud sync; await it before applying fetched shares. Never rejects. */
  runSync(): Promise<void>;
};

export type Sharing = Feature & {
  /** Fetches and applies changed shares once. Never rejects. */
  refreshShares(): Promise<void>;
  /** Tries once to send the queue. Never rejects. */
  flushPendingWork(): Promise<void>;
};

export async function openSharing(_core: AppCore, _adapters: SharingAdapters, _dependencies: SharingDependencies): Promise<Sharing> {
  return { start: () => () => undefined, refreshShares: async () => undefined, flushPendingWork: async () => undefined };
}
