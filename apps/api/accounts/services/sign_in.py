import secrets
from datetime import timedelta

from django.conf import settings
from django.db import transaction
from django.db.models import F
from django.template.loader import render_to_string
from django.utils import timezone

from accounts.identifiers import is_email
from accounts.models import SignInCode, User
from accounts.services.sessions import create_session
from accounts.tokens import ActiveSession
from core.errors import ApiError, ErrorCode
from core.hashing import compute_keyed_hash
from core.rate_limits import lock_quota
from notifications import outbox

CODE_LENGTH = 6
CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPTS_PER_CODE = 5
# Bounds a guess's probability of success, however many codes were requested for the identifier.
MAX_CODES_PER_ATTEMPT = 5


@transaction.atomic
def request_code(*, identifier: str, client_address: str) -> None:
    """Send a new code. Earlier codes stay valid, so another client cannot invalidate them."""
    if not is_email(identifier) and settings.SMS_GATEWAY is None:
        raise ApiError(ErrorCode.PHONE_SIGN_IN_UNAVAILABLE)

    lock_quota("code_requests_per_ip", client_address).consume()
    lock_quota("code_requests_per_identifier_and_ip", identifier, client_address).consume()
    lock_quota("code_resends_per_identifier_and_ip", identifier, client_address).consume()

    code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    sign_in_code = SignInCode.objects.create(
        identifier=identifier,
        code_hash=_hash_code(identifier, code),
        client_address_hash=_hash_client_address(client_address),
        expires_at=timezone.now() + timedelta(minutes=CODE_LIFETIME_MINUTES),
    )
    _enqueue_code_message(sign_in_code, code)


def verify_code(*, identifier: str, code: str, client_address: str) -> ActiveSession:
    """Exchange a code for a session, creating the account on its first sign-in."""
    code_hash = _hash_code(identifier, code)
    with transaction.atomic():
        # This row lock serializes all attempts for one identifier.
        failure_quota = lock_quota("failed_attempts_per_identifier", identifier)
        failure_quota.require_capacity()

        unexpired_codes = _list_unexpired_codes(identifier, client_address)
        candidates = [
            candidate
            for candidate in unexpired_codes
            if candidate.attempt_count < MAX_ATTEMPTS_PER_CODE
        ][:MAX_CODES_PER_ATTEMPT]

        if any(secrets.compare_digest(candidate.code_hash, code_hash) for candidate in candidates):
            user, _ = User.objects.get_or_create(identifier=identifier)
            session = create_session(user=user)
            SignInCode.objects.filter(identifier=identifier).delete()
            return session

        if candidates:
            SignInCode.objects.filter(id__in=[candidate.id for candidate in candidates]).update(
                attempt_count=F("attempt_count") + 1
            )
            failure_quota.consume()

    # Raising inside the transaction would roll back the failed attempt.
    if candidates:
        raise ApiError(ErrorCode.CODE_INCORRECT)
    raise ApiError(ErrorCode.CODE_ATTEMPTS_EXCEEDED if unexpired_codes else ErrorCode.CODE_EXPIRED)


def purge_expired_codes() -> None:
    SignInCode.objects.filter(expires_at__lte=timezone.now()).delete()


def _list_unexpired_codes(identifier: str, client_address: str) -> list[SignInCode]:
    """Return the codes that `client_address` requested, then the others; each newest first."""
    address_hash = _hash_client_address(client_address)
    codes = SignInCode.objects.filter(identifier=identifier, expires_at__gt=timezone.now())
    return sorted(codes.order_by("-id"), key=lambda code: code.client_address_hash != address_hash)


def _enqueue_code_message(sign_in_code: SignInCode, code: str) -> None:
    context = {"code": code, "lifetime_minutes": CODE_LIFETIME_MINUTES}
    if is_email(sign_in_code.identifier):
        outbox.enqueue_email(
            address=sign_in_code.identifier,
            subject=f"{code} is your Offhand code",
            text=render_to_string("accounts/sign_in_email.txt", context),
            html=render_to_string("accounts/sign_in_email.html", context),
            expires_at=sign_in_code.expires_at,
        )
    else:
        outbox.enqueue_sms(
            phone=sign_in_code.identifier,
            text=render_to_string("accounts/sign_in_sms.txt", context).strip(),
            expires_at=sign_in_code.expires_at,
        )


def _hash_code(identifier: str, code: str) -> str:
    return compute_keyed_hash("sign_in_code", identifier, code)


def _hash_client_address(client_address: str) -> str:
    return compute_keyed_hash("client_address", client_address)
