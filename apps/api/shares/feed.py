"""Each user's feed of changed shares, which `GET /shares?since=` pages through.

Timestamps and auto-increment ids can commit out of order, so a cursor on either skips rows.
A sequence number is assigned under the user's row lock, so sequence order is commit order.
"""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from uuid import UUID

from django.conf import settings
from django.db.models import F

from accounts.models import User
from notifications.live_updates import publish_shares_changed
from shares.models import FeedEntry, Share

# One named tuple for each feed entry, with the fields and properties of Share that ShareSerializer
# reads. Building the queryset once saves each request from resolving its columns and joins.
FEED_ROWS = (
    Share.objects.alias(feed_user_id=F("feed_entries__user_id"))  # type: ignore[no-redef]
    .annotate(
        sequence=F("feed_entries__sequence"),
        sender_name=F("sender__display_name"),
        recipient_name=F("recipient__display_name"),
    )
    .order_by("sequence")
    .values_list(named=True)
)


@dataclass(frozen=True)
class FeedPage:
    shares: Sequence[object]
    cursor: int
    has_more: bool


def append_to_feeds(*, shares: Sequence[Share], locked_users: Mapping[UUID, User]) -> None:
    """Move `shares` to the end of both participants' feeds. `locked_users` is from lock_users."""
    entries = []
    for share in shares:
        for user in (locked_users[share.sender_id], locked_users[share.recipient_id]):
            user.feed_sequence += 1
            entries.append(FeedEntry(user=user, share=share, sequence=user.feed_sequence))
    FeedEntry.objects.filter(share__in=shares).delete()
    FeedEntry.objects.bulk_create(entries)
    User.objects.bulk_update(locked_users.values(), ["feed_sequence"])
    publish_shares_changed(user_ids=list(locked_users))


def read_feed_page(*, user: User, since: int = 0) -> FeedPage:
    # Most requests are polls with no change, and authentication has already read the sequence.
    if since == user.feed_sequence:
        return FeedPage(shares=[], cursor=since, has_more=False)
    # A cursor is ahead of the feed after the database has been restored from a backup.
    if since > user.feed_sequence:
        since = 0

    changed_rows = FEED_ROWS.filter(feed_user_id=user.id, sequence__gt=since)
    rows = list(changed_rows[: settings.SHARE_PAGE_SIZE + 1])
    page_rows = rows[: settings.SHARE_PAGE_SIZE]
    return FeedPage(
        shares=page_rows,
        cursor=page_rows[-1].sequence if page_rows else user.feed_sequence,
        has_more=len(rows) > len(page_rows),
    )
