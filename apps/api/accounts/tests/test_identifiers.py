import hypothesis
from django.core.mail.message import sanitize_address
from hypothesis import strategies

from accounts.identifiers import normalize_identifier


@hypothesis.seed(2027)
@hypothesis.given(strategies.emails().map(normalize_identifier).filter(bool))
def test_accepted_address_is_the_one_that_django_sends_to(identifier):
    assert sanitize_address(identifier, "utf-8") == identifier
