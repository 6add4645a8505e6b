from uuid import UUID

from django.db import transaction

from accounts.identifiers import normalize_identifier
from accounts.models import User
from core.rate_limits import lock_quota


@transaction.atomic
def match_identifiers(*, user: User, identifiers: list[str]) -> dict[str, UUID]:
    """Return user ids by identifier as given, omitting the accounts that block `user`."""
    lock_quota("matched_identifiers_per_user", user.id).consume(len(identifiers))

    # An invalid address on a contact card must not prevent matching its other addresses.
    normalized_identifiers = {
        identifier: normalized
        for identifier in identifiers
        if (normalized := normalize_identifier(identifier))
    }
    user_ids = dict(
        User.objects.filter(identifier__in=normalized_identifiers.values())
        .exclude(blocks__blocked=user)
        .values_list("identifier", "id")
    )
    return {
        identifier: user_ids[normalized]
        for identifier, normalized in normalized_identifiers.items()
        if normalized in user_ids
    }
