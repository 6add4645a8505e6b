from django.utils.crypto import salted_hmac


def compute_keyed_hash(purpose: str, *values: object) -> str:
    """Hash with SECRET_KEY, so that a copy of the database cannot be searched for `values`."""
    return salted_hmac(purpose, "\n".join(map(str, values)), algorithm="sha256").hexdigest()
