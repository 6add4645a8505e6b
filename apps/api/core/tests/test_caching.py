from accounts.tests.sign_in import receive_code, verify_code


def test_session_token_response_forbids_caching():
    assert verify_code(receive_code()).headers["Cache-Control"] == "no-store"


def test_share_page_forbids_caching(recipient):
    assert recipient.get("/shares").headers["Cache-Control"] == "no-store"
