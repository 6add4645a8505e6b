"""An identifier is an e-mail address or an E.164 phone number."""

import phonenumbers
from email_validator import EmailNotValidError, validate_email

MAX_IDENTIFIER_LENGTH = 254


def is_email(identifier: str) -> bool:
    return "@" in identifier


def normalize_identifier(value: str) -> str | None:
    """Return the one ASCII form that is stored, compared and sent to, or None if invalid."""
    value = value.strip()
    return _normalize_email(value) if is_email(value) else _normalize_phone(value)


def _normalize_email(value: str) -> str | None:
    try:
        address = validate_email(value, allow_smtputf8=False, check_deliverability=False)
    except EmailNotValidError:
        return None
    # Django decodes an RFC 2047 encoded word when sending, which would change the recipient.
    if "=?" in address.local_part:
        return None
    return f"{address.local_part}@{address.ascii_domain}".lower()


def _normalize_phone(value: str) -> str | None:
    try:
        number = phonenumbers.parse(value)
    except phonenumbers.NumberParseException:
        return None
    if not phonenumbers.is_valid_number(number):
        return None
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)
