import { DAY_MS, type Instant } from "../../dates/local-date";
import { isShareOpen } from "../../tasks/share-state";
import type { SharingContext } from "../context";

/** How long a closed share stays in the cache. */
const CLOSED_SHARE_LIFETIME_MS = 30 * DAY_MS;

export function purgeClosedShares({ shareCache, revokedShares }: SharingContext): void {
  revokedShares.deleteRecords(({ revokedAt }) => isPastShareLifetime(revokedAt));
  shareCache.deleteRecords(
    (share) => !isShareOpen(share.status) && isPastShareLifetime(share.updatedAt),
  );
}

export function isPastShareLifetime(instant: Instant): boolean {
  return Date.now() - Date.parse(instant) > CLOSED_SHARE_LIFETIME_MS;
}
